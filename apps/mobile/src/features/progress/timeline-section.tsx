import { stageAttemptType } from '@golf/domain/loops';
import { practicePlanType } from '@golf/domain/practice';
import type { TimelineItem } from '@golf/domain/progress';
import { FlashList } from '@shopify/flash-list';
import { router, useLocalSearchParams } from 'expo-router';
import { useMemo, type ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { useDocuments } from '../../sync/hooks.ts';
import { Chip, Column, SCREEN_CONTENT_STYLE, SCREEN_MARGIN } from '../../ui/index.ts';
import { useGolferRecord } from '../diagnosis/use-diagnosis.ts';
import { SyncNotice } from '../sync-status/sync-notice.tsx';
import { NoRoundsState } from './no-rounds-state.tsx';
import { computeTimeline } from './progress-data.ts';
import { TimelineRow } from './timeline-row.tsx';

const FILTERS: { type: TimelineItem['type']; label: string }[] = [
  { type: 'round', label: 'Rounds' },
  { type: 'breakthrough', label: 'Breakthroughs' },
  { type: 'practice', label: 'Practice' },
  { type: 'swing', label: 'Swings' },
  { type: 'voice', label: 'Recaps' },
  { type: 'painPoint', label: 'Pain points' },
  { type: 'lessonNote', label: 'Lessons' },
];

export function TimelineSection(): ReactNode {
  const record = useGolferRecord();
  const plans = useDocuments(practicePlanType);
  const { filter: selectedType } = useLocalSearchParams<{ filter?: string }>();
  const stageAttempts = useDocuments(stageAttemptType);
  const allItems = useMemo(
    () => computeTimeline(record, plans, stageAttempts),
    [record, plans, stageAttempts],
  );
  const filters = FILTERS.filter(({ type }) => allItems.some((item) => item.type === type));
  const activeFilter = filters.find(({ type }) => type === selectedType);
  const items = activeFilter ? allItems.filter((item) => item.type === activeFilter.type) : allItems;

  const header = (
    <Column gap={12}>
      <SyncNotice />
      {filters.length > 1 && (
        <ScrollView
          horizontal
          role="radiogroup"
          aria-label="Show"
          showsHorizontalScrollIndicator={false}
          style={styles.filters}
          contentContainerStyle={styles.filterContent}
        >
          <Chip
            role="radio"
            label="All"
            isSelected={!activeFilter}
            onPress={() => router.setParams({ filter: 'all' })}
          />
          {filters.map(({ type, label }) => (
            <Chip
              key={type}
              role="radio"
              label={label}
              isSelected={type === selectedType}
              onPress={() => router.setParams({ filter: type })}
            />
          ))}
        </ScrollView>
      )}
    </Column>
  );
  return (
    <FlashList
      data={items}
      keyExtractor={(item) => item.id}
      getItemType={(item) => item.type}
      renderItem={({ item, index }) => <TimelineRow item={item} previousItem={items[index - 1]} />}
      contentContainerStyle={styles.content}
      maintainVisibleContentPosition={{ disabled: true }}
      ListHeaderComponent={header}
      ListEmptyComponent={
        <NoRoundsState
          illustration="green"
          title="Your golf story"
          message="Rounds, practice, swings and notes all line up here."
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  content: { ...SCREEN_CONTENT_STYLE, flexGrow: 1 },
  filters: { marginHorizontal: -SCREEN_MARGIN },
  filterContent: { gap: 8, paddingHorizontal: SCREEN_MARGIN },
});
