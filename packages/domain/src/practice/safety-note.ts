import { uniq } from 'es-toolkit/array/uniq';

import { findConflictingLimitations, findDrill, type ActiveLimitation } from '../drills/index.ts';
import type { PlanDraft } from './practice-plan.ts';

export interface SafetyNote {
  message: string;
  isWarning: boolean;
}

export const SEVERE_INJURY_ADVICE =
  'Rest from swinging, and see a doctor or physical therapist before you go back to it.';

/** Formats the areas of `limitations` for a sentence, such as "back, hip and knee". */
export function formatBodyAreas(limitations: readonly ActiveLimitation[]): string {
  return uniq(limitations.map(({ area }) => area))
    .join(', ')
    .replace(/, (\w+)$/, ' and $1');
}

/** Says how the active `limitations` shaped `plan`. Returns null when there is nothing to say. */
export function getSafetyNote(plan: PlanDraft, limitations: readonly ActiveLimitation[]): SafetyNote | null {
  if (limitations.length === 0) return null;
  const severeLimitations = limitations.filter(({ severity }) => severity === 3);
  if (severeLimitations.length > 0)
    return {
      message: `You marked your ${formatBodyAreas(severeLimitations)} as severe. ${SEVERE_INJURY_ADVICE}`,
      isWarning: true,
    };

  const areas = formatBodyAreas(limitations);
  const drills = plan.items.flatMap((item) => findDrill(item.drillId) ?? []);
  const conflicts = drills.flatMap((drill) => findConflictingLimitations(drill, limitations));
  if (conflicts.length > 0)
    return {
      message: `Some of these drills could aggravate your ${formatBodyAreas(conflicts)}. Stop if anything hurts.`,
      isWarning: true,
    };
  if (drills.some((drill) => drill.kind === 'recovery'))
    return {
      message: `The usual drills would load your ${areas}, so take it easy. Stop if anything hurts, and see a clinician if it lasts.`,
      isWarning: true,
    };
  if (limitations.some(({ severity }) => severity === 2))
    return {
      message: `Gentle drills only, and none that load your ${areas}. Stop if anything hurts.`,
      isWarning: false,
    };
  return { message: `Leaves out drills that load your ${areas}. Stop if anything hurts.`, isWarning: false };
}
