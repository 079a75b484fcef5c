import type { GolferPose } from '@golf/domain/drills';

import type { Point } from './shapes.tsx';

/** SVG paths with the origin on the ground between the feet. From the front, the target is to the right. */
export interface Pose {
  view: 'front' | 'side';
  shoes: string;
  legs: string;
  torso: string;
  head: Point;
  arms: string;
  club?: { shaft: string; head: string };
}

const SQUARE_BODY = {
  view: 'front',
  shoes: 'M-19 0h5M14 0h5',
  legs: 'M-14-6L-12-28-5-52M14-6L12-28 5-52',
  torso: 'M-6-56L-11-83 8-86 6-56z',
  head: [-2, -101],
} as const;
const TURNED_BACK_BODY = {
  ...SQUARE_BODY,
  legs: 'M-14-6L-12-28-6-52M14-6L7-28 2-52',
  torso: 'M-6-56L-13-86 0-82 3-56z',
  head: [-5, -101],
} as const;
const TURNED_THROUGH_BODY = {
  view: 'front',
  shoes: 'M-17-4l5 4M14 0h5',
  legs: 'M-14-9L-1-28 4-52M14-6L14-29 11-52',
  torso: 'M3-56L-4-81 10-87 12-56z',
  head: [0, -101],
} as const;
const BENT_BODY = {
  view: 'side',
  shoes: 'M-15 0h11',
  legs: 'M-13-6L-7-29-21-53',
  torso: 'M-24-57L-2-84 5-78-16-53z',
  head: [14, -95],
} as const;
const UPRIGHT_BODY = {
  view: 'side',
  shoes: 'M-15 0h11',
  legs: 'M-13-6L-11-30-13-54',
  torso: 'M-17-57L-16-88-8-88-9-57z',
  head: [-10, -105],
} as const;

export const TOSSING_POSE: Pose = {
  ...UPRIGHT_BODY,
  shoes: 'M-28 0h10M0 0h11',
  legs: 'M-26-6L-19-30-13-54M2-6L-1-30-12-54',
  arms: 'M-11-85L8-67 30-63',
};

export const POSES: Record<GolferPose, Pose> = {
  address: { ...SQUARE_BODY, arms: 'M-13-81L2-48 11-84', club: { shaft: 'M2-48L1-1', head: 'M1 0h-6' } },
  chipAddress: {
    ...SQUARE_BODY,
    shoes: 'M-12 0h5M8 0h5',
    legs: 'M-7-6L-5-28-3-52M8-6L9-28 5-52',
    arms: 'M-13-81L7-48 11-84',
    club: { shaft: 'M7-48L-2-1', head: 'M-2 0h-5' },
  },
  chipFinish: {
    ...TURNED_THROUGH_BODY,
    arms: 'M-4-80L24-53 13-85',
    club: { shaft: 'M24-53L48-14', head: 'M48-14l6-3' },
  },
  oneHandBack: {
    ...SQUARE_BODY,
    arms: 'M-13-81L-16-49M11-84L22-68 12-57',
    club: { shaft: 'M-16-49L-46-16', head: 'M-46-16l-5-4' },
  },
  oneHandThrough: {
    ...TURNED_THROUGH_BODY,
    arms: 'M-4-80L12-49M13-85L27-72 18-60',
    club: { shaft: 'M12-49L42-12', head: 'M42-12l6-3' },
  },
  hipBack: {
    ...TURNED_BACK_BODY,
    arms: 'M-14-84L-26-55 2-80',
    club: { shaft: 'M-26-55L-58-62', head: 'M-58-62v-6' },
  },
  halfBack: {
    ...TURNED_BACK_BODY,
    arms: 'M-14-84L-22-68-35-78 2-80',
    club: { shaft: 'M-35-78L-34-117', head: 'M-34-117h6' },
  },
  top: {
    ...TURNED_BACK_BODY,
    arms: 'M-14-84L-29-88-25-108 1-81',
    club: { shaft: 'M-25-108L22-120', head: 'M22-120l2 6' },
  },
  impact: {
    ...TURNED_THROUGH_BODY,
    arms: 'M-5-79L2-62 13-49 13-85',
    club: { shaft: 'M13-49L2-1', head: 'M2 0h-6' },
  },
  hipThrough: {
    ...TURNED_THROUGH_BODY,
    arms: 'M-3-79L32-59 12-85',
    club: { shaft: 'M32-59L66-62', head: 'M66-62v-6' },
  },
  halfThrough: {
    ...TURNED_THROUGH_BODY,
    arms: 'M-2-79L38-79 26-70 12-85',
    club: { shaft: 'M38-79L39-117', head: 'M39-117h-6' },
  },
  finish: {
    view: 'side',
    shoes: 'M-15-8l3 8M13 0h7',
    legs: 'M-12-12L5-28 10-53M14-6L14-30 13-53',
    torso: 'M8-57L5-87 14-87 16-57z',
    head: [12, -104],
    arms: 'M12-84L-8-88-6-106',
    club: { shaft: 'M-6-106L-40-82', head: 'M-40-82l-3-5' },
  },
  tilted: {
    ...SQUARE_BODY,
    torso: 'M-5-56L-17-80 1-87 7-57z',
    head: [-12, -100],
    arms: 'M-19-78L-17-65-6-76 7-70 4-85',
    club: { shaft: 'M-7-80L10-32', head: 'M10-32h6' },
  },
  crossedAddress: { ...SQUARE_BODY, arms: 'M-13-81L-11-67 8-81M11-84L9-67-9-80' },
  crossedBack: { ...TURNED_BACK_BODY, arms: 'M-14-85L-22-73-3-79M2-80L-10-68-16-83' },
  crossedThrough: { ...TURNED_THROUGH_BODY, head: [7, -102], arms: 'M-4-79L10-68 14-84M12-85L22-74 2-79' },
  armsBack: { ...TURNED_BACK_BODY, arms: 'M-14-84L-30-72-42-62M2-81L-12-66-30-58' },
  armsThrough: { ...TURNED_THROUGH_BODY, head: [5, -102], arms: 'M12-85L29-73 42-63M-3-80L12-66 30-58' },
  standing: {
    ...SQUARE_BODY,
    torso: 'M-6-56L-10-86 10-86 6-56z',
    head: [0, -103],
    arms: 'M-14-85L-20-66-25-50M14-85L20-66 25-50',
  },
  sideAddress: { ...BENT_BODY, arms: 'M1-79L3-62 7-48', club: { shaft: 'M7-48L42-1', head: 'M42 0h6' } },
  sideImpact: {
    ...BENT_BODY,
    legs: 'M-13-6L-13-29-22-53M-12-8L-1-29-19-53',
    arms: 'M1-79L-1-62 8-50',
    club: { shaft: 'M8-50L42-1', head: 'M42 0h6' },
  },
  sideTop: {
    ...BENT_BODY,
    arms: 'M2-79L-17-105-19-86-4-82',
    club: { shaft: 'M-17-105L-36-117', head: 'M-36-117l-2 6' },
  },
  sidePump: { ...BENT_BODY, arms: 'M1-80L-9-64 2-58', club: { shaft: 'M2-58L-36-90', head: 'M-36-90l2-6' } },
  sideCrossed: { ...BENT_BODY, arms: 'M0-80L2-63 10-76' },
  sideCrossedTurn: {
    ...BENT_BODY,
    legs: 'M-13-6L-13-29-22-53M-12-6L-1-29-19-53',
    torso: 'M-24-57L-9-89 8-74-16-53z',
    arms: 'M-10-88L-11-72 6-76M8-73L-4-66-7-84',
  },
  tallAddress: {
    ...UPRIGHT_BODY,
    torso: 'M-18-57L-11-88-3-86-10-56z',
    head: [0, -103],
    arms: 'M-6-84L-2-66 6-54',
    club: { shaft: 'M6-54L26-1', head: 'M26 0h7' },
  },
  clubOut: {
    ...UPRIGHT_BODY,
    arms: 'M-11-85L-4-68 12-66',
    club: { shaft: 'M12-66L56-72', head: 'M56-72v-7' },
  },
  clubLow: { ...BENT_BODY, arms: 'M1-79L7-64 14-54', club: { shaft: 'M14-54L56-30', head: 'M56-30l5-3' } },
  keepUps: {
    ...UPRIGHT_BODY,
    arms: 'M-11-85L-4-68 16-64',
    club: { shaft: 'M-2-60L44-68', head: 'M44-68h9' },
  },
  walking: { ...TOSSING_POSE, arms: 'M-12-85L-6-68 6-58M-14-85L-24-70-26-56' },
  seated: {
    view: 'side',
    shoes: 'M14 0h11',
    legs: 'M16-6L16-35-11-37',
    torso: 'M-16-42L-16-72-8-72-8-42z',
    head: [-10, -89],
    arms: 'M-11-69L-6-52 10-45',
  },
};
