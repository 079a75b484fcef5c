import {
  addFriendEndpoint,
  deleteFriendship,
  friendCodeEndpoint,
  friendshipType,
  getFriend,
} from '@golf/domain/friends';
import { updateProfile } from '@golf/domain/profile';
import { afterAll, expect, it } from 'vitest';

import { createTestMember } from '../../test/test-account.ts';
import { createTestFriend } from '../../test/test-friends.ts';
import { startTestServer } from '../../test/test-server.ts';
import { pullChanges } from '../sync/pull.ts';

const server = await startTestServer();
afterAll(server.stop);

async function getCode(account, shouldReplace = false) {
  return (await server.callEndpoint(friendCodeEndpoint, { shouldReplace }, account)).json().code;
}

function addFriend(account, code) {
  return server.callEndpoint(addFriendEndpoint, { code }, account);
}

async function listFriends(account) {
  return (await account.listDocuments(friendshipType)).map((friendship) =>
    getFriend(friendship, account.userId),
  );
}

async function createMembers() {
  return [
    await createTestMember(server, { displayName: 'Ann' }),
    await createTestMember(server, { displayName: 'Bob' }),
  ];
}

it('shows the owner of a code only the name of the golfer who used it', async () => {
  const [ann, bob] = await createMembers();

  await addFriend(ann, await getCode(bob));

  expect(await listFriends(bob)).toEqual([{ userId: ann.userId, name: 'Ann' }]);
});

it('keeps one friendship when both add each other at once', async () => {
  const [ann, bob] = await createMembers();
  const [annCode, bobCode] = [await getCode(ann), await getCode(bob)];

  await Promise.all([addFriend(ann, bobCode), addFriend(bob, annCode)]);

  expect(await listFriends(ann)).toHaveLength(1);
});

it('returns the same code until it is replaced', async () => {
  const member = await createTestMember(server);

  expect(await getCode(member)).toBe(await getCode(member));
});

it('refuses a replaced code', async () => {
  const [ann, bob] = await createMembers();
  const oldCode = await getCode(bob);
  await getCode(bob, true);

  expect((await addFriend(ann, oldCode)).statusCode).toBe(404);
});

it('refuses the caller’s own code', async () => {
  const member = await createTestMember(server);

  expect((await addFriend(member, await getCode(member))).json().code).toBe('ownCode');
});

it('limits attempts to 30 an hour', async () => {
  const member = await createTestMember(server);
  for (let attemptCount = 0; attemptCount < 30; attemptCount += 1) await addFriend(member, '00000000');

  expect((await addFriend(member, '00000000')).statusCode).toBe(429);
});

it('removes a friendship for both', async () => {
  const member = await createTestMember(server);
  const friend = await createTestFriend(server, member, 'Bob');
  const [{ id }] = await member.listDocuments(friendshipType);

  await member.applyMutation(deleteFriendship, { id });

  expect(await listFriends(friend)).toEqual([]);
});

it('sends a changed name to a friend’s phone', async () => {
  const member = await createTestMember(server);
  const friend = await createTestFriend(server, member, 'Bob');
  const checkpoint = await pullChanges(server, member.userId, { cursor: 0, syncEpoch: null });

  await friend.applyMutation(updateProfile, { displayName: 'Robert' });

  const { changes } = await pullChanges(server, member.userId, checkpoint);
  expect(changes.map(({ document }) => getFriend(document, member.userId).name)).toEqual(['Robert']);
});
