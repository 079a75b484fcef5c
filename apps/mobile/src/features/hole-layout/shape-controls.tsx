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
import { chunk } from 'es-toolkit';
import type { ReactNode } from 'react';

import { Column, SegmentedControl, Text } from '../../ui/index.ts';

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

const BEARING_OPTION_ROWS = chunk(
  COMPASS_POINTS.map((label, index) => ({ value: index * DEGREES_PER_COMPASS_POINT, label })),
  4,
);

export interface LayoutControlProps {
  hole: HoleDescription;
  onChange(changes: Partial<HoleLayout>): void;
}

export function LabeledControl({ label, children }: { label: string; children: ReactNode }): ReactNode {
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
      <LabeledControl label="Direction from tee to green">
        {BEARING_OPTION_ROWS.map((options, index) => (
          <SegmentedControl
            key={index}
            label="Direction from tee to green"
            options={options}
            value={layout.bearingDegrees}
            onChange={(degrees) =>
              onChange({ bearingDegrees: degrees === layout.bearingDegrees ? null : degrees })
            }
          />
        ))}
        <Text variant="caption" color="textMuted">
          Tells a headwind from a tailwind. Tap it again if you’re not sure.
        </Text>
      </LabeledControl>
    </>
  );
}
