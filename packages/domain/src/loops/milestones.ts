import { COURSE_MILESTONES } from './course-milestones.ts';
import type { Milestone } from './milestone.ts';
import { SKILL_MILESTONES } from './skill-milestones.ts';

/** The Starter Loop, in teaching order: from the hole outward, then onto the course. */
export const MILESTONES: readonly Milestone[] = [...SKILL_MILESTONES, ...COURSE_MILESTONES];

export function findMilestone(milestoneId: string): Milestone | undefined {
  return MILESTONES.find(({ id }) => id === milestoneId);
}
