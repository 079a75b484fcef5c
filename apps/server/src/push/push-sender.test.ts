import { afterEach, expect, it, vi } from 'vitest';

import { createExpoPushSender } from './push-sender.ts';

const content = { title: 'Invite', body: 'Sam invited you.', path: '/invites' };
const unregistered = { status: 'error', message: 'gone', details: { error: 'DeviceNotRegistered' } };
afterEach(() => vi.restoreAllMocks());

/** Answers the real client's requests with `getData(messages)`, without any network access. */
function mockExpoService(getData) {
  return vi
    .spyOn(globalThis, 'fetch')
    .mockImplementation(async (_url, { body }) => Response.json({ data: getData(body) }));
}

it('puts the route in the data of each message', async () => {
  const fetchMock = mockExpoService(() => [{ status: 'ok', id: 'a' }]);

  await createExpoPushSender(undefined).sendPush(['first'], content);

  expect(JSON.parse(fetchMock.mock.calls[0][1].body)).toMatchObject([
    { to: 'first', title: 'Invite', data: { path: '/invites' } },
  ]);
});

it('matches each ticket to its token', async () => {
  mockExpoService(() => [unregistered, { status: 'ok', id: 'b' }]);

  expect(await createExpoPushSender(undefined).sendPush(['first', 'second'], content)).toEqual({
    pushTokensByReceiptId: { b: 'second' },
    unregisteredPushTokens: ['first'],
  });
});

it('finds unregistered tokens in receipts', async () => {
  mockExpoService(() => ({ a: { status: 'ok' }, b: unregistered }));

  expect(
    await createExpoPushSender(undefined).findUnregisteredTokens({ a: 'first', b: 'second', c: 'third' }),
  ).toEqual(['second']);
});
