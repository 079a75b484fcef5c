import { randomUUID } from 'node:crypto';
import { DatabaseSync } from 'node:sqlite';

import { DAY_MS, HOUR_MS } from '@golf/domain/primitives';
import { profileType, updateProfile } from '@golf/domain/profile';
import { roundType, saveGame, setHoleScore } from '@golf/domain/rounds';
import { createFakeClock } from '@golf/domain/test/fake-clock';
import { StorageError } from '@golf/mobile/src/sync/row-store.ts';
import { countUnreadableDocuments } from '@golf/mobile/src/sync/unreadable-documents.ts';
import { createNodeSqliteStorage } from '@golf/mobile/test/node-sqlite-storage.ts';
import { getUserVersion } from '@golf/server/src/sync/change-log';
import { startTestServer } from '@golf/server/test/test-server';
import { range } from 'es-toolkit';
import { afterAll, afterEach, describe, expect, it, vi } from 'vitest';
import { z } from 'zod';

import { startTestRound } from './test-round.ts';

const server = await startTestServer();
afterAll(server.stop);
afterEach(() => vi.restoreAllMocks());

describe('an app that is killed', () => {
  /** Lets `stepCount` requests and disk writes complete. Every later one fails, as if the process had ended. */
  function killAfterSteps(rowStorage, stepCount) {
    let remainingCount = stepCount;
    for (const [target, methodName] of [
      [globalThis, 'fetch'],
      [rowStorage, 'writeRows'],
    ]) {
      const runStep = target[methodName];
      vi.spyOn(target, methodName).mockImplementation((...args) => {
        if (remainingCount === 0) throw new Error('the process has ended');
        remainingCount -= 1;
        return runStep(...args);
      });
    }
  }

  it.each([
    ['before the push', 0],
    ['before it stores the push result', 1],
    ['before the pull', 2],
    ['before it stores the pulled page', 3],
    ['after it stores the pulled page', 4],
  ])('%s applies its score exactly once', async (_step, stepCount) => {
    const { member, phone, rowStorage, enterStrokes, restartApp, getShownStrokes } =
      await startTestRound(server);
    await phone.syncClient.syncNow();
    const expectedVersion = phone.store.getCheckpoint().cursor + 1;
    enterStrokes(5);
    killAfterSteps(rowStorage, stepCount);
    await phone.syncClient.syncNow();
    vi.restoreAllMocks();

    const restartedPhone = restartApp();
    expect(getShownStrokes(restartedPhone)).toBe(5);
    await restartedPhone.syncClient.syncNow();

    expect([getShownStrokes(restartedPhone), restartedPhone.store.getOutbox()]).toEqual([5, []]);
    expect((await getUserVersion(server.database, member.userId)).version).toBe(expectedVersion);
  });
});

it('keeps the last saved score when the SQLite file cannot grow', async () => {
  using database = new DatabaseSync(':memory:');
  const { enterStrokes, restartApp, getServerStrokes } = await startTestRound(server, {
    rowStorage: createNodeSqliteStorage(database),
  });
  database.exec('pragma max_page_count = 1');
  let savedStrokes;
  expect(() => {
    for (const strokes of range(1, 16)) {
      enterStrokes(strokes);
      savedStrokes = strokes;
    }
  }).toThrow(StorageError);

  database.exec('pragma max_page_count = 1000');
  await restartApp().syncClient.syncNow();

  expect(savedStrokes).toBeGreaterThan(0);
  expect(await getServerStrokes()).toBe(savedStrokes);
});

describe('a correction wins', () => {
  it.each([
    ['is set back an hour', 0, -HOUR_MS],
    ['is a year slow', -365 * DAY_MS, 1],
    ['is a year fast', 365 * DAY_MS, 1],
    ['was a day fast and is corrected', DAY_MS, -DAY_MS],
  ])('when the phone clock %s', async (_description, offsetMs, adjustmentMs) => {
    const clock = createFakeClock(new Date(+server.clock.getNow() + offsetMs).toISOString());
    const { phone, enterStrokes, getShownStrokes, getServerStrokes } = await startTestRound(server, {
      clock,
    });
    enterStrokes(5);
    clock.advanceTime(adjustmentMs);

    enterStrokes(6);
    expect(getShownStrokes()).toBe(6);
    server.clock.advanceTime(HOUR_MS);
    await phone.syncClient.syncNow();

    expect(await getServerStrokes()).toBe(6);
  });

  it('when a fast phone next reaches a server with a slower clock', async () => {
    const clock = createFakeClock('2030-01-01T00:00:00.000Z');
    const { phone, enterStrokes, getServerStrokes } = await startTestRound(server, { clock });
    enterStrokes(5);
    await phone.syncClient.syncNow();
    server.clock.advanceTime(-500);

    enterStrokes(6);
    await phone.syncClient.syncNow();

    expect(await getServerStrokes()).toBe(6);
  });
});

describe('the outbox', () => {
  it('rejects only the mutation that makes a batch invalid', async () => {
    const { phone, enterStrokes, getServerStrokes } = await startTestRound(server);
    await phone.syncClient.syncNow();
    phone.store.enqueueMutation(updateProfile, { displayName: 'Ada' }, '+010000-01-01T00:00:00.000Z');
    enterStrokes(5);

    await phone.syncClient.syncNow();

    expect(await getServerStrokes()).toBe(5);
    expect(phone.store.getOutbox()).toMatchObject([
      { entityType: 'profile', rejection: { code: 'invalid' } },
    ]);
  });

  it('refuses a mutation that no request can carry', async () => {
    const { phone, roundId } = await startTestRound(server);
    const playerId = phone.store.getDocument(roundType, roundId).players[0].id;
    const game = {
      id: randomUUID(),
      format: 'custom',
      isNet: false,
      allowancePercent: 100,
      sides: [[playerId]],
      rules: { name: 'Dots', base: 'none', items: [{ label: 'Sandy', points: 1 }] },
      events: Array(5000).fill({ playerId, playOrderIndex: 0, ruleItemLabel: 'Sandy' }),
    };

    expect(() => phone.store.enqueueMutation(saveGame, { roundId, game })).toThrow('too much to save');
  });
});

describe('a pulled document that this release cannot parse', () => {
  async function syncWithOutdatedSchema() {
    const testRound = await startTestRound(server);
    testRound.enterStrokes(5);
    const { callEndpoint } = testRound.phone.apiClient;
    // The server shares this module, so the schema is replaced only once it has answered the pull.
    vi.spyOn(testRound.phone.apiClient, 'callEndpoint').mockImplementation(async (...args) => {
      const response = await callEndpoint(...args);
      if (response.changes) vi.spyOn(profileType, 'schema', 'get').mockReturnValue(z.never());
      return response;
    });
    await testRound.phone.syncClient.syncNow();
    vi.restoreAllMocks();
    return testRound;
  }

  it('does not block the other documents', async () => {
    const { phone, getShownStrokes } = await syncWithOutdatedSchema();

    expect([phone.syncClient.getStatus(), phone.store.getOutbox(), getShownStrokes()]).toEqual([
      'online',
      [],
      5,
    ]);
  });

  it('is counted for the update notice', async () => {
    expect(countUnreadableDocuments((await syncWithOutdatedSchema()).phone.store)).toBe(1);
  });

  it('appears after an app update', async () => {
    const { store, syncClient } = (await syncWithOutdatedSchema()).restartApp();

    await syncClient.syncNow();

    expect([store.getDocuments(profileType).length, countUnreadableDocuments(store)]).toEqual([1, 0]);
  });
});

it('keeps the identity of a round that a pull confirms', async () => {
  const { phone, roundId, enterStrokes } = await startTestRound(server);
  const playerId = phone.store.getDocument(roundType, roundId).players[0].id;
  phone.store.enqueueMutation(setHoleScore, {
    roundId,
    playerId,
    playOrderIndex: 1,
    changes: { strokes: 3 },
  });
  enterStrokes(5);
  const shownRound = phone.store.getDocument(roundType, roundId);

  await phone.syncClient.syncNow();

  expect(phone.store.getDocument(roundType, roundId)).toBe(shownRound);
});
