import { defineConfig } from 'vitest/config';

const setupFiles = ['packages/domain/test/configure-fast-check.ts'];

export default defineConfig({
  test: {
    projects: [
      {
        test: {
          name: 'domain',
          include: ['packages/**/*.test.ts'],
          setupFiles,
          isolate: false,
          testTimeout: 30_000,
        },
      },
      {
        test: {
          name: 'server',
          include: ['{apps/server,dev/server,integration}/**/*.test.ts'],
          setupFiles,
          isolate: false,
          testTimeout: 60_000,
          expect: { poll: { timeout: 20_000 } },
          hookTimeout: 60_000,
        },
      },
    ],
  },
});
