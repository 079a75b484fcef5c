import { PRACTICE_LOCATION_LABELS, PRACTICE_LOCATIONS, type PracticeLocation } from '@golf/domain/skills';
import type { ReactNode } from 'react';

import { Chip, PRACTICE_LOCATION_ICONS, Row } from '../../ui/index.ts';

interface LocationChipsProps {
  value: PracticeLocation | null;
  onChange(location: PracticeLocation): void;
}

export function LocationChips({ value, onChange }: LocationChipsProps): ReactNode {
  return (
    <Row role="radiogroup" aria-label="Location" gap={8} canWrap>
      {PRACTICE_LOCATIONS.map((location) => (
        <Chip
          key={location}
          role="radio"
          label={PRACTICE_LOCATION_LABELS[location]}
          icon={PRACTICE_LOCATION_ICONS[location]}
          isSelected={location === value}
          onPress={() => onChange(location)}
        />
      ))}
    </Row>
  );
}
