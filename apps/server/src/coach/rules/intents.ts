import { getItemAt } from '@golf/domain/primitives';

import { CONFIDENT_PROBABILITY, MIN_ANSWERED_PROBABILITY, type Prediction } from '../language/classifier.ts';
import { findMentionedLimitations } from '../language/health.ts';
import type { Question } from '../language/question.ts';
import { findEntry } from '../topics/library.ts';
import { classifyFollowUp, isQualifier, isRemedyRequest } from './follow-ups.ts';
import { findPlanToRevise } from './plan-request.ts';

const PLAN_WORDS = /\b((?<!game )plan|(want|need|give|gimme|build|make) (\w+ ){0,4}session)\b/;
const ELAPSED_TIME = /\bafter (\w+ ){1,3}(minutes|hours?|session)\b/;
/** Questions with these labels mention a duration or a plan without asking for a practice session. */
const NON_PLAN_LABELS = [
  'backNine',
  'lessonNotes',
  'nextRound',
  'offTopic',
  'practiceHabits',
  'practiceHistory',
  'slowPlay',
  'tournament',
  'warmUp',
];

function isPlanRequest({ words, preferences, predictions }: Question): boolean {
  const { label, probability } = getItemAt(predictions, 0);
  if (probability >= CONFIDENT_PROBABILITY) {
    if (label === 'plan') return true;
    if (NON_PLAN_LABELS.includes(label) || findEntry(label)?.kind === 'reference') return false;
  }
  return (preferences.minutes !== null || PLAN_WORDS.test(words)) && !ELAPSED_TIME.test(words);
}

/** A plan can work around pain only when its body area is known and it does not sound serious. */
function canPlanAroundPain({ text }: Question): boolean {
  const limitations = findMentionedLimitations([text]);
  return limitations.length > 0 && limitations.every(({ severity }) => severity < 3);
}

/** Without a confident label, falls back on the previous question, and then on the category that is named. */
function selectSubject(question: Question): Prediction {
  const ownPrediction = getItemAt(question.predictions, 0);
  if (ownPrediction.probability >= CONFIDENT_PROBABILITY && !isQualifier(question)) return ownPrediction;
  const prediction = classifyFollowUp(question) ?? ownPrediction;
  return prediction.probability < MIN_ANSWERED_PROBABILITY && question.category
    ? { label: 'category', probability: MIN_ANSWERED_PROBABILITY }
    : prediction;
}

/** Decides what `question` asks for. Pain and explicit plan requests override the classifier. */
export function selectIntent(question: Question): Prediction {
  if (!question.hasPain || canPlanAroundPain(question)) {
    if (findPlanToRevise(question)) return { label: 'planRevision', probability: 1 };
    if (isPlanRequest(question) || isRemedyRequest(question)) return { label: 'plan', probability: 1 };
  }
  return question.hasPain ? { label: 'pain', probability: 1 } : selectSubject(question);
}
