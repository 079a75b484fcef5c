import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Row, useTheme } from '../../ui/index.ts';

/** One segment per entry of `completions`. It fills from the left, whichever steps are complete. */
export function StepBar({
  completions,
  isOnHero = false,
}: {
  completions: readonly boolean[];
  isOnHero?: boolean;
}): ReactNode {
  const { colors } = useTheme();
  const [filledColor, emptyColor] = isOnHero
    ? [colors.accent, colors.heroControl]
    : [colors.primary, colors.border];
  const completedCount = completions.filter(Boolean).length;
  return (
    <Row gap={3} aria-hidden>
      {completions.map((_isComplete, index) => (
        <View
          key={index}
          style={{
            flex: 1,
            height: 6,
            borderRadius: 3,
            backgroundColor: index < completedCount ? filledColor : emptyColor,
          }}
        />
      ))}
    </Row>
  );
}
