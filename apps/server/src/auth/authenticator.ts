import type { Account } from '@golf/domain/api';
import { MINUTE_MS, type Clock } from '@golf/domain/primitives';
import { and, eq, gt } from 'drizzle-orm';
import type { FastifyRequest } from 'fastify';
import { LRUCache } from 'lru-cache';

import type { Database } from '../database/database.ts';
import { HttpError } from '../http/errors.ts';
import { hashToken } from './sessions.ts';
import { sessions, users } from './tables.ts';

const CACHE_LIFETIME_MS = 5 * MINUTE_MS;
const MAX_CACHED_SESSION_COUNT = 50_000;

export interface VerifiedSession extends Account {
  tokenHash: string;
}

export interface Authenticator {
  verifyToken(token: string): Promise<VerifiedSession | undefined>;
  /** Returns the session of the request's bearer token, or throws a 401 error. */
  authenticateRequest(request: FastifyRequest): Promise<VerifiedSession>;
  evictSession(tokenHash: string): void;
  evictAllSessions(): void;
}

export function createAuthenticator({
  database,
  clock,
}: {
  database: Database;
  clock: Clock;
}): Authenticator {
  const cache = new LRUCache<string, VerifiedSession>({
    max: MAX_CACHED_SESSION_COUNT,
    ttl: CACHE_LIFETIME_MS,
    ttlResolution: 0,
    perf: { now: () => clock.getNow().getTime() },
  });
  let evictionCount = 0;

  async function verifyToken(token: string): Promise<VerifiedSession | undefined> {
    const tokenHash = hashToken(token);
    const cachedSession = cache.get(tokenHash);
    if (cachedSession) return cachedSession;

    const evictionCountBeforeQuery = evictionCount;
    const [session] = await database
      .select({ userId: users.id, email: users.email, tokenHash: sessions.tokenHash })
      .from(sessions)
      .innerJoin(users, eq(users.id, sessions.userId))
      .where(and(eq(sessions.tokenHash, tokenHash), gt(sessions.expiresAt, clock.getNow().toISOString())));
    // A session that was revoked during the query must not enter the cache.
    if (session && evictionCount === evictionCountBeforeQuery) cache.set(tokenHash, session);
    return session;
  }

  return {
    verifyToken,
    async authenticateRequest(request) {
      const token = request.headers.authorization?.match(/^Bearer (.+)$/)?.[1];
      const session = token && (await verifyToken(token));
      if (!session) throw new HttpError(401, 'unauthorized', 'Sign in again to continue.');
      return session;
    },
    evictSession(tokenHash) {
      evictionCount += 1;
      cache.delete(tokenHash);
    },
    evictAllSessions() {
      evictionCount += 1;
      cache.clear();
    },
  };
}
