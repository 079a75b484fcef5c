import { join } from 'node:path';

import { chromium } from '@playwright/test';
import { range } from 'es-toolkit';

import { ROOT_DIRECTORY } from '../dev/server/expo-process.ts';
import { getLaunchOptions } from '../e2e/support/device.ts';

// Usage: node scripts/draw-app-icons.ts
// Renders apps/mobile/assets from the shapes below, on a 100-unit canvas whose origin is its center.

const INK = '#10231A';
const LIME = '#C9F158';

const CAP_PATH = 'M-20-6.5a20 17.5 0 0 1 40 0z M-18.6-9.6H27a2.4 2.4 0 0 1 0 4.8H-18.6a2.4 2.4 0 0 1 0-4.8z';
const DIMPLE_CENTERS = [
  [-15.5, 3],
  [-13.5, 8.6],
  [-9.6, 13.4],
  [15.5, 3],
  [13.5, 8.6],
  [9.6, 13.4],
  [-3.4, 16.6],
  [3.4, 16.6],
];

function drawFace(color: string): string {
  return `<path d="M-10 2q3.2-4.6 6.4 0M3.6 2q3.2-4.6 6.4 0" fill="none" stroke="${color}" stroke-width="2.3" stroke-linecap="round"/>
    <path d="M-5.6 7h11.2a5.6 5.6 0 0 1-11.2 0z" fill="${color}" stroke="${color}" stroke-linejoin="round"/>`;
}

/** The coach: a golf ball in a cap. */
function drawCoach(scale: number): string {
  const dimples = DIMPLE_CENTERS.map(([x, y]) => `<circle cx="${x}" cy="${y}" r="1.3" fill="#D5DBCF"/>`);
  return `<g transform="scale(${scale}) translate(-1.5 2) rotate(-8)">
    <circle r="20" fill="#FFFFFF"/>${dimples.join('')}${drawFace(INK)}
    <path d="M-19.4-5h38.8l.4 1.8h-39.6z" fill="#D5DBCF"/>
    <path d="${CAP_PATH}" fill="${LIME}"/>
    <path d="M-1.6-11.5v-9l6.4 2.5-6.4 2.5" fill="#14532D" stroke="#14532D" stroke-width="1.2" stroke-linecap="round" stroke-linejoin="round"/>
  </g>`;
}

/** Android tints this shape, and reads only its alpha channel. */
function drawSilhouette(scale: number): string {
  return `<mask id="coach"><g transform="scale(${scale}) translate(-1.5 2) rotate(-8)">
    <circle r="20" fill="white"/>${drawFace('black')}
    <path d="M-21-5h42v2.2h-42z" fill="black"/><path d="${CAP_PATH}" fill="white"/>
  </g></mask><rect x="-50" y="-50" width="100" height="100" fill="white" mask="url(#coach)"/>`;
}

/** A deep green ground with the contour lines of a putting green. */
function drawBackground(): string {
  const contours = range(1, 14).map(
    (ringNumber) =>
      `<ellipse rx="${ringNumber * 10}" ry="${ringNumber * 7.6}" transform="translate(30 -34) rotate(${ringNumber * -3})"/>`,
  );
  return `<rect x="-50" y="-50" width="100" height="100" fill="#0D3323"/>
    <g fill="none" stroke="${LIME}" stroke-opacity="0.16" stroke-width="0.45">${contours.join('')}</g>`;
}

// An adaptive icon shows only the central 61% for certain, and Android crops a splash image to a circle.
const IMAGES = [
  { fileName: 'icon.png', size: 1024, shapes: drawBackground() + drawCoach(1.5) },
  { fileName: 'adaptive-background.png', size: 1024, shapes: drawBackground() },
  { fileName: 'adaptive-foreground.png', size: 1024, shapes: drawCoach(1) },
  { fileName: 'adaptive-monochrome.png', size: 1024, shapes: drawSilhouette(1) },
  { fileName: 'splash.png', size: 1024, shapes: drawCoach(1.65) },
  { fileName: 'notification-icon.png', size: 96, shapes: drawSilhouette(1.8) },
];

const browser = await chromium.launch(getLaunchOptions());
for (const { fileName, size, shapes } of IMAGES) {
  const page = await browser.newPage({ viewport: { width: size, height: size } });
  await page.setContent(
    `<body style="margin:0"><svg style="display:block" viewBox="-50 -50 100 100">${shapes}</svg>`,
  );
  await page.screenshot({ path: join(ROOT_DIRECTORY, 'apps/mobile/assets', fileName), omitBackground: true });
}
await browser.close();
