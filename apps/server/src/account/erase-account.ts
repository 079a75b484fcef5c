import { anonymizePlayer, type DeletedAccount } from '@golf/domain/account';
import { DOCUMENT_TYPES } from '@golf/domain/api';
import { roundType } from '@golf/domain/rounds';
import { and, eq } from 'drizzle-orm';

import { users } from '../auth/tables.ts';
import type { JobContext } from '../context.ts';
import { roundPlayers } from '../rounds/tables.ts';
import { documentChanges } from '../sync/tables.ts';
import { loadDocumentBatches } from './document-batches.ts';

/** Deletes through the change log, so that the other readers' phones drop their copies. Rounds are kept. */
async function deleteSharedDocuments(context: JobContext, userId: string): Promise<void> {
  const { documentStore } = context;
  for (const documentType of DOCUMENT_TYPES.filter((candidate) => candidate !== roundType)) {
    const repository = documentStore.getRepository(documentType);
    for await (const documents of loadDocumentBatches(context, documentType, userId)) {
      for (const { id } of documents.filter((document) => repository.getReaderIds(document).length > 1))
        await documentStore.runTransaction((transaction) =>
          transaction.updateDocument(documentType, id, () => null),
        );
    }
  }
}

async function anonymizeRounds(
  { database, documentStore }: JobContext,
  account: DeletedAccount,
): Promise<void> {
  // Only the players table has an unanswered invite, and only the change log has a round that the golfer deleted.
  const rows = await database
    .select({ roundId: roundPlayers.roundId })
    .from(roundPlayers)
    .where(eq(roundPlayers.userId, account.userId))
    .union(
      database
        .select({ roundId: documentChanges.entityId })
        .from(documentChanges)
        .where(
          and(eq(documentChanges.userId, account.userId), eq(documentChanges.entityType, roundType.name)),
        ),
    );
  for (const { roundId } of rows) {
    await documentStore.runTransaction((transaction) =>
      transaction.updateDocument(roundType, roundId, (round) => round && anonymizePlayer(round, account)),
    );
  }
}

/** Removes every record and file of `account`. Each step is idempotent, so an interrupted run resumes by running again. */
export async function eraseAccount(context: JobContext, account: DeletedAccount): Promise<void> {
  // Friendships go first, so that no new invite can name the account.
  await deleteSharedDocuments(context, account.userId);
  await anonymizeRounds(context, account);
  await context.mediaStore.deleteAccountFiles(account.userId);
  // Every private table cascades from this row.
  await context.database.delete(users).where(eq(users.id, account.userId));
}
