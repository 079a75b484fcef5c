import type { ChatEvidence } from '@golf/domain/coach';
import { listEligibleDrills } from '@golf/domain/drills';
import { HISTORY_ENTRY_TYPES } from '@golf/domain/history';
import { planDraftSchema, validatePracticePlan } from '@golf/domain/practice';
import { PRACTICE_LOCATIONS } from '@golf/domain/skills';
import { intersection, uniq } from 'es-toolkit';
import { z } from 'zod';

import { joinParagraphs, type ChatReply } from '../chat-request.ts';
import {
  ENTRY_EVIDENCE,
  HANDICAP_EVIDENCE,
  listInjuryEvidence,
  listRoundEvidence,
  VITALITY_EVIDENCE,
} from '../evidence.ts';
import type { Question } from '../language/question.ts';
import { LOG_INJURY_LINK, PAIN_ADVICE } from '../rules/safety-answers.ts';

const SOURCES = ['rounds', 'injuries', 'vitality', 'handicap', ...HISTORY_ENTRY_TYPES] as const;
const MAX_DRILL_COUNT = 2;

/** Has no optional field and no numeric bound, which providers' strict JSON modes reject. */
export const modelReplySchema = z.object({
  text: z.string(),
  sources: z.array(z.enum(SOURCES)),
  drillIds: z.array(z.string()),
  plan: z
    .object({
      title: z.string(),
      minutes: z.number(),
      location: z.enum(PRACTICE_LOCATIONS),
      items: z.array(z.object({ drillId: z.string(), minutes: z.number(), reason: z.string() })),
    })
    .nullable(),
});

/** Returns nothing for a `source` that the golfer's data does not have. */
function listSourceEvidence(
  { golfer, constraints }: Question,
  source: (typeof SOURCES)[number],
): ChatEvidence[] {
  if (source === 'rounds') return listRoundEvidence(golfer);
  if (source === 'injuries') return listInjuryEvidence(constraints.limitations);
  if (source === 'vitality') return [VITALITY_EVIDENCE];
  if (source === 'handicap') return golfer.diagnosis.handicapIndex === null ? [] : [HANDICAP_EVIDENCE];
  return golfer.historyEntries.some(({ type }) => type === source) ? [ENTRY_EVIDENCE[source]] : [];
}

/** Returns null when `output` is empty or its plan is invalid. Its text describes that plan, so it is dropped too. */
export function validateModelReply(
  question: Question,
  output: z.infer<typeof modelReplySchema>,
): ChatReply | null {
  const plan = planDraftSchema.safeParse(output.plan).data;
  const isPlanValid = plan !== undefined && validatePracticePlan(plan, question.constraints).length === 0;
  if (output.text.trim() === '' || (output.plan !== null && !isPlanValid)) return null;
  const eligibleDrillIds = listEligibleDrills(question.constraints).map((drill) => drill.id);
  return {
    text: joinParagraphs(output.text.trim(), question.hasPain && PAIN_ADVICE),
    evidence: uniq(output.sources).flatMap((source) => listSourceEvidence(question, source)),
    drillIds: plan ? [] : intersection(uniq(output.drillIds), eligibleDrillIds).slice(0, MAX_DRILL_COUNT),
    plan,
    link: question.hasPain ? LOG_INJURY_LINK : undefined,
  };
}
