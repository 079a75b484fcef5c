import { formatDistance, getItemAt, type DistanceUnit } from '../primitives/index.ts';
import type { HoleWeather } from './game-plan.ts';

/** Clockwise from north, 45 degrees apart. */
export const COMPASS_POINTS = ['N', 'NE', 'E', 'SE', 'S', 'SW', 'W', 'NW'];
export const DEGREES_PER_COMPASS_POINT = 45;

const KILOMETERS_PER_MILE = 1.609344;
const MIN_NOTABLE_YARDS = 2;
const MIN_NOTABLE_RAIN_PERCENT = 15;

const RELATIVE_WIND_TEXTS = {
  head: { name: 'headwind', phrase: 'into you' },
  tail: { name: 'tailwind', phrase: 'behind you' },
  left: { name: 'from left', phrase: 'from the left' },
  right: { name: 'from right', phrase: 'from the right' },
};

function getCompassPoint(degrees: number): string {
  return getItemAt(COMPASS_POINTS, Math.round(degrees / DEGREES_PER_COMPASS_POINT) % COMPASS_POINTS.length);
}

function formatTemperature(fahrenheit: number, unit: DistanceUnit): string {
  return unit === 'yards' ? `${Math.round(fahrenheit)}°F` : `${Math.round(((fahrenheit - 32) * 5) / 9)}°C`;
}

function formatWindSpeed(speedMph: number, unit: DistanceUnit): string {
  return unit === 'yards'
    ? `${Math.round(speedMph)} mph`
    : `${Math.round(speedMph * KILOMETERS_PER_MILE)} km/h`;
}

/** Formats `weather` for a badge: "Typical: 11 mph SW · 64°F". */
export function summarizeWeather(weather: HoleWeather, unit: DistanceUnit): string {
  const compassText = weather.windFromDegrees === null ? '' : ` ${getCompassPoint(weather.windFromDegrees)}`;
  const direction = weather.relativeWind ? ` ${RELATIVE_WIND_TEXTS[weather.relativeWind].name}` : compassText;
  return `Typical: ${formatWindSpeed(weather.windSpeedMph, unit)}${direction} · ${formatTemperature(weather.temperatureFahrenheit, unit)}`;
}

function describeWindDirection({ relativeWind, windFromDegrees }: HoleWeather): string {
  if (relativeWind) return ` ${RELATIVE_WIND_TEXTS[relativeWind].phrase}`;
  return windFromDegrees === null ? '' : ` from the ${getCompassPoint(windFromDegrees)}`;
}

/** Returns the weather note of a hole, with its effect on distance when that is notable. */
export function describeWeather(weather: HoleWeather, unit: DistanceUnit): string {
  const { temperatureFahrenheit, windSpeedMph, rainPercent, distanceChangeYards } = weather;
  const sentences = [
    `Typically ${formatTemperature(temperatureFahrenheit, unit)}, wind ${formatWindSpeed(windSpeedMph, unit)}${describeWindDirection(weather)}.`,
  ];
  if (Math.abs(distanceChangeYards) >= MIN_NOTABLE_YARDS) {
    const change = `${formatDistance(Math.abs(distanceChangeYards), unit)} ${distanceChangeYards > 0 ? 'more' : 'less'}`;
    sentences.push(`The plan allows for ${change} on a full shot.`);
  }
  if (rainPercent !== null && rainPercent >= MIN_NOTABLE_RAIN_PERCENT)
    sentences.push(`This hour is wet ${rainPercent}% of the time.`);
  return sentences.join(' ');
}
