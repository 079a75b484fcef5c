import { formatDrillText } from '@golf/domain/drills';
import {
  countSuccesses,
  countTrials,
  isAttemptPassed,
  listStages,
  LOOP_TITLES,
  setLoopActive,
  type Stage,
  type StageAttempt,
  type StageTest,
} from '@golf/domain/loops';
import { formatCount, formatDate, getItemAt } from '@golf/domain/primitives';
import { PRACTICE_LOCATION_LABELS } from '@golf/domain/skills';
import { router } from 'expo-router';
import Check from 'lucide-react-native/icons/check';
import Lock from 'lucide-react-native/icons/lock';
import Play from 'lucide-react-native/icons/play';
import { useState, type ReactNode } from 'react';

import { useEnqueueMutation } from '../../../sync/hooks.ts';
import {
  Badge,
  Button,
  Card,
  Column,
  ListCard,
  ListRow,
  NotFoundScreen,
  Notice,
  PRACTICE_LOCATION_ICONS,
  Row,
  Screen,
  ScreenHeader,
  SectionHeader,
  Text,
} from '../../../ui/index.ts';
import { openPlanner } from '../../diagnosis/open-planner.ts';
import { SetupDiagram } from '../../drills/diagram/setup-diagram.tsx';
import { useRequireMembership } from '../../membership/use-membership.ts';
import { useProfile } from '../../profile/use-profile.ts';
import { InjuryHoldNotice } from '../injury-hold-notice.tsx';
import { useIsLoopActive } from '../use-loops.ts';
import { getStageRoute, useDraftOutcomes, useRouteStage, useStageProgress } from './use-stage.ts';
import { VariantNotice } from './variant-notice.tsx';

const ATTEMPT_PAGE_SIZE = 10;

function TestCard({ test }: { test: StageTest }): ReactNode {
  const { distanceUnit } = useProfile();
  return (
    <Card gap={10}>
      <Row justify="space-between" canWrap>
        <Text role="heading" variant="subheading">
          {test.name}
        </Text>
        <Badge tone="positive" label={`${test.passMark} of ${test.trialCount} to pass`} />
      </Row>
      <SetupDiagram diagram={test.diagram} />
      <Text>{formatDrillText(test.instructions, distanceUnit)}</Text>
    </Card>
  );
}

function AttemptList({ attempts }: { attempts: readonly StageAttempt[] }): ReactNode {
  const [visibleCount, setVisibleCount] = useState(ATTEMPT_PAGE_SIZE);
  if (attempts.length === 0) return null;
  return (
    <>
      <SectionHeader title="Your attempts" />
      <ListCard>
        {attempts.slice(0, visibleCount).map((attempt) => (
          <ListRow
            key={attempt.id}
            title={attempt.results
              .map((result) => `${countSuccesses(result)} of ${result.trialCount}`)
              .join(' · ')}
            subtitle={formatDate(attempt.completedAt, 'shortWithYear')}
            trailing={
              isAttemptPassed(attempt) ? (
                <Badge tone="positive" icon={Check} label="Passed" />
              ) : (
                <Badge label="Not yet" />
              )
            }
            onPress={() => router.push(`/loops/attempts/${attempt.id}`)}
          />
        ))}
      </ListCard>
      {attempts.length > visibleCount && (
        <Button
          variant="link"
          label="Show earlier attempts"
          onPress={() => setVisibleCount(visibleCount + ATTEMPT_PAGE_SIZE)}
        />
      )}
    </>
  );
}

function StageActions({ stage }: { stage: Stage }): ReactNode {
  const enqueueMutation = useEnqueueMutation();
  const requireMembership = useRequireMembership();
  const isActive = useIsLoopActive(stage.kind);
  const { attempts, isLocked, conflicts } = useStageProgress(stage);
  const [draftOutcomes] = useDraftOutcomes(stage);

  function startScoring(): void {
    if (isActive || enqueueMutation(setLoopActive, { kind: stage.kind, isActive: true }))
      router.push(`${getStageRoute(stage)}/scoring`);
  }

  if (isLocked) return <Notice icon={Lock} message="Pass the other stages to unlock this one." />;
  if (conflicts.length > 0)
    return (
      <>
        <Button label="Build a gentler plan" onPress={() => openPlanner(stage.category)} />
        <Button
          variant="link"
          size="small"
          label="Update injuries"
          onPress={() => router.push('/limitations')}
        />
      </>
    );
  const startLabel = attempts.length > 0 ? 'Take it again' : 'Start the test';
  return (
    <Button
      icon={Play}
      label={draftOutcomes.length > 0 ? 'Resume the test' : startLabel}
      onPress={() => requireMembership(startScoring)}
    />
  );
}

function StageDetail({ stage }: { stage: Stage }): ReactNode {
  const { attempts, firstPass, conflicts } = useStageProgress(stage);
  return (
    <Screen
      header={
        <ScreenHeader
          title={LOOP_TITLES[stage.kind]}
          subtitle={`Stage ${stage.stageNumber} of ${listStages(stage.kind).length}`}
        />
      }
      footer={<StageActions stage={stage} />}
    >
      <Card variant="hero">
        <Column gap={4}>
          <Text role="heading" variant="title" color="onHero">
            {stage.title}
          </Text>
          <Text color="onHeroMuted">{stage.summary}</Text>
        </Column>
        <Row gap={6} canWrap>
          {firstPass && <Badge tone="accent" icon={Check} label="Passed" />}
          <Badge
            tone="onHero"
            icon={PRACTICE_LOCATION_ICONS[stage.location]}
            label={PRACTICE_LOCATION_LABELS[stage.location]}
          />
          <Badge
            tone="onHero"
            label={formatCount(countTrials(stage.tests), getItemAt(stage.tests, 0).unit)}
          />
          {stage.intensity > 1 && <Badge tone="onHero" label="Warm up first" />}
        </Row>
      </Card>
      <InjuryHoldNotice conflicts={conflicts} />
      <VariantNotice stage={stage} />
      {stage.tests.map((test) => (
        <TestCard key={test.id} test={test} />
      ))}
      <AttemptList attempts={attempts} />
    </Screen>
  );
}

export function StageScreen(): ReactNode {
  const stage = useRouteStage();
  return stage ? <StageDetail stage={stage} /> : <NotFoundScreen />;
}
