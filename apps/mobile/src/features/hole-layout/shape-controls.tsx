import { MIN_DOGLEG_HOLE_YARDS, type HoleDescription, type HoleLayout } from '@golf/domain/strategy';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import CornerUpLeft from 'lucide-react-native/icons/corner-up-left';
import CornerUpRight from 'lucide-react-native/icons/corner-up-right';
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

/** A short par 3 has neither a fairway nor room for a dogleg. */
export function hasShapeControls({ par, lengthYards }: HoleDescription): boolean {
  return par > 3 || lengthYards >= MIN_DOGLEG_HOLE_YARDS;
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
    </>
  );
}
