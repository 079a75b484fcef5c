import type { ExportFormat } from '@golf/domain/account';
import { DOCUMENT_TYPES, type Account } from '@golf/domain/api';
import { roundType } from '@golf/domain/rounds';
import { eq } from 'drizzle-orm';

import type { JobContext } from '../context.ts';
import { roundPlayers, rounds } from '../rounds/tables.ts';
import { loadDocumentBatches } from './document-batches.ts';
import { CSV_HEADER, formatRoundsCsv } from './rounds-csv.ts';

/** Yields the parts of `{ exportedAt, account, records }`, where `records` has an array for each document type. */
async function* generateJson(context: JobContext, { userId, email }: Account): AsyncGenerator<string> {
  const exportedAt = context.clock.getNow().toISOString();
  yield `{"exportedAt":"${exportedAt}","account":${JSON.stringify({ userId, email })},"records":{`;
  for (const [index, documentType] of DOCUMENT_TYPES.entries()) {
    yield `${index > 0 ? ',' : ''}"${documentType.name}":[`;
    let separator = '';
    for await (const documents of loadDocumentBatches(context, documentType, userId)) {
      yield separator + documents.map((document) => JSON.stringify(document)).join();
      separator = ',';
    }
    yield ']';
  }
  yield '}}';
}

async function* generateCsv(context: JobContext, { userId }: Account): AsyncGenerator<string> {
  const roundRows = await context.database
    .select({ id: rounds.id })
    .from(rounds)
    .innerJoin(roundPlayers, eq(roundPlayers.roundId, rounds.id))
    .where(eq(roundPlayers.userId, userId))
    .orderBy(rounds.playedOn, rounds.startedAt);
  const oldestFirstIds = roundRows.map(({ id }) => id);
  yield CSV_HEADER;
  let nextRoundNumber = 1;
  for await (const batch of loadDocumentBatches(context, roundType, userId, oldestFirstIds)) {
    yield formatRoundsCsv(batch, userId, nextRoundNumber);
    nextRoundNumber += batch.length;
  }
}

function escapeJsonText(text: string): string {
  return JSON.stringify(text).slice(1, -1);
}

/** Yields the parts of the response `{ content }`, so that no more than a batch of documents is in memory. */
export async function* generateExportResponse(
  context: JobContext,
  account: Account,
  format: ExportFormat,
): AsyncGenerator<string> {
  const generateContent = format === 'csv' ? generateCsv : generateJson;
  yield '{"content":"';
  for await (const text of generateContent(context, account)) yield escapeJsonText(text);
  yield '"}';
}
