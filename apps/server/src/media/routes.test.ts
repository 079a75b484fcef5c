import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { globSync } from 'node:fs';
import { truncate } from 'node:fs/promises';
import { request } from 'node:http';
import { dirname } from 'node:path';

import { deleteMediaEndpoint, downloadUrlEndpoint, MEGABYTE, uploadUrlEndpoint } from '@golf/domain/media';
import { MINUTE_MS } from '@golf/domain/primitives';
import { afterAll, afterEach, beforeAll, beforeEach, describe, expect, it, vi } from 'vitest';

import { SAMPLE_JPEG } from '../../test/sample-media.ts';
import { createTestMember, expireMembership, type TestAccount } from '../../test/test-account.ts';
import { startTestServer, type TestServer } from '../../test/test-server.ts';

const mediaKey = randomUUID();
let server: TestServer;
let owner: TestAccount;

beforeAll(async () => {
  server = await startTestServer();
});
beforeEach(async () => {
  owner = await createTestMember(server);
});
afterAll(() => server.stop());

function requestUploadUrl(overrides = {}) {
  const body = { mediaKey, kind: 'photo', byteCount: SAMPLE_JPEG.length, ...overrides };
  return server.callEndpoint(uploadUrlEndpoint, body, owner);
}

async function getUploadPath(overrides = {}): Promise<string> {
  return (await requestUploadUrl(overrides)).json().path;
}

function putFile(path: string, body = SAMPLE_JPEG, { token } = owner) {
  return fetch(server.url + path, { method: 'PUT', body, headers: { authorization: `Bearer ${token}` } });
}

function listFiles({ userId } = owner): string[] {
  return globSync('*', { cwd: dirname(server.mediaStore.getFilePath({ userId, mediaKey })) });
}

describe('upload', () => {
  it('stores a file under its key', async () => {
    await putFile(await getUploadPath());

    expect(listFiles()).toEqual([mediaKey]);
  });

  it('accepts a file above the JSON body limit', async () => {
    const content = Buffer.concat([SAMPLE_JPEG, Buffer.alloc(3 * MEGABYTE)]);

    const response = await putFile(await getUploadPath({ byteCount: content.length }), content);

    expect(response.status).toBe(200);
  });

  it('accepts a URL for 15 minutes', async () => {
    const path = await getUploadPath();
    server.clock.advanceTime(15 * MINUTE_MS);

    expect((await putFile(path)).status).toBe(200);
  });

  it('refuses an expired URL', async () => {
    const path = await getUploadPath();
    server.clock.advanceTime(15 * MINUTE_MS + 1);

    const response = await putFile(path);

    expect(await response.json()).toMatchObject({ code: 'urlExpired' });
    expect(listFiles()).toEqual([]);
  });

  it.each([
    ['key', mediaKey, randomUUID()],
    ['type', 'photo', 'video'],
    ['size', 'byteCount%22%3A', 'byteCount%22%3A9'],
    ['expiry', 'expiresAt=', 'expiresAt=9'],
    ['signature', 'signature=', 'signature=A'],
  ])('refuses a URL with an altered %s', async (_field, original, replacement) => {
    const response = await putFile((await getUploadPath()).replace(original, replacement));

    expect(await response.json()).toMatchObject({ code: 'signatureInvalid' });
    expect(listFiles()).toEqual([]);
  });

  it('refuses a URL that was issued to another account', async () => {
    const otherMember = await createTestMember(server);

    const response = await putFile(await getUploadPath(), SAMPLE_JPEG, otherMember);

    expect(response.status).toBe(403);
    expect([...listFiles(), ...listFiles(otherMember)]).toEqual([]);
  });

  it.each([
    ['longer than declared', { byteCount: SAMPLE_JPEG.length - 1 }, 413],
    ['shorter than declared', { byteCount: SAMPLE_JPEG.length + 1 }, 400],
    ['of another type than declared', { kind: 'video' }, 415],
  ])('refuses content that is %s', async (_description, declaration, expectedStatus) => {
    const response = await putFile(await getUploadPath(declaration));

    expect(response.status).toBe(expectedStatus);
    expect(listFiles()).toEqual([]);
  });

  it('issues no URL for a file above the limit', async () => {
    const response = await requestUploadUrl({ byteCount: 20 * MEGABYTE + 1 });

    expect(response.json().message).toBe('That photo is too large. The limit is 20 MB.');
  });

  it('issues no URL for a key that is a path', async () => {
    expect((await requestUploadUrl({ mediaKey: '../photo' })).statusCode).toBe(400);
  });

  it('issues no URL to a lapsed member', async () => {
    await expireMembership(server, owner);

    expect((await requestUploadUrl()).statusCode).toBe(403);
  });
});

describe('account quota', () => {
  const storedKey = randomUUID();

  /** Stores a sparse file that leaves `freeByteCount` of the 10 GB quota. */
  async function fillQuota(freeByteCount: number): Promise<void> {
    await putFile(await getUploadPath({ mediaKey: storedKey }));
    const filePath = server.mediaStore.getFilePath({ userId: owner.userId, mediaKey: storedKey });
    await truncate(filePath, 10_240 * MEGABYTE - freeByteCount);
  }

  it('accepts a file that fits exactly', async () => {
    await fillQuota(SAMPLE_JPEG.length);

    expect((await putFile(await getUploadPath())).status).toBe(200);
  });

  it('issues no URL for a file that does not fit', async () => {
    await fillQuota(SAMPLE_JPEG.length - 1);

    expect((await requestUploadUrl()).json().message).toBe(
      'Your 10 GB of storage is full. Delete a few old swings, then try again.',
    );
  });

  it('refuses a URL that was issued before the quota was reached', async () => {
    const path = await getUploadPath();
    await fillQuota(0);

    const response = await putFile(path);

    expect(response.status).toBe(413);
    expect(listFiles()).toEqual([storedKey]);
  });

  it('accepts a retry of a stored file', async () => {
    await fillQuota(0);

    expect((await requestUploadUrl({ mediaKey: storedKey })).statusCode).toBe(200);
  });
});

describe('a full media volume', () => {
  afterEach(() => vi.restoreAllMocks());

  it('issues no URL, so that a phone does not send the file', async () => {
    vi.spyOn(server.mediaStore, 'getFreeByteCount').mockResolvedValue(100 * MEGABYTE);

    expect((await requestUploadUrl()).statusCode).toBe(507);
  });

  it('lets an upload that it interrupted finish sending', async () => {
    const content = Buffer.concat([SAMPLE_JPEG], 20 * MEGABYTE);
    const path = await getUploadPath({ byteCount: content.length });
    vi.spyOn(server.mediaStore, 'saveFile').mockImplementation(async (_reference, body) => {
      for await (const chunk of body.iterator({ destroyOnReturn: false }))
        throw new Error(`ENOSPC: no space for ${chunk.length} bytes`);
    });

    const upload = request(server.url + path, {
      method: 'PUT',
      headers: { authorization: `Bearer ${owner.token}` },
    });
    const [[response]] = await Promise.all([once(upload, 'response'), once(upload.end(content), 'finish')]);

    expect(response.resume().statusCode).toBe(500);
  });
});

describe('stored file', () => {
  beforeEach(async () => {
    await putFile(await getUploadPath());
  });

  async function downloadFile(headers = {}) {
    const { path } = (await server.callEndpoint(downloadUrlEndpoint, { mediaKey }, owner)).json();
    return server.app.inject({ url: path, headers });
  }

  it('is served with its detected type', async () => {
    const response = await downloadFile();

    expect(response.headers['content-type']).toBe('image/jpeg');
    expect(response.rawPayload).toEqual(SAMPLE_JPEG);
  });

  it('is served by range', async () => {
    const response = await downloadFile({ range: 'bytes=6-9' });

    expect(response).toMatchObject({ statusCode: 206, body: 'JFIF' });
  });

  it('is hidden from another account', async () => {
    const otherMember = await createTestMember(server);

    expect((await server.callEndpoint(downloadUrlEndpoint, { mediaKey }, otherMember)).statusCode).toBe(404);
  });

  it('cannot be read with an upload signature', async () => {
    const url = (await getUploadPath()).replace('/upload', '/download');

    expect((await server.app.inject({ url })).statusCode).toBe(403);
  });

  it('is deleted by its owner', async () => {
    await server.callEndpoint(deleteMediaEndpoint, { mediaKey }, owner);

    expect(listFiles()).toEqual([]);
  });

  it('is not deleted by another account', async () => {
    await server.callEndpoint(deleteMediaEndpoint, { mediaKey }, await createTestMember(server));

    expect(listFiles()).toEqual([mediaKey]);
  });
});
