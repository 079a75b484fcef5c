import { join } from 'node:path';

import formBody from '@fastify/formbody';
import { WEB_PAGE_PATHS } from '@golf/domain/account';
import { emailSchema, signInCodeSchema } from '@golf/domain/api';
import { Eta } from 'eta';
import type { FastifyInstance, FastifyReply } from 'fastify';
import { z } from 'zod';

import { consumeSignInCode, sendSignInCode } from '../auth/sign-in-codes.ts';
import type { RouteContext } from '../context.ts';
import { HttpError } from '../http/errors.ts';
import { requestDeletion } from './request-deletion.ts';

const templates = new Eta({ views: join(import.meta.dirname, 'templates'), cache: true });

/** `code` is absent in the first step. */
const deletionFormSchema = z.object({ email: z.string(), code: z.string().optional() }).catch({ email: '' });

/** Serves the terms, the privacy policy, and the deletion page that Google Play requires. */
export async function registerWebPages(app: FastifyInstance, context: RouteContext): Promise<void> {
  await app.register(formBody, { bodyLimit: 4096 });

  function sendPage(reply: FastifyReply, templateName: string, values: object = {}): FastifyReply {
    const commonValues = { paths: WEB_PAGE_PATHS, supportEmail: context.settings.supportEmail };
    return reply
      .type('text/html; charset=utf-8')
      .send(templates.render(templateName, { ...commonValues, ...values }));
  }

  app.get(WEB_PAGE_PATHS.terms, (_request, reply) => sendPage(reply, 'terms'));
  app.get(WEB_PAGE_PATHS.privacy, (_request, reply) => sendPage(reply, 'privacy'));
  app.get(WEB_PAGE_PATHS.deleteAccount, (_request, reply) =>
    sendPage(reply, 'deletion-email', { email: '' }),
  );

  // The emailed code is the only credential. With no cookie there is nothing for a cross-site request to use.
  app.post(WEB_PAGE_PATHS.deleteAccount, async (request, reply) => {
    const form = deletionFormSchema.parse(request.body);
    try {
      const email = emailSchema.parse(form.email);
      if (form.code === undefined) {
        await sendSignInCode(context, email, request.ip);
        return sendPage(reply, 'deletion-code', { email });
      }
      await consumeSignInCode(context, email, signInCodeSchema.parse(form.code));
      return sendPage(reply, 'deletion-result', { email, wasDeleted: await requestDeletion(context, email) });
    } catch (error) {
      const templateName = form.code === undefined ? 'deletion-email' : 'deletion-code';
      if (error instanceof HttpError)
        return sendPage(reply.code(error.statusCode), templateName, { ...form, errorMessage: error.message });
      if (error instanceof z.ZodError)
        return sendPage(reply.code(400), templateName, { ...form, errorMessage: error.issues[0]?.message });
      throw error;
    }
  });
}
