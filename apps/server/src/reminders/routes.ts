import { replacePushRemindersEndpoint } from '@golf/domain/reminders';
import { eq } from 'drizzle-orm';
import type { FastifyInstance } from 'fastify';

import type { RouteContext } from '../context.ts';
import { runDatabaseTransaction } from '../database/transaction.ts';
import { addEndpoint } from '../http/endpoints.ts';
import { pushReminders } from './tables.ts';

export function registerReminderRoutes(
  app: FastifyInstance,
  { authenticator, database }: RouteContext,
): void {
  addEndpoint(app, replacePushRemindersEndpoint, async ({ reminders }, request) => {
    const { userId } = await authenticator.authenticateRequest(request);
    const rows = reminders.map(({ dueOn, dueAt, ...content }) => ({ userId, dueOn, dueAt, content }));
    await runDatabaseTransaction(database, async (transaction) => {
      await transaction.delete(pushReminders).where(eq(pushReminders.userId, userId));
      // A conflict means that a second phone stored the same day concurrently.
      if (rows.length > 0) await transaction.insert(pushReminders).values(rows).onConflictDoNothing();
    });
    return {};
  });
}
