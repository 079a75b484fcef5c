export const DISTANCE_UNITS = ['yards', 'meters'] as const;
export type DistanceUnit = (typeof DISTANCE_UNITS)[number];

const METERS_PER_YARD = 0.9144;

export function convertDistance(
  distance: number,
  sourceUnit: DistanceUnit,
  targetUnit: DistanceUnit,
): number {
  if (sourceUnit === targetUnit) return distance;
  return targetUnit === 'meters' ? distance * METERS_PER_YARD : distance / METERS_PER_YARD;
}

/** Returns `distanceYards` as a whole number of the golfer's `unit`. */
export function roundDistance(distanceYards: number, unit: DistanceUnit): number {
  return Math.round(convertDistance(distanceYards, 'yards', unit));
}

/** Formats `distanceYards` in the golfer's `unit`, such as "372 yd" or "340 m". */
export function formatDistance(distanceYards: number, unit: DistanceUnit): string {
  return `${roundDistance(distanceYards, unit)} ${unit === 'yards' ? 'yd' : 'm'}`;
}

export function toRadians(degrees: number): number {
  return (degrees * Math.PI) / 180;
}
