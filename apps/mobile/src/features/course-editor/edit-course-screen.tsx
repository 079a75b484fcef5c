import { createDraftFromCourse } from '@golf/domain/course-drafts';
import { courseCardType } from '@golf/domain/courses';
import { skipToken, useQuery } from '@tanstack/react-query';
import { Redirect, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { Image } from 'react-native';

import { useDocument } from '../../sync/hooks.ts';
import { useMediaUri } from '../../sync/upload-hooks.tsx';
import { NotFoundScreen } from '../../ui/index.ts';
import { MembersOnly } from '../membership/members-only.tsx';
import { CourseEditor } from './course-editor.tsx';
import type { EditorPhoto } from './photo-viewer.tsx';

function measurePhoto(uri: string): Promise<EditorPhoto> {
  return new Promise((resolve, reject) =>
    Image.getSize(uri, (width, height) => resolve({ uri, width, height, textLayout: null }), reject),
  );
}

/** Returns undefined until the photo has loaded. Offline, the card is edited without it. */
function useSavedPhoto(mediaKey: string | undefined): EditorPhoto | undefined {
  const { uri } = useMediaUri(mediaKey ?? null);
  return useQuery({ queryKey: ['scorecardPhoto', uri], queryFn: uri ? () => measurePhoto(uri) : skipToken })
    .data;
}

export function EditCourseScreen(): ReactNode {
  const { courseCardId } = useLocalSearchParams<{ courseCardId: string }>();
  const card = useDocument(courseCardType, courseCardId);
  const photos = [useSavedPhoto(card?.photoKeys[0]), useSavedPhoto(card?.photoKeys[1])];
  if (!card) return <NotFoundScreen />;
  if (card.reviewState === 'pending') return <Redirect href={`/courses/${card.id}`} />;
  return (
    <MembersOnly title="Edit card">
      <CourseEditor
        source={{ kind: 'card', card }}
        initialDraft={createDraftFromCourse(card.course, card.townName)}
        photos={photos.filter((photo) => photo !== undefined)}
      />
    </MembersOnly>
  );
}
