import { sortBy } from 'es-toolkit/array/sortBy';
import { once } from 'es-toolkit/function/once';
import MiniSearch from 'minisearch';

import { CATEGORIES, CATEGORY_LABELS, FAULTS, type Category } from '../skills/index.ts';
import { DRILLS, findDrill } from './catalog.ts';
import { DRILL_KIND_LABELS, type Drill } from './drill.ts';

export const MAX_DRILL_QUERY_LENGTH = 80;

const CATEGORY_KEYWORDS: Partial<Record<Category, string>> = {
  shortGame: 'chipping pitching',
  approach: 'irons',
  teeShots: 'driving',
  courseManagement: 'strategy',
};
const STOP_WORDS = new Set(['a', 'and', 'drill', 'drills', 'fix', 'for', 'how', 'i', 'my', 'the', 'to']);
/** Shorter terms are one edit away from unrelated words, such as "hook" and "look". */
const MIN_FUZZY_TERM_LENGTH = 5;

const getSearchIndex = once(() => {
  const searchIndex = new MiniSearch({
    fields: ['name', 'faults', 'category', 'details'],
    processTerm: (term) => (STOP_WORDS.has(term.toLowerCase()) ? null : term.toLowerCase()),
    searchOptions: {
      boost: { name: 3, faults: 3, category: 2 },
      combineWith: 'AND',
      prefix: true,
      fuzzy: (term) => term.length >= MIN_FUZZY_TERM_LENGTH && 0.2,
    },
  });
  searchIndex.addAll(
    DRILLS.map((drill) => ({
      id: drill.id,
      name: drill.name,
      faults: drill.faultCodes.map((faultCode) => FAULTS[faultCode].label).join(' '),
      category: `${CATEGORY_LABELS[drill.category]} ${DRILL_KIND_LABELS[drill.kind]} ${CATEGORY_KEYWORDS[drill.category] ?? ''}`,
      details: [drill.purpose, ...drill.equipment].join(' '),
    })),
  );
  return searchIndex;
});

/** Returns the drills that match `query`, best first, allowing for typos. A blank `query` matches all, by category. */
export function searchDrills(query: string): readonly Drill[] {
  const terms = query.toLowerCase().split(/\s+/);
  if (terms.every((term) => term === '' || STOP_WORDS.has(term)))
    return sortBy(DRILLS, [(drill) => CATEGORIES.indexOf(drill.category), 'name']);
  return getSearchIndex()
    .search(query.slice(0, MAX_DRILL_QUERY_LENGTH))
    .flatMap(({ id }) => findDrill(String(id)) ?? []);
}
