import { roundType, setHoleScore } from '@golf/domain/rounds';
import { openSyncSocket } from '@golf/mobile/src/sync/sync-socket.ts';
import { eraseAccountsJob } from '@golf/server/src/account/jobs';
import { requestDeletion } from '@golf/server/src/account/request-deletion';
import { buildServer } from '@golf/server/src/build-server';
import { startWorker } from '@golf/server/src/start-worker';
import { getUserVersion } from '@golf/server/src/sync/change-log';
import { startApiProcess, startWorkerProcess } from '@golf/server/test/server-process';
import { createTestGroup, GROUP_SIZE } from '@golf/server/test/test-group';
import { startTestServer } from '@golf/server/test/test-server';
import { range } from 'es-toolkit';
import pg from 'pg';
import { afterAll, afterEach, describe, expect, it, onTestFinished, vi } from 'vitest';

import { openTestPhone } from './test-phone.ts';

const GROUP_COUNT = 2;
const HOLE_COUNT = 9;
const WAIT_TIMEOUT_MS = 40_000;

const server = await startTestServer();
// The faults are injected through this connection, which none of them severs.
const controlClient = new pg.Client(server.databaseUrl);
await controlClient.connect();
afterEach(() => vi.restoreAllMocks());
afterAll(async () => {
  await controlClient.end();
  await server.stop();
});

async function countRows(source, values = []) {
  return (await controlClient.query(`select from ${source}`, values)).rowCount;
}

/** Runs `startWork`, and `injectFault` once a transaction of that work has made every write except its last. */
async function interruptTransaction(startWork, injectFault) {
  await controlClient.query('begin; lock table user_versions in exclusive mode');
  try {
    await startWork();
    await vi.waitUntil(
      () =>
        countRows(`pg_locks join pg_database on pg_database.oid = database
          where datname = current_database() and relation = 'user_versions'::regclass and not granted`),
      WAIT_TIMEOUT_MS,
    );
    await injectFault();
  } finally {
    await controlClient.query('commit');
  }
}

async function startPhones(url = server.url) {
  const members = (await Promise.all(range(GROUP_COUNT).map(() => createTestGroup(server)))).flat();
  return Promise.all(
    members.map(async (member) => {
      const phone = openTestPhone({ url, clock: server.clock }, member);
      phone.syncClient.start();
      onTestFinished(openSyncSocket(url, phone.token, phone.syncClient));
      await phone.syncClient.syncNow();
      return { ...member, ...phone };
    }),
  );
}

/** Each player enters the hole's number as its strokes. */
function enterScores(phones) {
  for (const { store, roundId, playerId } of phones) {
    for (const playOrderIndex of range(HOLE_COUNT))
      store.enqueueMutation(setHoleScore, {
        roundId,
        playerId,
        playOrderIndex,
        changes: { strokes: playOrderIndex + 1 },
      });
  }
}

/** A version counts the round's creation and each applied score, so a repeated score would exceed it. */
async function expectEachScoreOnce(phones) {
  const expectedStrokes = range(1, HOLE_COUNT + 1).flatMap((strokes) => Array(GROUP_SIZE).fill(strokes));
  for (const { store, roundId } of phones) {
    await expect
      .poll(() => [
        store.getOutbox(),
        store.getDocument(roundType, roundId).scores.map((score) => score.strokes),
      ])
      .toEqual([[], expectedStrokes]);
  }
  for (const { userId } of phones)
    expect((await getUserVersion(server.database, userId)).version).toBe(1 + expectedStrokes.length);
}

describe('every score reaches every phone exactly once', () => {
  it('after the server process is killed', async () => {
    const apiProcess = await startApiProcess(server.databaseUrl);
    onTestFinished(apiProcess.kill);
    const replacementApp = await buildServer(server);
    onTestFinished(() => replacementApp.close());
    const phones = await startPhones(apiProcess.url);

    await interruptTransaction(() => enterScores(phones), apiProcess.kill);
    await replacementApp.listen({ host: '127.0.0.1', port: Number(new URL(apiProcess.url).port) });

    await expectEachScoreOnce(phones);
  });

  it('after the database connections are severed', async () => {
    const phones = await startPhones();

    await interruptTransaction(
      () => enterScores(phones),
      () =>
        controlClient.query(`select pg_terminate_backend(pid) from pg_stat_activity
          where datname = current_database() and pid <> pg_backend_pid() and backend_type = 'client backend'`),
    );

    await expectEachScoreOnce(phones);
  });

  it('after the responses are dropped', async () => {
    const phones = await startPhones();
    const realFetch = fetch;
    const droppedMutationIds = new Set();
    vi.spyOn(globalThis, 'fetch').mockImplementation(async (url, request) => {
      const response = await realFetch(url, request);
      const mutationId = JSON.parse(request.body).mutations?.[0].mutationId;
      if (!mutationId || droppedMutationIds.has(mutationId)) return response;
      droppedMutationIds.add(mutationId);
      throw new TypeError('fetch failed');
    });

    enterScores(phones);

    await expectEachScoreOnce(phones);
  });

  it('after the database disk was full for more than five attempts', async () => {
    const phones = await startPhones();
    await controlClient.query(`
      create function raise_disk_full() returns trigger language plpgsql as 'begin raise disk_full; end';
      create trigger disk_full before insert on hole_scores execute function raise_disk_full()`);
    enterScores(phones);
    for (let attemptCount = 0; attemptCount < 6; attemptCount += 1) await phones[0].syncClient.syncNow();
    expect(phones[0].syncClient.getStatus()).toBe('serverError');

    await controlClient.query('drop function raise_disk_full cascade');

    await expectEachScoreOnce(phones);
  });
});

it('finishes the job of a killed worker on another worker', async () => {
  const [{ email, userId }] = await createTestGroup(server, HOLE_COUNT);
  const workerProcess = await startWorkerProcess(server.databaseUrl);
  onTestFinished(workerProcess.kill);
  await interruptTransaction(() => requestDeletion(server, email), workerProcess.kill);
  expect(await countRows('users where id = $1', [userId])).toBe(1);

  // This stands in for the 30 seconds after which a heartbeat is overdue.
  await controlClient.query(
    `update pgboss.job set heartbeat_on = heartbeat_on - interval '30 seconds' where name = $1`,
    [eraseAccountsJob.name],
  );
  await startWorker(server);

  await expect.poll(() => countRows('users where id = $1', [userId]), { timeout: WAIT_TIMEOUT_MS }).toBe(0);
});
