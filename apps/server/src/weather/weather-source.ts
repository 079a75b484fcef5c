import { readFileSync } from 'node:fs';

import { findNearestTown, type WeatherDay, type WeatherHour } from '@golf/domain/climate';
import type { Position } from '@golf/domain/courses';
import { once, range } from 'es-toolkit';

import {
  CLIMATE_TABLE_URL,
  decodeClimateTable,
  FIRST_HOUR,
  getRowIndex,
  HOURS_PER_DAY,
  MISSING_VALUE,
} from './climate-table.ts';

/** A direction is reported only when at least this share of the wind comes from within 45 degrees of it. */
const MIN_PREVAILING_PERCENT = 50;
const MIN_PARTLY_CLOUDY_PERCENT = 30;
const MIN_OVERCAST_PERCENT = 75;

export interface WeatherSource {
  /** Returns the weather at `position` on the `YYYY-MM-DD` day `date`, or null when there is no data. */
  findWeatherDay(position: Position, date: string): WeatherDay | null;
}

const loadClimateTable = once(() => decodeClimateTable(readFileSync(CLIMATE_TABLE_URL)));

function describeSky(coverPercent: number): string {
  if (coverPercent >= MIN_OVERCAST_PERCENT) return 'Overcast';
  return coverPercent >= MIN_PARTLY_CLOUDY_PERCENT ? 'Partially cloudy' : 'Clear';
}

function readTypicalHour(stationId: number, month: number, hour: number): WeatherHour {
  const getValue = loadClimateTable();
  const rowIndex = getRowIndex(stationId, month, hour);
  const hasPrevailingWind = getValue(rowIndex, 'winddir_share_pct') >= MIN_PREVAILING_PERCENT;
  const rainPercent = getValue(rowIndex, 'precipprob_pct');
  return {
    datetime: `${String(hour).padStart(2, '0')}:00:00`,
    temp: getValue(rowIndex, 'temp_f'),
    windspeed: getValue(rowIndex, 'windspeed_mph'),
    winddir: hasPrevailingWind ? getValue(rowIndex, 'winddir_deg') : null,
    precipprob: rainPercent === MISSING_VALUE ? null : rainPercent,
    conditions: describeSky(getValue(rowIndex, 'sky_cover_pct')),
  };
}

/** Reads typical conditions for the month from the bundled table, at the nearest station within 250 km. */
export const climateWeatherSource: WeatherSource = {
  findWeatherDay(position, date) {
    const town = findNearestTown(position);
    if (!town) return null;
    const month = new Date(date).getUTCMonth() + 1;
    return {
      townName: town.name,
      utcOffsetHours: town.utcOffsetHours,
      hours: range(FIRST_HOUR, FIRST_HOUR + HOURS_PER_DAY).map((hour) =>
        readTypicalHour(town.stationId, month, hour),
      ),
    };
  },
};
