import type { MilestoneProgress } from '@golf/domain/loops';

export function describeGoal({
  milestone: { goal, drillIds },
  loggedDrillIds,
  isComplete,
}: MilestoneProgress): string {
  if (isComplete) return 'Done';
  if (goal.type === 'round') return 'Score nine holes';
  if (goal.type === 'quiz') return 'Lesson and quiz';
  return loggedDrillIds.length > 0
    ? `${loggedDrillIds.length} of ${drillIds.length} drills done`
    : 'Lesson and drills';
}
