import { historyEntryType } from '@golf/domain/history';

import { createTableRepository } from '../sync/repository.ts';
import { historyEntries } from './tables.ts';

export const historyEntryRepository = createTableRepository(
  historyEntryType,
  historyEntries,
  (entry) => entry.userId,
);
