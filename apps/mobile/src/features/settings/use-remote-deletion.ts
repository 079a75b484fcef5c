import { deletionStatusEndpoint } from '@golf/domain/account';
import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useAccount } from '../../sync/account-context.ts';
import { useSyncStatus } from '../../sync/hooks.ts';
import { useEraseAccount } from './use-erase-account.ts';

/** After a 401, erases this phone's copy if the account was deleted on the web page or another phone. */
export function useRemoteDeletion(): void {
  const { apiClient, userId } = useAccount();
  const eraseAccount = useEraseAccount();
  const isUnauthorized = useSyncStatus() === 'unauthorized';
  const { mutate: eraseIfDeleted } = useMutation({
    async mutationFn() {
      const { isDeleted } = await apiClient.callEndpoint(deletionStatusEndpoint, { userId });
      if (isDeleted) await eraseAccount();
    },
  });
  useEffect(() => {
    if (isUnauthorized) eraseIfDeleted();
  }, [isUnauthorized, eraseIfDeleted]);
}
