import type { Clock } from '@golf/domain/primitives';
import {
  MAX_WATCH_EDIT_COUNT,
  WATCH_PROTOCOL_VERSION,
  type WatchContext,
  type WatchEdit,
  type WatchHole,
  type WatchRound,
} from '@golf/domain/watch';

const MIN_EDIT_INTERVAL_MS = 10;

export interface FakeWatchState {
  context: WatchContext | null;
  pendingEdits: WatchEdit[];
  /** A `playOrderIndex`, or the hole count for the summary after the last hole. */
  pageIndex: number;
}

/** Stands in for `RoundStore` of the Swift app, and follows the same steps. */
export interface FakeWatch {
  getState(): FakeWatchState;
  receiveContext(json: string): void;
  selectPage(pageIndex: number): void;
  setScore(field: WatchEdit['field'], value: number): void;
  sendPendingEdits(): void;
  subscribe(listener: () => void): () => void;
}

interface FakeWatchOptions {
  savedState: FakeWatchState | null;
  clock: Clock;
  sendMessage(json: string): void;
}

export function getAccountEdits({ context, pendingEdits }: FakeWatchState): WatchEdit[] {
  return pendingEdits.filter((edit) => edit.userId === context?.userId);
}

/** Returns the most putts that the phone accepts on `hole`, or undefined until it has strokes. */
export function getMaxPutts(hole: WatchHole): number | undefined {
  return hole.scoreOptions.find((option) => option.strokes === hole.strokes)?.maxPutts;
}

/** Returns the phone's holes with the pending edits applied. */
export function getEditedHoles({ context, pendingEdits }: FakeWatchState): WatchHole[] {
  const round = context?.round;
  if (!round) return [];
  return round.holes.map((phoneHole, playOrderIndex) => {
    const hole = { ...phoneHole };
    for (const edit of pendingEdits) {
      if (edit.roundId !== round.id || edit.playOrderIndex !== playOrderIndex) continue;
      hole[edit.field] = edit.value;
      if (edit.field === 'strokes') hole.isPickedUp = false;
    }
    if (hole.putts !== null && hole.putts > (getMaxPutts(hole) ?? Infinity)) hole.putts = null;
    return hole;
  });
}

export function createFakeWatch({ savedState, clock, sendMessage }: FakeWatchOptions): FakeWatch {
  const listeners = new Set<() => void>();
  let state = savedState ?? { context: null, pendingEdits: [], pageIndex: 0 };

  function updateState(changes: Partial<FakeWatchState>): void {
    state = { ...state, ...changes };
    for (const listener of listeners) listener();
  }

  function sendPendingEdits(): void {
    const edits = getAccountEdits(state).slice(0, MAX_WATCH_EDIT_COUNT);
    if (edits.length > 0) sendMessage(JSON.stringify({ version: WATCH_PROTOCOL_VERSION, edits }));
  }

  function getEditInstant(round: WatchRound, playOrderIndex: number): string {
    const pendingInstants = state.pendingEdits
      .filter((edit) => edit.roundId === round.id && edit.playOrderIndex === playOrderIndex)
      .map((edit) => edit.occurredAt);
    const earliestTimesMs = [...pendingInstants, round.holes[playOrderIndex]?.editedAt].flatMap((instant) =>
      instant ? Date.parse(instant) + MIN_EDIT_INTERVAL_MS : [],
    );
    return new Date(Math.max(clock.getNow().getTime(), ...earliestTimesMs)).toISOString();
  }

  function shouldFollowPhone({ round }: WatchContext): boolean {
    const previousRound = state.context?.round;
    if (round?.id !== previousRound?.id) return true;
    return round?.currentHoleIndex !== previousRound?.currentHoleIndex && getAccountEdits(state).length === 0;
  }

  return {
    getState: () => state,
    receiveContext(json) {
      const context: WatchContext = JSON.parse(json);
      updateState({
        context,
        pendingEdits: state.pendingEdits.filter((edit) => !context.acknowledgedEditIds.includes(edit.id)),
        pageIndex:
          context.round && shouldFollowPhone(context) ? context.round.currentHoleIndex : state.pageIndex,
      });
      sendPendingEdits();
    },
    selectPage: (pageIndex) => updateState({ pageIndex }),
    setScore(field, value) {
      const { context, pageIndex: playOrderIndex } = state;
      if (!context?.round || context.userId === null) return;
      const { userId, round } = context;
      const otherEdits = state.pendingEdits.filter(
        (edit) => edit.roundId !== round.id || edit.playOrderIndex !== playOrderIndex || edit.field !== field,
      );
      const occurredAt = getEditInstant(round, playOrderIndex);
      const edit = {
        id: crypto.randomUUID(),
        userId,
        roundId: round.id,
        playOrderIndex,
        field,
        value,
        occurredAt,
      };
      updateState({ pendingEdits: [...otherEdits, edit] });
      sendPendingEdits();
    },
    sendPendingEdits,
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
