import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from './icon.tsx';
import { Text } from './text.tsx';
import { createThemedStyles } from './theme.ts';
import { MIN_TARGET_SIZE, RADIUS } from './tokens.ts';
import { Touchable } from './touchable.tsx';

interface SegmentedControlProps<Value> {
  /** Names the group for screen readers. */
  label: string;
  options: readonly { value: Value; label: string; icon?: LucideIcon }[];
  value: NoInfer<Value> | null;
  /** `tabs` switches a view; `input` enters a value, and marks it more strongly. */
  variant?: 'tabs' | 'input';
  segmentHeight?: number;
  onChange(value: Value): void;
}

export function SegmentedControl<const Value extends string | number | boolean>({
  label,
  options,
  value,
  variant = 'input',
  segmentHeight = MIN_TARGET_SIZE,
  onChange,
}: SegmentedControlProps<Value>): ReactNode {
  const styles = useStyles();
  const selectedColor = variant === 'input' ? 'onPrimary' : 'text';
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map((option) => {
        const isSelected = option.value === value;
        const color = isSelected ? selectedColor : 'textMuted';
        return (
          <Touchable
            key={String(option.value)}
            role="radio"
            aria-label={option.label}
            aria-checked={isSelected}
            hasHaptic
            style={[styles.segment, { minHeight: segmentHeight }, isSelected && styles[variant]]}
            onPress={() => onChange(option.value)}
          >
            {option.icon && <Icon icon={option.icon} size={16} color={color} />}
            <Text
              variant="bodyStrong"
              color={color}
              align="center"
              maxFontSizeMultiplier={1.3}
              style={variant === 'tabs' && styles.tabText}
            >
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  track: {
    flexDirection: 'row',
    padding: 3,
    borderRadius: RADIUS.control,
    backgroundColor: colors.surfaceMuted,
  },
  segment: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 4,
    paddingHorizontal: 4,
    borderRadius: RADIUS.control - 3,
  },
  input: { backgroundColor: colors.primary },
  tabs: { backgroundColor: colors.surfaceRaised, boxShadow: '0 1px 3px #00000022' },
  tabText: { fontSize: 14 },
}));
