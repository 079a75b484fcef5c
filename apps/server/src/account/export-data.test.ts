import { exportDataEndpoint } from '@golf/domain/account';
import { DOCUMENT_TYPES } from '@golf/domain/api';
import { addCalendarDays } from '@golf/domain/primitives';
import { profileType } from '@golf/domain/profile';
import { createRound } from '@golf/domain/rounds';
import { buildRoundArgs } from '@golf/domain/test/builders';
import { range } from 'es-toolkit';
import { afterAll, afterEach, expect, it, vi } from 'vitest';

import { createTestMember, expireMembership } from '../../test/test-account.ts';
import { startTestServer } from '../../test/test-server.ts';
import { DOCUMENT_BATCH_SIZE } from './document-batches.ts';

const server = await startTestServer();
afterAll(server.stop);
afterEach(() => vi.restoreAllMocks());

const TWO_BATCHES_OF_DATES = range(DOCUMENT_BATCH_SIZE + 1).map((dayCount) =>
  addCalendarDays('2026-01-01', dayCount),
);

async function createMemberWithRounds(dates = ['2026-05-14']) {
  const member = await createTestMember(server);
  for (const playedOn of dates)
    await member.applyMutation(createRound, { ...buildRoundArgs(member.userId), playedOn });
  return member;
}

async function exportContent(account, format) {
  return (await server.callEndpoint(exportDataEndpoint, { format }, account)).json().content;
}

async function exportRecords(account) {
  return JSON.parse(await exportContent(account, 'json')).records;
}

it('exports every document type', async () => {
  const records = await exportRecords(await createTestMember(server));

  expect(Object.keys(records)).toEqual(DOCUMENT_TYPES.map(({ name }) => name));
});

it('exports no record of another account', async () => {
  await createMemberWithRounds();

  expect((await exportRecords(await createTestMember(server))).round).toEqual([]);
});

it('exports after a lapse', async () => {
  const member = await createMemberWithRounds();
  await expireMembership(server, member);

  expect((await exportRecords(member)).round).toMatchObject([{ course: { name: 'Pine Hollow' } }]);
});

it('keeps text that JSON must escape', async () => {
  const displayName = 'Zoë "Ace" \\ 🏌️';

  const records = await exportRecords(await createTestMember(server, { displayName }));

  expect(records.profile).toMatchObject([{ displayName }]);
});

it('joins several batches into one JSON array', async () => {
  const records = await exportRecords(await createMemberWithRounds(TWO_BATCHES_OF_DATES));

  expect(records.round.map((round) => round.playedOn).sort()).toEqual(TWO_BATCHES_OF_DATES);
});

it('numbers the rounds of a CSV file by date across batches', async () => {
  const member = await createMemberWithRounds(TWO_BATCHES_OF_DATES.toReversed());

  const roundPrefixes = new Set((await exportContent(member, 'csv')).match(/^\d+,"[\d-]+"/gm));

  expect([...roundPrefixes]).toEqual(TWO_BATCHES_OF_DATES.map((date, index) => `${index + 1},"${date}"`));
});

it('fails the request when the database fails partway', async () => {
  const { token } = await createMemberWithRounds();
  vi.spyOn(server.documentStore.getRepository(profileType), 'loadDocuments').mockRejectedValue(
    new Error('connection lost'),
  );

  const response = await fetch(server.url + exportDataEndpoint.path, {
    method: 'POST',
    headers: { authorization: `Bearer ${token}`, 'content-type': 'application/json' },
    body: JSON.stringify({ format: 'json' }),
  });

  await expect(response.json()).rejects.toThrow('terminated');
});
