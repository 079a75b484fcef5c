import { formatCount } from '@golf/domain/primitives';
import { CATEGORIES, CATEGORY_LABELS } from '@golf/domain/skills';
import type { Vitality } from '@golf/domain/vitality';

/** Says what is fading in `vitality`, or else how many categories are protected. */
export function describeVitality(vitality: Vitality): string {
  const [fadingCategory, ...otherFadingCategories] = CATEGORIES.filter(
    (category) => vitality[category].isFading,
  );
  if (otherFadingCategories.length > 0) return `${otherFadingCategories.length + 1} skills are fading`;
  if (fadingCategory) return `${CATEGORY_LABELS[fadingCategory]} is fading`;
  const protectedCount = CATEGORIES.filter((category) => vitality[category].value > 0).length;
  if (protectedCount === 0) return 'A round or a drill builds it';
  return `${formatCount(protectedCount, 'skill is', 'skills are')} protected`;
}
