import type { Stage } from '@golf/domain/loops';
import { formatBodyAreas } from '@golf/domain/practice';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactNode } from 'react';

import { Notice } from '../../../ui/index.ts';
import { useStageProgress } from './use-stage.ts';

/** Explains the `uprightVariant` of `stage` when the golfer's injuries require it. */
export function VariantNotice({ stage }: { stage: Stage }): ReactNode {
  const { accommodatedLimitations } = useStageProgress(stage);
  if (!stage.uprightVariant || accommodatedLimitations.length === 0) return null;
  return (
    <Notice
      tone="positive"
      icon={ShieldCheck}
      message={`Spare your ${formatBodyAreas(accommodatedLimitations)}. ${stage.uprightVariant.instructions} Stop if anything hurts.`}
    />
  );
}
