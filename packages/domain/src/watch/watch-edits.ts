import { sortBy } from 'es-toolkit/array/sortBy';

import { findScrambleTeam, getHoleScore, type Round } from '../rounds/index.ts';
import type { WatchEdit } from './messages.ts';

/** Orders strokes before putts, because putts that do not fit the stored strokes are cleared. */
export function sortWatchEdits(edits: readonly WatchEdit[]): WatchEdit[] {
  return sortBy(edits, [(edit) => (edit.field === 'strokes' ? 0 : 1), 'occurredAt']);
}

/**
 * Returns when the player `playerId`, or a Scramble teammate, last changed one of `fields` at `playOrderIndex`.
 * Another scorer's entry does not count: a player's own score stands.
 */
export function findLatestEditInstant(
  round: Round,
  playerId: string,
  playOrderIndex: number,
  fields: readonly WatchEdit['field'][],
): string | null {
  const { fieldEdits } = getHoleScore(round, playerId, playOrderIndex);
  const sideIds = findScrambleTeam(round.games, playerId) ?? [playerId];
  const instants = fields.flatMap((field) => {
    const fieldEdit = fieldEdits[field];
    return fieldEdit && sideIds.includes(fieldEdit.authorId) ? fieldEdit.occurredAt : [];
  });
  return instants.sort().at(-1) ?? null;
}

/** Whether the side of `playerId` changed the field of `edit` after it was made. */
export function isWatchEditSuperseded(round: Round, playerId: string, edit: WatchEdit): boolean {
  const editedAt = findLatestEditInstant(round, playerId, edit.playOrderIndex, [edit.field]);
  return editedAt !== null && editedAt > edit.occurredAt;
}
