import { idSchema } from '@golf/domain/primitives';
import { z } from 'zod';

import type { LocalValue } from '../../sync/local-values.ts';

/** The live round that was last opened on this phone. Storing it spares a search of the history. */
export const watchRoundIdValue: LocalValue<string | null> = {
  key: 'watchRoundId',
  schema: idSchema.nullable(),
  defaultValue: null,
};

/** The most recently received edits, oldest first. */
export const acknowledgedEditIdsValue: LocalValue<string[]> = {
  key: 'acknowledgedWatchEditIds',
  schema: z.array(idSchema),
  defaultValue: [],
};
