import { getItemAt } from '@golf/domain/primitives';
import type { FairwayResult, HoleScoreChanges, PuttLength } from '@golf/domain/rounds';

/** The probability of each outcome on a hole. */
export interface SkillProfile {
  fairwayRate: number;
  greenRate: number;
  penaltyRate: number;
  upAndDownRate: number;
  repeatedChipRate: number;
  threePuttRate: number;
}

/** The demo golfer at the end of the season, whose weakest category is the short game. */
export const CURRENT_SKILL: SkillProfile = {
  fairwayRate: 0.56,
  greenRate: 0.38,
  penaltyRate: 0.03,
  upAndDownRate: 0.13,
  repeatedChipRate: 0.27,
  threePuttRate: 0.12,
};

/** Creates a linear congruential generator of numbers from 0 to 1. */
export function createRandomGenerator(seed: number): () => number {
  let state = seed;
  return () => {
    state = (Math.imul(state, 1664525) + 1013904223) >>> 0;
    return state / 2 ** 32;
  };
}

/** Simulates one hole of `par`, with every quick stat tracked. */
export function simulateHole(par: number, skill: SkillProfile, getRandom: () => number): HoleScoreChanges {
  const sampleOutcome = (probability: number): boolean => getRandom() < probability;
  const missSide: FairwayResult = sampleOutcome(0.7) ? 'right' : 'left';
  const teeShot = sampleOutcome(skill.fairwayRate) ? 'hit' : missSide;
  const fairway = par === 3 ? null : teeShot;
  const penalties = Number(teeShot !== 'hit' && sampleOutcome(skill.penaltyRate / (1 - skill.fairwayRate)));

  if (penalties === 0 && sampleOutcome(skill.greenRate * (teeShot === 'hit' ? 1.35 : 0.7))) {
    const putts = sampleOutcome(0.11) ? 1 : 2 + Number(sampleOutcome(skill.threePuttRate));
    return { strokes: par - 2 + putts, putts, penalties, fairway };
  }

  const isInBunker = sampleOutcome(0.15);
  const isUpAndDown = sampleOutcome(skill.upAndDownRate * (isInBunker ? 0.6 : 1));
  const putts = isUpAndDown ? 1 : 2 + Number(sampleOutcome(skill.threePuttRate / 5));
  const recoveryCount = Number(teeShot !== 'hit' && sampleOutcome(0.2));
  const chipCount = 1 + Number(!isUpAndDown && sampleOutcome(skill.repeatedChipRate));
  return {
    strokes: par - 2 + penalties + recoveryCount + chipCount + putts,
    putts,
    penalties,
    fairway,
    sandSave: isInBunker ? isUpAndDown : null,
  };
}

/** Equally likely first putts, by the number of putts taken. */
const FIRST_PUTT_LENGTHS: Record<number, PuttLength[]> = {
  1: ['short', 'short', 'medium', 'long'],
  2: ['medium', 'long', 'long', 'lag'],
  3: ['long', 'lag', 'lag'],
};

/** Returns `score` with a first putt length that is plausible for its putts. */
export function addFirstPuttLength(score: HoleScoreChanges, getRandom: () => number): HoleScoreChanges {
  const puttLengths = FIRST_PUTT_LENGTHS[score.putts ?? 0];
  if (!puttLengths) return score;
  return { ...score, firstPuttLength: getItemAt(puttLengths, Math.floor(getRandom() * puttLengths.length)) };
}
