import { randomUUID } from 'node:crypto';

import { createGame, saveRuleSet, STARTER_RULE_ITEMS } from '@golf/domain/formats';
import { addCalendarDays, getItemAt, toCalendarDate } from '@golf/domain/primitives';
import {
  createRound,
  finishRound,
  getRoundDates,
  setHoleScore,
  type HoleScoreChanges,
  type PlayerSetup,
  type Round,
} from '@golf/domain/rounds';
import type { JobContext } from '@golf/server/src/context';
import type { TestAccount } from '@golf/server/test/test-account';
import { acceptRoundInvite, createTestFriend } from '@golf/server/test/test-friends';

import { createRandomGenerator, simulateHole, type SkillProfile } from './simulate-hole.ts';

const PARTNER_SKILL: SkillProfile = {
  fairwayRate: 0.5,
  greenRate: 0.26,
  penaltyRate: 0.07,
  upAndDownRate: 0.2,
  repeatedChipRate: 0.25,
  threePuttRate: 0.2,
};

interface GolferRound {
  details: Omit<Round, 'ownerId' | 'players' | 'games' | 'scores'>;
  player: PlayerSetup;
  holeScores: HoleScoreChanges[];
}

/** Plays `golferRound` as a Nassau with Skins in a foursome, and leaves an open invite to the next one. */
export async function seedGroupRound(
  context: JobContext,
  golfer: TestAccount,
  golferRound: GolferRound,
): Promise<void> {
  const { details, holeScores } = golferRound;
  const player = { ...golferRound.player, handicapIndex: 13.4 };
  const createPartner = (name: string, handicapIndex: number, userId: string | null): PlayerSetup => ({
    ...player,
    id: randomUUID(),
    userId,
    name,
    handicapIndex,
  });
  const friend = await createTestFriend(context, golfer, 'Jordan Lee');
  const friendPlayer = createPartner('Jordan Lee', 12.1, friend.userId);
  const players = [
    player,
    friendPlayer,
    createPartner('Priya', 16.8, null),
    createPartner('Marco', 15.2, null),
  ];
  const games = [createGame(randomUUID(), 'nassau', players), createGame(randomUUID(), 'skins', players)];
  const roundId = details.id;
  await golfer.applyMutation(createRound, { ...details, players, games });

  const getRandom = createRandomGenerator(11);
  for (const [playOrderIndex, { par }] of getItemAt(details.course.teeSets, 0).holes.entries()) {
    for (const { id: playerId } of players) {
      const changes =
        playerId === player.id
          ? getItemAt(holeScores, playOrderIndex)
          : { strokes: simulateHole(par, PARTNER_SKILL, getRandom).strokes };
      await golfer.applyMutation(setHoleScore, { roundId, playerId, playOrderIndex, changes });
    }
  }
  await acceptRoundInvite(friend, roundId);
  for (const member of [golfer, friend])
    await member.applyMutation(finishRound, { roundId, status: 'finished' });

  const now = context.clock.getNow();
  const pair = [friendPlayer, { ...player, handicapIndex: null }];
  await friend.applyMutation(createRound, {
    ...details,
    ...getRoundDates(now, addCalendarDays(toCalendarDate(now), 1)),
    id: randomUUID(),
    players: pair,
    games: [{ ...createGame(randomUUID(), 'matchPlay', pair), isNet: true }],
  });
  await golfer.applyMutation(saveRuleSet, {
    id: randomUUID(),
    name: 'Saturday dots',
    base: 'stableford',
    items: STARTER_RULE_ITEMS.slice(0, 5),
  });
}
