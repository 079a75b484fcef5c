import {
  getMeasurementTrend,
  isAnalyzed,
  type MeasurementTrend,
  SWING_VIEW_LABELS,
} from '@golf/domain/swings';
import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import {
  Badge,
  ListCard,
  ListRow,
  NotFoundScreen,
  Notice,
  Screen,
  ScreenHeader,
  SectionHeader,
  Text,
  type Tone,
} from '../../../ui/index.ts';
import { useProfile } from '../../profile/use-profile.ts';
import { formatMeasurement, MEASUREMENT_TEXTS } from '../swing-texts.ts';
import { useSwings } from '../use-swings.ts';
import { ComparisonPlayer, type SwingPair } from './comparison-player.tsx';

const TREND_BADGES: Record<MeasurementTrend, { label: string; tone: Tone }> = {
  better: { label: 'Better', tone: 'positive' },
  similar: { label: 'Similar', tone: 'neutral' },
  bothInRange: { label: 'Both in range', tone: 'neutral' },
  worse: { label: 'Worse', tone: 'error' },
};

function MeasurementChanges({ earlier, later }: SwingPair): ReactNode {
  const { distanceUnit } = useProfile();
  const pairs = later.result.measurements.flatMap((after) => {
    const before = earlier.result.measurements.find(({ code }) => code === after.code);
    return before ? [{ code: after.code, before, after }] : [];
  });
  if (pairs.length === 0) return <Notice message="These two clips have no measurement in common." />;

  return (
    <>
      <ListCard>
        {pairs.map(({ code, before, after }) => (
          <ListRow
            key={code}
            title={MEASUREMENT_TEXTS[code].name}
            subtitle={`${formatMeasurement(code, before.value, distanceUnit)} → ${formatMeasurement(code, after.value, distanceUnit)}`}
            trailing={<Badge {...TREND_BADGES[getMeasurementTrend(before, after)]} />}
          />
        ))}
      </ListCard>
      <Text variant="caption" color="textMuted">
        Better means clearly closer to the pros’ range. Small differences can come from the camera.
      </Text>
    </>
  );
}

export function SwingComparisonScreen(): ReactNode {
  const { firstId, secondId } = useLocalSearchParams<{ firstId: string; secondId: string }>();
  const [later, earlier] = useSwings()
    .filter(isAnalyzed)
    .filter(({ id }) => id === firstId || id === secondId);
  if (!later || !earlier) return <NotFoundScreen />;

  return (
    <Screen header={<ScreenHeader title="Compare swings" subtitle={SWING_VIEW_LABELS[later.view]} />}>
      <ComparisonPlayer earlier={earlier} later={later} />
      <SectionHeader title="What changed" />
      <MeasurementChanges earlier={earlier} later={later} />
    </Screen>
  );
}
