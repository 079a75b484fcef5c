import { transcribeRecapEndpoint } from '@golf/domain/coach';
import { historyEntryType } from '@golf/domain/history';
import { profileType } from '@golf/domain/profile';
import { buildProfileSettings, USER_ID } from '@golf/domain/test/builders';
import { screen, waitFor } from '@testing-library/react-native';

import { openStoredAccount, renderApp } from '../../../test/render-app.tsx';
import { createTestServices } from '../../../test/test-services.ts';
import { pendingTranscriptsValue } from './pending-transcripts.tsx';

const ENTRY_ID = '00000000-0000-4000-8000-0000000000e1';
const MEDIA_KEY = '00000000-0000-4000-8000-0000000000e2';
const SYNC_EPOCH = '00000000-0000-4000-8000-0000000000e3';
const ENTRY_URL = `/coaching-inputs/${ENTRY_ID}`;

/** Creates a `fetch` whose server has no changes and transcribes every recording as `transcript`. */
function createFakeFetch(transcript: string) {
  const bodiesByPath = {
    '/v1/sync/pull': { syncEpoch: SYNC_EPOCH, cursor: 0, hasMore: false, changes: [] },
    [transcribeRecapEndpoint.path]: { text: transcript },
  };
  return jest.fn(async (url: string) => {
    const body = bodiesByPath[new URL(url).pathname];
    if (!body) throw new TypeError('Network request failed');
    return { status: 200, json: async () => body };
  });
}

/** Launches the app with a saved recap whose recording is uploaded but not transcribed. */
async function launchWithRecap({
  url = '/',
  text = '',
  transcript = 'I shanked one.',
  hasAiConsent = true,
  pendingKeys = [MEDIA_KEY],
} = {}) {
  const services = createTestServices();
  const createdAt = services.clock.getNow().toISOString();
  const fetch = createFakeFetch(transcript);
  const tags = { categories: [], faultCodes: [], absentFaultCodes: [] };
  const entry = {
    id: ENTRY_ID,
    userId: USER_ID,
    type: 'voice',
    text,
    mediaKey: MEDIA_KEY,
    createdAt,
    ...tags,
  };
  const profile = { ...buildProfileSettings({ hasAiConsent }), id: USER_ID, createdAt };
  openStoredAccount(services).setLocalValue(pendingTranscriptsValue, pendingKeys);
  await renderApp({
    url,
    services,
    fetch,
    documents: [
      [profileType, profile],
      [historyEntryType, entry],
    ],
  });
  return {
    readEntry: () => openStoredAccount(services).getDocument(historyEntryType, ENTRY_ID),
    readPendingKeys: () => openStoredAccount(services).getLocalValue(pendingTranscriptsValue),
    countTranscriptions: () =>
      fetch.mock.calls.filter(([requestUrl]) => requestUrl.endsWith(transcribeRecapEndpoint.path)).length,
  };
}

it('tags a pending recap without its screen being opened', async () => {
  const { readEntry } = await launchWithRecap();

  await waitFor(() => expect(readEntry().faultCodes).toEqual(['shank']));
});

it('adds the transcript once while the recap is open', async () => {
  const { readEntry } = await launchWithRecap({ url: ENTRY_URL, text: 'Windy day.' });

  await screen.findByText('Shanks');

  expect(readEntry().text).toBe('Windy day.\nI shanked one.');
});

it('transcribes an opened recap that this phone has not listed as pending', async () => {
  await launchWithRecap({ url: ENTRY_URL, pendingKeys: [] });

  expect(await screen.findByText('“I shanked one.”')).toBeOnTheScreen();
});

it('requests no transcript after consent is withdrawn', async () => {
  const { countTranscriptions } = await launchWithRecap({ url: ENTRY_URL, hasAiConsent: false });

  await screen.findByText(/Outside AI is off/);

  expect(countTranscriptions()).toBe(0);
});

it('stops waiting for the transcript of a silent recording', async () => {
  const { readPendingKeys } = await launchWithRecap({ transcript: '' });

  await waitFor(() => expect(readPendingKeys()).toEqual([]));
});
