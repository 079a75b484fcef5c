import { confirmMilestone, findNextMilestone, MILESTONES, type MilestoneProgress } from '@golf/domain/loops';
import { formatBodyAreas } from '@golf/domain/practice';
import { router, useLocalSearchParams } from 'expo-router';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import Flag from 'lucide-react-native/icons/flag';
import Play from 'lucide-react-native/icons/play';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { useState, type ReactNode } from 'react';
import Animated, { ZoomIn } from 'react-native-reanimated';

import { useServices } from '../../../services/services.ts';
import { useEnqueueMutation } from '../../../sync/hooks.ts';
import { Button, Column, NotFoundScreen, Notice, Screen, ScreenHeader, Text } from '../../../ui/index.ts';
import { useActiveLimitations } from '../../limitations/use-active-limitations.ts';
import { useRequireMembership } from '../../membership/use-membership.ts';
import { InjuryHoldNotice } from '../injury-hold-notice.tsx';
import { StepPicture } from '../step-picture.tsx';
import { useStarterProgress } from '../use-loops.ts';
import { Lesson } from './lesson.tsx';
import { MilestonePlan } from './milestone-plan.tsx';
import { QuizSheet } from './quiz-sheet.tsx';
import { useMilestonePlan } from './use-milestone-plan.ts';

function NextMilestoneFooter({
  nextEntry,
  isComplete,
}: {
  nextEntry: MilestoneProgress | undefined;
  isComplete: boolean;
}): ReactNode {
  const next = nextEntry?.conflicts.length === 0 ? nextEntry.milestone : undefined;
  const pathLabel = nextEntry ? 'See your path' : 'See your medal';
  return (
    <>
      {isComplete && (
        <Animated.View entering={ZoomIn}>
          <Notice tone="positive" icon={Sparkles} message="Milestone complete" />
        </Animated.View>
      )}
      <Button
        label={next ? `Next: ${next.title}` : pathLabel}
        trailingIcon={ArrowRight}
        onPress={() =>
          next ? router.replace(`/loops/starter/${next.id}`) : router.dismissTo('/loops/starter')
        }
      />
    </>
  );
}

function MilestoneDetail(progress: MilestoneProgress): ReactNode {
  const { milestone, isComplete, conflicts } = progress;
  const { goal } = milestone;
  const loopProgress = useStarterProgress();
  // Later milestones come before earlier ones.
  const nextEntry = findNextMilestone([
    ...loopProgress.slice(MILESTONES.indexOf(milestone)),
    ...loopProgress,
  ]);
  const { haptics } = useServices();
  const enqueueMutation = useEnqueueMutation();
  const requireMembership = useRequireMembership();
  const limitations = useActiveLimitations();
  const { plan, isStarted, startPractice } = useMilestonePlan(milestone);
  const [isQuizOpen, setIsQuizOpen] = useState(false);
  const needsDrills = !isComplete && goal.type === 'drills';
  const isOnHold = conflicts.length > 0;
  const isPracticePrimary = isOnHold ? nextEntry?.milestone === milestone : needsDrills;
  const practiceButton = (
    <Button
      variant={isPracticePrimary ? 'primary' : 'secondary'}
      icon={Play}
      label={isStarted ? 'Resume practice' : 'Start practice'}
      onPress={startPractice}
    />
  );

  function completeMilestone(): void {
    setIsQuizOpen(false);
    if (enqueueMutation(confirmMilestone, { milestoneId: milestone.id })) haptics.playSuccess();
  }

  function renderFooter(): ReactNode {
    if (isPracticePrimary) return practiceButton;
    if (isComplete || isOnHold) return <NextMilestoneFooter nextEntry={nextEntry} isComplete={isComplete} />;
    if (goal.type === 'quiz')
      return (
        <Button
          label={`Answer ${goal.questions.length} questions`}
          onPress={() => requireMembership(() => setIsQuizOpen(true))}
        />
      );
    return <Button icon={Flag} label="Start your round" onPress={() => router.push('/rounds/new')} />;
  }

  return (
    <Screen
      header={
        <ScreenHeader
          title="Starter Loop"
          subtitle={`Milestone ${MILESTONES.indexOf(milestone) + 1} of ${MILESTONES.length}`}
        />
      }
      footer={renderFooter()}
    >
      <StepPicture diagram={milestone.diagram} />
      <Column gap={4}>
        <Text role="heading" variant="title">
          {milestone.title}
        </Text>
        <Text color="textMuted">{milestone.summary}</Text>
      </Column>
      <InjuryHoldNotice conflicts={conflicts} />
      {needsDrills && !isOnHold && limitations.length > 0 && (
        <Notice
          tone="positive"
          message={`Skip any position in this lesson that bothers your ${formatBodyAreas(limitations)}.`}
        />
      )}
      <Lesson milestone={milestone} />
      <MilestonePlan plan={plan} progress={progress} />
      {!isPracticePrimary && practiceButton}
      {isOnHold && (
        <Button variant="link" label="Update injuries" onPress={() => router.push('/limitations')} />
      )}
      {needsDrills && (
        <Button
          variant="link"
          label="I’ve already learned this"
          onPress={() => requireMembership(completeMilestone)}
        />
      )}
      {!isComplete && goal.type === 'round' && (
        <Button
          variant="link"
          label="Add a nine I’ve already played"
          onPress={() => router.push('/past-round')}
        />
      )}
      {isQuizOpen && goal.type === 'quiz' && (
        <QuizSheet
          questions={goal.questions}
          onPass={completeMilestone}
          onClose={() => setIsQuizOpen(false)}
        />
      )}
    </Screen>
  );
}

export function MilestoneScreen(): ReactNode {
  const { milestoneId } = useLocalSearchParams<{ milestoneId: string }>();
  const progress = useStarterProgress().find(({ milestone }) => milestone.id === milestoneId);
  return progress ? <MilestoneDetail key={milestoneId} {...progress} /> : <NotFoundScreen />;
}
