import type { GlossaryEntry } from '@golf/domain/loops';
import {
  findRulesTerms,
  FORM_OF_PLAY_LABELS,
  RULES_TOPIC_LABELS,
  type RulesAnswer,
  type RulesQuestion,
} from '@golf/domain/rules';
import { useState, type ReactNode } from 'react';
import { AccessibilityInfo, StyleSheet } from 'react-native';

import { useServices } from '../../services/services.ts';
import {
  Badge,
  Button,
  Column,
  RADIUS,
  Row,
  Screen,
  Text,
  useIsShortWindow,
  type ButtonProps,
} from '../../ui/index.ts';
import { GlossaryChips } from '../drills/glossary-chips.tsx';
import { GradedChoice, SelectableChoice } from './choice-row.tsx';
import { TopicIllustration } from './illustrations/topic-illustration.tsx';
import { describeVerdict, RulingCard } from './ruling-card.tsx';

interface QuestionScreenProps {
  header: ReactNode;
  question: RulesQuestion;
  answer: RulesAnswer | null;
  /** The primary action once the question is answered. */
  nextAction: ButtonProps;
  /** Shown under the choices once the question is answered. */
  children?: ReactNode;
  /** Returns false when the answer could not be saved. */
  onSubmit(chosenIndex: number): boolean;
}

/** One scenario with its choices. The ruling replaces the picture, so it is in view without scrolling. */
export function QuestionScreen({
  header,
  question,
  answer,
  nextAction,
  children,
  onSubmit,
}: QuestionScreenProps): ReactNode {
  const { haptics } = useServices();
  // A short window gets a thumbnail instead, to keep the choices in view.
  const hasBanner = !useIsShortWindow();
  const [selectedIndex, setSelectedIndex] = useState<number | null>(null);
  const [selectedTerm, setSelectedTerm] = useState<GlossaryEntry | null>(null);
  const { topic, formOfPlay, scenario, choices, correctIndex, explanation } = question;
  const visibleTexts = [
    formOfPlay && FORM_OF_PLAY_LABELS[formOfPlay],
    scenario,
    ...choices,
    answer && explanation,
  ];

  function submitChoice(): void {
    if (selectedIndex === null || !onSubmit(selectedIndex)) return;
    const isCorrect = selectedIndex === correctIndex;
    if (isCorrect) haptics.playSuccess();
    AccessibilityInfo.announceForAccessibility(
      `${describeVerdict(isCorrect)}. ${choices[correctIndex]}. ${explanation}`,
    );
  }

  const submitAction = { label: 'Check answer', isDisabled: selectedIndex === null, onPress: submitChoice };
  return (
    <Screen
      header={header}
      contentKey={answer?.id}
      footer={<Button {...(answer ? nextAction : submitAction)} />}
    >
      {answer && <RulingCard question={question} isCorrect={answer.isCorrect} />}
      {!answer && hasBanner && <TopicIllustration topic={topic} style={styles.banner} />}
      <Column gap={8} style={styles.prompt}>
        <Row gap={12}>
          {!answer && !hasBanner && <TopicIllustration topic={topic} style={styles.thumbnail} />}
          <Column flex={1} gap={2}>
            <Row justify="space-between" gap={4} canWrap>
              <Text variant="overline" color="textMuted">
                {RULES_TOPIC_LABELS[topic]}
              </Text>
              {formOfPlay && formOfPlay !== topic && (
                <Badge tone="positive" label={FORM_OF_PLAY_LABELS[formOfPlay]} />
              )}
            </Row>
            <Text role="heading" variant={hasBanner ? 'title' : 'heading'}>
              {question.title}
            </Text>
          </Column>
        </Row>
        <Text style={styles.scenario}>{scenario}</Text>
      </Column>
      {answer ? (
        <Column gap={8}>
          {choices.map((label, index) => (
            <GradedChoice
              key={label}
              index={index}
              label={label}
              isChosen={index === answer.chosenIndex}
              isCorrect={index === correctIndex}
            />
          ))}
        </Column>
      ) : (
        <Column role="radiogroup" aria-label="Choices" gap={8}>
          {choices.map((label, index) => (
            <SelectableChoice
              key={label}
              index={index}
              label={label}
              isChosen={index === selectedIndex}
              onPress={() => setSelectedIndex(index)}
            />
          ))}
        </Column>
      )}
      {answer && children}
      <GlossaryChips
        entries={findRulesTerms(visibleTexts.join(' '))}
        selectedEntry={selectedTerm}
        onSelect={setSelectedTerm}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  banner: { height: 168, borderRadius: RADIUS.card },
  thumbnail: { width: 76, height: 76, borderRadius: RADIUS.control },
  prompt: { paddingVertical: 4 },
  scenario: { fontSize: 17, lineHeight: 25 },
});
