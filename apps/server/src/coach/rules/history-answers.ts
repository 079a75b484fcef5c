import type { HistoryEntry } from '@golf/domain/history';
import { formatBodyAreas } from '@golf/domain/practice';
import { CATEGORY_LABELS, FAULTS } from '@golf/domain/skills';
import { truncate } from 'es-toolkit/compat';

import { joinParagraphs, type ChatReply } from '../chat-request.ts';
import { ENTRY_EVIDENCE, listInjuryEvidence } from '../evidence.ts';
import { findMentionedLimitations } from '../language/health.ts';
import type { Question } from '../language/question.ts';
import { findFaultTopic } from '../topics/library.ts';
import { formatAge, listLinkedDrillIds, localizeText, SUGGESTIONS } from './answer-parts.ts';
import { LOG_INJURY_LINK } from './safety-answers.ts';
import { getWording } from './style-wording.ts';
import { describeExcludedDrills, ENTRY_NAMES, getClosingLine } from './topic-answer.ts';

const MAX_QUOTE_LENGTH = 220;

const ENTRY_LINKS: Record<HistoryEntry['type'], ChatReply['link']> = {
  swing: { label: 'Open your swings', path: '/swings' },
  voice: { label: 'Add a recap', path: '/coaching-inputs' },
  painPoint: { label: 'Update pain points', path: '/pain-points' },
  lessonNote: { label: 'Add lesson notes', path: '/coaching-inputs?tab=lessonNote' },
};

function describeTags({ faultCodes, categories }: HistoryEntry): string {
  const labels =
    faultCodes.length > 0
      ? faultCodes.map((code) => FAULTS[code].label)
      : categories.map((category) => CATEGORY_LABELS[category]);
  return labels.length > 0
    ? `What I took from it: **${labels.join(', ').toLowerCase()}**.`
    : 'It names nothing to fix.';
}

/** Discusses the golfer's latest history entry of `entryType`. */
export function answerAboutEntry(question: Question, entryType: HistoryEntry['type']): ChatReply {
  const { golfer, constraints } = question;
  const entry = golfer.historyEntries.findLast(({ type }) => type === entryType);
  if (!entry)
    return {
      text: `I have no ${ENTRY_NAMES[entryType]} from you yet. Once I do, I’ll go through it with you and work it into your plans.`,
      link: ENTRY_LINKS[entryType],
    };

  const excerpt = truncate(entry.text.replace(/[\s*]+/g, ' '), {
    length: MAX_QUOTE_LENGTH,
    separator: ' ',
    omission: '…',
  });
  const source = `From your ${ENTRY_NAMES[entryType]} ${formatAge(entry.createdAt, golfer.now)}`;
  const isSwing = entryType === 'swing';
  const topic = findFaultTopic(entry.faultCodes[0]);
  return {
    text: joinParagraphs(
      excerpt && `${source}: ${isSwing ? excerpt : `“${excerpt}”`}`,
      !isSwing && describeTags(entry),
      topic && localizeText(topic.summary, golfer.profile),
      topic &&
        `**${getWording(question).adviceHeading}**\n${localizeText(topic.advice, golfer.profile)} ${getClosingLine(question, 'lessonClosing')}`,
      topic && describeExcludedDrills(question, topic.faultCodes[0]),
    ),
    evidence: [ENTRY_EVIDENCE[entryType], ...listInjuryEvidence(constraints.limitations)],
    drillIds: listLinkedDrillIds(question, entry.faultCodes),
    link: isSwing ? ENTRY_LINKS.swing : undefined,
    suggestions: topic ? [SUGGESTIONS.planForSubject, topic.question] : [SUGGESTIONS.priority],
  };
}

/** Discusses the latest recap. Pain that it reports, and that is not logged, restricts the linked drills. */
export function answerAboutRecap(question: Question): ChatReply {
  const { golfer, constraints } = question;
  const recapText = golfer.historyEntries.findLast(({ type }) => type === 'voice')?.text ?? '';
  const reportedLimitations = findMentionedLimitations(recapText.split(/[.!?\n]+/)).filter(({ area }) =>
    constraints.limitations.every((known) => known.area !== area),
  );
  if (reportedLimitations.length === 0) return answerAboutEntry(question, 'voice');

  const limitations = [...constraints.limitations, ...reportedLimitations];
  const reply = answerAboutEntry({ ...question, constraints: { ...constraints, limitations } }, 'voice');
  return {
    ...reply,
    text: joinParagraphs(
      reply.text,
      `You mentioned your ${formatBodyAreas(reportedLimitations)}. If it’s still sore, log it so that your plans work around it, and see a doctor or physical therapist if it doesn’t settle.`,
    ),
    link: LOG_INJURY_LINK,
  };
}
