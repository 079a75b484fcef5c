import { GREEN_SIDES, type GreenSide } from '@golf/domain/strategy';
import type { ReactNode } from 'react';

import { SegmentedControl } from '../../ui/index.ts';
import { LabeledControl, type LayoutControlProps } from './shape-controls.tsx';

const SIDE_LABELS: Record<GreenSide, string> = {
  left: 'Left of the green',
  right: 'Right of the green',
  short: 'Short of the green',
  long: 'Behind the green',
};

const HAZARD_OPTIONS = [
  { value: 'none', label: 'Clear' },
  { value: 'bunker', label: 'Sand' },
  { value: 'water', label: 'Water' },
  { value: 'trees', label: 'Trees' },
  { value: 'outOfBounds', label: 'OB' },
] as const;

export function GreenControls({ hole, onChange }: LayoutControlProps): ReactNode {
  const { greenHazards } = hole.layout;
  return GREEN_SIDES.map((side) => (
    <LabeledControl key={side} label={SIDE_LABELS[side]}>
      <SegmentedControl
        label={SIDE_LABELS[side]}
        options={HAZARD_OPTIONS}
        value={greenHazards[side] ?? 'none'}
        onChange={(kind) =>
          onChange({ greenHazards: { ...greenHazards, [side]: kind === 'none' ? null : kind } })
        }
      />
    </LabeledControl>
  ));
}
