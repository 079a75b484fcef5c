import { computePracticeWeek, drillLogType, sumMinutes } from '@golf/domain/practice';
import { formatCount, formatDate } from '@golf/domain/primitives';
import type { ReactNode } from 'react';

import { useDocuments } from '../../sync/hooks.ts';
import { Card, Column, ProgressRing, Row, Text } from '../../ui/index.ts';
import { useProfile } from '../profile/use-profile.ts';

/** One ring a day, which the golfer's usual session length fills. */
export function PracticeWeekCard({ today }: { today: string }): ReactNode {
  const { practiceMinutes } = useProfile();
  const days = computePracticeWeek(useDocuments(drillLogType), today);
  const activeDayCount = days.filter(({ minutes }) => minutes > 0).length;
  return (
    <Card>
      <Row justify="space-between" gap={4} canWrap>
        <Text role="heading" variant="subheading">
          Last 7 days
        </Text>
        <Text variant="caption" color="textMuted">
          {activeDayCount > 0
            ? `${sumMinutes(days)} min over ${formatCount(activeDayCount, 'day')}`
            : 'A session fills a ring'}
        </Text>
      </Row>
      <Row justify="space-between" gap={0}>
        {days.map(({ date, minutes }) => (
          <Column key={date} align="center" gap={4}>
            <ProgressRing
              label={`${formatDate(date, 'weekday')}, ${formatCount(minutes, 'minute')}`}
              fraction={Math.min(1, minutes / practiceMinutes)}
              size={38}
            >
              {minutes > 0 && (
                <Text variant="captionStrong" maxFontSizeMultiplier={1.1}>
                  {minutes}
                </Text>
              )}
            </ProgressRing>
            <Text
              aria-hidden
              variant="micro"
              color={date === today ? 'text' : 'textMuted'}
              maxFontSizeMultiplier={1.15}
            >
              {date === today ? 'Today' : formatDate(date, 'shortWeekday')}
            </Text>
          </Column>
        ))}
      </Row>
    </Card>
  );
}
