import type { WatchEdit } from '../src/watch/index.ts';
import { USER_ID } from './builders.ts';

/** Builds an edit of `USER_ID` that enters 5 strokes on the first hole of the round `roundId`. */
export function buildWatchEdit(roundId: string, overrides: Partial<WatchEdit> = {}): WatchEdit {
  return {
    id: crypto.randomUUID(),
    userId: USER_ID,
    roundId,
    playOrderIndex: 0,
    field: 'strokes',
    value: 5,
    occurredAt: '2026-05-14T10:00:00.000Z',
    ...overrides,
  };
}

export function buildEditMessage(edits: unknown[], version = 1): string {
  return JSON.stringify({ version, edits });
}
