import { randomInt } from 'node:crypto';

import { HOUR_MS, MINUTE_MS } from '@golf/domain/primitives';
import { and, eq, gt, lt, sql } from 'drizzle-orm';

import type { ServerDependencies } from '../context.ts';
import { HttpError } from '../http/errors.ts';
import { enforceRateLimit, refundRateLimit, type RateLimit } from '../http/rate-limit.ts';
import { createSignature } from '../http/signature.ts';
import { signInCodes } from './tables.ts';

const CODE_LIFETIME_MINUTES = 10;
const MAX_ATTEMPTS_PER_CODE = 5;
const REQUESTS_PER_EMAIL: RateLimit = { name: 'codeRequestsPerEmail', maxCount: 5, windowMs: HOUR_MS };
const REQUESTS_PER_ADDRESS: RateLimit = { name: 'codeRequestsPerAddress', maxCount: 60, windowMs: HOUR_MS };

/** Emails a new code, which replaces any earlier one. It behaves the same whether or not `email` is registered. */
export async function sendSignInCode(
  dependencies: ServerDependencies,
  email: string,
  clientAddress: string,
): Promise<void> {
  const { database, clock, settings, mailer, logger } = dependencies;
  await enforceRateLimit(dependencies, REQUESTS_PER_ADDRESS, clientAddress);
  await enforceRateLimit(dependencies, REQUESTS_PER_EMAIL, email);

  const code = String(randomInt(1_000_000)).padStart(6, '0');
  try {
    await mailer.sendMail({
      to: email,
      subject: `${code} is your Golf Improvement code`,
      text: `Your sign-in code is ${code}. It works once, for ${CODE_LIFETIME_MINUTES} minutes.\n\nIf you didn't ask for it, ignore this email.`,
    });
  } catch (error) {
    logger.error({ err: error }, 'sign-in mail failed');
    // Retries during an outage must not lock the golfer out after it. No code is stored, so no guess is gained.
    await refundRateLimit(dependencies, REQUESTS_PER_EMAIL, email);
    throw new HttpError(
      503,
      'mailUnavailable',
      'We couldn’t send the email. Check the address and try again in a minute.',
    );
  }

  const row = {
    email,
    codeHash: createSignature(settings.secretKey, ['signInCode', email, code]),
    attemptCount: 0,
    expiresAt: new Date(clock.getNow().getTime() + CODE_LIFETIME_MINUTES * MINUTE_MS).toISOString(),
  };
  await database.insert(signInCodes).values(row).onConflictDoUpdate({ target: signInCodes.email, set: row });
}

/** Deletes the code for `email` when it equals `code`, and throws a 400 error otherwise. */
export async function consumeSignInCode(
  { database, clock, settings }: ServerDependencies,
  email: string,
  code: string,
): Promise<void> {
  // Count the attempt before comparing, so that concurrent guesses cannot exceed the limit.
  const [attempt] = await database
    .update(signInCodes)
    .set({ attemptCount: sql`${signInCodes.attemptCount} + 1` })
    .where(
      and(
        eq(signInCodes.email, email),
        lt(signInCodes.attemptCount, MAX_ATTEMPTS_PER_CODE),
        gt(signInCodes.expiresAt, clock.getNow().toISOString()),
      ),
    )
    .returning();
  if (!attempt) throw new HttpError(400, 'codeExpired', 'That code no longer works. Ask for a new one.');

  const codeHash = createSignature(settings.secretKey, ['signInCode', email, code]);
  const { rowCount } = await database
    .delete(signInCodes)
    .where(and(eq(signInCodes.email, email), eq(signInCodes.codeHash, codeHash)));
  if (rowCount !== 1)
    throw new HttpError(400, 'codeIncorrect', 'That code isn’t right. Check the newest email.');
}
