import { readFile } from 'node:fs/promises';
import { createRequire } from 'node:module';

import cookie from '@fastify/cookie';
import csrfProtection from '@fastify/csrf-protection';
import formBody from '@fastify/formbody';
import type { FastifyError, FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';
import { ZodError } from 'zod';

import type { RouteContext } from '../context.ts';
import { COOKIE_OPTIONS, sendPage } from './pages.ts';
import { registerReviewPages } from './review-pages.ts';
import { findStaffSession, registerSignInPages } from './sign-in-pages.ts';

const ASSETS = [
  { name: 'admin.css', contentType: 'text/css', specifier: './views/admin.css' },
  {
    name: 'text.ttf',
    contentType: 'font/ttf',
    specifier: '@expo-google-fonts/inter/400Regular/Inter_400Regular.ttf',
  },
  {
    name: 'strong.ttf',
    contentType: 'font/ttf',
    specifier: '@expo-google-fonts/inter/600SemiBold/Inter_600SemiBold.ttf',
  },
  {
    name: 'display.ttf',
    contentType: 'font/ttf',
    specifier: '@expo-google-fonts/bricolage-grotesque/700Bold/BricolageGrotesque_700Bold.ttf',
  },
];

function sendErrorPage(error: FastifyError, request: FastifyRequest, reply: FastifyReply): FastifyReply {
  const statusCode = error instanceof ZodError ? 400 : (error.statusCode ?? 500);
  if (statusCode >= 500) request.log.error({ err: error }, 'request failed');
  const message =
    statusCode >= 500
      ? 'Something went wrong on our side. Go back and try again.'
      : 'That page or form is out of date, so nothing was changed. Go back, reload and try again.';
  return sendPage(reply.code(statusCode), 'message', { title: 'That didn’t work', message });
}

/** Serves the reviewers' web form under /admin. Its cookies and form parsing do not reach the API's routes. */
export function registerAdminRoutes(app: FastifyInstance, context: RouteContext): void {
  async function registerStaffPages(staffApp: FastifyInstance): Promise<void> {
    staffApp.addHook('onRequest', async (request, reply) => {
      if (!(await findStaffSession(context, request))) return reply.redirect('/admin/sign-in', 303);
    });
    registerReviewPages(staffApp, context);
  }

  app.register(
    async (adminApp) => {
      await adminApp.register(cookie, { secret: context.settings.secretKey });
      await adminApp.register(formBody);
      await adminApp.register(csrfProtection, { cookieOpts: { ...COOKIE_OPTIONS, signed: true } });
      adminApp.addHook('preHandler', (request, reply, done) =>
        request.method === 'POST' ? adminApp.csrfProtection(request, reply, done) : done(),
      );
      adminApp.setErrorHandler(sendErrorPage);

      for (const { name, contentType, specifier } of ASSETS) {
        const path = createRequire(import.meta.url).resolve(specifier);
        adminApp.get(`/assets/${name}`, async (_request, reply) =>
          reply
            .type(contentType)
            .header('cache-control', 'max-age=3600')
            .send(await readFile(path)),
        );
      }
      registerSignInPages(adminApp, context);
      await adminApp.register(registerStaffPages);
    },
    { prefix: '/admin' },
  );
}
