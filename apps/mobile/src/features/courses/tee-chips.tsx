import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useEffect, useRef, useState, type ComponentRef, type ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import {
  createThemedStyles,
  Icon,
  MIN_TARGET_SIZE,
  RADIUS,
  SCREEN_MARGIN,
  Text,
  Touchable,
} from '../../ui/index.ts';

const MARKER_COLORS: Record<string, string> = {
  black: '#1A1A1A',
  blue: '#2B7FD9',
  white: '#FFFFFF',
  yellow: '#F5D33B',
  gold: '#D2A336',
  red: '#DB4437',
  green: '#2FA563',
  silver: '#B9C0C4',
  orange: '#EE8A2B',
  purple: '#8660D6',
};

interface TeeChipsProps {
  tees: readonly { id: string; name: string; needsCheck?: boolean }[];
  selectedIndex: number;
  /** Follows the last tee. */
  children?: ReactNode;
  onSelect(teeIndex: number): void;
}

/** A scrolling row of tees, each with the color of its marker. */
export function TeeChips({ tees, selectedIndex, children, onSelect }: TeeChipsProps): ReactNode {
  const styles = useStyles();
  const scrollView = useRef<ComponentRef<typeof ScrollView>>(null);
  const [offsetsByIndex, setOffsetsByIndex] = useState<Record<number, number>>({});
  const previousChipOffset = offsetsByIndex[selectedIndex - 1] ?? 0;
  useEffect(() => {
    scrollView.current?.scrollTo({ x: Math.max(0, previousChipOffset - SCREEN_MARGIN) });
  }, [previousChipOffset]);

  return (
    <ScrollView
      ref={scrollView}
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={styles.scrollView}
      contentContainerStyle={styles.content}
    >
      {tees.map(({ id, name, needsCheck }, index) => {
        const isSelected = index === selectedIndex;
        const markerColor = Object.entries(MARKER_COLORS).find(([colorName]) =>
          name.toLowerCase().startsWith(colorName),
        )?.[1];
        return (
          <Touchable
            key={id}
            role="radio"
            aria-checked={isSelected}
            hasHaptic
            style={[styles.chip, isSelected && styles.selectedChip]}
            onLayout={({ nativeEvent: { layout } }) =>
              setOffsetsByIndex((offsets) => ({ ...offsets, [index]: layout.x }))
            }
            onPress={() => onSelect(index)}
          >
            {markerColor && <View style={[styles.marker, { backgroundColor: markerColor }]} />}
            <Text variant="captionStrong">{name}</Text>
            {needsCheck && <Icon icon={TriangleAlert} size={15} color="onWarning" />}
          </Touchable>
        );
      })}
      {children}
    </ScrollView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  scrollView: { flexGrow: 0, marginHorizontal: -SCREEN_MARGIN },
  content: { gap: 8, paddingHorizontal: SCREEN_MARGIN },
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    minHeight: MIN_TARGET_SIZE,
    paddingHorizontal: 14,
    borderRadius: RADIUS.pill,
    borderWidth: 1.5,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selectedChip: { borderColor: colors.primary, backgroundColor: colors.tint },
  marker: { width: 14, height: 14, borderRadius: 7, borderWidth: 1, borderColor: colors.borderStrong },
}));
