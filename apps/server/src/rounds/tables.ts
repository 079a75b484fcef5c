import type { Course } from '@golf/domain/courses';
import type { InviteSummary } from '@golf/domain/friends';
import {
  CUSTOM_BASES,
  FAIRWAY_RESULTS,
  INVITE_STATUSES,
  MAX_PUTTS,
  MAX_STROKES,
  PLAYER_STATUSES,
  PUTT_LENGTHS,
  type Game,
  type HoleScore,
  type RuleItem,
} from '@golf/domain/rounds';
import { sql } from 'drizzle-orm';
import {
  boolean,
  check,
  date,
  foreignKey,
  index,
  jsonb,
  numeric,
  pgEnum,
  pgTable,
  primaryKey,
  smallint,
  text,
  unique,
  uuid,
} from 'drizzle-orm/pg-core';

import { users } from '../auth/tables.ts';
import { createRangeCheck, instant } from '../database/columns.ts';

export const inviteStatus = pgEnum('invite_status', INVITE_STATUSES);
export const playerStatus = pgEnum('player_status', PLAYER_STATUSES);
export const fairwayResult = pgEnum('fairway_result', FAIRWAY_RESULTS);
export const puttLength = pgEnum('putt_length', PUTT_LENGTHS);
export const customBase = pgEnum('custom_base', CUSTOM_BASES);

export const rounds = pgTable(
  'rounds',
  {
    id: uuid().primaryKey(),
    ownerId: uuid().references(() => users.id, { onDelete: 'set null' }),
    /** Not a foreign key: a round outlives its card, and must save even when the card was rejected. */
    courseCardId: uuid(),
    course: jsonb().$type<Course>().notNull(),
    playedOn: date().notNull(),
    startedAt: instant().notNull(),
    playOrder: smallint().array().notNull(),
    games: jsonb().$type<Game[]>().notNull(),
  },
  (table) => [index().on(table.ownerId)],
);

export const roundPlayers = pgTable(
  'round_players',
  {
    roundId: uuid()
      .notNull()
      .references(() => rounds.id, { onDelete: 'cascade' }),
    id: uuid().notNull(),
    playerIndex: smallint().notNull(),
    userId: uuid().references(() => users.id, { onDelete: 'set null' }),
    name: text().notNull(),
    inviteStatus: inviteStatus().notNull(),
    teeSetId: uuid().notNull(),
    handicapIndex: numeric({ precision: 3, scale: 1, mode: 'number' }),
    status: playerStatus().notNull(),
    finishedAt: instant(),
    totalStrokes: smallint(),
  },
  (table) => [primaryKey({ columns: [table.roundId, table.id] }), index().on(table.userId)],
);

export const holeScores = pgTable(
  'hole_scores',
  {
    roundId: uuid().notNull(),
    playerId: uuid().notNull(),
    playOrderIndex: smallint().notNull(),
    strokes: smallint(),
    isPickedUp: boolean().notNull(),
    putts: smallint(),
    firstPuttLength: puttLength(),
    penalties: smallint(),
    fairway: fairwayResult(),
    greenInRegulation: boolean(),
    upAndDown: boolean(),
    sandSave: boolean(),
    fieldEdits: jsonb().$type<HoleScore['fieldEdits']>().notNull(),
  },
  (table) => [
    primaryKey({ columns: [table.roundId, table.playerId, table.playOrderIndex] }),
    foreignKey({
      columns: [table.roundId, table.playerId],
      foreignColumns: [roundPlayers.roundId, roundPlayers.id],
    }).onDelete('cascade'),
    createRangeCheck('play_order_index_range', table.playOrderIndex, 0, 17),
    createRangeCheck('strokes_range', table.strokes, 1, MAX_STROKES),
    createRangeCheck('putts_range', table.putts, 0, MAX_PUTTS),
    check(
      'stats_fit_strokes',
      sql`coalesce(${table.putts}, 0) + coalesce(${table.penalties}, 0) < ${table.strokes}`,
    ),
  ],
);

export const roundInvites = pgTable(
  'round_invites',
  {
    id: uuid().primaryKey(),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    /** Not a foreign key: a cascade would delete the invite without telling the invitee's phone. */
    roundId: uuid().notNull(),
    summary: jsonb().$type<InviteSummary>().notNull(),
    status: inviteStatus().notNull(),
    handicapIndex: numeric({ precision: 3, scale: 1, mode: 'number' }),
  },
  (table) => [unique('round_invites_invitee').on(table.roundId, table.userId), index().on(table.userId)],
);

export const ruleSets = pgTable(
  'rule_sets',
  {
    id: uuid().primaryKey(),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    name: text().notNull(),
    base: customBase().notNull(),
    items: jsonb().$type<RuleItem[]>().notNull(),
  },
  (table) => [index().on(table.userId)],
);
