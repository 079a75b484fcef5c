import { randomUUID } from 'node:crypto';

import { MEGABYTE } from '@golf/domain/media';
import { MINUTE_MS } from '@golf/domain/primitives';
import { openAccount } from '@golf/mobile/src/sync/open-account.ts';
import { createUploadQueue } from '@golf/mobile/src/sync/upload-queue.ts';
import { createMemoryAccountStorage } from '@golf/mobile/test/memory-storage.ts';
import { SAMPLE_JPEG } from '@golf/server/test/sample-media';
import { createTestMember } from '@golf/server/test/test-account';
import { startTestServer, type TestServer } from '@golf/server/test/test-server';
import { afterAll, beforeAll, expect, it, onTestFinished, vi } from 'vitest';

const SOURCE_FILES = {
  'card.jpg': SAMPLE_JPEG,
  'renamed.jpg': Buffer.from('This is a text file.'),
  'large.jpg': Buffer.alloc(21 * MEGABYTE),
};
const PHOTO = { uri: 'card.jpg', kind: 'photo' } as const;

let server: TestServer;

beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.stop());

async function createPhone() {
  const member = await createTestMember(server);
  const filesByName = new Map<string, Buffer>();
  const mediaFiles = {
    async copyFile(sourceUri, _userId, fileName) {
      filesByName.set(fileName, SOURCE_FILES[sourceUri]);
      return { fileName, byteCount: SOURCE_FILES[sourceUri].length };
    },
    hasFile: async ({ fileName }) => filesByName.has(fileName),
    uploadFile: vi.fn(async ({ fileName }, { url, headers, signal }) => {
      const response = await fetch(url, { method: 'PUT', headers, signal, body: filesByName.get(fileName) });
      return { status: response.status, body: await response.text() };
    }),
    deleteFile: async ({ fileName }) => void filesByName.delete(fileName),
  };
  const services = {
    accountStorage: createMemoryAccountStorage(),
    clock: server.clock,
    createId: randomUUID,
    mediaFiles,
    serverUrl: server.url,
  };
  return {
    filesByName,
    uploadFile: mediaFiles.uploadFile,
    isOnServer: (mediaKey: string) => server.mediaStore.hasFile({ userId: member.userId, mediaKey }),
    startQueue() {
      const queue = createUploadQueue({ account: openAccount(services, member), services });
      queue.start();
      onTestFinished(queue.stop);
      return queue;
    },
  };
}

it('deletes the local copy once the server confirms it', async () => {
  const phone = await createPhone();

  const mediaKey = await phone.startQueue().enqueueUpload(PHOTO);

  await expect.poll(() => phone.filesByName.size).toBe(0);
  expect(phone.isOnServer(mediaKey)).toBe(true);
});

it('reports the fraction sent', async () => {
  const phone = await createPhone();
  phone.uploadFile.mockImplementationOnce((_file, { onProgress }) => new Promise(() => onProgress(25)));
  const queue = phone.startQueue();

  await queue.enqueueUpload(PHOTO);

  await expect.poll(queue.getUploads).toMatchObject([{ status: 'uploading', progress: 0.25 }]);
});

it('resumes after a restart', async () => {
  const phone = await createPhone();
  const firstQueue = phone.startQueue();
  firstQueue.stop();
  const mediaKey = await firstQueue.enqueueUpload(PHOTO);

  phone.startQueue();

  await expect.poll(() => phone.isOnServer(mediaKey)).toBe(true);
});

it('drops an upload whose file is missing', async () => {
  const phone = await createPhone();
  const queue = phone.startQueue();
  queue.stop();
  await queue.enqueueUpload(PHOTO);
  phone.filesByName.clear();

  queue.start();

  await expect.poll(queue.getUploads).toEqual([]);
});

it('requests another URL after one expires', async () => {
  const phone = await createPhone();
  phone.uploadFile.mockImplementationOnce((file, options) => {
    server.clock.advanceTime(16 * MINUTE_MS);
    return phone.uploadFile(file, options);
  });

  const mediaKey = await phone.startQueue().enqueueUpload(PHOTO);

  await expect.poll(() => phone.isOnServer(mediaKey)).toBe(true);
});

it('sends a file again after the server disk was full', async () => {
  const phone = await createPhone();
  const saveFile = vi.spyOn(server.mediaStore, 'saveFile');
  saveFile.mockRejectedValueOnce(Object.assign(new Error('no space left on device'), { code: 'ENOSPC' }));
  onTestFinished(() => saveFile.mockRestore());

  const mediaKey = await phone.startQueue().enqueueUpload(PHOTO);

  await expect.poll(() => phone.isOnServer(mediaKey)).toBe(true);
});

it('does not take a captive portal page for a confirmation', async () => {
  const phone = await createPhone();
  phone.uploadFile.mockResolvedValue({ status: 200, body: '<html>Clubhouse Wi-Fi</html>' });
  const queue = phone.startQueue();

  await queue.enqueueUpload(PHOTO);

  await expect.poll(queue.getUploads).toMatchObject([{ status: 'offline' }]);
  expect(phone.filesByName.size).toBe(1);
});

it('keeps a refused file with the reason', async () => {
  const phone = await createPhone();
  const queue = phone.startQueue();

  await queue.enqueueUpload({ ...PHOTO, uri: 'renamed.jpg' });

  await expect
    .poll(queue.getUploads)
    .toMatchObject([{ status: 'failed', errorMessage: 'That file isn’t a photo we can open.' }]);
  expect(phone.filesByName.size).toBe(1);
});

it('refuses an oversized file before sending it', async () => {
  const phone = await createPhone();

  const enqueuing = phone.startQueue().enqueueUpload({ ...PHOTO, uri: 'large.jpg' });

  await expect(enqueuing).rejects.toThrow('That photo is too large. The limit is 20 MB.');
  expect(phone.filesByName.size).toBe(0);
});
