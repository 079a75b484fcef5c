import { formatList, joinParagraphs, type ChatReply } from '../chat-request.ts';
import { CONFIDENT_PROBABILITY, MIN_ANSWERED_PROBABILITY } from '../language/classifier.ts';
import { countUnrelatedTerms } from '../language/label-vocabulary.ts';
import type { Question } from '../language/question.ts';
import { findEntry } from '../topics/library.ts';
import { getStyleLine, SUGGESTIONS } from './answer-parts.ts';
import { answerAboutBag } from './bag-answer.ts';
import { answerAboutEntry, answerAboutRecap } from './history-answers.ts';
import { selectIntent } from './intents.ts';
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
import { answerHazard, answerPain, GENERAL_SAFETY_ADVICE } from './safety-answers.ts';
import { answerAboutStats, answerAboutStrokesLost } from './stat-answers.ts';
import { getWording } from './style-wording.ts';
import { answerFromLibrary, listPossibleEntries, restatePreviousTopic } from './topic-answer.ts';
import { answerAboutTournament } from './tournament-answer.ts';

const CAVEAT = 'I’m not sure I understood, so this is my best guess.';
/** With more terms that are unrelated to its label, a question may also describe a hazard in unknown words. */
const MAX_UNRELATED_TERM_COUNT = 1;

const CAPABILITIES = formatList('I can', [
  'Tell you what to work on, and why',
  'Build a plan, like “20 minutes indoors”',
  'Review your last round or prepare the next',
  'Help with a miss, like a slice or fat chips',
  'Pick a club from your bag’s distances',
  'Explain your stats, your handicap or a rule',
]);

function offerHelp(question: Question, moment: 'greeting' | 'notUnderstood'): ChatReply {
  const similarEntries = moment === 'notUnderstood' ? listPossibleEntries(question).slice(0, 2) : [];
  return {
    text: joinParagraphs(
      getStyleLine(question, moment),
      moment === 'notUnderstood' && GENERAL_SAFETY_ADVICE,
      CAPABILITIES,
    ),
    suggestions: [
      ...similarEntries.map((entry) => entry.question),
      SUGGESTIONS.priority,
      SUGGESTIONS.plan,
      SUGGESTIONS.lastRound,
    ],
  };
}

type Answer = (question: Question) => ChatReply;

/** Opens a plain report of the golfer's records in their coaching style. */
function addRecordOpening(answer: Answer): Answer {
  return (question) => {
    const reply = answer(question);
    return { ...reply, text: `${getWording(question).recordOpening} ${reply.text}` };
  };
}

/** The answer to each label that is not a library entry. */
export const ANSWERS_BY_INTENT: Record<string, Answer> = {
  bag: addRecordOpening(answerAboutBag),
  category: answerAboutCategory,
  explanation: (question) => restatePreviousTopic(question) ?? answerWithReasoning(question),
  greeting: (question) => offerHelp(question, 'greeting'),
  handicap: addRecordOpening(answerAboutHandicap),
  lastRound: answerAboutLastRound,
  lessonNotes: (question) => answerAboutEntry(question, 'lessonNote'),
  nextRound: answerAboutNextRound,
  offTopic: (question) => offerHelp(question, 'notUnderstood'),
  pain: answerPain,
  painPoints: (question) => answerAboutEntry(question, 'painPoint'),
  plan: answerWithPlan,
  planRevision: (question) => answerWithPlan(question, findPlanToRevise(question)),
  practiceHistory: addRecordOpening(answerAboutPractice),
  priority: answerWhatToWorkOn,
  recap: answerAboutRecap,
  stats: addRecordOpening(answerAboutStats),
  strokesLost: addRecordOpening(answerAboutStrokesLost),
  swing: (question) => answerAboutEntry(question, 'swing'),
  thanks: (question) => ({ text: getStyleLine(question, 'thanks') }),
  tournament: answerAboutTournament,
  trend: addRecordOpening(answerAboutTrend),
  vitality: addRecordOpening(answerAboutVitality),
};

function hasUnrelatedTerms({ words, hasPain }: Question, label: string): boolean {
  // `planRevision` has no examples of its own.
  const labels = [label === 'planRevision' ? 'plan' : label, ...(hasPain ? ['pain'] : [])];
  return countUnrelatedTerms(words, labels) > MAX_UNRELATED_TERM_COUNT;
}

/** Answers from the golfer's data and the topic library. Equal questions get equal answers. */
export function answerByRules(question: Question): ChatReply {
  const hazardReply = answerHazard(question);
  if (hazardReply) return hazardReply;
  const { label, probability } = selectIntent(question);
  const entry = findEntry(label);
  const reply = entry ? answerFromLibrary(question, entry) : ANSWERS_BY_INTENT[label]?.(question);
  if (!reply || probability < MIN_ANSWERED_PROBABILITY) return offerHelp(question, 'notUnderstood');
  // These two answers contain their own safety advice.
  if (label === 'offTopic' || label === 'pain') return reply;
  if (probability < CONFIDENT_PROBABILITY)
    return { ...reply, text: joinParagraphs(`${CAVEAT} ${GENERAL_SAFETY_ADVICE}`, reply.text) };
  return hasUnrelatedTerms(question, label)
    ? { ...reply, text: joinParagraphs(reply.text, GENERAL_SAFETY_ADVICE) }
    : reply;
}
