import { deletionStatusEndpoint, exportDataEndpoint, WEB_PAGE_PATHS } from '@golf/domain/account';
import { DOCUMENT_TYPES } from '@golf/domain/api';
import { createRound } from '@golf/domain/rounds';
import { buildRoundArgs } from '@golf/domain/test/builders';
import { afterAll, beforeAll, expect, it } from 'vitest';

import { createTestMember, expireMembership } from '../../test/test-account.ts';
import { startTestServer } from '../../test/test-server.ts';

let server;

beforeAll(async () => {
  server = await startTestServer();
});
afterAll(() => server.stop());

async function createMemberWithRound() {
  const member = await createTestMember(server);
  await member.applyMutation(createRound, buildRoundArgs(member.userId));
  return member;
}

async function exportRecords(account) {
  const response = await server.callEndpoint(exportDataEndpoint, { format: 'json' }, account);
  return JSON.parse(response.json().content).records;
}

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

it('exports every document type', async () => {
  const records = await exportRecords(await createTestMember(server));

  expect(Object.keys(records)).toEqual(DOCUMENT_TYPES.map(({ name }) => name));
});

it('exports no record of another account', async () => {
  await createMemberWithRound();

  expect((await exportRecords(await createTestMember(server))).round).toEqual([]);
});

it('exports after a lapse', async () => {
  const member = await createMemberWithRound();
  await expireMembership(server, member);

  expect((await exportRecords(member)).round).toMatchObject([{ course: { name: 'Pine Hollow' } }]);
});

it('refuses an export without a session', async () => {
  expect((await server.callEndpoint(exportDataEndpoint, { format: 'json' })).statusCode).toBe(401);
});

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
