import { detectFaults, encodeSkeleton, type Point, type SwingResult } from '@golf/domain/swings';
import { mapValues } from 'es-toolkit';

import { findHipEdge } from './measurements/hip-edge.ts';
import { measureSwing } from './measurements/measure-swing.ts';
import type { SwingPositions } from './measurements/swing-positions.ts';
import type { PoseSample } from './pose/pose-track.ts';
import { createViewport, toViewportPoint, type Viewport } from './viewport.ts';

export interface MeasuredSwing {
  result: SwingResult;
  viewport: Viewport;
}

/** Measures the swing and converts it to the stored form. `isMirrored` tells that the analyzed frames were flipped. */
export function buildSwingResult(
  samples: PoseSample[],
  positions: SwingPositions,
  isMirrored: boolean,
): MeasuredSwing {
  const { eventTimesMs, frameSize, view } = positions;
  const { measurements, skippedMeasurements } = measureSwing(positions);

  function undoMirroring({ x, y }: Point): Point {
    return { x: isMirrored ? frameSize.width - x : x, y };
  }
  const viewport = createViewport(
    samples.map(({ joints }) => mapValues(joints, undoMirroring)),
    frameSize,
  );

  function toResultPoint(point: Point): Point {
    return toViewportPoint(viewport, undoMirroring(point));
  }

  function getHipEdge(): SwingResult['hipEdge'] {
    if (!measurements.some(({ code }) => code === 'sway' || code === 'earlyExtension')) return null;
    const event = view === 'faceOn' ? 'top' : 'impact';
    const addressX = findHipEdge(positions.address, positions).x;
    return mapValues(
      {
        addressX,
        referenceX: addressX + positions.cameraMotion[event].shiftX,
        measuredX: findHipEdge(positions[event], positions).x,
      },
      (x) => Math.round(toResultPoint({ x, y: 0 }).x),
    );
  }

  return {
    viewport,
    result: {
      eventTimesMs,
      measurements,
      skippedMeasurements,
      faults: detectFaults(measurements, eventTimesMs),
      track: samples.map(({ timeMs, joints }) => ({
        timeMs,
        coordinates: encodeSkeleton(mapValues(joints, toResultPoint)),
      })),
      hipEdge: getHipEdge(),
    },
  };
}
