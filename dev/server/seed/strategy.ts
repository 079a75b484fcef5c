import type { CourseCard } from '@golf/domain/courses';
import { addCalendarDays, toCalendarDate } from '@golf/domain/primitives';
import { saveBag, saveHoleLayout, type Club, type HoleLayout } from '@golf/domain/strategy';
import { buildHazard, buildHoleLayout } from '@golf/domain/test/strategy-builders';
import { buildTournamentEntry } from '@golf/domain/test/tournament-builders';
import { saveTournament } from '@golf/domain/tournaments';
import type { JobContext } from '@golf/server/src/context';
import type { TestAccount } from '@golf/server/test/test-account';

const DAYS_TO_TOURNAMENT = 16;

const DEMO_CLUBS: Club[] = [
  { clubId: 'driver', distanceYards: 236 },
  { clubId: 'wood3', distanceYards: 212 },
  { clubId: 'hybrid4', distanceYards: 190 },
  { clubId: 'iron5', distanceYards: 171 },
  { clubId: 'iron6', distanceYards: 161 },
  { clubId: 'iron7', distanceYards: 150 },
  { clubId: 'iron8', distanceYards: 139 },
  { clubId: 'iron9', distanceYards: 128 },
  { clubId: 'pitchingWedge', distanceYards: 116 },
  { clubId: 'sandWedge', distanceYards: 84 },
  { clubId: 'lobWedge', distanceYards: 66 },
];

/** For the invented home course, by hole number. The other holes stay undescribed. */
const HOME_LAYOUTS: Record<number, HoleLayout> = {
  1: buildHoleLayout({
    dogleg: 'left',
    hazards: [buildHazard('bunker', 'left', 152, 112), buildHazard('trees', 'right', 330, 0)],
    greenHazards: { right: 'bunker' },
    bearingDegrees: 90,
  }),
  2: buildHoleLayout({
    dogleg: 'right',
    hazards: [
      buildHazard('water', 'across', 95, 55),
      buildHazard('bunker', 'right', 290, 250),
      buildHazard('trees', 'left', 470, 130),
    ],
    greenHazards: { left: 'bunker', right: 'bunker' },
    bearingDegrees: 0,
  }),
  3: buildHoleLayout({
    greenHazards: { short: 'water', left: 'bunker', right: 'trees' },
    bearingDegrees: 270,
  }),
  4: buildHoleLayout({
    width: 'narrow',
    hazards: [buildHazard('outOfBounds', 'left', 401, 0), buildHazard('water', 'right', 260, 70)],
    greenHazards: { left: 'bunker' },
    bearingDegrees: 180,
  }),
  5: buildHoleLayout({
    width: 'wide',
    hazards: [buildHazard('water', 'across', 123, 88), buildHazard('trees', 'left', 320, 150)],
    greenHazards: { long: 'bunker' },
  }),
  7: buildHoleLayout({
    dogleg: 'right',
    hazards: [buildHazard('water', 'right', 190, 80), buildHazard('trees', 'left', 350, 190)],
    greenHazards: { left: 'bunker', right: 'bunker' },
    bearingDegrees: 315,
  }),
};

/** Saves a bag, and layouts for some holes of `homeCard`. */
export async function seedBagAndLayouts(golfer: TestAccount, homeCard: CourseCard): Promise<void> {
  await golfer.applyMutation(saveBag, { clubs: DEMO_CLUBS });
  for (const [holeNumber, layout] of Object.entries(HOME_LAYOUTS))
    await golfer.applyMutation(saveHoleLayout, {
      courseCardId: homeCard.id,
      holeNumber: Number(holeNumber),
      layout,
    });
}

/** Saves a tournament on `homeCard` that is `daysToGo` away and was entered `ageInDays` ago. Returns its id. */
export async function seedTournament(
  { clock }: JobContext,
  golfer: TestAccount,
  homeCard: CourseCard,
  { daysToGo = DAYS_TO_TOURNAMENT, ageInDays = 0 } = {},
): Promise<string> {
  const today = toCalendarDate(clock.getNow());
  const entry = buildTournamentEntry({
    date: addCalendarDays(today, daysToGo),
    savedOn: addCalendarDays(today, -ageInDays),
    courseCardId: homeCard.id,
    teeSetId: homeCard.course.teeSets.find(({ name }) => name === 'White')?.id ?? null,
    features: ['fastGreens', 'deepBunkers', 'water'],
    dreadedHoles: [3, 7],
  });
  await golfer.applyMutation(saveTournament, entry);
  return entry.id;
}

export async function seedStrategy(
  context: JobContext,
  golfer: TestAccount,
  [homeCard]: CourseCard[],
): Promise<void> {
  if (!homeCard) throw new RangeError('courseCards must not be empty');
  await seedBagAndLayouts(golfer, homeCard);
  await seedTournament(context, golfer, homeCard);
}
