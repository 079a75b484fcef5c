import { describe, expect, it } from 'vitest';

import { USER_ID } from '../../test/builders.ts';
import { buildLimitation, buildPracticePlan } from '../../test/practice-builders.ts';
import { getItemAt } from '../primitives/index.ts';
import {
  applyLimitations,
  createPracticePlan,
  getSafetyNote,
  listReplacementDrills,
  replacePlanItem,
  setPlanItems,
  startPracticePlan,
  validatePracticePlan,
} from './index.ts';

const HEALTHY = { level: 'casual', limitations: [] } as const;
const SORE_BACK = { level: 'casual', limitations: [buildLimitation()] } as const;
const CONTEXT = { userId: USER_ID, occurredAt: '2026-05-14T09:00:00.000Z' };
const PUTTING_PLAN = buildPracticePlan(['coin-taps', 'lag-ladder', 'clock-drill']);

describe('validatePracticePlan', () => {
  it.each([
    ['malformed', buildPracticePlan([]), HEALTHY],
    ['overlong', buildPracticePlan(['lag-ladder'], { minutes: 7 }), HEALTHY],
    ['unknownDrill', buildPracticePlan(['magic-move']), HEALTHY],
    ['duplicateDrill', buildPracticePlan(['lag-ladder', 'lag-ladder']), HEALTHY],
    ['wrongLocation', buildPracticePlan(['fairway-finder']), HEALTHY],
    ['aboveLevel', buildPracticePlan(['spiral']), HEALTHY],
    ['contraindicated', buildPracticePlan(['lag-ladder']), SORE_BACK],
  ])('reports %s', (expectedCode, plan, constraints) => {
    expect(validatePracticePlan(plan, constraints).map(({ code }) => code)).toEqual([expectedCode]);
  });
});

describe('listReplacementDrills', () => {
  const item = getItemAt(PUTTING_PLAN.items, 1);

  it('offers a drill for the same fault first', () => {
    expect(listReplacementDrills(PUTTING_PLAN, item, HEALTHY)[0]?.faultCodes[0]).toBe('puttingPace');
  });

  it('offers a warm-up of the plan’s category first in place of a general warm-up', () => {
    const plan = buildPracticePlan(['hinge-and-turn', 'towel-ladder'], { location: 'backyard', minutes: 20 });

    expect(listReplacementDrills(plan, getItemAt(plan.items, 0), HEALTHY)[0]).toMatchObject({
      category: 'shortGame',
      kind: 'warmUp',
    });
  });

  it('keeps a physical warm-up before full swings', () => {
    const plan = buildPracticePlan(['hinge-and-turn', 'fairway-finder'], { location: 'range', minutes: 30 });

    const drills = listReplacementDrills(plan, getItemAt(plan.items, 0), HEALTHY);

    expect(new Set(drills.map(({ kind, intensity }) => kind === 'warmUp' && intensity > 0))).toEqual(
      new Set([true]),
    );
  });

  it('offers no swing in a plan without a physical warm-up', () => {
    const plan = buildPracticePlan(['one-intention', 'see-the-shot'], { location: 'range', minutes: 30 });

    const drills = listReplacementDrills(plan, getItemAt(plan.items, 1), HEALTHY);

    expect(drills.filter(({ kind, intensity }) => kind !== 'warmUp' && intensity >= 2)).toEqual([]);
  });

  it('offers only drills that keep the plan valid', () => {
    const plans = listReplacementDrills(PUTTING_PLAN, item, HEALTHY).map((drill) => ({
      ...PUTTING_PLAN,
      items: replacePlanItem(PUTTING_PLAN, item, drill),
    }));

    expect(new Set(plans.map((plan) => validatePracticePlan(plan, HEALTHY).length))).toEqual(new Set([0]));
  });
});

describe('applyLimitations', () => {
  it('returns the same items when no injury affects them', () => {
    expect(applyLimitations(PUTTING_PLAN, HEALTHY)).toBe(PUTTING_PLAN.items);
  });

  it('makes the plan valid for a new injury', () => {
    expect(
      validatePracticePlan({ ...PUTTING_PLAN, items: applyLimitations(PUTTING_PLAN, SORE_BACK) }, SORE_BACK),
    ).toEqual([]);
  });

  it('explains a replacement', () => {
    expect(applyLimitations(PUTTING_PLAN, SORE_BACK)[1]?.reason).toBe(
      'Replaces Lag ladder, to spare your back.',
    );
  });

  it('keeps a drill that is already logged', () => {
    expect(applyLimitations(PUTTING_PLAN, SORE_BACK, ['coin-taps'])[0]?.drillId).toBe('coin-taps');
  });
});

describe('getSafetyNote', () => {
  it.each([
    ['see-the-shot', 1, /^Leaves out drills that load your back/],
    ['see-the-shot', 2, /^Gentle drills only/],
    ['see-the-shot', 3, /see a doctor/],
    ['shoulder-rolls', 1, /take it easy/],
    ['lag-ladder', 1, /could aggravate your back/],
  ])('describes %s at severity %i', (drillId, severity, expectedMessage) => {
    expect(getSafetyNote(buildPracticePlan([drillId]), [buildLimitation({ severity })])?.message).toMatch(
      expectedMessage,
    );
  });

  it('is null without an injury', () => {
    expect(getSafetyNote(PUTTING_PLAN, [])).toBeNull();
  });
});

describe('mutations', () => {
  const finishedPlan = { ...PUTTING_PLAN, status: 'done' } as const;

  it('keeps the progress of a plan that is created again', () => {
    expect(createPracticePlan.applyChange(finishedPlan, PUTTING_PLAN, CONTEXT)?.status).toBe('done');
  });

  it('does not reopen a finished plan', () => {
    expect(startPracticePlan.applyChange(finishedPlan, finishedPlan, CONTEXT)?.status).toBe('done');
  });

  it('rejects items that exceed the time', () => {
    const args = { id: PUTTING_PLAN.id, items: [{ drillId: 'leapfrog', minutes: 60, reason: '' }] };

    expect(() => setPlanItems.applyChange(PUTTING_PLAN, args, CONTEXT)).toThrow(
      'Those drills take longer than the plan allows.',
    );
  });
});
