import { spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { createRequire } from 'node:module';
import { join } from 'node:path';

export const ROOT_DIRECTORY = join(import.meta.dirname, '../..');

const EXPO_CLI_PATH = createRequire(import.meta.url).resolve('expo/bin/cli');

/** Starts the Expo CLI in `projectDirectory`, which is relative to the repository root. */
export function spawnExpo(
  projectDirectory: string,
  args: string[],
  environment: Record<string, string> = {},
): ChildProcess {
  return spawn(process.execPath, [EXPO_CLI_PATH, ...args], {
    cwd: join(ROOT_DIRECTORY, projectDirectory),
    env: {
      ...process.env,
      EXPO_NO_TELEMETRY: '1',
      EXPO_OFFLINE: '1',
      EXPO_NO_TYPESCRIPT_SETUP: '1',
      ...environment,
    },
    stdio: ['ignore', 'ignore', 'inherit'],
  });
}

/** Runs the Expo CLI to completion, and throws when it fails. */
export async function runExpo(
  ...[projectDirectory, args, environment]: Parameters<typeof spawnExpo>
): Promise<void> {
  const [exitCode] = await once(spawnExpo(projectDirectory, args, environment), 'exit');
  if (exitCode !== 0)
    throw new Error(`expo ${args.join(' ')} in ${projectDirectory} exited with code ${exitCode}`);
}
