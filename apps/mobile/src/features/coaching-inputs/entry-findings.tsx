import { listDrillsForFault } from '@golf/domain/drills';
import { historyEntryType, isFaultCode, type HistoryEntry, type NoteTag } from '@golf/domain/history';
import { FAULTS } from '@golf/domain/skills';
import { maxBy } from 'es-toolkit/array/maxBy';
import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { useDocuments } from '../../sync/hooks.ts';
import { ListCard } from '../../ui/index.ts';
import { DrillRow } from '../drills/drill-row.tsx';
import { useActiveLimitations } from '../limitations/use-active-limitations.ts';
import { useProfile } from '../profile/use-profile.ts';
import { CoachComment } from './coach-comment.tsx';
import { TagRow } from './tag-row.tsx';

function FindingCard({ tag }: { tag: NoteTag }): ReactNode {
  const { level } = useProfile();
  const limitations = useActiveLimitations();
  const [drill] = isFaultCode(tag) ? listDrillsForFault(tag, { level, limitations }) : [];
  return (
    <ListCard>
      <TagRow tag={tag} />
      {drill && (
        <DrillRow
          drill={drill}
          subtitle={`A drill for it · ${drill.minutes} min`}
          onPress={() => router.push(`/drills/${drill.id}`)}
        />
      )}
    </ListCard>
  );
}

/** Names the fault among `tags` that the most `entries` mention. */
function describeRecurrence(tags: readonly NoteTag[], entries: readonly HistoryEntry[]): string {
  const mentions = tags.filter(isFaultCode).map((faultCode) => ({
    label: FAULTS[faultCode].label,
    entryCount: entries.filter(({ faultCodes }) => faultCodes.includes(faultCode)).length,
  }));
  const mostFrequent = maxBy(mentions, ({ entryCount }) => entryCount);
  return mostFrequent && mostFrequent.entryCount > 1
    ? `${mostFrequent.label} came up in ${mostFrequent.entryCount} of your notes and swings.`
    : 'Here is where I’d start.';
}

/** Shows each of a saved entry's `tags` with a drill that suits the golfer's level and injuries. */
export function EntryFindings({ tags }: { tags: readonly NoteTag[] }): ReactNode {
  const entries = useDocuments(historyEntryType);
  if (tags.length === 0)
    return <CoachComment title="Nothing to fix here" message="Edit the note if I missed something." />;
  return (
    <>
      <CoachComment title="What I took from it" message={describeRecurrence(tags, entries)} />
      {tags.map((tag) => (
        <FindingCard key={tag} tag={tag} />
      ))}
    </>
  );
}
