import { on } from 'node:events';
import { Worker } from 'node:worker_threads';

import { MINUTE_MS } from '@golf/domain/primitives';
import type { AnalysisStage } from '@golf/domain/swings';

import type { SwingOutcome, SwingRequest } from './swing-analyzer.ts';

export type ThreadMessage = { stage: AnalysisStage } | { outcome: SwingOutcome };

export const ANALYSIS_TIMEOUT_MS = 4 * MINUTE_MS;

/** The production `SwingAnalyzer`. Inference blocks its thread, and ending the thread frees the models' memory. */
export async function analyzeSwingInThread({ onStage, ...workerData }: SwingRequest): Promise<SwingOutcome> {
  const thread = new Worker(new URL('./analysis-thread.ts', import.meta.url), { workerData, stderr: true });
  // LiteRT writes about 60 lines of diagnostics at each start. A failure arrives as an `error` event instead.
  thread.stderr.resume();
  try {
    const signal = AbortSignal.timeout(ANALYSIS_TIMEOUT_MS);
    for await (const eventArguments of on(thread, 'message', { signal, close: ['exit'] })) {
      const message: ThreadMessage = eventArguments[0];
      if ('outcome' in message) return message.outcome;
      onStage(message.stage);
    }
    throw new Error('the analysis thread exited without an outcome');
  } finally {
    await thread.terminate();
  }
}
