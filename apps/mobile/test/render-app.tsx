import { membershipType } from '@golf/domain/membership';
import { profileType } from '@golf/domain/profile';
import { buildProfileSettings, USER_ID } from '@golf/domain/test/builders';
import { renderRouter } from 'expo-router/testing-library';

import { ServicesContext } from '../src/services/services.ts';
import { openAccount } from '../src/sync/open-account.ts';
import { createTestServices, TEST_SESSION } from './test-services.ts';

/** Opens a second store over what `services` has on disk, as a restart would. */
export function openStoredAccount(services) {
  return openAccount(services, TEST_SESSION).store;
}

/**
 * Renders the whole app at `url` for an onboarded member.
 * `documents` are `[documentType, document]` pairs, stored as if pulled. Without `fetch` the phone is offline.
 */
export async function renderApp({
  url = '/',
  documents = [],
  services = createTestServices(),
  fetch = undefined,
} = {}) {
  const syncedAt = services.clock.getNow().toISOString();
  openStoredAccount(services).commitChange({
    checkpoint: { cursor: 0, syncEpoch: null, syncedAt },
    serverDocuments: [
      [profileType, { ...buildProfileSettings(), id: USER_ID, createdAt: syncedAt }],
      [
        membershipType,
        { id: USER_ID, plan: 'annual', expiresAt: '2099-01-01T00:00:00.000Z', renewalStatus: 'renewing' },
      ],
      ...documents,
    ].map(([{ name }, document]) => ({ entityType: name, entityId: document.id, document })),
  });
  globalThis.fetch = fetch ?? jest.fn().mockRejectedValue(new TypeError('Network request failed'));
  globalThis.WebSocket = jest.fn(() => ({ close: jest.fn() }));

  const result = await renderRouter(`${__dirname}/../src/app`, {
    initialUrl: url,
    wrapper: ({ children }) => <ServicesContext value={services}>{children}</ServicesContext>,
  });
  return { services, getPathname: () => result.getPathname() };
}
