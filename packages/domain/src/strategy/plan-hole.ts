import { mean } from 'es-toolkit/math/mean';
import { round } from 'es-toolkit/math/round';
import { sumBy } from 'es-toolkit/math/sumBy';

import type { WeatherHour } from '../climate/index.ts';
import { STANDARD_SLOPE_RATING } from '../handicap/index.ts';
import type { FinishedRound, PlayerHole } from '../rounds/index.ts';
import { hasPersonalHoleScores } from '../stats/index.ts';
import { adviseHole } from './advise-hole.ts';
import type { Club } from './bag.ts';
import { describeCardHole, type CardHole } from './card-hole.ts';
import type { HoleStrategy, RiskLevel } from './game-plan.ts';
import type { CourseLayout } from './hole-layout.ts';
import { createHoleWeather } from './hole-weather.ts';
import { estimateMissBias, findUsualMiss } from './miss-pattern.ts';

/** A season. The server and the phone read the same rounds, so that their advice agrees. */
export const MAX_HISTORY_ROUND_COUNT = 60;
const RECENT_ROUND_COUNT = 8;
const MAX_PAST_PLAY_COUNT = 10;
const MEAN_STROKE_INDEX = 9.5;
const SEVERITY_PER_STROKE_INDEX = 0.025;
/** Imaginary plays without a penalty, which keep one bad visit from defining a hole. */
const PRIOR_PLAY_COUNT = 3;

/** What is known about a golfer and a course before any hole is planned. */
export interface StrategyContext {
  clubs: Club[];
  handicapIndex: number;
  riskLevel: RiskLevel;
  /** Oldest first. */
  finishedRounds: readonly FinishedRound[];
  courseCardId: string | null;
  courseLayout: CourseLayout | null;
  slopeRating: number | null;
}

/** Returns the latest of `finishedRounds` (oldest first) that hold the golfer's own hole scores. */
export function selectRecentRounds(finishedRounds: readonly FinishedRound[]): FinishedRound[] {
  return finishedRounds.filter(hasPersonalHoleScores).slice(-RECENT_ROUND_COUNT);
}

type CourseHistory = Pick<StrategyContext, 'finishedRounds' | 'courseCardId'>;

function listPastPlays({ finishedRounds, courseCardId }: CourseHistory, hole: CardHole): PlayerHole[] {
  if (courseCardId === null) return [];
  return finishedRounds
    .slice(-MAX_HISTORY_ROUND_COUNT)
    .filter(
      (finishedRound) =>
        finishedRound.round.courseCardId === courseCardId && hasPersonalHoleScores(finishedRound),
    )
    .flatMap(({ holes }) =>
      holes.filter(({ holeNumber, par }) => holeNumber === hole.holeNumber && par === hole.par),
    )
    .slice(-MAX_PAST_PLAY_COUNT);
}

/** Averages the golfer's latest scores on `hole`. Null when there are none. */
export function computePastScores(history: CourseHistory, hole: CardHole): HoleStrategy['pastScores'] {
  const strokes = listPastPlays(history, hole).flatMap(({ score }) => score.strokes ?? []);
  return strokes.length > 0 ? { playCount: strokes.length, averageStrokes: round(mean(strokes), 2) } : null;
}

/** A high slope, a low stroke index and past penalties are all evidence of trouble that the layout may omit. */
function estimateSeverity(
  slopeRating: number | null,
  strokeIndex: number | null,
  pastPlays: PlayerHole[],
): number {
  const slopeFactor = (slopeRating ?? STANDARD_SLOPE_RATING) / STANDARD_SLOPE_RATING;
  const indexFactor =
    1 + (MEAN_STROKE_INDEX - (strokeIndex ?? MEAN_STROKE_INDEX)) * SEVERITY_PER_STROKE_INDEX;
  const penaltyRate =
    sumBy(pastPlays, ({ score }) => score.penalties ?? 0) / (pastPlays.length + PRIOR_PLAY_COUNT);
  return slopeFactor * indexFactor * (1 + penaltyRate);
}

/** Plans `hole` during `weatherHour`. `expectedStrokes` comes from the shot model alone. */
export function planHole(
  context: StrategyContext,
  hole: CardHole,
  weatherHour: WeatherHour | null,
): HoleStrategy {
  const { clubs, handicapIndex, riskLevel } = context;
  const description = describeCardHole(hole, context.courseLayout);
  const pastPlays = listPastPlays(context, hole);
  // A recent drive on this hole is in both lists, so it counts twice.
  const missBias = estimateMissBias([
    ...selectRecentRounds(context.finishedRounds).flatMap(({ holes }) => holes),
    ...pastPlays,
  ]);
  const severity = estimateSeverity(context.slopeRating, hole.strokeIndex, pastPlays);
  return {
    ...description,
    ...adviseHole({ ...description, clubs, handicapIndex, riskLevel, missBias, severity, weatherHour }),
    usualMiss: findUsualMiss(missBias),
    pastScores: computePastScores(context, hole),
    weather: weatherHour && createHoleWeather(weatherHour, description.layout.bearingDegrees),
  };
}
