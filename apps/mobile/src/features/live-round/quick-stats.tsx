import { getItemAt } from '@golf/domain/primitives';
import { getGreenInRegulation, getStatMaximums, getUpAndDown } from '@golf/domain/rounds';
import { range } from 'es-toolkit/math/range';
import ArrowUpLeft from 'lucide-react-native/icons/arrow-up-left';
import ArrowUpRight from 'lucide-react-native/icons/arrow-up-right';
import Check from 'lucide-react-native/icons/check';
import { useState, type ReactNode } from 'react';

import { Row } from '../../ui/index.ts';
import { useHoleScore, useLiveRound } from './live-round-context.ts';
import { NumberSheet } from './number-sheet.tsx';
import { PuttingStats } from './putting-stats.tsx';
import { StatSelector, StatTile } from './stat-controls.tsx';

const PENALTY_COLUMN_COUNT = 5;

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
  const [isPenaltySheetOpen, setIsPenaltySheetOpen] = useState(false);

  const maximumPenalties = getStatMaximums(score).penalties;
  const penaltyRowCount =
    score.strokes === null ? 1 : Math.ceil((maximumPenalties + 1) / PENALTY_COLUMN_COUNT);
  const inferredGreen = getGreenInRegulation({ par, score: { ...score, greenInRegulation: null } });
  const inferredUpAndDown = getUpAndDown({ par, score: { ...score, upAndDown: null } });
  const isGreenHit = score.greenInRegulation ?? inferredGreen;
  const isUpAndDown = score.upAndDown ?? inferredUpAndDown;

  return (
    <>
      <PuttingStats score={score} onChange={changeScore} />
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
        <StatTile label="Penalties" value={score.penalties} onPress={() => setIsPenaltySheetOpen(true)} />
      </Row>
      {isPenaltySheetOpen && (
        <NumberSheet
          title="Penalty strokes"
          hint={
            score.strokes === null
              ? 'Count them in your score for the hole too.'
              : `They count within your ${score.strokes}. If more don’t fit, raise your score first.`
          }
          options={range(penaltyRowCount * PENALTY_COLUMN_COUNT)}
          columnCount={PENALTY_COLUMN_COUNT}
          value={score.penalties}
          actions={
            score.penalties === null
              ? []
              : [{ label: 'Clear', onPress: () => changeScore({ penalties: null }) }]
          }
          isOptionDisabled={(penalties) => penalties > maximumPenalties}
          onSelect={(penalties) => changeScore({ penalties })}
          onClose={() => setIsPenaltySheetOpen(false)}
        />
      )}
    </>
  );
}
