import { randomUUID } from 'node:crypto';

import { pullEndpoint, pushEndpoint, type PullPage } from '@golf/domain/api';
import type { RejectionCode } from '@golf/domain/sync';
import { createTestMember } from '@golf/server/test/test-account';

import { openApp, tapButton } from '../../support/device.ts';
import { startRound } from '../../support/rounds.ts';
import type { SceneContext, Scenes } from '../scene.ts';

const SERVER_ERROR = { status: 500, json: { code: 'serverError', message: 'Something went wrong.' } };

/** Enters a score in Live Round, which the server rejects with `code` and `message`. */
async function enterRejectedScore(
  { page, server }: SceneContext,
  code: RejectionCode,
  message: string,
): Promise<void> {
  await page.route(`**${pushEndpoint.path}`, (route) => {
    const { mutations } = pushEndpoint.requestSchema.parse(route.request().postDataJSON());
    const results = mutations.map(({ mutationId }) => ({ mutationId, status: 'rejected', code, message }));
    return route.fulfill({ json: { results } });
  });
  const { organizer, roundId } = await startRound(server);
  await openApp(page, organizer, `/rounds/${roundId}`);
  await tapButton(page, 'Increase strokes');
}

export const scenes: Scenes = {
  async 'first-sync--server-error'({ page, server }) {
    await page.route(`**${pullEndpoint.path}`, (route) => route.fulfill(SERVER_ERROR));
    await openApp(page, await createTestMember(server));
    await page.getByText('We couldn’t fetch').waitFor();
  },
  async 'not-synced--sheet'(context) {
    await enterRejectedScore(context, 'forbidden', 'You’re not in this round.');
    await tapButton(context.page, 'Review');
  },
  async 'not-synced--score-conflict'(context) {
    await enterRejectedScore(context, 'conflict', 'Bob entered their own 4 on hole 1, so theirs stands.');
    await context.page.getByRole('button', { name: 'OK', exact: true }).waitFor();
  },
  async 'home--update-needed'({ page, server }) {
    await page.route(
      `**${pullEndpoint.path}`,
      async (route) => {
        const response = await route.fetch();
        const pullPage: PullPage = await response.json();
        pullPage.changes.push({ entityType: 'newerType', entityId: randomUUID(), document: {} });
        await route.fulfill({ response, json: pullPage });
      },
      { times: 1 },
    );
    await openApp(page, await createTestMember(server));
    await page.getByText('need a newer app').waitFor();
  },
};
