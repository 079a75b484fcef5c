import type { Course, TeeSet } from '@golf/domain/courses';
import { getItemAt } from '@golf/domain/primitives';
import type { ReactNode } from 'react';

import { TeeChips } from './tee-chips.tsx';

interface TeePickerProps {
  course: Course;
  teeSetId: string;
  onChange(teeSet: TeeSet): void;
}

export function TeePicker({ course: { teeSets }, teeSetId, onChange }: TeePickerProps): ReactNode {
  return (
    <TeeChips
      tees={teeSets}
      selectedIndex={teeSets.findIndex(({ id }) => id === teeSetId)}
      onSelect={(teeIndex) => onChange(getItemAt(teeSets, teeIndex))}
    />
  );
}
