import { randomUUID } from 'node:crypto';
import { once } from 'node:events';

import { MAX_REQUEST_BYTES, pushEndpoint, SYNC_SOCKET_PATH } from '@golf/domain/api';
import { updateProfile } from '@golf/domain/profile';
import { range } from 'es-toolkit';
import { afterAll, describe, expect, it, onTestFinished } from 'vitest';
import WebSocket from 'ws';

import { createTestAccount, createTestMember } from '../../test/test-account.ts';
import { startTestServer } from '../../test/test-server.ts';
import { buildServer } from '../build-server.ts';

const server = await startTestServer();
const member = await createTestMember(server);
afterAll(server.stop);

function buildPushBody(mutationCount, argsJson = '{}') {
  const mutations = range(mutationCount).map(
    () =>
      `{"mutationId":"${randomUUID()}","name":"updateProfile","occurredAt":"2026-05-14T12:00:00.000Z","args":${argsJson}}`,
  );
  return `{"mutations":[${mutations.join()}]}`;
}

it.each([
  ['50 mutations', 200, 'applied', buildPushBody(50)],
  ['51 mutations', 400, 'at most 50 changes', buildPushBody(51)],
  ['more than a megabyte', 413, 'too large', buildPushBody(1, `"${'a'.repeat(MAX_REQUEST_BYTES)}"`)],
  ['100,000 levels', 413, '20 levels', buildPushBody(1, '['.repeat(100_000) + ']'.repeat(100_000))],
  ['300,000 empty objects', 413, '10000 values', `{"mutations":[${Array(300_000).fill('{}').join()}]}`],
  ['truncated JSON', 400, 'not valid JSON', buildPushBody(1).slice(0, -1)],
  ['a __proto__ key', 400, 'not valid JSON', buildPushBody(1, '{"__proto__":{}}')],
])('answers a push of %s with %i', async (_description, expectedStatusCode, expectedText, body) => {
  const response = await server.app.inject({
    method: 'POST',
    url: pushEndpoint.path,
    headers: { authorization: `Bearer ${member.token}`, 'content-type': 'application/json' },
    body,
  });

  expect([response.statusCode, response.body]).toEqual([
    expectedStatusCode,
    expect.stringContaining(expectedText),
  ]);
});

it('names the limit of a text that is too long', async () => {
  expect(await member.pushMutation(updateProfile, { displayName: 'a'.repeat(41) })).toMatchObject({
    status: 'rejected',
    message: 'Keep it to 40 characters.',
  });
});

it('refuses requests beyond requestsPerMinute with the time to wait', async () => {
  const app = await buildServer({ ...server, settings: { ...server.settings, requestsPerMinute: 1 } });
  onTestFinished(() => app.close());
  await app.inject('/health');

  const { statusCode, headers } = await app.inject('/health');

  expect([statusCode, Number(headers['retry-after']) > 0]).toEqual([429, true]);
});

describe('the server closes a socket', () => {
  async function openSocket(message) {
    const socket = new WebSocket(server.url + SYNC_SOCKET_PATH);
    onTestFinished(() => socket.terminate());
    await once(socket, 'open');
    socket.send(message);
    return socket;
  }

  const greeting = JSON.stringify({ token: member.token });

  it.each([
    ['a message over 1 KB', 1009, 'a'.repeat(1025)],
    ['an unknown token', 4401, '{"token":"unknown"}'],
    ['a malformed greeting', 1013, '{'],
  ])('after %s, with code %i', async (_description, expectedCode, message) => {
    const [code] = await once(await openSocket(message), 'close');

    expect(code).toBe(expectedCode);
  });

  it('after a second message', async () => {
    const socket = await openSocket(greeting);
    await once(socket, 'message');

    socket.send(greeting);

    expect((await once(socket, 'close'))[0]).toBe(1008);
  });

  it('that is the eleventh of its account', async () => {
    const { token } = await createTestAccount(server);
    for (let count = 0; count < 10; count += 1)
      await once(await openSocket(JSON.stringify({ token })), 'message');

    const [, reason] = await once(await openSocket(JSON.stringify({ token })), 'close');

    expect(String(reason)).toBe('at most 10 sockets per account');
  });
});
