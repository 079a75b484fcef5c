import { sortBy } from 'es-toolkit';

import { findScrambleTeam, getHoleScore, type Round } from '../rounds/index.ts';
import type { WatchEdit } from './messages.ts';

/** Orders strokes before putts, because putts that do not fit the stored strokes are cleared. */
export function sortWatchEdits(edits: readonly WatchEdit[]): WatchEdit[] {
  return sortBy(edits, [(edit) => (edit.field === 'strokes' ? 0 : 1), 'occurredAt']);
}

/**
 * Whether the player `playerId`, or a Scramble teammate, changed the field of `edit` after it was made.
 * Another scorer's entry does not count: a player's own score stands.
 */
export function isWatchEditSuperseded(round: Round, playerId: string, edit: WatchEdit): boolean {
  const latestEdit = getHoleScore(round, playerId, edit.playOrderIndex).fieldEdits[edit.field];
  if (!latestEdit) return false;
  const sideIds = findScrambleTeam(round.games, playerId) ?? [playerId];
  return sideIds.includes(latestEdit.authorId) && latestEdit.occurredAt > edit.occurredAt;
}
