import type { Drill } from '@golf/domain/drills';
import { findGlossaryEntries, type GlossaryEntry } from '@golf/domain/loops';
import { upperFirst } from 'es-toolkit/string/upperFirst';
import { useState, type ReactNode } from 'react';

import { Chip, Column, Row, Sheet, Text } from '../../ui/index.ts';
import { useProfile } from '../profile/use-profile.ts';

interface GlossaryChipsProps {
  entries: readonly GlossaryEntry[];
  /** The entry whose definition is open. */
  selectedEntry: GlossaryEntry | null;
  onSelect(entry: GlossaryEntry | null): void;
}

export function GlossaryChips({ entries, selectedEntry, onSelect }: GlossaryChipsProps): ReactNode {
  if (entries.length === 0) return null;
  return (
    <Column gap={8}>
      <Text variant="overline" color="textMuted">
        New words? Tap one
      </Text>
      <Row canWrap gap={6}>
        {entries.map((entry) => (
          <Chip key={entry.term} label={upperFirst(entry.term)} onPress={() => onSelect(entry)} />
        ))}
      </Row>
      {selectedEntry && (
        <Sheet isOpen title={upperFirst(selectedEntry.term)} onClose={() => onSelect(null)}>
          <Text>{selectedEntry.definition}</Text>
        </Sheet>
      )}
    </Column>
  );
}

/** Explains the golf terms in the steps of `drill` to a beginner. */
export function DrillGlossary({ drill }: { drill: Drill }): ReactNode {
  const [selectedEntry, setSelectedEntry] = useState<GlossaryEntry | null>(null);
  const entries =
    useProfile().level === 'beginner'
      ? findGlossaryEntries([...drill.steps, drill.measure?.label].join(' '))
      : [];
  return <GlossaryChips entries={entries} selectedEntry={selectedEntry} onSelect={setSelectedEntry} />;
}
