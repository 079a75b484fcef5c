import {
  copyLibraryCourse,
  searchCoursesEndpoint,
  type LibraryCourse,
  type Position,
} from '@golf/domain/courses';
import { keepPreviousData, useQuery, type UseQueryResult } from '@tanstack/react-query';
import { delay } from 'es-toolkit/promise/delay';

import { useServices } from '../../services/services.ts';
import { useAccount } from '../../sync/account-context.ts';
import { useEnqueueMutation } from '../../sync/hooks.ts';
import { useCourseCards } from './use-course-cards.ts';

const DEBOUNCE_MS = 250;

export function useLibrarySearch(
  query: string,
  position: Position | null,
  isEnabled: boolean,
): UseQueryResult<LibraryCourse[]> {
  const { apiClient } = useAccount();
  return useQuery({
    queryKey: ['courseLibrary', query.trim(), position],
    enabled: isEnabled,
    placeholderData: keepPreviousData,
    async queryFn({ signal }) {
      // The next keystroke aborts `signal`, so only a pause in typing sends a request.
      if (query !== '') await delay(DEBOUNCE_MS, { signal });
      return (await apiClient.callEndpoint(searchCoursesEndpoint, { query, position })).courses;
    },
  });
}

/** Returns a function that stores a library course among the golfer's cards. It returns the card's id, or null on failure. */
export function useCopyLibraryCourse(): (libraryCourse: LibraryCourse) => string | null {
  const { createId } = useServices();
  const cards = useCourseCards();
  const enqueueMutation = useEnqueueMutation();
  return ({ id: libraryCourseId, course, townName }) => {
    const existingCopy = cards.find(
      (card) => card.libraryCourseId === libraryCourseId && card.reviewState === 'approved',
    );
    const id = existingCopy?.id ?? createId();
    return enqueueMutation(copyLibraryCourse, { id, libraryCourseId, course, townName }) ? id : null;
  };
}
