import { deleteRound, getRoundMemberIds, type Round } from '@golf/domain/rounds';

import { useEnqueueMutation } from '../../sync/hooks.ts';
import { navigateBack, useToast } from '../../ui/index.ts';

export function describeDeletion(round: Round): string {
  const friendsNote = getRoundMemberIds(round).length > 1 ? ' Your friends keep their copy.' : '';
  return `Your stats, handicap and Vitality will be worked out without it. This can’t be undone.${friendsNote}`;
}

/** Returns a function that deletes the round `roundId` and leaves its screen. */
export function useDeleteRound(roundId: string): () => void {
  const enqueueMutation = useEnqueueMutation();
  const showToast = useToast();
  return () => {
    if (!enqueueMutation(deleteRound, { roundId })) return;
    navigateBack();
    showToast({ message: 'Round deleted.' });
  };
}
