import { findMutation, type QueuedMutation } from '@golf/domain/api';
import { membershipType } from '@golf/domain/membership';
import { getEditInstant, MutationRejection, parseMutationArgs } from '@golf/domain/sync';

import type { VerifiedSession } from '../auth/authenticator.ts';
import type { JobContext } from '../context.ts';
import { isPushedWriteCovered } from '../membership/offline-allowance.ts';
import { enforceRecordLimit } from './record-limit.ts';
import type { SyncTransaction } from './repository.ts';

/** Validates, authorizes and stores one mutation of `session`. Throws `MutationRejection` when it is refused. */
export async function applyMutation(
  { documentStore, clock }: JobContext,
  transaction: SyncTransaction,
  session: VerifiedSession,
  queuedMutation: QueuedMutation,
): Promise<void> {
  const { userId } = session;
  const mutation = findMutation(queuedMutation.name);
  if (!mutation) throw new MutationRejection('invalid', 'This change needs a newer version of the service.');
  const args = parseMutationArgs(mutation, queuedMutation.args);

  // A phone clock that runs ahead must not date a change in the future.
  const clampOccurredAt = (maxInstant: string): string =>
    queuedMutation.occurredAt < maxInstant ? queuedMutation.occurredAt : maxInstant;

  if (mutation.requiresMembership) {
    const [membership = null] = await documentStore
      .getRepository(membershipType)
      .loadDocuments(transaction.database, [userId]);
    const occurredAt = clampOccurredAt(clock.getNow().toISOString());
    if (!(await isPushedWriteCovered(transaction.database, session, membership, occurredAt)))
      throw new MutationRejection('membershipRequired', 'This needs an active membership.');
  }

  const repository = documentStore.getRepository(mutation.documentType);
  await transaction.updateDocument(
    mutation.documentType,
    mutation.getDocumentId(args, userId),
    async (previousDocument) => {
      if (previousDocument && !repository.getReaderIds(previousDocument).includes(userId)) {
        throw new MutationRejection('forbidden', 'You don’t have access to this.');
      }
      const occurredAt = clampOccurredAt(
        getEditInstant(mutation.documentType, previousDocument, clock.getNow()),
      );
      const document = mutation.applyChange(previousDocument, args, { userId, occurredAt });
      if (document && !previousDocument) await enforceRecordLimit(transaction.database, userId);
      return (
        repository.validateMutation?.(transaction.database, { previousDocument, document }, userId) ??
        document
      );
    },
  );
}
