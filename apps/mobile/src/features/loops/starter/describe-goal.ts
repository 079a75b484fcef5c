import type { MilestoneProgress } from '@golf/domain/loops';

export function describeGoal({
  milestone: { goal, drillIds },
  loggedDrillIds,
  isComplete,
  conflicts,
}: MilestoneProgress): string {
  if (isComplete) return 'Done';
  if (conflicts.length > 0) return 'On hold: injury';
  if (goal.type === 'round') return 'Score nine holes';
  if (goal.type === 'quiz') return 'Lesson and quiz';
  return loggedDrillIds.length > 0
    ? `${loggedDrillIds.length} of ${drillIds.length} drills done`
    : 'Lesson and drills';
}
