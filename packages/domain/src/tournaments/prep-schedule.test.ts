import { countBy, windowed } from 'es-toolkit';
import * as fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { buildTournament } from '../../test/tournament-builders.ts';
import { addCalendarDays } from '../primitives/index.ts';
import { computePrepSchedule, findNextSession } from './prep-schedule.ts';

const START_DATE = '2026-05-14';

function listDays(leadDayCount: number) {
  return computePrepSchedule(
    buildTournament({ date: addCalendarDays(START_DATE, leadDayCount) }),
    [],
    START_DATE,
  ).days;
}

describe('phases', () => {
  it.each([
    [0, { event: 1 }],
    [1, { taper: 1, event: 1 }],
    [3, { sharpen: 1, rehearse: 1, taper: 1, event: 1 }],
    [28, { build: 9, sharpen: 10, rehearse: 7, taper: 2, event: 1 }],
    [365, { build: 335, sharpen: 21, rehearse: 7, taper: 2, event: 1 }],
  ])('divide a lead time of %i days', (leadDayCount, expectedDayCounts) => {
    expect(Object.entries(countBy(listDays(leadDayCount), (day) => day.phase))).toEqual(
      Object.entries(expectedDayCounts),
    );
  });

  it('are empty after the event', () => {
    expect(computePrepSchedule(buildTournament(), [], '2026-06-12').days).toEqual([]);
  });
});

describe('rest days', () => {
  it('leave three sessions a week when the event is far away', () => {
    expect(
      listDays(365)
        .slice(7, 14)
        .filter((day) => day.sessionIndex !== null),
    ).toHaveLength(3);
  });

  it('come at least once in every five days of preparation', async () => {
    await fc.assert(
      fc.property(fc.integer({ min: 5, max: 120 }), (leadDayCount) => {
        const stretches = windowed(listDays(leadDayCount).slice(0, -1), 5);

        expect(stretches.filter((days) => days.every((day) => day.sessionIndex !== null))).toEqual([]);
      }),
    );
  });
});

describe('replanning', () => {
  // 14 and 15 May are practice days, and 16 May is a rest day.
  const tournament = buildTournament();
  const buildDonePlans = (dates: string[]) =>
    dates.map((scheduledOn) => ({ sourceId: tournament.id, status: 'done', scheduledOn }));

  it('keeps a rest day when nothing was missed', () => {
    const schedule = computePrepSchedule(
      tournament,
      buildDonePlans(['2026-05-14', '2026-05-15']),
      '2026-05-16',
    );

    expect(schedule.isReplanned).toBe(false);
    expect(findNextSession(schedule)).toMatchObject({ date: '2026-05-17', sessionIndex: 2 });
  });

  it('moves a missed session to the rest day after it', () => {
    const schedule = computePrepSchedule(tournament, buildDonePlans(['2026-05-14']), '2026-05-16');

    expect(schedule.isReplanned).toBe(true);
    expect(findNextSession(schedule)).toMatchObject({ date: '2026-05-16', sessionIndex: 1 });
  });

  it('never gives up the rest day of the taper', () => {
    expect(computePrepSchedule(tournament, [], '2026-06-09').days[0]).toMatchObject({
      phase: 'taper',
      sessionIndex: null,
    });
  });

  it('offers the next day once today’s session is done', () => {
    const schedule = computePrepSchedule(tournament, buildDonePlans(['2026-05-14']), '2026-05-14');

    expect(findNextSession(schedule)?.date).toBe('2026-05-15');
  });
});
