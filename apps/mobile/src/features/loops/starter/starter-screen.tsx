import { findNextMilestone, type MilestoneProgress } from '@golf/domain/loops';
import type { ReactNode } from 'react';

import { LoopOverview } from '../loop-overview.tsx';
import type { PathStep } from '../path/loop-path.tsx';
import { useStarterProgress } from '../use-loops.ts';
import { describeGoal } from './describe-goal.ts';

export function StarterScreen(): ReactNode {
  const progress = useStarterProgress();
  const nextEntry = findNextMilestone(progress);

  function getStatus(entry: MilestoneProgress): PathStep['status'] {
    if (entry.isComplete) return 'complete';
    return entry === nextEntry ? 'next' : 'open';
  }

  return (
    <LoopOverview
      kind="starter"
      steps={progress.map((entry) => ({
        title: entry.milestone.title,
        caption: describeGoal(entry),
        status: getStatus(entry),
        route: `/loops/starter/${entry.milestone.id}`,
      }))}
      conflicts={nextEntry?.conflicts ?? []}
      introduction="From holding the club to your first nine holes."
      finishedMessage="From the grip to a scored nine. You’re a golfer."
      footnote="Take them in any order. Drills and rounds that you log anywhere in the app count."
    />
  );
}
