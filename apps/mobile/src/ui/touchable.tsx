import type { ReactNode } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';

import { useServices } from '../services/services.ts';

interface TouchableProps extends Omit<PressableProps, 'style' | 'onPress'> {
  style?: StyleProp<ViewStyle>;
  /** Plays the selection haptic, for controls that change a value. */
  hasHaptic?: boolean;
  onPress(): void;
}

/** The base of every control: a button role by default, and visible pressed and disabled states. */
export function Touchable({ style, hasHaptic, onPress, ...pressableProps }: TouchableProps): ReactNode {
  const { haptics } = useServices();
  return (
    <Pressable
      role="button"
      style={({ pressed }) => [
        style,
        pressed && { opacity: 0.75, transform: [{ scale: 0.98 }] },
        pressableProps.disabled && { opacity: 0.4 },
      ]}
      onPress={() => {
        if (hasHaptic) haptics.playSelection();
        onPress();
      }}
      {...pressableProps}
    />
  );
}
