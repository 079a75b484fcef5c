import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useEffect, useRef, useState, type ComponentRef, type ReactNode } from 'react';
import { ScrollView } from 'react-native';

import {
  createThemedStyles,
  Icon,
  MIN_TARGET_SIZE,
  RADIUS,
  SCREEN_MARGIN,
  Text,
  Touchable,
} from '../../ui/index.ts';
import { TeeMarker } from './tee-marker.tsx';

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
            <TeeMarker teeName={name} />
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
}));
