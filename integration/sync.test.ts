import { randomUUID } from 'node:crypto';

import { signOutEndpoint } from '@golf/domain/api';
import { DAY_MS } from '@golf/domain/primitives';
import { StorageError } from '@golf/mobile/src/sync/row-store.ts';
import { retryRejectedEntries } from '@golf/mobile/src/sync/server-changes.ts';
import { openSyncSocket } from '@golf/mobile/src/sync/sync-socket.ts';
import { grantMembership } from '@golf/server/test/grant-membership';
import { createTestAccount, expireMembership } from '@golf/server/test/test-account';
import { startTestServer } from '@golf/server/test/test-server';
import { afterAll, afterEach, describe, expect, it, onTestFinished, vi } from 'vitest';

import { openTestPhone } from './test-phone.ts';
import { startTestRound } from './test-round.ts';

const server = await startTestServer();
const realFetch = fetch;
afterAll(server.stop);
afterEach(() => vi.restoreAllMocks());

function loseNextResponse() {
  vi.spyOn(globalThis, 'fetch').mockImplementationOnce(async (...args) => {
    await realFetch(...args);
    throw new TypeError('fetch failed');
  });
}

function failNextDiskWrite(rowStorage) {
  vi.spyOn(rowStorage, 'writeRows').mockImplementationOnce(() => {
    throw new Error('database or disk is full');
  });
}

async function connectSocket(phone) {
  const handleEvent = vi.spyOn(phone.syncClient, 'handleEvent');
  onTestFinished(openSyncSocket(server.url, phone.token, phone.syncClient));
  await vi.waitUntil(() => handleEvent.mock.calls.length > 0, 20_000);
  await phone.syncClient.syncNow();
}

describe('a score survives', () => {
  it('an app restart while offline', async () => {
    const { phone, enterStrokes, restartApp, getShownStrokes } = await startTestRound(server);
    vi.spyOn(globalThis, 'fetch').mockRejectedValue(new TypeError('fetch failed'));
    enterStrokes(5);
    await phone.syncClient.syncNow();

    expect(getShownStrokes(restartApp())).toBe(5);
  });

  it('an app restart before its push', async () => {
    const { enterStrokes, restartApp, getServerStrokes } = await startTestRound(server);
    enterStrokes(5);

    await restartApp().syncClient.syncNow();

    expect(await getServerStrokes()).toBe(5);
  });

  it('a lost response', async () => {
    const { phone, enterStrokes, getShownStrokes } = await startTestRound(server);
    enterStrokes(5);
    loseNextResponse();
    await phone.syncClient.syncNow();

    await expect.poll(phone.store.getOutbox).toEqual([]);
    expect(getShownStrokes()).toBe(5);
  });

  it('a 401', async () => {
    const { member, phone, enterStrokes, restartApp, getServerStrokes } = await startTestRound(server);
    await server.callEndpoint(signOutEndpoint, {}, member);
    enterStrokes(5);
    await phone.syncClient.syncNow();
    expect(phone.syncClient.getStatus()).toBe('unauthorized');

    await restartApp(await createTestAccount(server, member.email)).syncClient.syncNow();

    expect(await getServerStrokes()).toBe(5);
  });

  it('a failed disk write of its push result', async () => {
    const { phone, rowStorage, enterStrokes, restartApp, getShownStrokes } = await startTestRound(server);
    enterStrokes(5);
    failNextDiskWrite(rowStorage);
    await phone.syncClient.syncNow();
    expect(phone.syncClient.getStatus()).toBe('storageFull');

    expect(getShownStrokes(restartApp())).toBe(5);
  });

  it('a failed disk write of its correction', async () => {
    const { rowStorage, enterStrokes, getShownStrokes } = await startTestRound(server);
    enterStrokes(5);
    failNextDiskWrite(rowStorage);

    expect(() => enterStrokes(6)).toThrow(StorageError);
    expect(getShownStrokes()).toBe(5);
  });
});

it('ends on 6 when 6 is entered while 5 is in flight', async () => {
  const { phone, enterStrokes, getServerStrokes } = await startTestRound(server);
  enterStrokes(5);
  const sync = phone.syncClient.syncNow();

  enterStrokes(6);
  await sync;

  expect(await getServerStrokes()).toBe(6);
});

it('does not let a retry undo a later edit from another phone', async () => {
  const { member, phone, enterStrokes, getShownStrokes } = await startTestRound(server);
  enterStrokes(5);
  loseNextResponse();
  await phone.syncClient.syncNow();
  const secondPhone = openTestPhone(server, member);
  await secondPhone.syncClient.syncNow();
  enterStrokes(4, secondPhone);
  await secondPhone.syncClient.syncNow();

  await phone.syncClient.syncNow();

  expect(getShownStrokes()).toBe(4);
});

it('pushes an outbox longer than one batch in order', async () => {
  const { enterStrokes, restartApp, getServerStrokes } = await startTestRound(server);
  for (let count = 0; count < 110; count += 1) enterStrokes(3);
  enterStrokes(7);

  await restartApp().syncClient.syncNow();

  expect(await getServerStrokes()).toBe(7);
});

describe('a rejected round', () => {
  async function startRejectedRound() {
    const scenario = await startTestRound(server);
    scenario.enterStrokes(5);
    await expireMembership(server, scenario.member);
    await scenario.phone.syncClient.syncNow();
    return scenario;
  }

  it('stays in the outbox with its reason', async () => {
    const { restartApp } = await startRejectedRound();

    expect(
      restartApp()
        .store.getOutbox()
        .map((entry) => entry.rejection.code),
    ).toEqual(['membershipRequired', 'notFound']);
  });

  it('reaches the server with its scores on retry', async () => {
    const { member, phone, getServerStrokes } = await startRejectedRound();
    await grantMembership(
      server.documentStore,
      member.userId,
      'monthly',
      new Date(+server.clock.getNow() + DAY_MS),
    );

    retryRejectedEntries(phone.store, phone.store.getOutbox(), randomUUID);
    await phone.syncClient.syncNow();

    expect(await getServerStrokes()).toBe(5);
  });
});

describe('the socket', () => {
  it('delivers a score to another phone without a pull', async () => {
    const { member, phone, enterStrokes, getShownStrokes } = await startTestRound(server);
    await phone.syncClient.syncNow();
    const secondPhone = openTestPhone(server, member);
    await connectSocket(secondPhone);
    const callEndpoint = vi.spyOn(secondPhone.apiClient, 'callEndpoint');

    enterStrokes(5);
    await phone.syncClient.syncNow();

    await expect.poll(() => getShownStrokes(secondPhone)).toBe(5);
    expect(callEndpoint).not.toHaveBeenCalled();
  });

  it('reports a sign-out', async () => {
    const { member, phone } = await startTestRound(server);
    await connectSocket(phone);

    await server.callEndpoint(signOutEndpoint, {}, member);

    await expect.poll(phone.syncClient.getStatus).toBe('unauthorized');
  });
});
