import { formatCount, getItemAt, MINUTE_MS } from '@golf/domain/primitives';
import { eq, sql } from 'drizzle-orm';

import type { ServerDependencies } from '../context.ts';
import { HttpError } from './errors.ts';
import { createSignature } from './signature.ts';
import { rateLimits } from './tables.ts';

export interface RateLimit {
  name: string;
  maxCount: number;
  windowMs: number;
}

type RateLimitContext = Pick<ServerDependencies, 'database' | 'clock' | 'settings'>;

function getKeyHash({ settings }: RateLimitContext, limit: RateLimit, subject: string): string {
  return createSignature(settings.secretKey, ['rateLimit', limit.name, subject]);
}

/** Counts one request by `subject` across all server instances, and throws a 429 error beyond `limit`. */
export async function enforceRateLimit(
  context: RateLimitContext,
  limit: RateLimit,
  subject: string,
): Promise<void> {
  const now = context.clock.getNow();
  const isExpired = sql`${rateLimits.expiresAt} <= ${now.toISOString()}`;
  const rows = await context.database
    .insert(rateLimits)
    .values({
      keyHash: getKeyHash(context, limit, subject),
      requestCount: 1,
      expiresAt: new Date(now.getTime() + limit.windowMs).toISOString(),
    })
    .onConflictDoUpdate({
      target: rateLimits.keyHash,
      set: {
        requestCount: sql`case when ${isExpired} then 1 else ${rateLimits.requestCount} + 1 end`,
        expiresAt: sql`case when ${isExpired} then excluded.expires_at else ${rateLimits.expiresAt} end`,
      },
    })
    .returning();
  const { requestCount, expiresAt } = getItemAt(rows, 0);
  if (requestCount <= limit.maxCount) return;
  const waitMinutes = Math.ceil((Date.parse(expiresAt) - now.getTime()) / MINUTE_MS);
  throw new HttpError(
    429,
    'rateLimited',
    `That’s too many tries for now. Try again in ${formatCount(waitMinutes, 'minute')}.`,
  );
}

/** Subtracts a request by `subject` that was counted and then failed on the server's side. */
export async function refundRateLimit(
  context: RateLimitContext,
  limit: RateLimit,
  subject: string,
): Promise<void> {
  await context.database
    .update(rateLimits)
    .set({ requestCount: sql`${rateLimits.requestCount} - 1` })
    .where(eq(rateLimits.keyHash, getKeyHash(context, limit, subject)));
}
