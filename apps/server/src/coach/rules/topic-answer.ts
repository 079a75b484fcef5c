import type { ChatEvidence } from '@golf/domain/coach';
import { listDrillsForFault } from '@golf/domain/drills';
import { formatBodyAreas, SEVERE_INJURY_ADVICE } from '@golf/domain/practice';
import { FAULTS, type FaultCode } from '@golf/domain/skills';
import { union, without } from 'es-toolkit';

import { formatList, joinParagraphs, type ChatReply } from '../chat-request.ts';
import { ENTRY_EVIDENCE, listInjuryEvidence, listRoundEvidence } from '../evidence.ts';
import type { GolferContext } from '../golfer-context.ts';
import type { Question } from '../language/question.ts';
import { findEntry, LIBRARY, type LibraryEntry } from '../topics/library.ts';
import type { Topic } from '../topics/topic.ts';
import {
  formatAge,
  getPriority,
  getStyleLine,
  listLinkedDrillIds,
  localizeText,
  SUGGESTIONS,
} from './answer-parts.ts';
import { findPreviousEntry } from './follow-ups.ts';
import { getWording } from './style-wording.ts';

const MIN_SUGGESTED_PROBABILITY = 0.04;

export const ENTRY_NAMES = {
  swing: 'swing video',
  voice: 'recap',
  painPoint: 'pain points',
  lessonNote: 'lesson notes',
};

/** Finds the main fault of `topic` in the golfer's own history and rounds. */
function listPersonalFindings(
  golfer: GolferContext,
  { faultCodes: [faultCode] }: Topic,
): { text: string; evidence: ChatEvidence[] }[] {
  const { label, category } = FAULTS[faultCode];
  const entry = golfer.historyEntries.findLast(({ faultCodes, absentFaultCodes }) =>
    [...faultCodes, ...absentFaultCodes].includes(faultCode),
  );
  const signal = getPriority(golfer, category).evidence.find(
    ({ source, faultCodes }) => source === 'rounds' && faultCodes.includes(faultCode),
  );
  const findings = signal ? [{ text: signal.text, evidence: listRoundEvidence(golfer) }] : [];
  if (entry?.faultCodes.includes(faultCode))
    findings.push({
      text: `${label} came up in your ${ENTRY_NAMES[entry.type]} ${formatAge(entry.createdAt, golfer.now)}.`,
      evidence: [ENTRY_EVIDENCE[entry.type]],
    });
  return findings;
}

/** An injured golfer gets a caution instead of a call to practice. */
export function getClosingLine(question: Question, moment: 'lessonClosing' | 'priority'): string {
  const { limitations } = question.constraints;
  if (limitations.length === 0) return getStyleLine(question, moment);
  return limitations.some(({ severity }) => severity === 3)
    ? `Save this for later, because of your ${formatBodyAreas(limitations)}. ${SEVERE_INJURY_ADVICE}`
    : `Go easy on your ${formatBodyAreas(limitations)}, and stop if anything hurts.`;
}

/** Returns an explanation when the golfer's injuries exclude every drill for `faultCode`, and otherwise null. */
export function describeExcludedDrills({ constraints }: Question, faultCode: FaultCode): string | null {
  const { limitations } = constraints;
  if (limitations.length === 0 || listDrillsForFault(faultCode, constraints).length > 0) return null;
  return `My drills for ${FAULTS[faultCode].label.toLowerCase()} are too much for your ${formatBodyAreas(limitations)}, so they can wait until you’ve recovered.`;
}

/** Returns the entries that `question` might be about, the most probable first. */
export function listPossibleEntries({ predictions }: Question): LibraryEntry[] {
  return predictions
    .filter(({ probability }) => probability >= MIN_SUGGESTED_PROBABILITY)
    .flatMap(({ label }) => findEntry(label) ?? []);
}

/** Returns the question's other matches, then the topics that share the main fault of `entry`. */
function listRelatedQuestions(question: Question, entry: LibraryEntry): string[] {
  const siblings = LIBRARY.filter(
    (other) =>
      entry.kind !== 'reference' &&
      other.kind !== 'reference' &&
      other.faultCodes.includes(entry.faultCodes[0]),
  );
  return without(union(listPossibleEntries(question), siblings), entry)
    .slice(0, 2)
    .map((other) => other.question);
}

export function answerFromLibrary(question: Question, entry: LibraryEntry): ChatReply {
  const relatedQuestions = listRelatedQuestions(question, entry);
  const wording = getWording(question);
  if (entry.kind === 'reference')
    return {
      text: `${wording.referenceOpening} ${entry.text}`,
      link: entry.link,
      suggestions: relatedQuestions,
    };

  const isFault = entry.kind === 'fault';
  const findings = listPersonalFindings(question.golfer, entry);
  const text = joinParagraphs(
    `${getStyleLine(question, isFault ? 'faultOpening' : 'lessonOpening')} ${entry.summary}`,
    findings.length > 0 && [wording.findingOpening, ...findings.map((finding) => finding.text)].join(' '),
    formatList(isFault ? wording.causesHeading : wording.keysHeading, entry.points),
    `**${wording.checkHeading}**\n${entry.check}`,
    `**${wording.adviceHeading}**\n${entry.advice} ${getClosingLine(question, 'lessonClosing')}`,
    describeExcludedDrills(question, entry.faultCodes[0]),
  );
  return {
    text: localizeText(text, question.golfer.profile),
    evidence: [
      ...findings.flatMap((finding) => finding.evidence),
      ...listInjuryEvidence(question.constraints.limitations),
    ],
    drillIds: listLinkedDrillIds(question, entry.faultCodes),
    suggestions: [SUGGESTIONS.planForSubject, ...relatedQuestions],
  };
}

/** Shortens the lesson that answered the previous question. Returns null when that answer was no lesson. */
export function restatePreviousTopic(question: Question): ChatReply | null {
  const topic = findPreviousEntry(question);
  if (!topic || topic.kind === 'reference') return null;
  const text = joinParagraphs(
    `**In short**\n${topic.summary}`,
    `**One thing to try**\n${topic.advice} ${getClosingLine(question, 'lessonClosing')}`,
  );
  return {
    text: localizeText(text, question.golfer.profile),
    drillIds: listLinkedDrillIds(question, topic.faultCodes).slice(0, 1),
    suggestions: [SUGGESTIONS.planForSubject],
  };
}
