import { getItemAt } from '@golf/domain/primitives';
import { CLUBS, type HolePlan } from '@golf/domain/strategy';
import type { ReactNode } from 'react';
import { FlatList, StyleSheet } from 'react-native';

import { Card, Column, SCREEN_MARGIN, Text } from '../../ui/index.ts';
import { HoleMap } from '../hole-map/hole-map.tsx';

const MAP_SIZE = { width: 106, height: 150 };

/** A row of drawn holes that runs to the edges of the screen. */
export function HoleCarousel({
  holes,
  onSelect,
}: {
  holes: readonly HolePlan[];
  onSelect(playOrderIndex: number): void;
}): ReactNode {
  return (
    <FlatList
      data={holes}
      horizontal
      showsHorizontalScrollIndicator={false}
      initialNumToRender={4}
      windowSize={3}
      style={styles.list}
      contentContainerStyle={styles.content}
      renderItem={({ item: hole, index }) => {
        const { label, shortLabel = label } = CLUBS[getItemAt(hole.shots, 0).clubId];
        return (
          <Card gap={0} style={styles.card} onPress={() => onSelect(index)}>
            <HoleMap hole={hole} {...MAP_SIZE} />
            <Column style={styles.caption}>
              <Text variant="bodyStrong" numberOfLines={1} maxFontSizeMultiplier={1.3}>
                Hole {hole.holeNumber}
              </Text>
              <Text variant="micro" color="textMuted" numberOfLines={1} maxFontSizeMultiplier={1}>
                Par {hole.par} · {shortLabel}
              </Text>
            </Column>
          </Card>
        );
      }}
    />
  );
}

const styles = StyleSheet.create({
  list: { flexGrow: 0, marginHorizontal: -SCREEN_MARGIN },
  content: { gap: 8, paddingHorizontal: SCREEN_MARGIN },
  card: { padding: 0, borderRadius: 18 },
  caption: { width: MAP_SIZE.width, paddingLeft: 10, paddingTop: 6, paddingBottom: 9 },
});
