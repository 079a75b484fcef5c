import {
  createUnplayedScore,
  getHoleScore,
  setHoleScore,
  type CardHole,
  type HoleScore,
  type HoleScoreChanges,
  type Player,
  type PlayerHole,
  type Round,
} from '@golf/domain/rounds';
import { createContext, use, useCallback } from 'react';

import { useEnqueueMutation } from '../../sync/hooks.ts';
import { useRoundValue } from '../rounds/use-round.ts';

/** Holds no scores, so a score tap renders only the components that select that score. */
interface LiveRound {
  blankRound: Round;
  player: Player;
  holes: Omit<PlayerHole, 'score'>[];
  /** Strokes per hole by player id. */
  receivedStrokes: Record<string, number[]>;
  /** The golfer's holes from their last rounds on this course, oldest first. */
  recentCourseHoles: CardHole[];
}

export const LiveRoundContext = createContext<LiveRound | null>(null);

export function useLiveRound(): LiveRound {
  const liveRound = use(LiveRoundContext);
  if (!liveRound) throw new Error('useLiveRound requires a LiveRoundContext ancestor');
  return liveRound;
}

export function useHoleScore(
  playerId: string,
  playOrderIndex: number,
): [HoleScore, (changes: HoleScoreChanges) => void] {
  const roundId = useLiveRound().blankRound.id;
  const enqueueMutation = useEnqueueMutation();
  const score = useRoundValue(roundId, (round) => getHoleScore(round, playerId, playOrderIndex));
  const changeScore = useCallback(
    (changes: HoleScoreChanges) =>
      enqueueMutation(setHoleScore, { roundId, playerId, playOrderIndex, changes }),
    [enqueueMutation, roundId, playerId, playOrderIndex],
  );
  return [score ?? createUnplayedScore(playerId, playOrderIndex), changeScore];
}
