import { toRadians } from '@golf/domain/primitives';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import {
  Card,
  Column,
  createThemedStyles,
  Icon,
  MIN_TARGET_SIZE,
  RADIUS,
  Text,
  Touchable,
} from '../../ui/index.ts';

const PAD_SIZE = 168;
const BUTTON_ORBIT_RADIUS = (PAD_SIZE - MIN_TARGET_SIZE) / 2;

interface Direction {
  /** Clockwise from the top. */
  degrees: number;
  label: string;
  /** Drawn instead of `label`. */
  icon?: LucideIcon;
  isSelected: boolean;
  onPress(): void;
}

interface DirectionPadProps {
  title: string;
  caption: string;
  directions: readonly Direction[];
  /** Drawn at the center. */
  children: ReactNode;
}

/** A ring of toggles, beside a description of the selection. */
export function DirectionPad({ title, caption, directions, children }: DirectionPadProps): ReactNode {
  const styles = useStyles();
  return (
    <Card style={styles.card}>
      <View style={styles.pad}>
        <View style={styles.center}>{children}</View>
        {directions.map(({ degrees, label, icon, isSelected, onPress }) => {
          const color = isSelected ? 'onPrimary' : 'text';
          const left = BUTTON_ORBIT_RADIUS * (1 + Math.sin(toRadians(degrees)));
          const top = BUTTON_ORBIT_RADIUS * (1 - Math.cos(toRadians(degrees)));
          return (
            <Touchable
              key={degrees}
              role="checkbox"
              aria-label={label}
              aria-checked={isSelected}
              hasHaptic
              style={[styles.button, isSelected && styles.selectedButton, { left, top }]}
              onPress={onPress}
            >
              {icon ? (
                <Icon icon={icon} color={color} />
              ) : (
                <Text variant="captionStrong" color={color} maxFontSizeMultiplier={1.2}>
                  {label}
                </Text>
              )}
            </Touchable>
          );
        })}
      </View>
      <Column flex={1} gap={4}>
        <Text variant="subheading" maxFontSizeMultiplier={1.2}>
          {title}
        </Text>
        <Text variant="caption" color="textMuted" maxFontSizeMultiplier={1.2}>
          {caption}
        </Text>
      </Column>
    </Card>
  );
}

const CIRCLE = {
  alignItems: 'center',
  justifyContent: 'center',
  aspectRatio: 1,
  borderRadius: RADIUS.pill,
} as const;

const useStyles = createThemedStyles((colors) => ({
  card: { flexDirection: 'row', alignItems: 'center', padding: 12 },
  pad: { ...CIRCLE, width: PAD_SIZE },
  center: { ...CIRCLE, width: 68, backgroundColor: colors.hero },
  button: { ...CIRCLE, position: 'absolute', width: MIN_TARGET_SIZE, backgroundColor: colors.surfaceMuted },
  selectedButton: { backgroundColor: colors.primary },
}));
