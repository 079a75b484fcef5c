import { roundDistance, type DistanceUnit } from '@golf/domain/primitives';
import type { HazardZone, HolePosition, Threat } from '@golf/domain/strategy';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { FONT_FAMILIES, Text } from '../../ui/index.ts';
import { useMapColors } from './map-colors.ts';
import type { LayerProps } from './turf-layers.tsx';

const TAG_SLOT = { width: 90, height: 20 };
/** Keeps a carry's tag clear of the shot line and its label. */
const CARRY_TAG_OFFSET_YARDS = 44;
const BOUNDARY_TAG_OFFSET_YARDS = 18;

interface Tag extends HolePosition {
  text: string;
}

function createTag(zone: HazardZone, teeThreat: Threat | null, unit: DistanceUnit): Tag | null {
  const along = (zone.minAlong + zone.maxAlong) / 2;
  if (zone.kind === 'outOfBounds' && zone.side === 'left')
    return { along, offset: zone.maxOffset - BOUNDARY_TAG_OFFSET_YARDS, text: 'OB' };
  if (zone.kind === 'outOfBounds' && zone.side === 'right')
    return { along, offset: zone.minOffset + BOUNDARY_TAG_OFFSET_YARDS, text: 'OB' };
  if (!zone.isCarry || teeThreat?.side !== zone.side || Math.abs(teeThreat.endYards - zone.maxAlong) >= 1)
    return null;
  return {
    along,
    offset: CARRY_TAG_OFFSET_YARDS,
    text: `Carry ${roundDistance(teeThreat.endYards, unit)}`,
  };
}

/** Names each boundary, and gives the carry that bears on the tee shot. */
export function HazardTags({
  terrain,
  projection,
  teeThreat,
  unit,
}: LayerProps & { teeThreat: Threat | null; unit: DistanceUnit }): ReactNode {
  const colors = useMapColors();
  return terrain.zones.map((zone, index) => {
    const tag = createTag(zone, teeThreat, unit);
    if (!tag) return null;
    const { x, y } = projection.toScreen(tag);
    return (
      <View key={index} style={[styles.slot, { left: x - TAG_SLOT.width / 2, top: y - TAG_SLOT.height / 2 }]}>
        <View style={[styles.tag, { backgroundColor: colors.line }]}>
          <Text variant="micro" color="onAccent" maxFontSizeMultiplier={1} style={styles.text}>
            {tag.text}
          </Text>
        </View>
      </View>
    );
  });
}

const styles = StyleSheet.create({
  slot: { ...TAG_SLOT, position: 'absolute', alignItems: 'center' },
  tag: { paddingHorizontal: 7, paddingVertical: 2, borderRadius: 7 },
  text: { fontFamily: FONT_FAMILIES.bold },
});
