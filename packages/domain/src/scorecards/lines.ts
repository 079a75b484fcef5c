import { minBy } from 'es-toolkit/array/minBy';
import { sortBy } from 'es-toolkit/array/sortBy';
import { clamp } from 'es-toolkit/math/clamp';
import { median } from 'es-toolkit/math/median';

import { getItemAt } from '../primitives/index.ts';
import type { Point } from './scanned-card.ts';

/** Returns the median distance from one of `points` to the next below it, within limits set by `digitWidth`. */
export function estimateRowPitch(points: Point[], digitWidth: number): number {
  const sortedPoints = sortBy(points, ['y']);
  const gaps = sortedPoints.flatMap((point, index) => {
    for (let otherIndex = index + 1; otherIndex < sortedPoints.length; otherIndex += 1) {
      const other = getItemAt(sortedPoints, otherIndex);
      if (Math.abs(other.x - point.x) < digitWidth) return [other.y - point.y];
    }
    return [];
  });
  return clamp(median(gaps) || Infinity, 1.5 * digitWidth, 5 * digitWidth);
}

/** Groups `items` into lines from top to bottom, each from left to right. A line may bend, as on a folded card. */
export function groupIntoLines<Item extends Point>(items: Item[], tolerance: number): Item[][] {
  const lines: { recentY: number; items: Item[] }[] = [];
  for (const item of sortBy(items, ['x'])) {
    const line = minBy(lines, ({ recentY }) => Math.abs(recentY - item.y));
    if (line && Math.abs(line.recentY - item.y) < tolerance) {
      line.items.push(item);
      line.recentY += 0.4 * (item.y - line.recentY);
    } else {
      lines.push({ recentY: item.y, items: [item] });
    }
  }
  const positionedLines = lines.map((line) => ({ ...line, y: median(line.items.map((item) => item.y)) }));
  return sortBy(positionedLines, ['y']).map((line) => line.items);
}
