import { FAULTS } from '@golf/domain/skills';
import {
  type AnalyzedSwing,
  findBorderlineMeasurement,
  isBodyMeasured,
  type SwingView,
} from '@golf/domain/swings';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Scan from 'lucide-react-native/icons/scan';
import type { ReactNode } from 'react';

import { Card, Icon, Row, Text } from '../../../ui/index.ts';
import { FILMING_ADVICE, getResultTitle } from '../swing-texts.ts';
import { LinkedDrills } from './linked-drills.tsx';

const OTHER_VIEW_ADVICE: Record<SwingView, string> = {
  faceOn: 'Film down the line to check your posture too.',
  downTheLine: 'Film face on to check sway and weight shift too.',
};

function describeResult({ result, view }: AnalyzedSwing): string {
  const [firstSkipped] = result.skippedMeasurements;
  if (firstSkipped && !isBodyMeasured(result))
    return `We found your swing, but couldn’t measure your body. ${FILMING_ADVICE[firstSkipped.issue]}`;

  const borderline = findBorderlineMeasurement(result.measurements);
  return borderline
    ? `You’re borderline for ${FAULTS[borderline.code].label.toLowerCase()}, so that’s the one to watch.`
    : `Nothing we measured from this side needs fixing. ${OTHER_VIEW_ADVICE[view]}`;
}

export function NoFaultCard({ swing }: { swing: AnalyzedSwing }): ReactNode {
  const isMeasured = isBodyMeasured(swing.result);
  const borderline = findBorderlineMeasurement(swing.result.measurements);
  return (
    <Card gap={8}>
      <Row gap={8}>
        <Icon icon={isMeasured ? CircleCheck : Scan} size={22} color="primary" />
        <Text role="heading" variant="heading">
          {getResultTitle(swing.result)}
        </Text>
      </Row>
      <Text color="textMuted">{describeResult(swing)}</Text>
      {isMeasured && borderline && <LinkedDrills code={borderline.code} />}
    </Card>
  );
}
