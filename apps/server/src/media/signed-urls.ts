import { URL_EXPIRED_CODE } from '@golf/domain/media';
import { z } from 'zod';

import type { ServerDependencies } from '../context.ts';
import { HttpError } from '../http/errors.ts';
import { createSignature, isSignatureValid } from '../http/signature.ts';

type SigningContext = Pick<ServerDependencies, 'settings' | 'clock'>;

/** A route that is authorized by a signed `Grant` in its query. */
export interface SignedRoute<Grant> {
  path: string;
  grantSchema: z.ZodType<Grant>;
  lifetimeMs: number;
}

const signedQuerySchema = z.object({ grant: z.string(), expiresAt: z.string(), signature: z.string() });

export function createSignedPath<Grant>(
  { settings, clock }: SigningContext,
  route: SignedRoute<Grant>,
  grantValue: Grant,
): string {
  const grant = JSON.stringify(grantValue);
  const expiresAt = String(clock.getNow().getTime() + route.lifetimeMs);
  const signature = createSignature(settings.secretKey, [route.path, grant, expiresAt]);
  return `${route.path}?${new URLSearchParams({ grant, expiresAt, signature })}`;
}

/** Returns the grant in `query`. Throws a 403 error when it was altered, is for another route, or has expired. */
export function verifySignedQuery<Grant>(
  { settings, clock }: SigningContext,
  route: SignedRoute<Grant>,
  query: unknown,
): Grant {
  const { data } = signedQuerySchema.safeParse(query);
  if (
    !data ||
    !isSignatureValid(settings.secretKey, [route.path, data.grant, data.expiresAt], data.signature)
  )
    throw new HttpError(403, 'signatureInvalid', 'That link isn’t valid.');
  if (clock.getNow().getTime() > Number(data.expiresAt))
    throw new HttpError(403, URL_EXPIRED_CODE, 'That link has expired.');
  return route.grantSchema.parse(JSON.parse(data.grant));
}
