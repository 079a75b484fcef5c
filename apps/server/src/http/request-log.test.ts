import { afterAll, expect, it } from 'vitest';

import { startTestServer } from '../../test/test-server.ts';

const server = await startTestServer();
afterAll(server.stop);

it('logs one entry for a request, with the route pattern instead of the URL', async () => {
  await server.app.inject('/v1/media/download?signature=secret');

  const requestEntries = server.logLines.map((line) => JSON.parse(line)).filter((entry) => entry.reqId);

  expect(requestEntries.map(({ req, res }) => ({ ...req, ...res }))).toEqual([
    { method: 'GET', route: '/v1/media/download', statusCode: 403 },
  ]);
});
