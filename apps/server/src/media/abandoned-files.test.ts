import { randomUUID } from 'node:crypto';
import { mkdir, utimes, writeFile } from 'node:fs/promises';
import { join } from 'node:path';

import { saveCourseCard } from '@golf/domain/courses';
import { saveHistoryEntry } from '@golf/domain/history';
import { DAY_MS } from '@golf/domain/primitives';
import { buildCourseCardArgs } from '@golf/domain/test/course-builders';
import { afterAll, beforeEach, expect, it } from 'vitest';

import { storeSwing } from '../../test/store-swing.ts';
import { createTestMember, type TestAccount } from '../../test/test-account.ts';
import { getMediaDirectory } from '../../test/test-dependencies.ts';
import { startTestServer } from '../../test/test-server.ts';
import { deleteAbandonedFiles } from './abandoned-files.ts';

const mediaKey = randomUUID();
const server = await startTestServer();
let owner: TestAccount;

beforeEach(async () => {
  owner = await createTestMember(server);
});
afterAll(() => server.stop());

async function storeFile(fileName: string, ageInDays: number): Promise<void> {
  const directory = join(getMediaDirectory(server.databaseUrl), owner.userId);
  const modifiedAt = new Date(server.clock.getNow().getTime() - ageInDays * DAY_MS);
  await mkdir(directory, { recursive: true });
  await writeFile(join(directory, fileName), 'content');
  await utimes(join(directory, fileName), modifiedAt, modifiedAt);
}

function saveRecap(account: TestAccount) {
  const recap = { id: randomUUID(), type: 'voice', text: '', categories: [], faultCodes: [], mediaKey };
  return account.applyMutation(saveHistoryEntry, recap);
}

function storePlayback({ videoKey = randomUUID(), impact = randomUUID() }) {
  const keyFrameKeys = { address: randomUUID(), top: randomUUID(), impact, finish: randomUUID() };
  return storeSwing(server, owner.userId, { playback: { videoKey, keyFrameKeys } });
}

it.each([
  ['an upload without a document', mediaKey],
  ['an interrupted upload', `${mediaKey}.${randomUUID()}.partial`],
])('deletes %s after 30 days', async (_description, fileName) => {
  await storeFile(fileName, 31);

  await deleteAbandonedFiles(server);

  expect(await server.mediaStore.listAccountFiles(owner.userId)).toEqual([]);
});

it('keeps a newer upload without a document', async () => {
  await storeFile(mediaKey, 29);

  await deleteAbandonedFiles(server);

  expect(server.mediaStore.hasFile({ userId: owner.userId, mediaKey })).toBe(true);
});

it.each([
  ['recording of a recap', () => saveRecap(owner)],
  [
    'photo of a Course Card',
    () => owner.applyMutation(saveCourseCard, buildCourseCardArgs({ photoKeys: [mediaKey] })),
  ],
  ['clip of a swing', () => storeSwing(server, owner.userId, { videoKey: mediaKey })],
  ['playback video of a swing', () => storePlayback({ videoKey: mediaKey })],
  ['key frame of a swing', () => storePlayback({ impact: mediaKey })],
])('keeps the %s at any age', async (_description, saveDocument) => {
  await storeFile(mediaKey, 400);
  await saveDocument();

  await deleteAbandonedFiles(server);

  expect(server.mediaStore.hasFile({ userId: owner.userId, mediaKey })).toBe(true);
});

it('ignores a reference from another account', async () => {
  await storeFile(mediaKey, 31);
  await saveRecap(await createTestMember(server));

  await deleteAbandonedFiles(server);

  expect(server.mediaStore.hasFile({ userId: owner.userId, mediaKey })).toBe(false);
});
