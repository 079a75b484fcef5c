import { randomUUID } from 'node:crypto';

import { limitationType, saveLimitation } from '@golf/domain/profile';
import { PULL_PAGE_SIZE } from '@golf/server/src/sync/pull';
import { createTestAccount } from '@golf/server/test/test-account';
import { startTestServer } from '@golf/server/test/test-server';
import { range } from 'es-toolkit';
import { afterAll, afterEach, expect, it, vi } from 'vitest';

import { openTestPhone } from './test-phone.ts';

const DOCUMENT_COUNT = PULL_PAGE_SIZE + 1;

const server = await startTestServer();
const realFetch = fetch;
afterAll(server.stop);
afterEach(() => vi.restoreAllMocks());

function addDocument(account) {
  return account.applyMutation(saveLimitation, {
    id: randomUUID(),
    area: 'knee',
    severity: 1,
    startedOn: '2026-05-01',
  });
}

async function openPhoneWithTwoPages() {
  const account = await createTestAccount(server);
  await Promise.all(range(DOCUMENT_COUNT).map(() => addDocument(account)));
  return { account, ...openTestPhone(server, account) };
}

it('requests the second page before it stores the first', async () => {
  const { store, syncClient } = await openPhoneWithTwoPages();
  const storedCursors = [];
  vi.spyOn(globalThis, 'fetch').mockImplementation((...args) => {
    storedCursors.push(store.getCheckpoint().cursor);
    return realFetch(...args);
  });

  await syncClient.syncNow();

  expect(storedCursors.slice(0, 2)).toEqual([0, 0]);
});

it('requests a page again when its prefetch fails', async () => {
  const { store, syncClient } = await openPhoneWithTwoPages();
  vi.spyOn(globalThis, 'fetch')
    .mockImplementationOnce(realFetch)
    .mockRejectedValueOnce(new TypeError('fetch failed'));

  await syncClient.syncNow();

  expect(store.getDocuments(limitationType)).toHaveLength(DOCUMENT_COUNT);
});

it('discards a prefetched page when storing the previous one fails', async () => {
  const { store, syncClient } = await openPhoneWithTwoPages();
  vi.spyOn(store, 'commitChange').mockImplementationOnce(() => {
    throw new Error('database or disk is full');
  });
  await syncClient.syncNow();

  await syncClient.syncNow();

  expect(store.getDocuments(limitationType)).toHaveLength(DOCUMENT_COUNT);
});

it('pulls a change that is newer than the prefetched page', async () => {
  const { account, store, syncClient } = await openPhoneWithTwoPages();
  vi.spyOn(globalThis, 'fetch')
    .mockImplementationOnce(realFetch)
    .mockImplementationOnce((...args) => realFetch(...args).finally(() => addDocument(account)));

  await syncClient.syncNow();

  expect(store.getDocuments(limitationType)).toHaveLength(DOCUMENT_COUNT + 1);
});
