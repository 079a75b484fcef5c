import { attempt } from 'es-toolkit/util/attempt';
import { z } from 'zod';

import { idSchema, instantSchema } from '../primitives/index.ts';
import { MAX_PUTTS, MAX_STROKES, playOrderIndexSchema } from '../rounds/index.ts';

// Both messages travel as JSON text. apps/mobile/targets/watch/Messages.swift declares the same shapes.
export const WATCH_PROTOCOL_VERSION = 1;
export const MAX_WATCH_EDIT_COUNT = 100;
const MAX_MESSAGE_LENGTH = 50_000;

/** A score that the watch can enter, with what the rules derive from it. */
export interface WatchScoreOption {
  strokes: number;
  name: string;
  maxPutts: number;
}

export interface WatchHole {
  holeNumber: number;
  par: number;
  distanceText: string | null;
  strategyLine: string | null;
  /** The strokes in totals, which a pickup has too. */
  strokes: number | null;
  isPickedUp: boolean;
  putts: number | null;
  /** The last change of the strokes or putts by the golfer's side. The watch dates its next edit after it. */
  editedAt: string | null;
  scoreOptions: WatchScoreOption[];
}

export interface WatchRound {
  id: string;
  courseName: string;
  isFinished: boolean;
  /** The `playOrderIndex` that Live Round shows. */
  currentHoleIndex: number;
  /** In play order. */
  holes: WatchHole[];
}

/** Phone to watch. Each context replaces the previous one. */
export interface WatchContext {
  version: typeof WATCH_PROTOCOL_VERSION;
  /** Null when nobody is signed in. */
  userId: string | null;
  round: WatchRound | null;
  /** Edits that the watch can delete, because their outcome is on the phone's disk. */
  acknowledgedEditIds: string[];
}

export const SIGNED_OUT_WATCH_CONTEXT: WatchContext = {
  version: WATCH_PROTOCOL_VERSION,
  userId: null,
  round: null,
  acknowledgedEditIds: [],
};

const editHeaderSchema = z.object({
  id: idSchema,
  userId: idSchema,
  roundId: idSchema,
  playOrderIndex: playOrderIndexSchema,
  occurredAt: instantSchema,
});

const watchEditSchema = z.discriminatedUnion('field', [
  editHeaderSchema.extend({ field: z.literal('strokes'), value: z.int().min(1).max(MAX_STROKES) }),
  editHeaderSchema.extend({ field: z.literal('putts'), value: z.int().min(0).max(MAX_PUTTS) }),
]);
export type WatchEdit = z.infer<typeof watchEditSchema>;

/** Watch to phone. It holds every unacknowledged edit, so any one delivery is enough. */
const editMessageSchema = z.object({
  version: z.literal(WATCH_PROTOCOL_VERSION),
  edits: z.array(z.unknown()).max(MAX_WATCH_EDIT_COUNT),
});

/** Returns the valid edits in `json`. `isMalformed` is set when the message, or any edit in it, is invalid. */
export function parseWatchMessage(json: string): { edits: WatchEdit[]; isMalformed: boolean } {
  if (json.length > MAX_MESSAGE_LENGTH) return { edits: [], isMalformed: true };
  const [, message] = attempt(() => editMessageSchema.parse(JSON.parse(json)));
  if (!message) return { edits: [], isMalformed: true };
  const edits = message.edits.flatMap((edit) => watchEditSchema.safeParse(edit).data ?? []);
  return { edits, isMalformed: edits.length < message.edits.length };
}
