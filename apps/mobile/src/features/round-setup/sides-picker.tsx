import { getShortName, SIDE_LIMITS, type Game, type Round } from '@golf/domain/rounds';
import { without } from 'es-toolkit/array/without';
import { xor } from 'es-toolkit/array/xor';
import { clamp } from 'es-toolkit/math/clamp';
import { range } from 'es-toolkit/math/range';
import type { ReactNode } from 'react';

import { Chip, Column, Row, Text } from '../../ui/index.ts';

interface SidesPickerProps {
  round: Round;
  game: Game;
  /** A team can be empty while the golfer is choosing. */
  onChange(sides: string[][]): void;
}

function PlayerChips({
  round,
  label,
  selectedIds,
  isOrdered,
  onToggle,
}: {
  round: Round;
  label: string;
  selectedIds: string[];
  isOrdered?: boolean;
  onToggle(playerId: string): void;
}): ReactNode {
  return (
    <Column role="group" aria-label={label} gap={6}>
      <Text variant="captionStrong" color="textMuted">
        {label}
      </Text>
      <Row canWrap gap={6}>
        {round.players.map((player) => {
          const position = selectedIds.indexOf(player.id) + 1;
          const name = getShortName(round.players, player);
          return (
            <Chip
              key={player.id}
              role="checkbox"
              label={isOrdered && position > 0 ? `${position}. ${name}` : name}
              isSelected={position > 0}
              onPress={() => onToggle(player.id)}
            />
          );
        })}
      </Row>
    </Column>
  );
}

export function SidesPicker({ round, game: { format, sides }, onChange }: SidesPickerProps): ReactNode {
  const { maxSideCount, maxSideSize } = SIDE_LIMITS[format];
  if (round.players.length === 1) return null;

  if (maxSideSize === 1) {
    return (
      <PlayerChips
        round={round}
        label={format === 'wolf' ? 'Who’s in, in the order you pick them' : 'Who’s in'}
        selectedIds={sides.flat()}
        isOrdered={format === 'wolf'}
        onToggle={(playerId) => onChange(xor(sides.flat(), [playerId]).map((id) => [id]))}
      />
    );
  }

  const teamCount = clamp(Math.max(sides.length, Math.ceil(round.players.length / 2)), 2, maxSideCount);
  const teams = range(teamCount).map((index) => sides[index] ?? []);
  return teams.map((team, index) => (
    <PlayerChips
      key={index}
      round={round}
      label={`${maxSideCount === 2 ? 'Side' : 'Team'} ${index + 1}`}
      selectedIds={team}
      onToggle={(playerId) =>
        onChange(teams.map((other) => (other === team ? xor(other, [playerId]) : without(other, playerId))))
      }
    />
  ));
}
