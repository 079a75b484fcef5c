import { buildServer } from './build-server.ts';
import { getClassifier } from './coach/language/classifier.ts';
import { parseConfig } from './config.ts';
import { closeDependencies, openDependencies } from './dependencies.ts';
import { waitForShutdownSignal } from './shutdown.ts';

const config = parseConfig(process.env);
const dependencies = await openDependencies(config);
const app = await buildServer(dependencies);
// Building the coach's search index blocks the event loop, so it precedes the first request.
getClassifier();
await app.listen({ host: config.HOST, port: config.PORT });

await waitForShutdownSignal();
await app.close();
await closeDependencies(dependencies);
