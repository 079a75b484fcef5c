import { getItemAt } from '../primitives/index.ts';
import {
  LEVELS,
  type BodyArea,
  type Category,
  type FaultCode,
  type Level,
  type PracticeLocation,
} from '../skills/index.ts';
import type { DrillDiagram } from './diagram.ts';

/** A `recovery` item is rest or mobility. It has no rating and earns no Vitality. */
export type DrillKind = 'warmUp' | 'skill' | 'test' | 'recovery';

export const DRILL_KIND_LABELS: Record<DrillKind, string> = {
  warmUp: 'Warm-up',
  skill: 'Skill',
  test: 'Scored test',
  recovery: 'Rest and mobility',
};

export interface DrillMeasure {
  /** What is counted. It can contain distance placeholders: show it through `formatDrillText`. */
  label: string;
  maximum: number;
  /** One value per entry of `LEVELS`. A higher result is always better. */
  targets: readonly [number, number, number, number];
}

export interface Drill {
  /** Stored in plans and logs: never rename or reuse one. */
  id: string;
  name: string;
  category: Category;
  kind: DrillKind;
  /** The time for one pass through `steps`. */
  minutes: number;
  /** 0: no physical effort. 1: putts, chips and slow movement. 2: part swings. 3: full speed. */
  intensity: 0 | 1 | 2 | 3;
  levelMin: Level;
  locations: readonly PracticeLocation[];
  contraindications: readonly BodyArea[];
  /** Marks a low-load drill that plans favor only when injuries exclude the fuller ones. */
  isSubstitute?: boolean;
  /** The fault that the drill treats most directly comes first. */
  faultCodes: readonly FaultCode[];
  purpose: string;
  equipment: readonly string[];
  /** They can contain distance placeholders: show them through `formatDrillText`. */
  steps: readonly string[];
  /** Null only for `recovery` items. */
  measure: DrillMeasure | null;
  diagram: DrillDiagram;
}

export function getDrillTarget(measure: DrillMeasure, level: Level): number {
  return getItemAt(measure.targets, LEVELS.indexOf(level));
}
