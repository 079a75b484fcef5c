import { describe, expect, it } from 'vitest';

import { buildFinishedRound, buildLiveRound, USER_ID } from '../../test/builders.ts';
import { applyToRound } from '../../test/group-builders.ts';
import { buildGamePlan } from '../../test/strategy-builders.ts';
import { finishRound } from '../rounds/index.ts';
import { buildWatchRound } from './watch-round.ts';

const options = {
  userId: USER_ID,
  gamePlan: null,
  distanceUnit: 'yards',
  currentHoleIndex: null,
  now: new Date('2026-05-14T12:00:00.000Z'),
} as const;
const BACK_NINE = { playOrder: [10, 11, 12, 13, 14, 15, 16, 17, 18] };
const finishedNine = buildFinishedRound(Array(9).fill({ strokes: 5 }));

describe('buildWatchRound', () => {
  it('lists the holes in play order', () => {
    const { holes } = buildWatchRound(buildLiveRound([], BACK_NINE), options);

    expect(holes.map((hole) => hole.holeNumber)).toEqual(BACK_NINE.playOrder);
  });

  it("formats distances in the golfer's unit", () => {
    const { holes } = buildWatchRound(buildLiveRound(), { ...options, distanceUnit: 'meters' });

    expect(holes[0].distanceText).toBe('331 m');
  });

  it('takes the strategy line from the game plan', () => {
    const round = buildLiveRound([], BACK_NINE);

    const { holes } = buildWatchRound(round, { ...options, gamePlan: buildGamePlan(round) });

    expect(holes[1].strategyLine).toMatch(/^Driver /);
  });

  it('counts a pickup as the handicap maximum', () => {
    const { holes } = buildWatchRound(buildLiveRound([{ isPickedUp: true }]), options);

    expect(holes[0]).toMatchObject({ strokes: 9, isPickedUp: true });
  });

  it('leaves room for penalties in the limit on putts', () => {
    const { holes } = buildWatchRound(buildLiveRound([{ penalties: 1 }]), options);

    expect(holes[0].scoreOptions[4]).toEqual({ strokes: 5, name: 'Bogey', maxPutts: 3 });
  });

  it('starts after the last scored hole until Live Round is opened', () => {
    expect(buildWatchRound(buildLiveRound([{ strokes: 4 }]), options).currentHoleIndex).toBe(1);
  });

  it('has only the kept nine of a round that was finished early', () => {
    expect(buildWatchRound(finishedNine, options)).toMatchObject({ isFinished: true, holes: { length: 9 } });
  });

  it('returns null a day after the finish', () => {
    expect(
      buildWatchRound(finishedNine, { ...options, now: new Date('2026-05-15T09:00:01.000Z') }),
    ).toBeNull();
  });

  it('returns null for an abandoned round', () => {
    const round = applyToRound(buildLiveRound(), finishRound, { status: 'abandoned' });

    expect(buildWatchRound(round, options)).toBeNull();
  });
});
