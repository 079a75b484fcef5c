import { z } from 'zod';

import { swingOpinionSchema } from '../coach/index.ts';
import { idSchema, instantSchema } from '../primitives/index.ts';
import { HANDEDNESS_VALUES } from '../profile/index.ts';
import {
  defineDeleteMutation,
  defineMutation,
  type DocumentType,
  type Mutation,
  requireDocument,
} from '../sync/index.ts';
import { SWING_CLUBS, SWING_VIEWS } from './clip.ts';
import { SWING_FAILURE_CODES } from './failure.ts';
import { SWING_EVENTS, swingResultSchema, type SwingResult } from './swing-result.ts';

export const SWING_STATUSES = ['uploading', 'analyzing', 'done', 'failed'] as const;

export const ANALYSIS_STAGES = ['finding', 'measuring', 'rendering'] as const;
export type AnalysisStage = (typeof ANALYSIS_STAGES)[number];

const swingAnalysisSchema = z.object({
  id: idSchema,
  userId: idSchema,
  /** The media key of the uploaded clip. */
  videoKey: idSchema,
  view: z.enum(SWING_VIEWS),
  club: z.enum(SWING_CLUBS),
  handedness: z.enum(HANDEDNESS_VALUES),
  status: z.enum(SWING_STATUSES),
  /** Set while the worker is analyzing the clip. */
  stage: z.enum(ANALYSIS_STAGES).nullable(),
  failureCode: z.enum(SWING_FAILURE_CODES).nullable(),
  result: swingResultSchema.nullable(),
  /** The media keys of the video and images that the worker rendered. */
  playback: z
    .object({ videoKey: idSchema, keyFrameKeys: z.record(z.enum(SWING_EVENTS), idSchema) })
    .nullable(),
  /** The drills for the faults, given the golfer's level and injuries at the time of the analysis. */
  drillIds: z.array(z.string()),
  opinion: swingOpinionSchema.nullable(),
  createdAt: instantSchema,
});
export type SwingAnalysis = z.infer<typeof swingAnalysisSchema>;
export type AnalyzedSwing = SwingAnalysis & { result: SwingResult };

export const swingAnalysisType: DocumentType<SwingAnalysis> = {
  name: 'swingAnalysis',
  label: 'Swing',
  schema: swingAnalysisSchema,
};

export function isAnalyzed(swing: SwingAnalysis): swing is AnalyzedSwing {
  return swing.result !== null;
}

export const createSwingAnalysis = defineMutation({
  name: 'createSwingAnalysis',
  documentType: swingAnalysisType,
  argsSchema: swingAnalysisSchema.pick({
    id: true,
    videoKey: true,
    view: true,
    club: true,
    handedness: true,
  }),
  requiresMembership: true,
  getDocumentId: ({ id }) => id,
  applyChange: (swing, args, { userId, occurredAt }): SwingAnalysis =>
    swing ?? {
      ...args,
      userId,
      status: 'uploading',
      stage: null,
      failureCode: null,
      result: null,
      playback: null,
      drillIds: [],
      opinion: null,
      createdAt: occurredAt,
    },
});

export const retrySwingAnalysis = defineMutation({
  name: 'retrySwingAnalysis',
  documentType: swingAnalysisType,
  argsSchema: z.object({ id: idSchema }),
  requiresMembership: true,
  getDocumentId: ({ id }) => id,
  applyChange(document): SwingAnalysis {
    const swing = requireDocument(document);
    // Every other failure is a property of the clip, and would repeat.
    return swing.failureCode === 'serverError' ? { ...swing, status: 'analyzing', failureCode: null } : swing;
  },
});

export const deleteSwingAnalysis = defineDeleteMutation('deleteSwingAnalysis', swingAnalysisType);

export const swingMutations: Mutation[] = [createSwingAnalysis, retrySwingAnalysis, deleteSwingAnalysis];
