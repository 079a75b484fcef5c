import { convertDraftToCourse, type CourseDraft } from '@golf/domain/course-drafts';
import { isCardEditable, saveCourseCard, type CourseCard } from '@golf/domain/courses';
import { useMutation } from '@tanstack/react-query';
import { router, useLocalSearchParams } from 'expo-router';

import { getErrorMessage } from '../../services/api-client.ts';
import { useServices } from '../../services/services.ts';
import { useEnqueueMutation } from '../../sync/hooks.ts';
import { useUploadQueue } from '../../sync/upload-hooks.tsx';
import { navigateBack, useToast } from '../../ui/index.ts';

export type DraftSource =
  { kind: 'blank' } | { kind: 'scan'; photoUris: string[] } | { kind: 'card'; card: CourseCard };

/**
 * Saves a draft and leaves the editor. A card that cannot be edited is saved as a new one.
 * The route's `newCardId` comes from a `CoursePicker`, to which the golfer then returns.
 */
export function useSaveDraft(
  source: DraftSource,
  onSaved: () => void,
): { saveDraft(draft: CourseDraft): void; isSaving: boolean } {
  const { createId, haptics } = useServices();
  const { newCardId } = useLocalSearchParams<{ newCardId?: string }>();
  const enqueueMutation = useEnqueueMutation();
  const uploadQueue = useUploadQueue();
  const showToast = useToast();

  /** A photo that cannot be stored must not cost the golfer the card. */
  async function enqueuePhotos(uris: string[]): Promise<string[]> {
    const results = await Promise.allSettled(
      uris.map((uri) => uploadQueue.enqueueUpload({ uri, kind: 'photo' })),
    );
    if (results.some(({ status }) => status === 'rejected'))
      showToast({ message: 'The photo couldn’t be kept with the card.', tone: 'warning' });
    return results.flatMap((result) => (result.status === 'fulfilled' ? [result.value] : []));
  }

  async function storeDraft(draft: CourseDraft): Promise<void> {
    const sourceCard = source.kind === 'card' ? source.card : null;
    const editedCard = sourceCard && isCardEditable(sourceCard) ? sourceCard : null;
    const course = convertDraftToCourse(draft);
    const newPhotoKeys = await enqueuePhotos(source.kind === 'scan' ? source.photoUris : []);
    const id = editedCard?.id ?? newCardId ?? createId();
    const isSaved = enqueueMutation(saveCourseCard, {
      id,
      course,
      townName: draft.townName,
      photoKeys: editedCard?.photoKeys ?? newPhotoKeys,
      libraryCourseId: sourceCard?.libraryCourseId ?? null,
    });
    if (!isSaved) {
      await Promise.all(newPhotoKeys.map(uploadQueue.cancelUpload));
      return;
    }
    haptics.playSuccess();
    onSaved();
    if (editedCard || newCardId) navigateBack();
    else router.replace(`/courses/${id}`);
  }

  const { mutate, isPending } = useMutation({
    mutationFn: storeDraft,
    onError: (error) => showToast({ message: getErrorMessage(error), tone: 'error' }),
  });
  return { saveDraft: mutate, isSaving: isPending };
}
