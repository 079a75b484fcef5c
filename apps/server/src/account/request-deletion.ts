import { eq, sql } from 'drizzle-orm';

import { revokeSessions } from '../auth/sessions.ts';
import { sessions, signInCodes, users } from '../auth/tables.ts';
import type { ServerDependencies } from '../context.ts';
import { runDatabaseTransaction } from '../database/transaction.ts';
import { eraseAccountsJob } from './jobs.ts';
import { accountDeletions } from './tables.ts';

/** Ends every session of the account for `email` and queues its erasure. Returns false when there is no such account. */
export async function requestDeletion(
  { database, jobQueue, clock, analytics }: ServerDependencies,
  email: string,
): Promise<boolean> {
  const userId = await runDatabaseTransaction(database, async (transaction) => {
    // Releasing the address makes the next sign-in create a new account, even before the worker has run.
    const [user] = await transaction
      .update(users)
      .set({ email: sql`'deleted-' || ${users.id}` })
      .where(eq(users.email, email))
      .returning();
    if (!user) return null;
    await revokeSessions(transaction, eq(sessions.userId, user.id));
    await transaction.delete(signInCodes).where(eq(signInCodes.email, email));
    await transaction
      .insert(accountDeletions)
      .values({ userId: user.id, requestedAt: clock.getNow().toISOString() });
    await jobQueue.enqueueJob(transaction, eraseAccountsJob, {});
    return user.id;
  });
  if (userId !== null) analytics.captureEvent(userId, 'account_deleted', {});
  return userId !== null;
}
