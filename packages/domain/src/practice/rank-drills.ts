import { sortBy } from 'es-toolkit/array/sortBy';

import { listEligibleDrills, type Drill, type DrillConstraints } from '../drills/index.ts';
import { getItemAt } from '../primitives/index.ts';
import { FAULTS, LEVELS, type Category, type FaultCode, type PracticeLocation } from '../skills/index.ts';

export interface PlanPriority {
  category: Category;
  /** Most important first. It may be empty. */
  faultCodes: readonly FaultCode[];
  /** One sentence of evidence for the golfer, such as "You three-putted 4 times on Saturday." */
  reason: string;
}

export interface RankingRequest extends DrillConstraints {
  location: PracticeLocation;
  /** Most important first. */
  priorities: readonly PlanPriority[];
  /** The result of `listRecentDrillIds`. */
  recentDrillIds?: readonly string[];
  /** Selects among drills of similar merit. Equal requests give equal plans. */
  seed?: string;
}

const PRIMARY_FAULT_SCORE = 6;
const SECONDARY_FAULT_SCORE = 4;
/** Favors the fundamentals of a category over its specialty shots. */
const FUNDAMENTAL_SCORE = 1.5;
const RECENCY_PENALTY = 4;
const SUBSTITUTE_PENALTY = 3;
const VENUE_SCORE = 2;
const LEVEL_SCORE = 0.25;
const MAX_JITTER = 2;

/** Maps `text` to a value from 0 to 1 with the FNV-1a hash. */
function hashToFraction(text: string): number {
  let hash = 0x811c9dc5;
  for (let index = 0; index < text.length; index += 1)
    hash = Math.imul(hash ^ text.charCodeAt(index), 0x01000193);
  return (hash >>> 0) / 2 ** 32;
}

/** Returns the faults of `priorities` that are relevant to the category of `drill`, most important first. */
export function listTargetFaults(drill: Drill, priorities: readonly PlanPriority[]): FaultCode[] {
  return priorities
    .filter(({ category }) => category === drill.category)
    .flatMap(({ faultCodes }) => faultCodes);
}

function scoreFaults(drill: Drill, priorities: readonly PlanPriority[]): number {
  const scores = listTargetFaults(drill, priorities).map((faultCode, rank) => {
    if (!drill.faultCodes.includes(faultCode)) return 0;
    return (drill.faultCodes[0] === faultCode ? PRIMARY_FAULT_SCORE : SECONDARY_FAULT_SCORE) / (1 + rank / 2);
  });
  const isFundamental = FAULTS[getItemAt(drill.faultCodes, 0)].category === drill.category;
  return Math.max(0, ...scores) + (isFundamental ? FUNDAMENTAL_SCORE : 0);
}

function scoreDrill(
  drill: Drill,
  { location, priorities, recentDrillIds = [], seed = '' }: RankingRequest,
): number {
  const recencyIndex = recentDrillIds.indexOf(drill.id);
  const recencyPenalty = recencyIndex < 0 ? 0 : RECENCY_PENALTY - recencyIndex / recentDrillIds.length;
  // A golfer who has gone outside should get drills that a living room does not allow.
  const venueScore = location !== 'indoor' && !drill.locations.includes('indoor') ? VENUE_SCORE : 0;
  const substitutePenalty = drill.isSubstitute ? SUBSTITUTE_PENALTY : 0;
  const levelScore = LEVELS.indexOf(drill.levelMin) * LEVEL_SCORE;
  return (
    scoreFaults(drill, priorities) +
    venueScore +
    levelScore +
    hashToFraction(seed + drill.id) * MAX_JITTER -
    recencyPenalty -
    substitutePenalty
  );
}

/** Returns every drill that is eligible for `request`, the most useful first. */
export function rankDrills(request: RankingRequest): Drill[] {
  const scoredDrills = listEligibleDrills(request).map((drill) => ({
    drill,
    score: scoreDrill(drill, request),
  }));
  return sortBy(scoredDrills, [({ score }) => -score]).map(({ drill }) => drill);
}
