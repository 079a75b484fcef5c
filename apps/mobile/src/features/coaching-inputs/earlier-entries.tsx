import { describeTag, flattenTags, historyEntryType, type HistoryEntry } from '@golf/domain/history';
import { formatDate } from '@golf/domain/primitives';
import { orderBy } from 'es-toolkit/array/orderBy';
import { router } from 'expo-router';
import NotebookPen from 'lucide-react-native/icons/notebook-pen';
import { memo, useState, type ReactNode } from 'react';

import { useDocuments } from '../../sync/hooks.ts';
import { Button, IconTile, ListCard, ListRow, SectionHeader } from '../../ui/index.ts';
import { CategoryThumbnail } from './tag-row.tsx';

const PAGE_SIZE = 10;

function EntryRow({ entry }: { entry: HistoryEntry }): ReactNode {
  const [category] = entry.categories;
  const labels = flattenTags(entry).map((tag) => describeTag(tag).label);
  const untaggedTitle = entry.text === '' ? 'No words yet' : 'Nothing to fix';
  return (
    <ListRow
      leading={
        category ? <CategoryThumbnail category={category} /> : <IconTile icon={NotebookPen} size={52} />
      }
      title={labels.join(' · ') || untaggedTitle}
      subtitle={formatDate(entry.createdAt, 'long')}
      onPress={() => router.push(`/coaching-inputs/${entry.id}`)}
    />
  );
}

/** The saved entries of `entryType`, newest first. Memoized, because the level meter renders its screen often. */
export const EarlierEntries = memo(function EarlierEntries({
  entryType,
}: {
  entryType: HistoryEntry['type'];
}): ReactNode {
  const entries = useDocuments(historyEntryType).filter(({ type }) => type === entryType);
  const [visibleCount, setVisibleCount] = useState(PAGE_SIZE);
  if (entries.length === 0) return null;
  return (
    <>
      <SectionHeader title="Earlier" />
      <ListCard>
        {orderBy(entries, ['createdAt'], ['desc'])
          .slice(0, visibleCount)
          .map((entry) => (
            <EntryRow key={entry.id} entry={entry} />
          ))}
      </ListCard>
      {entries.length > visibleCount && (
        <Button variant="link" label="Show more" onPress={() => setVisibleCount(visibleCount + PAGE_SIZE)} />
      )}
    </>
  );
});
