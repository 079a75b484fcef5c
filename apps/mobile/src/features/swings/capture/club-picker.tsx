import { SWING_CLUB_LABELS, type SwingClub } from '@golf/domain/swings';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Path, Text as SvgText } from 'react-native-svg';

import {
  Column,
  createThemedStyles,
  FONT_FAMILIES,
  MIN_TARGET_SIZE,
  RADIUS,
  Row,
  Text,
  Touchable,
  useIsShortWindow,
  useTheme,
} from '../../../ui/index.ts';

const CLUB_ROWS: SwingClub[][] = [
  ['driver', 'wood', 'hybrid'],
  ['longIron', 'midIron', 'shortIron', 'wedge'],
];
/** Each outline starts at the hosel, on a 64 by 44 canvas. `stamp` names the usual clubs of the group. */
const CLUB_HEADS: Record<SwingClub, { outline: string; stamp: string }> = {
  driver: { outline: 'M13 24q8-14 26-14 21 0 21 15 0 17-22 17-20 0-25-18', stamp: '1' },
  wood: { outline: 'M14 28q8-10 24-10 19 0 19 11 0 13-20 13-18 0-23-14', stamp: '3–7' },
  hybrid: { outline: 'M14 29q12-6 28-6 13 0 13 8 0 11-19 11-17 0-22-13', stamp: '3–6' },
  longIron: { outline: 'M15 31l37-11q7-1 6 8-1 14-10 14H23q-5 0-8-11', stamp: '2–4' },
  midIron: { outline: 'M15 31l35-15q8-2 8 9-1 17-11 17H23q-5 0-8-11', stamp: '5–7' },
  shortIron: { outline: 'M15 31l33-19q10-3 10 12 0 18-12 18H23q-5 0-8-11', stamp: '8–9' },
  wedge: { outline: 'M15 31l28-22q15-6 15 14 0 19-14 19H23q-5 0-8-11', stamp: 'W' },
};

function ClubHead({ club, isSelected }: { club: SwingClub; isSelected: boolean }): ReactNode {
  const { colors } = useTheme();
  const { outline, stamp } = CLUB_HEADS[club];
  const headColor = isSelected ? colors.primary : colors.textMuted;
  return (
    <View aria-hidden style={{ flexGrow: 1, minHeight: 36, maxHeight: 60 }}>
      <Svg width="100%" height="100%" viewBox="0 0 64 44" style={StyleSheet.absoluteFill}>
        <Path d="M6 2l12 33" stroke={headColor} strokeWidth={3} strokeLinecap="round" />
        <Path d={outline} fill={headColor} />
        <SvgText
          x={39}
          y={37}
          textAnchor="middle"
          fontFamily={FONT_FAMILIES.bold}
          fontSize={10}
          fill={colors.surface}
        >
          {stamp}
        </SvgText>
      </Svg>
    </View>
  );
}

/** Woods above irons. The rows grow into the free height of the screen. */
export function ClubPicker({
  value,
  onChange,
}: {
  value: SwingClub;
  onChange(club: SwingClub): void;
}): ReactNode {
  const styles = useStyles();
  const isShortWindow = useIsShortWindow();
  return (
    <Column role="radiogroup" aria-label="Club" gap={8} style={{ flexGrow: 1, marginTop: 4 }}>
      {CLUB_ROWS.map((clubs, rowIndex) => (
        <Row key={rowIndex} gap={8} align="stretch" style={{ flexGrow: 1 }}>
          {clubs.map((club) => (
            <Touchable
              key={club}
              role="radio"
              aria-label={SWING_CLUB_LABELS[club]}
              aria-checked={club === value}
              hasHaptic
              style={[styles.tile, club === value && styles.selectedTile]}
              onPress={() => onChange(club)}
            >
              {!isShortWindow && <ClubHead club={club} isSelected={club === value} />}
              <Text variant="captionStrong" align="center" maxFontSizeMultiplier={1.3}>
                {SWING_CLUB_LABELS[club]}
              </Text>
            </Touchable>
          ))}
        </Row>
      ))}
    </Column>
  );
}

const useStyles = createThemedStyles((colors) => ({
  tile: {
    flex: 1,
    minHeight: MIN_TARGET_SIZE,
    justifyContent: 'center',
    gap: 6,
    paddingVertical: 8,
    borderRadius: RADIUS.control,
    borderWidth: 1.5,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selectedTile: { borderColor: colors.primary, backgroundColor: colors.tint },
}));
