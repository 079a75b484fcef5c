import { range } from 'es-toolkit/math/range';

import { addCalendarDays, toCalendarDate } from '../primitives/index.ts';
import type { DrillLog } from './drill-log.ts';
import { sumMinutes } from './practice-plan.ts';

export interface PracticeDay {
  date: string;
  minutes: number;
}

/** Returns the minutes in `logs` for each of the seven local days that end on `today`. */
export function computePracticeWeek(logs: readonly DrillLog[], today: string): PracticeDay[] {
  // One spare day covers every UTC offset, and avoids parsing the dates of older logs.
  const earliestDate = addCalendarDays(today, -7);
  const recentLogs = logs.filter((log) => !log.isSkipped && log.completedAt >= earliestDate);
  return range(-6, 1).map((dayOffset) => {
    const date = addCalendarDays(today, dayOffset);
    return {
      date,
      minutes: sumMinutes(recentLogs.filter((log) => toCalendarDate(new Date(log.completedAt)) === date)),
    };
  });
}
