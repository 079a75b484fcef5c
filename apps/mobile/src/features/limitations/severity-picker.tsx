import { SEVERE_INJURY_ADVICE } from '@golf/domain/practice';
import { getItemAt } from '@golf/domain/primitives';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import type { ReactNode } from 'react';

import { Column, Notice, SegmentedControl, Text } from '../../ui/index.ts';

const SEVERITY_OPTIONS = [
  { value: 1, label: 'Mild', effect: 'Plans leave out drills that load it.' },
  { value: 2, label: 'Moderate', effect: 'Plans leave it alone and keep everything gentle.' },
  { value: 3, label: 'Severe', effect: 'Plans are rest, mobility and mental work only.' },
];

interface SeverityPickerProps {
  label: string;
  value: number;
  onChange(severity: number): void;
}

/** Chooses a severity from 1 to 3, and says what it does to plans. */
export function SeverityPicker(controlProps: SeverityPickerProps): ReactNode {
  return (
    <Column gap={8}>
      <SegmentedControl options={SEVERITY_OPTIONS} {...controlProps} />
      <Text variant="caption" color="textMuted">
        {getItemAt(SEVERITY_OPTIONS, controlProps.value - 1).effect}
      </Text>
      {controlProps.value === 3 && <Notice tone="warning" icon={HeartPulse} message={SEVERE_INJURY_ADVICE} />}
    </Column>
  );
}
