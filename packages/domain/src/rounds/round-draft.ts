import { orderBy } from 'es-toolkit/array/orderBy';
import { uniqBy } from 'es-toolkit/array/uniqBy';

import { getCourseHoleCount, isWomensTee, type Course, type CourseCard } from '../courses/index.ts';
import { countCalendarDays, DAY_MS, getItemAt, toCalendarDate } from '../primitives/index.ts';
import { clearGameRecords } from './game.ts';
import { createPlayOrder } from './play-order.ts';
import { getPlayerTeeSet } from './player-card.ts';
import { createPlayer, findAccountPlayer, type Player, type PlayerSetup, type Round } from './round.ts';

type DraftCard = Pick<CourseCard, 'id' | 'course'>;

export interface DraftContext {
  organizer: { userId: string; name: string; handicapIndex: number | null };
  now: Date;
  createId(): string;
}

export interface Partner extends Pick<Player, 'userId' | 'name' | 'handicapIndex'> {
  teeName: string | null;
}

export function sortNewestFirst(rounds: readonly Round[]): Round[] {
  return orderBy(rounds, ['playedOn', 'startedAt'], ['desc', 'desc']);
}

/** Returns the id of the tees called `teeName`, otherwise of the middle tees rated, like those, for men or for women. */
export function selectTeeSetId({ teeSets }: Course, teeName: string | null): string {
  const similarTees = teeSets.filter(
    (teeSet) => isWomensTee(teeSet) === isWomensTee({ name: teeName ?? '' }),
  );
  const candidates = similarTees.length > 0 ? similarTees : teeSets;
  const middleTees = getItemAt(candidates, Math.floor(candidates.length / 2));
  return (teeSets.find(({ name }) => name === teeName) ?? middleTees).id;
}

function createFullPlayOrder(course: Course): number[] {
  const holeCount = getCourseHoleCount(course);
  return createPlayOrder({ courseHoleCount: holeCount, holeCount, startHoleNumber: 1 });
}

/** Returns the dates of a round set up at `now` for the day `playedOn`. */
export function getRoundDates(
  now: Date,
  playedOn = toCalendarDate(now),
): Pick<Round, 'playedOn' | 'startedAt'> {
  const offsetMs = countCalendarDays(toCalendarDate(now), playedOn) * DAY_MS;
  return { playedOn, startedAt: new Date(now.getTime() + offsetMs).toISOString() };
}

/** Creates an unsaved solo round on `card`, from the tees that the organizer last played in `pastRounds`, there if ever. */
export function createRoundDraft(
  card: DraftCard,
  pastRounds: readonly Round[],
  { organizer, now, createId }: DraftContext,
): Round {
  const recentRounds = sortNewestFirst(pastRounds);
  const lastRound = recentRounds.find(({ courseCardId }) => courseCardId === card.id) ?? recentRounds[0];
  const lastPlayer = lastRound && findAccountPlayer(lastRound, organizer.userId);
  const teeSetId = selectTeeSetId(
    card.course,
    lastPlayer ? getPlayerTeeSet(lastRound, lastPlayer).name : null,
  );
  return {
    id: createId(),
    ownerId: organizer.userId,
    courseCardId: card.id,
    course: card.course,
    ...getRoundDates(now),
    playOrder: createFullPlayOrder(card.course),
    players: [createPlayer({ ...organizer, id: createId(), teeSetId }, organizer.userId)],
    games: [],
    scores: [],
  };
}

/** Creates an unsaved round for today with the course, players, sides and games of `pastRound`. Only `friendIds` are invited. */
export function createRepeatDraft(
  pastRound: Round,
  friendIds: readonly string[],
  { organizer, now, createId }: DraftContext,
): Round {
  const refreshSetup = (setup: PlayerSetup): PlayerSetup =>
    setup.userId === organizer.userId
      ? { ...setup, ...organizer }
      : { ...setup, userId: friendIds.find((id) => id === setup.userId) ?? null };
  return {
    ...pastRound,
    id: createId(),
    ownerId: organizer.userId,
    ...getRoundDates(now),
    players: pastRound.players.map((player) => createPlayer(refreshSetup(player), organizer.userId)),
    games: pastRound.games.map(clearGameRecords),
    scores: [],
  };
}

/** Moves `draft` to `card`. Players keep tees of the same name where it has them. */
export function changeDraftCourse(draft: Round, { id, course }: DraftCard): Round {
  const isSameLength = getCourseHoleCount(course) === getCourseHoleCount(draft.course);
  return {
    ...draft,
    courseCardId: id,
    course,
    playOrder: isSameLength ? draft.playOrder : createFullPlayOrder(course),
    players: draft.players.map((player) => ({
      ...player,
      teeSetId: selectTeeSetId(course, getPlayerTeeSet(draft, player).name),
    })),
  };
}

/** Returns who the account `userId` has played with in `rounds`, most recent first, as they last played. */
export function getRecentPartners(rounds: readonly Round[], userId: string): Partner[] {
  const partners = sortNewestFirst(rounds).flatMap((round) =>
    round.players
      .filter((player) => player.userId !== userId)
      .map((player) => ({
        userId: player.userId,
        name: player.name,
        handicapIndex: player.handicapIndex,
        teeName: getPlayerTeeSet(round, player).name,
      })),
  );
  return uniqBy(partners, (partner) => partner.userId ?? partner.name.toLowerCase());
}
