import { rm } from 'node:fs/promises';

import type { Endpoint } from '@golf/domain/sync';
import type { FastifyInstance, LightMyRequestResponse } from 'fastify';

import { buildServer } from '../src/build-server.ts';
import { closeDependencies } from '../src/dependencies.ts';
import { createJobContext } from '../src/repositories.ts';
import type { DocumentStore } from '../src/sync/document-store.ts';
import { createTemporaryDatabase } from './temporary-database.ts';
import { getMediaDirectory, openTestDependencies, type TestDependencies } from './test-dependencies.ts';

export interface TestServer extends TestDependencies {
  app: FastifyInstance;
  url: string;
  databaseUrl: string;
  documentStore: DocumentStore;
  callEndpoint(endpoint: Endpoint, body: object, caller?: { token: string }): Promise<LightMyRequestResponse>;
  stop(): Promise<void>;
}

/** Starts the production server on a loopback port, over the existing database at `databaseUrl`. */
export async function startServerInstance(databaseUrl: string): Promise<TestServer> {
  const dependencies = await openTestDependencies(databaseUrl);
  const app = await buildServer(dependencies);
  return {
    ...dependencies,
    app,
    url: await app.listen({ host: '127.0.0.1', port: 0 }),
    databaseUrl,
    documentStore: createJobContext(dependencies).documentStore,
    callEndpoint: ({ path }, body, caller) =>
      app.inject({
        method: 'POST',
        url: path,
        body,
        headers: caller ? { authorization: `Bearer ${caller.token}` } : {},
      }),
    async stop() {
      await app.close();
      await closeDependencies(dependencies);
    },
  };
}

/** Starts the production server over a new database, which `stop` drops. `startWorker(server)` adds the jobs. */
export async function startTestServer(): Promise<TestServer> {
  const temporaryDatabase = await createTemporaryDatabase();
  const server = await startServerInstance(temporaryDatabase.url);
  return {
    ...server,
    async stop() {
      await server.stop();
      await temporaryDatabase.dropDatabase();
      await rm(getMediaDirectory(temporaryDatabase.url), { recursive: true, force: true });
    },
  };
}
