import { findAccountPlayer, roundType, setHoleScore } from '@golf/domain/rounds';
import {
  isWatchEditSuperseded,
  MAX_WATCH_EDIT_COUNT,
  sortWatchEdits,
  type WatchEdit,
} from '@golf/domain/watch';
import { difference } from 'es-toolkit/array/difference';
import { isSubset } from 'es-toolkit/array/isSubset';

import type { LocalStore } from '../../sync/local-store.ts';
import { getCurrentHoleValue } from '../rounds/current-hole.ts';
import { acknowledgedEditIdsValue } from './watch-values.ts';

function saveEdit(store: LocalStore, edit: WatchEdit, now: string): void {
  const { userId, roundId, playOrderIndex, field, value, occurredAt } = edit;
  const round = store.getDocument(roundType, roundId);
  const player = round && findAccountPlayer(round, userId);
  const hasHole = player && player.totalStrokes === null && playOrderIndex < round.playOrder.length;
  if (!hasHole || isWatchEditSuperseded(round, player.id, edit)) return;

  store.enqueueMutation(
    setHoleScore,
    { roundId, playerId: player.id, playOrderIndex, changes: { [field]: value } },
    // An `occurredAt` in the future would supersede corrections made on the phone.
    occurredAt < now ? occurredAt : now,
  );
  const currentHoleValue = getCurrentHoleValue(roundId);
  if (playOrderIndex > (store.getLocalValue(currentHoleValue) ?? -1))
    store.setLocalValue(currentHoleValue, playOrderIndex);
}

/**
 * Puts `edits` in the outbox, advances Live Round to the furthest edited hole, and then acknowledges them.
 * A repeated or superseded edit, or one for a deleted round, is only acknowledged. Throws `StorageError`.
 */
export function saveWatchEdits(store: LocalStore, edits: readonly WatchEdit[], now: Date): void {
  const editIds = edits.map((edit) => edit.id);
  const acknowledgedIds = store.getLocalValue(acknowledgedEditIdsValue);
  if (isSubset(acknowledgedIds, editIds)) return;

  for (const edit of sortWatchEdits(edits)) {
    if (!acknowledgedIds.includes(edit.id)) saveEdit(store, edit, now.toISOString());
  }
  store.setLocalValue(
    acknowledgedEditIdsValue,
    [...difference(acknowledgedIds, editIds), ...editIds].slice(-MAX_WATCH_EDIT_COUNT),
  );
}
