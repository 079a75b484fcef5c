import type { WeatherDay, WeatherHour } from '../climate/index.ts';
import { HOUR_MS, toRadians } from '../primitives/index.ts';
import type { HoleWeather } from './game-plan.ts';

// Fitted to published launch-monitor figures for full shots. They understate headwinds above about 15 mph.
const HEADWIND_YARDS_PER_MPH = 1.2;
const TAILWIND_YARDS_PER_MPH = 0.8;
const DISTANCE_SHARE_PER_FAHRENHEIT = 0.00075;
const REFERENCE_FAHRENHEIT = 70;
/** The wind's effect shrinks in proportion on shots shorter than this. */
const REFERENCE_SHOT_YARDS = 150;

/** Returns the entry of `weatherDay` nearest to the instant `timeMs`, or null outside its hours. */
export function findWeatherHour(weatherDay: WeatherDay, timeMs: number): WeatherHour | null {
  const hour = new Date(timeMs + (weatherDay.utcOffsetHours + 0.5) * HOUR_MS).getUTCHours();
  return weatherDay.hours.find(({ datetime }) => Number.parseInt(datetime, 10) === hour) ?? null;
}

/** Returns degrees clockwise from the line of play to the wind's source, so that 0 is a headwind. */
function findWindAngle({ winddir }: WeatherHour, bearingDegrees: number | null): number | null {
  return winddir === null || bearingDegrees === null ? null : (winddir - bearingDegrees + 360) % 360;
}

function classifyWindAngle(windAngle: number): HoleWeather['relativeWind'] {
  if (windAngle <= 60 || windAngle >= 300) return 'head';
  if (windAngle < 120) return 'right';
  return windAngle > 240 ? 'left' : 'tail';
}

/** Returns how far a shot of `distanceYards` goes during `hour`, on a hole that runs along `bearingDegrees`. */
export function adjustForWeather(
  distanceYards: number,
  hour: WeatherHour,
  bearingDegrees: number | null,
): number {
  const windAngle = findWindAngle(hour, bearingDegrees);
  const headwindMph = windAngle === null ? 0 : hour.windspeed * Math.cos(toRadians(windAngle));
  const windYards = headwindMph * (headwindMph > 0 ? HEADWIND_YARDS_PER_MPH : TAILWIND_YARDS_PER_MPH);
  const temperatureFactor = 1 + (hour.temp - REFERENCE_FAHRENHEIT) * DISTANCE_SHARE_PER_FAHRENHEIT;
  return distanceYards * temperatureFactor - windYards * Math.min(1, distanceYards / REFERENCE_SHOT_YARDS);
}

export function createHoleWeather(hour: WeatherHour, bearingDegrees: number | null): HoleWeather {
  const windAngle = findWindAngle(hour, bearingDegrees);
  return {
    temperatureFahrenheit: hour.temp,
    windSpeedMph: hour.windspeed,
    windFromDegrees: hour.winddir,
    relativeWind: windAngle === null ? null : classifyWindAngle(windAngle),
    rainPercent: hour.precipprob,
    distanceChangeYards:
      Math.round(adjustForWeather(REFERENCE_SHOT_YARDS, hour, bearingDegrees)) - REFERENCE_SHOT_YARDS,
  };
}
