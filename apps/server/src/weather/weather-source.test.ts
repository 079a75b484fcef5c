import { describe, expect, it } from 'vitest';

import { climateWeatherSource } from './weather-source.ts';

const POSITIONS = {
  luanda: { latitude: -8.8, longitude: 13.2 },
  lusaka: { latitude: -15.4, longitude: 28.3 },
  phoenix: { latitude: 33.5, longitude: -112 },
  ottawa: { latitude: 45.4, longitude: -75.7 },
  banff: { latitude: 51.2, longitude: -115.6 },
};

function findHour(townName: keyof typeof POSITIONS, date: string, datetime: string) {
  return climateWeatherSource
    .findWeatherDay(POSITIONS[townName], date)
    ?.hours.find((hour) => hour.datetime === datetime);
}

describe('climateWeatherSource', () => {
  // Luanda and Lusaka hold the first and last rows of the table.
  it.each([
    ['phoenix', '2026-07-01', '15:00:00', 106, 10, 270, 1, 'Clear'],
    ['luanda', '2026-01-31', '05:00:00', 78, 4, 160, 11, 'Overcast'],
    ['lusaka', '2026-12-31', '21:00:00', 73, 3, 110, 15, 'Partially cloudy'],
  ])(
    'returns the typical hour for %s on %s at %s',
    (townName, date, datetime, temp, windspeed, winddir, precipprob, conditions) => {
      expect(findHour(townName, date, datetime)).toEqual({
        datetime,
        temp,
        windspeed,
        winddir,
        precipprob,
        conditions,
      });
    },
  );

  it('names no wind direction when only 49% of the wind shares one', () => {
    expect(findHour('ottawa', '2026-01-15', '15:00:00')).toMatchObject({ windspeed: 9, winddir: null });
  });

  it('gives no chance of rain for a station without a rain record', () => {
    expect(findHour('banff', '2026-01-15', '05:00:00')?.precipprob).toBeNull();
  });

  it('returns nothing beyond 250 km from every station', () => {
    expect(
      climateWeatherSource.findWeatherDay({ latitude: 28.1, longitude: -16.6 }, '2026-01-15'),
    ).toBeNull();
  });
});
