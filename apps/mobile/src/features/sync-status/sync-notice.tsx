import { formatCount } from '@golf/domain/primitives';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import { useState, type ReactNode } from 'react';

import { useAccount } from '../../sync/account-context.ts';
import { useStoreValue, useSyncStatus } from '../../sync/hooks.ts';
import { isAwaitingPush } from '../../sync/outbox.ts';
import { countUnreadableDocuments } from '../../sync/unreadable-documents.ts';
import { Notice } from '../../ui/index.ts';
import { useSession } from '../auth/session.tsx';
import { RejectedChangesSheet } from './rejected-changes-sheet.tsx';
import { isRetryableRejection, ScoreConflictNotice } from './score-conflict-notice.tsx';

interface SyncNoticeProps {
  /** Replaces the general offline sentence. */
  offlineMessage?: string;
}

function ConnectionNotice({ offlineMessage }: SyncNoticeProps): ReactNode {
  const { syncClient } = useAccount();
  const { endSession } = useSession();
  const status = useSyncStatus();
  const pendingCount = useStoreValue((store) =>
    status === 'online' ? 0 : store.getOutbox().filter(isAwaitingPush).length,
  );
  const reassurance =
    pendingCount > 0
      ? `${formatCount(pendingCount, 'change is', 'changes are')} saved on this phone.`
      : 'You’re still signed in.';
  const retryAction = { label: 'Retry', onPress: syncClient.syncNow };

  switch (status) {
    case 'online':
      return null;
    case 'offline':
      return <Notice icon={CloudOff} message={offlineMessage ?? `No signal. ${reassurance}`} />;
    case 'serverError':
      return (
        <Notice icon={CloudOff} message={`We can’t sync right now. ${reassurance}`} action={retryAction} />
      );
    case 'storageFull':
      return (
        <Notice
          tone="error"
          icon={CircleAlert}
          message="Free up some space on this phone to keep syncing."
          action={retryAction}
        />
      );
    case 'unauthorized':
      return (
        <Notice
          tone="warning"
          message="Keep playing. Sign in again afterward to sync your scores."
          action={{ label: 'Sign in', onPress: () => endSession('expired') }}
        />
      );
  }
}

function RejectionNotice(): ReactNode {
  const rejectedCount = useStoreValue((store) => store.getOutbox().filter(isRetryableRejection).length);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  if (rejectedCount === 0) return null;
  return (
    <>
      <Notice
        tone="warning"
        icon={CircleAlert}
        message={`${formatCount(rejectedCount, 'change')} couldn’t be synced.`}
        action={{ label: 'Review', onPress: () => setIsSheetOpen(true) }}
      />
      {isSheetOpen && <RejectedChangesSheet onClose={() => setIsSheetOpen(false)} />}
    </>
  );
}

function UpdateNotice(): ReactNode {
  if (useStoreValue(countUnreadableDocuments) === 0) return null;
  return <Notice icon={CircleAlert} message="Some recent changes need a newer app. Update to see them." />;
}

/** Shows a sync problem or rejected changes, and nothing when all is well. It leads every tab and Live Round. */
export function SyncNotice(props: SyncNoticeProps): ReactNode {
  return (
    <>
      <ConnectionNotice {...props} />
      <ScoreConflictNotice />
      <RejectionNotice />
      <UpdateNotice />
    </>
  );
}
