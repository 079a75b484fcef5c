import { readdir } from 'node:fs/promises';
import { join } from 'node:path';
import { parseArgs } from 'node:util';

import { AxeBuilder } from '@axe-core/playwright';
import { chromium, type Page } from '@playwright/test';
import { once } from 'es-toolkit';
import { z } from 'zod';

import { seedDemoGolfer } from '../../dev/server/seed/demo-golfer.ts';
import { getLaunchOptions, PHONE_OPTIONS } from '../support/device.ts';
import exportPreview from '../support/export-preview.ts';
import { startPreviewServer } from '../support/preview-server.ts';
import type { Scenes } from './scene.ts';
import { applyTextScale } from './text-scale.ts';

const DEVICES = {
  small: { viewport: { width: 360, height: 640 }, insets: { top: 24, bottom: 0 } },
  regular: { viewport: PHONE_OPTIONS.viewport, insets: { top: 54, bottom: 30 } },
  large: { viewport: { width: 430, height: 932 }, insets: { top: 59, bottom: 34 } },
};
/** Longer than a sheet's fade. */
const TRANSITION_MS = 400;
const LARGE_TEXT_SCALE = 1.5;

const { values: options } = parseArgs({
  options: {
    output: { type: 'string', default: '.data/screenshots' },
    only: { type: 'string', default: '' },
    device: { type: 'string', default: 'regular' },
    themes: { type: 'string', default: 'light,dark' },
    'large-text': { type: 'boolean', default: false },
    accessibility: { type: 'boolean', default: false },
  },
});
const device = DEVICES[z.enum(['small', 'regular', 'large']).parse(options.device)];
const themes = z.array(z.enum(['light', 'dark'])).parse(options.themes.split(','));

async function loadScenes(): Promise<Scenes> {
  const scenes: Scenes = {};
  for (const fileName of await readdir(join(import.meta.dirname, 'scenes')))
    Object.assign(scenes, (await import(`./scenes/${fileName}`)).scenes);
  return scenes;
}

function reportFailure(sceneName: string, message: string): void {
  console.error(`FAILED ${sceneName}: ${message}`);
  process.exitCode = 1;
}

async function scanAccessibility(page: Page, imageName: string): Promise<void> {
  // The two disabled rules concern the Tab key of a browser, which a phone's screen reader does not use.
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .withTags(['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa'])
    .disableRules(['scrollable-region-focusable', 'aria-hidden-focus'])
    .analyze();
  for (const { id, nodes } of violations.filter(
    ({ impact }) => impact === 'serious' || impact === 'critical',
  )) {
    reportFailure(
      imageName,
      `${id} on ${nodes.length} elements, first ${nodes[0]?.html.replace(/ (class|style)="[^"]*"/g, '')}`,
    );
  }
}

async function captureImage(page: Page, imageName: string, theme: 'light' | 'dark'): Promise<void> {
  await page.emulateMedia({ colorScheme: theme });
  await page.waitForTimeout(TRANSITION_MS / 2);
  await page.screenshot({ path: join(options.output, `${imageName}--${theme}.png`) });
}

async function captureScene(page: Page, sceneName: string): Promise<void> {
  await page.locator('#root [role], main').first().waitFor({ state: 'attached' });
  if (!sceneName.startsWith('first-sync'))
    await page.getByText('Fetching your game').waitFor({ state: 'hidden' });
  const devTools = await page.context().newCDPSession(page);
  await devTools.send('Emulation.setSafeAreaInsetsOverride', { insets: device.insets });
  await page.waitForTimeout(TRANSITION_MS);
  for (const theme of themes) {
    await captureImage(page, sceneName, theme);
    if (options.accessibility) await scanAccessibility(page, `${sceneName}--${theme}`);
  }
  if (!options['large-text']) return;
  await applyTextScale(page, LARGE_TEXT_SCALE);
  for (const theme of themes) await captureImage(page, join('large-text', sceneName), theme);
}

const selectedScenes = Object.entries(await loadScenes()).filter(([sceneName]) =>
  new RegExp(options.only).test(sceneName),
);
await exportPreview();
const server = await startPreviewServer();
const browser = await chromium.launch(getLaunchOptions());
const getDemoGolfer = once(() => seedDemoGolfer(server));

for (const [sceneName, prepareScene] of selectedScenes) {
  const context = await browser.newContext({
    ...PHONE_OPTIONS,
    viewport: device.viewport,
    deviceScaleFactor: 2,
    baseURL: server.url,
  });
  context.setDefaultTimeout(20_000);
  const page = await context.newPage();
  // Chromium only logs an invalid SVG attribute, such as a path with NaN. The native parsers throw.
  page.on('console', (message) => {
    if (/^Error: <\w+> attribute/.test(message.text())) reportFailure(sceneName, message.text());
  });
  page.on('pageerror', (error) => reportFailure(sceneName, String(error.stack).slice(0, 600)));
  try {
    await prepareScene({ page, server, getDemoGolfer });
    await captureScene(page, sceneName);
  } catch (error) {
    reportFailure(sceneName, String(error));
    await page.screenshot({ path: join(options.output, `${sceneName}--failed.png`) });
  }
  await context.close();
}

await browser.close();
await server.stop();
console.log(`Captured ${selectedScenes.length} scenes in ${options.output}`);
