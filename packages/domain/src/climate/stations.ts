import { minBy } from 'es-toolkit/array/minBy';
import { sortBy } from 'es-toolkit/array/sortBy';
import { once } from 'es-toolkit/function/once';
import { deburr } from 'es-toolkit/string/deburr';
import { z } from 'zod';

import type { Position } from '../courses/index.ts';
import { toRadians } from '../primitives/index.ts';
import stationRows from './stations.json' with { type: 'json' };

const EARTH_RADIUS_KM = 6371;
const MAX_STATION_DISTANCE_KM = 250;
const MAX_RESULT_COUNT = 20;

/** A weather station of the climate table, named after its town. Credits: docs/game-plans.md. */
export interface Town {
  stationId: number;
  name: string;
  /** Such as "Arizona, USA" or "Norway". */
  region: string;
  position: Position;
  /** Standard time, without daylight saving. */
  utcOffsetHours: number;
}

/** The last column names the source data set. */
const stationRowsSchema = z.array(
  z.tuple([z.int(), z.string(), z.string(), z.number(), z.number(), z.number(), z.string()]),
);

const getTowns = once((): Town[] =>
  stationRowsSchema
    .parse(stationRows)
    .map(([stationId, name, region, latitude, longitude, utcOffsetHours]) => ({
      stationId,
      name,
      region,
      position: { latitude, longitude },
      utcOffsetHours,
    })),
);

function splitWords(text: string): string[] {
  return (
    deburr(text)
      .toLowerCase()
      .replace(/['’]/g, '')
      .replace(/\bsaint\b/g, 'st')
      .match(/[a-z]+/g) ?? []
  );
}

function matchesEveryPrefix(text: string, prefixes: string[]): boolean {
  const words = splitWords(text);
  return prefixes.every((prefix) => words.some((word) => word.startsWith(prefix)));
}

/** Returns up to 20 towns whose name or region matches each word of `query`. Name matches come first. */
export function searchTowns(query: string): Town[] {
  const prefixes = splitWords(query);
  if (prefixes.length === 0) return [];
  const towns = getTowns().filter(({ name, region }) => matchesEveryPrefix(`${name} ${region}`, prefixes));
  return sortBy(towns, [({ name }) => (matchesEveryPrefix(name, prefixes) ? 0 : 1)]).slice(
    0,
    MAX_RESULT_COUNT,
  );
}

/** The haversine great-circle distance. */
function computeDistanceKm(first: Position, second: Position): number {
  const haversine =
    Math.sin(toRadians(second.latitude - first.latitude) / 2) ** 2 +
    Math.cos(toRadians(first.latitude)) *
      Math.cos(toRadians(second.latitude)) *
      Math.sin(toRadians(second.longitude - first.longitude) / 2) ** 2;
  return 2 * EARTH_RADIUS_KM * Math.asin(Math.sqrt(Math.min(haversine, 1)));
}

/** Returns the town nearest to `position`, or null when none is within 250 km. */
export function findNearestTown(position: Position): Town | null {
  const town = minBy(getTowns(), (candidate) => computeDistanceKm(position, candidate.position));
  return town && computeDistanceKm(position, town.position) <= MAX_STATION_DISTANCE_KM ? town : null;
}
