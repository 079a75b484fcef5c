import { confirmMilestone, MILESTONES, type Milestone, type MilestoneProgress } from '@golf/domain/loops';
import { router, useLocalSearchParams } from 'expo-router';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import Flag from 'lucide-react-native/icons/flag';
import Play from 'lucide-react-native/icons/play';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { useState, type ReactNode } from 'react';
import Animated, { ZoomIn } from 'react-native-reanimated';

import { useServices } from '../../../services/services.ts';
import { useEnqueueMutation } from '../../../sync/hooks.ts';
import {
  Button,
  Column,
  NotFoundScreen,
  Notice,
  Screen,
  ScreenHeader,
  SectionHeader,
  Text,
} from '../../../ui/index.ts';
import { useRequireMembership } from '../../membership/use-membership.ts';
import { PlanCard } from '../../practice/plan-card.tsx';
import { useStarterProgress } from '../use-loops.ts';
import { DrillChecklist } from './drill-checklist.tsx';
import { LessonPicture } from './lesson-picture.tsx';
import { Lesson } from './lesson.tsx';
import { QuizSheet } from './quiz-sheet.tsx';
import { useMilestonePlan } from './use-milestone-plan.ts';

/** Offers the first open milestone after `milestone`, then an earlier one, then the finished loop. */
function CompletionFooter({ milestone }: { milestone: Milestone }): ReactNode {
  const progress = useStarterProgress();
  const next = [...progress.slice(MILESTONES.indexOf(milestone)), ...progress].find(
    ({ isComplete }) => !isComplete,
  )?.milestone;
  return (
    <>
      <Animated.View entering={ZoomIn}>
        <Notice tone="positive" icon={Sparkles} message="Milestone complete" />
      </Animated.View>
      <Button
        label={next ? `Next: ${next.title}` : 'See your medal'}
        trailingIcon={ArrowRight}
        onPress={() =>
          next ? router.replace(`/loops/starter/${next.id}`) : router.dismissTo('/loops/starter')
        }
      />
    </>
  );
}

function MilestoneDetail(progress: MilestoneProgress): ReactNode {
  const { milestone, isComplete } = progress;
  const { goal } = milestone;
  const { haptics } = useServices();
  const enqueueMutation = useEnqueueMutation();
  const requireMembership = useRequireMembership();
  const { plan, isStarted, startPractice } = useMilestonePlan(milestone);
  const [isQuizOpen, setIsQuizOpen] = useState(false);
  const needsDrills = !isComplete && goal.type === 'drills';
  const practiceButton = (
    <Button
      variant={needsDrills ? 'primary' : 'secondary'}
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
    if (isComplete) return <CompletionFooter milestone={milestone} />;
    if (goal.type === 'quiz')
      return (
        <Button
          label={`Answer ${goal.questions.length} questions`}
          onPress={() => requireMembership(() => setIsQuizOpen(true))}
        />
      );
    if (goal.type === 'round')
      return <Button icon={Flag} label="Start your round" onPress={() => router.push('/rounds/new')} />;
    return practiceButton;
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
      <LessonPicture milestone={milestone} />
      <Column gap={4}>
        <Text role="heading" variant="title">
          {milestone.title}
        </Text>
        <Text color="textMuted">{milestone.summary}</Text>
      </Column>
      <Lesson milestone={milestone} />
      {needsDrills && <DrillChecklist {...progress} />}
      <SectionHeader title="Your practice plan" />
      <PlanCard plan={plan}>{!needsDrills && practiceButton}</PlanCard>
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
