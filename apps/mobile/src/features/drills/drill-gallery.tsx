import type { Drill } from '@golf/domain/drills';
import { CATEGORIES, CATEGORY_LABELS, type Category } from '@golf/domain/skills';
import { FlashList } from '@shopify/flash-list';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';

import { Column, SCREEN_MARGIN, SectionHeader } from '../../ui/index.ts';
import { DrillTile } from './drill-tile.tsx';

const CAROUSEL_DRILL_COUNT = 6;
const TILE_GAP = 10;

const LIST_PROPS = {
  maintainVisibleContentPosition: { disabled: true },
  keyboardDismissMode: 'on-drag',
  keyboardShouldPersistTaps: 'handled',
} as const;

function openDrill({ id }: Drill): void {
  router.push(`/drills/${id}`);
}

export function DrillGrid({ drills }: { drills: readonly Drill[] }): ReactNode {
  return (
    <FlashList
      {...LIST_PROPS}
      data={drills}
      numColumns={2}
      keyExtractor={(drill) => drill.id}
      getItemType={(drill) => drill.diagram.scene}
      contentContainerStyle={styles.grid}
      renderItem={({ item }) => (
        <DrillTile drill={item} style={styles.gridTile} onPress={() => openDrill(item)} />
      )}
    />
  );
}

interface DrillCarouselsProps {
  drills: readonly Drill[];
  onSelectCategory(category: Category): void;
}

/** The first of `drills` in each category. */
export function DrillCarousels({ drills, onSelectCategory }: DrillCarouselsProps): ReactNode {
  function renderCarousel(category: Category): ReactNode {
    const categoryDrills = drills.filter((drill) => drill.category === category);
    const action = {
      label: `All ${categoryDrills.length}`,
      accessibilityLabel: `All ${categoryDrills.length} ${CATEGORY_LABELS[category]} drills`,
      onPress: () => onSelectCategory(category),
    };
    return (
      <>
        <Column style={styles.header}>
          <SectionHeader title={CATEGORY_LABELS[category]} action={action} />
        </Column>
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.carousel}
        >
          {categoryDrills.slice(0, CAROUSEL_DRILL_COUNT).map((drill) => (
            <DrillTile
              key={drill.id}
              drill={drill}
              style={styles.carouselTile}
              onPress={() => openDrill(drill)}
            />
          ))}
        </ScrollView>
      </>
    );
  }

  return (
    <FlashList
      {...LIST_PROPS}
      data={CATEGORIES.filter((category) => drills.some((drill) => drill.category === category))}
      keyExtractor={(category) => category}
      // One type per category prevents recycling, which would carry a scroll offset into another carousel.
      getItemType={(category) => category}
      renderItem={({ item }) => <Column gap={10}>{renderCarousel(item)}</Column>}
    />
  );
}

const styles = StyleSheet.create({
  grid: { paddingHorizontal: SCREEN_MARGIN - TILE_GAP / 2, paddingBottom: 24 },
  gridTile: { margin: TILE_GAP / 2 },
  header: { paddingHorizontal: SCREEN_MARGIN },
  carousel: { gap: TILE_GAP, paddingHorizontal: SCREEN_MARGIN, paddingBottom: 12 },
  carouselTile: { flexGrow: 0, width: 148 },
});
