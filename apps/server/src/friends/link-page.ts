import { join } from 'node:path';

import { formatFriendCode, FRIEND_LINK_PATH, friendCodeSchema } from '@golf/domain/friends';
import { Eta } from 'eta';
import type { FastifyInstance } from 'fastify';
import { z } from 'zod';

const APP_FRIENDS_URL = 'golfimprovement://friends';

const templates = new Eta({ views: join(import.meta.dirname, 'templates'), cache: true });
const querySchema = z.object({ code: friendCodeSchema });

/**
 * Serves the target of a shared friend link, because messengers do not link a custom URL scheme.
 * It never looks up the code, so a signed-out caller cannot learn whether one exists.
 */
export function registerFriendLinkPage(app: FastifyInstance): void {
  app.get(FRIEND_LINK_PATH, (request, reply) => {
    const code = querySchema.safeParse(request.query).data?.code;
    const values = code ? { code: formatFriendCode(code), appUrl: `${APP_FRIENDS_URL}?code=${code}` } : {};
    return reply
      .code(code ? 200 : 400)
      .type('text/html; charset=utf-8')
      .send(templates.render('friend-link', values));
  });
}
