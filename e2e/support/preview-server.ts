import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { createTemporaryDatabase } from '@golf/server/test/temporary-database';
import sirv from 'sirv';

import { buildDevServer, type DevServer } from '../../dev/server/dev-server.ts';
import { ROOT_DIRECTORY } from '../../dev/server/expo-process.ts';

export interface PreviewServer extends DevServer {
  url: string;
}

/** Starts the development server on a temporary database, and serves the exported preview from it. */
export async function startPreviewServer(): Promise<PreviewServer> {
  const temporaryDatabase = await createTemporaryDatabase();
  const dataDirectory = await mkdtemp(join(tmpdir(), 'golf-data-'));
  const server = await buildDevServer({ databaseUrl: temporaryDatabase.url, dataDirectory });
  const servePreview = sirv(join(ROOT_DIRECTORY, 'dev/preview/dist'), { single: true, dev: true });
  server.app.get('/*', { helmet: false }, (request, reply) => servePreview(request.raw, reply.hijack().raw));
  return {
    ...server,
    url: await server.app.listen({ host: '127.0.0.1', port: 0 }),
    async stop() {
      await server.stop();
      await temporaryDatabase.dropDatabase();
      await rm(dataDirectory, { recursive: true });
    },
  };
}
