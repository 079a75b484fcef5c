import { finishRound } from '@golf/domain/rounds';
import { router } from 'expo-router';

import { useServices } from '../../services/services.ts';
import { useEnqueueMutation } from '../../sync/hooks.ts';

/** Returns a function that ends the golfer's part in the round `roundId` and opens its summary. */
export function useFinishRound(roundId: string): (status: 'finished' | 'abandoned') => void {
  const { haptics } = useServices();
  const enqueueMutation = useEnqueueMutation();
  return (status) => {
    if (!enqueueMutation(finishRound, { roundId, status })) return;
    if (status === 'finished') haptics.playSuccess();
    router.dismissTo(`/rounds/${roundId}/summary`);
  };
}
