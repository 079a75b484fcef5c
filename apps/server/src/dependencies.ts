import { createAnalytics } from './analytics/analytics.ts';
import { createCoachModel } from './coach/coach-model.ts';
import { createCoachProviders } from './coach/providers/provider-config.ts';
import type { Config } from './config.ts';
import type { ServerDependencies } from './context.ts';
import { openDatabase } from './database/database.ts';
import { openJobQueue } from './jobs/job-queue.ts';
import { createLogger } from './logger.ts';
import { createSmtpMailer } from './mail/mailer.ts';
import { createDiskMediaStore } from './media/media-store.ts';
import { createPurchaseVerifiers } from './membership/store-config.ts';
import { createExpoPushSender } from './push/push-sender.ts';
import { analyzeSwingInThread } from './swings/analyze-in-thread.ts';
import { climateWeatherSource } from './weather/weather-source.ts';

/** Opens the production dependencies that `config` describes. */
export async function openDependencies(config: Config): Promise<ServerDependencies> {
  const analytics = createAnalytics(config);
  const logger = createLogger(config.LOG_LEVEL, process.stdout, analytics.captureException);
  return {
    settings: {
      secretKey: config.SECRET_KEY,
      supportEmail: config.SUPPORT_EMAIL ?? config.MAIL_FROM,
      trustedProxies: config.TRUSTED_PROXIES,
      requestsPerMinute: config.REQUESTS_PER_MINUTE,
      staffEmails: config.STAFF_EMAILS,
    },
    clock: { getNow: () => new Date() },
    logger,
    analytics,
    coachModel: createCoachModel(createCoachProviders(config), analyzeSwingInThread, logger),
    database: await openDatabase(config.DATABASE_URL, logger),
    jobQueue: await openJobQueue(config.DATABASE_URL, logger),
    mailer: createSmtpMailer(config.SMTP_URL, config.MAIL_FROM),
    mediaStore: createDiskMediaStore(config.MEDIA_DIRECTORY),
    purchaseVerifiers: createPurchaseVerifiers(config),
    pushSender: createExpoPushSender(config.EXPO_ACCESS_TOKEN),
    weatherSource: climateWeatherSource,
  };
}

/** Waits for running jobs, then closes every connection. */
export async function closeDependencies(dependencies: ServerDependencies): Promise<void> {
  await dependencies.jobQueue.stop();
  await dependencies.database.$client.end();
  await dependencies.analytics.stop();
}
