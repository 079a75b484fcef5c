import { FAULTS } from '@golf/domain/skills';
import { getConfidenceLabel, listLinkedDrills, type SwingFault } from '@golf/domain/swings';
import { router } from 'expo-router';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import type { ReactNode } from 'react';

import { Badge, Card, Column, Divider, Notice, Row, Text } from '../../../ui/index.ts';
import { DrillRow } from '../../drills/drill-row.tsx';
import { useActiveLimitations } from '../../limitations/use-active-limitations.ts';
import { useProfile } from '../../profile/use-profile.ts';
import { MEASUREMENT_TEXTS } from '../swing-texts.ts';

/** The drills follow today's injuries, which can differ from those at the time of the analysis. */
export function FaultCard({ fault }: { fault: SwingFault }): ReactNode {
  const drills = listLinkedDrills(fault.code, {
    level: useProfile().level,
    limitations: useActiveLimitations(),
  });
  return (
    <Card gap={8}>
      <Row justify="space-between" gap={6} canWrap>
        <Text role="heading" variant="heading">
          {FAULTS[fault.code].label}
        </Text>
        <Badge tone="warning" label={getConfidenceLabel(fault.confidence)} />
      </Row>
      <Text color="textMuted">{MEASUREMENT_TEXTS[fault.code].explanation}</Text>
      {drills.length === 0 ? (
        <Notice
          icon={HeartPulse}
          message="The drills for this would load your injury. They’ll show here once it has healed."
        />
      ) : (
        <Column style={{ marginTop: 4, marginBottom: -8 }}>
          <Divider />
          {drills.map((drill) => (
            <DrillRow key={drill.id} drill={drill} onPress={() => router.push(`/drills/${drill.id}`)} />
          ))}
        </Column>
      )}
    </Card>
  );
}
