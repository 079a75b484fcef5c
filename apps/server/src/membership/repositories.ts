import { membershipType } from '@golf/domain/membership';

import { createTableRepository } from '../sync/repository.ts';
import { memberships } from './tables.ts';

export const membershipRepository = createTableRepository(
  membershipType,
  memberships,
  (membership) => membership.id,
);
