import {
  DRILL_KIND_LABELS,
  findConflictingLimitations,
  isDrillEligible,
  MAX_DRILL_QUERY_LENGTH,
  searchDrills,
  type ActiveLimitation,
  type Drill,
} from '@golf/domain/drills';
import { formatBodyAreas } from '@golf/domain/practice';
import { formatCount } from '@golf/domain/primitives';
import { CATEGORIES, CATEGORY_LABELS, type Category, type PracticeLocation } from '@golf/domain/skills';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { partition } from 'es-toolkit/array/partition';
import { router } from 'expo-router';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { useRef, useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import {
  Button,
  Card,
  CATEGORY_ICONS,
  CategoryIcon,
  Chip,
  Column,
  EmptyState,
  IconButton,
  ListCard,
  Row,
  Screen,
  SCREEN_CONTENT_STYLE,
  SCREEN_MARGIN,
  ScreenHeader,
  Sheet,
  SwitchRow,
  Text,
  TextField,
} from '../../ui/index.ts';
import { useActiveLimitations } from '../limitations/use-active-limitations.ts';
import { LocationPicker } from '../practice/location-picker.tsx';
import { useProfile } from '../profile/use-profile.ts';
import { DiagramThumbnail } from './diagram/diagram-thumbnail.tsx';

interface Filters {
  query: string;
  category: Category | null;
  location: PracticeLocation | null;
  isEligibleOnly: boolean;
}

const NO_FILTERS: Filters = { query: '', category: null, location: null, isEligibleOnly: false };

function DrillCard({
  drill,
  limitations,
}: {
  drill: Drill;
  limitations: readonly ActiveLimitation[];
}): ReactNode {
  const conflicts = findConflictingLimitations(drill, limitations);
  return (
    <Card gap={8} style={styles.card} onPress={() => router.push(`/drills/${drill.id}`)}>
      <Row gap={12}>
        <DiagramThumbnail diagram={drill.diagram} />
        <Column flex={1} gap={2}>
          <Text variant="bodyStrong">{drill.name}</Text>
          <Row gap={6}>
            <CategoryIcon category={drill.category} size={14} />
            <Text variant="caption" color="textMuted">
              {DRILL_KIND_LABELS[drill.kind]} · {drill.minutes} min
            </Text>
          </Row>
          {conflicts.length > 0 && (
            <Text variant="micro" color="onWarning">
              Not with a sore {formatBodyAreas(conflicts)}
            </Text>
          )}
        </Column>
      </Row>
      <Text variant="caption" color="textMuted">
        {drill.purpose}
      </Text>
    </Card>
  );
}

export function DrillLibraryScreen(): ReactNode {
  const { level } = useProfile();
  const limitations = useActiveLimitations();
  const listRef = useRef<FlashListRef<Drill>>(null);
  const [filters, setFilters] = useState(NO_FILTERS);
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const { query, category, location, isEligibleOnly } = filters;
  const isEligible = (drill: Drill): boolean => isDrillEligible(drill, { level, limitations });
  const matches = searchDrills(query).filter(
    (drill) =>
      (category === null || drill.category === category) &&
      (location === null || drill.locations.includes(location)) &&
      (!isEligibleOnly || isEligible(drill)),
  );
  // A search keeps its order of relevance.
  const drills = query === '' ? partition(matches, isEligible).flat() : matches;
  const hasSheetFilter = location !== null || isEligibleOnly;
  const filterButton = (
    <IconButton
      icon={SlidersHorizontal}
      label={hasSheetFilter ? 'Filters, on' : 'Filters'}
      variant={hasSheetFilter ? 'primary' : 'outline'}
      onPress={() => setIsSheetOpen(true)}
    />
  );

  function updateFilters(changes: Partial<Filters>): void {
    setFilters({ ...filters, ...changes });
    listRef.current?.scrollToTop();
  }

  return (
    <Screen
      isScrollable={false}
      header={
        <ScreenHeader
          title="Drill library"
          subtitle={formatCount(drills.length, 'drill')}
          trailing={filterButton}
        />
      }
    >
      <Column style={styles.search}>
        <TextField
          label="Search drills"
          isLabelHidden
          placeholder="Search: slice, nerves…"
          returnKeyType="search"
          clearButtonMode="while-editing"
          autoCorrect={false}
          maxLength={MAX_DRILL_QUERY_LENGTH}
          value={query}
          onChangeText={(text) => updateFilters({ query: text })}
        />
      </Column>
      <Column role="radiogroup" aria-label="Category">
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.categories}
        >
          <Chip
            role="radio"
            label="All"
            isSelected={category === null}
            onPress={() => updateFilters({ category: null })}
          />
          {CATEGORIES.map((option) => (
            <Chip
              key={option}
              role="radio"
              label={CATEGORY_LABELS[option]}
              icon={CATEGORY_ICONS[option]}
              isSelected={option === category}
              onPress={() => updateFilters({ category: option })}
            />
          ))}
        </ScrollView>
      </Column>
      <FlashList
        ref={listRef}
        data={drills}
        keyExtractor={(drill) => drill.id}
        getItemType={(drill) => drill.diagram.scene}
        renderItem={({ item }) => <DrillCard drill={item} limitations={limitations} />}
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={SCREEN_CONTENT_STYLE}
        ListEmptyComponent={
          <EmptyState
            illustration="bunker"
            title="No drills match"
            message="Try a fault, a club or fewer filters."
            actions={[{ label: 'Show all drills', onPress: () => setFilters(NO_FILTERS) }]}
          />
        }
      />
      <Sheet
        isOpen={isSheetOpen}
        title="Filters"
        onClose={() => setIsSheetOpen(false)}
        footer={
          <Row>
            <Button
              variant="secondary"
              label="Clear"
              onPress={() => updateFilters({ location: null, isEligibleOnly: false })}
            />
            <Button
              label={`Show ${drills.length}`}
              style={{ flex: 1 }}
              onPress={() => setIsSheetOpen(false)}
            />
          </Row>
        }
      >
        <LocationPicker value={location} onChange={(value) => updateFilters({ location: value })} />
        <ListCard>
          <SwitchRow
            title="Only drills that suit me"
            subtitle="For your level and any injuries"
            value={isEligibleOnly}
            onChange={(value) => updateFilters({ isEligibleOnly: value })}
          />
        </ListCard>
      </Sheet>
    </Screen>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: SCREEN_MARGIN },
  categories: { gap: 8, paddingHorizontal: SCREEN_MARGIN, paddingVertical: 10 },
  card: { marginBottom: 10, padding: 12 },
});
