import { rulesAnswerType } from '@golf/domain/rules';

import { createTableRepository } from '../sync/repository.ts';
import { rulesAnswers } from './tables.ts';

export const rulesAnswerRepository = createTableRepository(
  rulesAnswerType,
  rulesAnswers,
  (answer) => answer.userId,
);
