import { toCalendarDate } from '@golf/domain/primitives';
import {
  answerPracticeQuestion,
  practiceScopeSchema,
  RULES_TOPIC_LABELS,
  rulesAnswerType,
  selectPracticeSet,
  type PracticeScope,
} from '@golf/domain/rules';
import { Redirect, useLocalSearchParams } from 'expo-router';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import { useState, type ReactNode } from 'react';

import { useServices } from '../../services/services.ts';
import { useDocuments, useEnqueueMutation } from '../../sync/hooks.ts';
import { EmptyState, navigateBack, Screen, ScreenHeader } from '../../ui/index.ts';
import { MembersOnly } from '../membership/members-only.tsx';
import { useMembership } from '../membership/use-membership.ts';
import { QuestionScreen } from './question-screen.tsx';
import { SetHeader } from './set-header.tsx';
import { SetRecapScreen } from './set-recap-screen.tsx';

const SCOPE_TITLES: Record<PracticeScope, string> = {
  all: 'Mixed practice',
  review: 'Missed questions',
  ...RULES_TOPIC_LABELS,
};

function PracticeSet({ scope, onContinue }: { scope: PracticeScope; onContinue(): void }): ReactNode {
  const { clock, createId } = useServices();
  const enqueueMutation = useEnqueueMutation();
  const answers = useDocuments(rulesAnswerType);
  // The set is fixed when it starts. Each answer id is too, so a double tap saves one answer.
  const [items] = useState(() =>
    selectPracticeSet(answers, scope, toCalendarDate(clock.getNow())).map((question) => ({
      question,
      answerId: createId(),
    })),
  );
  const [stepIndex, setStepIndex] = useState(0);
  const steps = items.map((item) => ({
    ...item,
    answer: answers.find(({ id }) => id === item.answerId) ?? null,
  }));
  const step = steps[stepIndex];
  const title = SCOPE_TITLES[scope];

  if (steps.length === 0)
    return (
      <Screen header={<ScreenHeader title={title} />}>
        <EmptyState
          illustration="trophy"
          title="Nothing to review"
          message="A question you miss comes back here until you get it right twice in a row."
          actions={[{ label: 'Done', onPress: navigateBack }]}
        />
      </Screen>
    );
  if (!step) return <SetRecapScreen title={title} steps={steps} onContinue={onContinue} />;
  return (
    <QuestionScreen
      key={step.answerId}
      header={<SetHeader title={title} answers={steps.map(({ answer }) => answer)} stepIndex={stepIndex} />}
      question={step.question}
      answer={step.answer}
      nextAction={{
        label: stepIndex === steps.length - 1 ? 'See results' : 'Next question',
        trailingIcon: ArrowRight,
        onPress: () => setStepIndex(stepIndex + 1),
      }}
      onSubmit={(chosenIndex) =>
        enqueueMutation(answerPracticeQuestion, {
          id: step.answerId,
          questionId: step.question.id,
          chosenIndex,
        })
      }
    />
  );
}

export function RulesPracticeScreen(): ReactNode {
  const scope = practiceScopeSchema.catch('all').parse(useLocalSearchParams().scope);
  const [finishedSetCount, setFinishedSetCount] = useState(0);
  const hasBeenMember = useMembership() !== null;
  if (!hasBeenMember) return <Redirect href="/paywall" />;
  return (
    <MembersOnly title="Rules Range">
      <PracticeSet
        key={`${scope}-${finishedSetCount}`}
        scope={scope}
        onContinue={() => setFinishedSetCount(finishedSetCount + 1)}
      />
    </MembersOnly>
  );
}
