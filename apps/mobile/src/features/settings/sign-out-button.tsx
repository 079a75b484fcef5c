import { formatCount } from '@golf/domain/primitives';
import { useMutation } from '@tanstack/react-query';
import LogOut from 'lucide-react-native/icons/log-out';
import { useState, type ReactNode } from 'react';

import { useServices } from '../../services/services.ts';
import { useAccount } from '../../sync/account-context.ts';
import { useStoreValue } from '../../sync/hooks.ts';
import type { LocalStore } from '../../sync/local-store.ts';
import { queuedUploadsValue } from '../../sync/upload-queue.ts';
import { Button, ConfirmSheet } from '../../ui/index.ts';
import { useEraseAccount } from './use-erase-account.ts';

/** Counts what only this phone holds: queued and rejected mutations, and queued uploads. */
function countUnsyncedChanges(store: LocalStore): number {
  const unappliedEntries = store.getOutbox().filter((entry) => entry.appliedVersion === null);
  return unappliedEntries.length + store.getLocalValue(queuedUploadsValue).length;
}

export function SignOutButton(): ReactNode {
  const { authClient } = useServices();
  const { token, syncClient } = useAccount();
  const eraseAccount = useEraseAccount();
  const unsyncedCount = useStoreValue(countUnsyncedChanges);
  const [isConfirming, setIsConfirming] = useState(false);
  // Signing out must work offline, so nothing waits for this. The phone discards the token either way.
  const { mutate: revokeSession } = useMutation({ mutationFn: () => authClient.signOut(token) });

  function openConfirmation(): void {
    void syncClient.syncNow();
    setIsConfirming(true);
  }

  function signOut(): void {
    revokeSession();
    void eraseAccount();
  }

  const sheetText =
    unsyncedCount > 0
      ? {
          title: `${formatCount(unsyncedCount, 'change isn’t', 'changes aren’t')} synced`,
          message:
            'Signing out erases this phone’s copy, so anything not synced is lost. Get a signal first to keep it.',
          confirmLabel: 'Sign out anyway',
        }
      : {
          title: 'Sign out?',
          message: 'Everything is synced. It’s removed from this phone, and comes back when you sign in.',
          confirmLabel: 'Sign out now',
        };

  return (
    <>
      <Button variant="outline" icon={LogOut} label="Sign out" onPress={openConfirmation} />
      <ConfirmSheet
        {...sheetText}
        isOpen={isConfirming}
        cancelLabel="Stay signed in"
        onConfirm={signOut}
        onClose={() => setIsConfirming(false)}
      />
    </>
  );
}
