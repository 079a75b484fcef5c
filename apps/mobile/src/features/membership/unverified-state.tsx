import type { ReactNode } from 'react';

import { useAccount } from '../../sync/account-context.ts';
import { OfflineState } from '../../ui/index.ts';

export function UnverifiedState(): ReactNode {
  return (
    <OfflineState
      message="It’s been over three days since we could check your membership. Connect once to add more. Everything you saved is still here."
      onRetry={useAccount().syncClient.syncNow}
    />
  );
}
