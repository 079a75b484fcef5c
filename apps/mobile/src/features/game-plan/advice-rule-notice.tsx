import Scale from 'lucide-react-native/icons/scale';
import type { ReactNode } from 'react';

import { Notice } from '../../ui/index.ts';

/** Shown wherever a plan can be generated after play has started. */
export function AdviceRuleNotice(): ReactNode {
  return (
    <Notice
      tone="warning"
      icon={Scale}
      message="Play has started. In a competition, getting new advice now may breach Rule 4.3a."
    />
  );
}
