import type { ActiveLimitation } from '@golf/domain/drills';
import { formatBodyAreas, SEVERE_INJURY_ADVICE } from '@golf/domain/practice';
import HeartPulse from 'lucide-react-native/icons/heart-pulse';
import type { ReactNode } from 'react';

import { Notice } from '../../ui/index.ts';

export function InjuryHoldNotice({
  conflicts,
  subject = 'This',
}: {
  conflicts: readonly ActiveLimitation[];
  subject?: string;
}): ReactNode {
  if (conflicts.length === 0) return null;
  const advice = conflicts.some(({ severity }) => severity === 3)
    ? SEVERE_INJURY_ADVICE
    : 'It will be here when you’ve recovered.';
  return (
    <Notice
      tone="warning"
      icon={HeartPulse}
      message={`${subject} could aggravate your ${formatBodyAreas(conflicts)}, so it’s on hold. ${advice}`}
    />
  );
}
