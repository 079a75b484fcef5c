import { sortBy } from 'es-toolkit/array/sortBy';
import { round } from 'es-toolkit/math/round';
import { sum } from 'es-toolkit/math/sum';
import { sumBy } from 'es-toolkit/math/sumBy';

import type { WeatherDay } from '../climate/index.ts';
import type { TeeRating } from '../courses/index.ts';
import { AVERAGE_STROKES_OVER_INDEX } from '../diagnosis/index.ts';
import { STANDARD_SLOPE_RATING } from '../handicap/index.ts';
import { getItemAt, MINUTE_MS } from '../primitives/index.ts';
import { MAX_STROKES } from '../rounds/index.ts';
import type { CardHole } from './card-hole.ts';
import type { GamePlan, HolePlan, HoleStrategy } from './game-plan.ts';
import { findWeatherHour } from './hole-weather.ts';
import { planHole, selectRecentRounds, type StrategyContext } from './plan-hole.ts';
import { selectRoundKeys } from './round-keys.ts';

/** A par 72 takes 4 hours 12 minutes. */
const MINUTES_PER_PAR_STROKE = 3.5;
/** The card's rating knows about greens, slopes and rough that no layout records, so the total leans toward it. */
const RATING_WEIGHT = 0.7;
/** The model counts as this many plays of a hole, against the golfer's own scores there. */
const MODEL_PLAY_COUNT = 10;

export interface GamePlanRequest extends Omit<StrategyContext, 'slopeRating'> {
  /** In play order. */
  holes: readonly CardHole[];
  /** The rating of exactly these holes. */
  rating: TeeRating | null;
  teeTime: string;
  weatherDay: WeatherDay | null;
}

/** Returns the average score of `handicapIndex` over `holeCount` holes with `rating`. */
export function computeRatedScore(handicapIndex: number, rating: TeeRating, holeCount: number): number {
  const strokesOverRating =
    (handicapIndex * rating.slopeRating) / STANDARD_SLOPE_RATING + AVERAGE_STROKES_OVER_INDEX;
  return rating.courseRating + (strokesOverRating * holeCount) / 18;
}

function blendPastScores(modelStrokes: number, pastScores: HolePlan['pastScores']): number {
  if (!pastScores) return modelStrokes;
  const { playCount, averageStrokes } = pastScores;
  return (modelStrokes * MODEL_PLAY_COUNT + averageStrokes * playCount) / (MODEL_PLAY_COUNT + playCount);
}

/** Rounds `expectedStrokes` by largest remainder, so that the targets add up to the rounded total. */
function allocateTargetScores(expectedStrokes: number[]): number[] {
  const spareStrokeCount = Math.round(sum(expectedStrokes)) - sumBy(expectedStrokes, Math.floor);
  const remainders = expectedStrokes.map((strokes, index) => ({ index, remainder: strokes % 1 }));
  const roundedUpIndexes = sortBy(remainders, [({ remainder }) => -remainder])
    .slice(0, spareStrokeCount)
    .map(({ index }) => index);
  return expectedStrokes.map((strokes, index) =>
    Math.min(MAX_STROKES, Math.floor(strokes) + Number(roundedUpIndexes.includes(index))),
  );
}

/** Plans each of `request.holes` for the hour at which it will be reached. Lazy, so that a server can pause between holes. */
export function* planHoles(request: GamePlanRequest): Generator<HoleStrategy> {
  const { holes, rating, teeTime, weatherDay } = request;
  const context = { ...request, slopeRating: rating?.slopeRating ?? null };
  for (const [index, hole] of holes.entries()) {
    const elapsedMinutes = sumBy(holes.slice(0, index), ({ par }) => par) * MINUTES_PER_PAR_STROKE;
    const weatherHour =
      weatherDay && findWeatherHour(weatherDay, Date.parse(teeTime) + elapsedMinutes * MINUTE_MS);
    yield planHole(context, hole, weatherHour);
  }
}

/** Sets the targets and keys of the round for `modelHoles`, the results of `planHoles`. */
export function generateGamePlan(
  request: GamePlanRequest,
  modelHoles: HoleStrategy[] = [...planHoles(request)],
): Omit<GamePlan, 'id' | 'userId' | 'roundId'> {
  const { holes, rating, teeTime, weatherDay, handicapIndex, riskLevel, clubs } = request;
  const modelTotal = sumBy(modelHoles, (hole) => hole.expectedStrokes);
  const ratedTotal = rating ? computeRatedScore(handicapIndex, rating, holes.length) : modelTotal;
  const ratingFactor = 1 + RATING_WEIGHT * (ratedTotal / modelTotal - 1);
  const expectedStrokes = modelHoles.map((hole) =>
    round(blendPastScores(hole.expectedStrokes * ratingFactor, hole.pastScores), 2),
  );
  const targetScores = allocateTargetScores(expectedStrokes);
  const holePlans = modelHoles.map((hole, index) => ({
    ...hole,
    expectedStrokes: getItemAt(expectedStrokes, index),
    targetScore: getItemAt(targetScores, index),
  }));

  const recentRounds = selectRecentRounds(request.finishedRounds);
  return {
    riskLevel,
    teeTime,
    clubs,
    recentRoundCount: recentRounds.length,
    weatherTownName: weatherDay?.townName ?? null,
    keys: selectRoundKeys(recentRounds, holePlans, handicapIndex),
    holes: holePlans,
  };
}
