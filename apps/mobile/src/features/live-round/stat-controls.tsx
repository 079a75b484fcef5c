import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { createThemedStyles, Icon, RADIUS, Row, Text, Touchable } from '../../ui/index.ts';
import { MAX_CONTROL_TEXT_SCALE, SCORING_CONTROL_SIZE } from './layout-metrics.ts';

interface StatSelectorProps<Value> {
  label: string;
  /** `small` fits longer option labels. */
  size?: 'regular' | 'small';
  options: readonly { value: Value; label: string; icon?: LucideIcon; isDisabled?: boolean }[];
  value: NoInfer<Value> | null;
  onChange(value: Value | null): void;
}

/** An optional stat. Pressing the selected option makes it untracked again. */
export function StatSelector<Value extends string | number>({
  label,
  size = 'regular',
  options,
  value,
  onChange,
}: StatSelectorProps<Value>): ReactNode {
  const styles = useStyles();
  const isSmall = size === 'small';
  return (
    <Row gap={0}>
      <Text variant="bodyStrong" maxFontSizeMultiplier={1.1} style={styles.selectorLabel}>
        {label}
      </Text>
      <View role="radiogroup" aria-label={label} style={styles.track}>
        {options.map((option) => {
          const isSelected = option.value === value;
          const color = isSelected ? 'onPrimary' : 'text';
          return (
            <Touchable
              key={option.value}
              role="radio"
              aria-label={option.label}
              aria-checked={isSelected}
              disabled={option.isDisabled}
              hasHaptic
              style={[styles.segment, isSelected && styles.selectedSegment]}
              onPress={() => onChange(isSelected ? null : option.value)}
            >
              {option.icon && <Icon icon={option.icon} size={16} color={color} />}
              <Text
                variant={isSmall ? 'captionStrong' : 'button'}
                color={color}
                numberOfLines={1}
                maxFontSizeMultiplier={isSmall ? 1.05 : MAX_CONTROL_TEXT_SCALE}
              >
                {option.label}
              </Text>
            </Touchable>
          );
        })}
      </View>
    </Row>
  );
}

interface StatTileProps {
  label: string;
  /** Null when untracked. */
  value: string | number | null;
  isPositive?: boolean | null;
  onPress(): void;
}

export function StatTile({ label, value, isPositive, onPress }: StatTileProps): ReactNode {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={`${label}: ${value ?? 'not tracked'}`}
      hasHaptic
      style={[styles.tile, isPositive && styles.positiveTile]}
      onPress={onPress}
    >
      <Text variant="micro" color="textMuted" numberOfLines={1} maxFontSizeMultiplier={1.1}>
        {label}
      </Text>
      <Text variant="button" maxFontSizeMultiplier={MAX_CONTROL_TEXT_SCALE}>
        {value ?? '–'}
      </Text>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => {
  const control = {
    flex: 1,
    minHeight: SCORING_CONTROL_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.control,
  } as const;
  return {
    selectorLabel: { width: 70 },
    track: {
      flex: 1,
      flexDirection: 'row',
      borderRadius: RADIUS.control,
      backgroundColor: colors.surfaceMuted,
    },
    segment: { ...control, flexDirection: 'row', gap: 3 },
    selectedSegment: { backgroundColor: colors.primary },
    tile: { ...control, borderWidth: 1, borderColor: colors.border, backgroundColor: colors.surface },
    positiveTile: { borderColor: colors.tint, backgroundColor: colors.tint },
  };
});
