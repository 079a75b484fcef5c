import { formatDate } from '@golf/domain/primitives';
import { answerDailyQuestion } from '@golf/domain/rules';
import { router } from 'expo-router';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import type { ReactNode } from 'react';

import { useServices } from '../../services/services.ts';
import { useEnqueueMutation } from '../../sync/hooks.ts';
import { ScreenHeader } from '../../ui/index.ts';
import { useMembership } from '../membership/use-membership.ts';
import { ReminderOffer } from '../reminders/reminder-offer.tsx';
import { QuestionScreen } from './question-screen.tsx';
import { StreakBadge } from './streak-badge.tsx';
import { StreakCard } from './streak-card.tsx';
import { useDailyRule } from './use-daily-rule.ts';

export function DailyRuleScreen(): ReactNode {
  const { createId } = useServices();
  const enqueueMutation = useEnqueueMutation();
  const hasBeenMember = useMembership() !== null;
  const { today, question, answer, streak } = useDailyRule();
  return (
    <QuestionScreen
      key={today}
      header={
        <ScreenHeader
          title="Daily rule"
          subtitle={formatDate(today, 'longWithWeekday')}
          trailing={<StreakBadge streak={streak} />}
        />
      }
      question={question}
      answer={answer}
      nextAction={{
        label: 'More scenarios',
        trailingIcon: ArrowRight,
        onPress: () => router.dismissTo('/rules'),
      }}
      onSubmit={(chosenIndex) =>
        enqueueMutation(answerDailyQuestion, {
          id: createId(),
          questionId: question.id,
          chosenIndex,
          dailyDate: today,
        })
      }
    >
      <StreakCard />
      {hasBeenMember && <ReminderOffer message="Want a nudge for tomorrow’s rule?" />}
    </QuestionScreen>
  );
}
