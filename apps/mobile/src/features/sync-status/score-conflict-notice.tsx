import { setHoleScore } from '@golf/domain/rounds';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';

import { useGuardedWrite, useStoreValue } from '../../sync/hooks.ts';
import type { OutboxEntry } from '../../sync/outbox.ts';
import { Notice } from '../../ui/index.ts';

/** Whether the server refused a score because its player entered their own. A retry would be refused too. */
function isScoreConflict({ mutation, rejection }: OutboxEntry): boolean {
  return mutation.name === setHoleScore.name && rejection?.code === 'conflict';
}

export function isRetryableRejection(entry: OutboxEntry): boolean {
  return entry.rejection !== null && !isScoreConflict(entry);
}

/** Tells a scorer whose value stands, one conflict at a time. */
export function ScoreConflictNotice(): ReactNode {
  const runWrite = useGuardedWrite();
  const message = useStoreValue((store) => store.getOutbox().find(isScoreConflict)?.rejection?.message);
  if (message === undefined) return null;

  function dismissConflict(): void {
    runWrite((store) =>
      store.commitChange({
        removedEntries: store.getOutbox().filter((entry) => entry.rejection?.message === message),
      }),
    );
  }

  return (
    <Notice
      tone="warning"
      icon={Users}
      message={message}
      action={{ label: 'OK', onPress: dismissConflict }}
    />
  );
}
