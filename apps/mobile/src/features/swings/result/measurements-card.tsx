import {
  type Measurement,
  type MeasurementRating,
  rateMeasurement,
  REFERENCE_RANGES,
  type SwingResult,
} from '@golf/domain/swings';
import { uniq } from 'es-toolkit/array/uniq';
import { clamp } from 'es-toolkit/math/clamp';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import {
  type ColorName,
  Column,
  createThemedStyles,
  ListCard,
  ListRow,
  RADIUS,
  Row,
  Text,
  useTheme,
} from '../../../ui/index.ts';
import { useProfile } from '../../profile/use-profile.ts';
import { FILMING_ADVICE, formatMeasurement, MEASUREMENT_TEXTS } from '../swing-texts.ts';

const RATING_STYLES: Record<MeasurementRating, { label: string; color: ColorName }> = {
  inRange: { label: 'In range', color: 'positive' },
  outsideRange: { label: 'No fault', color: 'textMuted' },
  borderline: { label: 'Borderline', color: 'onWarning' },
  fault: { label: 'Fault', color: 'danger' },
};
/** The reference range fills the middle of the gauge. */
const RANGE_START_PERCENT = 33;
const RANGE_WIDTH_PERCENT = 34;
const MARKER_SIZE = 20;

function MeasurementRow({ measurement }: { measurement: Measurement }): ReactNode {
  const styles = useStyles();
  const { colors } = useTheme();
  const { distanceUnit } = useProfile();
  const { code, value } = measurement;
  const { low, high } = REFERENCE_RANGES[code];
  const rating = RATING_STYLES[rateMeasurement(measurement)];
  const markerPercent = clamp(
    RANGE_START_PERCENT + (RANGE_WIDTH_PERCENT * (value - low)) / (high - low),
    2,
    98,
  );

  return (
    <Column accessible gap={6} style={styles.row}>
      <Row align="flex-start">
        <Column flex={1}>
          <Text variant="bodyStrong">{MEASUREMENT_TEXTS[code].name}</Text>
          <Text variant="caption" color="textMuted">
            {MEASUREMENT_TEXTS[code].definition}
          </Text>
        </Column>
        <Column align="flex-end">
          <Text variant="subheading">{formatMeasurement(code, value, distanceUnit)}</Text>
          <Text variant="micro" color={rating.color}>
            {rating.label}
          </Text>
        </Column>
      </Row>
      <View style={styles.gauge}>
        <View style={styles.range} />
        <View style={[styles.marker, { left: `${markerPercent}%`, backgroundColor: colors[rating.color] }]} />
      </View>
      <Text variant="micro" color="textMuted" align="center">
        Pros: {formatMeasurement(code, low, distanceUnit)} to {formatMeasurement(code, high, distanceUnit)}
      </Text>
    </Column>
  );
}

/** Every measurement against its reference range, then what to change to get the missing ones. */
export function MeasurementsCard({
  result: { measurements, skippedMeasurements },
}: {
  result: SwingResult;
}): ReactNode {
  return (
    <ListCard>
      {measurements.map((measurement) => (
        <MeasurementRow key={measurement.code} measurement={measurement} />
      ))}
      {uniq(skippedMeasurements.map(({ issue }) => issue)).map((issue) => {
        const names = skippedMeasurements
          .filter((skipped) => skipped.issue === issue)
          .map(({ code }) => MEASUREMENT_TEXTS[code].name.toLowerCase());
        return (
          <ListRow key={issue} title={`Not measured: ${names.join(', ')}`} subtitle={FILMING_ADVICE[issue]} />
        );
      })}
    </ListCard>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { paddingVertical: 12 },
  gauge: {
    height: 8,
    marginTop: 6,
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    backgroundColor: colors.surfaceMuted,
  },
  range: {
    height: 8,
    marginLeft: `${RANGE_START_PERCENT}%`,
    width: `${RANGE_WIDTH_PERCENT}%`,
    borderRadius: RADIUS.pill,
    opacity: 0.4,
    backgroundColor: colors.positive,
  },
  marker: {
    position: 'absolute',
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    marginLeft: -MARKER_SIZE / 2,
    borderRadius: RADIUS.pill,
    borderWidth: 3,
    borderColor: colors.surface,
  },
}));
