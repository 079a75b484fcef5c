import { courseLayoutType, type CourseLayout } from '@golf/domain/strategy';
import { router } from 'expo-router';

import { useDocuments } from '../../sync/hooks.ts';

export function useCourseLayout(courseCardId: string | null): CourseLayout | null {
  return (
    useDocuments(courseLayoutType).find((courseLayout) => courseLayout.courseCardId === courseCardId) ?? null
  );
}

export type LayoutEditorLink = {
  courseCardId: string;
  holeNumber?: number;
  teeSetId?: string;
  /** Selects that round's copy of the card, which also works for a friend's course. */
  roundId?: string;
};

export function openLayoutEditor(params: LayoutEditorLink): void {
  router.push({ pathname: '/hole-layouts', params });
}
