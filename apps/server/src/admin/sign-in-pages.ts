import { emailSchema, signInCodeSchema } from '@golf/domain/api';
import { eq } from 'drizzle-orm';
import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import { z, ZodError } from 'zod';

import type { VerifiedSession } from '../auth/authenticator.ts';
import { createSession, revokeSessions } from '../auth/sessions.ts';
import { consumeSignInCode, sendSignInCode } from '../auth/sign-in-codes.ts';
import { sessions } from '../auth/tables.ts';
import type { RouteContext } from '../context.ts';
import { HttpError } from '../http/errors.ts';
import { COOKIE_OPTIONS, sendPage } from './pages.ts';

const SESSION_COOKIE = 'staff_session';
const SESSION_COOKIE_SECONDS = 12 * 60 * 60;

const formSchema = z.object({ email: z.string(), code: z.string().optional() });

export async function findStaffSession(
  { authenticator, settings }: RouteContext,
  request: FastifyRequest,
): Promise<VerifiedSession | undefined> {
  const token = request.cookies[SESSION_COOKIE];
  const session = token ? await authenticator.verifyToken(token) : undefined;
  return session && settings.staffEmails.includes(session.email) ? session : undefined;
}

/** Shows the form again with what was typed and why it was refused. Rethrows an unexpected `error`. */
function sendRefusal(reply: FastifyReply, form: z.infer<typeof formSchema>, error: unknown): FastifyReply {
  if (error instanceof ZodError)
    return sendPage(reply.code(400), 'sign-in', { ...form, errorMessage: error.issues[0]?.message });
  if (!(error instanceof HttpError)) throw error;
  return sendPage(reply.code(error.statusCode), 'sign-in', { ...form, errorMessage: error.message });
}

export function registerSignInPages(app: FastifyInstance, context: RouteContext): void {
  const { authenticator, clock, database, settings } = context;

  app.get('/sign-in', (_request, reply) => sendPage(reply, 'sign-in', { email: '' }));

  app.post('/sign-in', async (request, reply) => {
    const form = formSchema.parse(request.body);
    try {
      const email = emailSchema.parse(form.email);
      if (form.code === undefined) {
        await sendSignInCode(context, email, request.ip);
        return sendPage(reply, 'sign-in', { email, code: '' });
      }
      await consumeSignInCode(context, email, signInCodeSchema.parse(form.code));
      // Checked after the code, so that the form does not reveal who the reviewers are.
      if (!settings.staffEmails.includes(email))
        return sendPage(reply.code(403), 'sign-in', {
          email,
          errorMessage: 'That address isn’t on the reviewer list.',
        });
      const { token } = await createSession(database, email, clock.getNow());
      return reply
        .setCookie(SESSION_COOKIE, token, { ...COOKIE_OPTIONS, maxAge: SESSION_COOKIE_SECONDS })
        .redirect('/admin', 303);
    } catch (error) {
      return sendRefusal(reply, form, error);
    }
  });

  app.post('/sign-out', async (request, reply) => {
    const session = await findStaffSession(context, request);
    if (session) {
      await revokeSessions(database, eq(sessions.tokenHash, session.tokenHash));
      authenticator.evictSession(session.tokenHash);
    }
    return reply.clearCookie(SESSION_COOKIE, COOKIE_OPTIONS).redirect('/admin/sign-in', 303);
  });
}
