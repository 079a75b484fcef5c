import * as fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { formatDistance } from '../primitives/index.ts';
import { parseMutationArgs } from '../sync/index.ts';
import {
  classifyClubGap,
  createClubDistanceSchema,
  createStandardClubs,
  estimateClub,
  saveBag,
} from './bag.ts';

describe('club distances', () => {
  it('match the published chart for a 150-yard 7 iron', () => {
    expect(createStandardClubs(150).map((club) => Math.round(club.distanceYards))).toEqual([
      235, 215, 195, 180, 170, 160, 150, 140, 130, 120, 105, 85, 65,
    ]);
  });

  it('are estimated for a new club from the most similar one', () => {
    const clubs = [
      { clubId: 'driver', distanceYards: 300 },
      { clubId: 'pitchingWedge', distanceYards: 80 },
    ];

    expect(estimateClub('gapWedge', clubs).distanceYards).toBe(70);
  });

  it.each([
    ['iron7', 4, 'overlap'],
    ['iron7', 12, 'normal'],
    ['iron7', 30, 'wide'],
    ['driver', 30, 'normal'],
  ])('classify the gap below %s of %i yards as %s', (clubId, gapYards, expectedKind) => {
    expect(
      classifyClubGap({ clubId, distanceYards: 150 + gapYards }, { clubId: 'iron8', distanceYards: 150 }),
    ).toBe(expectedKind);
  });
});

describe('a typed distance', () => {
  it.each([
    [' 150 ', 'yards', 150],
    ['150 Yds', 'yards', 150],
    ['152,5', 'yards', 152.5],
    ['100', 'meters', 109.36],
    ['100m', 'yards', 109.36],
    ['100 yards', 'meters', 100],
  ])('reads "%s" in %s as %f yards', (text, unit, expectedYards) => {
    expect(createClubDistanceSchema(unit).parse(text)).toBeCloseTo(expectedYards, 2);
  });

  it.each(['', 'far', '-150', '19', '2360', '1e2'])('refuses "%s" with the allowed range', (text) => {
    expect(createClubDistanceSchema('yards').safeParse(text).error?.issues[0].message).toBe(
      'Enter a distance from 20 to 400 yards.',
    );
  });

  it('is shown again as typed, in meters', async () => {
    await fc.assert(
      fc.property(fc.integer({ min: 19, max: 365 }), (meters) => {
        expect(formatDistance(createClubDistanceSchema('meters').parse(String(meters)), 'meters')).toBe(
          `${meters} m`,
        );
      }),
    );
  });
});

describe('saveBag', () => {
  const driver = { clubId: 'driver', distanceYards: 230 };

  it.each([
    [[], 'Keep at least one club in your bag.'],
    [[driver, driver], 'That club is already in your bag.'],
  ])('refuses the clubs %j', (clubs, expectedMessage) => {
    expect(() => parseMutationArgs(saveBag, { clubs })).toThrow(expectedMessage);
  });
});
