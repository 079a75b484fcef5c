import { chunk } from 'es-toolkit/array/chunk';
import { clamp } from 'es-toolkit/math/clamp';

import { findDrill, isDrillEligible } from '../drills/index.ts';
import {
  generatePracticePlan,
  MAX_REASON_LENGTH,
  RECOVERY_PLAN_TITLE,
  sumMinutes,
  type PlanDraft,
  type PlanItem,
  type PlanPriority,
  type PlanRequest,
} from '../practice/index.ts';
import { getItemAt } from '../primitives/index.ts';
import { MIN_PRACTICE_MINUTES, type Category, type PracticeLocation } from '../skills/index.ts';
import { describeShot, formatHoleNumbers, getClubName, type PlannedShot } from '../strategy/index.ts';
import { COURSE_FEATURES } from './course-features.ts';
import type { HolePlanner } from './hole-planner.ts';
import type { PrepDay, PrepPhase } from './prep-schedule.ts';
import type { Tournament } from './tournament.ts';

/** With balls where the location and injuries allow it, and otherwise in the mind. */
const REHEARSAL_DRILL_IDS: Record<PrepPhase, string[]> = {
  build: [],
  sharpen: [],
  rehearse: ['hole-rehearsal', 'hole-walkthrough'],
  taper: ['hole-walkthrough'],
  event: ['hole-walkthrough'],
};
const HOLES_PER_REHEARSAL = 2;
/** Two sessions on the holes, then one on a course skill. */
const REHEARSAL_CYCLE_LENGTH = 3;
const BUILD_TOPIC_COUNT = 3;
const MAX_LIGHT_MINUTES = 20;

/** The best location first. */
const LOCATIONS_BY_CATEGORY: Record<Category, PracticeLocation[]> = {
  putting: ['puttingGreen', 'indoor'],
  shortGame: ['shortGameArea', 'backyard', 'range'],
  approach: ['range', 'backyard'],
  teeShots: ['range', 'backyard'],
  mentalGame: ['range', 'puttingGreen'],
  courseManagement: ['range', 'course'],
};

/** A topic that comes from a course feature has that feature's `label`. */
type Topic = PlanPriority & { label?: string };

const ROUTINE_TOPIC: PlanPriority = {
  category: 'mentalGame',
  faultCodes: ['nerves', 'lostFocus'],
  reason: 'A familiar routine steadies you on the day.',
};
const PACE_TOPIC: PlanPriority = {
  category: 'putting',
  faultCodes: ['puttingPace', 'shortPutts'],
  reason: 'This close to the event, work only on feel.',
};

/** A dreaded hole. `shots` is empty when the hole has not been planned. */
interface Rehearsal {
  holeNumber: number;
  shots: readonly PlannedShot[];
}

export interface PrepContext extends Pick<PlanRequest, 'level' | 'limitations' | 'priorities'> {
  tournament: Tournament;
}

/** Returns the dreaded holes whose turn it is on `day`. Early phases rehearse none. */
export function listRehearsedHoles({ dreadedHoles }: Tournament, { phase, sessionIndex }: PrepDay): number[] {
  if (REHEARSAL_DRILL_IDS[phase].length === 0) return [];
  const groups = chunk(dreadedHoles, HOLES_PER_REHEARSAL);
  const index = sessionIndex ?? 0;
  // A course-skill day can be away from the range, so it does not use up a group's turn.
  const skillDayCount = phase === 'rehearse' ? Math.floor(index / REHEARSAL_CYCLE_LENGTH) : 0;
  return groups[(index - skillDayCount) % groups.length] ?? [];
}

/** Describes the route to rehearse, such as "3 wood at the left half, then 6 iron". */
export function describeRehearsal({ shots: [teeShot, ...laterShots] }: Rehearsal): string {
  if (!teeShot) return 'each shot, with the clubs you expect to use';
  return [describeShot(teeShot), ...laterShots.map((shot) => getClubName(shot.clubId))].join(', then ');
}

function listTopics({ tournament, priorities }: PrepContext, phase: PrepPhase): Topic[] {
  if (phase === 'build') return priorities.slice(0, BUILD_TOPIC_COUNT);
  const courseTopics = [
    ...tournament.features.map((featureId) => COURSE_FEATURES[featureId]),
    ...priorities.slice(0, Math.max(1, BUILD_TOPIC_COUNT - tournament.features.length)),
  ];
  if (phase === 'sharpen') return courseTopics;
  // Every third rehearsal day keeps a course skill warm.
  if (phase === 'rehearse') return courseTopics.flatMap((topic) => [ROUTINE_TOPIC, ROUTINE_TOPIC, topic]);
  return [PACE_TOPIC];
}

/** Returns what the session on `day` is about. */
function selectSessionTopic(context: PrepContext, { phase, sessionIndex }: PrepDay): Topic {
  const topics = listTopics(context, phase);
  return topics[(sessionIndex ?? 0) % topics.length] ?? ROUTINE_TOPIC;
}

function createPlanRequest(context: PrepContext, day: PrepDay): PlanRequest {
  const { practiceMinutes, practiceLocations } = context.tournament;
  const topic = selectSessionTopic(context, day);
  const isLight = day.phase === 'taper' || day.phase === 'event';
  const location = LOCATIONS_BY_CATEGORY[topic.category].find((candidate) =>
    practiceLocations.includes(candidate),
  );
  return {
    level: context.level,
    limitations: context.limitations,
    // The later priorities apply where the location has no drill for the topic.
    priorities: [topic, ...(isLight ? [ROUTINE_TOPIC] : context.priorities)],
    maxFocusCount: 1,
    location: location ?? getItemAt(practiceLocations, 0),
    minutes: isLight
      ? clamp(Math.round(practiceMinutes / 2), MIN_PRACTICE_MINUTES, MAX_LIGHT_MINUTES)
      : practiceMinutes,
    seed: day.date,
  };
}

function createRehearsalItem(
  request: PlanRequest,
  phase: PrepPhase,
  rehearsals: Rehearsal[],
): PlanItem | null {
  const drill = REHEARSAL_DRILL_IDS[phase]
    .flatMap((drillId) => findDrill(drillId) ?? [])
    .filter((candidate) => isDrillEligible(candidate, request))
    // Full swings need time for a warm-up first.
    .find((candidate) => candidate.intensity === 0 || candidate.minutes < request.minutes);
  if (!drill || rehearsals.length === 0) return null;
  const reason = rehearsals
    .map((rehearsal) => `Hole ${rehearsal.holeNumber}: ${describeRehearsal(rehearsal)}.`)
    .join(' ');
  const minutes =
    drill.intensity > 0 ? Math.max(drill.minutes, Math.floor(request.minutes / 2)) : drill.minutes;
  return { drillId: drill.id, minutes, reason: reason.slice(0, MAX_REASON_LENGTH) };
}

/** Ends the plan with `rehearsalItem`, after as many of the usual drills as still fit. */
function generatePlanWithRehearsal(request: PlanRequest, rehearsalItem: PlanItem): PlanDraft {
  const spareMinutes = request.minutes - rehearsalItem.minutes;
  const plan = generatePracticePlan({ ...request, minutes: Math.max(MIN_PRACTICE_MINUTES, spareMinutes) });
  const fittingItems = plan.items
    .filter((item) => !REHEARSAL_DRILL_IDS.rehearse.includes(item.drillId))
    .filter((_item, index, items) => sumMinutes(items.slice(0, index + 1)) <= spareMinutes);
  return { ...plan, minutes: request.minutes, items: [...fittingItems, rehearsalItem] };
}

function createTitle(plan: PlanDraft, phase: PrepPhase, topic: Topic, rehearsals: Rehearsal[]): string {
  if (plan.title === RECOVERY_PLAN_TITLE) return plan.title;
  if (phase === 'event') return 'Event-day warm-up';
  if (phase === 'taper') return 'Light tune-up';
  if (phase === 'rehearse' && topic === ROUTINE_TOPIC && rehearsals.length > 0)
    return `Rehearse ${formatHoleNumbers(rehearsals.map((rehearsal) => rehearsal.holeNumber))}`;
  const coversTopic = plan.items.some(({ drillId }) => findDrill(drillId)?.category === topic.category);
  return (coversTopic && topic.label) || plan.title;
}

/**
 * Returns the practice plan of `day`: the saved one, or a new one within the golfer's time, locations and injuries.
 * `planDreadedHole` only adds the clubs to a rehearsal's `reason`. It is slow, so omit it for a preview.
 */
export function getSessionPlan(context: PrepContext, day: PrepDay, planDreadedHole?: HolePlanner): PlanDraft {
  if (day.savedPlan) return day.savedPlan;
  const request = createPlanRequest(context, day);
  const rehearsals = listRehearsedHoles(context.tournament, day).map((holeNumber) => ({
    holeNumber,
    shots: planDreadedHole?.(holeNumber)?.shots ?? [],
  }));
  const rehearsalItem = createRehearsalItem(request, day.phase, rehearsals);
  const plan = rehearsalItem
    ? generatePlanWithRehearsal(request, rehearsalItem)
    : generatePracticePlan(request);
  return { ...plan, title: createTitle(plan, day.phase, selectSessionTopic(context, day), rehearsals) };
}
