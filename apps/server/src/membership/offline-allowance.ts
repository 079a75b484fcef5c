import { isWriteCovered, OFFLINE_ALLOWANCE_MS, type Membership } from '@golf/domain/membership';
import { HOUR_MS } from '@golf/domain/primitives';
import { and, eq, gt, isNull, lt, lte, or, sql } from 'drizzle-orm';

import type { VerifiedSession } from '../auth/authenticator.ts';
import { sessions } from '../auth/tables.ts';
import type { Queryable } from '../database/database.ts';
import { definePreparedQuery } from '../database/prepared-query.ts';
import { memberships } from './tables.ts';

/** Covers a write that is made while a pull is in flight, or on a phone whose clock is a little slow. */
const CLOCK_TOLERANCE_MS = HOUR_MS;

const getRecordLapseSyncQuery = definePreparedQuery((database) =>
  database
    .update(sessions)
    .set({ lapseSyncedAt: sql`${sql.placeholder('now')}` })
    .from(memberships)
    .where(
      and(
        eq(sessions.tokenHash, sql.placeholder('tokenHash')),
        eq(memberships.id, sessions.userId),
        lt(memberships.expiresAt, sql.placeholder('expiryCutoff')),
        or(isNull(sessions.lapseSyncedAt), lte(sessions.lapseSyncedAt, memberships.expiresAt)),
      ),
    )
    .prepare('record_lapse_sync'),
);

/**
 * Call it when the phone of `session` has nothing left to push. Once the offline allowance has ended, that
 * phone can hold no more writes from within it. It changes nothing before then, and writes once per lapse.
 */
export async function recordEmptyOutbox(
  database: Queryable,
  { tokenHash }: VerifiedSession,
  now: Date,
): Promise<void> {
  const expiryCutoff = new Date(now.getTime() - OFFLINE_ALLOWANCE_MS - CLOCK_TOLERANCE_MS).toISOString();
  await getRecordLapseSyncQuery(database).execute({ tokenHash, expiryCutoff, now: now.toISOString() });
}

/**
 * Whether `membership` covers a write that the phone of `session` dated `occurredAt`. The date is not believed
 * once that phone has synced after the lapse, because only a clock that was set back can then produce it.
 */
export async function isPushedWriteCovered(
  database: Queryable,
  { tokenHash }: VerifiedSession,
  membership: Membership | null,
  occurredAt: string,
): Promise<boolean> {
  if (!membership || !isWriteCovered(membership, occurredAt)) return false;
  const hasSyncedAfterLapse = and(
    eq(sessions.tokenHash, tokenHash),
    gt(sessions.lapseSyncedAt, membership.expiresAt),
  );
  return (await database.$count(sessions, hasSyncedAfterLapse)) === 0;
}
