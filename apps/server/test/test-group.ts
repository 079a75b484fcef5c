import { randomUUID } from 'node:crypto';

import type { Session } from '@golf/domain/api';
import { getItemAt } from '@golf/domain/primitives';
import { roundType } from '@golf/domain/rounds';
import { buildGroupRound, PLAYER_IDS } from '@golf/domain/test/group-builders';
import { range } from 'es-toolkit';

import { createSession } from '../src/auth/sessions.ts';
import type { JobContext } from '../src/context.ts';

export const GROUP_SIZE = 4;

export interface GroupMember extends Session {
  roundId: string;
  playerId: string;
}

/**
 * Stores a live Skins round of four new accounts, with `scoredHoleCount` holes entered.
 * The sessions start at the system's time, so that server processes accept them too.
 */
export async function createTestGroup(context: JobContext, scoredHoleCount = 0): Promise<GroupMember[]> {
  const roundId = randomUUID();
  const members = await Promise.all(
    PLAYER_IDS.slice(0, GROUP_SIZE).map(async (playerId) => ({
      ...(await createSession(context.database, `${randomUUID()}@example.com`, new Date())),
      roundId,
      playerId,
    })),
  );
  const round = buildGroupRound({
    playerCount: GROUP_SIZE,
    game: { format: 'skins' },
    holes: range(scoredHoleCount).map(() => [4, 5, 5, 6]),
  });
  await context.documentStore.runTransaction((transaction) =>
    transaction.updateDocument(roundType, roundId, () => ({
      ...round,
      id: roundId,
      ownerId: getItemAt(members, 0).userId,
      players: round.players.map((player, index) => ({
        ...player,
        userId: getItemAt(members, index).userId,
      })),
    })),
  );
  return members;
}
