import { and, eq, isNull } from 'drizzle-orm';

import { users } from '../auth/tables.ts';
import type { Queryable } from '../database/database.ts';
import { accountDeletions } from './tables.ts';

/** Whether the account `userId` exists and is not being deleted. */
export async function isAccountOpen(database: Queryable, userId: string): Promise<boolean> {
  const rows = await database
    .select({ id: users.id })
    .from(users)
    .leftJoin(accountDeletions, eq(accountDeletions.userId, users.id))
    .where(and(eq(users.id, userId), isNull(accountDeletions.userId)));
  return rows.length > 0;
}
