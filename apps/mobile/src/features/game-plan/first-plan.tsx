import type { Round } from '@golf/domain/rounds';
import { router } from 'expo-router';
import Route from 'lucide-react-native/icons/route';
import { useCallback, useEffect, type ReactNode } from 'react';

import { ConnectionError, getErrorMessage } from '../../services/api-client.ts';
import { EmptyState, ErrorState, LoadingState, LockedState, Notice, OfflineState } from '../../ui/index.ts';
import { useMembershipStatus } from '../membership/use-membership.ts';
import { AdviceRuleNotice } from './advice-rule-notice.tsx';
import { usePlanGeneration } from './use-game-plan.ts';

/** Generates a round's first plan at once, or on request when play has already started. */
export function FirstPlan({ round, hasPlayStarted }: { round: Round; hasPlayStarted: boolean }): ReactNode {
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
      <OfflineState
        message="A new game plan needs a signal. You can play without one, and scoring works offline."
        onRetry={generatePlan}
      />
    );
  if (error) return <ErrorState message={getErrorMessage(error)} onRetry={generatePlan} />;
  if (!isIdle || !hasPlayStarted) {
    return (
      <>
        <Notice tone="positive" icon={Route} message="Comparing clubs and lines on every hole…" />
        <LoadingState label="Planning your round" blockHeights={[146, 204, 200]} />
      </>
    );
  }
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
