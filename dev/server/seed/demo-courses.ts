import type { Position } from '@golf/domain/courses';
import { getItemAt } from '@golf/domain/primitives';

/** An invented course. Each tee's distances are `distances` times its `lengthFactor`. */
export interface DemoCourse {
  name: string;
  townName: string;
  position: Position;
  pars: number[];
  strokeIndexes: number[];
  distances: number[];
  tees: { name: string; lengthFactor: number; courseRating: number; slopeRating: number }[];
}

export const HOME_COURSES: DemoCourse[] = [
  {
    name: 'Pine Hollow',
    townName: 'San Diego, California',
    position: { latitude: 32.83, longitude: -117.11 },
    pars: [4, 5, 3, 4, 4, 4, 4, 3, 5, 4, 4, 3, 5, 4, 4, 3, 4, 5],
    strokeIndexes: [9, 7, 17, 1, 13, 5, 3, 15, 11, 12, 2, 18, 10, 6, 16, 14, 4, 8],
    distances: [362, 498, 155, 401, 338, 385, 372, 171, 512, 355, 410, 142, 486, 377, 329, 188, 394, 521],
    tees: [
      { name: 'Blue', lengthFactor: 1.06, courseRating: 72.5, slopeRating: 130 },
      { name: 'White', lengthFactor: 1, courseRating: 70.8, slopeRating: 125 },
      { name: 'Red', lengthFactor: 0.83, courseRating: 70.9, slopeRating: 121 },
    ],
  },
  {
    name: 'Heron Point Links',
    townName: 'San Diego, California',
    position: { latitude: 32.68, longitude: -117.17 },
    pars: [4, 4, 3, 5, 4, 3, 4, 4, 4, 5, 4, 3, 4, 4, 5, 4, 3, 4],
    strokeIndexes: [11, 3, 15, 7, 1, 17, 9, 13, 5, 8, 2, 16, 12, 4, 10, 14, 18, 6],
    distances: [348, 392, 164, 503, 418, 131, 366, 322, 387, 494, 405, 176, 341, 389, 478, 334, 148, 396],
    tees: [
      { name: 'Blue', lengthFactor: 1.07, courseRating: 72.1, slopeRating: 134 },
      { name: 'White', lengthFactor: 1, courseRating: 70.1, slopeRating: 128 },
      { name: 'Red', lengthFactor: 0.82, courseRating: 69.7, slopeRating: 120 },
    ],
  },
  {
    name: 'Copper Mesa',
    townName: 'Phoenix, Arizona',
    position: { latitude: 33.52, longitude: -111.96 },
    pars: [5, 4, 4, 3, 4, 5, 3, 4, 4, 4, 3, 5, 4, 4, 3, 4, 5, 4],
    strokeIndexes: [10, 4, 14, 18, 2, 8, 16, 12, 6, 5, 15, 9, 1, 13, 17, 7, 11, 3],
    distances: [489, 383, 326, 138, 407, 515, 167, 344, 371, 379, 158, 502, 414, 318, 127, 365, 476, 398],
    tees: [
      { name: 'Blue', lengthFactor: 1.08, courseRating: 71.9, slopeRating: 127 },
      { name: 'White', lengthFactor: 1, courseRating: 69.6, slopeRating: 121 },
      { name: 'Red', lengthFactor: 0.81, courseRating: 69.2, slopeRating: 117 },
    ],
  },
];

/** Keyed by library id. The ids are fixed, so that seeding a database again adds no duplicate. */
export const LIBRARY_COURSES: Record<string, DemoCourse> = {
  '6c1b7a52-0c3e-4f0a-9a11-000000000001': getItemAt(HOME_COURSES, 0),
  '6c1b7a52-0c3e-4f0a-9a11-000000000002': {
    name: 'Saltgrass Par 3',
    townName: 'San Diego, California',
    position: { latitude: 32.79, longitude: -117.22 },
    pars: [3, 3, 3, 3, 3, 3, 3, 3, 3],
    strokeIndexes: [9, 17, 3, 11, 1, 15, 7, 13, 5],
    distances: [128, 84, 162, 119, 181, 97, 141, 106, 153],
    tees: [{ name: 'White', lengthFactor: 1, courseRating: 53.2, slopeRating: 82 }],
  },
  '6c1b7a52-0c3e-4f0a-9a11-000000000003': {
    name: 'Juniper Bluff Golf Club',
    townName: 'Los Angeles, California',
    position: { latitude: 34.12, longitude: -118.29 },
    pars: [4, 4, 5, 3, 4, 4, 5, 3, 4, 4, 5, 3, 4, 4, 4, 3, 5, 4],
    strokeIndexes: [5, 13, 9, 15, 1, 7, 11, 17, 3, 6, 10, 18, 2, 14, 8, 16, 12, 4],
    distances: [381, 333, 507, 169, 421, 374, 491, 136, 402, 383, 519, 129, 416, 327, 369, 174, 488, 399],
    tees: [
      { name: 'Black', lengthFactor: 1.09, courseRating: 73.6, slopeRating: 137 },
      { name: 'Gold', lengthFactor: 1, courseRating: 71, slopeRating: 129 },
    ],
  },
};
