import { loopType, stageAttemptType } from '@golf/domain/loops';

import { createTableRepository } from '../sync/repository.ts';
import { loops, stageAttempts } from './tables.ts';

export const loopRepository = createTableRepository(loopType, loops, (loop) => loop.userId);

export const stageAttemptRepository = createTableRepository(
  stageAttemptType,
  stageAttempts,
  (attempt) => attempt.userId,
);
