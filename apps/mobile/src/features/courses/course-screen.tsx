import {
  courseCardType,
  deleteCourseCard,
  describeCourse,
  type CourseCard,
  type ReviewState,
} from '@golf/domain/courses';
import { router, useLocalSearchParams } from 'expo-router';
import Flag from 'lucide-react-native/icons/flag';
import PencilLine from 'lucide-react-native/icons/pencil-line';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactNode } from 'react';

import { useDocument, useEnqueueMutation } from '../../sync/hooks.ts';
import { useUploadQueue } from '../../sync/upload-hooks.tsx';
import {
  Button,
  Card,
  Column,
  ConfirmSheet,
  IconButton,
  IconTile,
  ListCard,
  ListRow,
  navigateBack,
  NotFoundScreen,
  Row,
  Screen,
  ScreenHeader,
  Text,
} from '../../ui/index.ts';
import { HoleLayoutsRow } from '../hole-layout/hole-layouts-row.tsx';
import { CourseScorecard } from './course-scorecard.tsx';
import { CourseThumbnail } from './course-thumbnail.tsx';
import { ReviewBadge } from './review-badge.tsx';
import { CloseReviewButton, ReviewExplanation, SubmitButton } from './review-panel.tsx';

const MAX_SHORT_NAME_LENGTH = 28;
const EDIT_ROW = { title: 'Edit card', subtitle: 'Pars, distances, tees and ratings' };
const EDIT_ROWS: Record<ReviewState, typeof EDIT_ROW> = {
  draft: EDIT_ROW,
  needsChanges: EDIT_ROW,
  pending: { title: 'Locked during review', subtitle: 'Cancel the review to make changes' },
  approved: { title: 'Correct this card', subtitle: 'Starts a new draft from this one' },
};

function DeleteButton({ card }: { card: CourseCard }): ReactNode {
  const enqueueMutation = useEnqueueMutation();
  const uploadQueue = useUploadQueue();
  const [isConfirming, setIsConfirming] = useState(false);

  function deleteCard(): void {
    setIsConfirming(false);
    if (!enqueueMutation(deleteCourseCard, { id: card.id })) return;
    for (const photoKey of card.photoKeys) void uploadQueue.cancelUpload(photoKey);
    navigateBack();
  }

  return (
    <>
      <IconButton icon={Trash} label="Delete card" onPress={() => setIsConfirming(true)} />
      <ConfirmSheet
        isOpen={isConfirming}
        title="Delete this card?"
        message="Rounds you played here keep their scores. An approved course stays in the library."
        confirmLabel="Delete"
        onConfirm={deleteCard}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}

export function CourseScreen(): ReactNode {
  const { courseCardId } = useLocalSearchParams<{ courseCardId: string }>();
  const card = useDocument(courseCardType, courseCardId);
  if (!card) return <NotFoundScreen />;
  const { course, reviewState } = card;
  const openEditor = (): void => router.push(`/courses/${card.id}/edit`);
  const reviewCard = (
    <Card>
      <Row justify="space-between" canWrap>
        <Text role="heading" variant="subheading">
          Course library
        </Text>
        <ReviewBadge reviewState={reviewState} />
      </Row>
      <ReviewExplanation card={card} />
      {reviewState === 'needsChanges' && (
        <Button size="small" icon={PencilLine} label="Fix this card" onPress={openEditor} />
      )}
      {reviewState === 'pending' ? <CloseReviewButton card={card} /> : <SubmitButton card={card} />}
    </Card>
  );

  return (
    <Screen
      header={<ScreenHeader title="Course Card" trailing={<DeleteButton card={card} />} />}
      footer={
        <Button
          icon={Flag}
          label="Play this course"
          onPress={() => router.push({ pathname: '/rounds/new', params: { courseCardId } })}
        />
      }
    >
      <Card variant="hero">
        <Row gap={14}>
          <Column flex={1} gap={4}>
            {card.townName !== null && (
              <Text variant="overline" color="accent">
                {card.townName}
              </Text>
            )}
            <Text
              role="heading"
              variant={course.name.length > MAX_SHORT_NAME_LENGTH ? 'subheading' : 'title'}
              color="onHero"
              maxFontSizeMultiplier={1.1}
            >
              {course.name}
            </Text>
            <Text variant="caption" color="onHeroMuted">
              {describeCourse(course)}
            </Text>
          </Column>
          <CourseThumbnail courseName={course.name} size={76} />
        </Row>
      </Card>
      {reviewState === 'needsChanges' && reviewCard}
      <CourseScorecard course={course} />
      <ListCard>
        <ListRow
          {...EDIT_ROWS[reviewState]}
          leading={<IconTile icon={PencilLine} />}
          onPress={reviewState === 'pending' ? undefined : openEditor}
        />
        <HoleLayoutsRow courseCardId={card.id} />
      </ListCard>
      {reviewState !== 'needsChanges' && reviewCard}
    </Screen>
  );
}
