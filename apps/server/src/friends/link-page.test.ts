import { createFriendLink } from '@golf/domain/friends';
import Fastify from 'fastify';
import { expect, it } from 'vitest';

import { registerFriendLinkPage } from './link-page.ts';

const app = Fastify();
registerFriendLinkPage(app);

function openLink(code) {
  return app.inject(createFriendLink('', code));
}

it('shows the code of the link', async () => {
  expect((await openLink('K7M1Q0X4')).body).toContain('K7M1-Q0X4');
});

it('links to the Friends screen of the app', async () => {
  expect((await openLink('K7M1Q0X4')).body).toContain('href="golfimprovement://friends?code=K7M1Q0X4"');
});

it.each(['', 'K7M1', 'K7M1Q0X4&code=K7M1Q0X4'])('reports the malformed code %j', async (code) => {
  expect(await openLink(code)).toMatchObject({
    statusCode: 400,
    body: expect.stringContaining('This link is incomplete'),
  });
});

it('does not echo a malformed code', async () => {
  expect((await openLink('<marquee>')).body).not.toContain('marquee');
});
