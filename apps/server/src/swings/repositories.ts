import { historyEntryType } from '@golf/domain/history';
import {
  buildSwingHistoryEntry,
  isAnalyzed,
  type SwingAnalysis,
  swingAnalysisType,
} from '@golf/domain/swings';

import type { ServerDependencies } from '../context.ts';
import { deleteMediaJob } from '../media/jobs.ts';
import { createTableRepository, type DocumentRepository, type SyncTransaction } from '../sync/repository.ts';
import { analyzeSwingJob } from './analysis-queue.ts';
import { listPlaybackKeys } from './playback-files.ts';
import { swingAnalyses } from './tables.ts';

export function createSwingAnalysisRepository({
  jobQueue,
}: ServerDependencies): DocumentRepository<SwingAnalysis> {
  async function deleteDependents(transaction: SyncTransaction, swing: SwingAnalysis): Promise<void> {
    await transaction.updateDocument(historyEntryType, swing.id, (entry) =>
      entry?.userId === swing.userId ? null : entry,
    );
    for (const mediaKey of [swing.videoKey, ...listPlaybackKeys(swing.playback)])
      await jobQueue.enqueueJob(transaction.database, deleteMediaJob, { userId: swing.userId, mediaKey });
  }

  return {
    ...createTableRepository(swingAnalysisType, swingAnalyses, (swing) => swing.userId),
    async handleChange(transaction, { previousDocument, document }) {
      if (!document) {
        if (previousDocument) await deleteDependents(transaction, previousDocument);
      } else if (isAnalyzed(document)) {
        // The phone chooses the swing's id, so it could equal the id of another account's entry.
        await transaction.updateDocument(
          historyEntryType,
          document.id,
          (entry) => entry ?? buildSwingHistoryEntry(document),
        );
      } else if (!previousDocument || previousDocument.status === 'failed') {
        await jobQueue.enqueueJob(transaction.database, analyzeSwingJob, {
          swingId: document.id,
          userId: document.userId,
        });
      }
    },
  };
}
