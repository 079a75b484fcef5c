import { noop } from 'es-toolkit/function/noop';
import { z } from 'zod';

import { exportDataEndpoint } from '../account/index.ts';
import { MEMBERSHIP_PLANS, RENEWAL_STATUSES } from '../membership/index.ts';

/** The first segment of a route. Injury and pain screens are absent: a visit alone is health information. */
export const screenNameSchema = z.enum([
  'bag',
  'coach',
  'courses',
  'drills',
  'friends',
  'handicap',
  'home',
  'loops',
  'onboarding',
  'paywall',
  'planner',
  'plans',
  'play',
  'practice',
  'progress',
  'rounds',
  'rules',
  'settings',
  'sign-in',
  'swings',
  'tournaments',
  'welcome',
]);

/** The mutations that are counted. Their arguments are never sent. */
export const countedMutationNameSchema = z.enum([
  'acceptInvite',
  'addPastRound',
  'createPracticePlan',
  'createProfile',
  'createRound',
  'finishPracticePlan',
  'finishRound',
  'saveStageAttempt',
  'saveTournament',
  'submitCourseCard',
]);

/** Every event that may be sent. A property is an enum, so none can carry free text. */
export const EVENT_SCHEMAS = {
  account_deleted: z.object({}),
  data_exported: exportDataEndpoint.requestSchema,
  membership_changed: z.object({ plan: z.enum(MEMBERSHIP_PLANS), renewalStatus: z.enum(RENEWAL_STATUSES) }),
  mutation_applied: z.object({ mutationName: countedMutationNameSchema }),
  purchase_finished: z.object({
    plan: z.enum(MEMBERSHIP_PLANS),
    outcome: z.enum(['active', 'pending', 'inactive', 'canceled', 'unconfirmed', 'failed']),
  }),
  screen_viewed: z.object({ screenName: screenNameSchema }),
};

export type EventName = keyof typeof EVENT_SCHEMAS;
export type EventProperties<Name extends EventName> = z.infer<(typeof EVENT_SCHEMAS)[Name]>;

/** The analytics of a phone or server that has no PostHog key. */
export const disabledAnalytics = {
  captureEvent: noop,
  captureException: noop,
  stop: (): Promise<void> => Promise.resolve(),
};
