import { gamePlanType, generateGamePlanEndpoint, getGamePlanId, type GamePlan } from '@golf/domain/strategy';
import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useMemo } from 'react';

import { useAccount } from '../../sync/account-context.ts';
import { useDocument } from '../../sync/hooks.ts';
import { requireSync } from '../../sync/require-sync.ts';

type PlanOptions = Pick<GamePlan, 'riskLevel' | 'teeTime'>;
type PlanGeneration = UseMutationResult<unknown, Error, PlanOptions>;

/** Returns the golfer's saved plan for the round `roundId`. It needs no connection. */
export function useGamePlan(roundId: string): GamePlan | null {
  const { userId } = useAccount();
  return useDocument(
    gamePlanType,
    useMemo(() => getGamePlanId(userId, roundId), [userId, roundId]),
  );
}

/** Asks the server for a plan. It succeeds once the plan is stored on this phone. */
export function usePlanGeneration(roundId: string): PlanGeneration {
  const { apiClient, syncClient } = useAccount();
  return useMutation({
    async mutationFn(options: PlanOptions) {
      // The server plans from its own copy of the round, the bag and the layouts.
      await requireSync(syncClient);
      await apiClient.callEndpoint(generateGamePlanEndpoint, { ...options, roundId });
      await requireSync(syncClient);
    },
  });
}
