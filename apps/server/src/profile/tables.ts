import { DISTANCE_UNITS } from '@golf/domain/primitives';
import { COACH_STYLES, HANDEDNESS_VALUES } from '@golf/domain/profile';
import {
  BODY_AREAS,
  LEVELS,
  MAX_PRACTICE_MINUTES,
  MIN_PRACTICE_MINUTES,
  PRACTICE_LOCATIONS,
} from '@golf/domain/skills';
import { boolean, date, index, numeric, pgEnum, pgTable, smallint, text, uuid } from 'drizzle-orm/pg-core';

import { users } from '../auth/tables.ts';
import { createRangeCheck, instant } from '../database/columns.ts';

export const level = pgEnum('level', LEVELS);
export const handedness = pgEnum('handedness', HANDEDNESS_VALUES);
export const coachStyle = pgEnum('coach_style', COACH_STYLES);
export const distanceUnit = pgEnum('distance_unit', DISTANCE_UNITS);
export const practiceLocation = pgEnum('practice_location', PRACTICE_LOCATIONS);
export const bodyArea = pgEnum('body_area', BODY_AREAS);

export const profiles = pgTable(
  'profiles',
  {
    id: uuid()
      .primaryKey()
      .references(() => users.id, { onDelete: 'cascade' }),
    displayName: text().notNull(),
    level: level().notNull(),
    handedness: handedness().notNull(),
    coachStyle: coachStyle().notNull(),
    distanceUnit: distanceUnit().notNull(),
    practiceMinutes: smallint().notNull(),
    practiceLocation: practiceLocation().notNull(),
    declaredHandicapIndex: numeric({ precision: 3, scale: 1, mode: 'number' }),
    hasAiConsent: boolean(),
    createdAt: instant().notNull(),
  },
  (table) => [
    createRangeCheck(
      'practice_minutes_range',
      table.practiceMinutes,
      MIN_PRACTICE_MINUTES,
      MAX_PRACTICE_MINUTES,
    ),
  ],
);

export const limitations = pgTable(
  'limitations',
  {
    id: uuid().primaryKey(),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    area: bodyArea().notNull(),
    severity: smallint().notNull(),
    startedOn: date().notNull(),
    endedOn: date(),
  },
  (table) => [index().on(table.userId), createRangeCheck('severity_range', table.severity, 1, 3)],
);
