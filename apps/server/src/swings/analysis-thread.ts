// The entry point of the worker thread that `analyzeSwingInThread` starts.
import { parentPort, workerData } from 'node:worker_threads';

import type { ThreadMessage } from './analyze-in-thread.ts';
import { analyzeSwing } from './analyze-swing.ts';
import { loadPoseModels } from './pose/models.ts';
import type { SwingRequest } from './swing-analyzer.ts';

function sendMessage(message: ThreadMessage): void {
  parentPort?.postMessage(message);
}

const request: SwingRequest = { ...workerData, onStage: (stage) => sendMessage({ stage }) };
sendMessage({ outcome: await analyzeSwing(request, loadPoseModels) });
