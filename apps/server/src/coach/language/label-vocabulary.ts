import { memoize } from 'es-toolkit';

import { EXAMPLE_QUESTIONS, LIBRARY_EXAMPLES } from './corpus.ts';
import { extractSearchTerms } from './search-terms.ts';
import { correctSpelling } from './spelling.ts';

function listContentTerms(words: string): string[] {
  return extractSearchTerms(words).filter((term) => /^content:[a-z]/.test(term));
}

const getVocabulary = memoize((label: string) => {
  const examples = [...EXAMPLE_QUESTIONS, ...LIBRARY_EXAMPLES].filter((example) => example.label === label);
  return new Set(examples.flatMap(({ text }) => listContentTerms(correctSpelling(text))));
});

/** Counts the content terms of `words`, a result of `correctSpelling`, that no example of `labels` contains. */
export function countUnrelatedTerms(words: string, labels: readonly string[]): number {
  const vocabularies = labels.map((label) => getVocabulary(label));
  return listContentTerms(words).filter((term) => !vocabularies.some((terms) => terms.has(term))).length;
}
