import { z } from 'zod';

import { createTextSchema, idSchema } from '../primitives/index.ts';
import { playOrderIndexSchema } from './hole-score.ts';

export const MAX_GAME_COUNT = 8;
export const MAX_RULE_ITEM_COUNT = 20;
export const MAX_RULE_POINTS = 10;
export const PRESS_RULES = ['off', 'manual', 'automatic'] as const;
export const CUSTOM_BASES = ['none', 'strokePlay', 'stableford', 'skins'] as const;
export type CustomBase = (typeof CUSTOM_BASES)[number];

const ruleItemSchema = z.object({
  label: createTextSchema(30).min(1, 'Name this item.'),
  /** Positive for an award and negative for a penalty, whichever way the base counts. */
  points: z
    .int()
    .min(-MAX_RULE_POINTS)
    .max(MAX_RULE_POINTS)
    .refine((points) => points !== 0, 'An award or penalty needs points.'),
});
export type RuleItem = z.infer<typeof ruleItemSchema>;

export const customRulesSchema = z.object({
  name: createTextSchema(40).min(1, 'Name this format.'),
  base: z.enum(CUSTOM_BASES),
  items: z
    .array(ruleItemSchema)
    .min(1, 'Add at least one award or penalty.')
    .max(MAX_RULE_ITEM_COUNT, `Keep it to ${MAX_RULE_ITEM_COUNT} items.`)
    .superRefine((items, context) => {
      const labels = items.map(({ label }) => label.toLowerCase());
      for (const [index, label] of labels.entries()) {
        if (labels.indexOf(label) < index)
          context.addIssue({
            code: 'custom',
            path: [index, 'label'],
            message: 'Another item has this name.',
          });
      }
    }),
});
export type CustomRules = z.infer<typeof customRulesSchema>;

export const customEventSchema = z.object({
  playerId: idSchema,
  playOrderIndex: playOrderIndexSchema,
  ruleItemLabel: ruleItemSchema.shape.label,
});

export const wolfChoiceSchema = z.object({
  playOrderIndex: playOrderIndexSchema,
  /** Recorded, so that a corrected score or a removed player does not change who was Wolf. */
  wolfId: idSchema,
  /** Null for a lone Wolf. */
  partnerId: idSchema.nullable(),
  isBlind: z.boolean(),
});
export type WolfChoice = z.infer<typeof wolfChoiceSchema>;

const baseGameSchema = z.object({
  id: idSchema,
  isNet: z.boolean(),
  allowancePercent: z.int().min(0).max(100),
  /** Player ids per side. In Wolf their order is the rotation. */
  sides: z.array(z.array(idSchema).max(16)).max(16),
});

/** One competition over the round's scores. */
export const gameSchema = z.discriminatedUnion('format', [
  baseGameSchema.extend({
    format: z.enum(['strokePlay', 'matchPlay', 'scramble', 'bestBall', 'stableford']),
  }),
  baseGameSchema.extend({
    format: z.literal('skins'),
    /** The first `playOrderIndex` of each player who joined mid-round. Earlier holes do not wait for them. */
    entryIndexesByPlayerId: z.record(idSchema, z.int().min(0).max(18)),
  }),
  baseGameSchema.extend({
    format: z.literal('nassau'),
    pressRule: z.enum(PRESS_RULES),
    /** The `playOrderIndex` on which each manual press starts. */
    pressIndexes: z.array(playOrderIndexSchema).max(18),
  }),
  baseGameSchema.extend({ format: z.literal('wolf'), choices: z.array(wolfChoiceSchema).max(18) }),
  baseGameSchema.extend({
    format: z.literal('custom'),
    rules: customRulesSchema,
    events: z.array(customEventSchema).max(18 * 16 * MAX_RULE_ITEM_COUNT),
  }),
]);
export type Game = z.infer<typeof gameSchema>;
export type GameFormat = Game['format'];
export type GameOfFormat<Format extends GameFormat> = Extract<Game, { format: Format }>;

/** Returns the settings of `game`, without what was recorded during play. */
export function clearGameRecords(game: Game): Game {
  switch (game.format) {
    case 'skins':
      return { ...game, entryIndexesByPlayerId: {} };
    case 'nassau':
      return { ...game, pressIndexes: [] };
    case 'wolf':
      return { ...game, choices: [] };
    case 'custom':
      return { ...game, events: [] };
    default:
      return game;
  }
}
