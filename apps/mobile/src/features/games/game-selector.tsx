import { getGameName } from '@golf/domain/formats';
import type { Game } from '@golf/domain/rounds';
import type { ReactNode } from 'react';

import { Chip, Row, SegmentedControl } from '../../ui/index.ts';

const MAX_SEGMENT_COUNT = 3;

interface GameSelectorProps {
  games: Game[];
  selectedGameId: string;
  onSelect(gameId: string): void;
}

export function GameSelector({ games, selectedGameId, onSelect }: GameSelectorProps): ReactNode {
  const options = games.map((game) => ({ value: game.id, label: getGameName(game) }));
  if (games.length === 1) return null;
  if (games.length <= MAX_SEGMENT_COUNT)
    return (
      <SegmentedControl
        variant="tabs"
        label="Game"
        options={options}
        value={selectedGameId}
        onChange={onSelect}
      />
    );
  return (
    <Row role="radiogroup" aria-label="Game" canWrap gap={6}>
      {options.map(({ value, label }) => (
        <Chip
          key={value}
          role="radio"
          label={label}
          isSelected={value === selectedGameId}
          onPress={() => onSelect(value)}
        />
      ))}
    </Row>
  );
}
