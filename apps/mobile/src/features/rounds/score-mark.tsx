import { getScoreName } from '@golf/domain/rounds';
import { memo, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { FONT_FAMILIES, Text, useTheme, type ColorName } from '../../ui/index.ts';

const RING_GAP = 2.5;

interface ScoreMarkProps {
  /** Null when the hole is unplayed or picked up. */
  strokes: number | null;
  par: number;
  isPickedUp?: boolean;
  size?: number;
  /** Replaces every color, on a filled ground. */
  color?: ColorName;
}

export function describeScore({ strokes, par, isPickedUp }: ScoreMarkProps): string {
  if (isPickedUp) return 'X, picked up';
  return strokes === null ? 'no score' : `${strokes}, ${getScoreName(strokes - par).toLowerCase()}`;
}

/** A hole score as on paper: circled under par, squared over par, and doubled from two strokes. */
export const ScoreMark = memo(function ScoreMark({
  strokes,
  par,
  isPickedUp = false,
  size = 26,
  color,
}: ScoreMarkProps): ReactNode {
  const { colors } = useTheme();
  const toPar = (strokes ?? par) - par;
  const ringInsets = [0, RING_GAP].slice(0, Math.abs(toPar));
  const scoreColor = toPar < 0 ? 'underPar' : 'text';
  return (
    <View style={[styles.mark, { width: size, height: size }]}>
      {ringInsets.map((inset) => (
        <View
          key={inset}
          style={[
            styles.ring,
            {
              width: size - 2 * inset,
              height: size - 2 * inset,
              borderRadius: toPar < 0 ? size : 5 - inset,
              borderColor: colors[color ?? (toPar < 0 ? 'underPar' : 'textMuted')],
            },
          ]}
        />
      ))}
      <Text
        color={color ?? (strokes === null ? 'textMuted' : scoreColor)}
        maxFontSizeMultiplier={1}
        style={{ fontFamily: FONT_FAMILIES.bold, fontSize: Math.round(size / 2), lineHeight: size }}
      >
        {strokes ?? (isPickedUp ? 'X' : '·')}
      </Text>
    </View>
  );
});

const styles = StyleSheet.create({
  mark: { alignItems: 'center', justifyContent: 'center' },
  ring: { position: 'absolute', borderWidth: 1 },
});
