import { isDrillEligible, MAX_DRILL_QUERY_LENGTH, searchDrills, type Drill } from '@golf/domain/drills';
import { formatCount } from '@golf/domain/primitives';
import { CATEGORIES, CATEGORY_LABELS, type Category, type PracticeLocation } from '@golf/domain/skills';
import { partition } from 'es-toolkit/array/partition';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import { useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import {
  Button,
  CATEGORY_ICONS,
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
  TextField,
} from '../../ui/index.ts';
import { useActiveLimitations } from '../limitations/use-active-limitations.ts';
import { LocationPicker } from '../practice/location-picker.tsx';
import { useProfile } from '../profile/use-profile.ts';
import { DrillCarousels, DrillGrid } from './drill-gallery.tsx';

interface Filters {
  query: string;
  category: Category | null;
  location: PracticeLocation | null;
  isEligibleOnly: boolean;
}

const NO_FILTERS: Filters = { query: '', category: null, location: null, isEligibleOnly: false };

export function DrillLibraryScreen(): ReactNode {
  const { level } = useProfile();
  const limitations = useActiveLimitations();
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
  }

  function renderGallery(): ReactNode {
    if (drills.length === 0)
      return (
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={SCREEN_CONTENT_STYLE}>
          <EmptyState
            illustration="bunker"
            title="No drills match"
            message="Try a fault, a club or fewer filters."
            actions={[{ label: 'Show all drills', onPress: () => setFilters(NO_FILTERS) }]}
          />
        </ScrollView>
      );
    if (query === '' && category === null)
      return (
        <DrillCarousels drills={drills} onSelectCategory={(value) => updateFilters({ category: value })} />
      );
    // The key scrolls the grid back to the top when the best match changes.
    return <DrillGrid key={drills[0]?.id} drills={drills} />;
  }

  return (
    <Screen
      isScrollable={false}
      header={
        <ScreenHeader
          title={category === null ? 'Drill library' : CATEGORY_LABELS[category]}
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
      {renderGallery()}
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
});
