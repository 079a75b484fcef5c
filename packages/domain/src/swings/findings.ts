import { difference } from 'es-toolkit/array/difference';
import { uniq } from 'es-toolkit/array/uniq';

import { type Drill, type DrillConstraints, listDrillsForFault } from '../drills/index.ts';
import type { HistoryEntry } from '../history/index.ts';
import type { PlanPriority } from '../practice/index.ts';
import { FAULTS } from '../skills/index.ts';
import { SWING_CLUB_LABELS, SWING_VIEW_LABELS } from './clip.ts';
import { findBorderlineMeasurement, getConfidenceLabel } from './faults.ts';
import type { AnalyzedSwing } from './swing-analysis.ts';
import type { SwingFaultCode, SwingResult } from './swing-result.ts';

const DRILLS_PER_FAULT = 2;

export function listLinkedDrills(code: SwingFaultCode, constraints: DrillConstraints): Drill[] {
  return listDrillsForFault(code, constraints).slice(0, DRILLS_PER_FAULT);
}

function formatFaultNames(items: { code: SwingFaultCode }[]): string {
  return items.map(({ code }) => FAULTS[code].label.toLowerCase()).join(', ');
}

function summarizeResult({ faults, measurements }: SwingResult): string {
  if (measurements.length === 0) return 'The clip wasn’t clear enough to measure.';
  if (faults.length === 0) return `No fault found. Checked: ${formatFaultNames(measurements)}.`;
  const findings = faults.map(
    ({ code, confidence }) => `${FAULTS[code].label} (${getConfidenceLabel(confidence)})`,
  );
  return `Found ${findings.join(', ').toLowerCase()}.`;
}

/** Builds the entry through which `swing` feeds the diagnosis and recurring faults. It has the swing's id. */
export function buildSwingHistoryEntry({
  id,
  userId,
  club,
  view,
  result,
  createdAt,
}: AnalyzedSwing): HistoryEntry {
  const faultCodes = result.faults.map(({ code }) => code);
  const measuredCodes = result.measurements.map(({ code }) => code);
  return {
    id,
    userId,
    type: 'swing',
    text: `${SWING_CLUB_LABELS[club]}, ${SWING_VIEW_LABELS[view].toLowerCase()}. ${summarizeResult(result)}`,
    categories: uniq(faultCodes.map((code) => FAULTS[code].category)),
    faultCodes,
    absentFaultCodes: difference(measuredCodes, faultCodes),
    mediaKey: null,
    createdAt,
  };
}

/** Returns what to practice after `swing`: its faults, or else a borderline measurement, or else its club. */
export function listSwingPriorities({ club, result }: AnalyzedSwing): PlanPriority[] {
  if (result.faults.length === 0) {
    const borderline = findBorderlineMeasurement(result.measurements);
    if (borderline) {
      const reason = `Your swing video was borderline for ${formatFaultNames([borderline])}.`;
      return [{ category: FAULTS[borderline.code].category, faultCodes: [borderline.code], reason }];
    }
    const category = club === 'driver' || club === 'wood' ? 'teeShots' : 'approach';
    return [{ category, faultCodes: [], reason: 'Keeps the swing you filmed in shape.' }];
  }
  return uniq(result.faults.map(({ code }) => FAULTS[code].category)).map((category) => {
    const faults = result.faults.filter(({ code }) => FAULTS[code].category === category);
    return {
      category,
      faultCodes: faults.map(({ code }) => code),
      reason: `Your swing video showed ${formatFaultNames(faults)}.`,
    };
  });
}
