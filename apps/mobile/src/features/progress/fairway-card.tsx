import { formatCount } from '@golf/domain/primitives';
import { FAIRWAY_RESULTS } from '@golf/domain/rounds';
import { findDominantMissSide, type FairwayCounts } from '@golf/domain/stats';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle, Ellipse, Path } from 'react-native-svg';

import { BallTrack, Card, Column, Flagstick, PineTree, Row, Text, useTheme } from '../../ui/index.ts';

/** The horizontal radius of a zone in which every drive finishes. */
const MAX_ZONE_RADIUS = 54;
const ZONE_Y = 72;
const TEE_Y = 122;

const ZONES = {
  left: { label: 'Left', x: 68 },
  hit: { label: 'Fairway', x: 180 },
  right: { label: 'Right', x: 292 },
};

/** An ellipse centered on `x` whose area is proportional to `fraction`, and the line to it from the tee. */
function LandingZone({ x, fraction }: { x: number; fraction: number }): ReactNode {
  const { ball } = useTheme().sceneColors;
  const radius = MAX_ZONE_RADIUS * Math.sqrt(fraction);
  if (fraction === 0) return null;
  return (
    <>
      <Ellipse
        cx={x}
        cy={ZONE_Y}
        rx={radius}
        ry={radius * 0.42}
        fill={ball}
        fillOpacity={0.35}
        stroke={ball}
        strokeWidth={1.5}
      />
      <BallTrack
        x={x}
        y={ZONE_Y}
        curve={`q${(ZONES.hit.x - x) * 0.8} 0 ${ZONES.hit.x - x} ${TEE_Y - ZONE_Y}`}
        color={ball}
      />
    </>
  );
}

/** Where tee shots finish, seen from the tee. Hidden when fairways are untracked. */
export function FairwayCard({ counts }: { counts: FairwayCounts }): ReactNode {
  const { sceneColors } = useTheme();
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
            <Text variant="micro">{ZONES[result].label}</Text>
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
          <PineTree x={16} y={54} scale={0.95} />
          <PineTree x={40} y={46} scale={0.6} />
          <PineTree x={322} y={46} scale={0.6} />
          <PineTree x={346} y={54} scale={0.95} />
          {FAIRWAY_RESULTS.map((result) => (
            <LandingZone key={result} x={ZONES[result].x} fraction={counts[result] / totalCount} />
          ))}
          <Circle cx={ZONES.hit.x} cy={TEE_Y} r={6} fill={sceneColors.ball} />
        </Svg>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  header: { padding: 16, paddingBottom: 10 },
  drawing: { aspectRatio: 360 / 132 },
});
