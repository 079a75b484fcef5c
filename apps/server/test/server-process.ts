import { spawn } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { join } from 'node:path';
import { createInterface } from 'node:readline';

import { pickBy } from 'es-toolkit';

import packageJson from '../../../package.json' with { type: 'json' };
import { startSmtpInbox } from './smtp-inbox.ts';
import { getMediaDirectory } from './test-dependencies.ts';

/** Only what ffmpeg and the database driver need, so that no outside service is configured. */
const INHERITED_VARIABLES = pickBy(process.env, (_value, name) =>
  /^(PATH|HOME|USER|PG.+)$/.test(String(name)),
);
const SECRET_KEY = randomBytes(32).toString('hex');

interface ServerProcess {
  processId: number;
  /** Sends SIGKILL, and resolves when the process has exited. */
  kill(): Promise<void>;
}

export interface ApiProcess extends ServerProcess {
  url: string;
}

/** Runs the command of the npm script `scriptName`, and resolves at its first log line that contains `readyText`. */
async function startProcess(
  scriptName: 'start' | 'start:worker',
  databaseUrl: string,
  readyText: string,
): Promise<ServerProcess & { readyLine: string }> {
  const inbox = await startSmtpInbox();
  const nodeArgs = packageJson.scripts[scriptName].split(' ').slice(1);
  const child = spawn(process.execPath, nodeArgs, {
    cwd: join(import.meta.dirname, '../../..'),
    stdio: ['ignore', 'pipe', 'inherit'],
    env: {
      ...INHERITED_VARIABLES,
      DATABASE_URL: databaseUrl,
      PORT: '0',
      SECRET_KEY,
      SMTP_URL: inbox.url,
      MAIL_FROM: 'coach@example.com',
      MEDIA_DIRECTORY: getMediaDirectory(databaseUrl),
      REQUESTS_PER_MINUTE: '1000000',
    },
  });
  const killChild = (): boolean => child.kill('SIGKILL');
  process.once('exit', killChild);
  const exit = once(child, 'exit').then(inbox.stop);

  async function killProcess(): Promise<void> {
    process.off('exit', killChild);
    killChild();
    await exit;
  }

  const readyLine = await findLine(child.stdout, readyText);
  if (readyLine === null || child.pid === undefined)
    throw new Error(`${scriptName} exited before it logged "${readyText}"`);
  child.stdout.resume();
  return { processId: child.pid, readyLine, kill: killProcess };
}

async function findLine(input: NodeJS.ReadableStream, text: string): Promise<string | null> {
  using lines = createInterface(input);
  for await (const line of lines) if (line.includes(text)) return line;
  return null;
}

/** Starts the production API on a free loopback port. */
export async function startApiProcess(databaseUrl: string): Promise<ApiProcess> {
  const apiProcess = await startProcess('start', databaseUrl, 'listening at');
  return { ...apiProcess, url: apiProcess.readyLine.replace(/.*listening at ([^"]+).*/, '$1') };
}

export function startWorkerProcess(databaseUrl: string): Promise<ServerProcess> {
  return startProcess('start:worker', databaseUrl, 'worker started');
}
