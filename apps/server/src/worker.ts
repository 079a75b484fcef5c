import { parseConfig } from './config.ts';
import { closeDependencies, openDependencies } from './dependencies.ts';
import { waitForShutdownSignal } from './shutdown.ts';
import { startWorker } from './start-worker.ts';

const dependencies = await openDependencies(parseConfig(process.env));
await startWorker(dependencies);
dependencies.logger.info('worker started');

await waitForShutdownSignal();
await closeDependencies(dependencies);
