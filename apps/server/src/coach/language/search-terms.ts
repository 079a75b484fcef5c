import { normalizeWords } from '@golf/domain/history';
import { uniq, windowed } from 'es-toolkit';
import { stemmer } from 'stemmer';

import { SYNONYMS } from './synonyms.ts';

/** The weight of each kind of search term. */
const BOOSTS_BY_KIND: Record<string, number> = {
  question: 3,
  content: 1,
  decade: 1,
  stem: 0.7,
  bigram: 0.5,
  pair: 0.3,
  characters: 0.1,
};
const CHARACTER_GRAM_LENGTH = 4;
const NEARBY_TERM_COUNT = 4;
/** Numbers from 120 up are distances rather than scores, so they share one decade. */
const MAX_DECADE = 12;

/** Porter's stems of these words, such as "put" and "time", mean something else. */
const STEM_EXCEPTIONS = new Map(
  Object.entries({
    putting: 'putt',
    putted: 'putt',
    puts: 'putt',
    topping: 'topped',
    topped: 'topped',
    scrambling: 'scrambling',
    timing: 'timing',
    fitness: 'fitness',
    rating: 'rating',
    weakness: 'weakness',
    weaknesses: 'weakness',
  }),
);

function stemWord(word: string): string {
  return STEM_EXCEPTIONS.get(word) ?? stemmer(word);
}

function listStems(text: string): string[] {
  return normalizeWords(text).split(' ').map(stemWord);
}

const STOP_WORDS = new Set(
  listStems(`i im ive id a an and or but the my me you your it its is are was were am be been do does did can could
    would should will have has had how what whats why which that thats this these those there theres to in on at of
    for with by about so as if when then than just really very keep always all every any some get got please
    honestly literally actually seem lol ugh bro dude man like them they he she we our one thing something anything
    bit lot kind sort now still even ever only also well way need want know try help cant dont not no make`),
);

/** Returns the stems of `text` without its stop words. */
export function listContentStems(text: string): string[] {
  return listStems(text).filter((stem) => stem !== '' && !STOP_WORDS.has(stem));
}

const termsBySynonym = new Map(
  Object.entries(SYNONYMS).flatMap(([term, synonyms]) =>
    [term, ...synonyms.split(', ')].map((synonym) => [listStems(synonym).join(' '), stemWord(term)]),
  ),
);
// Longest first, so that "sand wedge" is replaced before "sand".
const orderedSynonyms = [...termsBySynonym.keys()].sort((first, second) => second.length - first.length);
const synonymPattern = new RegExp(`\\b(${orderedSynonyms.join('|')})\\b`, 'g');

function replaceSynonyms(stems: string[]): string[] {
  return stems
    .join(' ')
    .replace(synonymPattern, (synonym) => termsBySynonym.get(synonym) ?? synonym)
    .split(' ');
}

/** A pair is unordered, so "chunk my chips" and "chips are chunky" share one. */
function listNearbyPairs(terms: string[]): string[] {
  return terms.flatMap((term, index) =>
    terms.slice(index + 1, index + 1 + NEARBY_TERM_COUNT).map((other) => [term, other].sort().join('+')),
  );
}

/** They relate words that neither stemming nor spelling correction does, such as "shanky" and "shank". */
function listCharacterGrams(term: string): string[] {
  return windowed([...`<${term}>`], CHARACTER_GRAM_LENGTH).map((characters) => characters.join(''));
}

/** Returns the decade of a number, so that scores of 93 and 96 share a term. */
function listDecades(terms: string[]): string[] {
  return terms
    .filter((term) => /^\d\d+$/.test(term))
    .map((term) => String(Math.min(MAX_DECADE, Math.floor(Number(term) / 10))));
}

/** Returns the distinct terms of `words`, a result of `correctSpelling`, each written as `kind:value`. */
export function extractSearchTerms(words: string): string[] {
  const stems = listStems(words);
  const terms = replaceSynonyms(stems);
  const contentTerms = terms.filter((term) => !STOP_WORDS.has(term));
  const valuesByKind = {
    // The only distinctive term of a question made of stop words, such as "why".
    question: [stems.join(' ')],
    content: contentTerms,
    decade: listDecades(contentTerms),
    stem: stems,
    bigram: windowed(terms, 2).map((pair) => pair.join(' ')),
    pair: listNearbyPairs(contentTerms),
    characters: contentTerms.flatMap(listCharacterGrams),
  };
  return Object.entries(valuesByKind).flatMap(([kind, values]) =>
    uniq(values).map((value) => `${kind}:${value}`),
  );
}

export function getTermBoost(searchTerm: string): number {
  return BOOSTS_BY_KIND[searchTerm.slice(0, searchTerm.indexOf(':'))] ?? 1;
}
