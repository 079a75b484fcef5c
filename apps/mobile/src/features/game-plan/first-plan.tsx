import type { Player, Round } from '@golf/domain/rounds';
import { router } from 'expo-router';
import { useCallback, useEffect, type ReactNode } from 'react';

import { ConnectionError, getErrorMessage } from '../../services/api-client.ts';
import { ErrorState, LockedState, OfflineState } from '../../ui/index.ts';
import { useMembershipStatus } from '../membership/use-membership.ts';
import { PlanningCard } from './planning-card.tsx';
import { usePlanGeneration } from './use-game-plan.ts';

/** Generates a round's first plan when it mounts. */
export function FirstPlan({ round, player }: { round: Round; player: Player }): ReactNode {
  const isMember = useMembershipStatus() === 'active';
  const { mutate, error } = usePlanGeneration(round.id);
  const generatePlan = useCallback(
    () => mutate({ riskLevel: 'balanced', teeTime: round.startedAt }),
    [mutate, round.startedAt],
  );

  useEffect(() => {
    if (isMember) generatePlan();
  }, [isMember, generatePlan]);

  if (!isMember)
    return (
      <LockedState
        message="Renew to make a new game plan. You can still play this round."
        onUnlock={() => router.push('/paywall')}
      />
    );
  if (error instanceof ConnectionError)
    return (
      <OfflineState message="A new plan needs a signal. Scoring works without one." onRetry={generatePlan} />
    );
  if (error) return <ErrorState message={getErrorMessage(error)} onRetry={generatePlan} />;
  return <PlanningCard round={round} player={player} />;
}
