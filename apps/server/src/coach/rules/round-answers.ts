import type { ChatFigure } from '@golf/domain/coach';
import { selectRoundMoment } from '@golf/domain/coach-voice';
import { computeDiagnosis } from '@golf/domain/diagnosis';
import { computeLeaderboard, getGameName, type Standing } from '@golf/domain/formats';
import { formatCount, formatDate } from '@golf/domain/primitives';
import { formatToPar, type FinishedRound } from '@golf/domain/rounds';
import type { Category, FaultCode } from '@golf/domain/skills';
import {
  computeRoundScore,
  computeRoundStats,
  hasPersonalHoleScores,
  STAT_KEYS,
  STATS,
} from '@golf/domain/stats';

import { formatList, joinParagraphs, type ChatReply } from '../chat-request.ts';
import { listInjuryEvidence, listRoundEvidence } from '../evidence.ts';
import type { Question } from '../language/question.ts';
import { getStyleLine, listLinkedDrillIds, localizeText, SUGGESTIONS } from './answer-parts.ts';
import { answerWithPlan } from './plan-answer.ts';
import { describeLargestLoss } from './stat-answers.ts';
import { getWording } from './style-wording.ts';
import { getClosingLine } from './topic-answer.ts';

/** How to score with a weakness that cannot be fixed before the round. */
const ROUND_TACTICS: Record<Category, string> = {
  putting: 'Learn the pace on the practice green, and roll long putts to finish beside the hole',
  shortGame: 'Get the first chip on the green, and putt from off it when you can',
  approach: 'Take one more club and aim at the middle of every green',
  teeShots: 'Tee off with the longest club that you can keep in play',
  mentalGame: 'Keep one routine, and start fresh after every hole',
  courseManagement: 'Aim away from penalties, and take the easy way out of trouble',
};
const FAULT_TACTICS: Partial<Record<FaultCode, string>> = {
  slice: 'Your miss is {right}, so leave room on that side and club down where trouble is there',
  hook: 'Your miss is {left}, so leave room on that side and club down where trouble is there',
};

export const ROUND_SUGGESTIONS = ['How should I warm up?', 'How do I handle first-tee nerves?'];

function answerWithoutRounds(question: Question): ChatReply {
  return {
    text: `You haven’t finished a round here yet. ${getStyleLine(question, 'noData')}`,
    link: { label: 'Add a past round', path: '/past-round' },
  };
}

function listStatFigures({ holes }: FinishedRound): ChatFigure[] {
  const stats = computeRoundStats(holes);
  return STAT_KEYS.filter((statKey) => stats[statKey].holeCount > 0).map((statKey) => {
    const { count, holeCount } = stats[statKey];
    const { label, unit } = STATS[statKey];
    return unit === 'percent'
      ? { label, value: `${count}/${holeCount}`, bar: { fraction: count / holeCount } }
      : { label, value: String(count) };
  });
}

const ORDINAL_SUFFIXES: Record<number, string> = { 1: 'st', 2: 'nd', 3: 'rd' };

function describeOutcome({ rank, isTied }: Standing, sideCount: number): string {
  if (rank === 1 && !isTied) return 'you won';
  if (sideCount === 2) return isTied ? 'you tied' : 'you lost';
  return `you ${isTied ? 'tied for' : 'finished'} ${rank}${ORDINAL_SUFFIXES[rank] ?? 'th'} of ${sideCount}`;
}

/** Names no other player, because the chat can later be sent to an outside provider. */
function listGameResults({ round, player }: FinishedRound): string[] {
  return round.games.flatMap((game) => {
    const { standings, unit, isFinal } = computeLeaderboard(round, game);
    const standing = standings.find(({ playerIds }) => playerIds.includes(player.id));
    if (!standing || !isFinal || standings.length < 2) return [];
    const skinsText = unit === 'skins' ? `, with ${formatCount(standing.value ?? 0, 'skin')}` : '';
    return `${getGameName(game)}: ${describeOutcome(standing, standings.length)}${skinsText}`;
  });
}

export function answerAboutLastRound(question: Question): ChatReply {
  const { golfer } = question;
  const lastRound = golfer.finishedRounds.at(-1);
  if (!lastRound) return answerWithoutRounds(question);
  const { round, holes, isScramble } = lastRound;
  const { strokes, toPar } = computeRoundScore(lastRound);
  const diagnosis = computeDiagnosis({ ...golfer, historyEntries: [] }, golfer.now, round.id);
  const gameResults = listGameResults(lastRound);
  const scoreText = `**${strokes} (${formatToPar(toPar)})** for ${holes.length} holes at ${round.course.name}`;
  return {
    text: joinParagraphs(
      `${isScramble ? 'Your team' : 'You'} shot ${scoreText} on ${formatDate(round.playedOn, 'short')}. ${getStyleLine(question, selectRoundMoment(lastRound, golfer.finishedRounds))}`,
      gameResults.length > 0 && formatList('Your games', gameResults),
      describeLargestLoss(diagnosis) ??
        'Track putts and fairways on your own ball next time, and I can show you where the shots went.',
    ),
    figures: hasPersonalHoleScores(lastRound) ? listStatFigures(lastRound) : [],
    evidence: [{ kind: 'rounds', label: 'Last round' }],
    drillIds: listLinkedDrillIds(question, diagnosis.topPriority.faultCodes),
    link: { label: 'Open the round', path: `/rounds/${round.id}/summary` },
    suggestions: [SUGGESTIONS.planForSubject, SUGGESTIONS.nextRound],
  };
}

/** Lists how to play around the golfer's three largest weaknesses. */
export function formatRoundTactics(question: Question): string {
  const { golfer } = question;
  const tactics = golfer.diagnosis.priorities
    .slice(0, 3)
    .map(
      ({ category, faultCodes: [faultCode] }) =>
        (faultCode && FAULT_TACTICS[faultCode]) ?? ROUND_TACTICS[category],
    );
  return localizeText(formatList(getWording(question).tacticsHeading, tactics), golfer.profile);
}

export function answerAboutNextRound(question: Question): ChatReply {
  const { golfer, constraints } = question;
  return {
    text: joinParagraphs(
      `${getStyleLine(question, 'roundPreparation')} ${golfer.diagnosis.topPriority.reason}`,
      formatRoundTactics(question),
      constraints.limitations.length > 0 && getClosingLine(question, 'priority'),
      'Do this session a day or two before, then leave your swing alone. Set the round up in advance for a hole-by-hole game plan.',
    ),
    evidence: [...listRoundEvidence(golfer), ...listInjuryEvidence(constraints.limitations)],
    plan: answerWithPlan(question).plan,
    link: { label: 'Set up the round', path: '/rounds/new' },
    suggestions: ROUND_SUGGESTIONS,
  };
}
