import { randomUUID } from 'node:crypto';
import { globSync } from 'node:fs';
import { dirname } from 'node:path';

import { findDrill } from '@golf/domain/drills';
import { historyEntryType } from '@golf/domain/history';
import { uploadUrlEndpoint } from '@golf/domain/media';
import { saveLimitation } from '@golf/domain/profile';
import {
  createSwingAnalysis,
  deleteSwingAnalysis,
  retrySwingAnalysis,
  swingAnalysisType,
} from '@golf/domain/swings';
import { buildSwing } from '@golf/domain/test/swing-builders';
import { afterAll, beforeAll, beforeEach, expect, it, vi } from 'vitest';

import { createFakeCoachModel } from '../../test/fake-coach-model.ts';
import { SAMPLE_JPEG } from '../../test/sample-media.ts';
import { encodeTestPattern } from '../../test/sample-videos.ts';
import { createTestMember, type TestAccount } from '../../test/test-account.ts';
import { startTestServer, type TestServer } from '../../test/test-server.ts';
import { startWorker } from '../start-worker.ts';

const clip = await encodeTestPattern(0.1);
const doneOutcome = {
  status: 'done',
  result: buildSwing().result,
  playbackVideo: clip,
  keyFrames: [{ event: 'top', jpeg: SAMPLE_JPEG }],
};
const analyzeSwing = vi.fn();
const videoKey = randomUUID();
let server: TestServer;
let golfer: TestAccount;
let swingId: string;

beforeAll(async () => {
  server = await startTestServer();
  await startWorker({ ...server, coachModel: createFakeCoachModel(server.logger, analyzeSwing) });
});
beforeEach(async () => {
  golfer = await createTestMember(server);
  swingId = randomUUID();
  analyzeSwing.mockReset().mockResolvedValue(doneOutcome);
});
afterAll(() => server.stop());

function createSwing(): Promise<void> {
  return golfer.applyMutation(createSwingAnalysis, {
    id: swingId,
    videoKey,
    view: 'downTheLine',
    club: 'driver',
    handedness: 'right',
  });
}

async function uploadClip(): Promise<void> {
  const response = await server.callEndpoint(
    uploadUrlEndpoint,
    { mediaKey: videoKey, kind: 'video', byteCount: clip.length },
    golfer,
  );
  await fetch(server.url + response.json().path, {
    method: 'PUT',
    body: clip,
    headers: { authorization: `Bearer ${golfer.token}` },
  });
}

async function submitSwing(): Promise<void> {
  await uploadClip();
  await createSwing();
}

async function loadSwing() {
  return (await golfer.listDocuments(swingAnalysisType))[0];
}

async function waitForStatus(status: string) {
  await expect.poll(loadSwing).toMatchObject({ status });
  return loadSwing();
}

function listFiles(): string[] {
  return globSync('*', {
    cwd: dirname(server.mediaStore.getFilePath({ userId: golfer.userId, mediaKey: videoKey })),
  });
}

it('analyzes a swing whose clip arrives after it', async () => {
  await createSwing();
  const countOpenJobs = async () =>
    (
      await server.database.$client.query(
        `select from pgboss.job where name = 'analyze-swing' and state <> 'completed'`,
      )
    ).rowCount;
  await expect.poll(countOpenJobs).toBe(0);

  await uploadClip();

  expect((await waitForStatus('done')).result).toEqual(doneOutcome.result);
});

it('records the findings in the history', async () => {
  await submitSwing();
  await waitForStatus('done');

  expect(await golfer.listDocuments(historyEntryType)).toMatchObject([
    {
      id: swingId,
      type: 'swing',
      text: 'Driver, down the line. Found early extension (high confidence).',
      faultCodes: ['earlyExtension'],
      absentFaultCodes: ['lossOfPosture'],
    },
  ]);
});

it('links only drills that spare an injury', async () => {
  await golfer.applyMutation(saveLimitation, {
    id: randomUUID(),
    area: 'wrist',
    severity: 1,
    startedOn: '2026-05-01',
  });
  await submitSwing();

  const { drillIds } = await waitForStatus('done');

  expect(drillIds).not.toEqual([]);
  expect(drillIds.flatMap((id) => findDrill(id).contraindications)).not.toContain('wrist');
});

it('records why a clip failed', async () => {
  analyzeSwing.mockResolvedValue({ status: 'failed', failureCode: 'damagedVideo' });

  await submitSwing();

  expect((await waitForStatus('failed')).failureCode).toBe('damagedVideo');
});

it('succeeds on a retry after a server error', async () => {
  analyzeSwing.mockRejectedValueOnce(new Error('the analysis thread exited'));
  await submitSwing();
  await waitForStatus('failed');

  await golfer.applyMutation(retrySwingAnalysis, { id: swingId });

  expect((await waitForStatus('done')).failureCode).toBeNull();
});

it('leaves nothing of a deleted swing', async () => {
  await submitSwing();
  await waitForStatus('done');

  await golfer.applyMutation(deleteSwingAnalysis, { id: swingId });

  await expect.poll(listFiles).toEqual([]);
  expect(await golfer.listDocuments(historyEntryType)).toEqual([]);
});

it('discards the rendered files of a swing deleted during its analysis', async () => {
  using deleteFile = vi.spyOn(server.mediaStore, 'deleteFile');
  analyzeSwing.mockImplementation(async () => {
    await golfer.applyMutation(deleteSwingAnalysis, { id: swingId });
    return doneOutcome;
  });

  await submitSwing();

  await expect.poll(() => deleteFile.mock.calls.length).toBeGreaterThanOrEqual(2);
  await expect.poll(listFiles).toEqual([]);
});
