import { range } from 'es-toolkit';

import type { WeatherSource } from '../src/weather/weather-source.ts';

/** Returns the same conditions for every position, date and hour. */
export const fakeWeatherSource: WeatherSource = {
  findWeatherDay: () => ({
    townName: 'Testville',
    utcOffsetHours: 0,
    hours: range(24).map((hour) => ({
      datetime: `${String(hour).padStart(2, '0')}:00:00`,
      temp: 64.2,
      windspeed: 11.4,
      winddir: 225,
      precipprob: 10,
      conditions: 'Partially cloudy',
    })),
  }),
};
