import { maxBy } from 'es-toolkit/array/maxBy';
import { minBy } from 'es-toolkit/array/minBy';
import { sortBy } from 'es-toolkit/array/sortBy';
import { windowed } from 'es-toolkit/array/windowed';
import { median } from 'es-toolkit/math/median';
import { sumBy } from 'es-toolkit/math/sumBy';

import { getItemAt } from '../primitives/index.ts';
import { HOLES_PER_NINE } from './scanned-card.ts';
import type { Token } from './tokens.ts';

export interface Column {
  x: number;
  nineIndex: number;
  isTotal: boolean;
}

/** Numbers that are printed beneath each other. */
interface Cluster {
  x: number;
  values: number[];
  /** Positive when the values look like one hole's, negative when they look like totals. */
  holeScore: number;
}

interface NineCandidate {
  positions: number[];
  startX: number;
  endX: number;
  score: number;
}

const MIN_LINE_LENGTH = 5;
const MIN_VISIBLE_HOLE_COUNT = 5;
const MAX_TOTAL_COLUMN_COUNT = 3;
/** A cluster whose `holeScore` exceeds this is a hole's column. */
const HOLE_SCORE_THRESHOLD = 0.5;

function scoreValue(value: number): number {
  if (value <= 18) return 0.4;
  if (value <= 40 || value >= 700) return -1;
  // From 41 to 79 it is a very short hole, or a total of pars or scores.
  return value >= 80 ? 1 : 0;
}

function clusterTokens(tokens: Token[], pitch: number): Cluster[] {
  const clusters: Cluster[] = [];
  // Printed distances come first, because they are better centered than handwriting.
  for (const token of sortBy(tokens, [({ digits }) => (digits.length >= 3 ? 0 : 1)])) {
    const value = Number(token.digits);
    const cluster = minBy(clusters, ({ x }) => Math.abs(x - token.x));
    if (cluster && Math.abs(cluster.x - token.x) < 0.45 * pitch) {
      cluster.values.push(value);
      cluster.holeScore += scoreValue(value);
      cluster.x += (token.x - cluster.x) / cluster.values.length;
    } else {
      clusters.push({ x: token.x, values: [value], holeScore: scoreValue(value) });
    }
  }
  return sortBy(clusters, ['x']);
}

/** Follows nine evenly spaced columns from `startX`. Returns null when too few of them hold numbers. */
function traceNine(clusters: Cluster[], startX: number, pitch: number): NineCandidate | null {
  const positions: number[] = [];
  let [score, visibleCount, x] = [0, 0, startX - pitch];
  for (let holeIndex = 0; holeIndex < HOLES_PER_NINE; holeIndex += 1) {
    // The halves of a folded card differ in scale, so the spacing seen so far is blended with `pitch`.
    const expectedX = x + (x - startX + 4 * pitch) / (holeIndex + 3);
    const nearClusters = clusters.filter((cluster) => Math.abs(cluster.x - expectedX) < 0.4 * pitch);
    const cluster = maxBy(nearClusters, ({ values }) => values.length);
    x = cluster?.x ?? expectedX;
    positions.push(x);
    if (!cluster) continue;
    const hasHoleNumber = cluster.values.some((value) => value === holeIndex + 1 || value === holeIndex + 10);
    score += cluster.holeScore + (hasHoleNumber ? 0.5 : 0);
    if (cluster.holeScore > HOLE_SCORE_THRESHOLD) visibleCount += 1;
  }
  if (visibleCount < MIN_VISIBLE_HOLE_COUNT) return null;
  const nextCluster = clusters.find((cluster) => cluster.x > x + 0.6 * pitch && cluster.x < x + 2 * pitch);
  const totalScore = Math.max(0, -(nextCluster?.holeScore ?? 0));
  return { positions, startX, endX: x, score: score + totalScore };
}

/** Returns the set of `candidates` with the highest score in which no two overlap, from left to right. */
function selectNines(candidates: NineCandidate[], pitch: number): NineCandidate[] {
  const selections = [{ nines: [] as NineCandidate[], endX: -Infinity, score: 0 }];
  for (const candidate of sortBy(candidates, ['endX'])) {
    const compatibleSelections = selections.filter(({ endX }) => endX < candidate.startX - pitch / 2);
    const nines = [...(maxBy(compatibleSelections, ({ score }) => score)?.nines ?? []), candidate];
    selections.push({ nines, endX: candidate.endX, score: sumBy(nines, ({ score }) => score) });
  }
  return maxBy(selections, ({ score }) => score)?.nines ?? [];
}

function selectTotalClusters(clusters: Cluster[], pitch: number): Cluster[] {
  const countTotals = ({ values }: Cluster): number => values.filter((value) => value > 18).length;
  const hasLargerNeighbor = (cluster: Cluster): boolean =>
    clusters.some(
      (other) => Math.abs(other.x - cluster.x) < 0.75 * pitch && countTotals(other) > countTotals(cluster),
    );
  return clusters
    .filter((cluster) => countTotals(cluster) > 0 && !hasLargerNeighbor(cluster))
    .slice(0, MAX_TOTAL_COLUMN_COUNT);
}

/** Finds the hole and total columns of each nine in `lines` of single numbers. `pitch` is the width of a hole column. */
export function findColumns(lines: Token[][]): { columns: Column[]; pitch: number } {
  const tableLines = lines.filter((line) => line.length >= MIN_LINE_LENGTH);
  const pitch = median(
    tableLines.flatMap((line) =>
      windowed(line, 2).map((pair) => getItemAt(pair, 1).x - getItemAt(pair, 0).x),
    ),
  );
  if (!(pitch > 0)) return { columns: [], pitch };

  const clusters = clusterTokens(tableLines.flat(), pitch);
  // A nine starts at a column, or one pitch before it when its first hole is hidden.
  const candidates = clusters
    .filter((cluster) => cluster.holeScore > HOLE_SCORE_THRESHOLD)
    .flatMap(({ x }) => [traceNine(clusters, x, pitch), traceNine(clusters, x - pitch, pitch)])
    .filter((candidate) => candidate !== null);

  const columns = selectNines(candidates, pitch).flatMap(({ positions, endX }, nineIndex, nines) => {
    const limitX = Math.min((nines[nineIndex + 1]?.startX ?? Infinity) - pitch / 2, endX + 6 * pitch);
    const trailingClusters = clusters.filter(({ x }) => x > endX + 0.6 * pitch && x < limitX);
    return [
      ...positions.map((x) => ({ x, nineIndex, isTotal: false })),
      ...selectTotalClusters(trailingClusters, pitch).map(({ x }) => ({ x, nineIndex, isTotal: true })),
    ];
  });
  return { columns, pitch };
}
