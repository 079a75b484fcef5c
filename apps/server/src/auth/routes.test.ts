import { randomUUID } from 'node:crypto';

import { requestCodeEndpoint, signOutEndpoint, verifyCodeEndpoint, whoamiEndpoint } from '@golf/domain/api';
import { HOUR_MS, MINUTE_MS } from '@golf/domain/primitives';
import { eq } from 'drizzle-orm';
import { afterAll, beforeEach, describe, expect, it, onTestFinished, vi } from 'vitest';

import { createTestAccount } from '../../test/test-account.ts';
import { startServerInstance, startTestServer } from '../../test/test-server.ts';
import { sessions, signInCodes } from './tables.ts';

const server = await startTestServer();
afterAll(server.stop);
beforeEach(() => server.clock.advanceTime(HOUR_MS));

async function requestCode(email = `${randomUUID()}@example.com`) {
  await server.callEndpoint(requestCodeEndpoint, { email });
  return { email, code: server.mailer.getSignInCode(email) };
}

async function getVerificationStatus(credentials) {
  return (await server.callEndpoint(verifyCodeEndpoint, credentials)).statusCode;
}

async function getWhoamiStatus(account, instance = server) {
  return (await instance.callEndpoint(whoamiEndpoint, {}, account)).statusCode;
}

describe('sign-in codes', () => {
  it('exchanges the emailed code for a session', async () => {
    const session = (
      await server.callEndpoint(verifyCodeEndpoint, await requestCode('ada@example.com'))
    ).json();

    expect((await server.callEndpoint(whoamiEndpoint, {}, session)).json()).toEqual({
      userId: session.userId,
      email: 'ada@example.com',
    });
  });

  it('accepts an email in any letter case with surrounding spaces', async () => {
    const { code } = await requestCode('bo@example.com');

    expect(await getVerificationStatus({ email: ' Bo@Example.COM ', code })).toBe(200);
  });

  it('accepts spaces in a pasted code', async () => {
    const { email, code } = await requestCode();

    expect(await getVerificationStatus({ email, code: ` ${code.slice(0, 3)} ${code.slice(3)}\n` })).toBe(200);
  });

  it('accepts a code once under concurrent use', async () => {
    const credentials = await requestCode();

    const statuses = await Promise.all([1, 2, 3].map(() => getVerificationStatus(credentials)));

    expect(statuses.sort()).toEqual([200, 400, 400]);
  });

  it.each([
    [10 * MINUTE_MS - 1, 200],
    [10 * MINUTE_MS, 400],
  ])('answers a code that is %i ms old with %i', async (ageMs, expectedStatus) => {
    const credentials = await requestCode();
    server.clock.advanceTime(ageMs);

    expect(await getVerificationStatus(credentials)).toBe(expectedStatus);
  });

  it('refuses the correct code after five incorrect attempts', async () => {
    const { email, code } = await requestCode();
    const incorrectCode = code === '000000' ? '000001' : '000000';
    for (let count = 0; count < 5; count += 1) await getVerificationStatus({ email, code: incorrectCode });

    expect(await getVerificationStatus({ email, code })).toBe(400);
  });

  it('refuses a sixth request for one email within an hour', async () => {
    for (let count = 0; count < 5; count += 1) await requestCode('cy@example.com');

    expect((await server.callEndpoint(requestCodeEndpoint, { email: 'cy@example.com' })).statusCode).toBe(
      429,
    );
  });

  it('does not reveal whether an email is registered', async () => {
    const { email } = await createTestAccount(server);

    const registered = await server.callEndpoint(requestCodeEndpoint, { email });
    const unregistered = await server.callEndpoint(requestCodeEndpoint, { email: 'nobody@example.com' });

    expect([registered.statusCode, registered.body]).toEqual([unregistered.statusCode, unregistered.body]);
  });

  it('stores no plain code', async () => {
    const { email, code } = await requestCode('di@example.com');

    expect(
      JSON.stringify(await server.database.select().from(signInCodes).where(eq(signInCodes.email, email))),
    ).not.toContain(code);
  });

  it('reports a mail failure', async () => {
    vi.spyOn(server.mailer, 'sendMail').mockRejectedValueOnce(new Error('connection refused'));

    const response = await server.callEndpoint(requestCodeEndpoint, { email: 'ed@example.com' });

    expect([response.statusCode, response.json().code]).toEqual([503, 'mailUnavailable']);
  });

  it('sends a code after five requests have failed in a mail outage', async () => {
    const email = 'flo@example.com';
    const sendMail = vi.spyOn(server.mailer, 'sendMail').mockRejectedValue(new Error('connection refused'));
    for (let count = 0; count < 5; count += 1) await server.callEndpoint(requestCodeEndpoint, { email });
    sendMail.mockRestore();

    expect(await getVerificationStatus(await requestCode(email))).toBe(200);
  });

  it('keeps the earlier code when the next mail fails', async () => {
    const credentials = await requestCode();
    vi.spyOn(server.mailer, 'sendMail').mockRejectedValueOnce(new Error('connection refused'));

    await server.callEndpoint(requestCodeEndpoint, { email: credentials.email });

    expect(await getVerificationStatus(credentials)).toBe(200);
  });
});

describe('sessions', () => {
  it('stores no plain token', async () => {
    const { token } = await createTestAccount(server);

    expect(JSON.stringify(await server.database.select().from(sessions))).not.toContain(token);
  });

  it.each([
    [5 * MINUTE_MS, 200],
    [5 * MINUTE_MS + 1, 401],
  ])('answers a cached token whose row was deleted %i ms ago with %i', async (ageMs, expectedStatus) => {
    const account = await createTestAccount(server);
    await getWhoamiStatus(account);
    await server.database.delete(sessions).where(eq(sessions.userId, account.userId));
    server.clock.advanceTime(ageMs);

    expect(await getWhoamiStatus(account)).toBe(expectedStatus);
  });

  it('refuses a token directly after sign-out', async () => {
    const account = await createTestAccount(server);

    await server.callEndpoint(signOutEndpoint, {}, account);

    expect(await getWhoamiStatus(account)).toBe(401);
  });

  it('evicts a signed-out token from the cache of another instance', async () => {
    const otherInstance = await startServerInstance(server.databaseUrl);
    onTestFinished(otherInstance.stop);
    const account = await createTestAccount(server);
    await getWhoamiStatus(account, otherInstance);

    await server.callEndpoint(signOutEndpoint, {}, account);

    await expect.poll(() => getWhoamiStatus(account, otherInstance)).toBe(401);
  });
});
