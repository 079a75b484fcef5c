import { sumBy } from 'es-toolkit/math/sumBy';

import { getItemAt } from '../primitives/index.ts';
import type { CoachStyle } from '../profile/index.ts';
import { CHAT_LINES } from './chat-lines.ts';
import { SCREEN_LINES } from './screen-lines.ts';

const LINES = { ...SCREEN_LINES, ...CHAT_LINES };

export type CoachMoment = keyof typeof LINES;

/**
 * Returns what the coach says at `moment` in `coachStyle`. A line holds no figure and no advice, so the
 * style changes only the wording. `seed`, such as a date or a round id, selects among the variants.
 */
export function getCoachLine(coachStyle: CoachStyle, moment: CoachMoment, seed = ''): string {
  const variants = LINES[moment][coachStyle];
  return getItemAt(variants, sumBy([...seed], (character) => character.charCodeAt(0)) % variants.length);
}
