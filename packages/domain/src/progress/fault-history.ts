import { orderBy } from 'es-toolkit/array/orderBy';
import { sortBy } from 'es-toolkit/array/sortBy';
import { uniq } from 'es-toolkit/array/uniq';

import type { HistoryEntry } from '../history/index.ts';
import { DAY_MS, toCalendarDate } from '../primitives/index.ts';
import { FAULT_CODES, type FaultCode } from '../skills/index.ts';

export const RECURRENCE_WINDOW_DAYS = 60;
export const RECURRENCE_DAY_COUNT = 3;
export const CLEARING_ANALYSIS_COUNT = 3;

export interface RecurringFault {
  faultCode: FaultCode;
  /** The separate days on which it appeared, oldest first. */
  calendarDates: string[];
}

interface ClearedFault {
  faultCode: FaultCode;
  clearedAt: string;
}

/** Returns each time that a fault in `entries` was then absent from 3 swing analyses in a row, oldest first. */
export function listClearedFaults(entries: readonly HistoryEntry[]): ClearedFault[] {
  const absenceCounts = new Map<FaultCode, number>();
  const clearedFaults: ClearedFault[] = [];
  for (const entry of sortBy(entries, ['createdAt'])) {
    for (const faultCode of entry.faultCodes) absenceCounts.set(faultCode, 0);
    for (const faultCode of entry.absentFaultCodes) {
      const absenceCount = absenceCounts.get(faultCode);
      if (absenceCount === undefined) continue;
      absenceCounts.set(faultCode, absenceCount + 1);
      if (absenceCount + 1 === CLEARING_ANALYSIS_COUNT)
        clearedFaults.push({ faultCode, clearedAt: entry.createdAt });
    }
  }
  return clearedFaults;
}

/** Returns the faults that appeared on 3 separate days of the 60 before `now` and have not cleared since. */
export function listRecurringFaults(entries: readonly HistoryEntry[], now: Date): RecurringFault[] {
  const earliestInstant = new Date(now.getTime() - RECURRENCE_WINDOW_DAYS * DAY_MS).toISOString();
  const recentEntries = entries.filter((entry) => entry.createdAt >= earliestInstant);
  const clearedAtByFault = new Map(
    listClearedFaults(recentEntries).map((fault) => [fault.faultCode, fault.clearedAt]),
  );
  const faults = FAULT_CODES.flatMap((faultCode) => {
    const mentions = recentEntries.filter((entry) => entry.faultCodes.includes(faultCode));
    const isCleared = mentions.every((entry) => entry.createdAt < (clearedAtByFault.get(faultCode) ?? ''));
    const calendarDates = uniq(mentions.map((entry) => toCalendarDate(new Date(entry.createdAt)))).sort();
    return isCleared || calendarDates.length < RECURRENCE_DAY_COUNT ? [] : { faultCode, calendarDates };
  });
  return orderBy(faults, [(fault) => fault.calendarDates.length], ['desc']);
}
