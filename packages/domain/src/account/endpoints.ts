import { z } from 'zod';

import { idSchema } from '../primitives/index.ts';
import type { Endpoint } from '../sync/index.ts';

/** Public pages of the server. */
export const WEB_PAGE_PATHS = { terms: '/terms', privacy: '/privacy', deleteAccount: '/delete-account' };

const exportFormatSchema = z.enum(['json', 'csv']);
export type ExportFormat = z.infer<typeof exportFormatSchema>;

/** `json` holds every record. `csv` holds the caller's own hole scores. */
export const exportDataEndpoint = {
  path: '/v1/account/export',
  requestSchema: z.object({ format: exportFormatSchema }),
  responseSchema: z.object({ content: z.string() }),
} satisfies Endpoint;

export const deleteAccountEndpoint = {
  path: '/v1/account/delete',
  requestSchema: z.object({}),
  responseSchema: z.object({}),
} satisfies Endpoint;

/** Needs no session: after a 401 it tells a phone whether to keep or erase its copy of the account. */
export const deletionStatusEndpoint = {
  path: '/v1/account/deletion-status',
  requestSchema: z.object({ userId: idSchema }),
  responseSchema: z.object({ isDeleted: z.boolean() }),
} satisfies Endpoint;
