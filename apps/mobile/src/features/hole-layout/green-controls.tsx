import { HAZARD_KINDS, HAZARD_LABELS, type GreenSide, type HazardKind } from '@golf/domain/strategy';
import Flag from 'lucide-react-native/icons/flag';
import Plus from 'lucide-react-native/icons/plus';
import { useState, type ReactNode } from 'react';

import { Icon, SegmentedControl } from '../../ui/index.ts';
import { DirectionPad } from './direction-pad.tsx';
import { HAZARD_ICONS } from './hazard-controls.tsx';
import type { LayoutControlProps } from './shape-controls.tsx';

const CLOCKWISE_SIDES: GreenSide[] = ['long', 'right', 'short', 'left'];
const KIND_OPTIONS = HAZARD_KINDS.map((value) => ({
  value,
  label: value === 'outOfBounds' ? 'OB' : HAZARD_LABELS[value],
}));

/** A tap on a side of the green sets it to the selected hazard kind, or clears it when it already has one. */
export function GreenControls({ hole, onChange }: LayoutControlProps): ReactNode {
  const { greenHazards } = hole.layout;
  const [selectedKind, setSelectedKind] = useState<HazardKind>('bunker');
  const directions = CLOCKWISE_SIDES.map((side, index) => {
    const kind = greenHazards[side];
    return {
      degrees: index * 90,
      label: `${HAZARD_LABELS[kind ?? selectedKind]} ${side}`,
      icon: kind ? HAZARD_ICONS[kind] : Plus,
      isSelected: kind !== null,
      onPress: () => onChange({ greenHazards: { ...greenHazards, [side]: kind ? null : selectedKind } }),
    };
  });
  const hazardLabels = directions.filter(({ isSelected }) => isSelected).map(({ label }) => label);
  return (
    <>
      <SegmentedControl
        label="Kind of trouble"
        options={KIND_OPTIONS}
        value={selectedKind}
        onChange={(kind) => setSelectedKind(kind)}
      />
      <DirectionPad
        title="Tap where it is"
        caption={hazardLabels.join('\n') || 'As you look at the green from the fairway.'}
        directions={directions}
      >
        <Icon icon={Flag} size={28} color="accent" />
      </DirectionPad>
    </>
  );
}
