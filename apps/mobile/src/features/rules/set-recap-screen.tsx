import type { RulesAnswer, RulesQuestion } from '@golf/domain/rules';
import { partition } from 'es-toolkit';
import type { ReactNode } from 'react';

import {
  Button,
  Card,
  CoachAvatar,
  Column,
  ListCard,
  ListRow,
  navigateBack,
  Row,
  Screen,
  ScreenHeader,
  SectionHeader,
  Text,
} from '../../ui/index.ts';
import { useProfile } from '../profile/use-profile.ts';
import { OutcomeMark } from './choice-row.tsx';

interface Step {
  question: RulesQuestion;
  answer: RulesAnswer | null;
}

function RulingList({
  title,
  steps,
  isCorrect,
}: {
  title: string;
  steps: Step[];
  isCorrect: boolean;
}): ReactNode {
  if (steps.length === 0) return null;
  return (
    <>
      <SectionHeader title={title} />
      <ListCard>
        {steps.map(({ question }) => (
          <ListRow
            key={question.id}
            title={question.title}
            subtitle={
              isCorrect
                ? `Rule ${question.ruleNumber}`
                : `${question.explanation} Rule ${question.ruleNumber}.`
            }
            leading={<OutcomeMark isCorrect={isCorrect} />}
          />
        ))}
      </ListCard>
    </>
  );
}

export function SetRecapScreen({
  title,
  steps,
  onContinue,
}: {
  title: string;
  steps: Step[];
  onContinue(): void;
}): ReactNode {
  const { coachStyle } = useProfile();
  const [correctSteps, missedSteps] = partition(steps, ({ answer }) => answer?.isCorrect === true);
  const footer = (
    <Row>
      <Button variant="secondary" label="Done" onPress={navigateBack} />
      <Button label="Keep going" style={{ flex: 1 }} onPress={onContinue} />
    </Row>
  );
  return (
    <Screen header={<ScreenHeader title={title} />} footer={footer}>
      <Card variant="hero" gap={4}>
        <Row>
          <Column flex={1}>
            <Text variant="overline" color="accent">
              Right calls
            </Text>
            <Text role="heading" variant="numeral" color="onHero" maxFontSizeMultiplier={1}>
              {correctSteps.length}
              <Text variant="title" color="onHeroMuted">{` of ${steps.length}`}</Text>
            </Text>
          </Column>
          <CoachAvatar coachStyle={coachStyle} size={76} />
        </Row>
        <Text color="onHeroMuted">
          {missedSteps.length === 0
            ? 'A clean card. Nothing got past you.'
            : 'What you missed comes back until you get it right twice in a row.'}
        </Text>
      </Card>
      <RulingList title="Worth another look" steps={missedSteps} isCorrect={false} />
      <RulingList title="You knew these" steps={correctSteps} isCorrect />
    </Screen>
  );
}
