import type { PlanPriority } from '../practice/index.ts';

export const COURSE_FEATURE_IDS = [
  'fastGreens',
  'slopingGreens',
  'smallGreens',
  'narrowFairways',
  'longHoles',
  'deepBunkers',
  'thickRough',
  'water',
  'wind',
] as const;
export type CourseFeatureId = (typeof COURSE_FEATURE_IDS)[number];

/** What each feature of a course asks the golfer to practice. */
export const COURSE_FEATURES: Record<CourseFeatureId, PlanPriority & { label: string }> = {
  fastGreens: {
    label: 'Fast greens',
    category: 'putting',
    faultCodes: ['puttingPace', 'shortPutts'],
    reason: 'Fast greens punish poor pace.',
  },
  slopingGreens: {
    label: 'Sloping greens',
    category: 'putting',
    faultCodes: ['greenReading'],
    reason: 'Sloping greens reward a good read.',
  },
  smallGreens: {
    label: 'Small greens',
    category: 'shortGame',
    faultCodes: ['chipDistance'],
    reason: 'Small greens mean more chips.',
  },
  narrowFairways: {
    label: 'Narrow fairways',
    category: 'teeShots',
    faultCodes: [],
    reason: 'Narrow fairways call for a tee shot you trust.',
  },
  longHoles: {
    label: 'Long holes',
    category: 'approach',
    faultCodes: ['approachDistance'],
    reason: 'Long holes leave long approaches.',
  },
  deepBunkers: {
    label: 'Deep bunkers',
    category: 'shortGame',
    faultCodes: ['bunkerPlay'],
    reason: 'Deep bunkers need a shot that gets out first time.',
  },
  thickRough: {
    label: 'Thick rough',
    category: 'courseManagement',
    faultCodes: ['recoveryPlay'],
    reason: 'Thick rough will test your recovery shots.',
  },
  water: {
    label: 'Lots of water',
    category: 'courseManagement',
    faultCodes: ['riskyTargets'],
    reason: 'With water about, the choice of target matters most.',
  },
  wind: {
    label: 'Windy',
    category: 'courseManagement',
    faultCodes: ['clubSelection'],
    reason: 'Wind puts your club selection to the test.',
  },
};
