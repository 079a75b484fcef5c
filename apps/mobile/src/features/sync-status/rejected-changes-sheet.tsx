import { findDocumentType } from '@golf/domain/api';
import { formatCount, formatDate, getItemAt } from '@golf/domain/primitives';
import { roundType } from '@golf/domain/rounds';
import { groupBy } from 'es-toolkit/array/groupBy';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import { useState, type ReactNode } from 'react';

import { useServices } from '../../services/services.ts';
import { serializeDocumentKey } from '../../sync/document-views.ts';
import { useDocument, useGuardedWrite, useStoreValue } from '../../sync/hooks.ts';
import type { OutboxEntry } from '../../sync/outbox.ts';
import { retryRejectedEntries } from '../../sync/server-changes.ts';
import { Button, Card, Column, IconTile, Row, Sheet, Text } from '../../ui/index.ts';
import { isRetryableRejection } from './score-conflict-notice.tsx';

/** The rejected `entries` of one document. The first has the cause; later ones usually follow from it. */
function RejectedDocumentCard({
  entries,
  onResolved,
}: {
  entries: OutboxEntry[];
  onResolved(): void;
}): ReactNode {
  const { createId } = useServices();
  const runWrite = useGuardedWrite();
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  const { entityType, entityId, rejection, mutation } = getItemAt(entries, 0);
  const courseName = useDocument(roundType, entityId)?.course.name;

  function retryEntries(): void {
    if (runWrite((store) => retryRejectedEntries(store, entries, createId))) onResolved();
  }

  function discardEntries(): void {
    if (runWrite((store) => store.commitChange({ removedEntries: entries }))) onResolved();
  }

  return (
    <Card>
      <Row gap={12}>
        <IconTile icon={CloudOff} color="onWarning" backgroundColor="warning" />
        <Column flex={1}>
          <Text variant="subheading">
            {courseName ? `Round at ${courseName}` : findDocumentType(entityType)?.label}
          </Text>
          <Text variant="caption" color="textMuted">
            {formatCount(entries.length, 'change')} · {formatDate(mutation.occurredAt, 'shortWithTime')}
          </Text>
        </Column>
      </Row>
      <Text>{rejection?.message}</Text>
      <Row canWrap>
        {isConfirmingDiscard ? (
          <Button variant="danger" size="small" label="Discard for good" onPress={discardEntries} />
        ) : (
          <Button
            variant="secondary"
            size="small"
            label="Discard"
            onPress={() => setIsConfirmingDiscard(true)}
          />
        )}
        <Button size="small" label="Retry" style={{ flexGrow: 1 }} onPress={retryEntries} />
      </Row>
    </Card>
  );
}

export function RejectedChangesSheet({ onClose }: { onClose(): void }): ReactNode {
  const rejectedEntries = useStoreValue((store) => store.getOutbox()).filter(isRetryableRejection);
  const groups = Object.entries(groupBy(rejectedEntries, serializeDocumentKey));
  return (
    <Sheet isOpen title="Not synced" onClose={onClose}>
      <Text color="textMuted">Kept on this phone until you retry or discard.</Text>
      {groups.map(([key, entries]) => (
        <RejectedDocumentCard
          key={key}
          entries={entries}
          onResolved={() => groups.length === 1 && onClose()}
        />
      ))}
    </Sheet>
  );
}
