import { PRACTICE_LOCATION_LABELS, PRACTICE_LOCATIONS, type PracticeLocation } from '@golf/domain/skills';
import type { ReactNode } from 'react';

import { LocationPicture, PictureTile, Row } from '../../ui/index.ts';

export const COMPACT_TILE_PROPS = { columnCount: 3, pictureHeight: 44 } as const;

interface LocationPickerProps {
  value: PracticeLocation | null;
  onChange(location: PracticeLocation): void;
}

export function LocationPicker({ value, onChange }: LocationPickerProps): ReactNode {
  return (
    <Row role="radiogroup" aria-label="Location" gap={8} align="stretch" canWrap>
      {PRACTICE_LOCATIONS.map((location) => (
        <PictureTile
          key={location}
          {...COMPACT_TILE_PROPS}
          title={PRACTICE_LOCATION_LABELS[location]}
          picture={<LocationPicture location={location} />}
          isSelected={location === value}
          onPress={() => onChange(location)}
        />
      ))}
    </Row>
  );
}
