import { randomUUID } from 'node:crypto';
import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import { findDocumentType, pullEndpoint, pushEndpoint } from '@golf/domain/api';
import { keyBy } from 'es-toolkit';
import pg from 'pg';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';

import { createTemporaryDatabase } from '../../test/temporary-database.ts';
import { startServerInstance } from '../../test/test-server.ts';
import { getUserVersion } from '../sync/change-log.ts';

const FIXTURE_DIRECTORY = join(import.meta.dirname, '../../test/released-data');

async function loadDump(databaseUrl, dumpText) {
  const client = new pg.Client(databaseUrl);
  await client.connect();
  await client.query(dumpText).finally(() => client.end());
}

function keyChanges(changes) {
  return keyBy(changes, ({ entityType, entityId }) => `${entityType} ${entityId}`);
}

describe.each(readdirSync(FIXTURE_DIRECTORY))('a database of release %s, once migrated,', (release) => {
  const readFixture = (fileName) => readFileSync(join(FIXTURE_DIRECTORY, release, fileName), 'utf8');
  const { session, checkpoint, appliedMutation } = JSON.parse(readFixture('phone.json'));
  const releasedChanges = readFixture('pulled-changes.jsonl')
    .trim()
    .split('\n')
    .map((line) => JSON.parse(line));
  let database, server, firstPage;

  async function pushMutation(mutation) {
    return (await server.callEndpoint(pushEndpoint, { mutations: [mutation], checkpoint }, session)).json()
      .results[0];
  }

  beforeAll(async () => {
    database = await createTemporaryDatabase();
    await loadDump(database.url, readFixture('database.sql'));
    server = await startServerInstance(database.url);
    firstPage = (await server.callEndpoint(pullEndpoint, { cursor: 0, syncEpoch: null }, session)).json();
  });
  afterAll(async () => {
    await server?.stop();
    await database.dropDatabase();
  });

  it('gives a new phone every value that the release pulled', () => {
    const parsedChanges = firstPage.changes.map((change) => ({
      ...change,
      document: findDocumentType(change.entityType).schema.nullable().parse(change.document),
    }));

    expect(keyChanges(parsedChanges)).toMatchObject(keyChanges(releasedChanges));
  });

  it('keeps the checkpoint of a synced phone', () => {
    expect(firstPage).toMatchObject(checkpoint);
  });

  it('does not apply a recorded mutation again', async () => {
    const { version } = await getUserVersion(server.database, session.userId);

    expect(await pushMutation(appliedMutation)).toMatchObject({ status: 'applied', version });
  });

  it('accepts the next score of a live round', async () => {
    const args = { ...appliedMutation.args, playOrderIndex: 1 };

    expect(await pushMutation({ ...appliedMutation, mutationId: randomUUID(), args })).toMatchObject({
      status: 'applied',
      version: checkpoint.cursor + 1,
    });
  });
});
