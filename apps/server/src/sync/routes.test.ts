import { randomUUID } from 'node:crypto';

import { DOCUMENT_TYPES, pullEndpoint, pushEndpoint } from '@golf/domain/api';
import { historyEntryType } from '@golf/domain/history';
import { DAY_MS } from '@golf/domain/primitives';
import {
  deleteLimitation,
  limitationType,
  profileType,
  saveLimitation,
  updateProfile,
} from '@golf/domain/profile';
import { createRound, deleteRound, roundType, setHoleScore } from '@golf/domain/rounds';
import { buildRoundArgs } from '@golf/domain/test/builders';
import { buildDatedEntry } from '@golf/domain/test/progress-builders';
import { eq } from 'drizzle-orm';
import { range } from 'es-toolkit';
import { afterAll, afterEach, describe, expect, it, vi } from 'vitest';

import { createTestAccount, createTestMember, expireMembership } from '../../test/test-account.ts';
import { startTestServer } from '../../test/test-server.ts';
import { sendNotification } from '../database/notifications.ts';
import { CHANGE_CHANNEL } from './change-notifications.ts';
import { deleteOldMutationResults } from './jobs.ts';
import { PULL_PAGE_SIZE } from './pull.ts';
import { mutationResults } from './tables.ts';

const server = await startTestServer();
afterAll(server.stop);
afterEach(() => vi.restoreAllMocks());

function buildQueuedMutation({ name }, args) {
  return { mutationId: randomUUID(), name, args, occurredAt: server.clock.getNow().toISOString() };
}

function buildLimitation() {
  return { id: randomUUID(), area: 'back', severity: 1, startedOn: '2026-05-01' };
}

async function pushBatch(account, mutations) {
  return (await server.callEndpoint(pushEndpoint, { mutations }, account)).json().results;
}

async function pullPage(account, { cursor, syncEpoch } = { cursor: 0, syncEpoch: null }) {
  return (await server.callEndpoint(pullEndpoint, { cursor, syncEpoch }, account)).json();
}

async function createMemberWithRound() {
  const member = await createTestMember(server);
  const round = buildRoundArgs(member.userId);
  await member.applyMutation(createRound, round);
  return {
    member,
    round,
    scoreArgs: {
      roundId: round.id,
      playerId: round.players[0].id,
      playOrderIndex: 0,
      changes: { strokes: 5 },
    },
  };
}

it.each(DOCUMENT_TYPES)('has a repository for $name', (documentType) => {
  expect(server.documentStore.getRepository(documentType).documentType).toBe(documentType);
});

describe('push', () => {
  it('does not apply a repeated mutation again', async () => {
    const member = await createTestMember(server);
    const firstRename = buildQueuedMutation(updateProfile, { displayName: 'First' });
    await pushBatch(member, [firstRename, buildQueuedMutation(updateProfile, { displayName: 'Second' })]);

    await pushBatch(member, [firstRename]);

    expect(await member.listDocuments(profileType)).toMatchObject([{ displayName: 'Second' }]);
  });

  it('applies concurrent duplicates once', async () => {
    const account = await createTestAccount(server);
    const mutation = buildQueuedMutation(saveLimitation, buildLimitation());

    await Promise.all([1, 2, 3].map(() => pushBatch(account, [mutation])));

    expect((await pullPage(account)).cursor).toBe(1);
  });

  it('continues after a rejection', async () => {
    const results = await pushBatch(await createTestAccount(server), [
      buildQueuedMutation(saveLimitation, { ...buildLimitation(), severity: 9 }),
      buildQueuedMutation(saveLimitation, buildLimitation()),
    ]);

    expect(results).toMatchObject([{ status: 'rejected', code: 'invalid' }, { status: 'applied' }]);
  });

  it('repeats a recorded rejection after its cause has gone', async () => {
    const member = await createTestMember(server);
    const round = buildRoundArgs(member.userId);
    const earlyScore = buildQueuedMutation(setHoleScore, {
      roundId: round.id,
      playerId: round.players[0].id,
      playOrderIndex: 0,
      changes: { strokes: 5 },
    });
    await pushBatch(member, [earlyScore, buildQueuedMutation(createRound, round)]);

    expect(await pushBatch(member, [earlyScore])).toMatchObject([{ status: 'rejected', code: 'notFound' }]);
  });

  it('rejects text that PostgreSQL cannot store', async () => {
    const member = await createTestMember(server);

    expect(await member.pushMutation(updateProfile, { displayName: 'a\u0000b' })).toMatchObject({
      code: 'invalid',
    });
  });

  it('logs no parameter of a failed query', async () => {
    const member = await createTestMember(server);

    await member.pushMutation(updateProfile, { displayName: 'Confidential\u0000' });

    expect(server.logLines.join()).not.toContain('Confidential');
  });

  it('rejects a mutation at its fifth unexpected error', async () => {
    const account = await createTestAccount(server);
    const mutation = buildQueuedMutation(saveLimitation, buildLimitation());
    vi.spyOn(saveLimitation, 'applyChange').mockImplementation(() => {
      throw new TypeError('defect');
    });

    const statuses = [];
    for (let count = 0; count < 5; count += 1)
      statuses.push((await pushBatch(account, [mutation]))[0]?.status);

    expect(statuses).toEqual([undefined, undefined, undefined, undefined, 'rejected']);
  });

  it('dates a change from the future at the server time', async () => {
    const { member, scoreArgs } = await createMemberWithRound();

    await member.applyMutation(setHoleScore, scoreArgs, new Date('2099-01-01'));

    const [round] = await member.listDocuments(roundType);
    expect(round.scores[0].fieldEdits.strokes.occurredAt).toBe('2026-05-14T12:00:00.000Z');
  });
});

describe('a lapsed membership', () => {
  it.each([
    [7, 'applied'],
    [6, 'rejected'],
  ])('that ended 10 days ago leaves a round created %i days ago %s', async (ageDays, expectedStatus) => {
    const member = await createTestMember(server);
    await expireMembership(server, member);

    const result = await member.pushMutation(
      createRound,
      buildRoundArgs(member.userId),
      new Date(server.clock.getNow() - ageDays * DAY_MS),
    );

    expect(result.status).toBe(expectedStatus);
  });

  it('still scores a started round', async () => {
    const { member, scoreArgs } = await createMemberWithRound();
    await expireMembership(server, member);

    expect((await member.pushMutation(setHoleScore, scoreArgs)).status).toBe('applied');
  });
});

describe('another account', () => {
  it('pulls none of the records', async () => {
    await createMemberWithRound();

    expect((await pullPage(await createTestAccount(server))).changes).toEqual([]);
  });

  it.each([setHoleScore, deleteRound])('cannot push $name for the round', async (mutation) => {
    const { scoreArgs } = await createMemberWithRound();
    const otherMember = await createTestMember(server);

    expect(await otherMember.pushMutation(mutation, scoreArgs)).toMatchObject({ code: 'forbidden' });
  });

  it('cannot take over a record by reusing its id', async () => {
    const limitation = buildLimitation();
    await (await createTestAccount(server)).applyMutation(saveLimitation, limitation);
    const otherAccount = await createTestAccount(server);

    expect(await otherAccount.pushMutation(saveLimitation, limitation)).toMatchObject({ code: 'forbidden' });
  });
});

describe('pull', () => {
  it('reports a deletion after the cursor', async () => {
    const account = await createTestAccount(server);
    const limitation = buildLimitation();
    await account.applyMutation(saveLimitation, limitation);
    const firstPage = await pullPage(account);

    await account.applyMutation(deleteLimitation, limitation);

    expect((await pullPage(account, firstPage)).changes).toEqual([
      { entityType: limitationType.name, entityId: limitation.id, document: null },
    ]);
  });

  it('pages a history written by concurrent transactions without a gap', async () => {
    const account = await createTestAccount(server);
    await Promise.all(
      Array.from({ length: PULL_PAGE_SIZE + 3 }, () =>
        account.applyMutation(saveLimitation, buildLimitation()),
      ),
    );

    const firstPage = await pullPage(account);
    const secondPage = await pullPage(account, firstPage);

    expect([firstPage, secondPage].map((page) => [page.changes.length, page.hasMore])).toEqual([
      [PULL_PAGE_SIZE, true],
      [3, false],
    ]);
  });

  it('reports the last of several changes to a document in one transaction', async () => {
    const account = await createTestAccount(server);
    const limitation = { ...buildLimitation(), userId: account.userId, endedOn: null };
    await server.documentStore.runTransaction(async ({ updateDocument }) => {
      for (const document of [limitation, null, limitation])
        await updateDocument(limitationType, limitation.id, () => document);
    });

    expect(await pullPage(account)).toMatchObject({ cursor: 3, changes: [{ document: limitation }] });
  });

  it('ends a page at one megabyte', async () => {
    const member = await createTestMember(server);
    const checkpoint = await pullPage(member);
    const entries = range(190).map(() =>
      buildDatedEntry(0, { userId: member.userId, text: 'a'.repeat(6000) }),
    );
    await server.documentStore.runTransaction(async ({ updateDocument }) => {
      for (const entry of entries) await updateDocument(historyEntryType, entry.id, () => entry);
    });

    const firstPage = await pullPage(member, checkpoint);
    const secondPage = await pullPage(member, firstPage);

    expect(JSON.stringify(firstPage).length).toBeLessThan(1_100_000);
    expect([...firstPage.changes, ...secondPage.changes].map((change) => change.document)).toEqual(entries);
  });

  it('omits a stored document that fails its schema', async () => {
    const member = await createTestMember(server);
    await server.database.$client.query(`update profiles set display_name = '' where id = $1`, [
      member.userId,
    ]);

    expect((await pullPage(member)).changes).toMatchObject([{ entityType: 'membership' }]);
  });

  it('starts from version 0 for another syncEpoch', async () => {
    const account = await createTestAccount(server);
    await account.applyMutation(saveLimitation, buildLimitation());

    expect((await pullPage(account, { cursor: 40, syncEpoch: randomUUID() })).changes).toHaveLength(1);
  });
});

it.each([
  [1, 89],
  [0, 91],
])('keeps %i mutation results that are %i days old', async (expectedCount, ageDays) => {
  const { userId } = await createTestAccount(server);
  const createdAt = new Date(server.clock.getNow() - ageDays * DAY_MS).toISOString();
  await server.database
    .insert(mutationResults)
    .values({ userId, mutationId: randomUUID(), status: 'applied', createdAt });

  await deleteOldMutationResults(server);

  expect(await server.database.$count(mutationResults, eq(mutationResults.userId, userId))).toBe(
    expectedCount,
  );
});

it('logs a malformed change notification instead of exiting', async () => {
  await sendNotification(server.database, CHANGE_CHANNEL, 'not JSON');

  await expect.poll(() => server.logLines.join()).toContain('notification handler failed');
});
