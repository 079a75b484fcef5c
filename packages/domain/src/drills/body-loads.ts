import { BODY_AREAS, type BodyArea } from '../skills/index.ts';

/** Minutes of bending over the ball with the head down. */
export const PUTTING_LOAD: readonly BodyArea[] = ['neck', 'back'];

/** Putting from an upright stance, with only the head down. */
export const UPRIGHT_PUTTING_LOAD: readonly BodyArea[] = ['neck'];

/** A bent posture, and ground contact that travels up the forearms. */
export const CHIPPING_LOAD: readonly BodyArea[] = ['elbow', 'wrist', 'back'];

/** Ground contact, an arm swing and a partial turn onto the lead leg. */
export const PITCHING_LOAD: readonly BodyArea[] = ['shoulder', 'elbow', 'wrist', 'back', 'hip', 'knee'];

/** Trunk rotation under a still head, with no arm swing. */
export const TURNING_LOAD: readonly BodyArea[] = ['neck', 'back', 'hip', 'knee'];

export const FULL_SWING_LOAD: readonly BodyArea[] = BODY_AREAS;
