import { chatMessageType } from '../coach/index.ts';
import { courseCardType, courseMutations } from '../courses/index.ts';
import { ruleSetMutations, ruleSetType } from '../formats/index.ts';
import { friendMutations, friendshipType, roundInviteType } from '../friends/index.ts';
import { historyEntryType, historyMutations } from '../history/index.ts';
import { loopMutations, loopType, stageAttemptType } from '../loops/index.ts';
import { membershipType } from '../membership/index.ts';
import { drillLogType, practiceMutations, practicePlanType } from '../practice/index.ts';
import { limitationType, profileMutations, profileType } from '../profile/index.ts';
import { reminderSettingsType, updateReminderSettings } from '../reminders/index.ts';
import { roundMutations, roundType } from '../rounds/index.ts';
import { rulesAnswerMutations, rulesAnswerType } from '../rules/index.ts';
import { bagType, courseLayoutType, gamePlanType, strategyMutations } from '../strategy/index.ts';
import { swingAnalysisType, swingMutations } from '../swings/index.ts';
import type { DocumentType, Mutation } from '../sync/index.ts';
import { tournamentMutations, tournamentType } from '../tournaments/index.ts';

export const DOCUMENT_TYPES: DocumentType[] = [
  // Every synchronized document. The server has one repository for each.
  bagType,
  chatMessageType,
  courseCardType,
  courseLayoutType,
  drillLogType,
  gamePlanType,
  friendshipType,
  historyEntryType,
  limitationType,
  loopType,
  membershipType,
  practicePlanType,
  profileType,
  reminderSettingsType,
  roundInviteType,
  roundType,
  rulesAnswerType,
  stageAttemptType,
  swingAnalysisType,
  tournamentType,
  ruleSetType,
];

export const MUTATIONS: Mutation[] = [
  // Every change that a phone can push.
  ...courseMutations,
  ...friendMutations,
  ...historyMutations,
  ...loopMutations,
  ...practiceMutations,
  ...profileMutations,
  ...roundMutations,
  ...rulesAnswerMutations,
  ...strategyMutations,
  ...swingMutations,
  ...tournamentMutations,
  ...ruleSetMutations,
  updateReminderSettings,
];

const documentTypesByName = new Map(DOCUMENT_TYPES.map((documentType) => [documentType.name, documentType]));
const mutationsByName = new Map(MUTATIONS.map((mutation) => [mutation.name, mutation]));

export function findDocumentType(name: string): DocumentType | undefined {
  return documentTypesByName.get(name);
}

export function findMutation(name: string): Mutation | undefined {
  return mutationsByName.get(name);
}
