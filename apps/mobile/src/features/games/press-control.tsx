import { buildGameCard, computeNassauBets, findPressingSide } from '@golf/domain/formats';
import { setPress, type GameOfFormat } from '@golf/domain/rounds';
import Zap from 'lucide-react-native/icons/zap';
import type { ReactNode } from 'react';

import { useEnqueueMutation } from '../../sync/hooks.ts';
import { Notice } from '../../ui/index.ts';
import { useRoundValue } from '../rounds/use-round.ts';
import type { GameControlsProps } from './game-controls-props.ts';

export function PressControl({
  blankRound,
  game,
  playOrderIndex,
}: GameControlsProps<GameOfFormat<'nassau'>>): ReactNode {
  const enqueueMutation = useEnqueueMutation();
  const press = useRoundValue(blankRound.id, (round) => {
    const card = buildGameCard(round, game);
    return {
      isStarted: computeNassauBets(card, game).some(
        (bet) => bet.isPress && bet.startIndex === playOrderIndex,
      ),
      sideName: findPressingSide(card, game, playOrderIndex)?.name,
    };
  });

  function changePress(isPressed: boolean): void {
    enqueueMutation(setPress, { roundId: blankRound.id, gameId: game.id, playOrderIndex, isPressed });
  }

  if (press?.isStarted) {
    const undoAction = { label: 'Undo', accessibilityLabel: 'Undo press', onPress: () => changePress(false) };
    return (
      <Notice
        tone="positive"
        icon={Zap}
        message="A press starts on this hole."
        action={game.pressRule === 'manual' ? undoAction : undefined}
      />
    );
  }
  if (press?.sideName === undefined) return null;
  return (
    <Notice
      icon={Zap}
      message={`${press.sideName} can start a new bet here.`}
      action={{ label: 'Press', onPress: () => changePress(true) }}
    />
  );
}
