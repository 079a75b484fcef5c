import { playOrderIndexSchema } from '@golf/domain/rounds';

import type { LocalValue } from '../../sync/local-values.ts';

const currentHoleSchema = playOrderIndexSchema.nullable();

/** The `playOrderIndex` that Live Round shows for the round `roundId`; null until it has been opened on this phone. */
export function getCurrentHoleValue(roundId: string): LocalValue<number | null> {
  return { key: `currentHole:${roundId}`, schema: currentHoleSchema, defaultValue: null };
}
