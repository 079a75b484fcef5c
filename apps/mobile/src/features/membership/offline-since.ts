import { instantSchema } from '@golf/domain/primitives';
import { useEffect } from 'react';

import { useServices } from '../../services/services.ts';
import { useGuardedWrite, useSyncStatus } from '../../sync/hooks.ts';
import type { LocalStore } from '../../sync/local-store.ts';
import type { LocalValue } from '../../sync/local-values.ts';

const firstSyncFailureValue: LocalValue<string | null> = {
  key: 'firstSyncFailureAt',
  schema: instantSchema.nullable(),
  defaultValue: null,
};

/** Returns the time of the first failed sync since the last successful one, or null when none has failed. */
export function getOfflineSince(store: LocalStore): string | null {
  const failedAt = store.getLocalValue(firstSyncFailureValue);
  return failedAt !== null && failedAt >= (store.getCheckpoint().syncedAt ?? '') ? failedAt : null;
}

/** Records when the server became unreachable, so that a restart does not renew the offline allowance. */
export function useOfflineTracking(): void {
  const { clock } = useServices();
  const runWrite = useGuardedWrite();
  const status = useSyncStatus();
  useEffect(() => {
    if (status === 'online' || status === 'storageFull') return;
    runWrite((store) => {
      if (getOfflineSince(store) === null)
        store.setLocalValue(firstSyncFailureValue, clock.getNow().toISOString());
    });
  }, [status, runWrite, clock]);
}
