import { listLinkedDrills, type SwingFaultCode } from '@golf/domain/swings';
import { router } from 'expo-router';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import type { ReactNode } from 'react';

import { Column, Divider, Notice } from '../../../ui/index.ts';
import { DrillRow } from '../../drills/drill-row.tsx';
import { useActiveLimitations } from '../../limitations/use-active-limitations.ts';
import { useProfile } from '../../profile/use-profile.ts';

/** The end of a card. The drills follow today's injuries, which can differ from those at the time of the analysis. */
export function LinkedDrills({ code }: { code: SwingFaultCode }): ReactNode {
  const drills = listLinkedDrills(code, { level: useProfile().level, limitations: useActiveLimitations() });
  if (drills.length === 0)
    return (
      <Notice
        icon={HeartPulse}
        message="The drills for this would load your injury. They’ll show here once it has healed."
      />
    );
  return (
    <Column style={{ marginTop: 4, marginBottom: -8 }}>
      <Divider />
      {drills.map((drill) => (
        <DrillRow key={drill.id} drill={drill} onPress={() => router.push(`/drills/${drill.id}`)} />
      ))}
    </Column>
  );
}
