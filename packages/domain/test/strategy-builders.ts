import type { WeatherHour } from '../src/climate/index.ts';
import { getItemAt } from '../src/primitives/index.ts';
import { getPlayerHoles, type Round } from '../src/rounds/index.ts';
import {
  createStandardClubs,
  generateGamePlan,
  getGamePlanId,
  NEUTRAL_LAYOUT,
  type GamePlan,
  type GamePlanRequest,
  type Hazard,
  type HoleLayout,
} from '../src/strategy/index.ts';
import { buildLiveRound, USER_ID } from './builders.ts';

/** Builds a hazard that runs from `startToGreenYards` to `endToGreenYards` before the middle of the green. */
export function buildHazard(
  kind: Hazard['kind'],
  side: Hazard['side'],
  startToGreenYards: number,
  endToGreenYards: number,
): Hazard {
  return { kind, side, startToGreenYards, endToGreenYards };
}

export function buildHoleLayout(
  overrides: Partial<Omit<HoleLayout, 'greenHazards'>> & {
    greenHazards?: Partial<HoleLayout['greenHazards']>;
  } = {},
): HoleLayout {
  return {
    ...NEUTRAL_LAYOUT,
    ...overrides,
    greenHazards: { ...NEUTRAL_LAYOUT.greenHazards, ...overrides.greenHazards },
  };
}

/** Builds a calm hour at the temperature that leaves distances unchanged. */
export function buildWeatherHour(overrides: Partial<WeatherHour> = {}): WeatherHour {
  return {
    datetime: '09:00:00',
    temp: 70,
    windspeed: 0,
    winddir: null,
    precipprob: 0,
    conditions: 'Clear',
    ...overrides,
  };
}

/** Builds a request for `round` by a 15 handicap with a 150-yard 7 iron, without history, layouts or weather. */
export function buildGamePlanRequest(
  overrides: Partial<GamePlanRequest> = {},
  round: Round = buildLiveRound(),
): GamePlanRequest {
  return {
    holes: getPlayerHoles(round, getItemAt(round.players, 0)),
    rating: null,
    teeTime: round.startedAt,
    weatherDay: null,
    clubs: createStandardClubs(150),
    handicapIndex: 15,
    riskLevel: 'balanced',
    finishedRounds: [],
    courseCardId: round.courseCardId,
    courseLayout: null,
    ...overrides,
  };
}

export function buildGamePlan(round: Round, overrides: Partial<GamePlanRequest> = {}): GamePlan {
  return {
    ...generateGamePlan(buildGamePlanRequest(overrides, round)),
    id: getGamePlanId(USER_ID, round.id),
    userId: USER_ID,
    roundId: round.id,
  };
}
