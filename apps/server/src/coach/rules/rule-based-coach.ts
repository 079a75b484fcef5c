import { getItemAt } from '@golf/domain/primitives';

import { formatList, joinParagraphs, type ChatReply } from '../chat-request.ts';
import { findBodyAreas } from '../language/health.ts';
import { listSimilarEntries } from '../language/library-search.ts';
import type { Question } from '../language/question.ts';
import { getStyleLine, SUGGESTIONS } from './answer-parts.ts';
import { answerAboutEntry } from './history-answers.ts';
import { classifyQuestion, type Intent } from './intents.ts';
import { answerWithPlan } from './plan-answer.ts';
import { findPlanToRevise } from './plan-request.ts';
import { answerAboutCategory, answerWhatToWorkOn, answerWithReasoning } from './priority-answers.ts';
import {
  answerAboutHandicap,
  answerAboutPractice,
  answerAboutTrend,
  answerAboutVitality,
} from './progress-answers.ts';
import { answerAboutLastRound, answerAboutNextRound } from './round-answers.ts';
import { answerHazard, answerPain, PAIN_ADVICE } from './safety-answers.ts';
import { answerAboutStats, answerAboutStrokesLost } from './stat-answers.ts';
import { answerFromLibrary } from './topic-answer.ts';

const CAPABILITIES = formatList('I can', [
  'Tell you what to work on, and why',
  'Build a plan, like “20 minutes indoors”',
  'Review your last round or prepare the next',
  'Help with a miss, like a slice or fat chips',
  'Explain your stats, Vitality or handicap',
]);

function offerHelp(question: Question, moment: 'greeting' | 'notUnderstood'): ChatReply {
  const similarEntries = moment === 'notUnderstood' ? listSimilarEntries(question.words).slice(0, 2) : [];
  const hasBodyPart = findBodyAreas(question.words).length > 0;
  return {
    text: joinParagraphs(getStyleLine(question, moment), hasBodyPart && PAIN_ADVICE, CAPABILITIES),
    suggestions: [
      ...similarEntries.map((entry) => entry.question),
      SUGGESTIONS.priority,
      SUGGESTIONS.plan,
      SUGGESTIONS.lastRound,
    ],
  };
}

const ANSWERS: Record<Intent, (question: Question) => ChatReply> = {
  category: answerAboutCategory,
  explanation: answerWithReasoning,
  greeting: (question) => offerHelp(question, 'greeting'),
  handicap: answerAboutHandicap,
  lastRound: answerAboutLastRound,
  lessonNotes: (question) => answerAboutEntry(question, 'lessonNote'),
  library: (question) => answerFromLibrary(question, getItemAt(question.libraryEntries, 0)),
  nextRound: answerAboutNextRound,
  pain: answerPain,
  painPoints: (question) => answerAboutEntry(question, 'painPoint'),
  plan: answerWithPlan,
  planRevision: (question) => answerWithPlan(question, findPlanToRevise(question)),
  practiceHistory: answerAboutPractice,
  priority: answerWhatToWorkOn,
  recap: (question) => answerAboutEntry(question, 'voice'),
  stats: answerAboutStats,
  strokesLost: answerAboutStrokesLost,
  swing: (question) => answerAboutEntry(question, 'swing'),
  thanks: (question) => ({ text: getStyleLine(question, 'thanks') }),
  trend: answerAboutTrend,
  unknown: (question) => offerHelp(question, 'notUnderstood'),
  vitality: answerAboutVitality,
};

/** Answers from the golfer's data and the topic library. Equal questions get equal answers. */
export function answerByRules(question: Question): ChatReply {
  return answerHazard(question) ?? ANSWERS[classifyQuestion(question)](question);
}
