import { groupBy } from 'es-toolkit/array/groupBy';
import { range } from 'es-toolkit/math/range';

import { addCalendarDays, toCalendarDate } from '../primitives/index.ts';
import type { DrillLog } from './drill-log.ts';
import { sumMinutes } from './practice-plan.ts';

export interface PracticePeriod {
  /** The first local day of the period. */
  date: string;
  minutes: number;
  logs: DrillLog[];
}

/** Divides the completed `logs` among the periods that begin on the ascending `startDates`. The last ends on `today`. */
function groupLogsByPeriod(logs: readonly DrillLog[], startDates: string[], today: string): PracticePeriod[] {
  // One spare day covers every UTC offset, and avoids parsing the dates of older logs.
  const earliestDate = addCalendarDays(startDates[0] ?? today, -1);
  const logsByDate = groupBy(
    logs.filter((log) => !log.isSkipped && log.completedAt >= earliestDate),
    (log) => toCalendarDate(new Date(log.completedAt)),
  );
  return startDates.map((date, index) => {
    const nextStartDate = startDates[index + 1] ?? addCalendarDays(today, 1);
    const periodLogs = Object.entries(logsByDate).flatMap(([logDate, dayLogs]) =>
      logDate >= date && logDate < nextStartDate ? dayLogs : [],
    );
    return { date, minutes: sumMinutes(periodLogs), logs: periodLogs };
  });
}

/** Returns the practice in `logs` for each of the seven local days that end on `today`. */
export function computePracticeWeek(logs: readonly DrillLog[], today: string): PracticePeriod[] {
  return groupLogsByPeriod(
    logs,
    range(-6, 1).map((dayOffset) => addCalendarDays(today, dayOffset)),
    today,
  );
}

/** Returns the practice in `logs` for each of the six calendar months up to `now`. */
export function computePracticeMonths(logs: readonly DrillLog[], now: Date): PracticePeriod[] {
  const startDates = range(-5, 1).map((monthOffset) =>
    toCalendarDate(new Date(now.getFullYear(), now.getMonth() + monthOffset)),
  );
  return groupLogsByPeriod(logs, startDates, toCalendarDate(now));
}
