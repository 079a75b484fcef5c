import { z } from 'zod';

import { idSchema, instantSchema } from '../primitives/index.ts';
import { PUTT_LENGTHS } from './putt-length.ts';

export const MAX_STROKES = 15;
export const MAX_PUTTS = 10;
export const FAIRWAY_RESULTS = ['left', 'hit', 'right'] as const;
export type FairwayResult = (typeof FAIRWAY_RESULTS)[number];

/** Every stat is null when untracked. `greenInRegulation` and `upAndDown` override the inferred values. */
const holeScoreValuesSchema = z.object({
  /** Null when the hole is unplayed or picked up. */
  strokes: z.int().min(1).max(MAX_STROKES).nullable(),
  isPickedUp: z.boolean(),
  putts: z.int().min(0).max(MAX_PUTTS).nullable(),
  firstPuttLength: z.enum(PUTT_LENGTHS).nullable(),
  penalties: z
    .int()
    .min(0)
    .max(MAX_STROKES - 1)
    .nullable(),
  fairway: z.enum(FAIRWAY_RESULTS).nullable(),
  greenInRegulation: z.boolean().nullable(),
  upAndDown: z.boolean().nullable(),
  sandSave: z.boolean().nullable(),
});
export type HoleScoreValues = z.infer<typeof holeScoreValuesSchema>;

export const HOLE_SCORE_FIELDS = holeScoreValuesSchema.keyof().options;

/** Absolute values for the fields that changed. */
export const holeScoreChangesSchema = holeScoreValuesSchema.partial();
export type HoleScoreChanges = z.infer<typeof holeScoreChangesSchema>;

export const playOrderIndexSchema = z.int().min(0).max(17);

/** `authorId` is a player id in the same round. */
const fieldEditSchema = z.object({ authorId: idSchema, occurredAt: instantSchema });
export type FieldEdit = z.infer<typeof fieldEditSchema>;

export const holeScoreSchema = holeScoreValuesSchema.extend({
  playerId: idSchema,
  playOrderIndex: playOrderIndexSchema,
  /** The latest edit of each field. A pickup is recorded as an edit of `strokes`. */
  fieldEdits: z.partialRecord(holeScoreValuesSchema.keyof(), fieldEditSchema),
});
export type HoleScore = z.infer<typeof holeScoreSchema>;

export function createUnplayedScore(playerId: string, playOrderIndex: number): HoleScore {
  return {
    playerId,
    playOrderIndex,
    strokes: null,
    isPickedUp: false,
    putts: null,
    firstPuttLength: null,
    penalties: null,
    fairway: null,
    greenInRegulation: null,
    upAndDown: null,
    sandSave: null,
    fieldEdits: {},
  };
}

/** A pickup counts as scored. */
export function isHoleScored(score: HoleScoreValues): boolean {
  return score.strokes !== null || score.isPickedUp;
}

/** Whether the player entered or confirmed the strokes, which nobody else can then change. */
export function isConfirmedByPlayer(score: HoleScore): boolean {
  return isHoleScored(score) && score.fieldEdits.strokes?.authorId === score.playerId;
}
