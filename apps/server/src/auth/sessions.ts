import { hash, randomBytes } from 'node:crypto';

import type { Session } from '@golf/domain/api';
import { DAY_MS, getItemAt } from '@golf/domain/primitives';
import type { SQL } from 'drizzle-orm';

import type { Queryable } from '../database/database.ts';
import { sendNotification } from '../database/notifications.ts';
import { sessions, users } from './tables.ts';

const SESSION_LIFETIME_MS = 365 * DAY_MS;

/** The payload is the revoked session's `tokenHash`. */
export const SESSION_REVOKED_CHANNEL = 'session_revoked';

export function hashToken(token: string): string {
  return hash('sha256', token, 'base64url');
}

/** Starts a session for the verified `email`, and registers the account on first use. */
export async function createSession(database: Queryable, email: string, now: Date): Promise<Session> {
  const userRows = await database
    .insert(users)
    .values({ email, createdAt: now.toISOString() })
    .onConflictDoUpdate({ target: users.email, set: { email } })
    .returning();
  const userId = getItemAt(userRows, 0).id;
  const token = randomBytes(32).toString('base64url');
  const expiresAt = new Date(now.getTime() + SESSION_LIFETIME_MS).toISOString();
  await database.insert(sessions).values({ tokenHash: hashToken(token), userId, expiresAt });
  return { userId, email, token };
}

/** Deletes the sessions that match `condition`. Every instance evicts them and closes their sockets. */
export async function revokeSessions(database: Queryable, condition: SQL): Promise<void> {
  const revokedSessions = await database.delete(sessions).where(condition).returning();
  for (const { tokenHash } of revokedSessions)
    await sendNotification(database, SESSION_REVOKED_CHANNEL, tokenHash);
}
