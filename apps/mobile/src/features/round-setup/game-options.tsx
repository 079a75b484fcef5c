import {
  describeRules,
  getDefaultAllowancePercent,
  isPlayedOffLowest,
  isScoredByStrokes,
  STARTER_RULES,
} from '@golf/domain/formats';
import { getSideName, getSidePlayers, type Game, type GameOfFormat, type Round } from '@golf/domain/rounds';
import { uniqWith } from 'es-toolkit/array/uniqWith';
import { isEqual } from 'es-toolkit/predicate/isEqual';
import { router } from 'expo-router';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';

import {
  Button,
  Column,
  ListCard,
  ListRow,
  OptionCard,
  SegmentedControl,
  Stepper,
  SwitchRow,
  Text,
} from '../../ui/index.ts';
import { RulesPicture } from '../games/format-picture.tsx';
import { toRules, useRuleSets } from '../games/use-rule-sets.ts';
import { SidesPicker } from './sides-picker.tsx';

const PRESS_OPTIONS = [
  { value: 'off', label: 'Off', description: 'No extra bets.' },
  {
    value: 'manual',
    label: 'Called',
    description: 'The side that is down can start a new bet to the end of the nine.',
  },
  {
    value: 'automatic',
    label: 'Automatic',
    description: 'A new bet starts whenever the newest one is 2 down.',
  },
] as const;

interface GameOptionsProps<EditedGame extends Game = Game> {
  round: Round;
  game: EditedGame;
  onChange(game: Game): void;
}

function describeStrokes(round: Round, game: Game): string {
  const idsWithoutHandicap = getSidePlayers(round, game.sides.flat()).flatMap(({ id, handicapIndex }) =>
    handicapIndex === null ? id : [],
  );
  if (idsWithoutHandicap.length > 0)
    return `No handicap yet for ${getSideName(round, idsWithoutHandicap)}, so they play off zero.`;
  return isPlayedOffLowest(game) ? 'Strokes come off the lowest handicap.' : 'Net scores count.';
}

function HandicapOptions({ round, game, onChange }: GameOptionsProps): ReactNode {
  return (
    <ListCard>
      <SwitchRow
        title="Use handicaps"
        subtitle={game.isNet ? describeStrokes(round, game) : 'Gross scores count.'}
        value={game.isNet}
        onChange={(isNet) => onChange({ ...game, isNet })}
      />
      {game.isNet && (
        <ListRow
          title="Allowance"
          subtitle={`The standard is ${getDefaultAllowancePercent(game.format, game.sides)}%.`}
          trailing={
            <Stepper
              label="allowance"
              value={game.allowancePercent}
              minimum={5}
              maximum={100}
              step={5}
              onChange={(allowancePercent) => onChange({ ...game, allowancePercent })}
            />
          }
        />
      )}
    </ListCard>
  );
}

function RulesPicker({ game, onChange }: Omit<GameOptionsProps<GameOfFormat<'custom'>>, 'round'>): ReactNode {
  const ruleSets = useRuleSets();
  return (
    <>
      <Column role="radiogroup" aria-label="Rules" gap={8}>
        {uniqWith([...ruleSets.map(toRules), STARTER_RULES, game.rules], isEqual).map((rules, index) => (
          <OptionCard
            key={index}
            title={rules.name}
            description={describeRules(rules)}
            leading={<RulesPicture rules={rules} />}
            isSelected={isEqual(rules, game.rules)}
            onPress={() => onChange({ ...game, rules })}
          />
        ))}
      </Column>
      <Button
        variant="secondary"
        size="small"
        icon={Plus}
        label="New format"
        onPress={() => router.push('/formats/new')}
      />
    </>
  );
}

export function GameOptions({ round, game, onChange }: GameOptionsProps): ReactNode {
  function changeSides(sides: string[][]): void {
    const hasDefaultAllowance = game.allowancePercent === getDefaultAllowancePercent(game.format, game.sides);
    const allowancePercent = hasDefaultAllowance
      ? getDefaultAllowancePercent(game.format, sides)
      : game.allowancePercent;
    onChange({ ...game, sides, allowancePercent });
  }

  return (
    <>
      {game.format === 'custom' && <RulesPicker game={game} onChange={onChange} />}
      <SidesPicker round={round} game={game} onChange={changeSides} />
      {game.format === 'nassau' && (
        <Column gap={6}>
          <Text variant="captionStrong" color="textMuted">
            Presses
          </Text>
          <SegmentedControl
            label="Presses"
            options={PRESS_OPTIONS}
            value={game.pressRule}
            onChange={(pressRule) => onChange({ ...game, pressRule })}
          />
          <Text variant="caption" color="textMuted">
            {PRESS_OPTIONS.find(({ value }) => value === game.pressRule)?.description}
          </Text>
        </Column>
      )}
      {isScoredByStrokes(game) && <HandicapOptions round={round} game={game} onChange={onChange} />}
    </>
  );
}
