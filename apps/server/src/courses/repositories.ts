import { courseCardType } from '@golf/domain/courses';

import { createTableRepository } from '../sync/repository.ts';
import { courseCards } from './tables.ts';

export const courseCardRepository = createTableRepository(
  courseCardType,
  courseCards,
  (card) => card.ownerId,
);
