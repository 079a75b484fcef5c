import type { HoleField } from '@golf/domain/courses';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import Check from 'lucide-react-native/icons/check';
import Delete from 'lucide-react-native/icons/delete';
import type { ReactNode } from 'react';

import { Column, createThemedStyles, Icon, RADIUS, Row, Text, Touchable } from '../../ui/index.ts';
import type { CellEntry } from './use-cell-entry.ts';

const PAR_KEYS = [[3, 4, 5, 6]];
const DIGIT_KEYS = [
  [1, 2, 3, 4, 5],
  [6, 7, 8, 9, 0],
];
const KEY_GAP = 6;

/** Two rows high, so that the photo and the holes stay in view where the system keyboard would cover them. */
export function Keypad({
  field,
  isUncertain,
  entry,
}: {
  field: HoleField;
  isUncertain: boolean;
  entry: CellEntry;
}): ReactNode {
  const styles = useStyles();
  return (
    <Row gap={KEY_GAP} align="stretch" style={styles.keypad}>
      <Column gap={KEY_GAP} flex={5.4}>
        {(field === 'par' ? PAR_KEYS : DIGIT_KEYS).map((digits) => (
          <Row key={digits[0]} gap={KEY_GAP} flex={1} align="stretch">
            {digits.map((digit) => (
              <Touchable
                key={digit}
                hasHaptic
                style={[styles.key, styles.digitKey]}
                onPress={() => entry.typeDigit(digit)}
              >
                <Text variant={field === 'par' ? 'largeTitle' : 'heading'} color="onHero">
                  {digit}
                </Text>
              </Touchable>
            ))}
          </Row>
        ))}
      </Column>
      <Column gap={KEY_GAP} flex={1}>
        <Touchable aria-label="Delete" hasHaptic style={styles.key} onPress={entry.deleteDigit}>
          <Icon icon={Delete} size={22} />
        </Touchable>
        <Touchable
          aria-label={isUncertain ? 'Looks right' : 'Next hole'}
          hasHaptic
          style={[styles.key, styles.confirmKey]}
          onPress={entry.confirmCell}
        >
          <Icon icon={isUncertain ? Check : ArrowRight} size={22} color="onAccent" />
        </Touchable>
      </Column>
    </Row>
  );
}

const useStyles = createThemedStyles((colors) => ({
  keypad: { height: 106 },
  key: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.control,
    backgroundColor: colors.surfaceMuted,
  },
  digitKey: { backgroundColor: colors.hero },
  confirmKey: { backgroundColor: colors.accent },
}));
