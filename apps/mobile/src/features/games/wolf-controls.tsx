import { buildGameCard, findWolfChoice, getWolfTeeOrder } from '@golf/domain/formats';
import { getSideName, setWolfChoice, type GameOfFormat } from '@golf/domain/rounds';
import type { ReactNode } from 'react';

import { useEnqueueMutation } from '../../sync/hooks.ts';
import { Chip, Row, Text } from '../../ui/index.ts';
import { useRoundValue } from '../rounds/use-round.ts';
import type { GameControlsProps } from './game-controls-props.ts';

export function WolfControls({
  blankRound,
  game,
  playOrderIndex,
}: GameControlsProps<GameOfFormat<'wolf'>>): ReactNode {
  const enqueueMutation = useEnqueueMutation();
  const [wolfId, ...otherIds] =
    useRoundValue(blankRound.id, (round) =>
      getWolfTeeOrder(buildGameCard(round, game), game, playOrderIndex),
    ) ?? [];
  if (wolfId === undefined) return null;

  const getName = (playerId: string): string => getSideName(blankRound, [playerId]);
  const currentChoice = findWolfChoice(game, playOrderIndex);
  const options = [
    ...otherIds.map((partnerId) => ({ label: getName(partnerId), partnerId, isBlind: false })),
    { label: 'Lone Wolf ×2', partnerId: null, isBlind: false },
    { label: 'Blind Wolf ×3', partnerId: null, isBlind: true },
  ];
  return (
    <>
      <Text variant="caption" color="textMuted">
        <Text variant="captionStrong">{getName(wolfId)} is the Wolf</Text> and tees off first, then{' '}
        {otherIds.map(getName).join(', ')}. Pick a partner, or go alone.
      </Text>
      <Row role="radiogroup" aria-label="The Wolf’s pick" canWrap gap={6} style={{ paddingBottom: 4 }}>
        {options.map(({ label, partnerId, isBlind }) => (
          <Chip
            key={partnerId ?? label}
            role="radio"
            label={label}
            isSelected={currentChoice?.partnerId === partnerId && currentChoice.isBlind === isBlind}
            onPress={() =>
              enqueueMutation(setWolfChoice, {
                roundId: blankRound.id,
                gameId: game.id,
                choice: { playOrderIndex, wolfId, partnerId, isBlind },
              })
            }
          />
        ))}
      </Row>
    </>
  );
}
