import type { Player, Round } from '@golf/domain/rounds';
import { router } from 'expo-router';
import { useCallback, useEffect, type ReactNode } from 'react';

import { ConnectionError, getErrorMessage } from '../../services/api-client.ts';
import { EmptyState, ErrorState, LockedState, OfflineState } from '../../ui/index.ts';
import { useMembershipStatus } from '../membership/use-membership.ts';
import { AdviceRuleNotice } from './advice-rule-notice.tsx';
import { PlanningCard } from './planning-card.tsx';
import { usePlanGeneration } from './use-game-plan.ts';

interface FirstPlanProps {
  round: Round;
  player: Player;
  hasPlayStarted: boolean;
}

/** Generates a round's first plan at once, or on request when play has already started. */
export function FirstPlan({ round, player, hasPlayStarted }: FirstPlanProps): ReactNode {
  const isMember = useMembershipStatus() === 'active';
  const { mutate, error, isIdle } = usePlanGeneration(round.id);
  const generatePlan = useCallback(
    () => mutate({ riskLevel: 'balanced', teeTime: round.startedAt }),
    [mutate, round.startedAt],
  );

  useEffect(() => {
    if (isMember && !hasPlayStarted) generatePlan();
  }, [isMember, hasPlayStarted, generatePlan]);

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
  if (!isIdle || !hasPlayStarted) return <PlanningCard round={round} player={player} />;
  return (
    <>
      <AdviceRuleNotice />
      <EmptyState
        illustration="green"
        title="No plan for this round yet"
        message="Get a club, an aim line and a target for every hole."
        actions={[{ label: 'Make a plan', variant: 'secondary', onPress: generatePlan }]}
      />
    </>
  );
}
