import { FAULTS } from '@golf/domain/skills';
import { getConfidenceLabel, type SwingFault } from '@golf/domain/swings';
import type { ReactNode } from 'react';

import { Badge, Card, Row, Text } from '../../../ui/index.ts';
import { MEASUREMENT_TEXTS } from '../swing-texts.ts';
import { LinkedDrills } from './linked-drills.tsx';

export function FaultCard({ fault }: { fault: SwingFault }): ReactNode {
  return (
    <Card gap={8}>
      <Row justify="space-between" gap={6} canWrap>
        <Text role="heading" variant="heading">
          {FAULTS[fault.code].label}
        </Text>
        <Badge tone="warning" label={getConfidenceLabel(fault.confidence)} />
      </Row>
      <Text color="textMuted">{MEASUREMENT_TEXTS[fault.code].explanation}</Text>
      <LinkedDrills code={fault.code} />
    </Card>
  );
}
