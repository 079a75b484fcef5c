import { z } from 'zod';

import { idSchema } from '../primitives/index.ts';
import type { Endpoint } from '../sync/index.ts';

export const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .max(254, 'That email address is too long.')
  .pipe(z.email('Enter an email address, like name@example.com.'));

export const signInCodeSchema = z
  .string()
  .max(40, 'Enter the six digits from the email.')
  .overwrite((code) => code.replace(/[\s-]/g, ''))
  .regex(/^\d{6}$/, 'Enter the six digits from the email.');

const accountSchema = z.object({ userId: idSchema, email: z.string() });
export type Account = z.infer<typeof accountSchema>;

export const sessionSchema = accountSchema.extend({ token: z.string() });
export type Session = z.infer<typeof sessionSchema>;

export const requestCodeEndpoint = {
  path: '/v1/auth/request-code',
  requestSchema: z.object({ email: emailSchema }),
  responseSchema: z.object({}),
} satisfies Endpoint;

export const verifyCodeEndpoint = {
  path: '/v1/auth/verify-code',
  requestSchema: z.object({ email: emailSchema, code: signInCodeSchema }),
  responseSchema: sessionSchema,
} satisfies Endpoint;

export const whoamiEndpoint = {
  path: '/v1/auth/whoami',
  requestSchema: z.object({}),
  responseSchema: accountSchema,
} satisfies Endpoint;

export const signOutEndpoint = {
  path: '/v1/auth/sign-out',
  requestSchema: z.object({}),
  responseSchema: z.object({}),
} satisfies Endpoint;
