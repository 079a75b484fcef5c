import { z } from 'zod';

import { calendarDateSchema, compareStrings, idSchema, instantSchema } from '../primitives/index.ts';
import type { DocumentType } from '../sync/index.ts';

export const CHOICE_COUNT = 3;

export const rulesAnswerSchema = z.object({
  id: idSchema,
  userId: idSchema,
  questionId: z.string().max(80),
  chosenIndex: z.int().min(0).lt(CHOICE_COUNT),
  /** Stored, so that a later edition of the Rules cannot change a past streak. */
  isCorrect: z.boolean(),
  /** The local day whose daily question this answers, or null in practice. */
  dailyDate: calendarDateSchema.nullable(),
  answeredAt: instantSchema,
});
export type RulesAnswer = z.infer<typeof rulesAnswerSchema>;

export const rulesAnswerType: DocumentType<RulesAnswer> = {
  name: 'rulesAnswer',
  label: 'Rules answer',
  schema: rulesAnswerSchema,
};

/** Returns `answers` oldest first. The id breaks ties, so every device gets the same order. */
export function sortAnswers(answers: readonly RulesAnswer[]): RulesAnswer[] {
  return [...answers].sort(
    (first, second) =>
      compareStrings(first.answeredAt, second.answeredAt) || compareStrings(first.id, second.id),
  );
}
