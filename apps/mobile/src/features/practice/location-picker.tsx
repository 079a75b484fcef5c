import { PRACTICE_LOCATION_LABELS, PRACTICE_LOCATIONS, type PracticeLocation } from '@golf/domain/skills';
import type { ReactNode } from 'react';

import {
  createThemedStyles,
  Icon,
  PRACTICE_LOCATION_ICONS,
  RADIUS,
  Row,
  Text,
  Touchable,
} from '../../ui/index.ts';

interface LocationPickerProps {
  value: PracticeLocation | null;
  onChange(location: PracticeLocation): void;
}

export function LocationPicker({ value, onChange }: LocationPickerProps): ReactNode {
  const styles = useStyles();
  return (
    <Row role="radiogroup" aria-label="Location" gap={8} align="stretch" canWrap>
      {PRACTICE_LOCATIONS.map((location) => {
        const isSelected = location === value;
        return (
          <Touchable
            key={location}
            role="radio"
            aria-label={PRACTICE_LOCATION_LABELS[location]}
            aria-checked={isSelected}
            hasHaptic
            style={[styles.tile, isSelected && styles.selectedTile]}
            onPress={() => onChange(location)}
          >
            <Icon
              icon={PRACTICE_LOCATION_ICONS[location]}
              size={24}
              color={isSelected ? 'onPrimary' : 'primary'}
            />
            <Text
              variant="captionStrong"
              color={isSelected ? 'onPrimary' : 'text'}
              align="center"
              maxFontSizeMultiplier={1.2}
            >
              {PRACTICE_LOCATION_LABELS[location]}
            </Text>
          </Touchable>
        );
      })}
    </Row>
  );
}

const useStyles = createThemedStyles((colors) => ({
  tile: {
    flexBasis: '30%',
    flexGrow: 1,
    alignItems: 'center',
    gap: 4,
    paddingHorizontal: 2,
    paddingTop: 12,
    paddingBottom: 10,
    borderRadius: RADIUS.control,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selectedTile: { backgroundColor: colors.primary, borderColor: colors.primary },
}));
