import { randomInt } from 'node:crypto';

import {
  addFriendEndpoint,
  FRIEND_CODE_ALPHABET,
  FRIEND_CODE_LENGTH,
  friendCodeEndpoint,
} from '@golf/domain/friends';
import { getItemAt, HOUR_MS } from '@golf/domain/primitives';
import { eq } from 'drizzle-orm';
import { range } from 'es-toolkit';
import type { FastifyInstance } from 'fastify';

import type { RouteContext } from '../context.ts';
import { addEndpoint } from '../http/endpoints.ts';
import { HttpError } from '../http/errors.ts';
import { enforceRateLimit, type RateLimit } from '../http/rate-limit.ts';
import { requireMember } from '../membership/require-member.ts';
import { addFriendship } from './add-friendship.ts';
import { registerFriendLinkPage } from './link-page.ts';
import { friendCodes } from './tables.ts';

/** With 40 bits in a code, this rate makes guessing one impractical. */
const ADD_FRIEND_LIMIT: RateLimit = { name: 'addFriend', maxCount: 30, windowMs: HOUR_MS };

function generateFriendCode(): string {
  return range(FRIEND_CODE_LENGTH)
    .map(() => FRIEND_CODE_ALPHABET[randomInt(FRIEND_CODE_ALPHABET.length)])
    .join('');
}

export function registerFriendRoutes(app: FastifyInstance, context: RouteContext): void {
  const { authenticator, database } = context;
  registerFriendLinkPage(app);

  addEndpoint(app, friendCodeEndpoint, async ({ shouldReplace }, request) => {
    const { userId } = await authenticator.authenticateRequest(request);
    const code = generateFriendCode();
    const rows = await database
      .insert(friendCodes)
      .values({ userId, code })
      .onConflictDoUpdate({ target: friendCodes.userId, set: shouldReplace ? { code } : { userId } })
      .returning();
    return getItemAt(rows, 0);
  });

  addEndpoint(app, addFriendEndpoint, async ({ code }, request) => {
    const { userId } = await requireMember(context, request);
    await enforceRateLimit(context, ADD_FRIEND_LIMIT, userId);
    const [codeRow] = await database.select().from(friendCodes).where(eq(friendCodes.code, code));
    if (codeRow?.userId === userId)
      throw new HttpError(400, 'ownCode', 'That’s your own code. Enter your friend’s.');
    const friend = codeRow && (await addFriendship(context, userId, codeRow.userId));
    if (!friend)
      throw new HttpError(
        404,
        'unknownCode',
        'Nobody has that code. Check it, or ask for their current one.',
      );
    return { name: friend.name };
  });
}
