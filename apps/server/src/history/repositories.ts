import { historyEntryType, type HistoryEntry } from '@golf/domain/history';

import type { ServerDependencies } from '../context.ts';
import { deleteMediaJob } from '../media/jobs.ts';
import { createTableRepository, type DocumentRepository } from '../sync/repository.ts';
import { historyEntries } from './tables.ts';

/** Deletes an entry's recording or photo once the entry no longer refers to it. */
export function createHistoryEntryRepository({
  jobQueue,
}: ServerDependencies): DocumentRepository<HistoryEntry> {
  return {
    ...createTableRepository(historyEntryType, historyEntries, (entry) => entry.userId),
    async handleChange({ database }, { previousDocument, document }) {
      if (!previousDocument?.mediaKey || previousDocument.mediaKey === document?.mediaKey) return;
      const { userId, mediaKey } = previousDocument;
      await jobQueue.enqueueJob(database, deleteMediaJob, { userId, mediaKey });
    },
  };
}
