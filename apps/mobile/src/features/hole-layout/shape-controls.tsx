import {
  COMPASS_POINTS,
  DEGREES_PER_COMPASS_POINT,
  MIN_DOGLEG_HOLE_YARDS,
  type HoleDescription,
  type HoleLayout,
} from '@golf/domain/strategy';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import CornerUpLeft from 'lucide-react-native/icons/corner-up-left';
import CornerUpRight from 'lucide-react-native/icons/corner-up-right';
import Wind from 'lucide-react-native/icons/wind';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Column, Icon, SegmentedControl, Text } from '../../ui/index.ts';
import { DirectionPad } from './direction-pad.tsx';

const DOGLEG_OPTIONS = [
  { value: 'left', label: 'Left', icon: CornerUpLeft },
  { value: 'straight', label: 'Straight', icon: ArrowUp },
  { value: 'right', label: 'Right', icon: CornerUpRight },
] as const;

const WIDTH_OPTIONS = [
  { value: 'narrow', label: 'Narrow' },
  { value: 'average', label: 'Average' },
  { value: 'wide', label: 'Wide' },
] as const;

export interface LayoutControlProps {
  hole: HoleDescription;
  onChange(changes: Partial<HoleLayout>): void;
}

function LabeledControl({ label, children }: { label: string; children: ReactNode }): ReactNode {
  return (
    <Column gap={6}>
      <Text variant="captionStrong" color="textMuted">
        {label}
      </Text>
      {children}
    </Column>
  );
}

export function ShapeControls({
  hole: { par, lengthYards, layout },
  onChange,
}: LayoutControlProps): ReactNode {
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
    <>
      {lengthYards >= MIN_DOGLEG_HOLE_YARDS && (
        <LabeledControl label="Dogleg">
          <SegmentedControl
            label="Dogleg"
            options={DOGLEG_OPTIONS}
            value={layout.dogleg}
            onChange={(dogleg) => onChange({ dogleg })}
          />
        </LabeledControl>
      )}
      {par > 3 && (
        <LabeledControl label="Fairway width">
          <SegmentedControl
            label="Fairway width"
            options={WIDTH_OPTIONS}
            value={layout.width}
            onChange={(width) => onChange({ width })}
          />
        </LabeledControl>
      )}
      <DirectionPad
        title="Which way does it play?"
        caption="Tee to green, for head and tail winds."
        directions={directions}
      >
        <View style={{ transform: [{ rotate: `${layout.bearingDegrees ?? 0}deg` }] }}>
          <Icon icon={layout.bearingDegrees === null ? Wind : ArrowUp} size={32} color="accent" />
        </View>
      </DirectionPad>
    </>
  );
}
