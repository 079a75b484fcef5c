import { computeParAverages, countScoreBands, type CardHole, type ScoreBand } from '@golf/domain/rounds';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card, Column, Divider, Row, Text, useTheme, type ColorName } from '../../ui/index.ts';

const MAX_BAR_HEIGHT = 48;
const MAX_LABEL_SCALE = 1.2;

const BAND_STYLES: Record<ScoreBand, { label: string; color: ColorName }> = {
  [-1]: { label: 'Birdie+', color: 'underPar' },
  0: { label: 'Par', color: 'primary' },
  1: { label: 'Bogey', color: 'borderStrong' },
  2: { label: 'Double+', color: 'textMuted' },
};

/** How the scored `holes` divide from birdies to doubles, and their average for each par. */
export function ScoringCard({ holes }: { holes: CardHole[] }): ReactNode {
  const { colors } = useTheme();
  const bands = countScoreBands(holes);
  const highestCount = Math.max(...bands.map(({ holeCount }) => holeCount));
  if (highestCount === 0) return null;
  return (
    <Card gap={10}>
      <Row gap={8} align="flex-end">
        {bands.map(({ band, holeCount }) => (
          <Column key={band} accessible flex={1} gap={3}>
            <Text variant="heading" align="center" maxFontSizeMultiplier={MAX_LABEL_SCALE}>
              {holeCount}
            </Text>
            <View
              style={[
                styles.bar,
                {
                  height: (MAX_BAR_HEIGHT * holeCount) / highestCount,
                  backgroundColor: colors[BAND_STYLES[band].color],
                },
              ]}
            />
            <Text variant="caption" color="textMuted" align="center" maxFontSizeMultiplier={MAX_LABEL_SCALE}>
              {BAND_STYLES[band].label}
            </Text>
          </Column>
        ))}
      </Row>
      <Divider />
      <Row justify="space-around" canWrap>
        {computeParAverages(holes).map(({ par, averageStrokes }) => (
          <Text key={par} variant="caption" color="textMuted">
            Par {par} avg <Text variant="bodyStrong">{averageStrokes.toFixed(1)}</Text>
          </Text>
        ))}
      </Row>
    </Card>
  );
}

const styles = StyleSheet.create({ bar: { minHeight: 3, marginHorizontal: 8, borderRadius: 7 } });
