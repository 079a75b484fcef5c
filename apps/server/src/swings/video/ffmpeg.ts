import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { resolve } from 'node:path';
import type { Readable } from 'node:stream';
import { text } from 'node:stream/consumers';

import { MINUTE_MS } from '@golf/domain/primitives';

const TIMEOUT_MS = 2 * MINUTE_MS;

/** The process ran and reported an error. A missing binary and a timeout throw a plain `Error`. */
export class FfmpegExitError extends Error {}

/** The whitelists exclude playlists and other formats that make ffmpeg open further files or URLs. */
export function getInputArguments(videoPath: string): string[] {
  return [
    '-protocol_whitelist',
    'file',
    '-format_whitelist',
    'mov,matroska',
    '-i',
    `file:${resolve(videoPath)}`,
  ];
}

/** Selects `startMs` to `endMs` of the next input. Output timestamps are relative to `startMs`. */
export function getSeekArguments(startMs: number, endMs: number): string[] {
  return ['-ss', `${startMs}ms`, '-to', `${endMs}ms`];
}

/** Runs `command` without a shell. `readOutput` must consume all of standard output. */
export async function runFfmpeg<Output>(
  command: 'ffmpeg' | 'ffprobe',
  commandArguments: string[],
  readOutput: (stdout: Readable) => Promise<Output>,
): Promise<{ output: Output; log: string }> {
  const child = spawn(command, ['-hide_banner', ...commandArguments], {
    stdio: ['ignore', 'pipe', 'pipe'],
    signal: AbortSignal.timeout(TIMEOUT_MS),
    killSignal: 'SIGKILL',
  });
  const [output, log] = await Promise.all([
    readOutput(child.stdout),
    text(child.stderr),
    once(child, 'close'),
  ]);
  if (child.signalCode) throw new Error(`${command} was terminated by ${child.signalCode}`);
  if (child.exitCode !== 0)
    throw new FfmpegExitError(`${command} exited with code ${child.exitCode}: ${log.slice(-500)}`);
  return { output, log };
}

/** Converts HLG or PQ video to BT.709. It is slow, so apply it after scaling down. */
export const TONE_MAP_FILTERS = [
  'zscale=transfer=linear:npl=203',
  'format=gbrpf32le',
  'zscale=primaries=bt709',
  'tonemap=mobius:desat=0',
  'zscale=transfer=bt709:matrix=bt709:range=tv',
  'format=yuv420p',
];
