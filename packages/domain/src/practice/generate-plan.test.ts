import { uniq } from 'es-toolkit';
import * as fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { findDrill } from '../drills/index.ts';
import {
  BODY_AREAS,
  CATEGORIES,
  FAULT_CODES,
  LEVELS,
  PRACTICE_LOCATIONS,
  type Category,
  type FaultCode,
} from '../skills/index.ts';
import {
  choosePracticeLocation,
  generatePracticePlan,
  sumMinutes,
  validatePracticePlan,
  type PlanRequest,
} from './index.ts';

function buildPriority(category: Category, ...faultCodes: FaultCode[]) {
  return { category, faultCodes, reason: 'It costs 3 shots a round.' };
}

function buildRequest(overrides: Partial<PlanRequest> = {}): PlanRequest {
  return {
    minutes: 30,
    location: 'range',
    level: 'regular',
    limitations: [],
    priorities: [buildPriority('teeShots', 'slice')],
    ...overrides,
  };
}

function generateDrills(request: PlanRequest) {
  return generatePracticePlan(request).items.flatMap((item) => findDrill(item.drillId) ?? []);
}

describe('for any request', () => {
  const requests = fc.record({
    minutes: fc.integer({ min: 10, max: 120 }),
    location: fc.constantFrom(...PRACTICE_LOCATIONS),
    level: fc.constantFrom(...LEVELS),
    limitations: fc.oneof(
      ...[1, 10].map((maxLength) =>
        fc.array(
          fc.record({ area: fc.constantFrom(...BODY_AREAS), severity: fc.constantFrom(1, 1, 1, 2, 3) }),
          { maxLength },
        ),
      ),
    ),
    priorities: fc.array(
      fc.record({
        category: fc.constantFrom(...CATEGORIES),
        faultCodes: fc.shuffledSubarray([...FAULT_CODES]),
        reason: fc.string(),
      }),
      { maxLength: 6 },
    ),
    maxFocusCount: fc.option(fc.integer({ min: 1, max: 6 }), { nil: undefined }),
    seed: fc.string(),
  });

  async function assertForAllRequests(checkRequest: (request: PlanRequest) => void) {
    await fc.assert(fc.property(requests, checkRequest), { numRuns: 500 });
  }

  it('includes no contraindicated drill', () =>
    assertForAllRequests((request) => {
      const loadedAreas = generateDrills(request).flatMap((drill) => drill.contraindications);

      expect(request.limitations.filter(({ area }) => loadedAreas.includes(area))).toEqual([]);
    }));

  it('includes no drill for another location', () =>
    assertForAllRequests((request) => {
      expect(generateDrills(request).filter((drill) => !drill.locations.includes(request.location))).toEqual(
        [],
      );
    }));

  it('never exceeds the time', () =>
    assertForAllRequests((request) => {
      expect(sumMinutes(generatePracticePlan(request).items)).toBeLessThanOrEqual(request.minutes);
    }));

  it('fills at least 85% of the time', () =>
    assertForAllRequests((request) => {
      expect(sumMinutes(generatePracticePlan(request).items)).toBeGreaterThanOrEqual(0.85 * request.minutes);
    }));

  it('gives each drill the time that it needs', () =>
    assertForAllRequests((request) => {
      expect(
        generatePracticePlan(request).items.filter(
          (item) => item.minutes < (findDrill(item.drillId)?.minutes ?? Infinity),
        ),
      ).toEqual([]);
    }));

  it('warms the body up before any swing', () =>
    assertForAllRequests((request) => {
      const drills = generateDrills(request);
      const hasPhysicalWarmUp = drills.some((drill) => drill.kind === 'warmUp' && drill.intensity > 0);

      expect(hasPhysicalWarmUp || drills.every((drill) => drill.intensity < 2)).toBe(true);
    }));

  it('runs from a warm-up to a test when a healthy golfer has 20 minutes', () =>
    assertForAllRequests((request) => {
      const drills = generateDrills({ ...request, minutes: Math.max(20, request.minutes), limitations: [] });

      expect(uniq(drills.map((drill) => drill.kind))).toEqual(['warmUp', 'skill', 'test']);
    }));

  it('passes the validator', () =>
    assertForAllRequests((request) => {
      expect(validatePracticePlan(generatePracticePlan(request), request)).toEqual([]);
    }));
});

it('chooses skill drills for the fault', () => {
  const skills = generateDrills(buildRequest({ priorities: [buildPriority('approach', 'shank')] })).filter(
    (drill) => drill.kind === 'skill',
  );

  expect(skills.map((drill) => drill.faultCodes[0])).toEqual(['shank', 'shank']);
});

it('gives the evidence as the reason for the first skill drill', () => {
  expect(generatePracticePlan(buildRequest()).items[1]?.reason).toMatch(/^It costs 3 shots a round\. /);
});

it('avoids the drills of the previous session', () => {
  const recentDrillIds = generateDrills(buildRequest()).map((drill) => drill.id);

  expect(
    generateDrills(buildRequest({ recentDrillIds })).filter((drill) => recentDrillIds.includes(drill.id)),
  ).toEqual([]);
});

it('covers every focus category when there is time', () => {
  const priorities = (['teeShots', 'approach', 'shortGame', 'mentalGame'] as const).map((category) =>
    buildPriority(category),
  );

  const drills = generateDrills(buildRequest({ minutes: 45, priorities, maxFocusCount: 4 }));

  expect(new Set(drills.map((drill) => drill.category))).toEqual(
    new Set(['teeShots', 'approach', 'shortGame', 'mentalGame']),
  );
});

it('moves to the next priority when the location rules one out', () => {
  const request = buildRequest({
    location: 'puttingGreen',
    priorities: [buildPriority('teeShots'), buildPriority('putting')],
  });

  expect(generatePracticePlan(request).title).toBe('Putting');
});

it('gives a sore back a complete 15-minute backyard session', () => {
  const request = buildRequest({
    minutes: 15,
    location: 'backyard',
    priorities: [],
    limitations: [{ area: 'back', severity: 2 }],
  });

  expect(generateDrills(request).map(({ category, kind }) => `${category} ${kind}`)).toEqual([
    'shortGame warmUp',
    'shortGame skill',
    'shortGame test',
  ]);
});

it('gives rest and mobility when an injury excludes the whole focus', () => {
  const drills = generateDrills(buildRequest({ limitations: [{ area: 'back', severity: 3 }] }));

  expect(new Set(drills.map((drill) => drill.kind))).toEqual(new Set(['recovery']));
});

it.each([9, 121, 20.5, NaN])('rejects %d minutes', (minutes) => {
  expect(() => generatePracticePlan(buildRequest({ minutes }))).toThrow(
    `minutes must be an integer between 10 and 120, received ${minutes}`,
  );
});

it.each([
  ['shortGame', 'backyard', 'backyard'],
  ['putting', 'backyard', 'indoor'],
  ['putting', 'range', 'puttingGreen'],
  ['teeShots', 'puttingGreen', 'range'],
] as const)(
  'chooses for %s, usually at the %s, the location %s',
  (category, usualLocation, expectedLocation) => {
    expect(choosePracticeLocation(category, usualLocation)).toBe(expectedLocation);
  },
);
