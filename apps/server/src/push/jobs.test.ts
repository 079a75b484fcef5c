import { signOutEndpoint } from '@golf/domain/api';
import { eq } from 'drizzle-orm';
import { afterAll, expect, it, vi } from 'vitest';

import { registerPushToken } from '../../test/register-push-token.ts';
import { createTestAccount } from '../../test/test-account.ts';
import { startTestServer } from '../../test/test-server.ts';
import { enqueuePush } from './enqueue-push.ts';
import { readReceiptsJob, registerPushJobs } from './jobs.ts';
import { pushTokens } from './tables.ts';

const server = await startTestServer();
await registerPushJobs(server);
afterAll(server.stop);

const content = { title: 'Invite', body: 'Sam invited you.', path: '/invites' };

function countRegistrations(pushToken) {
  return server.database.$count(pushTokens, eq(pushTokens.pushToken, pushToken));
}

it('sends a shared phone only the pushes of the account that registered it last', async () => {
  const [firstAccount, secondAccount] = [await createTestAccount(server), await createTestAccount(server)];
  const pushToken = await registerPushToken(server, firstAccount);
  await registerPushToken(server, secondAccount, pushToken);

  await enqueuePush(server.jobQueue, server.database, [firstAccount.userId], {
    ...content,
    title: 'Private',
  });
  await enqueuePush(server.jobQueue, server.database, [secondAccount.userId], content);

  await expect.poll(() => server.pushSender.getSentContents(pushToken)).toEqual([content]);
});

it('removes the token at sign-out', async () => {
  const account = await createTestAccount(server);
  const pushToken = await registerPushToken(server, account);

  await server.callEndpoint(signOutEndpoint, {}, account);

  expect(await countRegistrations(pushToken)).toBe(0);
});

it('removes a token whose receipt reports an unregistered device', async () => {
  const pushToken = await registerPushToken(server, await createTestAccount(server));
  vi.spyOn(server.pushSender, 'findUnregisteredTokens').mockResolvedValueOnce([pushToken]);

  await server.jobQueue.enqueueJob(server.database, readReceiptsJob, { receipt: pushToken });

  await expect.poll(() => countRegistrations(pushToken)).toBe(0);
});
