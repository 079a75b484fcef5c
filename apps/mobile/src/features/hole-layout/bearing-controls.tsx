import { COMPASS_POINTS, DEGREES_PER_COMPASS_POINT } from '@golf/domain/strategy';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import Wind from 'lucide-react-native/icons/wind';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from '../../ui/index.ts';
import { DirectionPad } from './direction-pad.tsx';
import type { LayoutControlProps } from './shape-controls.tsx';

export function BearingControls({ hole: { layout }, onChange }: LayoutControlProps): ReactNode {
  const directions = COMPASS_POINTS.map((label, index) => {
    const degrees = index * DEGREES_PER_COMPASS_POINT;
    const isSelected = degrees === layout.bearingDegrees;
    return {
      degrees,
      label,
      isSelected,
      onPress: () => onChange({ bearingDegrees: isSelected ? null : degrees }),
    };
  });
  return (
    <DirectionPad
      title="Which way does it play?"
      caption="Tee to green, for head and tail winds."
      directions={directions}
    >
      <View style={{ transform: [{ rotate: `${layout.bearingDegrees ?? 0}deg` }] }}>
        <Icon icon={layout.bearingDegrees === null ? Wind : ArrowUp} size={32} color="accent" />
      </View>
    </DirectionPad>
  );
}
