import { ruleSetType } from '@golf/domain/formats';
import type { Round } from '@golf/domain/rounds';

import type { ServerDependencies } from '../context.ts';
import { deleteDepartedGamePlans } from '../strategy/repositories.ts';
import { createTableRepository, type DocumentRepository } from '../sync/repository.ts';
import { convertNonFriendsToGuests, roundInviteRepository, updateInvites } from './invites.ts';
import { roundRepository } from './round-repository.ts';
import { scheduleScorePush } from './score-push.ts';
import { ruleSets } from './tables.ts';

const ruleSetRepository = createTableRepository(ruleSetType, ruleSets, (ruleSet) => ruleSet.userId);

export function createRoundRepositories({ jobQueue }: ServerDependencies): DocumentRepository[] {
  const sharedRoundRepository: DocumentRepository<Round> = {
    ...roundRepository,
    validateMutation: convertNonFriendsToGuests,
    async handleChange(transaction, change) {
      await updateInvites(jobQueue, transaction, change);
      await deleteDepartedGamePlans(transaction, change);
      await scheduleScorePush(jobQueue, transaction.database, change);
    },
  };
  return [sharedRoundRepository, roundInviteRepository, ruleSetRepository];
}
