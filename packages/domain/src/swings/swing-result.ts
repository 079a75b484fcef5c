import { z } from 'zod';

import type { FaultCode } from '../skills/index.ts';
import { trackFrameSchema } from './skeleton.ts';

export const SWING_EVENTS = ['address', 'top', 'impact', 'finish'] as const;
export type SwingEvent = (typeof SWING_EVENTS)[number];

/** The faults that a clip can show. Each has one measurement, identified by the same code. */
export const SWING_FAULT_CODES = [
  'earlyExtension',
  'lossOfPosture',
  'sway',
  'reverseSpineAngle',
  'hangingBack',
  'quickTempo',
] as const satisfies FaultCode[];
export type SwingFaultCode = (typeof SWING_FAULT_CODES)[number];

/** Properties of a clip that make a measurement unreliable. */
const FILMING_ISSUES = [
  'wrongView',
  'bodyOutOfFrame',
  'cameraMoved',
  'cameraAngle',
  'feetMoved',
  'unclearOutline',
  'addressMissing',
  'slowMotion',
  'lowFrameRate',
] as const;
export type FilmingIssue = (typeof FILMING_ISSUES)[number];

const measurementSchema = z.object({
  code: z.enum(SWING_FAULT_CODES),
  /** In the unit of `REFERENCE_RANGES[code]`. */
  value: z.number(),
  /** How well the joints involved were tracked. */
  trackingQuality: z.number().min(0).max(1),
});
export type Measurement = z.infer<typeof measurementSchema>;

const swingFaultSchema = z.object({
  code: z.enum(SWING_FAULT_CODES),
  confidence: z.number().min(0).max(1),
  frameMs: z.int(),
});
export type SwingFault = z.infer<typeof swingFaultSchema>;

/** Times are milliseconds into the uploaded clip. Positions are viewport coordinates. */
export const swingResultSchema = z.object({
  eventTimesMs: z.record(z.enum(SWING_EVENTS), z.int()),
  measurements: z.array(measurementSchema),
  /** The measurements of this view that the clip did not support. */
  skippedMeasurements: z.array(z.object({ code: z.enum(SWING_FAULT_CODES), issue: z.enum(FILMING_ISSUES) })),
  /** The main fault is first. */
  faults: z.array(swingFaultSchema),
  /** The playback video starts at the first frame. */
  track: z.array(trackFrameSchema).min(2),
  /**
   * The outline of the hips at address (`addressX`), and at the top face on or at impact down the line
   * (`measuredX`). `referenceX` is where the camera's motion has moved `addressX` by then.
   */
  hipEdge: z.object({ addressX: z.int(), referenceX: z.int(), measuredX: z.int() }).nullable(),
});
export type SwingResult = z.infer<typeof swingResultSchema>;

/** False when the clip supported tempo at most, so that the absence of faults means nothing. */
export function isBodyMeasured({ measurements }: SwingResult): boolean {
  return measurements.some(({ code }) => code !== 'quickTempo');
}
