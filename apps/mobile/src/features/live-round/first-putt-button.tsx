import { formatPuttLength, PUTT_LENGTHS, type PuttLength } from '@golf/domain/rounds';
import { useState, type ReactNode } from 'react';
import { View } from 'react-native';

import { createThemedStyles, RADIUS, Text, Touchable } from '../../ui/index.ts';
import { useProfile } from '../profile/use-profile.ts';
import { SCORING_CONTROL_SIZE } from './layout-metrics.ts';
import { NumberSheet } from './number-sheet.tsx';
import { StatLabel } from './stat-controls.tsx';

interface FirstPuttButtonProps {
  value: PuttLength | null;
  onChange(value: PuttLength | null): void;
}

/** The label of the putts row, as a button that records the first putt's length. It adds no height to the page. */
export function FirstPuttButton({ value, onChange }: FirstPuttButtonProps): ReactNode {
  const styles = useStyles();
  const { distanceUnit } = useProfile();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const valueText = value && formatPuttLength(value, distanceUnit);
  return (
    <>
      <Touchable
        aria-label={valueText ? `Putts: ${valueText} first putt` : 'Putts: length of first putt'}
        hasHaptic
        style={styles.button}
        onPress={() => setIsSheetOpen(true)}
      >
        <StatLabel text="Putts" />
        <View style={[styles.chip, value && styles.filledChip]}>
          <Text variant="micro" numberOfLines={1} maxFontSizeMultiplier={1.1}>
            {valueText ?? '+ Length'}
          </Text>
        </View>
      </Touchable>
      {isSheetOpen && (
        <NumberSheet
          title="First putt length"
          options={PUTT_LENGTHS}
          columnCount={2}
          value={value}
          actions={[{ label: 'Clear', onPress: () => onChange(null) }]}
          formatOption={(puttLength) => formatPuttLength(puttLength, distanceUnit)}
          onSelect={onChange}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  button: { minHeight: SCORING_CONTROL_SIZE, justifyContent: 'center', gap: 3 },
  chip: {
    width: 66,
    alignItems: 'center',
    paddingVertical: 4,
    borderRadius: RADIUS.control,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  filledChip: { borderColor: colors.tint, backgroundColor: colors.tint },
}));
