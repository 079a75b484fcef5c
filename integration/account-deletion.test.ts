import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { dirname } from 'node:path';
import { Readable } from 'node:stream';

import { deleteAccountEndpoint, deletionStatusEndpoint } from '@golf/domain/account';
import { DOCUMENT_TYPES, pullEndpoint, SYNC_SOCKET_PATH, whoamiEndpoint } from '@golf/domain/api';
import { updateProfile } from '@golf/domain/profile';
import { createRound, deleteRound, roundType, setHoleScore } from '@golf/domain/rounds';
import { buildRoundArgs } from '@golf/domain/test/builders';
import { eraseRequestedAccounts, registerAccountJobs } from '@golf/server/src/account/jobs';
import { libraryCourses } from '@golf/server/src/courses/tables';
import { publishNewCard } from '@golf/server/test/course-submissions';
import { registerPushToken } from '@golf/server/test/register-push-token';
import { SAMPLE_JPEG } from '@golf/server/test/sample-media';
import { createTestAccount, createTestMember } from '@golf/server/test/test-account';
import { acceptRoundInvite, createTestFriend } from '@golf/server/test/test-friends';
import { startTestServer } from '@golf/server/test/test-server';
import { afterAll, beforeAll, describe, expect, it, onTestFinished, vi } from 'vitest';

import { seedDemoGolfer } from '../dev/server/seed/demo-golfer.ts';

const DISPLAY_NAME = 'Zelda Quimby';

let server;

beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.stop());

/** Returns the tables, discovered from the schema, in which any row contains one of `values`. */
async function findTablesContaining(values, { database } = server) {
  const { rows } = await database.$client.query(
    `select tablename from pg_tables where schemaname = 'public'`,
  );
  const patterns = values.map((value) => `%${value}%`);
  const tableNames = [];
  for (const { tablename } of rows) {
    const query = `select from "${tablename}" as record where record::text ilike any($1) limit 1`;
    if ((await database.$client.query(query, [patterns])).rowCount > 0) tableNames.push(tablename);
  }
  return tableNames;
}

/** `players` are `[account, name]` pairs, the organizer first. */
async function createGroupRound(players) {
  const [[organizer]] = players;
  const args = buildRoundArgs(organizer.userId);
  args.players = players.map(([{ userId }, name]) => ({
    ...args.players[0],
    id: randomUUID(),
    userId,
    name,
  }));
  await organizer.applyMutation(createRound, args);
  return args;
}

describe('after erasing a golfer with a full season', () => {
  let friend, sharedRound, mediaReference, traceValues, libraryCourseCount;

  beforeAll(async () => {
    const golfer = await seedDemoGolfer(server);
    await golfer.applyMutation(updateProfile, { displayName: DISPLAY_NAME });
    friend = await createTestFriend(server, golfer, 'Robin');
    const players = [
      [golfer, DISPLAY_NAME],
      [friend, 'Robin'],
    ];

    sharedRound = await createGroupRound(players);
    await acceptRoundInvite(friend, sharedRound.id);
    const scoreKey = { roundId: sharedRound.id, playerId: sharedRound.players[1].id, playOrderIndex: 0 };
    await friend.applyMutation(setHoleScore, { ...scoreKey, changes: { strokes: 3 } });

    const deletedRound = await createGroupRound(players);
    await acceptRoundInvite(friend, deletedRound.id);
    await golfer.applyMutation(deleteRound, { roundId: deletedRound.id });

    // One unanswered invite in each direction.
    await createGroupRound(players);
    await createGroupRound(players.toReversed());

    await publishNewCard(server, golfer);
    libraryCourseCount = await server.database.$count(libraryCourses);
    mediaReference = { userId: golfer.userId, mediaKey: randomUUID() };
    await server.mediaStore.saveFile(mediaReference, Readable.from([SAMPLE_JPEG]), {
      kind: 'photo',
      byteCount: SAMPLE_JPEG.length,
    });

    traceValues = [golfer.userId, golfer.email, DISPLAY_NAME, await registerPushToken(server, golfer)];
    for (const documentType of DOCUMENT_TYPES) {
      const { getReaderIds } = server.documentStore.getRepository(documentType);
      const documents = await golfer.listDocuments(documentType);
      const privateDocument = documents.find((document) => getReaderIds(document).length === 1);
      // A friend's round keeps the id of the card that it was played from.
      if (privateDocument && documentType.name !== 'courseCard') traceValues.push(privateDocument.id);
    }
    expect((await findTablesContaining(traceValues)).length).toBeGreaterThan(10);

    await server.callEndpoint(deleteAccountEndpoint, {}, golfer);
    await eraseRequestedAccounts(server);
  });

  it('finds no trace in any table', async () => {
    expect(await findTablesContaining(traceValues)).toEqual([]);
  });

  it('finds no file on disk', () => {
    expect(existsSync(dirname(server.mediaStore.getFilePath(mediaReference)))).toBe(false);
  });

  it('keeps the round of a friend with an anonymous player', async () => {
    expect(await server.documentStore.findDocument(roundType, sharedRound.id, friend.userId)).toMatchObject({
      players: [{ name: 'Anonymous', userId: null }, { name: 'Robin' }],
      scores: [{ strokes: 3 }],
    });
  });

  it('tells the phone of a friend to drop the friendship', async () => {
    const { changes } = (
      await server.callEndpoint(pullEndpoint, { cursor: 0, syncEpoch: null }, friend)
    ).json();

    expect(changes.filter(({ entityType }) => entityType === 'friendship')).toMatchObject([
      { document: null },
    ]);
  });

  it('keeps approved courses', async () => {
    expect(await server.database.$count(libraryCourses)).toBe(libraryCourseCount);
  });
});

it('ends the session of another phone at once', async () => {
  const golfer = await createTestAccount(server);
  const otherSession = await createTestAccount(server, golfer.email);
  await server.callEndpoint(whoamiEndpoint, {}, otherSession);

  await server.callEndpoint(deleteAccountEndpoint, {}, golfer);

  await expect
    .poll(async () => (await server.callEndpoint(whoamiEndpoint, {}, otherSession)).statusCode)
    .toBe(401);
});

it('closes sockets at once', async () => {
  const golfer = await createTestAccount(server);
  const socket = new WebSocket(server.url + SYNC_SOCKET_PATH);
  await once(socket, 'open');
  socket.send(JSON.stringify({ token: golfer.token }));
  await once(socket, 'message');

  const [[closeEvent]] = await Promise.all([
    once(socket, 'close'),
    server.callEndpoint(deleteAccountEndpoint, {}, golfer),
  ]);

  expect(closeEvent.code).toBe(4401);
});

it('gives the same email a new account before the erasure has run', async () => {
  const golfer = await createTestAccount(server);

  await server.callEndpoint(deleteAccountEndpoint, {}, golfer);

  expect((await createTestAccount(server, golfer.email)).userId).not.toBe(golfer.userId);
});

it.each([false, true])('reports isDeleted %s to a signed-out phone', async (isDeleted) => {
  const golfer = await createTestAccount(server);
  if (isDeleted) await server.callEndpoint(deleteAccountEndpoint, {}, golfer);

  expect((await server.callEndpoint(deletionStatusEndpoint, { userId: golfer.userId })).json()).toEqual({
    isDeleted,
  });
});

it('resumes an erasure that failed partway', async () => {
  const golfer = await createTestMember(server);
  await server.callEndpoint(deleteAccountEndpoint, {}, golfer);
  await eraseRequestedAccounts({
    ...server,
    mediaStore: { deleteAccountFiles: vi.fn().mockRejectedValue(new Error('EIO')) },
  });
  expect(await findTablesContaining([golfer.userId])).toContain('account_deletions');

  await eraseRequestedAccounts(server);

  expect(await findTablesContaining([golfer.userId])).toEqual([]);
});

it('erases an account through the worker', async () => {
  const workerServer = await startTestServer();
  onTestFinished(workerServer.stop);
  const golfer = await createTestMember(workerServer);
  await workerServer.callEndpoint(deleteAccountEndpoint, {}, golfer);

  await registerAccountJobs(workerServer);

  await expect.poll(() => findTablesContaining([golfer.userId], workerServer)).toEqual([]);
});
