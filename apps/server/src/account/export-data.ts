import type { ExportFormat } from '@golf/domain/account';
import { DOCUMENT_TYPES, type Account } from '@golf/domain/api';
import { roundType } from '@golf/domain/rounds';
import type { SyncDocument } from '@golf/domain/sync';

import type { JobContext } from '../context.ts';
import { loadAllDocuments } from './load-all-documents.ts';
import { formatRoundsCsv } from './rounds-csv.ts';

/** Returns the content of the export file of `account`. */
export async function exportData(
  context: JobContext,
  { userId, email }: Account,
  format: ExportFormat,
): Promise<string> {
  if (format === 'csv') return formatRoundsCsv(await loadAllDocuments(context, roundType, userId), userId);

  const records: Record<string, SyncDocument[]> = {};
  for (const documentType of DOCUMENT_TYPES)
    records[documentType.name] = await loadAllDocuments(context, documentType, userId);
  return JSON.stringify({ exportedAt: context.clock.getNow(), account: { userId, email }, records });
}
