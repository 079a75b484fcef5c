/** Formats `change` with its sign and one decimal: "+0.6", "−2.2" or "0.0". */
export function formatChange(change: number): string {
  const magnitude = Math.abs(change).toFixed(1);
  if (Number(magnitude) === 0) return magnitude;
  return `${change > 0 ? '+' : '−'}${magnitude}`;
}
