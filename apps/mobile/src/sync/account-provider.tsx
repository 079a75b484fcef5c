import type { Session } from '@golf/domain/api';
import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';

import { useServices } from '../services/services.ts';
import { AccountContext } from './account-context.ts';
import { openAccount } from './open-account.ts';
import { UploadQueueProvider } from './upload-hooks.tsx';
import { useSyncLifecycle } from './use-sync-lifecycle.ts';

/** Requests outside sync fail at once, so that a screen can show "Needs connection" with a retry. */
const requestOptions = { retry: false, networkMode: 'always', gcTime: 0 } as const;

export function AccountProvider({ session, children }: { session: Session; children: ReactNode }): ReactNode {
  const services = useServices();
  const [account] = useState(() => openAccount(services, session));
  const [queryClient] = useState(
    () => new QueryClient({ defaultOptions: { queries: requestOptions, mutations: requestOptions } }),
  );
  useSyncLifecycle(account);
  return (
    <AccountContext value={account}>
      <QueryClientProvider client={queryClient}>
        <UploadQueueProvider>{children}</UploadQueueProvider>
      </QueryClientProvider>
    </AccountContext>
  );
}
