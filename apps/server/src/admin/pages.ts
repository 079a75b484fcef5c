import { join } from 'node:path';

import { Eta } from 'eta';
import type { FastifyReply } from 'fastify';

export const COOKIE_OPTIONS = { path: '/admin', httpOnly: true, sameSite: 'lax', secure: 'auto' } as const;

// `<%= %>` escapes its value. The templates use `<%~ %>` only to include each other.
const eta = new Eta({ views: join(import.meta.dirname, 'views'), cache: true });

export function sendPage(reply: FastifyReply, templateName: string, data: object): FastifyReply {
  const html = eta.render(templateName, { ...data, csrfToken: reply.generateCsrf() });
  return reply.type('text/html; charset=utf-8').header('cache-control', 'no-store').send(html);
}
