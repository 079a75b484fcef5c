import { countBy, meanBy } from 'es-toolkit';

/** BM25's k and b. */
const SATURATION = 2;
const LENGTH_NORMALIZATION = 0.3;

interface LabelWeight {
  label: string;
  weight: number;
}

/**
 * Returns, for each term of `documents`, its BM25 weight for each label that has it. MiniSearch computes the same
 * weights, but its index of these terms occupies 45 MB in every API process.
 */
export function computeTermWeights(
  documents: { label: string; terms: string[] }[],
): Map<string, LabelWeight[]> {
  const countedDocuments = documents.map(({ label, terms }) => ({
    label,
    termCounts: Object.entries(countBy(terms, (term) => term)),
  }));
  const meanLength = meanBy(countedDocuments, ({ termCounts }) => termCounts.length);
  const postings = countedDocuments.flatMap(({ label, termCounts }) => {
    const lengthFactor = 1 - LENGTH_NORMALIZATION + (LENGTH_NORMALIZATION * termCounts.length) / meanLength;
    return termCounts.map(([term, count]) => ({
      term,
      label,
      frequency: (count * (SATURATION + 1)) / (count + SATURATION * lengthFactor),
    }));
  });

  const weightsByTerm = new Map<string, LabelWeight[]>();
  for (const [term, matches] of Map.groupBy(postings, (posting) => posting.term)) {
    const inverseFrequency = Math.log(1 + (documents.length - matches.length + 0.5) / (matches.length + 0.5));
    weightsByTerm.set(
      term,
      matches.map(({ label, frequency }) => ({ label, weight: frequency * inverseFrequency })),
    );
  }
  return weightsByTerm;
}
