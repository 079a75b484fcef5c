import { z } from 'zod';

import { calendarDateSchema, idSchema } from '../primitives/index.ts';
import { BODY_AREAS } from '../skills/index.ts';
import {
  defineDeleteMutation,
  defineMutation,
  MutationRejection,
  requireDocument,
  type DocumentType,
} from '../sync/index.ts';

const limitationSchema = z.object({
  id: idSchema,
  userId: idSchema,
  area: z.enum(BODY_AREAS),
  severity: z.int().min(1).max(3),
  startedOn: calendarDateSchema,
  endedOn: calendarDateSchema.nullable(),
});
export type Limitation = z.infer<typeof limitationSchema>;

export const limitationType: DocumentType<Limitation> = {
  name: 'limitation',
  label: 'Injury',
  schema: limitationSchema,
};

export const saveLimitation = defineMutation({
  name: 'saveLimitation',
  documentType: limitationType,
  argsSchema: limitationSchema.omit({ userId: true, endedOn: true }),
  // Onboarding records injuries before the Paywall.
  requiresMembership: false,
  getDocumentId: ({ id }) => id,
  applyChange: (_limitation, args, { userId }) => ({ ...args, userId, endedOn: null }),
});

export const endLimitation = defineMutation({
  name: 'endLimitation',
  documentType: limitationType,
  argsSchema: z.object({ id: idSchema, endedOn: calendarDateSchema }),
  requiresMembership: false,
  getDocumentId: ({ id }) => id,
  applyChange(document, { endedOn }) {
    const limitation = requireDocument(document);
    if (endedOn < limitation.startedOn)
      throw new MutationRejection('invalid', 'An injury can’t end before it started.');
    return { ...limitation, endedOn };
  },
});

export const deleteLimitation = defineDeleteMutation('deleteLimitation', limitationType);

export function getActiveLimitations(limitations: readonly Limitation[]): Limitation[] {
  return limitations.filter((limitation) => limitation.endedOn === null);
}
