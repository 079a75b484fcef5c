import { getItemAt } from '../primitives/index.ts';
import type { PuttLength } from '../rounds/index.ts';
import { getBaseline, HANDICAP_STEP, type Baseline } from './baseline.ts';

/**
 * Shot Scope's make percentages for handicaps 0, 5, 10, 15, 20 and 25, read in a third-party transcription.
 * Each is the mean of the published distance ranges within the band.
 */
const MAKE_PERCENTS: Record<PuttLength, number[]> = {
  short: [87, 81.5, 80.5, 76, 72.5, 68],
  medium: [41.5, 39, 32.5, 29, 25.5, 23.5],
  long: [12.7, 13, 11.7, 10.7, 8.7, 7.3],
  lag: [4, 3, 3, 2, 2, 2],
};

/** PGA Tour rates from 3, 10, 20 and 40 feet, derived from Broadie's expected putts and the one-putt rates. */
const TOUR_THREE_PUTT_PERCENTS: Record<PuttLength, number> = { short: 0, medium: 1, long: 2, lag: 10 };

/** Assumed to equal the Tour's count per round. */
const SCRATCH_THREE_PUTTS = getBaseline(0).threePutts;

/** Returns the mean number of putts that the golfer of `baseline` takes from `puttLength`. */
export function computeExpectedPutts(puttLength: PuttLength, baseline: Baseline): number {
  const makePercent = getItemAt(MAKE_PERCENTS[puttLength], baseline.handicap / HANDICAP_STEP);
  const threePuttPercent = (TOUR_THREE_PUTT_PERCENTS[puttLength] * baseline.threePutts) / SCRATCH_THREE_PUTTS;
  return 2 + (threePuttPercent - makePercent) / 100;
}
