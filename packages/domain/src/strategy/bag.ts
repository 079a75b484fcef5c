import { sortBy } from 'es-toolkit/array/sortBy';
import { uniqBy } from 'es-toolkit/array/uniqBy';
import { clamp } from 'es-toolkit/math/clamp';
import { z } from 'zod';

import { convertDistance, idSchema, parseDecimal, type DistanceUnit } from '../primitives/index.ts';
import { defineMutation, type DocumentType } from '../sync/index.ts';

export const CLUB_IDS = [
  'driver',
  'wood3',
  'wood5',
  'wood7',
  'hybrid3',
  'hybrid4',
  'hybrid5',
  'hybrid6',
  'iron2',
  'iron3',
  'iron4',
  'iron5',
  'iron6',
  'iron7',
  'iron8',
  'iron9',
  'pitchingWedge',
  'gapWedge',
  'sandWedge',
  'lobWedge',
] as const;
export type ClubId = (typeof CLUB_IDS)[number];

export type ClubKind = 'driver' | 'wood' | 'hybrid' | 'iron' | 'wedge';

interface ClubFacts {
  label: string;
  /** For tight spaces, where `label` is long. */
  shortLabel?: string;
  kind: ClubKind;
  sevenIronRatio: number;
}

/**
 * `sevenIronRatio` follows HackMotion's distance chart for a 15 handicap. Clubs that the chart omits are
 * interpolated between their neighbors.
 */
export const CLUBS: Record<ClubId, ClubFacts> = {
  driver: { label: 'Driver', kind: 'driver', sevenIronRatio: 1.567 },
  wood3: { label: '3 wood', kind: 'wood', sevenIronRatio: 1.433 },
  wood5: { label: '5 wood', kind: 'wood', sevenIronRatio: 1.367 },
  wood7: { label: '7 wood', kind: 'wood', sevenIronRatio: 1.313 },
  hybrid3: { label: '3 hybrid', kind: 'hybrid', sevenIronRatio: 1.347 },
  hybrid4: { label: '4 hybrid', kind: 'hybrid', sevenIronRatio: 1.3 },
  hybrid5: { label: '5 hybrid', kind: 'hybrid', sevenIronRatio: 1.213 },
  hybrid6: { label: '6 hybrid', kind: 'hybrid', sevenIronRatio: 1.12 },
  iron2: { label: '2 iron', kind: 'iron', sevenIronRatio: 1.32 },
  iron3: { label: '3 iron', kind: 'iron', sevenIronRatio: 1.267 },
  iron4: { label: '4 iron', kind: 'iron', sevenIronRatio: 1.2 },
  iron5: { label: '5 iron', kind: 'iron', sevenIronRatio: 1.133 },
  iron6: { label: '6 iron', kind: 'iron', sevenIronRatio: 1.067 },
  iron7: { label: '7 iron', kind: 'iron', sevenIronRatio: 1 },
  iron8: { label: '8 iron', kind: 'iron', sevenIronRatio: 0.933 },
  iron9: { label: '9 iron', kind: 'iron', sevenIronRatio: 0.867 },
  pitchingWedge: { label: 'Pitching wedge', shortLabel: 'PW', kind: 'wedge', sevenIronRatio: 0.8 },
  gapWedge: { label: 'Gap wedge', shortLabel: 'GW', kind: 'wedge', sevenIronRatio: 0.7 },
  sandWedge: { label: 'Sand wedge', shortLabel: 'SW', kind: 'wedge', sevenIronRatio: 0.567 },
  lobWedge: { label: 'Lob wedge', shortLabel: 'LW', kind: 'wedge', sevenIronRatio: 0.433 },
};

const STANDARD_CLUB_IDS: ClubId[] = [
  'driver',
  'wood3',
  'hybrid4',
  ...CLUB_IDS.slice(CLUB_IDS.indexOf('iron4')),
];

const MIN_CLUB_YARDS = 20;
const MAX_CLUB_YARDS = 400;
const MIN_USEFUL_GAP_YARDS = 5;
const MAX_USEFUL_GAP_YARDS = 25;
/** The driver is not played to a green, so the gap below it matters less. */
const MAX_DRIVER_GAP_YARDS = 45;

/** `distanceYards` is a typical solid shot, roll included. */
export const clubSchema = z.object({
  clubId: z.enum(CLUB_IDS),
  distanceYards: z.number().min(MIN_CLUB_YARDS).max(MAX_CLUB_YARDS),
});
export type Club = z.infer<typeof clubSchema>;

/** Creates a schema that turns a typed distance into yards. It is in `unit`, unless the text names another. */
export function createClubDistanceSchema(unit: DistanceUnit): z.ZodType<number, string> {
  const minimum = Math.ceil(convertDistance(MIN_CLUB_YARDS, 'yards', unit));
  const maximum = Math.floor(convertDistance(MAX_CLUB_YARDS, 'yards', unit));
  const message = `Enter a distance from ${minimum} to ${maximum} ${unit}.`;
  return z
    .string()
    .transform((text) => {
      const [, numberText = '', yardSuffix, meterSuffix] =
        /^([^a-z]*)(?:(y|yds?|yards?)|(m|met(?:er|re)s?))?$/i.exec(text.trim()) ?? [];
      const distance = parseDecimal(numberText) ?? 0;
      return yardSuffix ? distance : convertDistance(distance, meterSuffix ? 'meters' : unit, 'yards');
    })
    .pipe(z.number().min(MIN_CLUB_YARDS, message).max(MAX_CLUB_YARDS, message));
}

/** `id` is the account's userId. The putter is implied. */
const bagSchema = z.object({
  id: idSchema,
  clubs: z
    .array(clubSchema)
    .min(1, 'Keep at least one club in your bag.')
    .max(CLUB_IDS.length)
    .refine(
      (clubs) => uniqBy(clubs, (club) => club.clubId).length === clubs.length,
      'That club is already in your bag.',
    ),
});
export type Bag = z.infer<typeof bagSchema>;

export const bagType: DocumentType<Bag> = { name: 'bag', label: 'Bag', schema: bagSchema };

/** Returns `clubs` with the longest first. */
export function sortClubs(clubs: readonly Club[]): Club[] {
  return sortBy(clubs, [(club) => -club.distanceYards, (club) => CLUB_IDS.indexOf(club.clubId)]);
}

export const saveBag = defineMutation({
  name: 'saveBag',
  documentType: bagType,
  argsSchema: bagSchema.pick({ clubs: true }),
  requiresMembership: true,
  getDocumentId: (_args, userId) => userId,
  applyChange: (_bag, { clubs }, { userId }) => ({ id: userId, clubs: sortClubs(clubs) }),
});

function scaleClub(clubId: ClubId, sevenIronYards: number): Club {
  const distanceYards = sevenIronYards * CLUBS[clubId].sevenIronRatio;
  return { clubId, distanceYards: clamp(distanceYards, MIN_CLUB_YARDS, MAX_CLUB_YARDS) };
}

/** Returns a standard set of 13 clubs for a golfer whose 7 iron goes `sevenIronYards`. */
export function createStandardClubs(sevenIronYards: number): Club[] {
  return STANDARD_CLUB_IDS.map((clubId) => scaleClub(clubId, sevenIronYards));
}

/** Estimates the distance of `clubId` from the most similar of `clubs`, which must not be empty. */
export function estimateClub(clubId: ClubId, clubs: readonly Club[]): Club {
  const [similarClub] = sortBy(clubs, [
    (club) => Math.abs(CLUBS[club.clubId].sevenIronRatio - CLUBS[clubId].sevenIronRatio),
  ]);
  if (!similarClub) throw new RangeError('clubs must not be empty');
  return scaleClub(clubId, similarClub.distanceYards / CLUBS[similarClub.clubId].sevenIronRatio);
}

/** Classifies the gap between `longerClub` and the next club down, `shorterClub`. */
export function classifyClubGap(longerClub: Club, shorterClub: Club): 'overlap' | 'normal' | 'wide' {
  const gapYards = Math.round(longerClub.distanceYards) - Math.round(shorterClub.distanceYards);
  if (gapYards < MIN_USEFUL_GAP_YARDS) return 'overlap';
  const maxGapYards = longerClub.clubId === 'driver' ? MAX_DRIVER_GAP_YARDS : MAX_USEFUL_GAP_YARDS;
  return gapYards > maxGapYards ? 'wide' : 'normal';
}
