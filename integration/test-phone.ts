import { randomUUID } from 'node:crypto';

import type { Session } from '@golf/domain/api';
import type { Clock } from '@golf/domain/primitives';
import { openAccount, type OpenAccount } from '@golf/mobile/src/sync/open-account.ts';
import { createMemoryAccountStorage } from '@golf/mobile/test/memory-storage.ts';
import { onTestFinished } from 'vitest';

/** Opens the app's real store and sync client. It syncs only on `syncNow`. The same `accountStorage` again is a restart. */
export function openTestPhone(
  server: { url: string; clock: Clock },
  session: Session,
  accountStorage = createMemoryAccountStorage(),
): OpenAccount {
  const phone = openAccount(
    { accountStorage, clock: server.clock, createId: randomUUID, serverUrl: server.url },
    session,
  );
  onTestFinished(phone.syncClient.stop);
  return phone;
}
