import { listDrillsForFault } from '@golf/domain/drills';
import { FAULT_CODES } from '@golf/domain/skills';
import { expect, it } from 'vitest';

import { EXAMPLE_QUESTIONS } from '../language/corpus.ts';
import { ANSWERS_BY_INTENT } from '../rules/rule-based-coach.ts';
import { HAZARDS } from '../rules/safety-answers.ts';
import { LIBRARY } from './library.ts';

const TOPICS = LIBRARY.filter((entry) => entry.kind !== 'reference');

it('has a topic for every fault', () => {
  expect(TOPICS.map((topic) => topic.faultCodes[0])).toEqual(expect.arrayContaining([...FAULT_CODES]));
});

it('links every topic to a drill that a beginner can do', () => {
  const hasDrill = (faultCode) =>
    listDrillsForFault(faultCode, { level: 'beginner', limitations: [] }).length > 0;

  expect(TOPICS.filter((topic) => !topic.faultCodes.some(hasDrill))).toEqual([]);
});

it('has one corpus file for each answer that the classifier selects', () => {
  const corpusLabels = EXAMPLE_QUESTIONS.map((example) => example.label);

  expect(new Set([...corpusLabels, 'planRevision', 'selfHarm'])).toEqual(
    new Set([
      ...LIBRARY.map((entry) => entry.id),
      ...Object.keys(ANSWERS_BY_INTENT),
      ...HAZARDS.map((hazard) => hazard.label),
    ]),
  );
});
