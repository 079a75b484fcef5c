import { DAY_MS, HOUR_MS } from '@golf/domain/primitives';
import { createRound, roundType } from '@golf/domain/rounds';
import { buildRoundArgs } from '@golf/domain/test/builders';
import { grantMembership } from '@golf/server/test/grant-membership';
import { createTestAccount, createTestMember } from '@golf/server/test/test-account';
import { startTestServer } from '@golf/server/test/test-server';
import { afterAll, beforeEach, describe, expect, it } from 'vitest';

import { openTestPhone } from './test-phone.ts';

const server = await startTestServer();
afterAll(server.stop);

let member, phone, phoneClockOffsetMs;

function grantOneDay() {
  return grantMembership(
    server.documentStore,
    member.userId,
    'monthly',
    new Date(+server.clock.getNow() + DAY_MS),
  );
}

function enqueueRound() {
  phone.store.enqueueMutation(createRound, buildRoundArgs(member.userId));
}

async function syncAfter(elapsedMs, { syncClient } = phone) {
  server.clock.advanceTime(elapsedMs);
  await syncClient.syncNow();
}

async function countServerRounds() {
  return (await member.listDocuments(roundType)).length;
}

// The membership ends after one day, and its offline allowance after four.
beforeEach(async () => {
  member = await createTestMember(server);
  await grantOneDay();
  phoneClockOffsetMs = 0;
  const clock = { getNow: () => new Date(+server.clock.getNow() + phoneClockOffsetMs) };
  phone = openTestPhone({ url: server.url, clock }, member);
  await phone.syncClient.syncNow();
});

describe('a round from a clock that was set back is rejected', () => {
  async function pushBackdatedRound() {
    phoneClockOffsetMs = -5 * DAY_MS;
    enqueueRound();
    await phone.syncClient.syncNow();
    return phone.store.getOutbox()[0]?.rejection.code;
  }

  it('after the phone has synced the lapse', async () => {
    await syncAfter(5 * DAY_MS);

    expect(await pushBackdatedRound()).toBe('membershipRequired');
  });

  it('after a second lapse', async () => {
    await syncAfter(5 * DAY_MS);
    await grantOneDay();
    await syncAfter(5 * DAY_MS);

    expect(await pushBackdatedRound()).toBe('membershipRequired');
  });
});

describe('a round that was queued in time is accepted', () => {
  it('months after the lapse', async () => {
    enqueueRound();

    await syncAfter(100 * DAY_MS);

    expect(await countServerRounds()).toBe(1);
  });

  it('beyond the first batch of a long outbox', async () => {
    for (let count = 0; count < 51; count += 1) enqueueRound();

    await syncAfter(5 * DAY_MS);

    expect(await countServerRounds()).toBe(51);
  });

  it('after a sync within the offline allowance', async () => {
    await syncAfter(4 * DAY_MS - HOUR_MS);
    enqueueRound();

    await syncAfter(DAY_MS);

    expect(await countServerRounds()).toBe(1);
  });

  it('after another phone has synced the lapse', async () => {
    enqueueRound();
    await syncAfter(5 * DAY_MS, openTestPhone(server, await createTestAccount(server, member.email)));

    await phone.syncClient.syncNow();

    expect(await countServerRounds()).toBe(1);
  });

  it('after a database restore has made the phone pull first', async () => {
    enqueueRound();
    await server.database.$client.query('update user_versions set sync_epoch = default');

    await syncAfter(5 * DAY_MS);

    expect(await countServerRounds()).toBe(1);
  });

  it('in a new membership that follows a lapse', async () => {
    await syncAfter(5 * DAY_MS);
    await grantOneDay();
    enqueueRound();

    await syncAfter(5 * DAY_MS);

    expect(await countServerRounds()).toBe(1);
  });
});
