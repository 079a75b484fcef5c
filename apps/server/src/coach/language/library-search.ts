import { getItemAt } from '@golf/domain/primitives';
import type { Handedness } from '@golf/domain/profile';
import { maxBy, sortBy, sumBy, uniq } from 'es-toolkit';
import MiniSearch from 'minisearch';

import { LIBRARY, type LibraryEntry } from '../topics/library.ts';
import { stemWord } from './spelling.ts';
import { SYNONYMS } from './synonyms.ts';

/** They complete a phrase such as "out bunker", but say little about the subject. */
const WEAK_TERMS = new Set(
  'how what which is it do to the my in on at or of for out off up from get hit ball shot too should'.split(
    ' ',
  ),
);
const WEAK_TERM_BOOST = 0.2;
/** Further matching phrases of an entry only break a near tie between best phrases. */
const EXTRA_PHRASE_WEIGHT = 0.1;

function stemWords(words: string): string {
  return words.split(' ').map(stemWord).join(' ');
}

const termsBySynonym = new Map(
  Object.entries(SYNONYMS).flatMap(([term, synonyms]) =>
    synonyms.split(', ').map((synonym) => [stemWords(synonym), stemWord(term)]),
  ),
);
// Longest first, so that "sand wedge" is replaced before "sand".
const synonymPattern = new RegExp(
  `(?<=^| )(${[...termsBySynonym.keys()].sort((first, second) => second.length - first.length).join('|')})(?= |$)`,
  'g',
);

function extractTerms(words: string): string[] {
  return uniq(
    stemWords(words)
      .replace(synonymPattern, (synonym) => termsBySynonym.get(synonym) ?? synonym)
      .split(' '),
  );
}

const phrases = LIBRARY.flatMap((entry) =>
  entry.phrases.split(', ').map((text) => ({ entry, text, termCount: extractTerms(text).length })),
);
const phraseIndex = new MiniSearch({
  fields: ['text'],
  tokenize: extractTerms,
  // Without length normalization, a longer phrase is the better match.
  searchOptions: {
    bm25: { k: 1.2, b: 0, d: 0 },
    boostTerm: (term) => (WEAK_TERMS.has(term) ? WEAK_TERM_BOOST : 1),
  },
});
phraseIndex.addAll(phrases.map(({ text }, id) => ({ id, text })));

/** The library describes a right-hander's ball flight. */
function mirrorDirections(words: string): string {
  return words.replace(/\b(left|right)\b(?! hand| club| it| them| every| all)/g, (side) =>
    side === 'left' ? 'right' : 'left',
  );
}

/** Returns the entries with a phrase that occurs whole in `words`, a result of `correctSpelling`, best first. */
export function searchLibrary(words: string, handedness: Handedness): LibraryEntry[] {
  const matches = phraseIndex
    .search(handedness === 'left' ? mirrorDirections(words) : words)
    .map(({ id, score, terms }) => ({ ...getItemAt(phrases, id), score, matchedTermCount: terms.length }))
    .filter((match) => match.matchedTermCount === match.termCount);
  const scoredEntries = [...Map.groupBy(matches, (match) => match.entry)].map(([entry, entryMatches]) => ({
    entry,
    score:
      (maxBy(entryMatches, ({ score }) => score)?.score ?? 0) +
      EXTRA_PHRASE_WEIGHT * sumBy(entryMatches, ({ score }) => score),
  }));
  return sortBy(scoredEntries, [({ score }) => -score]).map(({ entry }) => entry);
}
