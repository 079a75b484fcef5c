import { type AnalyzedSwing, isBodyMeasured, rateMeasurement, type SwingView } from '@golf/domain/swings';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Scan from 'lucide-react-native/icons/scan';
import type { ReactNode } from 'react';

import { Card, Icon, Row, Text } from '../../../ui/index.ts';
import { FILMING_ADVICE, getResultTitle, MEASUREMENT_TEXTS } from '../swing-texts.ts';

const OTHER_VIEW_ADVICE: Record<SwingView, string> = {
  faceOn: 'Film down the line to check your posture too.',
  downTheLine: 'Film face on to check sway and weight shift too.',
};

function describeResult({ result, view }: AnalyzedSwing): string {
  const [firstSkipped] = result.skippedMeasurements;
  if (firstSkipped && !isBodyMeasured(result))
    return `We found your swing, but couldn’t measure your body. ${FILMING_ADVICE[firstSkipped.issue]}`;

  const outsideNames = result.measurements
    .filter((measurement) => rateMeasurement(measurement) === 'outsideRange')
    .map(({ code }) => MEASUREMENT_TEXTS[code].name.toLowerCase());
  const finding =
    outsideNames.length === 0
      ? 'Everything we measured is in the pros’ range.'
      : `Outside the pros’ range, but no fault: ${outsideNames.join(', ')}.`;
  return `${finding} ${OTHER_VIEW_ADVICE[view]}`;
}

export function NoFaultCard({ swing }: { swing: AnalyzedSwing }): ReactNode {
  const isMeasured = isBodyMeasured(swing.result);
  return (
    <Card variant={isMeasured ? 'tint' : 'surface'} gap={8}>
      <Row gap={8}>
        <Icon icon={isMeasured ? CircleCheck : Scan} size={22} color="primary" />
        <Text role="heading" variant="heading">
          {getResultTitle(swing.result)}
        </Text>
      </Row>
      <Text color="textMuted">{describeResult(swing)}</Text>
    </Card>
  );
}
