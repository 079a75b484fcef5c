import { CATEGORY_LABELS } from '@golf/domain/skills';
import { roundStrokesLost, SHOT_CATEGORIES, type StrokesLost } from '@golf/domain/stats';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Column, createThemedStyles, Divider, Row, Text } from '../../ui/index.ts';
import { formatChange } from '../progress/format-change.ts';

/** Keeps a small gap from filling the chart. */
const MIN_AXIS_STROKES = 1;

function describeLoss(label: string, loss: number): string {
  return `${label}: ${Math.abs(loss).toFixed(1)} shots ${loss > 0 ? 'lost' : 'gained'}`;
}

/** Diverging bars in the strokes-gained convention: losses are negative and extend to the left. */
export function StrokesLostBars({ strokesLost }: { strokesLost: StrokesLost }): ReactNode {
  const styles = useStyles();
  const { byCategory, scoringGap } = roundStrokesLost(strokesLost);
  const losses = Object.values(byCategory);
  const maxLoss = Math.max(MIN_AXIS_STROKES, ...losses);
  const maxGain = -Math.min(-MIN_AXIS_STROKES, ...losses);
  const toPercent = (strokes: number): `${number}%` => `${(100 * strokes) / (maxLoss + maxGain)}%`;
  return (
    <Column gap={8}>
      <Column>
        {SHOT_CATEGORIES.map((category) => {
          const loss = byCategory[category];
          return (
            <Row
              key={category}
              accessible
              role="img"
              aria-label={describeLoss(CATEGORY_LABELS[category], loss)}
            >
              <Text variant="captionStrong" style={styles.label}>
                {CATEGORY_LABELS[category]}
              </Text>
              <View style={styles.track}>
                <View style={[styles.axis, { left: toPercent(maxLoss) }]} />
                <View
                  style={[
                    loss > 0 ? styles.lossBar : styles.gainBar,
                    { left: toPercent(maxLoss - Math.max(0, loss)), width: toPercent(Math.abs(loss)) },
                  ]}
                />
              </View>
              <Text
                variant="bodyStrong"
                align="right"
                isTabular
                maxFontSizeMultiplier={1.2}
                style={styles.value}
              >
                {formatChange(-loss)}
              </Text>
            </Row>
          );
        })}
      </Column>
      <Divider />
      <Row justify="space-between" accessible role="img" aria-label={describeLoss('Total', scoringGap)}>
        <Text variant="captionStrong" color="textMuted">
          Total {scoringGap > 0 ? 'lost' : 'gained'}
        </Text>
        <Text variant="bodyStrong" isTabular>
          {formatChange(-scoringGap)}
        </Text>
      </Row>
    </Column>
  );
}

const useStyles = createThemedStyles((colors) => ({
  label: { width: '34%' },
  value: { width: 54 },
  track: { flex: 1, alignSelf: 'stretch', minHeight: 30, justifyContent: 'center' },
  axis: { position: 'absolute', top: 0, bottom: 0, width: 1, backgroundColor: colors.borderStrong },
  lossBar: {
    height: 14,
    borderTopLeftRadius: 5,
    borderBottomLeftRadius: 5,
    backgroundColor: colors.underPar,
  },
  gainBar: {
    height: 14,
    borderTopRightRadius: 5,
    borderBottomRightRadius: 5,
    backgroundColor: colors.positive,
  },
}));
