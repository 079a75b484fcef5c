import { v5 as createNameBasedId } from 'uuid';
import { z } from 'zod';

import { idSchema, instantSchema } from '../primitives/index.ts';
import type { DocumentType, Endpoint } from '../sync/index.ts';
import { CLUB_IDS, clubSchema } from './bag.ts';
import { GREEN_SIDES, HAZARD_KINDS, holeLayoutSchema, holeNumberSchema } from './hole-layout.ts';

export const RISK_LEVELS = ['safe', 'balanced', 'bold'] as const;
export type RiskLevel = (typeof RISK_LEVELS)[number];

export const AIM_LINES = ['leftEdge', 'leftHalf', 'center', 'rightHalf', 'rightEdge'] as const;
export type AimLine = (typeof AIM_LINES)[number];

const sideSchema = z.enum(['left', 'right']);
export type Side = z.infer<typeof sideSchema>;

const threatSchema = z.object({
  kind: z.enum(HAZARD_KINDS),
  side: z.enum([...GREEN_SIDES, 'across']),
  isGreenside: z.boolean(),
  /** From the tee. */
  startYards: z.number(),
  endYards: z.number(),
});
export type Threat = z.infer<typeof threatSchema>;

const plannedShotSchema = z.object({
  clubId: z.enum(CLUB_IDS),
  distanceYards: z.number(),
  aim: z.enum(AIM_LINES),
  target: z.enum(['fairway', 'layUp', 'green']),
  /** The cheaper miss. Null when the recorded hazards favor none. */
  missSide: z.enum(GREEN_SIDES).nullable(),
  /** The recorded hazard that bears most on the shot. */
  threat: threatSchema.nullable(),
  /** The `HolePosition` where a typical shot finishes, the golfer's usual drift included. */
  along: z.number(),
  offset: z.number(),
  /** The shot's `ShotSpread`. */
  lateralYards: z.number(),
  depthYards: z.number(),
});
export type PlannedShot = z.infer<typeof plannedShotSchema>;

const holeWeatherSchema = z.object({
  temperatureFahrenheit: z.number(),
  windSpeedMph: z.number(),
  /** Null when no direction prevails. */
  windFromDegrees: z.number().nullable(),
  /** Null without both a wind direction and the hole's bearing. A side is where the wind comes from. */
  relativeWind: z.enum(['head', 'tail', 'left', 'right']).nullable(),
  rainPercent: z.number().nullable(),
  /** What the wind and temperature add to a 150-yard shot. */
  distanceChangeYards: z.number(),
});
export type HoleWeather = z.infer<typeof holeWeatherSchema>;

const holeAdviceSchema = z.object({
  /** From the tee to the green. */
  shots: z.array(plannedShotSchema).min(1),
  expectedStrokes: z.number(),
  /** The chance that the tee shot finds a recorded hazard. */
  hazardChance: z.number(),
  /** The best tee shot with another club. `extraStrokes` can be negative in a safe or bold plan. */
  alternative: z
    .object({
      clubId: z.enum(CLUB_IDS),
      aim: z.enum(AIM_LINES),
      extraStrokes: z.number(),
      hazardChance: z.number(),
    })
    .nullable(),
  /** True when water crosses the hole that no club in the bag can carry, even from its edge. */
  hasImpossibleCarry: z.boolean(),
});
export type HoleAdvice = z.infer<typeof holeAdviceSchema>;

const holePlanSchema = holeAdviceSchema.extend({
  holeNumber: holeNumberSchema,
  par: z.int(),
  strokeIndex: z.int().nullable(),
  lengthYards: z.number(),
  /** True when the card has no distance, and `lengthYards` is typical of the par. */
  isLengthAssumed: z.boolean(),
  layout: holeLayoutSchema,
  targetScore: z.int(),
  /** Where the golfer's drives tend to miss, on this hole above all. */
  usualMiss: sideSchema.nullable(),
  pastScores: z.object({ playCount: z.int(), averageStrokes: z.number() }).nullable(),
  weather: holeWeatherSchema.nullable(),
});
export type HolePlan = z.infer<typeof holePlanSchema>;
/** A hole planned on its own. Target scores are set over a whole round. */
export type HoleStrategy = Omit<HolePlan, 'targetScore'>;

const roundKeySchema = z.object({
  kind: z.enum([
    'missLeft',
    'missRight',
    'penalties',
    'threePutts',
    'slowStart',
    'weakFinish',
    'bigNumbers',
    'hardHoles',
    'scoringHoles',
    'middleOfGreen',
  ]),
  /** The figure behind the key. Its unit depends on `kind`. */
  value: z.number(),
  holeNumbers: z.array(holeNumberSchema),
});
export type RoundKey = z.infer<typeof roundKeySchema>;

/**
 * One golfer's plan for one round. Only the server writes it. It holds figures and no sentences, so that
 * its wording follows the golfer's current units and coach.
 */
const gamePlanSchema = z.object({
  id: idSchema,
  userId: idSchema,
  roundId: idSchema,
  riskLevel: z.enum(RISK_LEVELS),
  teeTime: instantSchema,
  /** The bag that the plan was made for. */
  clubs: z.array(clubSchema),
  /** How many recent rounds the keys and the miss pattern come from. */
  recentRoundCount: z.int(),
  weatherTownName: z.string().nullable(),
  keys: z.array(roundKeySchema),
  /** In play order. */
  holes: z.array(holePlanSchema),
});
export type GamePlan = z.infer<typeof gamePlanSchema>;

export const gamePlanType: DocumentType<GamePlan> = {
  name: 'gamePlan',
  label: 'Game plan',
  schema: gamePlanSchema,
};

/** The id is derived, so that Live Round finds its plan without searching the history. */
export function getGamePlanId(userId: string, roundId: string): string {
  return createNameBasedId(roundId, userId);
}

/** Creates or replaces the caller's plan. The plan reaches the phone through sync. */
export const generateGamePlanEndpoint = {
  path: '/v1/game-plans/generate',
  requestSchema: gamePlanSchema.pick({ roundId: true, riskLevel: true, teeTime: true }),
  responseSchema: z.object({}),
} satisfies Endpoint;
