import { scoreChangeSchema } from '@golf/domain/api';
import { z } from 'zod';

import type { Queryable } from '../database/database.ts';
import { sendNotification } from '../database/notifications.ts';
import type { RecordedChange } from './change-log.ts';

export const CHANGE_CHANNEL = 'document_changed';

const recordedChangeSchema = z.object({
  versionsByUserId: z.record(z.string(), z.int()),
  scoreChange: scoreChangeSchema.nullable().catch(null),
});

export async function publishChanges(database: Queryable, changes: RecordedChange[]): Promise<void> {
  for (const change of changes) await sendNotification(database, CHANGE_CHANNEL, JSON.stringify(change));
}

/** A score in another release's format is dropped, which makes the phones pull instead. */
export function parseChangeNotification(payload: string): RecordedChange {
  return recordedChangeSchema.parse(JSON.parse(payload));
}
