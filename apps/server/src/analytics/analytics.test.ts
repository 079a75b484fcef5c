import { randomUUID } from 'node:crypto';
import { Readable } from 'node:stream';
import { unzipSync } from 'node:zlib';

import { disabledAnalytics } from '@golf/domain/analytics';
import { pushEndpoint } from '@golf/domain/api';
import { askCoachEndpoint, transcribeRecapEndpoint } from '@golf/domain/coach';
import { buildRoundArgs } from '@golf/domain/test/builders';
import Fastify from 'fastify';
import { beforeAll, expect, it } from 'vitest';

import { SAMPLE_WAV } from '../../test/sample-media.ts';
import { createTestMember } from '../../test/test-account.ts';
import { startTestServer } from '../../test/test-server.ts';
import { buildServer } from '../build-server.ts';
import { createLogger } from '../logger.ts';
import { createAnalytics } from './analytics.ts';

let golfer, transcript;
let analyticsText = '';
let logText = '';

function createFakePostHog() {
  const postHog = Fastify({ forceCloseConnections: true });
  postHog.removeAllContentTypeParsers();
  postHog.addContentTypeParser('*', { parseAs: 'buffer' }, async (_request, body) => body);
  postHog.post('/*', async ({ body, headers }) => {
    analyticsText += headers['content-encoding'] ? unzipSync(body) : body;
    return { results: {} };
  });
  return postHog;
}

/** Starts a round, logs an injury, asks the coach, and transcribes and saves a recap. */
async function driveFlows(app, { clock, mediaStore }) {
  const callEndpoint = ({ path }, body) =>
    app.inject({ method: 'POST', url: path, body, headers: { authorization: `Bearer ${golfer.token}` } });
  const pushMutation = (name, args) =>
    callEndpoint(pushEndpoint, {
      mutations: [{ mutationId: randomUUID(), name, args, occurredAt: clock.getNow() }],
    });

  await pushMutation('createRound', buildRoundArgs(golfer.userId));
  await pushMutation('saveLimitation', {
    id: randomUUID(),
    area: 'shoulder',
    severity: 2,
    startedOn: '2026-05-01',
  });
  await callEndpoint(askCoachEndpoint, { messageId: randomUUID(), text: 'Can I chip with bursitis?' });

  const mediaKey = randomUUID();
  await mediaStore.saveFile({ userId: golfer.userId, mediaKey }, Readable.from([SAMPLE_WAV]), {
    kind: 'audio',
    byteCount: SAMPLE_WAV.length,
  });
  transcript = (await callEndpoint(transcribeRecapEndpoint, { mediaKey })).json().text;
  await pushMutation('saveHistoryEntry', {
    id: randomUUID(),
    type: 'voice',
    text: transcript,
    categories: [],
    faultCodes: [],
    mediaKey,
  });
}

beforeAll(async () => {
  const server = await startTestServer();
  const postHog = createFakePostHog();
  const POSTHOG_HOST = await postHog.listen({ host: '127.0.0.1', port: 0 });
  const analytics = createAnalytics({ POSTHOG_KEY: 'test-key', POSTHOG_HOST, SECRET_KEY: 'test-secret-key' });
  const logger = createLogger('debug', { write: (line) => (logText += line) }, analytics.captureException);
  const app = await buildServer({ ...server, analytics, logger });
  golfer = await createTestMember(server, { hasAiConsent: true });

  await driveFlows(app, server);
  // Again with every write failing, because a database error quotes the row.
  for (const tableName of ['limitations', 'chat_messages', 'history_entries'])
    await server.database.$client.query(`alter table ${tableName} add check (false) not valid`);
  await driveFlows(app, server);

  await analytics.stop();
  logText += server.logLines.join('');
  await Promise.all([app.close(), postHog.close()]);
  await server.stop();
});

it('reports an allowlisted event', () => {
  expect(analyticsText).toContain('"mutationName":"createRound"');
});

it('reports a failed request with its stack', () => {
  expect(analyticsText).toMatch(/"filename":"[^"]*coach\/chat\.ts"/);
});

it('logs which table refused a write', () => {
  expect(logText).toContain('"table":"history_entries"');
});

it.each(['shoulder', 'bursitis'])('keeps "%s" out of analytics and logs', (privateText) => {
  expect(analyticsText + logText).not.toContain(privateText);
});

it('keeps a recap out of analytics and logs', () => {
  expect(analyticsText + logText).not.toContain(transcript.slice(0, 16));
});

it('does not report that an injury was logged', () => {
  expect(analyticsText).not.toMatch(/limitation/i);
});

it.each(['userId', 'email'])('does not report the %s', (field) => {
  expect(analyticsText).not.toContain(golfer[field]);
});

it('is off without a key', () => {
  expect(createAnalytics({ POSTHOG_HOST: 'http://127.0.0.1', SECRET_KEY: 'test-secret-key' })).toBe(
    disabledAnalytics,
  );
});
