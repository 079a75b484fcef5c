import type { Handedness } from '@golf/domain/profile';
import { once, sumBy } from 'es-toolkit';

import { EXAMPLE_QUESTIONS, LIBRARY_EXAMPLES, type Example } from './corpus.ts';
import { extractSearchTerms, getTermBoost } from './search-terms.ts';
import { correctSpelling } from './spelling.ts';
import { computeTermWeights } from './term-weights.ts';

/** The softmax temperature for a one-word question. It grows with length, as the scores do. */
const BASE_TEMPERATURE = 1.1;

/** Words that the corpus lacks are evidence that a question is not about golf. */
const UNKNOWN_WORD_SCORE = 5;

/** From this probability a label is answered without a caveat. */
export const CONFIDENT_PROBABILITY = 0.4;
/** Below this probability the coach says that it did not understand. */
export const MIN_ANSWERED_PROBABILITY = 0.12;

export interface Prediction {
  label: string;
  /** The label's softmax share of the scores. It is a confidence, not a calibrated frequency. */
  probability: number;
}

/** Returns the predictions for `scoredLabels`, the most probable first. */
function computeSoftmax(scoredLabels: { label: string; score: number }[], temperature: number): Prediction[] {
  const maxScore = Math.max(...scoredLabels.map(({ score }) => score));
  const computeWeight = (score: number): number => Math.exp((score - maxScore) / temperature);
  const totalWeight = sumBy(scoredLabels, ({ score }) => computeWeight(score));
  return scoredLabels
    .map(({ label, score }) => ({ label, probability: computeWeight(score) / totalWeight }))
    .sort((first, second) => second.probability - first.probability);
}

/** Indexes one document per label, made of its `questions` and library text, and ranks the labels by BM25. */
export function createClassifier(questions: Example[]): (words: string) => Prediction[] {
  const examplesByLabel = Map.groupBy([...questions, ...LIBRARY_EXAMPLES], (example) => example.label);
  const weightsByTerm = computeTermWeights(
    [...examplesByLabel].map(([label, examples]) => ({
      label,
      terms: examples.flatMap(({ text }) => extractSearchTerms(correctSpelling(text))),
    })),
  );

  return (words) => {
    const terms = extractSearchTerms(words);
    const scoresByLabel = new Map<string, number>();
    for (const term of terms) {
      for (const { label, weight } of weightsByTerm.get(term) ?? [])
        scoresByLabel.set(label, (scoresByLabel.get(label) ?? 0) + weight * getTermBoost(term));
    }
    const unknownTerms = terms.filter((term) => term.startsWith('content:') && !weightsByTerm.has(term));
    scoresByLabel.set(
      'offTopic',
      (scoresByLabel.get('offTopic') ?? 0) + UNKNOWN_WORD_SCORE * Math.sqrt(unknownTerms.length),
    );
    return computeSoftmax(
      [...examplesByLabel.keys()].map((label) => ({ label, score: scoresByLabel.get(label) ?? 0 })),
      BASE_TEMPERATURE * Math.sqrt(words.split(' ').length),
    );
  };
}

/** The first call blocks while it builds the index. */
export const getClassifier = once(() => createClassifier(EXAMPLE_QUESTIONS));

/** The corpus describes a right-hander's ball flight. */
function mirrorDirections(words: string): string {
  return words.replace(/\b(left|right)\b(?! hand| club| it| them| every| all| way| now)/g, (side) =>
    side === 'left' ? 'right' : 'left',
  );
}

/** Ranks every intent and library entry as the subject of `words`, a result of `correctSpelling`. */
export function classifyWords(words: string, handedness: Handedness = 'right'): Prediction[] {
  return getClassifier()(handedness === 'left' ? mirrorDirections(words) : words);
}
