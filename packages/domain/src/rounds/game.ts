import { z } from 'zod';

import { idSchema } from '../primitives/index.ts';

export const GAME_FORMATS = [
  'strokePlay',
  'matchPlay',
  'skins',
  'scramble',
  'bestBall',
  'nassau',
  'stableford',
  'wolf',
  'custom',
] as const;

/** One competition over the round's scores. */
export const gameSchema = z.object({
  id: idSchema,
  format: z.enum(GAME_FORMATS),
  isNet: z.boolean(),
  allowancePercent: z.int().min(0).max(100),
  /** Player ids per side. */
  sides: z.array(z.array(idSchema).min(1).max(4)).min(1).max(16),
});
export type Game = z.infer<typeof gameSchema>;
