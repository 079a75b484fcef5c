import assert from 'node:assert/strict';
import { readFileSync, statSync } from 'node:fs';
import { createRequire } from 'node:module';
import { join } from 'node:path';

import { z } from 'zod';

import { ROOT_DIRECTORY, runExpo } from '../../dev/server/expo-process.ts';
import { findCyclicReexports, type SourceFile } from './import-cycles.ts';

const { isAcyclicSource } = createRequire(import.meta.url)('../../apps/mobile/acyclic-sources.js');

const MAX_BUNDLE_BYTES = 8_000_000;

/** React Native ships no Hermes compiler for Linux on Arm. */
const HAS_HERMES_COMPILER = !(process.platform === 'linux' && process.arch === 'arm64');

const metadataSchema = z.object({ fileMetadata: z.record(z.string(), z.object({ bundle: z.string() })) });
const sourceMapSchema = z.object({
  sources: z.array(z.string()),
  sourcesContent: z.array(z.string().nullable()),
});

interface Bundle {
  platform: string;
  byteCount: number;
  /** The bundled files of this repository. */
  sourcePaths: string[];
  /** The bundled scripts that Babel compiles with `constantReexports`. */
  acyclicFiles: SourceFile[];
}

function readJson(filePath: string): unknown {
  return JSON.parse(readFileSync(filePath, 'utf8'));
}

async function exportBundles(projectDirectory: string, platforms: string[]): Promise<Bundle[]> {
  const args = ['export', ...platforms.flatMap((platform) => ['--platform', platform]), '--source-maps'];
  await runExpo(projectDirectory, HAS_HERMES_COMPILER ? args : [...args, '--no-bytecode'], {
    EXPO_PUBLIC_SERVER_URL: process.env.EXPO_PUBLIC_SERVER_URL ?? 'https://api.example.com',
  });

  const outputDirectory = join(ROOT_DIRECTORY, projectDirectory, 'dist');
  const { fileMetadata } = metadataSchema.parse(readJson(join(outputDirectory, 'metadata.json')));
  return platforms.map((platform) => {
    const metadata = fileMetadata[platform];
    assert.ok(metadata, `${projectDirectory} exported no ${platform} bundle`);
    const bundlePath = join(outputDirectory, metadata.bundle);
    const { sources, sourcesContent } = sourceMapSchema.parse(readJson(`${bundlePath}.map`));
    const sourcePaths = sources
      .filter((path) => !path.includes('node_modules'))
      .map((path) => path.replace(ROOT_DIRECTORY, ''));
    const acyclicFiles = sources
      .map((path, index) => ({ path, content: sourcesContent[index] ?? '' }))
      .filter(({ path }) => /\.m?[jt]sx?$/.test(path) && isAcyclicSource(path));
    return { platform, byteCount: statSync(bundlePath).size, sourcePaths, acyclicFiles };
  });
}

function isDevelopmentFile(path: string): boolean {
  return /(^|\/)(dev|test|e2e)\/|\.test\./.test(path);
}

/** Exports the production app, and asserts that each bundle has the real adapters, no development code, no cyclic re-export and a size within the limit. */
export async function checkProductionBundles(): Promise<void> {
  const bundles = await exportBundles('apps/mobile', ['ios', 'android']);
  const bundleFormat = HAS_HERMES_COMPILER ? 'Hermes bytecode' : 'JavaScript';
  for (const { platform, byteCount } of bundles)
    console.log(`${platform}: ${(byteCount / 1e6).toFixed(2)} MB of ${bundleFormat}`);

  for (const { platform, byteCount, sourcePaths, acyclicFiles } of bundles) {
    assert.deepEqual(sourcePaths.filter(isDevelopmentFile), []);
    assert.deepEqual({ cyclicReexports: findCyclicReexports(acyclicFiles) }, { cyclicReexports: [] });
    assert.ok(
      sourcePaths.some((path) => path.endsWith('adapters/native-services.ts')),
      `the ${platform} bundle lacks the native adapters`,
    );
    assert.ok(
      byteCount < MAX_BUNDLE_BYTES,
      `the ${platform} bundle must be under ${MAX_BUNDLE_BYTES} bytes, received ${byteCount}`,
    );
  }
}

/** Exports `dev/phone`. Finding its fakes also proves that `isDevelopmentFile` recognizes the source map's paths. */
export async function checkDevelopmentBundle(): Promise<void> {
  for (const { platform, sourcePaths } of await exportBundles('dev/phone', ['ios'])) {
    assert.ok(sourcePaths.some(isDevelopmentFile), 'the dev/phone bundle lacks the development fakes');
    console.log(`dev/phone: bundles for ${platform}`);
  }
}
