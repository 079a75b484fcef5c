import { createRound, getHoleScore, roundType, setHoleScore } from '@golf/domain/rounds';
import { buildGroupRound, PLAYER_IDS } from '@golf/domain/test/group-builders';
import { openSyncSocket } from '@golf/mobile/src/sync/sync-socket.ts';
import { createMemoryAccountStorage } from '@golf/mobile/test/memory-storage.ts';
import { getUserVersion } from '@golf/server/src/sync/change-log';
import { createTestMember } from '@golf/server/test/test-account';
import { acceptRoundInvite, createTestFriend } from '@golf/server/test/test-friends';
import { startServerInstance, startTestServer } from '@golf/server/test/test-server';
import { noop, range } from 'es-toolkit';
import * as fc from 'fast-check';
import { afterAll, afterEach, expect, it, onTestFinished, vi } from 'vitest';

import { openTestPhone } from './test-phone.ts';

const GUEST_INDEX = 4;
const STEP_COUNT = 300;

const firstServer = await startTestServer();
const servers = [firstServer, await startServerInstance(firstServer.databaseUrl)];
const realFetch = fetch;
afterEach(() => vi.restoreAllMocks());
afterAll(async () => {
  for (const server of servers.toReversed()) await stopServer(server);
});

const stepArbitrary = fc.record({
  action: fc.constantFrom(
    ...Array(5).fill('enterScore'),
    'syncNow',
    'loseResponse',
    'loseResponse',
    'deliverEvents',
    'reorderEvents',
    'restartApp',
  ),
  phoneIndex: fc.nat(3),
  isForGuest: fc.boolean(),
  playOrderIndex: fc.nat(17),
  strokes: fc.integer({ min: 1, max: 15 }),
});

async function startFoursome() {
  const members = [await createTestMember(firstServer)];
  for (const name of ['Bob', 'Cy', 'Di']) members.push(await createTestFriend(firstServer, members[0], name));
  const round = buildGroupRound({ playerCount: 5, game: { format: 'skins' } });
  const players = round.players.map((player, index) => ({
    ...player,
    userId: members[index]?.userId ?? null,
  }));
  await members[0].applyMutation(createRound, { ...round, players });
  for (const member of members.slice(1)) await acceptRoundInvite(member, round.id);
  return { members, roundId: round.id };
}

/** Opens a phone whose socket events are held until a step delivers them. A restart moves it to the other instance. */
function openUnreliablePhone(member, initialServerIndex) {
  const accountStorage = createMemoryAccountStorage();
  const heldEvents = [];
  let serverIndex = initialServerIndex;
  let account;
  let closeSocket = noop;

  function restartApp() {
    account?.syncClient.stop();
    closeSocket();
    serverIndex = (serverIndex + 1) % servers.length;
    account = openTestPhone(servers[serverIndex], member, accountStorage);
    closeSocket = openSyncSocket(servers[serverIndex].url, member.token, {
      handleEvent: (event) => heldEvents.push(event),
      syncNow: noop,
    });
  }

  restartApp();
  onTestFinished(() => closeSocket());
  return {
    restartApp,
    getStore: () => account.store,
    syncNow: () => account.syncClient.syncNow(),
    deliverEvents: () => heldEvents.splice(0).forEach(account.syncClient.handleEvent),
    reorderEvents: () => heldEvents.reverse(),
    loseResponse() {
      vi.spyOn(globalThis, 'fetch').mockImplementationOnce(async (...args) => {
        await realFetch(...args);
        throw new TypeError('fetch failed');
      });
      return account.syncClient.syncNow();
    },
  };
}

/** Drops open connections first, as a crash would. */
function stopServer(server) {
  server.app.server.closeAllConnections();
  return server.stop();
}

async function restartSecondServer() {
  await stopServer(servers[1]);
  servers[1] = await startServerInstance(firstServer.databaseUrl);
}

function getStrokesByPlayer(round) {
  return round.players.map(({ id }) => range(18).map((index) => getHoleScore(round, id, index).strokes));
}

it('converges four phones on two instances with each score applied exactly once', async () => {
  const { members, roundId } = await startFoursome();
  const phones = members.map(openUnreliablePhone);
  const syncPhones = () => Promise.all(phones.map((phone) => phone.syncNow()));
  const getVersion = async () => (await getUserVersion(firstServer.database, members[0].userId)).version;
  await syncPhones();
  const expectedStrokes = range(5).map(() => Array(18).fill(null));
  let expectedVersion = await getVersion();

  const steps = await fc.sample(stepArbitrary, { seed: 4, numRuns: STEP_COUNT });
  for (const [stepIndex, step] of steps.entries()) {
    const { action, phoneIndex, isForGuest, playOrderIndex, strokes } = step;
    if (stepIndex === STEP_COUNT / 2) await restartSecondServer();
    if (action !== 'enterScore') {
      await phones[phoneIndex][action]();
      continue;
    }
    // Each of the guest's holes has one scorer, so its final value does not depend on the order of arrival.
    const playerIndex = isForGuest && playOrderIndex % 4 === phoneIndex ? GUEST_INDEX : phoneIndex;
    const args = { roundId, playerId: PLAYER_IDS[playerIndex], playOrderIndex, changes: { strokes } };
    phones[phoneIndex].getStore().enqueueMutation(setHoleScore, args);
    expectedStrokes[playerIndex][playOrderIndex] = strokes;
    expectedVersion += 1;
  }
  vi.restoreAllMocks();
  for (const phone of phones) phone.restartApp();
  // The first pass pushes every outbox, and the second pulls what the other phones pushed.
  await syncPhones();
  await syncPhones();

  for (const store of phones.map((phone) => phone.getStore())) {
    expect(store.getOutbox()).toEqual([]);
    expect(getStrokesByPlayer(store.getDocument(roundType, roundId))).toEqual(expectedStrokes);
  }
  expect(await getVersion()).toBe(expectedVersion);
});
