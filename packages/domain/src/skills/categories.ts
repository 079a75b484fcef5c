export const CATEGORIES = [
  'putting',
  'shortGame',
  'approach',
  'teeShots',
  'mentalGame',
  'courseManagement',
] as const;
export type Category = (typeof CATEGORIES)[number];

export const CATEGORY_LABELS: Record<Category, string> = {
  putting: 'Putting',
  shortGame: 'Short Game',
  approach: 'Approach Play',
  teeShots: 'Tee Shots',
  mentalGame: 'Mental Game',
  courseManagement: 'Course Management',
};

/** Builds a record with one value per category. */
export function mapCategories<Value>(getValue: (category: Category) => Value): Record<Category, Value> {
  return {
    putting: getValue('putting'),
    shortGame: getValue('shortGame'),
    approach: getValue('approach'),
    teeShots: getValue('teeShots'),
    mentalGame: getValue('mentalGame'),
    courseManagement: getValue('courseManagement'),
  };
}
