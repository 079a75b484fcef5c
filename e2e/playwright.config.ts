import { defineConfig } from '@playwright/test';

import { getLaunchOptions, PHONE_OPTIONS } from './support/device.ts';

export default defineConfig({
  testMatch: '*.spec.ts',
  globalSetup: './support/export-preview.ts',
  workers: Number(process.env.E2E_WORKERS ?? 2),
  timeout: 180_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: {
    ...PHONE_OPTIONS,
    contextOptions: PHONE_OPTIONS,
    launchOptions: getLaunchOptions(),
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
  },
});
