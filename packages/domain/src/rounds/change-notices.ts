import { difference } from 'es-toolkit/array/difference';

import { formatCount } from '../primitives/index.ts';
import { formatHandicapIndex } from '../profile/index.ts';
import { findClearedStats } from './merge-hole-score.ts';
import { getHoleScore, type Round } from './round.ts';

/** Describes, in words for the golfer `playerId`, the stats cleared and handicaps changed since `previousRound`. */
export function listChangeNotices(previousRound: Round, round: Round, playerId: string): string[] {
  const statNotices = difference(round.scores, previousRound.scores).flatMap((score) => {
    if (score.playerId !== playerId || score.strokes === null) return [];
    const clearedStats = findClearedStats(getHoleScore(previousRound, playerId, score.playOrderIndex), score);
    if (clearedStats.length === 0) return [];
    const subject = `Your ${clearedStats.join(' and ')} on hole ${round.playOrder[score.playOrderIndex]}`;
    return `${subject} don’t fit ${formatCount(score.strokes, 'stroke')}, so they were cleared.`;
  });
  const handicapNotices = round.players.flatMap(({ id, name, handicapIndex }) => {
    const previousIndex = previousRound.players.find((player) => player.id === id)?.handicapIndex;
    if (previousIndex === undefined || handicapIndex === null || handicapIndex === previousIndex) return [];
    const previousText = previousIndex === null ? '' : `, not ${formatHandicapIndex(previousIndex)}`;
    return `${name} now plays off ${formatHandicapIndex(handicapIndex)}${previousText}.`;
  });
  return [...statNotices, ...handicapNotices];
}
