import type { RulesAnswer, RulesQuestion } from '@golf/domain/rules';
import { partition } from 'es-toolkit/array/partition';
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
import { AnswerLine } from './ruling-card.tsx';

interface Step {
  question: RulesQuestion;
  answer: RulesAnswer | null;
}

function MissedQuestionCard({ question }: { question: RulesQuestion }): ReactNode {
  return (
    <Card gap={8}>
      <Row gap={12}>
        <OutcomeMark isCorrect={false} />
        <Text variant="subheading">{question.title}</Text>
      </Row>
      <Text>{question.scenario}</Text>
      <AnswerLine question={question} />
      <Text
        variant="caption"
        color="textMuted"
      >{`${question.explanation} Rule ${question.ruleNumber}.`}</Text>
    </Card>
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
      {missedSteps.length > 0 && <SectionHeader title="Worth another look" />}
      {missedSteps.map(({ question }) => (
        <MissedQuestionCard key={question.id} question={question} />
      ))}
      {correctSteps.length > 0 && (
        <>
          <SectionHeader title="You knew these" />
          <ListCard>
            {correctSteps.map(({ question }) => (
              <ListRow
                key={question.id}
                title={question.title}
                subtitle={`Rule ${question.ruleNumber}`}
                leading={<OutcomeMark isCorrect />}
              />
            ))}
          </ListCard>
        </>
      )}
    </Screen>
  );
}
