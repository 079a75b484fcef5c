import { z } from 'zod';

import { drillIdSchema, planDraftSchema } from '../practice/index.ts';
import { compareStrings, idSchema, instantSchema } from '../primitives/index.ts';
import { CATEGORIES } from '../skills/index.ts';
import { SHOT_CATEGORIES } from '../stats/index.ts';
import type { DocumentType } from '../sync/index.ts';

export const CHAT_ROLES = ['user', 'coach'] as const;

const evidenceSchema = z.object({
  kind: z.enum(['rounds', 'swing', 'note', 'injury', 'vitality', 'handicap']),
  label: z.string(),
});
/** A part of the golfer's data that an answer rests on. */
export type ChatEvidence = z.infer<typeof evidenceSchema>;

/** Both fractions run from 0 to 1. The marker shows a value to compare with, and `category` sets the color. */
const barSchema = z.object({
  fraction: z.number(),
  markerFraction: z.number().optional(),
  category: z.enum(CATEGORIES).optional(),
});

const figureSchema = z.object({
  label: z.string(),
  value: z.string(),
  note: z.string().optional(),
  bar: barSchema.optional(),
});
export type ChatFigure = z.infer<typeof figureSchema>;

const strokesLostSchema = z.object({
  byCategory: z.record(z.enum(SHOT_CATEGORIES), z.number()),
  scoringGap: z.number(),
  holeCount: z.number(),
});

/** What the coach shows beneath an answer's text. */
const attachmentsSchema = z.object({
  evidence: z.array(evidenceSchema).optional(),
  figures: z.array(figureSchema).optional(),
  strokesLost: strokesLostSchema.optional(),
  /** Accepting it creates the PracticePlan whose id is the message's id. */
  plan: planDraftSchema.optional(),
  drillIds: z.array(drillIdSchema).optional(),
  /** `path` is a route of the app. */
  link: z.object({ label: z.string(), path: z.string().startsWith('/') }).optional(),
  /** Questions that the golfer might ask next. */
  suggestions: z.array(z.string()).optional(),
});
export type ChatAttachments = z.infer<typeof attachmentsSchema>;

export const chatMessageSchema = z.object({
  id: idSchema,
  userId: idSchema,
  role: z.enum(CHAT_ROLES),
  /** In the coach's text, `**` marks emphasis and a leading `- ` marks a list item. */
  text: z.string(),
  attachments: attachmentsSchema,
  createdAt: instantSchema,
});
export type ChatMessage = z.infer<typeof chatMessageSchema>;

/** Only the server writes this document. */
export const chatMessageType: DocumentType<ChatMessage> = {
  name: 'chatMessage',
  label: 'Chat message',
  schema: chatMessageSchema,
};

/** Returns `messages` oldest first. */
export function sortChatMessages(messages: readonly ChatMessage[]): ChatMessage[] {
  return [...messages].sort((first, second) => compareStrings(first.createdAt, second.createdAt));
}
