import { deletionStatusEndpoint, WEB_PAGE_PATHS } from '@golf/domain/account';
import { afterAll, beforeAll, expect, it } from 'vitest';

import { createTestMember } from '../../test/test-account.ts';
import { startTestServer } from '../../test/test-server.ts';

let server;

beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.stop());

function submitDeletionForm(fields) {
  return server.app.inject({
    method: 'POST',
    url: WEB_PAGE_PATHS.deleteAccount,
    headers: { 'content-type': 'application/x-www-form-urlencoded' },
    body: String(new URLSearchParams(fields)),
  });
}

async function isAccountDeleted({ userId }) {
  return (await server.callEndpoint(deletionStatusEndpoint, { userId })).json().isDeleted;
}

it('deletes an account on the web page with an email and code as people type them', async () => {
  const member = await createTestMember(server);
  const email = ` ${member.email.toUpperCase()} `;
  await submitDeletionForm({ email });

  await submitDeletionForm({ email, code: server.mailer.getSignInCode(member.email).replace(/.../, '$& ') });

  expect(await isAccountDeleted(member)).toBe(true);
});

it.each(['000000', '', 'abc'])('keeps the account when the code "%s" was not sent', async (code) => {
  const member = await createTestMember(server);

  expect((await submitDeletionForm({ email: member.email, code })).body).toContain('<p role="alert">');
  expect(await isAccountDeleted(member)).toBe(false);
});

it('does not reveal whether an email is registered', async () => {
  await createTestMember(server, {}, 'known@example.com');

  const knownPage = await submitDeletionForm({ email: 'known@example.com' });
  const unknownPage = await submitDeletionForm({ email: 'unknown@example.com' });

  expect(unknownPage.body.replaceAll('unknown@', 'known@')).toBe(knownPage.body);
});

it('shows typed markup as text', async () => {
  expect((await submitDeletionForm({ email: '"><b>' })).body).toContain('value="&quot;&gt;&lt;b&gt;"');
});

it.each([WEB_PAGE_PATHS.terms, WEB_PAGE_PATHS.privacy])('names the support address on %s', async (url) => {
  expect((await server.app.inject({ url })).body).toContain('help@example.com');
});
