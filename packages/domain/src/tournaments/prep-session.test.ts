import * as fc from 'fast-check';
import { describe, expect, it, vi } from 'vitest';

import { buildTournament } from '../../test/tournament-builders.ts';
import { findDrill } from '../drills/index.ts';
import { sumMinutes, validatePracticePlan } from '../practice/index.ts';
import { BODY_AREAS, LEVELS, PRACTICE_LOCATIONS } from '../skills/index.ts';
import { COURSE_FEATURE_IDS } from './course-features.ts';
import { PREP_PHASES, type PrepPhase } from './prep-schedule.ts';
import { getSessionPlan, type PrepContext } from './prep-session.ts';

const ROUTE = {
  shots: [
    { clubId: 'wood3', aim: 'leftHalf', target: 'fairway' },
    { clubId: 'iron6', aim: 'center', target: 'green' },
  ],
};
const SIX_HOLES = { tournament: buildTournament({ dreadedHoles: [2, 5, 7, 11, 16, 18] }) };

function planSession(
  phase: PrepPhase,
  overrides: Partial<PrepContext> = {},
  sessionIndex = 0,
  planDreadedHole = () => ROUTE,
) {
  const context = {
    tournament: buildTournament({ dreadedHoles: [7] }),
    level: 'regular',
    limitations: [],
    priorities: ['shortGame', 'putting', 'teeShots'].map((category) => ({
      category,
      faultCodes: [],
      reason: '',
    })),
    ...overrides,
  };
  return getSessionPlan(
    context,
    { date: '2026-05-20', phase, sessionIndex, savedPlan: null },
    planDreadedHole,
  );
}

describe('getSessionPlan', () => {
  it('rotates through the weakest areas while building, each at a fitting location', () => {
    expect([0, 1, 2].map((sessionIndex) => planSession('build', {}, sessionIndex).location)).toEqual([
      'shortGameArea',
      'puttingGreen',
      'range',
    ]);
  });

  it('sharpens bunker play for a course with deep bunkers', () => {
    const plan = planSession('sharpen', { tournament: buildTournament({ features: ['deepBunkers'] }) });

    expect(plan.items.flatMap(({ drillId }) => findDrill(drillId)?.faultCodes)).toContain('bunkerPlay');
  });

  it('rehearses a dreaded hole with its clubs', () => {
    expect(planSession('rehearse').items.at(-1)).toMatchObject({
      drillId: 'hole-rehearsal',
      reason: 'Hole 7: 3 wood at the left half, then 6 iron.',
    });
  });

  it('rehearses without swinging for a golfer with a sore back', () => {
    const plan = planSession('rehearse', { limitations: [{ area: 'back', severity: 2 }] });

    expect(plan.items.at(-1)?.drillId).toBe('hole-walkthrough');
  });

  it('gives each pair of holes its own rehearsal', () => {
    expect([0, 1, 3].map((sessionIndex) => planSession('rehearse', SIX_HOLES, sessionIndex).title)).toEqual([
      'Rehearse holes 2 and 5',
      'Rehearse holes 7 and 11',
      'Rehearse holes 16 and 18',
    ]);
  });

  it.each([
    ['build', []],
    ['rehearse', [2, 5]],
  ])('plans only the holes that a %s session rehearses', (phase, expectedHoleNumbers) => {
    const planDreadedHole = vi.fn(() => ROUTE);

    planSession(phase, SIX_HOLES, 0, planDreadedHole);

    expect(planDreadedHole.mock.calls.flat()).toEqual(expectedHoleNumbers);
  });

  it('halves the time during the taper', () => {
    expect(planSession('taper').minutes).toBe(15);
  });

  it('always respects the golfer’s time, locations, level and injuries', async () => {
    const tournamentArbitrary = fc
      .record({
        practiceMinutes: fc.integer({ min: 10, max: 120 }),
        practiceLocations: fc.shuffledSubarray([...PRACTICE_LOCATIONS], { minLength: 1 }),
        features: fc.subarray([...COURSE_FEATURE_IDS]),
        dreadedHoles: fc.subarray([2, 7, 11]),
      })
      .map(buildTournament);
    const contextArbitrary = fc.record({
      tournament: tournamentArbitrary,
      level: fc.constantFrom(...LEVELS),
      limitations: fc.array(
        fc.record({ area: fc.constantFrom(...BODY_AREAS), severity: fc.integer({ min: 1, max: 3 }) }),
        { maxLength: 2 },
      ),
    });
    await fc.assert(
      fc.property(
        fc.constantFrom(...PREP_PHASES),
        contextArbitrary,
        fc.nat(20),
        (phase, context, sessionIndex) => {
          const plan = planSession(phase, context, sessionIndex);

          expect(validatePracticePlan(plan, context)).toEqual([]);
          expect(sumMinutes(plan.items)).toBeLessThanOrEqual(context.tournament.practiceMinutes);
          expect(context.tournament.practiceLocations).toContain(plan.location);
        },
      ),
      { numRuns: 500 },
    );
  });
});
