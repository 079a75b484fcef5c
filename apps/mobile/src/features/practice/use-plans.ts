import {
  applyLimitations,
  choosePracticeLocation,
  createPracticePlan,
  drillLogType,
  generatePracticePlan,
  listOpenPlans,
  listRecentDrillIds,
  practicePlanType,
  validatePracticePlan,
  type PlanDraft,
  type PlanRequest,
  type PracticePlan,
} from '@golf/domain/practice';
import { toCalendarDate } from '@golf/domain/primitives';
import { maxBy } from 'es-toolkit/array/maxBy';
import { orderBy } from 'es-toolkit/array/orderBy';
import { pick } from 'es-toolkit/object/pick';
import { router } from 'expo-router';
import { useMemo } from 'react';

import { useServices } from '../../services/services.ts';
import { useNow } from '../../services/use-now.ts';
import { useDocuments, useEnqueueMutation } from '../../sync/hooks.ts';
import { useToast } from '../../ui/index.ts';
import { useActiveLimitations } from '../limitations/use-active-limitations.ts';
import { useRequireMembership } from '../membership/use-membership.ts';
import { useProfile } from '../profile/use-profile.ts';

/** Returns a request with the golfer's level, usual time and location, injuries and recent practice, and no priorities. */
export function usePlanDefaults(): PlanRequest {
  const { level, practiceMinutes, practiceLocation } = useProfile();
  const limitations = useActiveLimitations();
  const logs = useDocuments(drillLogType);
  const today = toCalendarDate(useNow());
  return useMemo(
    () => ({
      level,
      limitations,
      minutes: practiceMinutes,
      location: practiceLocation,
      priorities: [],
      recentDrillIds: listRecentDrillIds(logs),
      seed: today,
    }),
    [level, limitations, practiceMinutes, practiceLocation, logs, today],
  );
}

/** Returns an unsaved plan for `priorities`, which should keep their identity between renders. */
export function usePlanProposal(
  priorities: PlanRequest['priorities'],
  overrides: Partial<Pick<PlanRequest, 'minutes' | 'location'>> = {},
): PlanDraft {
  const defaults = usePlanDefaults();
  const {
    minutes = defaults.minutes,
    location = choosePracticeLocation(priorities[0]?.category, defaults.location),
  } = overrides;
  return useMemo(
    () => generatePracticePlan({ ...defaults, priorities, minutes, location }),
    [defaults, priorities, minutes, location],
  );
}

type SaveOptions = Pick<PracticePlan, 'source'> &
  Partial<Pick<PracticePlan, 'id' | 'sourceId' | 'scheduledOn' | 'ignoresLimitations'>>;

interface PlanActions {
  /** Returns the plan's id, or null when it was not saved and the golfer has been shown why. */
  savePlan(draft: PlanDraft, options: SaveOptions): string | null;
  /** Opens the Drill Session of a saved plan. */
  startPlan(planId: string): void;
  saveAndStartPlan(draft: PlanDraft, options: SaveOptions): void;
}

/** Each action opens the Paywall instead when the membership has lapsed. */
export function usePlanActions(): PlanActions {
  const { createId } = useServices();
  const { level } = useProfile();
  const limitations = useActiveLimitations();
  const showToast = useToast();
  const enqueueMutation = useEnqueueMutation();
  const requireMembership = useRequireMembership();

  function savePlan(draft: PlanDraft, options: SaveOptions): string | null {
    const {
      id = createId(),
      source,
      sourceId = null,
      scheduledOn = null,
      ignoresLimitations = false,
    } = options;
    // The golfer's injuries or level can have changed since `draft` was proposed.
    const constraints = { level, limitations: ignoresLimitations ? [] : limitations };
    const plan = {
      ...pick(draft, ['title', 'minutes', 'location']),
      items: applyLimitations(draft, constraints),
    };
    if (validatePracticePlan(plan, constraints).length > 0) {
      showToast({
        tone: 'error',
        message: 'That plan no longer suits your level or injuries. Build a new one.',
      });
      return null;
    }
    let isSaved = false;
    requireMembership(() => {
      isSaved = enqueueMutation(createPracticePlan, {
        ...plan,
        id,
        source,
        sourceId,
        scheduledOn,
        ignoresLimitations,
      });
    });
    return isSaved ? id : null;
  }

  function startPlan(planId: string): void {
    requireMembership(() => router.push(`/plans/${planId}/session`));
  }

  function saveAndStartPlan(draft: PlanDraft, options: SaveOptions): void {
    const planId = savePlan(draft, options);
    if (planId !== null) startPlan(planId);
  }

  return { savePlan, startPlan, saveAndStartPlan };
}

/** Returns the unfinished plans. The first is the next planned session. */
export function useOpenPlans(): PracticePlan[] {
  const plans = useDocuments(practicePlanType);
  const today = toCalendarDate(useNow());
  return useMemo(() => listOpenPlans(plans, today), [plans, today]);
}

/** Returns the newest plan saved with `sourceId`. */
export function usePlanForSource(sourceId: string): PracticePlan | undefined {
  const plans = useDocuments(practicePlanType).filter((plan) => plan.sourceId === sourceId);
  return maxBy(plans, (plan) => Date.parse(plan.createdAt));
}

/** Returns the finished plans, newest first. */
export function useFinishedPlans(): PracticePlan[] {
  const plans = useDocuments(practicePlanType);
  return useMemo(
    () =>
      orderBy(
        plans.filter((plan) => plan.status === 'done'),
        ['completedAt'],
        ['desc'],
      ),
    [plans],
  );
}
