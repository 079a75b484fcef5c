import {
  ANALYSIS_STAGES,
  SWING_CLUBS,
  SWING_FAILURE_CODES,
  SWING_STATUSES,
  SWING_VIEWS,
  type SwingAnalysis,
} from '@golf/domain/swings';
import { sql } from 'drizzle-orm';
import { check, jsonb, pgEnum, pgTable, text, unique, uuid } from 'drizzle-orm/pg-core';

import { users } from '../auth/tables.ts';
import { instant } from '../database/columns.ts';
import { handedness } from '../profile/tables.ts';

export const swingView = pgEnum('swing_view', SWING_VIEWS);
export const swingClub = pgEnum('swing_club', SWING_CLUBS);
export const swingStatus = pgEnum('swing_status', SWING_STATUSES);
export const swingAnalysisStage = pgEnum('swing_analysis_stage', ANALYSIS_STAGES);
export const swingFailureCode = pgEnum('swing_failure_code', SWING_FAILURE_CODES);

export const swingAnalyses = pgTable(
  'swing_analyses',
  {
    id: uuid().primaryKey(),
    userId: uuid()
      .notNull()
      .references(() => users.id, { onDelete: 'cascade' }),
    videoKey: uuid().notNull(),
    view: swingView().notNull(),
    club: swingClub().notNull(),
    handedness: handedness().notNull(),
    status: swingStatus().notNull(),
    stage: swingAnalysisStage(),
    failureCode: swingFailureCode(),
    result: jsonb().$type<SwingAnalysis['result']>(),
    playback: jsonb().$type<SwingAnalysis['playback']>(),
    drillIds: text().array().notNull(),
    opinion: jsonb().$type<SwingAnalysis['opinion']>(),
    createdAt: instant().notNull(),
  },
  (table) => [
    unique('swing_analyses_video_key').on(table.userId, table.videoKey),
    check('swing_analyses_result', sql`(${table.status} = 'done') = (${table.result} is not null)`),
    check(
      'swing_analyses_failure_code',
      sql`(${table.status} = 'failed') = (${table.failureCode} is not null)`,
    ),
  ],
);
