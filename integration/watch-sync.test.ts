import { createFakeWatch, getEditedHoles } from '@golf/dev-fakes/fake-watch.ts';
import { getHoleScore, roundType, setHoleScore } from '@golf/domain/rounds';
import { buildFinishedRound, buildLiveRound, USER_ID } from '@golf/domain/test/builders';
import { createFakeClock } from '@golf/domain/test/fake-clock';
import { buildGroupRound, enterScore, FRIEND_USER_ID, PLAYER_IDS } from '@golf/domain/test/group-builders';
import { buildEditMessage, buildWatchEdit } from '@golf/domain/test/watch-builders';
import { startWatchSync } from '@golf/mobile/src/features/watch/watch-sync.ts';
import { watchRoundIdValue } from '@golf/mobile/src/features/watch/watch-values.ts';
import { openLocalStore } from '@golf/mobile/src/sync/local-store.ts';
import { createMemoryRowStorage } from '@golf/mobile/test/memory-storage.ts';
import * as fc from 'fast-check';
import { afterEach, beforeEach, describe, expect, it, vi } from 'vitest';

const liveRound = buildLiveRound();
const BEFORE_GROUP_ENTRY = '2026-05-14T08:59:00.000Z';

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

/** Starts the phone's side with `rounds` stored. The watch shows the first of them. */
function startPhone({ rounds = [liveRound], rowStorage = createMemoryRowStorage(), hasSynced = true } = {}) {
  const clock = createFakeClock();
  const store = openLocalStore({ rowStorage, userId: USER_ID, clock, createId: () => crypto.randomUUID() });
  store.commitChange({
    checkpoint: { cursor: 0, syncEpoch: null, syncedAt: hasSynced ? clock.getNow().toISOString() : null },
    serverDocuments: rounds.map((document) => ({
      entityType: roundType.name,
      entityId: document.id,
      document,
    })),
  });
  store.setLocalValue(watchRoundIdValue, rounds[0].id);
  const watchBridge = {
    publishContext: vi.fn(),
    subscribeToMessages: vi.fn(),
    subscribeToStatusChanges: vi.fn(),
  };
  const onError = vi.fn();
  startWatchSync({ watchBridge, store, userId: USER_ID, clock, onError });
  vi.runAllTimers();
  const [receiveMessage] = watchBridge.subscribeToMessages.mock.lastCall;
  return {
    clock,
    store,
    watchBridge,
    onError,
    receiveMessage,
    receiveEdits: (...edits) => receiveMessage(buildEditMessage(edits)),
    getContext: () => JSON.parse(watchBridge.publishContext.mock.lastCall[0]),
    getFirstScore: ({ id, players } = rounds[0]) =>
      getHoleScore(store.getDocument(roundType, id), players[0].id, 0),
    enterFirstScore(changes) {
      const [{ id, players }] = rounds;
      store.enqueueMutation(setHoleScore, {
        roundId: id,
        playerId: players[0].id,
        playOrderIndex: 0,
        changes,
      });
      vi.runAllTimers();
    },
  };
}

describe('the context', () => {
  it('follows a score entered on the phone', () => {
    const phone = startPhone();

    phone.enterFirstScore({ strokes: 6 });

    expect(phone.getContext().round.holes[0].strokes).toBe(6);
  });

  it('is not published again for a change that the watch does not show', () => {
    const phone = startPhone();

    phone.enterFirstScore({ fairway: 'hit' });

    expect(phone.watchBridge.publishContext).toHaveBeenCalledTimes(1);
  });

  it('is built without listing the history', () => {
    const phone = startPhone();
    const getDocuments = vi.spyOn(phone.store, 'getDocuments');

    phone.enterFirstScore({ strokes: 6 });

    expect(getDocuments).not.toHaveBeenCalled();
  });
});

describe('a duplicate edit', () => {
  it('enters the outbox once, across a restart of the phone', () => {
    const rowStorage = createMemoryRowStorage();
    const edit = buildWatchEdit(liveRound.id);
    startPhone({ rowStorage }).receiveEdits(edit);
    const restartedPhone = startPhone({ rowStorage });

    restartedPhone.receiveEdits(edit);

    expect(restartedPhone.store.getOutbox()).toHaveLength(1);
  });
});

describe('a late edit', () => {
  it('does not overwrite a newer edit from the watch', () => {
    const phone = startPhone();
    phone.receiveEdits(buildWatchEdit(liveRound.id, { value: 6, occurredAt: '2026-05-14T10:01:00.000Z' }));

    phone.receiveEdits(buildWatchEdit(liveRound.id, { value: 5, occurredAt: '2026-05-14T10:00:00.000Z' }));

    expect(phone.getFirstScore().strokes).toBe(6);
  });

  it('does not overwrite a correction on the phone', () => {
    const phone = startPhone();
    phone.enterFirstScore({ strokes: 7 });

    phone.receiveEdits(buildWatchEdit(liveRound.id, { value: 5 }));

    expect(phone.getFirstScore().strokes).toBe(7);
  });

  it.each([
    ["replaces another scorer's entry", undefined, 5],
    [
      "does not overwrite a Scramble teammate's entry",
      { format: 'scramble', sides: [PLAYER_IDS.slice(0, 2)] },
      7,
    ],
  ])('%s', (_description, game, expectedStrokes) => {
    const groupRound = buildGroupRound({ players: [{}, { userId: FRIEND_USER_ID }], game });
    const phone = startPhone({ rounds: [enterScore(groupRound, 0, 0, 7, FRIEND_USER_ID)] });

    phone.receiveEdits(buildWatchEdit(groupRound.id, { value: 5, occurredAt: BEFORE_GROUP_ENTRY }));

    expect(phone.getFirstScore().strokes).toBe(expectedStrokes);
  });
});

describe('an edit for another round', () => {
  it('is saved to that round, even after its finish', () => {
    const finishedRound = buildFinishedRound(Array(18).fill({ strokes: 4 }));
    const phone = startPhone({ rounds: [liveRound, finishedRound] });

    phone.receiveEdits(buildWatchEdit(finishedRound.id, { value: 5 }));

    expect([liveRound, finishedRound].map((round) => phone.getFirstScore(round).strokes)).toEqual([null, 5]);
  });

  it('is acknowledged without a write when that round was deleted', () => {
    const phone = startPhone();
    const edit = buildWatchEdit(crypto.randomUUID());

    phone.receiveEdits(edit);

    expect([phone.getContext().acknowledgedEditIds, phone.store.getOutbox()]).toEqual([[edit.id], []]);
  });
});

describe('an edit stays on the watch', () => {
  it.each([
    ['of another account', {}, buildEditMessage([buildWatchEdit(liveRound.id, { userId: FRIEND_USER_ID })])],
    ['of another protocol version', {}, buildEditMessage([buildWatchEdit(liveRound.id)], 2)],
    [
      'received before the first pull',
      { hasSynced: false },
      buildEditMessage([buildWatchEdit(liveRound.id)]),
    ],
  ])('when it is %s', (_description, phoneOptions, json) => {
    const phone = startPhone(phoneOptions);

    phone.receiveMessage(json);

    expect(phone.getContext().acknowledgedEditIds).toEqual([]);
  });

  it("when the phone's disk is full", () => {
    const rowStorage = createMemoryRowStorage();
    const phone = startPhone({ rowStorage });
    vi.spyOn(rowStorage, 'writeRows').mockImplementationOnce(() => {
      throw new Error('database or disk is full');
    });

    phone.receiveEdits(buildWatchEdit(liveRound.id));

    expect(phone.getContext().acknowledgedEditIds).toEqual([]);
  });
});

it('reports a malformed message', () => {
  const phone = startPhone();

  phone.receiveMessage('{"version":');

  expect(phone.onError).toHaveBeenCalledWith(
    new Error('the watch message does not match protocol version 1'),
  );
});

it('lets the phone correct an edit from a watch whose clock is ahead', () => {
  const phone = startPhone();
  phone.receiveEdits(buildWatchEdit(liveRound.id, { occurredAt: '2026-05-14T13:00:00.000Z' }));

  phone.enterFirstScore({ strokes: 7 });

  expect(phone.getFirstScore().strokes).toBe(7);
});

describe('a watch whose clock is behind', () => {
  function correctPhoneScore(...values) {
    const phone = startPhone();
    phone.enterFirstScore({ strokes: 7 });
    phone.clock.advanceTime(5000);
    const messages = [];
    const watch = createFakeWatch({
      savedState: null,
      clock: createFakeClock('2026-05-14T08:00:00.000Z'),
      sendMessage: (json) => messages.push(json),
    });
    watch.receiveContext(JSON.stringify(phone.getContext()));
    watch.selectPage(0);
    for (const value of values) watch.setScore('strokes', value);
    return { phone, messages };
  }

  it('corrects a score that it received from the phone', () => {
    const { phone, messages } = correctPhoneScore(6);

    phone.receiveMessage(messages[0]);

    expect(phone.getFirstScore().strokes).toBe(6);
  });

  it('keeps its second correction when the first arrives late', () => {
    const { phone, messages } = correctPhoneScore(6, 5);

    for (const message of messages.toReversed()) phone.receiveMessage(message);

    expect(phone.getFirstScore().strokes).toBe(5);
  });
});

it('ends with the card of the watch, whichever messages are dropped, repeated or reordered', async () => {
  const stepArbitrary = fc.record({
    playOrderIndex: fc.nat(2),
    strokes: fc.integer({ min: 1, max: 9 }),
    putts: fc.nat(8),
    deliveryIndexes: fc.array(fc.nat(), { maxLength: 3 }),
    isContextDelivered: fc.boolean(),
  });

  await fc.assert(
    fc.property(fc.array(stepArbitrary, { minLength: 1 }), (steps) => {
      const phone = startPhone();
      const messages = [];
      const watch = createFakeWatch({
        savedState: null,
        clock: phone.clock,
        sendMessage: (json) => messages.push(json),
      });
      const deliverContext = () => watch.receiveContext(JSON.stringify(phone.getContext()));
      deliverContext();
      const expectedHoles = getEditedHoles(watch.getState());

      for (const { playOrderIndex, strokes, putts, deliveryIndexes, isContextDelivered } of steps) {
        const score = { strokes, putts: putts % strokes };
        Object.assign(expectedHoles[playOrderIndex], score, { editedAt: expect.any(String) });
        phone.clock.advanceTime(1000);
        watch.selectPage(playOrderIndex);
        watch.setScore('strokes', score.strokes);
        watch.setScore('putts', score.putts);
        for (const index of deliveryIndexes) phone.receiveMessage(messages[index % messages.length]);
        if (isContextDelivered) deliverContext();
      }
      phone.receiveMessage(messages.at(-1));
      deliverContext();

      expect(phone.getContext().round.holes).toEqual(expectedHoles);
      expect(watch.getState().pendingEdits).toEqual([]);
    }),
  );
});

it('keeps putts that were entered before the strokes were raised again', () => {
  const phone = startPhone({ rounds: [buildLiveRound([{ strokes: 3 }], { id: liveRound.id })] });

  phone.receiveEdits(
    buildWatchEdit(liveRound.id, { field: 'putts', value: 4, occurredAt: '2026-05-14T10:00:00.000Z' }),
    buildWatchEdit(liveRound.id, { field: 'strokes', value: 6, occurredAt: '2026-05-14T10:01:00.000Z' }),
  );

  expect(phone.getFirstScore()).toMatchObject({ strokes: 6, putts: 4 });
});
