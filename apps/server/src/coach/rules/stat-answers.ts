import type { ChatFigure } from '@golf/domain/coach';
import type { Diagnosis } from '@golf/domain/diagnosis';
import { CATEGORY_LABELS } from '@golf/domain/skills';
import {
  computeRoundStats,
  computeStatValue,
  describeBaseline,
  formatStatValue,
  roundStrokesLost,
  SHOT_CATEGORIES,
  STAT_KEYS,
  STATS,
  type RoundStats,
  type StatKey,
} from '@golf/domain/stats';
import { sortBy } from 'es-toolkit';

import { joinParagraphs, type ChatReply } from '../chat-request.ts';
import { listRoundEvidence } from '../evidence.ts';
import type { Question } from '../language/question.ts';
import { SUGGESTIONS } from './answer-parts.ts';

const STAT_GUIDES: Record<StatKey, { pattern: RegExp; definition: string; suggestion: string }> = {
  fairways: {
    pattern: /\b(fairways?|fir|driving)\b/,
    definition: 'A **fairway hit** is a tee shot on a par 4 or 5 that stops on the fairway.',
    suggestion: 'How do I hit more fairways?',
  },
  greens: {
    pattern: /\b(girs?|greens?)\b/,
    definition:
      'A **green in regulation** is reached with two putts left for par: in one shot on a par 3, two on a par 4 and three on a par 5.',
    suggestion: 'How do I hit more greens?',
  },
  upAndDowns: {
    pattern: /\b(up (and |n )?downs?|scrambling)\b/,
    definition:
      'An **up and down** is missing the green, then holing out with one short shot and at most one putt.',
    suggestion: 'How do I chip it closer?',
  },
  sandSaves: {
    pattern: /\b(sand|sandies|sandy|bunkers?)\b/,
    definition: 'A **sand save** is getting up and down from a greenside bunker.',
    suggestion: 'How do I get out of a bunker?',
  },
  putts: {
    pattern: /\bputt(s|ing)\b/,
    definition:
      '**Putts** counts your strokes on the green. It also falls when you miss greens and chip close, so read it beside your three-putts.',
    suggestion: 'How do I stop three-putting?',
  },
  threePutts: {
    pattern: /\b(3|three) putt\w*/,
    definition: 'A **three-putt** is any green where you take three putts or more.',
    suggestion: 'How do I stop three-putting?',
  },
  penalties: {
    pattern: /\bpenalt(y|ies)\b/,
    definition: '**Penalties** counts the strokes added for water, out of bounds, lost and unplayable balls.',
    suggestion: 'How do I stop losing balls?',
  },
};

/** Returns the stat that `words` asks about. A later key is the more specific: three-putts before putts. */
function findAskedStat(words: string): StatKey | undefined {
  return STAT_KEYS.findLast((statKey) => STAT_GUIDES[statKey].pattern.test(words));
}

interface StatComparison {
  statKey: StatKey;
  golferValue: string;
  baselineValue: string;
}

function computeSampleStats({ sampleRounds }: Diagnosis): RoundStats {
  return computeRoundStats(sampleRounds.flatMap((round) => round.holes));
}

/** Formats each stat over the diagnosis's sample beside the baseline's. An untracked stat is left out. */
export function compareStats(diagnosis: Diagnosis): StatComparison[] {
  const stats = computeSampleStats(diagnosis);
  return STAT_KEYS.filter((statKey) => stats[statKey].holeCount > 0).map((statKey) => ({
    statKey,
    golferValue: formatStatValue(statKey, computeStatValue(statKey, stats[statKey])),
    baselineValue: formatStatValue(statKey, diagnosis.baseline[statKey]),
  }));
}

/** A percentage gets a bar, with a marker at the baseline. */
function buildStatFigure(
  diagnosis: Diagnosis,
  { statKey, golferValue, baselineValue }: StatComparison,
): ChatFigure {
  const { label, unit } = STATS[statKey];
  const { count, holeCount } = computeSampleStats(diagnosis)[statKey];
  const bar = { fraction: count / holeCount, markerFraction: diagnosis.baseline[statKey] / 100 };
  return {
    label,
    value: golferValue,
    note: `vs ${baselineValue}`,
    bar: unit === 'percent' ? bar : undefined,
  };
}

function answerAboutOneStat({ golfer }: Question, statKey: StatKey): ChatReply {
  const { definition, suggestion } = STAT_GUIDES[statKey];
  const comparison = compareStats(golfer.diagnosis).find((candidate) => candidate.statKey === statKey);
  const unit = STATS[statKey].unit === 'perRound' ? ' per 18 holes' : '';
  return {
    text: joinParagraphs(
      comparison &&
        `You’re at **${comparison.golferValue}**${unit}. A typical ${describeBaseline(golfer.diagnosis.baseline)} is at ${comparison.baselineValue}.`,
      definition,
      !comparison && 'You haven’t tracked it yet. Add it as you score and I’ll show you your figure.',
    ),
    figures:
      comparison && STATS[statKey].unit === 'percent' ? [buildStatFigure(golfer.diagnosis, comparison)] : [],
    evidence: comparison ? listRoundEvidence(golfer) : [],
    suggestions: [suggestion, SUGGESTIONS.priority],
  };
}

/** Returns the strokes lost per 18 holes by kind of shot, the largest loss first. */
function rankLosses({ strokesLost }: Diagnosis): { label: string; loss: number }[] {
  if (!strokesLost) return [];
  const { byCategory } = roundStrokesLost(strokesLost);
  return sortBy(
    SHOT_CATEGORIES.map((category) => ({ label: CATEGORY_LABELS[category], loss: byCategory[category] })),
    [({ loss }) => -loss],
  );
}

export function describeLargestLoss(diagnosis: Diagnosis): string | null {
  const [largest] = rankLosses(diagnosis);
  if (!largest) return null;
  const baselineName = describeBaseline(diagnosis.baseline);
  return largest.loss > 0
    ? `Your **${largest.label.toLowerCase()}** cost the most: an estimated ${largest.loss.toFixed(1)} shots per 18 holes against a ${baselineName}.`
    : `No part of your game lost shots to a ${baselineName}.`;
}

export function answerAboutStrokesLost({ golfer }: Question): ChatReply {
  const { diagnosis } = golfer;
  const strongest = rankLosses(diagnosis).at(-1);
  return {
    text: joinParagraphs(
      strongest &&
        `${describeLargestLoss(diagnosis)} You’re strongest in **${strongest.label.toLowerCase()}**.`,
      `**Strokes lost** splits the gap between you and a ${describeBaseline(diagnosis.baseline)} into four kinds of shot. ${diagnosis.sampleNote}`,
    ),
    strokesLost: diagnosis.strokesLost ?? undefined,
    evidence: listRoundEvidence(golfer),
    suggestions: [SUGGESTIONS.priority, SUGGESTIONS.plan],
  };
}

function answerAboutAllStats({ golfer }: Question): ChatReply {
  const { diagnosis } = golfer;
  const figures = compareStats(diagnosis).map((comparison) => buildStatFigure(diagnosis, comparison));
  return {
    text: joinParagraphs(
      figures.length > 0 && `Here you are beside a typical ${describeBaseline(diagnosis.baseline)}.`,
      describeLargestLoss(diagnosis),
      diagnosis.sampleNote,
    ),
    figures,
    evidence: listRoundEvidence(golfer),
    link: { label: 'Open Progress', path: '/progress' },
    suggestions: [SUGGESTIONS.priority],
  };
}

export function answerAboutStats(question: Question): ChatReply {
  const statKey = findAskedStat(question.words);
  return statKey ? answerAboutOneStat(question, statKey) : answerAboutAllStats(question);
}
