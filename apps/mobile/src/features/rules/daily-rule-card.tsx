import type { RulesAnswer } from '@golf/domain/rules';
import { router } from 'expo-router';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleX from 'lucide-react-native/icons/circle-x';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Card, Column, Icon, RADIUS, Row, Text } from '../../ui/index.ts';
import { TopicIllustration } from './illustrations/topic-illustration.tsx';
import { StreakBadge } from './streak-badge.tsx';
import { useDailyRule } from './use-daily-rule.ts';

const STATUSES = {
  unanswered: { icon: ArrowRight, color: 'primary', label: 'Make the call' },
  correct: { icon: CircleCheck, color: 'positive', label: 'You got it right' },
  wrong: { icon: CircleX, color: 'danger', label: 'Missed. See why' },
} as const;

export function getDailyStatus(answer: RulesAnswer | null): (typeof STATUSES)[keyof typeof STATUSES] {
  if (!answer) return STATUSES.unanswered;
  return answer.isCorrect ? STATUSES.correct : STATUSES.wrong;
}

/** Today's scenario. The `featured` variant leads a screen, under a full-width picture. */
export function DailyRuleCard({ variant = 'compact' }: { variant?: 'compact' | 'featured' }): ReactNode {
  const { question, answer, streak } = useDailyRule();
  const status = getDailyStatus(answer);
  return (
    <Card gap={10} onPress={() => router.push('/rules/daily')}>
      {variant === 'featured' && <TopicIllustration topic={question.topic} style={styles.banner} />}
      <Row gap={12}>
        {variant === 'compact' && <TopicIllustration topic={question.topic} style={styles.thumbnail} />}
        <Column flex={1}>
          <Row justify="space-between">
            <Text variant="overline" color="textMuted">
              Daily rule
            </Text>
            {streak > 0 && <StreakBadge streak={streak} />}
          </Row>
          <Text variant={variant === 'featured' ? 'heading' : 'subheading'}>{question.title}</Text>
        </Column>
      </Row>
      <Text color="textMuted">{question.scenario}</Text>
      <Row gap={6}>
        <Icon icon={status.icon} size={18} color={status.color} />
        <Text variant="bodyStrong" color={status.color}>
          {status.label}
        </Text>
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({
  banner: { height: 148, marginHorizontal: -16, marginTop: -16, marginBottom: 2 },
  thumbnail: { width: 60, height: 60, borderRadius: RADIUS.control },
});
