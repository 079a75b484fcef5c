import { buildGameCard, computeNassauBets, findPressingSide } from '@golf/domain/formats';
import { setPress, type GameOfFormat } from '@golf/domain/rounds';
import type { ReactNode } from 'react';

import { useEnqueueMutation } from '../../sync/hooks.ts';
import { Badge, Button, useToast } from '../../ui/index.ts';
import { useRoundValue } from '../rounds/use-round.ts';
import { useLiveRound } from './live-round-context.ts';

interface PressButtonProps {
  game: GameOfFormat<'nassau'>;
  playOrderIndex: number;
}

/** Starts or undoes a Nassau press on one hole. It renders nothing when no side can press. */
export function PressButton({ game, playOrderIndex }: PressButtonProps): ReactNode {
  const roundId = useLiveRound().blankRound.id;
  const enqueueMutation = useEnqueueMutation();
  const showToast = useToast();
  const press = useRoundValue(roundId, (round) => {
    const card = buildGameCard(round, game);
    return {
      isStarted: computeNassauBets(card, game).some(
        (bet) => bet.isPress && bet.startIndex === playOrderIndex,
      ),
      sideName: findPressingSide(card, game, playOrderIndex)?.name,
    };
  });

  function savePress(isPressed: boolean): void {
    if (!enqueueMutation(setPress, { roundId, gameId: game.id, playOrderIndex, isPressed })) return;
    showToast({
      message: isPressed ? `${press?.sideName} pressed. A new bet starts on this hole.` : 'Press undone.',
    });
  }

  if (press?.isStarted && game.pressRule !== 'manual') return <Badge tone="accent" label="Auto press" />;
  if (press?.isStarted)
    return (
      <Button
        variant="accent"
        size="small"
        label="Pressed"
        accessibilityLabel="Pressed. Undo press"
        onPress={() => savePress(false)}
      />
    );
  if (press?.sideName === undefined) return null;
  return <Button variant="outline" size="small" label="Press" onPress={() => savePress(true)} />;
}
