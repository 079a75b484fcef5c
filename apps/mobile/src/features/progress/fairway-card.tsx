import { formatCount } from '@golf/domain/primitives';
import { FAIRWAY_RESULTS } from '@golf/domain/rounds';
import { findDominantMissSide, type FairwayCounts } from '@golf/domain/stats';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Ellipse, Path } from 'react-native-svg';

import { Card, Column, Flagstick, PineTree, ROUND_LINE, Row, Text, useTheme } from '../../ui/index.ts';

const MAX_TRACER_WIDTH = 14;

/** Each curve starts at the tee. */
const TRACERS = {
  left: { label: 'Left', curve: 'q-52-124-114-44' },
  hit: { label: 'Fairway', curve: 'q-8-98 4-62' },
  right: { label: 'Right', curve: 'q52-124 114-44' },
};

/** Where tee shots finish, seen from the tee. A tracer's width is its share. Hidden when fairways are untracked. */
export function FairwayCard({ counts }: { counts: FairwayCounts }): ReactNode {
  const { colors, sceneColors } = useTheme();
  const totalCount = counts.left + counts.hit + counts.right;
  if (totalCount === 0) return null;
  const missSide = findDominantMissSide(counts);
  return (
    <Card gap={0} style={{ padding: 0, backgroundColor: sceneColors.sky }}>
      <Column gap={2} style={styles.header}>
        <Text role="heading" variant="subheading">
          Off the tee
        </Text>
        <Text variant="caption" color="textMuted">
          {formatCount(totalCount, 'recent drive')}.{missSide && ` Most misses go ${missSide}.`}
        </Text>
      </Column>
      <Row gap={0}>
        {FAIRWAY_RESULTS.map((result) => (
          <Column key={result} accessible flex={1} align="center">
            <Text variant="micro">{TRACERS[result].label}</Text>
            <Text variant="title" color={result === missSide ? 'danger' : 'text'} maxFontSizeMultiplier={1.2}>
              {Math.round((100 * counts[result]) / totalCount)}%
            </Text>
          </Column>
        ))}
      </Row>
      <View aria-hidden style={styles.drawing}>
        <Svg width="100%" height="100%" viewBox="0 0 360 132" preserveAspectRatio="xMidYMax slice">
          <Path d="M0 26q80-16 170 2t190-6v110H0" fill={sceneColors.farHill} />
          <Path d="M0 46q180-20 360 0v86H0" fill={sceneColors.rough} />
          <Path d="M152 38h56q34 30 52 94H100q18-64 52-94" fill={sceneColors.fairway} />
          <Ellipse cx={180} cy={39} rx={26} ry={4} fill={sceneColors.green} />
          <Flagstick x={194} y={39} scale={0.55} />
          <PineTree x={20} y={70} scale={1.1} />
          <PineTree x={44} y={52} scale={0.7} />
          <PineTree x={318} y={52} scale={0.7} />
          <PineTree x={342} y={72} scale={1.15} />
          {FAIRWAY_RESULTS.map((result) => (
            <Path
              key={result}
              d={`M180 120${TRACERS[result].curve}`}
              {...ROUND_LINE}
              stroke={result === 'hit' ? sceneColors.ball : colors.accent}
              strokeWidth={(MAX_TRACER_WIDTH * counts[result]) / totalCount}
            />
          ))}
          <Circle cx={180} cy={120} r={6} fill={sceneColors.ball} />
        </Svg>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  header: { padding: 16, paddingBottom: 10 },
  drawing: { aspectRatio: 360 / 132 },
});
