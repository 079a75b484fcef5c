import { chatMessageRepository } from './coach/repositories.ts';
import type { JobContext, ServerDependencies } from './context.ts';
import { createCourseCardRepository } from './courses/repositories.ts';
import { friendshipRepository } from './friends/friendship-repository.ts';
import { createHistoryEntryRepository } from './history/repositories.ts';
import { loopRepository, stageAttemptRepository } from './loops/repositories.ts';
import { membershipRepository } from './membership/repositories.ts';
import { drillLogRepository, practicePlanRepository } from './practice/repositories.ts';
import { limitationRepository, profileRepository } from './profile/repositories.ts';
import { reminderSettingsRepository } from './reminders/repositories.ts';
import { bagRepository, courseLayoutRepository, gamePlanRepository } from './strategy/repositories.ts';
import { createRoundRepositories } from './rounds/repositories.ts';
import { rulesAnswerRepository } from './rules/repositories.ts';
import { createSwingAnalysisRepository } from './swings/repositories.ts';
import { createDocumentStore } from './sync/document-store.ts';
import type { DocumentRepository } from './sync/repository.ts';
import { tournamentRepository } from './tournaments/repositories.ts';

/** Returns one repository for each entry of the domain's `DOCUMENT_TYPES`. */
function createRepositories(dependencies: ServerDependencies): DocumentRepository[] {
  return [
    bagRepository,
    chatMessageRepository,
    createCourseCardRepository(dependencies),
    courseLayoutRepository,
    drillLogRepository,
    gamePlanRepository,
    friendshipRepository,
    createHistoryEntryRepository(dependencies),
    limitationRepository,
    loopRepository,
    membershipRepository,
    practicePlanRepository,
    profileRepository,
    rulesAnswerRepository,
    reminderSettingsRepository,
    stageAttemptRepository,
    createSwingAnalysisRepository(dependencies),
    tournamentRepository,
    ...createRoundRepositories(dependencies),
  ];
}

/** Returns `dependencies` with a document store over every repository. */
export function createJobContext(dependencies: ServerDependencies): JobContext {
  return {
    ...dependencies,
    documentStore: createDocumentStore(dependencies, createRepositories(dependencies)),
  };
}
