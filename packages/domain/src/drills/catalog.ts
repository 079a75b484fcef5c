import { APPROACH_TESTS } from './catalog/approach-tests.ts';
import { CHIPPING_CONTACT_DRILLS } from './catalog/chipping-contact.ts';
import { CHIPPING_TOUCH_DRILLS } from './catalog/chipping-touch.ts';
import { COURSE_DECISIONS_DRILLS } from './catalog/course-decisions.ts';
import { COURSE_MANAGEMENT_TESTS } from './catalog/course-management-tests.ts';
import { COURSE_PLANNING_DRILLS } from './catalog/course-planning.ts';
import { DRIVING_FACE_DRILLS } from './catalog/driving-face.ts';
import { DRIVING_MOVEMENT_DRILLS } from './catalog/driving-movement.ts';
import { DRIVING_PATH_DRILLS } from './catalog/driving-path.ts';
import { DRIVING_POWER_DRILLS } from './catalog/driving-power.ts';
import { GREEN_READING_DRILLS } from './catalog/green-reading.ts';
import { IRON_CONTACT_DRILLS } from './catalog/iron-contact.ts';
import { IRON_CONTROL_DRILLS } from './catalog/iron-control.ts';
import { IRON_MOVEMENT_DRILLS } from './catalog/iron-movement.ts';
import { LONG_GAME_WARM_UPS } from './catalog/long-game-warm-ups.ts';
import { MENTAL_GAME_TESTS } from './catalog/mental-game-tests.ts';
import { MENTAL_PRESSURE_DRILLS } from './catalog/mental-pressure.ts';
import { MENTAL_ROUTINE_DRILLS } from './catalog/mental-routine.ts';
import { ON_COURSE_DRILLS } from './catalog/on-course.ts';
import { PITCHING_AND_SAND_DRILLS } from './catalog/pitching-and-sand.ts';
import { PUTTING_PACE_DRILLS } from './catalog/putting-pace.ts';
import { PUTTING_STROKE_DRILLS } from './catalog/putting-stroke.ts';
import { PUTTING_TESTS } from './catalog/putting-tests.ts';
import { RECOVERY_ITEMS } from './catalog/recovery.ts';
import { SHORT_GAME_TESTS } from './catalog/short-game-tests.ts';
import { SHORT_GAME_WARM_UPS } from './catalog/short-game-warm-ups.ts';
import { TEE_SHOT_TESTS } from './catalog/tee-shot-tests.ts';
import { THINKING_WARM_UPS } from './catalog/thinking-warm-ups.ts';
import type { Drill } from './drill.ts';

export { RECOVERY_ITEMS };

/** Every drill except the `RECOVERY_ITEMS`. */
export const DRILLS: readonly Drill[] = [
  ...SHORT_GAME_WARM_UPS,
  ...PUTTING_STROKE_DRILLS,
  ...PUTTING_PACE_DRILLS,
  ...GREEN_READING_DRILLS,
  ...PUTTING_TESTS,
  ...CHIPPING_TOUCH_DRILLS,
  ...CHIPPING_CONTACT_DRILLS,
  ...SHORT_GAME_TESTS,
  ...PITCHING_AND_SAND_DRILLS,
  ...LONG_GAME_WARM_UPS,
  ...IRON_CONTACT_DRILLS,
  ...IRON_CONTROL_DRILLS,
  ...APPROACH_TESTS,
  ...IRON_MOVEMENT_DRILLS,
  ...DRIVING_PATH_DRILLS,
  ...DRIVING_FACE_DRILLS,
  ...TEE_SHOT_TESTS,
  ...DRIVING_POWER_DRILLS,
  ...DRIVING_MOVEMENT_DRILLS,
  ...THINKING_WARM_UPS,
  ...MENTAL_ROUTINE_DRILLS,
  ...MENTAL_GAME_TESTS,
  ...MENTAL_PRESSURE_DRILLS,
  ...COURSE_PLANNING_DRILLS,
  ...COURSE_MANAGEMENT_TESTS,
  ...COURSE_DECISIONS_DRILLS,
  ...ON_COURSE_DRILLS,
];

const drillsById = new Map([...DRILLS, ...RECOVERY_ITEMS].map((drill) => [drill.id, drill]));

/** Returns undefined for a `drillId` from a newer release. */
export function findDrill(drillId: string): Drill | undefined {
  return drillsById.get(drillId);
}
