import { readFileSync } from 'node:fs';
import { DatabaseSync } from 'node:sqlite';

import { findDocumentType, findMutation } from '@golf/domain/api';
import { act } from '@testing-library/react-native';
import { sortBy } from 'es-toolkit/array/sortBy';

import { createNodeSqliteStorage } from '../../test/node-sqlite-storage.ts';
import { openStoredAccount, renderApp } from '../../test/render-app.tsx';
import { createTestServices } from '../../test/test-services.ts';
import { drainJournal } from './mutation-journal.ts';
import { isAwaitingPush } from './outbox.ts';
import { countUnreadableDocuments } from './unreadable-documents.ts';

// A failure in this file needs an entry in ROW_MIGRATIONS, never a change to database.sql.
const FIXTURE_DIRECTORY = `${__dirname}/../../test/format-1`;
const LIVE_ROUND_ID = '80b7fe75-2000-4a52-8861-d4d2f39eb6d1';
const STARTED_PLAN_ID = '0d21708e-6d89-46fe-b902-92eae8575b57';

/** `[typeName, documents]` pairs: what release 1.0.0 showed, with the outbox replayed, in `id` order. */
const EXPECTED_DOCUMENTS = readFileSync(`${FIXTURE_DIRECTORY}/expected-documents.jsonl`, 'utf8')
  .trim()
  .split('\n')
  .map((line) => JSON.parse(line));

const IDLE_WATCH_BRIDGE = {
  publishContext: jest.fn(),
  subscribeToMessages: () => jest.fn(),
  subscribeToStatusChanges: () => jest.fn(),
};

function loadFixture() {
  const database = new DatabaseSync(':memory:');
  database.exec(readFileSync(`${FIXTURE_DIRECTORY}/database.sql`, 'utf8'));
  const rowStorage = createNodeSqliteStorage(database);
  const services = { ...createTestServices(), accountStorage: { openRowStorage: () => rowStorage } };
  return { services, rowStorage, store: openStoredAccount(services) };
}

describe.each(EXPECTED_DOCUMENTS)('%s', (typeName, expectedDocuments) => {
  const documentType = findDocumentType(typeName);

  it('keeps every field', () => {
    const documents = loadFixture().store.getDocuments(documentType);

    expect(sortBy(documents, ['id'])).toMatchObject(expectedDocuments);
  });

  // Stored documents are not parsed when read, so a default in the schema does not replace a migration.
  it('matches the current schema without defaults', () => {
    const documents = loadFixture().store.getDocuments(documentType);

    expect(documents.map((document) => documentType.schema.parse(document))).toEqual(documents);
  });
});

it('keeps every queued mutation', () => {
  expect(loadFixture().store.getOutbox().filter(isAwaitingPush)).toHaveLength(56);
});

it('has only queued mutations that match their current schemas', () => {
  const mutations = loadFixture()
    .store.getOutbox()
    .map((entry) => entry.mutation);

  const parsedMutations = mutations.map((mutation) => ({
    ...mutation,
    args: findMutation(mutation.name).argsSchema.parse(mutation.args),
  }));

  expect(parsedMutations).toEqual(mutations);
});

it('keeps a rejected mutation', () => {
  const rejectedEntries = loadFixture()
    .store.getOutbox()
    .filter((entry) => entry.rejection);

  expect(rejectedEntries).toMatchObject([
    { mutation: { name: 'endLimitation' }, rejection: { code: 'notFound' } },
  ]);
});

it('keeps the journal', () => {
  const { store, services } = loadFixture();

  const { entries } = drainJournal(store.rows, services.clock.getNow());

  expect(entries).toMatchObject([{ mutation: { name: 'setHoleScore', args: { changes: { strokes: 5 } } } }]);
});

it('keeps an unreadable document', () => {
  expect(countUnreadableDocuments(loadFixture().store)).toBe(1);
});

it('keeps the checkpoint', () => {
  expect(loadFixture().store.getCheckpoint()).toMatchObject({
    cursor: 36,
    syncedAt: '2026-05-14T12:00:00.000Z',
  });
});

it.each([
  ['/coach', ['coachProviderNames', 'unansweredCoachQuestions']],
  [`/plans/${STARTED_PLAN_ID}/session`, ['drillAttempts']],
  ['/practice', ['firstSyncFailureAt', 'localReminders', 'pushReminders', 'watchRoundId']],
  ['/rules/daily', ['isReminderOfferAnswered']],
  [`/rounds/${LIVE_ROUND_ID}`, ['acknowledgedWatchEditIds', `currentHole:${LIVE_ROUND_ID}`]],
  ['/swings/new', ['lastSwingSetup', 'queuedUploads']],
])('parses the local values of %s', async (url, expectedKeys) => {
  const { services, rowStorage } = loadFixture();
  const readRows = jest.spyOn(rowStorage, 'readRows');
  services.notifications.getPermission.mockResolvedValue('granted');

  await renderApp({ services: { ...services, watchBridge: IDLE_WATCH_BRIDGE }, url });
  await act(() => jest.advanceTimersByTimeAsync(5000));

  expect(services.analytics.captureException).not.toHaveBeenCalled();
  for (const id of expectedKeys) expect(readRows).toHaveBeenCalledWith({ table: 'localValues', id });
});
