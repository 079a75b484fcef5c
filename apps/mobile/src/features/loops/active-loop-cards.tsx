import { loopType } from '@golf/domain/loops';
import type { ReactNode } from 'react';

import { useDocuments } from '../../sync/hooks.ts';
import { LoopCard } from './loop-card.tsx';
import { useLeadingMilestone, useLoopSummaries, useSuggestedChallengerKind } from './use-loops.ts';

/** The unfinished active loops. With none, it suggests a Challenger Loop unless the golfer has hidden it or is injured. */
export function ActiveLoopCards(): ReactNode {
  const loops = useDocuments(loopType);
  const suggestedKind = useSuggestedChallengerKind();
  const hasMilestoneHero = useLeadingMilestone() !== undefined;
  const openLoops = useLoopSummaries().filter(({ nextTitle }) => nextTitle !== undefined);
  const activeLoops = openLoops.filter(({ isActive }) => isActive);

  if (activeLoops.length === 0) {
    const suggestion = openLoops.find(({ kind, isOnHold }) => kind === suggestedKind && !isOnHold);
    const isHidden = loops.some(({ kind }) => kind === suggestedKind);
    return suggestion && !isHidden && <LoopCard summary={suggestion} overline="Take the challenge" />;
  }
  return activeLoops
    .filter(({ kind }) => kind !== 'starter' || !hasMilestoneHero)
    .map((summary) => (
      <LoopCard
        key={summary.kind}
        summary={summary}
        overline={summary.kind === 'starter' ? 'The basics' : 'Challenger Loop'}
      />
    ));
}
