import { CATEGORIES, CATEGORY_LABELS, type Category, type Level } from '../skills/index.ts';
import type { Vitality } from '../vitality/index.ts';
import type { Signal } from './signal.ts';

const FIRST_LEVEL_WEIGHT = 0.3;
/** Too small to outweigh any other evidence: Vitality measures upkeep, so it only breaks ties. */
const WEIGHT_PER_VITALITY_POINT = 0.0002;

const STARTING_POINTS = {
  putting: {
    subject: 'putting',
    text: 'Every hole ends with the putter, and you can practice it anywhere.',
  },
  shortGame: {
    subject: 'short game',
    text: 'Most amateurs miss most greens, so better chips pay off quickly.',
  },
  approach: {
    subject: 'irons',
    text: 'Greens hit in regulation separate one handicap from the next.',
  },
  teeShots: {
    subject: 'tee shots',
    text: 'Keeping the ball in play takes the big numbers off your card.',
  },
} satisfies Partial<Record<Category, { subject: string; text: string }>>;

const CATEGORIES_BY_LEVEL: Record<Level, (keyof typeof STARTING_POINTS)[]> = {
  beginner: ['putting', 'shortGame', 'approach'],
  casual: ['shortGame', 'teeShots', 'putting'],
  regular: ['shortGame', 'approach', 'putting'],
  competitive: ['approach', 'putting', 'shortGame'],
};

/** Returns the usual starting points for `level`, scaled by `reliance` (0 to 1). */
export function getLevelSignals(level: Level, reliance: number): Signal[] {
  if (reliance <= 0) return [];
  return CATEGORIES_BY_LEVEL[level].map((category, index) => ({
    category,
    source: 'level',
    weight: (reliance * FIRST_LEVEL_WEIGHT) / (index + 1),
    faultCodes: [],
    headline: `${index === 0 ? 'Let’s start with' : 'Then work on'} your ${STARTING_POINTS[category].subject}`,
    text: STARTING_POINTS[category].text,
  }));
}

export function getVitalitySignals(vitality: Vitality): Signal[] {
  return CATEGORIES.map((category) => {
    const { value, isFading } = vitality[category];
    const label = CATEGORY_LABELS[category];
    return {
      category,
      source: 'vitality',
      weight: (100 - value) * WEIGHT_PER_VITALITY_POINT,
      headline:
        isFading || value === 0
          ? `Give your ${label.toLowerCase()} some time`
          : `Keep up your ${label.toLowerCase()}`,
      text: `Your ${label} Vitality is ${value}${isFading ? ' and fading' : ''}.`,
      faultCodes: [],
    };
  });
}
