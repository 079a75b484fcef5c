import type { HistoryEntry } from '@golf/domain/history';
import { CATEGORY_LABELS, FAULTS } from '@golf/domain/skills';
import { truncate } from 'es-toolkit/compat';

import { joinParagraphs, type ChatReply } from '../chat-request.ts';
import { ENTRY_EVIDENCE, listInjuryEvidence } from '../evidence.ts';
import type { Question } from '../language/question.ts';
import { findFaultTopic } from '../topics/library.ts';
import { formatAge, listLinkedDrillIds, localizeText, SUGGESTIONS } from './answer-parts.ts';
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
