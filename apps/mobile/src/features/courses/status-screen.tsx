import { hasReviewUpdate, type CourseCard } from '@golf/domain/courses';
import { formatDate } from '@golf/domain/primitives';
import { orderBy } from 'es-toolkit/array/orderBy';
import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { useAccount } from '../../sync/account-context.ts';
import { Button, Card, Column, EmptyState, Row, Screen, ScreenHeader, Text } from '../../ui/index.ts';
import { SyncNotice } from '../sync-status/sync-notice.tsx';
import { CourseThumbnail } from './course-thumbnail.tsx';
import { ReviewBadge } from './review-badge.tsx';
import { CloseReviewButton, ReviewExplanation } from './review-panel.tsx';
import { useCourseCards } from './use-course-cards.ts';

function SubmissionCard({ card }: { card: CourseCard }): ReactNode {
  return (
    <Card>
      <Row gap={12}>
        <CourseThumbnail courseName={card.course.name} size={60} />
        <Column flex={1} gap={6}>
          <Text role="heading" variant="subheading">
            {card.course.name}
          </Text>
          <Row gap={8} canWrap>
            <ReviewBadge reviewState={card.reviewState} />
            {card.submittedAt && (
              <Text variant="caption" color="textMuted">
                Sent {formatDate(card.submittedAt, 'short')}
              </Text>
            )}
          </Row>
        </Column>
      </Row>
      <ReviewExplanation card={card} />
      <Row gap={8} canWrap>
        <CloseReviewButton card={card} />
        <Button
          variant={card.reviewState === 'needsChanges' ? 'primary' : 'outline'}
          size="small"
          label="Open card"
          style={{ flexGrow: 1 }}
          onPress={() => router.push(`/courses/${card.id}`)}
        />
      </Row>
    </Card>
  );
}

export function StatusScreen(): ReactNode {
  const { syncClient } = useAccount();
  const cards = orderBy(
    useCourseCards().filter(hasReviewUpdate),
    [(card) => card.reviewState === 'pending', 'submittedAt'],
    ['asc', 'desc'],
  );
  return (
    <Screen header={<ScreenHeader title="Course Card status" />} onRefresh={syncClient.syncNow}>
      <SyncNotice />
      {cards.map((card) => (
        <SubmissionCard key={card.id} card={card} />
      ))}
      {cards.length === 0 && (
        <EmptyState
          illustration="scorecard"
          title="Nothing in review"
          message="Submit one of your cards to share it with every member. The reviewer’s answer shows up here."
          actions={[{ label: 'See my cards', onPress: () => router.dismissTo('/courses') }]}
        />
      )}
    </Screen>
  );
}
