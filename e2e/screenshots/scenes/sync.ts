import { randomUUID } from 'node:crypto';

import { pullEndpoint, type PullPage } from '@golf/domain/api';
import { createTestMember } from '@golf/server/test/test-account';

import { openApp } from '../../support/device.ts';
import type { Scenes } from '../scene.ts';

export const scenes: Scenes = {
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
