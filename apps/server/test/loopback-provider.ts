import { once } from 'node:events';
import { createServer, type IncomingHttpHeaders } from 'node:http';
import { text } from 'node:stream/consumers';

import { onTestFinished } from 'vitest';
import { z } from 'zod';

interface LoopbackProvider {
  baseUrl: string;
  requests: { path?: string; headers: IncomingHttpHeaders; body: string }[];
}

/** Starts an HTTP server, until the current test ends, that answers with `response`. With null it never answers. */
export async function startLoopbackProvider(
  response: { status?: number; body: object } | null,
): Promise<LoopbackProvider> {
  const requests: LoopbackProvider['requests'] = [];
  const server = createServer(async (request, reply) => {
    requests.push({ path: request.url, headers: request.headers, body: await text(request).catch(String) });
    if (response)
      reply
        .writeHead(response.status ?? 200, { 'content-type': 'application/json' })
        .end(JSON.stringify(response.body));
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => server.close().closeAllConnections());
  const { port } = z.object({ port: z.number() }).parse(server.address());
  return { baseUrl: `http://127.0.0.1:${port}/v1`, requests };
}
