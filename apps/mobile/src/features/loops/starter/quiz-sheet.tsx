import type { QuizQuestion } from '@golf/domain/loops';
import { getItemAt } from '@golf/domain/primitives';
import Check from 'lucide-react-native/icons/check';
import { useState, type ReactNode } from 'react';

import { Button, Column, Notice, OptionCard, Sheet, Text } from '../../../ui/index.ts';

interface QuizSheetProps {
  questions: readonly QuizQuestion[];
  onPass(): void;
  onClose(): void;
}

/** Asks `questions` in order. Each must be answered correctly, in any number of tries. */
export function QuizSheet({ questions, onPass, onClose }: QuizSheetProps): ReactNode {
  const [questionIndex, setQuestionIndex] = useState(0);
  const [choiceIndex, setChoiceIndex] = useState<number | null>(null);
  const { prompt, choices, correctIndex, explanation } = getItemAt(questions, questionIndex);
  const isCorrect = choiceIndex === correctIndex;
  const isLastQuestion = questionIndex === questions.length - 1;

  function showNextQuestion(): void {
    setQuestionIndex(questionIndex + 1);
    setChoiceIndex(null);
  }

  return (
    <Sheet
      isOpen
      title={`Question ${questionIndex + 1} of ${questions.length}`}
      footer={
        <>
          {isCorrect && <Notice tone="positive" icon={Check} message={`Right. ${explanation}`} />}
          {choiceIndex !== null && !isCorrect && (
            <Notice tone="error" message="Not quite. Try another answer." />
          )}
          <Button
            label={isLastQuestion ? 'Finish' : 'Next question'}
            isDisabled={!isCorrect}
            onPress={isLastQuestion ? onPass : showNextQuestion}
          />
        </>
      }
      onClose={onClose}
    >
      <Text>{prompt}</Text>
      <Column role="radiogroup" aria-label={prompt} gap={8}>
        {choices.map((choice, index) => (
          <OptionCard
            key={choice}
            title={choice}
            isSelected={index === choiceIndex}
            onPress={() => setChoiceIndex(index)}
          />
        ))}
      </Column>
    </Sheet>
  );
}
