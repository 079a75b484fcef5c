/** Ordered from least to most experienced. */
export const LEVELS = ['beginner', 'casual', 'regular', 'competitive'] as const;
export type Level = (typeof LEVELS)[number];

export const LEVEL_LABELS: Record<Level, string> = {
  beginner: 'Beginner',
  casual: 'Casual',
  regular: 'Regular',
  competitive: 'Competitive',
};

export const PRACTICE_LOCATIONS = [
  'backyard',
  'indoor',
  'range',
  'puttingGreen',
  'shortGameArea',
  'course',
] as const;
export type PracticeLocation = (typeof PRACTICE_LOCATIONS)[number];

export const PRACTICE_LOCATION_LABELS: Record<PracticeLocation, string> = {
  backyard: 'Backyard',
  indoor: 'Indoors',
  range: 'Range',
  puttingGreen: 'Putting green',
  shortGameArea: 'Short-game area',
  course: 'On the course',
};

export const MIN_PRACTICE_MINUTES = 10;
export const MAX_PRACTICE_MINUTES = 120;

export const BODY_AREAS = ['neck', 'shoulder', 'elbow', 'wrist', 'back', 'hip', 'knee', 'ankle'] as const;
export type BodyArea = (typeof BODY_AREAS)[number];

export const BODY_AREA_LABELS: Record<BodyArea, string> = {
  neck: 'Neck',
  shoulder: 'Shoulder',
  elbow: 'Elbow',
  wrist: 'Wrist or hand',
  back: 'Back',
  hip: 'Hip',
  knee: 'Knee',
  ankle: 'Ankle or foot',
};
