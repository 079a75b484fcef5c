import { formatDrillText } from '@golf/domain/drills';
import { parseLessonText, type GlossaryEntry, type Milestone } from '@golf/domain/loops';
import { uniqBy } from 'es-toolkit/array/uniqBy';
import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Card, Column, Divider, Text } from '../../../ui/index.ts';
import { GlossaryChips } from '../../drills/glossary-chips.tsx';
import { useProfile } from '../../profile/use-profile.ts';

/** The lesson of `milestone`. Each golf term opens its definition, from the text or from a full-size chip. */
export function Lesson({ milestone }: { milestone: Milestone }): ReactNode {
  const { distanceUnit } = useProfile();
  const [selectedEntry, setSelectedEntry] = useState<GlossaryEntry | null>(null);
  const sections = milestone.lesson.map(({ heading, text }) => ({
    heading,
    segments: parseLessonText(formatDrillText(text, distanceUnit)),
  }));
  const entries = uniqBy(
    sections.flatMap(({ segments }) => segments.flatMap(({ entry }) => entry ?? [])),
    ({ term }) => term,
  );
  return (
    <Card gap={14}>
      {sections.map(({ heading, segments }) => (
        <Column key={heading} gap={2}>
          <Text role="heading" variant="subheading">
            {heading}
          </Text>
          <Text>
            {segments.map(({ text, entry }, index) =>
              entry ? (
                <Text
                  key={index}
                  role="link"
                  variant="bodyStrong"
                  color="primary"
                  style={styles.term}
                  onPress={() => setSelectedEntry(entry)}
                >
                  {text}
                </Text>
              ) : (
                text
              ),
            )}
          </Text>
        </Column>
      ))}
      <Divider />
      <GlossaryChips entries={entries} selectedEntry={selectedEntry} onSelect={setSelectedEntry} />
    </Card>
  );
}

const styles = StyleSheet.create({
  term: { textDecorationLine: 'underline', textDecorationStyle: 'dotted' },
});
