import * as fc from 'fast-check';
import { describe, expect, it } from 'vitest';

import { DRILLS, formatDrillText, listDrillsForFault, listEligibleDrills, searchDrills } from './index.ts';

describe('formatDrillText', () => {
  it.each([
    ['{3 ft}', 'yards', '3 ft'],
    ['{2 in}', 'meters', '5 cm'],
    ['{2 ft}', 'meters', '60 cm'],
    ['{3 ft}', 'meters', '0.9 m'],
    ['{20 ft}', 'meters', '6 m'],
    ['{100 yd}', 'meters', '90 m'],
  ] as const)('formats %s in %s as %s', (text, unit, expectedText) => {
    expect(formatDrillText(text, unit)).toBe(expectedText.replace(' ', '\u00A0'));
  });
});

describe('listEligibleDrills', () => {
  it.each([
    ['towel-ladder', 'back', 1, false],
    ['wedge-clock', 'ankle', 1, true],
    ['wedge-clock', 'ankle', 2, false],
    ['towel-ladder', 'ankle', 2, true],
    ['towel-ladder', 'ankle', 3, false],
    ['see-the-shot', 'ankle', 3, true],
  ] as const)(
    'decides on %s for a sore %s of severity %i: %s',
    (drillId, area, severity, expectedEligibility) => {
      const drills = listEligibleDrills({ level: 'regular', limitations: [{ area, severity }] });

      expect(drills.some((drill) => drill.id === drillId)).toBe(expectedEligibility);
    },
  );
});

describe('listDrillsForFault', () => {
  it('puts the most direct drill first', () => {
    expect(listDrillsForFault('shank', { level: 'beginner', limitations: [] })[0]?.id).toBe(
      'box-outside-the-toe',
    );
  });
});

describe('searchDrills', () => {
  it.each([
    ['  TOWEL Ladder ', 'towel-ladder'],
    ['leapfrg', 'leapfrog'],
    ['how to fix my slice', 'headcover-outside'],
    ['bunker drills', 'splash-the-island'],
    ['chipping', 'lead-leg-chips'],
  ])('finds "%s"', (query, expectedDrillId) => {
    expect(searchDrills(query).map((drill) => drill.id)).toContain(expectedDrillId);
  });

  it('returns every drill for a blank query', () => {
    expect(searchDrills(' ')).toHaveLength(DRILLS.length);
  });

  it('returns nothing for an unrelated query', () => {
    expect(searchDrills('tennis')).toEqual([]);
  });

  it('returns each drill at most once for any text', async () => {
    await fc.assert(
      fc.property(fc.string({ unit: 'grapheme', maxLength: 200 }), (query) => {
        const drills = searchDrills(query);

        expect(new Set(drills).size).toBe(drills.length);
      }),
    );
  });
});
