import { formatCount, getItemAt, MINUTE_MS } from '@golf/domain/primitives';
import { sql } from 'drizzle-orm';

import type { ServerDependencies } from '../context.ts';
import { HttpError } from './errors.ts';
import { createSignature } from './signature.ts';
import { rateLimits } from './tables.ts';

export interface RateLimit {
  name: string;
  maxCount: number;
  windowMs: number;
}

/** Counts one request by `subject` across all server instances, and throws a 429 error beyond `limit`. */
export async function enforceRateLimit(
  { database, clock, settings }: Pick<ServerDependencies, 'database' | 'clock' | 'settings'>,
  limit: RateLimit,
  subject: string,
): Promise<void> {
  const now = clock.getNow();
  const isExpired = sql`${rateLimits.expiresAt} <= ${now.toISOString()}`;
  const rows = await database
    .insert(rateLimits)
    .values({
      keyHash: createSignature(settings.secretKey, ['rateLimit', limit.name, subject]),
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
