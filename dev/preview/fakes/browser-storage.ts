import { sessionSchema } from '@golf/domain/api';
import type { LinkStorage } from '@golf/mobile/src/services/link-storage.ts';
import type { AccountStorage, SessionStorage } from '@golf/mobile/src/services/storage.ts';
import { applyRowChanges, listRows, type RowsByKey } from '@golf/mobile/test/memory-storage.ts';

function readAccountRows(userId: string): RowsByKey {
  return JSON.parse(localStorage.getItem(userId) ?? '{}');
}

/** One localStorage item per account, so each write is atomic. */
export const browserAccountStorage: AccountStorage = {
  openRowStorage: (userId) => ({
    readRows: (filter) => listRows(readAccountRows(userId), filter),
    writeRows: (changes) =>
      localStorage.setItem(userId, JSON.stringify(applyRowChanges(readAccountRows(userId), changes))),
  }),
  deleteRowStorage: (userId) => localStorage.removeItem(userId),
};

export const browserSessionStorage: SessionStorage = {
  readSession: () => sessionSchema.nullable().parse(JSON.parse(localStorage.getItem('session') ?? 'null')),
  writeSession: (session) => localStorage.setItem('session', JSON.stringify(session)),
};

/** Treats an address with a query as the link that launched the app. */
export function createBrowserLinkStorage(): LinkStorage {
  if (location.search) localStorage.setItem('latestLink', location.href);
  return {
    readLatestLink: () => localStorage.getItem('latestLink'),
    clearLatestLink: () => localStorage.removeItem('latestLink'),
  };
}
