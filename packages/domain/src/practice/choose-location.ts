import { DRILLS } from '../drills/index.ts';
import type { Category, PracticeLocation } from '../skills/index.ts';

/** Fewer skill drills than this cannot carry a session. */
const MIN_SKILL_DRILL_COUNT = 3;

const HOME_LOCATIONS: PracticeLocation[] = ['backyard', 'indoor'];
const CLUB_LOCATIONS: PracticeLocation[] = ['puttingGreen', 'shortGameArea', 'range'];

export function countSkillDrills(category: Category, location: PracticeLocation): number {
  return DRILLS.filter(
    (drill) => drill.kind === 'skill' && drill.category === category && drill.locations.includes(location),
  ).length;
}

/** Returns `usualLocation` when it suits `category`, and otherwise a location next to it that does. */
export function choosePracticeLocation(
  category: Category | undefined,
  usualLocation: PracticeLocation,
): PracticeLocation {
  if (category === undefined) return usualLocation;
  const alternatives = HOME_LOCATIONS.includes(usualLocation) ? HOME_LOCATIONS : CLUB_LOCATIONS;
  return (
    [usualLocation, ...alternatives].find(
      (location) => countSkillDrills(category, location) >= MIN_SKILL_DRILL_COUNT,
    ) ?? usualLocation
  );
}
