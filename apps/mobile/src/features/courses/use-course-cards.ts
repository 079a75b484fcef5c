import { courseCardType, type CourseCard } from '@golf/domain/courses';
import { sortBy } from 'es-toolkit/array/sortBy';
import { useMemo } from 'react';

import { useDocuments } from '../../sync/hooks.ts';

/** Returns the golfer's Course Cards by name. A card in any review state can be played. */
export function useCourseCards(): CourseCard[] {
  const cards = useDocuments(courseCardType);
  return useMemo(() => sortBy(cards, [(card) => card.course.name.toLowerCase(), 'updatedAt']), [cards]);
}
