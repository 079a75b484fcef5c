import type { ServerDependencies } from './context.ts';
import { courseCardRepository } from './courses/repositories.ts';
import { historyEntryRepository } from './history/repositories.ts';
import { membershipRepository } from './membership/repositories.ts';
import { drillLogRepository, practicePlanRepository } from './practice/repositories.ts';
import { limitationRepository, profileRepository } from './profile/repositories.ts';
import { roundRepository } from './rounds/round-repository.ts';
import type { DocumentRepository } from './sync/repository.ts';

/** Returns one repository for each entry of the domain's `DOCUMENT_TYPES`. */
export function createRepositories(dependencies: ServerDependencies): DocumentRepository[] {
  return [
    // In alphabetical order.
    courseCardRepository,
    drillLogRepository,
    historyEntryRepository,
    limitationRepository,
    membershipRepository,
    practicePlanRepository,
    profileRepository,
    roundRepository,
  ];
}
