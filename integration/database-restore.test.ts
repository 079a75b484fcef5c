import { DAY_MS } from '@golf/domain/primitives';
import {
  deleteLimitation,
  limitationType,
  profileType,
  saveLimitation,
  updateProfile,
} from '@golf/domain/profile';
import { roundType } from '@golf/domain/rounds';
import { buildLimitation } from '@golf/domain/test/practice-builders';
import { startTestServer } from '@golf/server/test/test-server';
import { afterAll, expect, it } from 'vitest';

import { startTestRound } from './test-round.ts';

const server = await startTestServer();
const pool = server.database.$client;
afterAll(server.stop);

/** The tables that these tests write, each after the tables that it references. */
const TABLE_NAMES = [
  'profiles',
  'limitations',
  'rounds',
  'round_players',
  'hole_scores',
  'user_versions',
  'document_changes',
  'mutation_results',
];

async function runForEachTable(createStatement) {
  await pool.query(TABLE_NAMES.map(createStatement).join(';'));
}

async function createBackup() {
  await pool.query('drop schema if exists backup cascade; create schema backup');
  await runForEachTable((name) => `create table backup.${name} as table ${name}`);
}

async function restoreTables() {
  await runForEachTable((name) => `delete from ${name}`);
  await runForEachTable((name) => `insert into ${name} table backup.${name}`);
}

async function restoreBackup() {
  await restoreTables();
  await pool.query('update user_versions set sync_epoch = default');
}

/** Syncs a round with 5 strokes that the backup does not hold. */
async function syncRoundAfterBackup() {
  const testRound = await startTestRound(server);
  await createBackup();
  testRound.enterStrokes(5);
  await testRound.phone.syncClient.syncNow();
  return testRound;
}

it('uploads a round that only the phone still holds', async () => {
  const { phone, getServerStrokes } = await syncRoundAfterBackup();
  await restoreBackup();

  await phone.syncClient.syncNow();

  expect(await getServerStrokes()).toBe(5);
});

it('applies a queued correction after the lost changes', async () => {
  const { phone, enterStrokes, getServerStrokes } = await syncRoundAfterBackup();
  enterStrokes(6);
  await restoreBackup();

  await phone.syncClient.syncNow();

  expect([await getServerStrokes(), phone.store.getOutbox()]).toEqual([6, []]);
});

it('shows a live round throughout the recovery', async () => {
  const { phone, getShownStrokes } = await syncRoundAfterBackup();
  await restoreBackup();
  const shownValues = new Set();
  phone.store.subscribe(() => shownValues.add(phone.store.getCheckpoint().syncedAt && getShownStrokes()));

  await phone.syncClient.syncNow();

  expect([...shownValues]).toEqual([5]);
});

it('detects a restore that kept the syncEpoch', async () => {
  const { phone, getServerStrokes } = await syncRoundAfterBackup();
  await restoreTables();

  await phone.syncClient.syncNow();

  expect(await getServerStrokes()).toBe(5);
});

it('recovers from a second restore', async () => {
  const { phone, getServerStrokes } = await syncRoundAfterBackup();
  await restoreBackup();
  await phone.syncClient.syncNow();
  await restoreBackup();

  await phone.syncClient.syncNow();

  expect(await getServerStrokes()).toBe(5);
});

it('does not repeat a change that the backup holds', async () => {
  const { member, phone } = await startTestRound(server);
  await phone.syncClient.syncNow();
  phone.store.enqueueMutation(updateProfile, { displayName: 'First' });
  await phone.syncClient.syncNow();
  await member.applyMutation(updateProfile, { displayName: 'Second' });
  await createBackup();
  await restoreBackup();

  await phone.syncClient.syncNow();

  expect(phone.store.getDocuments(profileType)).toMatchObject([{ displayName: 'Second' }]);
});

it('repeats a deletion that the backup does not hold', async () => {
  const { member, phone } = await startTestRound(server);
  const limitation = buildLimitation();
  await member.applyMutation(saveLimitation, limitation);
  await createBackup();
  phone.store.enqueueMutation(deleteLimitation, limitation);
  await phone.syncClient.syncNow();
  await restoreBackup();

  await phone.syncClient.syncNow();

  expect(await member.listDocuments(limitationType)).toEqual([]);
});

it('removes a lost round that is older than the journal', async () => {
  const { phone } = await syncRoundAfterBackup();
  server.clock.advanceTime(8 * DAY_MS);
  await restoreBackup();

  await phone.syncClient.syncNow();

  expect(phone.store.getDocuments(roundType)).toEqual([]);
});
