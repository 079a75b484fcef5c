import {
  getCenter,
  getSkeletonAt,
  getTorsoLength,
  interpolatePoint,
  type Point,
  type Skeleton,
  type SwingFaultCode,
  type SwingResult,
  type AnalyzedSwing,
} from '@golf/domain/swings';
import { clamp } from 'es-toolkit/math/clamp';
import type { ReactNode } from 'react';
import { G, Path, Rect } from 'react-native-svg';

import { COLORS } from '../../../ui/index.ts';
import { buildPolyline } from './skeleton-figure.tsx';

const FAULT_COLOR = COLORS.dark.danger;

/** Returns the faults that are visible at `timeMs`, the main one first. */
export function listVisibleFaults({ faults, eventTimesMs }: SwingResult, timeMs: number): SwingFaultCode[] {
  const toleranceMs = (eventTimesMs.impact - eventTimesMs.top) / 4;
  return faults.filter(({ frameMs }) => Math.abs(frameMs - timeMs) <= toleranceMs).map(({ code }) => code);
}

/** Returns the end of a line from `origin` that is parallel to the spine of `skeleton`, and longer. */
function extendSpine(skeleton: Skeleton, origin: Point): Point {
  const hips = getCenter(skeleton, 'Hip');
  const end = interpolatePoint(hips, getCenter(skeleton, 'Shoulder'), 1.7);
  return { x: origin.x + end.x - hips.x, y: origin.y + end.y - hips.y };
}

function DashedLine({ points }: { points: Point[] }): ReactNode {
  return (
    <G fill="none" strokeLinecap="round" strokeDasharray={[14, 18]}>
      <Path d={buildPolyline(points)} stroke={COLORS.dark.background} strokeOpacity={0.45} strokeWidth={11} />
      <Path d={buildPolyline(points)} stroke={COLORS.dark.onHero} strokeWidth={5} />
    </G>
  );
}

/** Dashed lines show where the body should stay or reach. A shaded area is the gap that makes a fault. */
export function ReferenceLines({
  swing: { view, result },
  timeMs,
}: {
  swing: AnalyzedSwing;
  timeMs: number;
}): ReactNode {
  const { eventTimesMs, hipEdge, measurements, track } = result;
  const address = getSkeletonAt(track, eventTimesMs.address);
  const skeleton = getSkeletonAt(track, timeMs);
  const hips = getCenter(skeleton, 'Hip');
  const feet = getCenter(address, 'Ankle');
  const torsoLength = getTorsoLength(address);
  const visibleFaults = listVisibleFaults(result, timeMs);
  const isFaceOn = view === 'faceOn';

  const spineCode = isFaceOn ? 'reverseSpineAngle' : 'lossOfPosture';
  const spineReference = isFaceOn ? { x: hips.x, y: hips.y - 1.7 * torsoLength } : extendSpine(address, hips);
  const measuredMs = isFaceOn ? eventTimesMs.top : eventTimesMs.impact;
  const cameraFraction = clamp((timeMs - eventTimesMs.address) / (measuredMs - eventTimesMs.address), 0, 1);
  const hipLineX = hipEdge && hipEdge.addressX + cameraFraction * (hipEdge.referenceX - hipEdge.addressX);

  function renderHipGap(firstX: number, secondX: number): ReactNode {
    return (
      <Rect
        x={Math.min(firstX, secondX)}
        y={hips.y - 0.35 * torsoLength}
        width={Math.abs(firstX - secondX)}
        height={0.65 * torsoLength}
        rx={6}
        fill={FAULT_COLOR}
        fillOpacity={0.75}
      />
    );
  }

  return (
    <>
      {hipEdge &&
        visibleFaults.includes(isFaceOn ? 'sway' : 'earlyExtension') &&
        renderHipGap(hipEdge.referenceX, hipEdge.measuredX)}
      {hipLineX !== null && (
        <DashedLine
          points={[
            { x: hipLineX, y: feet.y },
            { x: hipLineX, y: getCenter(address, 'Hip').y - 0.7 * torsoLength },
          ]}
        />
      )}
      {visibleFaults.includes(spineCode) && (
        <Path
          d={buildPolyline([hips, spineReference, extendSpine(skeleton, hips)])}
          fill={FAULT_COLOR}
          fillOpacity={0.6}
        />
      )}
      {measurements.some(({ code }) => code === spineCode) && <DashedLine points={[hips, spineReference]} />}
      {visibleFaults.includes('hangingBack') && (
        <>
          {renderHipGap(hips.x, feet.x)}
          <DashedLine points={[feet, { x: feet.x, y: hips.y - 0.35 * torsoLength }]} />
        </>
      )}
    </>
  );
}
