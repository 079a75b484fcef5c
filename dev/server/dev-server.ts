import cors from '@fastify/cors';
import { devSessionEndpoint } from '@golf/dev-fakes/dev-endpoints.ts';
import { disabledAnalytics } from '@golf/domain/analytics';
import { createAuthenticator } from '@golf/server/src/auth/authenticator';
import { createSession } from '@golf/server/src/auth/sessions';
import { buildServer } from '@golf/server/src/build-server';
import { createCoachModel } from '@golf/server/src/coach/coach-model';
import type { RouteContext, ServerDependencies } from '@golf/server/src/context';
import { openDatabase } from '@golf/server/src/database/database';
import { closeDependencies } from '@golf/server/src/dependencies';
import { addEndpoint } from '@golf/server/src/http/endpoints';
import { openJobQueue } from '@golf/server/src/jobs/job-queue';
import { createLogger } from '@golf/server/src/logger';
import { createDiskMediaStore } from '@golf/server/src/media/media-store';
import { createJobContext } from '@golf/server/src/repositories';
import { startWorker } from '@golf/server/src/start-worker';
import { analyzeSwingInThread } from '@golf/server/src/swings/analyze-in-thread';
import { climateWeatherSource } from '@golf/server/src/weather/weather-source';
import { createFakePushSender } from '@golf/server/test/fake-push-sender';
import { fakeTranscriber } from '@golf/server/test/fake-coach-model';
import { REVIEWER_EMAIL } from '@golf/server/test/course-submissions';
import type { FastifyInstance } from 'fastify';

import { registerDevPurchaseRoute } from './dev-purchase-route.ts';

export interface DevServer extends RouteContext {
  app: FastifyInstance;
  stop(): Promise<void>;
}

interface DevServerOptions {
  databaseUrl: string;
  /** Holds uploaded files. */
  dataDirectory: string;
}

async function openDevDependencies({
  databaseUrl,
  dataDirectory,
}: DevServerOptions): Promise<ServerDependencies> {
  const logger = createLogger('error', process.stderr);
  return {
    settings: {
      secretKey: 'development-secret-key',
      supportEmail: 'help@example.com',
      trustedProxies: 'loopback',
      requestsPerMinute: 1_000_000,
      staffEmails: [REVIEWER_EMAIL],
    },
    clock: { getNow: () => new Date() },
    logger,
    analytics: disabledAnalytics,
    coachModel: createCoachModel(
      { languageCoach: null, transcriber: fakeTranscriber },
      analyzeSwingInThread,
      logger,
    ),
    database: await openDatabase(databaseUrl, logger),
    jobQueue: await openJobQueue(databaseUrl, logger),
    mailer: { sendMail: async ({ to, subject }) => console.log(`Mail to ${to}: ${subject}`) },
    mediaStore: createDiskMediaStore(dataDirectory),
    purchaseVerifiers: {},
    pushSender: createFakePushSender(),
    weatherSource: climateWeatherSource,
  };
}

/** Builds the production server and starts its worker, with stand-ins for outside services. It does not listen yet. */
export async function buildDevServer(options: DevServerOptions): Promise<DevServer> {
  const dependencies = await openDevDependencies(options);
  const context: RouteContext = {
    ...createJobContext(dependencies),
    authenticator: createAuthenticator(dependencies),
  };
  const app = await buildServer(dependencies);
  await app.register(cors, {
    origin: /^http:\/\/(localhost|127\.0\.0\.1):\d+$/,
    methods: ['GET', 'POST', 'PUT'],
  });
  addEndpoint(app, devSessionEndpoint, ({ email }) =>
    createSession(context.database, email, context.clock.getNow()),
  );
  registerDevPurchaseRoute(app, context);
  await startWorker(dependencies);
  return {
    ...context,
    app,
    async stop() {
      await app.close();
      await closeDependencies(dependencies);
    },
  };
}
