import { formatCount, getItemAt } from '@golf/domain/primitives';
import { CATEGORY_LABELS, type Category } from '@golf/domain/skills';
import { computeVitalitySeries, VITALITY_ROUND_CAP, type VitalityScore } from '@golf/domain/vitality';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import TrendingDown from 'lucide-react-native/icons/trending-down';
import { useMemo, useState, type ReactNode } from 'react';

import { useNow } from '../../services/use-now.ts';
import { Badge, Card, CATEGORY_COLORS, Column, Row, SegmentedControl, Text } from '../../ui/index.ts';
import { useVitality, useVitalityHistory } from '../vitality/use-vitality.ts';
import { ChartReadout } from './chart-readout.tsx';
import { formatChange } from './format-change.ts';
import { formatPastDate } from './format-past-date.ts';
import { TrendChart } from './trend-chart.tsx';

const VITALITY_RANGE = { min: 0, max: 100 };
const PERIODS = [
  { value: 30, label: 'Month' },
  { value: 90, label: '3 months' },
  { value: 365, label: 'Year' },
];

function ProtectionBadge({ value, isFading, protectedDayCount }: VitalityScore): ReactNode {
  if (value === 0) return null;
  if (isFading) return <Badge tone="warning" icon={TrendingDown} label="Fading 0.5 a day" />;
  const duration = protectedDayCount === 0 ? 'today' : formatCount(protectedDayCount, 'day');
  return <Badge tone="positive" icon={ShieldCheck} label={`Protected ${duration}`} />;
}

export function VitalityChartCard({ category }: { category: Category }): ReactNode {
  const vitality = useVitality();
  const steps = useVitalityHistory()[category];
  const now = useNow();
  const [dayCount, setDayCount] = useState(90);
  const [scrubIndex, setScrubIndex] = useState(-1);
  const points = useMemo(() => computeVitalitySeries(steps, now, dayCount), [steps, now, dayCount]);
  const { value } = vitality[category];
  const firstPoint = getItemAt(points, 0);
  const changeText = `${formatChange(value - firstPoint.value)} since ${formatPastDate(new Date(firstPoint.timeMs), now)}`;
  return (
    <Card>
      <Column>
        <Row justify="space-between" canWrap gap={4}>
          <Text role="heading" variant="subheading">
            {CATEGORY_LABELS[category]}
          </Text>
          <ProtectionBadge {...vitality[category]} />
        </Row>
        <ChartReadout
          value={value}
          caption={changeText}
          isPositive={value > firstPoint.value}
          scrubbedPoint={points[scrubIndex]}
          formatValue={String}
        />
      </Column>
      <TrendChart
        label={`${CATEGORY_LABELS[category]} Vitality chart: ${changeText}`}
        points={points}
        color={CATEGORY_COLORS[category]}
        valueRange={VITALITY_RANGE}
        referenceValue={VITALITY_ROUND_CAP}
        referenceLabel={`Rounds take you to ${VITALITY_ROUND_CAP}. Drills go higher.`}
        onScrub={setScrubIndex}
      />
      <SegmentedControl<number>
        label="Period"
        variant="tabs"
        options={PERIODS}
        value={dayCount}
        onChange={setDayCount}
      />
    </Card>
  );
}
