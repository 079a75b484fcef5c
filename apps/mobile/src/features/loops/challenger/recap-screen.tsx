import {
  findNextStage,
  isAttemptPassed,
  listAttemptPriorities,
  listStagePriorities,
  LOOP_TITLES,
} from '@golf/domain/loops';
import { formatDate } from '@golf/domain/primitives';
import { router } from 'expo-router';
import Share from 'lucide-react-native/icons/share';
import { useMemo, type ReactNode } from 'react';

import { Button, NotFoundScreen, Row, Screen, ScreenHeader, SectionHeader, Text } from '../../../ui/index.ts';
import { PlanCard } from '../../practice/plan-card.tsx';
import { usePlanActions, usePlanForSource, usePlanProposal } from '../../practice/use-plans.ts';
import { useChallengerProgress } from '../use-loops.ts';
import { RecapHero, ResultCard } from './recap-cards.tsx';
import { getStageRoute, useRouteAttempt, useStageProgress, type AttemptWithStage } from './use-stage.ts';

function Recap({ attempt, stage }: AttemptWithStage): ReactNode {
  const progress = useChallengerProgress(stage.kind);
  const { attempts } = useStageProgress(stage);
  const { savePlan } = usePlanActions();
  const isPassed = isAttemptPassed(attempt);
  const previousAttempt = attempts[attempts.findIndex(({ id }) => id === attempt.id) + 1];
  const nextStage = findNextStage(progress)?.stage;
  const priorities = useMemo(
    () => (isPassed ? listStagePriorities(nextStage ?? stage) : listAttemptPriorities(stage, attempt)),
    [isPassed, nextStage, stage, attempt],
  );
  const proposal = usePlanProposal(priorities);
  const savedPlan = usePlanForSource(attempt.id);
  const shareRoute =
    stage.stageNumber === progress.length ? `/share/loop/${stage.kind}` : `/share/stage/${attempt.id}`;
  const passAdvice = nextStage
    ? `Get ready for “${nextStage.title}.”`
    : 'Keep it sharp for the round that counts.';

  function openPlan(): void {
    const planId = savedPlan?.id ?? savePlan(proposal, { source: 'loop', sourceId: attempt.id });
    if (planId !== null) router.push(`/plans/${planId}`);
  }

  return (
    <Screen
      header={
        <ScreenHeader
          title={`${LOOP_TITLES[stage.kind]} recap`}
          subtitle={formatDate(attempt.completedAt, 'shortWithTime')}
        />
      }
      footer={
        isPassed ? (
          <Row>
            <Button variant="secondary" icon={Share} label="Share" onPress={() => router.push(shareRoute)} />
            <Button
              label="Continue"
              style={{ flex: 1 }}
              onPress={() => router.dismissTo(`/loops/${stage.kind}`)}
            />
          </Row>
        ) : (
          <Row>
            <Button
              variant="secondary"
              label="Retry"
              onPress={() => router.replace(`${getStageRoute(stage)}/scoring`)}
            />
            <Button label="See my plan" style={{ flex: 1 }} onPress={openPlan} />
          </Row>
        )
      }
    >
      <RecapHero attempt={attempt} stage={stage} />
      {attempt.results.map((result) => (
        <ResultCard
          key={result.testId}
          result={result}
          previousResult={previousAttempt?.results.find(({ testId }) => testId === result.testId)}
        />
      ))}
      <SectionHeader title="What to practice" />
      <Text color="textMuted">
        {isPassed ? passAdvice : priorities.map(({ reason }) => reason).join(' ')}
      </Text>
      <PlanCard plan={savedPlan ?? proposal}>
        {isPassed && <Button variant="secondary" label="See my plan" onPress={openPlan} />}
      </PlanCard>
    </Screen>
  );
}

export function RecapScreen(): ReactNode {
  const attemptWithStage = useRouteAttempt();
  return attemptWithStage ? <Recap {...attemptWithStage} /> : <NotFoundScreen />;
}
