import { normalizeWords } from '@golf/domain/history';

import { stemWord } from './spelling.ts';
import { SYNONYMS } from './synonyms.ts';

function stemWords(text: string): string {
  return normalizeWords(text).split(' ').map(stemWord).join(' ');
}

const WEAK_TERMS = new Set(
  stemWords(`i a an and or the my me you your it its is are be do does can should how what why which that this
    to in on at of for with out off up from too get hit ball shot club`).split(' '),
);

const termsBySynonym = new Map(
  Object.entries(SYNONYMS).flatMap(([term, synonyms]) =>
    [term, ...synonyms.split(', ')].map((synonym) => [stemWords(synonym), stemWord(term)]),
  ),
);
// Longest first, so that "sand wedge" is replaced before "sand".
const orderedSynonyms = [...termsBySynonym.keys()].sort((first, second) => second.length - first.length);
const synonymPattern = new RegExp(`\\b(${orderedSynonyms.join('|')})\\b`, 'g');

/** Splits `text` into stems, in order, with each synonym replaced by its term. */
export function extractTerms(text: string): string[] {
  return stemWords(text)
    .replace(synonymPattern, (synonym) => termsBySynonym.get(synonym) ?? synonym)
    .split(' ');
}

/** Such a term completes a phrase like "out bunker", but says little about the subject. */
export function isWeakTerm(term: string): boolean {
  return WEAK_TERMS.has(term);
}
