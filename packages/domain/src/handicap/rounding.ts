/** Divides two integers, rounding halves toward positive infinity. `denominator` must be positive. */
export function divideRoundingHalfUp(numerator: number, denominator: number): number {
  return Math.floor((2 * numerator + denominator) / (2 * denominator));
}

export function toTenths(value: number): number {
  return Math.round(value * 10);
}

/** Course ratings need hundredths, because half of an 18-hole rating can end in .x5. */
export function toHundredths(value: number): number {
  return Math.round(value * 100);
}
