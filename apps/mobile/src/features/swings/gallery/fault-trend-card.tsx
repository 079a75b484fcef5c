import { getItemAt } from '@golf/domain/primitives';
import { FAULTS } from '@golf/domain/skills';
import { REFERENCE_RANGES, SWING_VIEW_LABELS, type FaultTrend } from '@golf/domain/swings';
import { router } from 'expo-router';
import Columns2 from 'lucide-react-native/icons/columns-2';
import type { ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import Svg, { Circle, Path, Rect, Text as SvgText } from 'react-native-svg';

import { Card, COLORS, Column, FONT_FAMILIES, IconButton, ROUND_LINE, Row, Text } from '../../../ui/index.ts';
import { useProfile } from '../../profile/use-profile.ts';
import { formatPastDate } from '../../progress/format-past-date.ts';
import { buildPolyline } from '../player/skeleton-figure.tsx';
import { formatMeasurement, MEASUREMENT_TEXTS } from '../swing-texts.ts';

const CANVAS = { width: 320, height: 104, margin: 8 };
const VERDICT_TITLES: Record<FaultTrend['verdict'], string> = {
  baseline: 'Your starting point',
  better: 'Improving',
  similar: 'No clear change',
  worse: 'Getting worse',
  resolved: 'Now in range',
};

/** The measurements in order, over a band for the professionals' range. `readings` has at least two. */
function TrendChart({ code, readings }: FaultTrend): ReactNode {
  const { accent, danger, onHero } = COLORS.dark;
  const { low, high } = REFERENCE_RANGES[code];
  const { width, height, margin } = CANVAS;
  const values = readings.map(({ value }) => value);
  const minimum = Math.min(low, ...values);
  const maximum = Math.max(high, ...values);
  const getY = (value: number): number =>
    margin + ((maximum - value) / (maximum - minimum)) * (height - 2 * margin);
  const points = readings.map(({ value, swing }, index) => ({
    x: margin + (index / (readings.length - 1)) * (width - 2 * margin),
    y: getY(value),
    isFault: swing.result.faults.some((fault) => fault.code === code),
  }));
  return (
    <View aria-hidden style={{ aspectRatio: width / height }}>
      <Svg width="100%" height="100%" viewBox={`0 0 ${width} ${height}`}>
        <Rect
          y={getY(high)}
          width={width}
          height={getY(low) - getY(high)}
          rx={8}
          fill={accent}
          fillOpacity={0.16}
        />
        <SvgText
          x={width / 2}
          y={getY(low) - 7}
          textAnchor="middle"
          fontFamily={FONT_FAMILIES.semibold}
          fontSize={11}
          fill={accent}
        >
          Pros’ range
        </SvgText>
        <Path d={buildPolyline(points)} {...ROUND_LINE} stroke={onHero} strokeWidth={2} />
        {points.map(({ x, y, isFault }) => (
          <Circle key={x} cx={x} cy={y} r={5.5} fill={isFault ? danger : accent} />
        ))}
      </Svg>
    </View>
  );
}

interface FaultTrendCardProps {
  faultTrend: FaultTrend;
  now: Date;
  style: StyleProp<ViewStyle>;
}

/** Says whether the golfer's latest fault is improving. */
export function FaultTrendCard({ faultTrend, now, style }: FaultTrendCardProps): ReactNode {
  const { distanceUnit } = useProfile();
  const { code, readings, verdict } = faultTrend;
  const first = getItemAt(readings, 0);
  const latest = getItemAt(readings, readings.length - 1);
  const firstValue = formatMeasurement(code, first.value, distanceUnit);
  const hasTrend = verdict !== 'baseline';
  const evidence = hasTrend
    ? `${firstValue} → ${formatMeasurement(code, latest.value, distanceUnit)} over ${readings.length} swings.`
    : `${firstValue}. Practice, then film ${SWING_VIEW_LABELS[first.swing.view].toLowerCase()} again to see it change.`;
  return (
    <Card variant="hero" gap={4} style={style}>
      <Row align="flex-start">
        <Column flex={1} gap={2}>
          <Text variant="overline" color="accent">
            {FAULTS[code].label}
          </Text>
          <Text role="heading" variant="title" color="onHero" maxFontSizeMultiplier={1.2}>
            {VERDICT_TITLES[verdict]}
          </Text>
        </Column>
        {hasTrend && (
          <IconButton
            icon={Columns2}
            variant="onHero"
            label="Compare before and after"
            onPress={() =>
              router.push(`/swings/compare?firstId=${first.swing.id}&secondId=${latest.swing.id}`)
            }
          />
        )}
      </Row>
      <Text variant="caption" color="onHeroMuted">
        {MEASUREMENT_TEXTS[code].name}: {evidence}
      </Text>
      {hasTrend && (
        <Column style={{ marginTop: 6 }}>
          <TrendChart {...faultTrend} />
          <Row justify="space-between">
            {[first, latest].map(({ swing }) => (
              <Text key={swing.id} variant="micro" color="onHeroMuted">
                {formatPastDate(new Date(swing.createdAt), now)}
              </Text>
            ))}
          </Row>
        </Column>
      )}
    </Card>
  );
}
