import { cpSync, mkdirSync, mkdtempSync, rmSync } from 'node:fs';
import { basename, join } from 'node:path';

import { ROOT_DIRECTORY, runExpo } from '../../dev/server/expo-process.ts';
import { checkPermissions } from './permissions.ts';
import { checkWatchTarget } from './watch.ts';

const GENERATED_DIRECTORY_NAMES = ['.expo', 'android', 'Assets.xcassets', 'dist', 'ios', 'node_modules'];

/** Generates the native projects in a temporary copy of the app, and checks them. */
export async function checkNativeProjects(): Promise<void> {
  // The copy is inside the repository, so that its plugins resolve from the root node_modules.
  mkdirSync(join(ROOT_DIRECTORY, '.data'), { recursive: true });
  const copyPath = mkdtempSync(join(ROOT_DIRECTORY, '.data/prebuild-'));
  const projectDirectory = `.data/${basename(copyPath)}`;
  try {
    cpSync(join(ROOT_DIRECTORY, 'apps/mobile'), copyPath, {
      recursive: true,
      filter: (path) => !GENERATED_DIRECTORY_NAMES.includes(basename(path)),
    });
    await runExpo(projectDirectory, ['prebuild', '--no-install'], { CI: '1', EXPO_NO_GIT_STATUS: '1' });
    checkPermissions(projectDirectory);
    checkWatchTarget(copyPath);
  } finally {
    rmSync(copyPath, { recursive: true });
  }
}
