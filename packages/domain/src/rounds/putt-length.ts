import { convertDistance, type DistanceUnit } from '../primitives/index.ts';

/** The distance bands in which a golfer records the first putt, shortest first. */
export const PUTT_LENGTHS = ['short', 'medium', 'long', 'lag'] as const;
export type PuttLength = (typeof PUTT_LENGTHS)[number];

/** Golfers who play in yards measure putts in feet. */
const UNIT_LABELS: Record<DistanceUnit, string> = { yards: 'ft', meters: 'm' };

const FEET_PER_YARD = 3;

const RANGES_IN_FEET: Record<PuttLength, { minimum: number; maximum: number }> = {
  short: { minimum: 0, maximum: 6 },
  medium: { minimum: 6, maximum: 12 },
  long: { minimum: 12, maximum: 30 },
  lag: { minimum: 30, maximum: Infinity },
};

export function getPuttLength(distanceYards: number): PuttLength {
  const distanceFeet = distanceYards * FEET_PER_YARD;
  return PUTT_LENGTHS.find((puttLength) => distanceFeet < RANGES_IN_FEET[puttLength].maximum) ?? 'lag';
}

function convertFeet(feet: number, unit: DistanceUnit): number {
  return unit === 'yards' ? feet : Math.round(convertDistance(feet / FEET_PER_YARD, 'yards', unit));
}

/** Formats `puttLength` for the golfer's `unit`, such as "6–12 ft" or "9+ m". */
export function formatPuttLength(puttLength: PuttLength, unit: DistanceUnit): string {
  const { minimum, maximum } = RANGES_IN_FEET[puttLength];
  if (maximum === Infinity) return `${convertFeet(minimum, unit)}+ ${UNIT_LABELS[unit]}`;
  return `${convertFeet(minimum, unit)}–${convertFeet(maximum, unit)} ${UNIT_LABELS[unit]}`;
}
