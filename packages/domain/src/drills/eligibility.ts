import { sortBy } from 'es-toolkit/array/sortBy';

import type { Limitation } from '../profile/index.ts';
import { LEVELS, type FaultCode, type Level, type PracticeLocation } from '../skills/index.ts';
import { DRILLS } from './catalog.ts';
import type { Drill } from './drill.ts';

export type ActiveLimitation = Pick<Limitation, 'area' | 'severity'>;

export interface DrillConstraints {
  level: Level;
  /** The result of `getActiveLimitations`. */
  limitations: readonly ActiveLimitation[];
  /** Omit to allow every location. */
  location?: PracticeLocation;
}

const MAX_INTENSITY_BY_SEVERITY: Record<number, number> = { 1: 3, 2: 1, 3: 0 };

/** Returns the `limitations` that exclude `drill`: by body area at any severity, and by intensity from severity 2. */
export function findConflictingLimitations(
  drill: Pick<Drill, 'contraindications' | 'intensity'>,
  limitations: readonly ActiveLimitation[],
): ActiveLimitation[] {
  return limitations.filter(
    ({ area, severity }) =>
      drill.contraindications.includes(area) || drill.intensity > (MAX_INTENSITY_BY_SEVERITY[severity] ?? 0),
  );
}

export function isDrillWithinLevel(drill: Drill, level: Level): boolean {
  return LEVELS.indexOf(drill.levelMin) <= LEVELS.indexOf(level);
}

export function isDrillEligible(drill: Drill, { level, limitations, location }: DrillConstraints): boolean {
  return (
    (location === undefined || drill.locations.includes(location)) &&
    isDrillWithinLevel(drill, level) &&
    findConflictingLimitations(drill, limitations).length === 0
  );
}

export function listEligibleDrills(constraints: DrillConstraints): Drill[] {
  return DRILLS.filter((drill) => isDrillEligible(drill, constraints));
}

/** Returns the eligible drills that treat `faultCode`, the most direct skill drills first. */
export function listDrillsForFault(faultCode: FaultCode, constraints: DrillConstraints): Drill[] {
  return sortBy(
    listEligibleDrills(constraints).filter((drill) => drill.faultCodes.includes(faultCode)),
    [(drill) => (drill.kind === 'skill' ? 0 : 1), (drill) => drill.faultCodes.indexOf(faultCode)],
  );
}
