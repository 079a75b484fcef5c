import { computeMeanToPar } from '@golf/domain/coach-voice';
import { getHandicapEstimate } from '@golf/domain/diagnosis';
import { findDrill } from '@golf/domain/drills';
import { getCountingEntries, MIN_DIFFERENTIAL_COUNT, RECENT_DIFFERENTIAL_COUNT } from '@golf/domain/handicap';
import { DAY_MS, formatCount } from '@golf/domain/primitives';
import { formatHandicapIndex } from '@golf/domain/profile';
import { CATEGORIES, CATEGORY_LABELS } from '@golf/domain/skills';
import { computeRoundScore } from '@golf/domain/stats';
import { VITALITY_PROTECTION_DAYS, VITALITY_ROUND_CAP } from '@golf/domain/vitality';

import { formatList, joinParagraphs, type ChatReply } from '../chat-request.ts';
import { HANDICAP_EVIDENCE, VITALITY_EVIDENCE } from '../evidence.ts';
import type { GolferContext } from '../golfer-context.ts';
import type { Question } from '../language/question.ts';
import { getStyleLine, SUGGESTIONS } from './answer-parts.ts';
import { answerAboutLastRound } from './round-answers.ts';

const PRACTICE_DAY_COUNT = 30;
const TREND_ROUND_COUNT = 5;
/** A smaller change between two groups of rounds is within ordinary variation. */
const MIN_TREND_STROKES = 2;

function describeNextStep({ diagnosis: { topPriority } }: GolferContext): string {
  return `To go lower, start with **${CATEGORY_LABELS[topPriority.category].toLowerCase()}**. ${topPriority.reason}`;
}

export function answerAboutVitality(question: Question): ChatReply {
  const { vitality } = question.golfer.diagnosis;
  const fadingCategory = CATEGORIES.find((category) => vitality[category].isFading);
  return {
    text: joinParagraphs(
      `**Skill Vitality** shows how well you’re keeping up each part of your game, not how good it is. A round adds 5 to every category, up to ${VITALITY_ROUND_CAP}. Only drills go higher, by up to 3 each. After ${VITALITY_PROTECTION_DAYS} days without either, it drops half a point a day.`,
      fadingCategory &&
        `Look at ${CATEGORY_LABELS[fadingCategory].toLowerCase()} first. ${getStyleLine(question, 'fading')}`,
    ),
    figures: CATEGORIES.map((category) => ({
      label: CATEGORY_LABELS[category],
      value: String(vitality[category].value),
      note: vitality[category].isFading ? 'Fading' : undefined,
      bar: { fraction: vitality[category].value / 100, markerFraction: VITALITY_ROUND_CAP / 100, category },
    })),
    evidence: [VITALITY_EVIDENCE],
    suggestions: [SUGGESTIONS.plan, SUGGESTIONS.priority],
  };
}

export function answerAboutHandicap({ golfer }: Question): ChatReply {
  const { handicapIndex, entries } = getHandicapEstimate(golfer.finishedRounds);
  return {
    text: joinParagraphs(
      handicapIndex === null
        ? `I need **${MIN_DIFFERENTIAL_COUNT} rounds** on rated tees to estimate your handicap, and you have ${entries.length}. Two nines count as one.`
        : `Your estimate is **${formatHandicapIndex(handicapIndex)}**, from the best ${getCountingEntries(entries).length} of your last ${Math.min(entries.length, RECENT_DIFFERENTIAL_COUNT)} scores.`,
      'Each score is adjusted for the course’s rating and slope, with very high holes capped. Only your better ones count, so it shows your potential, not your average. It’s unofficial.',
      handicapIndex !== null && describeNextStep(golfer),
    ),
    evidence: handicapIndex === null ? [] : [HANDICAP_EVIDENCE],
    link: { label: 'See your handicap', path: '/handicap' },
    suggestions: [SUGGESTIONS.priority],
  };
}

function formatMeanToPar(toPar: number): string {
  return `${Math.abs(toPar).toFixed(1)} ${toPar < 0 ? 'under' : 'over'} par`;
}

export function answerAboutTrend(question: Question): ChatReply {
  const rounds = question.golfer.finishedRounds.filter((round) => !round.isScramble);
  const groupSize = Math.min(TREND_ROUND_COUNT, Math.floor(rounds.length / 2));
  if (groupSize < 2) {
    const reply = answerAboutLastRound(question);
    return { ...reply, text: joinParagraphs('I need four rounds to see a trend.', reply.text) };
  }
  const recentToPar = computeMeanToPar(rounds.slice(-groupSize));
  const earlierToPar = computeMeanToPar(rounds.slice(-2 * groupSize, -groupSize));
  const scores = rounds
    .filter(({ holes }) => holes.length === 18)
    .map((round) => computeRoundScore(round).strokes);
  const direction = recentToPar < earlierToPar ? 'coming down' : 'going up';
  const verdict = Math.abs(recentToPar - earlierToPar) < MIN_TREND_STROKES ? 'holding steady' : direction;
  return {
    text: joinParagraphs(
      `Your scores are **${verdict}**. Your last ${groupSize} rounds average **${formatMeanToPar(recentToPar)}** per 18 holes. The ${groupSize} before them averaged ${formatMeanToPar(earlierToPar)}.`,
      scores.length > 0 && `Your best for 18 holes is **${Math.min(...scores)}**.`,
      describeNextStep(question.golfer),
    ),
    evidence: [{ kind: 'rounds', label: `Last ${2 * groupSize} rounds` }],
    link: { label: 'Open Progress', path: '/progress' },
    suggestions: [SUGGESTIONS.plan],
  };
}

export function answerAboutPractice({ golfer: { drillLogs, now } }: Question): ChatReply {
  const drills = drillLogs
    .filter(
      (log) =>
        log.quality !== null && now.getTime() - Date.parse(log.completedAt) < PRACTICE_DAY_COUNT * DAY_MS,
    )
    .flatMap((log) => findDrill(log.drillId) ?? []);
  const lines = [...Map.groupBy(drills, (drill) => drill.category)].map(
    ([category, { length }]) => `${CATEGORY_LABELS[category]}: ${length}`,
  );
  return {
    text: joinParagraphs(
      `You’ve logged **${formatCount(drills.length, 'drill')}** in the last ${PRACTICE_DAY_COUNT} days.`,
      lines.length > 0 && formatList('By category', lines),
      'Progress shows which drills have helped most.',
    ),
    link: { label: 'Open Progress', path: '/progress' },
    suggestions: [SUGGESTIONS.plan],
  };
}
