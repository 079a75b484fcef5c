import * as fc from 'fast-check';

import { canCrossHole, CLUB_IDS, HAZARD_KINDS, RISK_LEVELS } from '../src/strategy/index.ts';
import { buildHazard } from './strategy-builders.ts';

const hazardKindArbitrary = fc.constantFrom(...HAZARD_KINDS);
const hazardArbitrary = fc
  .tuple(
    hazardKindArbitrary,
    fc.constantFrom('left', 'across', 'right'),
    fc.integer({ min: 0, max: 400 }),
    fc.integer({ min: 10, max: 250 }),
  )
  .filter(([kind, side]) => side !== 'across' || canCrossHole(kind))
  .map(([kind, side, end, length]) => buildHazard(kind, side, end + length, end));
const greenHazardArbitrary = fc.option(hazardKindArbitrary, { freq: 2 });
/** Any hole, bag and golfer, as overrides of a hole request. */
export const holeAndGolferArbitrary = fc.record({
  par: fc.integer({ min: 3, max: 6 }),
  lengthYards: fc.integer({ min: 20, max: 700 }),
  layout: fc.record({
    dogleg: fc.constantFrom('left', 'straight', 'right'),
    width: fc.constantFrom('narrow', 'average', 'wide'),
    hazards: fc.array(hazardArbitrary, { maxLength: 4 }),
    greenHazards: fc.record({
      left: greenHazardArbitrary,
      right: greenHazardArbitrary,
      short: greenHazardArbitrary,
      long: greenHazardArbitrary,
    }),
    bearingDegrees: fc.constant(null),
  }),
  clubs: fc.uniqueArray(
    fc.record({ clubId: fc.constantFrom(...CLUB_IDS), distanceYards: fc.integer({ min: 20, max: 400 }) }),
    {
      minLength: 1,
      selector: (club) => club.clubId,
    },
  ),
  handicapIndex: fc.integer({ min: -10, max: 54 }),
  // A bias of zero on a symmetrical hole can tie left with right.
  missBias: fc.constantFrom(-0.6, -0.2, 0.1, 0.4),
  riskLevel: fc.constantFrom(...RISK_LEVELS),
});
