import { countSuccesses, isAttemptPassed, isTestPassed, type TestResult } from '@golf/domain/loops';
import { formatCount, getItemAt } from '@golf/domain/primitives';
import { sumBy } from 'es-toolkit/math/sumBy';
import Check from 'lucide-react-native/icons/check';
import type { ReactNode } from 'react';
import Animated, { ZoomIn } from 'react-native-reanimated';

import { Badge, Card, CoachAvatar, Column, IconTile, Row, Text } from '../../../ui/index.ts';
import { useProfile } from '../../profile/use-profile.ts';
import { Confetti } from '../confetti.tsx';
import { describeCompletions } from '../describe-completions.ts';
import { LoopMedal } from '../loop-medal.tsx';
import { StepBar } from '../step-bar.tsx';
import { useChallengerProgress } from '../use-loops.ts';
import { OutcomeGrid } from './outcome-grid.tsx';
import type { AttemptWithStage } from './use-stage.ts';

function PassHero({ stage }: Pick<AttemptWithStage, 'stage'>): ReactNode {
  const completions = useChallengerProgress(stage.kind).map(({ firstPass }) => firstPass !== undefined);
  const isLastStage = stage.stageNumber === completions.length;
  return (
    <Card variant="hero">
      <Animated.View entering={ZoomIn.springify()}>
        <Confetti height={120}>
          {isLastStage ? (
            <LoopMedal kind={stage.kind} size={112} />
          ) : (
            <IconTile icon={Check} size={80} color="onAccent" backgroundColor="accent" />
          )}
        </Confetti>
      </Animated.View>
      <Column gap={2}>
        <Text role="heading" variant="largeTitle" color="onHero" align="center">
          {isLastStage ? 'Loop finished' : 'Stage passed'}
        </Text>
        <Text color="onHeroMuted" align="center">
          {stage.title}
        </Text>
      </Column>
      <StepBar completions={completions} isOnHero />
      <Text variant="caption" color="onHeroMuted" align="center">
        {describeCompletions(stage.kind, completions)} passed
      </Text>
    </Card>
  );
}

function ShortfallHero({ attempt, stage }: AttemptWithStage): ReactNode {
  const { coachStyle } = useProfile();
  const shortfall = sumBy(attempt.results, (result) => Math.max(0, result.passMark - countSuccesses(result)));
  return (
    <Card variant="hero">
      <Row gap={14}>
        <CoachAvatar coachStyle={coachStyle} size={56} />
        <Column flex={1}>
          <Text variant="overline" color="accent">
            {stage.title}
          </Text>
          <Text role="heading" variant="largeTitle" color="onHero">
            {formatCount(shortfall, getItemAt(stage.tests, 0).unit)} short
          </Text>
        </Column>
      </Row>
      <Text color="onHeroMuted">
        {shortfall <= 2 ? 'That was close.' : 'Now you know where the strokes go.'} Work through the plan
        below, then take it again.
      </Text>
    </Card>
  );
}

export function RecapHero({ attempt, stage }: AttemptWithStage): ReactNode {
  return isAttemptPassed(attempt) ? (
    <PassHero stage={stage} />
  ) : (
    <ShortfallHero attempt={attempt} stage={stage} />
  );
}

function describeChange(change: number): string {
  if (change === 0) return 'same as last time';
  return `${Math.abs(change)} ${change > 0 ? 'more' : 'fewer'} than last time`;
}

export function ResultCard({
  result,
  previousResult,
}: {
  result: TestResult;
  previousResult: TestResult | undefined;
}): ReactNode {
  const successCount = countSuccesses(result);
  const facts = [
    `${successCount} of ${result.trialCount}`,
    `${result.passMark} to pass`,
    result.outcomes.length < result.trialCount && 'ended early',
    previousResult && describeChange(successCount - countSuccesses(previousResult)),
  ];
  return (
    <Card gap={10}>
      <Column>
        <Row justify="space-between" canWrap gap={4}>
          <Text role="heading" variant="subheading">
            {result.name}
          </Text>
          {isTestPassed(result) ? (
            <Badge tone="positive" icon={Check} label="Passed" />
          ) : (
            <Badge tone="warning" label={`${result.passMark - successCount} short`} />
          )}
        </Row>
        <Text variant="caption" color="textMuted">
          {facts.filter(Boolean).join(' · ')}
        </Text>
      </Column>
      <OutcomeGrid result={result} />
    </Card>
  );
}
