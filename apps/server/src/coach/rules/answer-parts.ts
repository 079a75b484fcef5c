import { getCoachLine, type CoachMoment } from '@golf/domain/coach-voice';
import type { Priority } from '@golf/domain/diagnosis';
import { formatDrillText, listDrillsForFault } from '@golf/domain/drills';
import type { Profile } from '@golf/domain/profile';
import type { Category, FaultCode } from '@golf/domain/skills';
import { formatDistanceStrict } from 'date-fns/formatDistanceStrict';
import { uniq } from 'es-toolkit';

import type { GolferContext } from '../golfer-context.ts';
import type { Question } from '../language/question.ts';

const LINKED_DRILL_COUNT = 2;

export const SUGGESTIONS = {
  priority: 'What should I work on?',
  plan: 'Build me a plan',
  planForSubject: 'Build a plan for that',
  lastRound: 'Review my last round',
  nextRound: 'Get me ready for my next round',
};

export function getStyleLine({ golfer, text }: Question, moment: CoachMoment): string {
  return getCoachLine(golfer.profile.coachStyle, moment, text);
}

/** Fills the direction and distance placeholders of a topic's `text` for `profile`. */
export function localizeText(text: string, { handedness, distanceUnit }: Profile): string {
  const oppositeSide = handedness === 'right' ? 'left' : 'right';
  return formatDrillText(text, distanceUnit)
    .replaceAll('{right}', handedness)
    .replaceAll('{left}', oppositeSide);
}

export function getPriority({ diagnosis }: GolferContext, category: Category): Priority {
  return diagnosis.priorities.find((priority) => priority.category === category) ?? diagnosis.topPriority;
}

/** Returns drills for `faultCodes` that suit the golfer's level and injuries. */
export function listLinkedDrillIds({ constraints }: Question, faultCodes: readonly FaultCode[]): string[] {
  const drills = faultCodes.flatMap((faultCode) => listDrillsForFault(faultCode, constraints));
  return uniq(drills.map((drill) => drill.id)).slice(0, LINKED_DRILL_COUNT);
}

/** Formats the age of `instant` as "3 days ago". */
export function formatAge(instant: string, now: Date): string {
  const distance = formatDistanceStrict(instant, now);
  return distance.includes('second') ? 'a moment ago' : `${distance} ago`;
}
