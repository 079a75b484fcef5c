import { getItemAt } from '@golf/domain/primitives';
import { getGreenInRegulation, getUpAndDown, MAX_PUTTS, MAX_STROKES } from '@golf/domain/rounds';
import { range } from 'es-toolkit/math/range';
import ArrowUpLeft from 'lucide-react-native/icons/arrow-up-left';
import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';
import Check from 'lucide-react-native/icons/check';
import { useState, type ReactNode } from 'react';

import { Row } from '../../ui/index.ts';
import { FirstPuttButton } from './first-putt-button.tsx';
import { useHoleScore, useLiveRound } from './live-round-context.ts';
import { NumberSheet } from './number-sheet.tsx';
import { StatSelector, StatTile } from './stat-controls.tsx';

/** The last putts option, which stands for this many or more. */
const MANY_PUTTS = 4;

const FAIRWAY_OPTIONS = [
  { value: 'left', label: 'Left', icon: ArrowUpLeft },
  { value: 'hit', label: 'Hit', icon: Check },
  { value: 'right', label: 'Right', icon: ArrowUpRight },
] as const;

/** Cycles an override from the opposite of `inferredValue`, through the other value, back to null. */
function getNextOverride(override: boolean | null, inferredValue: boolean | null): boolean | null {
  if (override === null) return !inferredValue;
  return override && inferredValue === null ? false : null;
}

function formatToggle(value: boolean | null, trueLabel = 'Yes', falseLabel = 'No'): string | null {
  if (value === null) return null;
  return value ? trueLabel : falseLabel;
}

export function QuickStats({ playOrderIndex }: { playOrderIndex: number }): ReactNode {
  const { player, holes } = useLiveRound();
  const { par } = getItemAt(holes, playOrderIndex);
  const [score, changeScore] = useHoleScore(player.id, playOrderIndex);
  const [editedStat, setEditedStat] = useState<'putts' | 'penalties' | null>(null);

  const spareStrokeCount = (score.strokes ?? MAX_STROKES) - 1;
  const maximums = {
    putts: Math.min(MAX_PUTTS, spareStrokeCount - (score.penalties ?? 0)),
    penalties: spareStrokeCount - (score.putts ?? 0),
  };
  const puttOptions = range(MANY_PUTTS + 1).map((putts) => ({
    value: putts,
    label:
      putts === MANY_PUTTS && (score.putts ?? 0) < MANY_PUTTS
        ? `${MANY_PUTTS}+`
        : String(putts === MANY_PUTTS ? score.putts : putts),
    isDisabled: putts > maximums.putts,
  }));
  const inferredGreen = getGreenInRegulation({ par, score: { ...score, greenInRegulation: null } });
  const inferredUpAndDown = getUpAndDown({ par, score: { ...score, upAndDown: null } });
  const isGreenHit = score.greenInRegulation ?? inferredGreen;
  const isUpAndDown = score.upAndDown ?? inferredUpAndDown;

  return (
    <>
      <StatSelector
        label="Putts"
        labelControl={
          score.putts === 0 ? null : (
            <FirstPuttButton
              value={score.firstPuttLength}
              onChange={(firstPuttLength) => changeScore({ firstPuttLength })}
            />
          )
        }
        options={puttOptions}
        value={score.putts && Math.min(score.putts, MANY_PUTTS)}
        onChange={(putts) => (putts === MANY_PUTTS ? setEditedStat('putts') : changeScore({ putts }))}
      />
      {par > 3 && (
        <StatSelector
          label="Fairway"
          options={FAIRWAY_OPTIONS}
          value={score.fairway}
          onChange={(fairway) => changeScore({ fairway })}
        />
      )}
      <Row gap={6} align="stretch">
        <StatTile
          label="Green"
          value={formatToggle(isGreenHit, 'Hit', 'Missed')}
          isPositive={isGreenHit}
          onPress={() =>
            changeScore({ greenInRegulation: getNextOverride(score.greenInRegulation, inferredGreen) })
          }
        />
        <StatTile
          label="Up & down"
          value={formatToggle(isUpAndDown)}
          isPositive={isUpAndDown}
          onPress={() => changeScore({ upAndDown: getNextOverride(score.upAndDown, inferredUpAndDown) })}
        />
        <StatTile
          label="Sand save"
          value={formatToggle(score.sandSave)}
          isPositive={score.sandSave}
          onPress={() => changeScore({ sandSave: getNextOverride(score.sandSave, null) })}
        />
        <StatTile label="Penalties" value={score.penalties} onPress={() => setEditedStat('penalties')} />
      </Row>
      {editedStat && (
        <NumberSheet
          title={editedStat === 'putts' ? 'How many putts?' : 'Penalty strokes'}
          options={range(maximums[editedStat] + 1)}
          value={score[editedStat]}
          actions={[{ label: 'Clear', onPress: () => changeScore({ [editedStat]: null }) }]}
          onSelect={(value) => changeScore({ [editedStat]: value })}
          onClose={() => setEditedStat(null)}
        />
      )}
    </>
  );
}
