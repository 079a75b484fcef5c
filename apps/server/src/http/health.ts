import { sql } from 'drizzle-orm';
import type { FastifyInstance } from 'fastify';

import type { RouteContext } from '../context.ts';

export function registerHealthRoute(app: FastifyInstance, { database }: RouteContext): void {
  app.get('/health', { logLevel: 'warn' }, async () => {
    await database.execute(sql`select 1`);
    return { status: 'ok' };
  });
}
