import { getSafetyNote, type DrillLog, type PlanDraft } from '@golf/domain/practice';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactNode } from 'react';

import { Notice } from '../../ui/index.ts';
import { useActiveLimitations } from '../limitations/use-active-limitations.ts';

/** Says how the golfer's injuries affect the drills of `plan` that have no entry in `logs` yet. */
export function SafetyNotice({
  plan,
  logs = [],
}: {
  plan: PlanDraft;
  logs?: readonly DrillLog[];
}): ReactNode {
  const items = plan.items.filter((item) => !logs.some((log) => log.drillId === item.drillId));
  const note = getSafetyNote({ ...plan, items }, useActiveLimitations());
  if (!note) return null;
  return (
    <Notice
      message={note.message}
      tone={note.isWarning ? 'warning' : 'positive'}
      icon={note.isWarning ? HeartPulse : ShieldCheck}
    />
  );
}
