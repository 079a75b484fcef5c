import type { Drill } from './drill.ts';

export const DRILLS: readonly Drill[] = [];

export const RECOVERY_ITEMS: readonly Drill[] = [];

const drillsById = new Map([...DRILLS, ...RECOVERY_ITEMS].map((drill) => [drill.id, drill]));

/** Returns undefined for a `drillId` from a newer release. */
export function findDrill(drillId: string): Drill | undefined {
  return drillsById.get(drillId);
}
