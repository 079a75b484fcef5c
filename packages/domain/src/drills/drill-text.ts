import { convertDistance, formatCount, type DistanceUnit } from '../primitives/index.ts';

const DISTANCE_PLACEHOLDER = /\{(\d+) (in|ft|yd)\}/g;
const UNITS_PER_YARD = { in: 36, ft: 3, yd: 1 };

/** Spells inches out, because "2 in behind" reads as a preposition. */
function formatImperialDistance(amount: number, symbol: string): string {
  return symbol === 'in' ? formatCount(amount, 'inch', 'inches') : `${amount}\u00A0${symbol}`;
}

/** Rounds `meters` to a precision that a golfer can pace out. */
function formatMetricDistance(meters: number): string {
  if (meters < 0.1) return `${Math.round(meters * 100)}\u00A0cm`;
  if (meters < 0.9) return `${Math.round(meters * 20) * 5}\u00A0cm`;
  if (meters < 2.5) return `${Math.round(meters * 10) / 10}\u00A0m`;
  if (meters < 35) return `${Math.round(meters)}\u00A0m`;
  return `${Math.round(meters / 5) * 5}\u00A0m`;
}

/** Replaces placeholders such as `{3 ft}` in `text` with distances in the golfer's `unit`. */
export function formatDrillText(text: string, unit: DistanceUnit): string {
  return text.replace(DISTANCE_PLACEHOLDER, (_match, amount: string, symbol: keyof typeof UNITS_PER_YARD) =>
    unit === 'yards'
      ? formatImperialDistance(Number(amount), symbol)
      : formatMetricDistance(convertDistance(Number(amount) / UNITS_PER_YARD[symbol], 'yards', 'meters')),
  );
}
