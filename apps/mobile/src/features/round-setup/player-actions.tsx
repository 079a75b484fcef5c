import {
  hasPlayerScored,
  isRoundMember,
  removePlayer,
  setPlayerWithdrawn,
  type Player,
} from '@golf/domain/rounds';
import type { ReactNode } from 'react';

import { Button } from '../../ui/index.ts';
import { ConfirmButton } from './confirm-button.tsx';
import type { RoundEditor } from './round-editor.ts';

interface PlayerActionsProps {
  editor: RoundEditor;
  player: Player;
  onResult(refusal: string | null): void;
}

/** The organizer's ways to take `player` out of a round. */
export function PlayerActions({
  editor: { round, applyEdit },
  player,
  onResult,
}: PlayerActionsProps): ReactNode {
  const playerKey = { roundId: round.id, playerId: player.id };
  const hasScored = hasPlayerScored(round, player.id);
  const isWithdrawn = player.status === 'abandoned';
  return (
    <>
      {(isWithdrawn || (hasScored && player.status === 'live')) && (
        <Button
          variant="secondary"
          size="small"
          label={isWithdrawn ? 'Back in the round' : 'Left early, keep their scores'}
          onPress={() => onResult(applyEdit(setPlayerWithdrawn, { ...playerKey, isWithdrawn: !isWithdrawn }))}
        />
      )}
      {!(hasScored && isRoundMember(player)) && (
        <ConfirmButton
          label="Remove from round"
          warning={hasScored ? 'Their scores are deleted, and any game that needs them ends.' : null}
          onConfirm={() => onResult(applyEdit(removePlayer, playerKey))}
        />
      )}
    </>
  );
}
