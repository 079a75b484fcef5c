import { round } from 'es-toolkit/math/round';

import type { Course } from '../courses/index.ts';
import { convertDistance, formatDistance, getItemAt, type DistanceUnit } from '../primitives/index.ts';
import type { PlayerHole } from '../rounds/index.ts';
import type { HolePlan } from './game-plan.ts';
import { getHoleLayout, type CourseLayout } from './hole-layout.ts';

/** For pars 3 to 6. */
const TYPICAL_LENGTHS_YARDS = [155, 360, 490, 660];

export type CardHole = Pick<PlayerHole, 'holeNumber' | 'par' | 'strokeIndex' | 'distanceYards'>;
type DescribedHole = Pick<
  HolePlan,
  'holeNumber' | 'par' | 'strokeIndex' | 'lengthYards' | 'isLengthAssumed' | 'layout'
>;

/** Returns the tee set `teeSetId` of `course`, or its first one when there is no such set. */
export function selectTeeSet(course: Course, teeSetId: string | null): Course['teeSets'][number] {
  return course.teeSets.find(({ id }) => id === teeSetId) ?? getItemAt(course.teeSets, 0);
}

export function listCardHoles(course: Course, teeSetId: string | null): CardHole[] {
  return selectTeeSet(course, teeSetId).holes.map(({ par, strokeIndex, distance }, index) => ({
    holeNumber: index + 1,
    par,
    strokeIndex,
    distanceYards: distance === null ? null : convertDistance(distance, course.distanceUnit, 'yards'),
  }));
}

/** Joins `hole` with its layout. A hole without a distance gets a typical one for its par. */
export function describeCardHole(hole: CardHole, courseLayout: CourseLayout | null): DescribedHole {
  const { holeNumber, par, strokeIndex, distanceYards } = hole;
  return {
    holeNumber,
    par,
    strokeIndex,
    lengthYards: round(distanceYards ?? getItemAt(TYPICAL_LENGTHS_YARDS, par - 3), 1),
    isLengthAssumed: distanceYards === null,
    layout: getHoleLayout(courseLayout, holeNumber),
  };
}

/** Formats what the card says about `hole`: "Par 4 · 372 yd · SI 3". */
export function describeHoleFacts(hole: DescribedHole, unit: DistanceUnit): string {
  const length = `${formatDistance(hole.lengthYards, unit)}${hole.isLengthAssumed ? ' assumed' : ''}`;
  return `Par ${hole.par} · ${length}${hole.strokeIndex === null ? '' : ` · SI ${hole.strokeIndex}`}`;
}
