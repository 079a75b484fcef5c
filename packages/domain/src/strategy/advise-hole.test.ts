import * as fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { holeAndGolferArbitrary } from '../../test/strategy-arbitraries.ts';
import { buildHazard, buildHoleLayout, buildWeatherHour } from '../../test/strategy-builders.ts';
import { adviseHole, type HoleRequest } from './advise-hole.ts';
import { createStandardClubs } from './bag.ts';
import { RISK_LEVELS } from './game-plan.ts';
import { NEUTRAL_LAYOUT } from './hole-layout.ts';

/** A 15 handicap whose driver goes 235 yards, on a plain 380-yard par 4. */
function buildRequest(overrides: Partial<HoleRequest> = {}): HoleRequest {
  return {
    par: 4,
    lengthYards: 380,
    layout: NEUTRAL_LAYOUT,
    clubs: createStandardClubs(150),
    handicapIndex: 15,
    missBias: 0,
    severity: 1,
    riskLevel: 'balanced',
    weatherHour: null,
    ...overrides,
  };
}

function adviseTeeShot(overrides: Partial<HoleRequest> = {}) {
  return adviseHole(buildRequest(overrides)).shots[0];
}

/** Swaps left and right in every key and string of `value`. */
function swapSides<Value>(value: Value): Value {
  return JSON.parse(
    JSON.stringify(value).replace(/"(left|right)/g, (side) => (side === '"left' ? '"right' : '"left')),
  );
}

const WATER_RIGHT = buildHoleLayout({ hazards: [buildHazard('water', 'right', 380, 0)] });
const PAR_THREE = { par: 3, lengthYards: 150, layout: buildHoleLayout({ bearingDegrees: 0 }) };

const requestArbitrary = holeAndGolferArbitrary.map(buildRequest);

describe('aim', () => {
  it('is the middle on a plain hole', () => {
    expect(adviseTeeShot()).toMatchObject({ clubId: 'driver', aim: 'center' });
  });

  it('moves left for water on the right', () => {
    expect(adviseTeeShot({ layout: WATER_RIGHT }).aim).toMatch(/^left/);
  });

  it('moves left for a golfer who misses right', () => {
    expect(adviseTeeShot({ missBias: 0.4 }).aim).toBe('leftHalf');
  });

  it('leans toward water when the other side is out of bounds', () => {
    const layout = buildHoleLayout({
      hazards: [...WATER_RIGHT.hazards, buildHazard('outOfBounds', 'left', 380, 0)],
    });

    expect(adviseTeeShot({ layout, clubs: [{ clubId: 'wood3', distanceYards: 250 }] }).missSide).toBe(
      'right',
    );
  });

  it('moves away from water beside a green', () => {
    const layout = buildHoleLayout({ greenHazards: { left: 'water' } });

    expect(adviseTeeShot({ ...PAR_THREE, layout })).toMatchObject({
      aim: expect.stringMatching(/^right/),
      missSide: 'right',
    });
  });
});

describe('forced carries', () => {
  it('lays up when the carry is beyond reach', () => {
    const layout = buildHoleLayout({ hazards: [buildHazard('water', 'across', 170, 120)] });

    const teeShot = adviseTeeShot({ layout });

    expect(teeShot.target).toBe('layUp');
    expect(teeShot.along).toBeLessThan(210);
  });

  it('carries the same water for a longer hitter', () => {
    const layout = buildHoleLayout({ hazards: [buildHazard('water', 'across', 170, 120)] });

    expect(
      adviseTeeShot({ layout, clubs: createStandardClubs(210), handicapIndex: 0 }).along,
    ).toBeGreaterThan(260);
  });

  it('reports water that no club can carry', () => {
    const layout = buildHoleLayout({ hazards: [buildHazard('water', 'across', 250, 100)] });

    expect(adviseHole(buildRequest({ layout, clubs: createStandardClubs(80) })).hasImpossibleCarry).toBe(
      true,
    );
  });
});

describe('weather', () => {
  it.each([
    ['still, mild air', {}, 'iron7'],
    ['a 12 mph headwind', { windspeed: 12, winddir: 0 }, 'iron5'],
    ['a 15 mph tailwind', { windspeed: 15, winddir: 180 }, 'iron8'],
    ['a wind with no prevailing direction', { windspeed: 12 }, 'iron7'],
  ])('selects the club for 150 yards in %s', (_name, weather, expectedClubId) => {
    expect(adviseTeeShot({ ...PAR_THREE, weatherHour: buildWeatherHour(weather) }).clubId).toBe(
      expectedClubId,
    );
  });

  it('takes more club in the cold', () => {
    const clubIds = [85, 35].map(
      (temp) => adviseTeeShot({ ...PAR_THREE, weatherHour: buildWeatherHour({ temp }) }).clubId,
    );

    expect(clubIds).toEqual(['iron7', 'iron6']);
  });

  it('ignores the wind on a hole without a bearing', () => {
    const weatherHour = buildWeatherHour({ windspeed: 20, winddir: 0 });

    expect(adviseTeeShot({ ...PAR_THREE, layout: NEUTRAL_LAYOUT, weatherHour }).clubId).toBe('iron7');
  });
});

describe('risk levels', () => {
  const layout = buildHoleLayout({
    hazards: [buildHazard('water', 'right', 170, 90), buildHazard('water', 'left', 170, 90)],
  });
  const [safe, balanced, bold] = RISK_LEVELS.map((riskLevel) =>
    adviseHole(buildRequest({ layout, riskLevel })),
  );

  it('finds less trouble when safe than when bold', () => {
    expect(safe.hazardChance).toBeLessThan(bold.hazardChance);
  });

  it('has the lowest expected score when balanced', () => {
    expect(balanced.expectedStrokes).toBeLessThanOrEqual(
      Math.min(safe.expectedStrokes, bold.expectedStrokes),
    );
  });
});

describe('expected strokes', () => {
  it.each([
    [0, 165, 3, 160, 3.2],
    [0, 165, 4, 370, 4.2],
    [0, 165, 5, 500, 4.8],
    [10, 155, 3, 160, 3.6],
    [10, 155, 4, 370, 4.67],
    [10, 155, 5, 500, 5.52],
    [20, 140, 3, 160, 4.0],
    [20, 140, 4, 370, 5.31],
    [20, 140, 5, 500, 6.23],
  ])(
    'for index %i with a %i-yard 7 iron on a par %i of %i yards are near Shot Scope’s %f',
    (handicapIndex, sevenIronYards, par, lengthYards, publishedAverage) => {
      const request = buildRequest({
        handicapIndex,
        par,
        lengthYards,
        clubs: createStandardClubs(sevenIronYards),
      });

      expect(Math.abs(adviseHole(request).expectedStrokes - publishedAverage)).toBeLessThan(0.2);
    },
  );

  it('are higher for the next-best club', () => {
    const { alternative } = adviseHole(buildRequest());

    expect(alternative?.clubId).toBe('wood3');
    expect(alternative?.extraStrokes).toBeGreaterThan(0);
  });
});

describe('any hole', () => {
  it('names no hazard when the layout records none', () => {
    const advice = adviseHole(buildRequest({ missBias: 0.6, severity: 1.5 }));

    expect(advice).toMatchObject({
      hazardChance: 0,
      shots: [
        { threat: null, missSide: null },
        { threat: null, missSide: null },
      ],
    });
  });

  it('mirrors the plan when the hole and the miss pattern are mirrored', async () => {
    await fc.assert(
      fc.property(requestArbitrary, (request) => {
        const advice = adviseHole(request);

        const mirroredAdvice = adviseHole({
          ...request,
          layout: swapSides(request.layout),
          missBias: -request.missBias,
        });

        expect(mirroredAdvice.expectedStrokes).toBeCloseTo(advice.expectedStrokes, 6);
        expect(mirroredAdvice.shots).toMatchObject(
          swapSides(advice.shots).map((shot) => ({ ...shot, offset: expect.closeTo(-shot.offset, 0) })),
        );
      }),
      { numRuns: 60 },
    );
  });

  it('uses only clubs in the bag', async () => {
    await fc.assert(
      fc.property(requestArbitrary, (request) => {
        const { shots, alternative } = adviseHole(request);

        const advisedClubIds = [...shots, alternative ?? []].flat().map(({ clubId }) => clubId);
        expect(request.clubs.map(({ clubId }) => clubId)).toEqual(expect.arrayContaining(advisedClubIds));
      }),
    );
  });

  it('expects a finite score of at least two', async () => {
    await fc.assert(
      fc.property(requestArbitrary, (request) => {
        const { expectedStrokes } = adviseHole(request);

        expect(expectedStrokes).toBeGreaterThan(2);
        expect(expectedStrokes).toBeLessThan(Infinity);
      }),
    );
  });
});
