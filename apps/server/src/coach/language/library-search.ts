import { getItemAt } from '@golf/domain/primitives';
import type { Handedness } from '@golf/domain/profile';
import { FAULTS, type Category } from '@golf/domain/skills';
import { sortBy, sum, uniq } from 'es-toolkit';
import MiniSearch from 'minisearch';

import { getEntryText, LIBRARY, type LibraryEntry } from '../topics/library.ts';
import { extractTerms, isWeakTerm } from './search-terms.ts';

const WEAK_TERM_BOOST = 0.2;
/** Further matching phrases of an entry only break a near tie between best phrases. */
const EXTRA_PHRASE_WEIGHT = 0.1;
/** Terms with more words than this between them belong to different thoughts. */
const MAX_GAP_WORD_COUNT = 7;
/** Weak terms occur in any sentence, so they must be close by. */
const MAX_WEAK_GAP_WORD_COUNT = 2;
/** "Pull" and "short" mean something else on the green, so these terms favor their own category. */
const CATEGORIES_BY_TERM = new Map<string, Category>([
  ['put', 'putting'],
  ['chip', 'shortGame'],
  ['bunker', 'shortGame'],
]);
const CATEGORY_BOOST = 2;

const phrases = LIBRARY.flatMap((entry) =>
  entry.phrases.split(', ').map((text) => ({ entry, text, terms: uniq(extractTerms(text)) })),
);
const phraseIndex = new MiniSearch({
  fields: ['text'],
  tokenize: (words) => uniq(extractTerms(words)),
  // Without length normalization, a longer phrase is the better match.
  searchOptions: {
    bm25: { k: 1.2, b: 0, d: 0 },
    boostTerm: (term) => (isWeakTerm(term) ? WEAK_TERM_BOOST : 1),
  },
});
phraseIndex.addAll(phrases.map(({ text }, id) => ({ id, text })));

const textIndex = new MiniSearch({
  fields: ['text'],
  tokenize: (text) => extractTerms(text).filter((term) => !isWeakTerm(term)),
  searchOptions: { fuzzy: 0.15 },
});
textIndex.addAll(LIBRARY.map((entry, id) => ({ id, text: `${entry.phrases} ${getEntryText(entry)}` })));

/** The library describes a right-hander's ball flight. */
function mirrorDirections(words: string): string {
  return words.replace(/\b(left|right)\b(?! hand| club| it| them| every| all)/g, (side) =>
    side === 'left' ? 'right' : 'left',
  );
}

function containsPhrase(questionTerms: string[], phraseTerms: string[]): boolean {
  const strongTermCount = phraseTerms.filter((term) => !isWeakTerm(term)).length;
  const gapWordCount = strongTermCount >= 2 ? MAX_GAP_WORD_COUNT : MAX_WEAK_GAP_WORD_COUNT;
  return questionTerms.some((_term, startIndex) => {
    const nearbyTerms = questionTerms.slice(startIndex, startIndex + phraseTerms.length + gapWordCount);
    return phraseTerms.every((term) => nearbyTerms.includes(term));
  });
}

/** Returns the entries with a phrase that occurs whole in `words`, a result of `correctSpelling`, best first. */
export function searchLibrary(words: string, handedness: Handedness): LibraryEntry[] {
  const query = handedness === 'left' ? mirrorDirections(words) : words;
  const questionTerms = extractTerms(query);
  const categories = questionTerms.map((term) => CATEGORIES_BY_TERM.get(term));
  const matches = phraseIndex
    .search(query)
    .map(({ id, score }) => ({ ...getItemAt(phrases, id), score }))
    .filter(({ terms }) => containsPhrase(questionTerms, terms));
  const scoredEntries = [...Map.groupBy(matches, (match) => match.entry)].map(([entry, entryMatches]) => {
    const scores = entryMatches.map((match) => match.score);
    const isInCategory =
      entry.kind !== 'reference' && categories.includes(FAULTS[entry.faultCodes[0]].category);
    const boost = isInCategory ? CATEGORY_BOOST : 1;
    return { entry, score: boost * (Math.max(...scores) + EXTRA_PHRASE_WEIGHT * sum(scores)) };
  });
  return sortBy(scoredEntries, [({ score }) => -score]).map(({ entry }) => entry);
}

/** Returns the entries whose text shares at least two terms with `words`. They are guesses, fit only to suggest. */
export function listSimilarEntries(words: string): LibraryEntry[] {
  return textIndex
    .search(words, { filter: ({ queryTerms }) => queryTerms.length >= 2 })
    .map(({ id }) => getItemAt(LIBRARY, id));
}
