import { getSafetyNote, type PlanDraft } from '@golf/domain/practice';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactNode } from 'react';

import { Notice } from '../../ui/index.ts';
import { useActiveLimitations } from '../limitations/use-active-limitations.ts';

export function SafetyNotice({ plan }: { plan: PlanDraft }): ReactNode {
  const note = getSafetyNote(plan, useActiveLimitations());
  if (!note) return null;
  return (
    <Notice
      message={note.message}
      tone={note.isWarning ? 'warning' : 'positive'}
      icon={note.isWarning ? HeartPulse : ShieldCheck}
    />
  );
}
