import { tournamentType } from '@golf/domain/tournaments';

import { createTableRepository } from '../sync/repository.ts';
import { tournaments } from './tables.ts';

export const tournamentRepository = createTableRepository(
  tournamentType,
  tournaments,
  (tournament) => tournament.userId,
);
