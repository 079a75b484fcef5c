import { test as baseTest, expect, type Page } from '@playwright/test';

import { startPreviewServer, type PreviewServer } from './preview-server.ts';

/** Each worker has its own `server` and database. `page` and `secondPage` are two separate phones. */
export const test = baseTest.extend<{ secondPage: Page }, { server: PreviewServer }>({
  server: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's dependencies from this pattern.
    async ({}, provideFixture) => {
      const server = await startPreviewServer();
      await provideFixture(server);
      await server.stop();
    },
    { scope: 'worker' },
  ],
  baseURL: ({ server }, provideFixture) => provideFixture(server.url),
  async page({ page }, provideFixture) {
    const uncaughtErrors: Error[] = [];
    page.on('pageerror', (error) => uncaughtErrors.push(error));
    await provideFixture(page);
    expect(uncaughtErrors).toEqual([]);
  },
  async secondPage({ browser }, provideFixture) {
    const context = await browser.newContext();
    await provideFixture(await context.newPage());
    await context.close();
  },
});

export { expect };
