import type { RulesQuestion } from '@golf/domain/rules';
import BookOpen from 'lucide-react-native/icons/book-open';
import type { ReactNode } from 'react';
import Animated, { FadeIn } from 'react-native-reanimated';

import { Badge, Card, Row, Text } from '../../ui/index.ts';
import { OutcomeMark } from './choice-row.tsx';

export function describeVerdict(isCorrect: boolean): string {
  return isCorrect ? 'Good call' : 'Not quite';
}

export function AnswerLine({ question }: { question: RulesQuestion }): ReactNode {
  return (
    <Text variant="bodyStrong" color="positive">{`Answer: ${question.choices[question.correctIndex]}`}</Text>
  );
}

interface RulingCardProps {
  question: RulesQuestion;
  isCorrect: boolean;
}

export function RulingCard({ question, isCorrect }: RulingCardProps): ReactNode {
  return (
    <Animated.View entering={FadeIn}>
      <Card gap={10}>
        <Row justify="space-between" canWrap>
          <Row>
            <OutcomeMark isCorrect={isCorrect} />
            <Text role="heading" variant="heading">
              {describeVerdict(isCorrect)}
            </Text>
          </Row>
          <Badge icon={BookOpen} label={`Rule ${question.ruleNumber}`} />
        </Row>
        {!isCorrect && <AnswerLine question={question} />}
        <Text>{question.explanation}</Text>
      </Card>
    </Animated.View>
  );
}
