import { z } from 'zod';

import { createTextSchema, idSchema, instantSchema } from '../primitives/index.ts';
import { CATEGORIES, FAULT_CODES } from '../skills/index.ts';
import { defineDeleteMutation, defineMutation, type DocumentType, type Mutation } from '../sync/index.ts';

/** The stored types. Entries for finished rounds are derived from the rounds themselves. */
export const HISTORY_ENTRY_TYPES = ['voice', 'painPoint', 'lessonNote', 'swing'] as const;

export const MAX_HISTORY_TEXT_LENGTH = 6000;
export const noteTextSchema = createTextSchema(MAX_HISTORY_TEXT_LENGTH);

const historyEntrySchema = z.object({
  id: idSchema,
  userId: idSchema,
  type: z.enum(HISTORY_ENTRY_TYPES),
  text: noteTextSchema,
  categories: z.array(z.enum(CATEGORIES)).max(CATEGORIES.length),
  faultCodes: z.array(z.enum(FAULT_CODES)).max(FAULT_CODES.length),
  /** Faults that a swing analysis measured and did not find. Empty for the other types. */
  absentFaultCodes: z.array(z.enum(FAULT_CODES)).max(FAULT_CODES.length),
  mediaKey: idSchema.nullable(),
  createdAt: instantSchema,
});
export type HistoryEntry = z.infer<typeof historyEntrySchema>;

export const historyEntryType: DocumentType<HistoryEntry> = {
  name: 'historyEntry',
  label: 'Coaching note',
  schema: historyEntrySchema,
};

export const saveHistoryEntry = defineMutation({
  name: 'saveHistoryEntry',
  documentType: historyEntryType,
  argsSchema: historyEntrySchema
    .omit({ userId: true, absentFaultCodes: true, createdAt: true })
    .extend({ type: historyEntrySchema.shape.type.exclude(['swing']) }),
  requiresMembership: true,
  getDocumentId: ({ id }) => id,
  applyChange: (entry, args, { userId, occurredAt }) => ({
    ...args,
    userId,
    absentFaultCodes: [],
    createdAt: entry?.createdAt ?? occurredAt,
  }),
});

export const deleteHistoryEntry = defineDeleteMutation('deleteHistoryEntry', historyEntryType);

export const historyMutations: Mutation[] = [saveHistoryEntry, deleteHistoryEntry];
