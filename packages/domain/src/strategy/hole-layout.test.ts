import * as fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { USER_ID } from '../../test/builders.ts';
import { buildHazard, buildHoleLayout } from '../../test/strategy-builders.ts';
import { createCenterline } from './centerline.ts';
import { createDefaultHazard, getHazardRange, moveHazardEdge } from './hazard-range.ts';
import { HAZARD_KINDS, holeLayoutSchema, NEUTRAL_LAYOUT, saveHoleLayout } from './hole-layout.ts';
import { createHoleTerrain } from './hole-terrain.ts';
import { createShotErrors } from './shot-errors.ts';

const COURSE_CARD_ID = '00000000-0000-4000-8000-00000000000c';
const DOGLEG = buildHoleLayout({ dogleg: 'left' });

function saveLayout(courseLayout, holeNumber, layout) {
  const context = { userId: USER_ID, occurredAt: '2026-05-14T09:00:00.000Z' };
  return saveHoleLayout.applyChange(
    courseLayout,
    { courseCardId: COURSE_CARD_ID, holeNumber, layout },
    context,
  );
}

describe('saveHoleLayout', () => {
  it('keeps the layouts of other holes', () => {
    expect(saveLayout(saveLayout(null, 1, DOGLEG), 2, DOGLEG).holes).toMatchObject([
      { holeNumber: 1 },
      { holeNumber: 2 },
    ]);
  });

  it('forgets a hole that is neutral again', () => {
    expect(saveLayout(saveLayout(null, 1, DOGLEG), 1, NEUTRAL_LAYOUT).holes).toEqual([]);
  });
});

describe('hazards', () => {
  it('are nearer from a forward tee', () => {
    const hazard = buildHazard('water', 'right', 180, 120);

    expect([400, 330].map((lengthYards) => getHazardRange(hazard, lengthYards).start)).toEqual([220, 150]);
  });

  it('are out of play behind the tee', () => {
    const layout = buildHoleLayout({ hazards: [buildHazard('water', 'across', 390, 340)] });

    expect(createHoleTerrain({ par: 4, lengthYards: 330, layout }).zones).toEqual([]);
  });

  it('stay valid through any sequence of edits', async () => {
    const editArbitrary = fc.tuple(fc.constantFrom('start', 'end'), fc.integer({ min: -50, max: 1200 }));
    await fc.assert(
      fc.property(
        fc.constantFrom(...HAZARD_KINDS),
        fc.integer({ min: 20, max: 1092 }),
        fc.array(editArbitrary),
        (kind, lengthYards, edits) => {
          const hazard = edits.reduce(
            (edited, [edge, teeYards]) => moveHazardEdge(edited, lengthYards, edge, teeYards),
            createDefaultHazard(kind, lengthYards, []),
          );

          expect(holeLayoutSchema.safeParse(buildHoleLayout({ hazards: [hazard] })).error).toBeUndefined();
        },
      ),
    );
  });
});

describe('createCenterline', () => {
  it('converts any position on a dogleg to the ground and back', async () => {
    const centerline = createCenterline(400, 'left');
    await fc.assert(
      fc.property(fc.integer({ min: 0, max: 450 }), fc.integer({ min: -120, max: 120 }), (along, offset) => {
        expect(centerline.toPosition(centerline.toPoint({ along, offset }))).toEqual({
          along: expect.closeTo(along),
          offset: expect.closeTo(offset),
        });
      }),
    );
  });
});

describe('createShotErrors', () => {
  it.each([
    [0.5, 0.3085],
    [1, 0.1587],
    [2, 0.0228],
  ])('puts the normal share of shots beyond %f deviations', (deviations, expectedShare) => {
    const errors = createShotErrors(466);

    expect(errors.filter(({ lateral }) => lateral > deviations).length / errors.length).toBeCloseTo(
      expectedShare,
      2,
    );
  });
});
