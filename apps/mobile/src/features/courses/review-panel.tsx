import {
  cancelCourseReview,
  dismissCourseUpdate,
  hasReviewUpdate,
  isCardEditable,
  submitCourseCard,
  type CourseCard,
  type ReviewState,
} from '@golf/domain/courses';
import Send from 'lucide-react-native/icons/send';
import type { ReactNode } from 'react';

import { useServices } from '../../services/services.ts';
import { useEnqueueMutation } from '../../sync/hooks.ts';
import { Button, Column, createThemedStyles, RADIUS, Text, useToast } from '../../ui/index.ts';

const EXPLANATIONS: Record<ReviewState, string> = {
  draft: 'Only you have this card. Submit it, and once a reviewer approves it every member can find it.',
  pending: 'A reviewer will check it, and we’ll let you know. You can play it in the meantime.',
  approved: 'Checked by a reviewer, and in the library for every member.',
  needsChanges: 'Fix the card and submit it again. You can still play it.',
};

/** Says what the review state of `card` means, with the reviewer's notes. */
export function ReviewExplanation({ card }: { card: CourseCard }): ReactNode {
  const styles = useStyles();
  return (
    <>
      {card.reviewNotes !== null && (
        <Column gap={4} style={styles.notes}>
          <Text variant="overline" color="textMuted">
            Reviewer’s notes
          </Text>
          <Text>{card.reviewNotes}</Text>
        </Column>
      )}
      <Text variant="caption" color="textMuted">
        {EXPLANATIONS[card.reviewState]}
      </Text>
    </>
  );
}

export function SubmitButton({ card }: { card: CourseCard }): ReactNode {
  const { createId, notifications } = useServices();
  const enqueueMutation = useEnqueueMutation();
  const showToast = useToast();
  if (!isCardEditable(card)) return null;

  function submitCard(): void {
    if (!enqueueMutation(submitCourseCard, { id: card.id, submissionId: createId() })) return;
    showToast({ message: 'Submitted. Thanks for adding it.' });
    void notifications.requestPermission();
  }
  return (
    <Button variant="secondary" size="small" icon={Send} label="Submit for review" onPress={submitCard} />
  );
}

/** Cancel for a card in review, and Dismiss for one with a decision. */
export function CloseReviewButton({ card }: { card: CourseCard }): ReactNode {
  const enqueueMutation = useEnqueueMutation();
  const showToast = useToast();
  if (!hasReviewUpdate(card)) return null;
  const { label, mutation, message } =
    card.reviewState === 'pending'
      ? {
          label: 'Cancel review',
          mutation: cancelCourseReview,
          message: 'Review canceled. The card is a draft again.',
        }
      : {
          label: 'Dismiss',
          mutation: dismissCourseUpdate,
          message: 'Dismissed. The card is still in My cards.',
        };
  return (
    <Button
      variant="secondary"
      size="small"
      label={label}
      style={{ flexGrow: 1 }}
      onPress={() =>
        enqueueMutation(mutation, { id: card.id, submissionId: card.submissionId }) && showToast({ message })
      }
    />
  );
}

const useStyles = createThemedStyles((colors) => ({
  notes: { padding: 14, borderRadius: RADIUS.control, backgroundColor: colors.background },
}));
