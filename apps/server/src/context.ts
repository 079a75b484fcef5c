import type { Clock } from '@golf/domain/primitives';
import type { Logger } from 'pino';

import type { Analytics } from './analytics/analytics.ts';
import type { Authenticator } from './auth/authenticator.ts';
import type { CoachModel } from './coach/coach-model.ts';
import type { Database } from './database/database.ts';
import type { JobQueue } from './jobs/job-queue.ts';
import type { Mailer } from './mail/mailer.ts';
import type { MediaStore } from './media/media-store.ts';
import type { PurchaseVerifiers } from './membership/purchase-verifier.ts';
import type { PushSender } from './push/push-sender.ts';
import type { DocumentStore } from './sync/document-store.ts';
import type { WeatherSource } from './weather/weather-source.ts';

export interface ServerSettings {
  /** Keys every HMAC: sign-in codes, rate limit keys and signed URLs. */
  secretKey: string;
  supportEmail: string;
  trustedProxies: string;
  /** Per client address and server instance. */
  requestsPerMinute: number;
  /** The accounts that can review Course Cards. */
  staffEmails: string[];
}

/** Everything that the API and the worker receive from their entry point. */
export interface ServerDependencies {
  settings: ServerSettings;
  clock: Clock;
  logger: Logger;
  analytics: Analytics;
  coachModel: CoachModel;
  database: Database;
  jobQueue: JobQueue;
  mailer: Mailer;
  mediaStore: MediaStore;
  purchaseVerifiers: PurchaseVerifiers;
  pushSender: PushSender;
  weatherSource: WeatherSource;
}

export interface JobContext extends ServerDependencies {
  documentStore: DocumentStore;
}

export interface RouteContext extends JobContext {
  authenticator: Authenticator;
}
