import type { Priority } from '@golf/domain/diagnosis';
import { getItemAt } from '@golf/domain/primitives';
import { CATEGORY_LABELS, type Category, type FaultCode } from '@golf/domain/skills';

import { formatList, joinParagraphs, type ChatReply } from '../chat-request.ts';
import { listInjuryEvidence, listPriorityEvidence } from '../evidence.ts';
import type { Question } from '../language/question.ts';
import { findFaultTopic } from '../topics/library.ts';
import { getPriority, getStyleLine, listLinkedDrillIds, localizeText, SUGGESTIONS } from './answer-parts.ts';
import { getWording } from './style-wording.ts';
import { getClosingLine } from './topic-answer.ts';

/** Where to start in a category when the golfer's data names no fault. */
const COMMON_FAULTS: Record<Category, FaultCode> = {
  putting: 'puttingPace',
  shortGame: 'chipDistance',
  approach: 'fatShot',
  teeShots: 'quickTempo',
  mentalGame: 'lostFocus',
  courseManagement: 'riskyTargets',
};

/** Returns what the golfer's rounds and notes say about `priority`, or an empty string when they say nothing. */
function describeEvidence({ evidence }: Priority): string {
  const signals = evidence.filter(({ source }) => source === 'rounds' || source === 'history').slice(0, 2);
  return signals.map((signal) => signal.text).join(' ');
}

function answerAboutPriority(
  question: Question,
  priority: Priority,
  opening: string,
  closing: string,
): ChatReply {
  const { golfer, constraints } = question;
  const faultCodes = [...priority.faultCodes, COMMON_FAULTS[priority.category]];
  const topic = findFaultTopic(faultCodes[0]);
  return {
    text: joinParagraphs(
      opening,
      topic && `**${getWording(question).adviceHeading}**\n${localizeText(topic.advice, golfer.profile)}`,
      closing,
    ),
    evidence: [...listPriorityEvidence(golfer, priority), ...listInjuryEvidence(constraints.limitations)],
    drillIds: listLinkedDrillIds(question, faultCodes),
    suggestions: [SUGGESTIONS.planForSubject, ...(topic ? [topic.question] : [])],
  };
}

export function answerWhatToWorkOn(question: Question): ChatReply {
  const { priorities, topPriority, sampleRounds } = question.golfer.diagnosis;
  const hasData = sampleRounds.length + question.golfer.historyEntries.length > 0;
  const nextLabel = CATEGORY_LABELS[getItemAt(priorities, 1).category].toLowerCase();
  return answerAboutPriority(
    question,
    topPriority,
    `**${topPriority.headline}.** ${describeEvidence(topPriority) || topPriority.reason}`,
    hasData
      ? `${getClosingLine(question, 'priority')} ${getWording(question).nextPriorityOpening} ${nextLabel}.`
      : getStyleLine(question, 'noData'),
  );
}

export function answerAboutCategory(question: Question): ChatReply {
  const { category = question.golfer.diagnosis.topPriority.category } = question;
  const priority = getPriority(question.golfer, category);
  const rank = question.golfer.diagnosis.priorities.indexOf(priority) + 1;
  const label = CATEGORY_LABELS[category].toLowerCase();
  const evidenceText = describeEvidence(priority);
  const opening = evidenceText
    ? `I rank **${label}** number ${rank} of your six priorities. ${evidenceText}`
    : `Your rounds and notes say nothing about **${label}** yet, so here is where most golfers start.`;
  return answerAboutPriority(
    question,
    priority,
    opening,
    `${getClosingLine(question, 'lessonClosing')} ${getWording(question).detailRequest}`,
  );
}

/** Answers a bare "why?" with what the coach's advice rests on. */
export function answerWithReasoning({ golfer }: Question): ChatReply {
  const { priorities, topPriority, sampleNote } = golfer.diagnosis;
  const lines = priorities
    .slice(0, 3)
    .map(({ category, reason }) => `${CATEGORY_LABELS[category]}: ${reason}`);
  return {
    text: joinParagraphs(
      'My technique tips are the usual causes, so do the check to see which is yours. Your priorities come from your own scores and notes.',
      formatList('Your top three', lines),
      sampleNote,
    ),
    evidence: listPriorityEvidence(golfer, topPriority),
    suggestions: [SUGGESTIONS.plan],
  };
}
