import { courseCardType, type CourseCard } from '@golf/domain/courses';
import { difference } from 'es-toolkit';

import type { ServerDependencies } from '../context.ts';
import { deleteMediaJob } from '../media/jobs.ts';
import { createTableRepository, type DocumentRepository } from '../sync/repository.ts';
import { courseCards } from './tables.ts';

export const courseCardRepository = createTableRepository(
  courseCardType,
  courseCards,
  (card) => card.ownerId,
);

export function createCourseCardRepository({ jobQueue }: ServerDependencies): DocumentRepository<CourseCard> {
  return {
    ...courseCardRepository,
    async handleChange({ database }, { previousDocument, document }) {
      if (!previousDocument) return;
      for (const mediaKey of difference(previousDocument.photoKeys, document?.photoKeys ?? []))
        await jobQueue.enqueueJob(database, deleteMediaJob, { userId: previousDocument.ownerId, mediaKey });
    },
  };
}
