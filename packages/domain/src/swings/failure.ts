export const SWING_FAILURE_CODES = [
  'notVideo',
  'damagedVideo',
  'clipTooLong',
  'clipTooLarge',
  'noGolfer',
  'noSwing',
  'serverError',
] as const;
export type SwingFailureCode = (typeof SWING_FAILURE_CODES)[number];
