import { z } from 'zod';

import { courseSchema } from '../courses/index.ts';
import { calendarDateSchema, idSchema, instantSchema } from '../primitives/index.ts';
import { displayNameSchema, handicapIndexSchema } from '../profile/index.ts';
import type { DocumentType } from '../sync/index.ts';
import { gameSchema, MAX_GAME_COUNT } from './game.ts';
import { createUnplayedScore, holeScoreSchema, isHoleScored, type HoleScore } from './hole-score.ts';

export const MAX_PLAYER_COUNT = 16;
export const INVITE_STATUSES = ['invited', 'accepted', 'declined'] as const;
export const PLAYER_STATUSES = ['live', 'finished', 'abandoned'] as const;

export const playerSchema = z.object({
  id: idSchema,
  /** Null for a guest. */
  userId: idSchema.nullable(),
  name: displayNameSchema,
  inviteStatus: z.enum(INVITE_STATUSES),
  teeSetId: idSchema,
  /** Frozen at the start of the round. */
  handicapIndex: handicapIndexSchema.nullable(),
  status: z.enum(PLAYER_STATUSES),
  finishedAt: instantSchema.nullable(),
  /** The score of a past round entered as a total, without hole scores. */
  totalStrokes: z.int().min(9).max(270).nullable(),
});
export type Player = z.infer<typeof playerSchema>;

/** What the organizer chooses about a player. */
export const playerSetupSchema = playerSchema.pick({
  id: true,
  userId: true,
  name: true,
  teeSetId: true,
  handicapIndex: true,
});
export type PlayerSetup = z.infer<typeof playerSetupSchema>;

export const roundSchema = z.object({
  id: idSchema,
  /** Null after the owner has left the round. */
  ownerId: idSchema.nullable(),
  /** Identifies the course across rounds. The card itself may have changed or been deleted. */
  courseCardId: idSchema.nullable(),
  course: courseSchema,
  playedOn: calendarDateSchema,
  startedAt: instantSchema,
  /** Hole numbers in the order played. Scores are keyed by index into this list. */
  playOrder: z
    .array(z.int().min(1).max(18))
    .refine((playOrder) => playOrder.length === 9 || playOrder.length === 18, 'A round has 9 or 18 holes.'),
  players: z.array(playerSchema).min(1).max(MAX_PLAYER_COUNT),
  games: z.array(gameSchema).max(MAX_GAME_COUNT),
  /** Ordered by `playOrderIndex`, then `playerId`, so that a pulled round equals its local version. */
  scores: z.array(holeScoreSchema),
});
export type Round = z.infer<typeof roundSchema>;

function findLatestEditInstant(round: Round): string | null {
  let latestInstant: string | null = null;
  for (const { fieldEdits } of round.scores) {
    for (const { occurredAt } of Object.values(fieldEdits)) {
      if (latestInstant === null || occurredAt > latestInstant) latestInstant = occurredAt;
    }
  }
  return latestInstant;
}

export const roundType: DocumentType<Round> = {
  name: 'round',
  label: 'Round',
  schema: roundSchema,
  findLatestEditInstant,
};

/** Returns the player of the account `userId`, once that account has accepted. */
export function findAccountPlayer(round: Round, userId: string): Player | undefined {
  return round.players.find((player) => player.userId === userId && player.inviteStatus === 'accepted');
}

/** Returns the accounts that can read and change `round`. */
export function getRoundMemberIds(round: Round): string[] {
  return round.players.flatMap((player) =>
    player.userId !== null && player.inviteStatus === 'accepted' ? [player.userId] : [],
  );
}

/** Whether `player` has the round on their own phone. */
export function isRoundMember(player: Player): boolean {
  return player.userId !== null && player.inviteStatus === 'accepted';
}

/** The owner changes players and games. Once the owner has left, every member can. */
export function canOrganizeRound(round: Round, userId: string): boolean {
  return round.ownerId === null || round.ownerId === userId;
}

/** Creates a player whom the account `organizerId` adds. Any other account starts as invited. */
export function createPlayer(setup: PlayerSetup, organizerId: string): Player {
  return {
    ...setup,
    inviteStatus: setup.userId === null || setup.userId === organizerId ? 'accepted' : 'invited',
    status: 'live',
    finishedAt: null,
    totalStrokes: null,
  };
}

export function replacePlayer(round: Round, player: Player): Round {
  return { ...round, players: round.players.map((other) => (other.id === player.id ? player : other)) };
}

export function hasPlayerScored(round: Round, playerId: string): boolean {
  return round.scores.some((score) => score.playerId === playerId && isHoleScored(score));
}

export function getHoleScore(round: Round, playerId: string, playOrderIndex: number): HoleScore {
  return (
    round.scores.find((score) => score.playerId === playerId && score.playOrderIndex === playOrderIndex) ??
    createUnplayedScore(playerId, playOrderIndex)
  );
}

function isOrderedBefore(first: HoleScore, second: HoleScore): boolean {
  return first.playOrderIndex === second.playOrderIndex
    ? first.playerId < second.playerId
    : first.playOrderIndex < second.playOrderIndex;
}

/** Returns `round` with `score` inserted or replaced. Every other score keeps its identity. */
export function replaceHoleScore(round: Round, score: HoleScore): Round {
  const earlierScores = round.scores.filter((other) => isOrderedBefore(other, score));
  const laterScores = round.scores.filter((other) => isOrderedBefore(score, other));
  return { ...round, scores: [...earlierScores, score, ...laterScores] };
}
