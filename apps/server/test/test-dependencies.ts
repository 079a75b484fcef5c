import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { disabledAnalytics } from '@golf/domain/analytics';
import { createFakeClock } from '@golf/domain/test/fake-clock';

import type { ServerDependencies } from '../src/context.ts';
import { openDatabase } from '../src/database/database.ts';
import { openJobQueue } from '../src/jobs/job-queue.ts';
import { createLogger } from '../src/logger.ts';
import { createDiskMediaStore } from '../src/media/media-store.ts';
import { createFakeCoachModel } from './fake-coach-model.ts';
import { REVIEWER_EMAIL } from './course-submissions.ts';
import { createFakeMailer } from './fake-mailer.ts';
import { createFakePushSender } from './fake-push-sender.ts';
import { fakeWeatherSource } from './fake-weather-source.ts';

/** Instances on one database share a media directory, as they do in production. */
export function getMediaDirectory(databaseUrl: string): string {
  return join(tmpdir(), new URL(databaseUrl).pathname);
}

/** Opens the real database and job queue at `databaseUrl`, with a fake for each outside service. */
export async function openTestDependencies(databaseUrl: string) {
  const logLines: string[] = [];
  const logger = createLogger('info', { write: (line) => logLines.push(line) });
  const dependencies = {
    settings: {
      secretKey: 'test-secret-key',
      supportEmail: 'help@example.com',
      trustedProxies: 'loopback',
      requestsPerMinute: 1_000_000,
      staffEmails: [REVIEWER_EMAIL],
    },
    clock: createFakeClock(),
    logger,
    analytics: disabledAnalytics,
    coachModel: createFakeCoachModel(logger),
    database: await openDatabase(databaseUrl, logger),
    jobQueue: await openJobQueue(databaseUrl, logger),
    mailer: createFakeMailer(),
    mediaStore: createDiskMediaStore(getMediaDirectory(databaseUrl)),
    purchaseVerifiers: {},
    pushSender: createFakePushSender(),
    weatherSource: fakeWeatherSource,
  } satisfies ServerDependencies;
  return { ...dependencies, logLines };
}

export type TestDependencies = Awaited<ReturnType<typeof openTestDependencies>>;
