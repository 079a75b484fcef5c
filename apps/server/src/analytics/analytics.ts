import {
  disabledAnalytics,
  sanitizeEvent,
  type EventName,
  type EventProperties,
} from '@golf/domain/analytics';
import { PostHog } from 'posthog-node';
import { z } from 'zod';

import { createSignature } from '../http/signature.ts';

export interface Analytics {
  captureEvent<Name extends EventName>(userId: string, name: Name, properties: EventProperties<Name>): void;
  captureException(error: unknown): void;
  /** Sends what is still queued. */
  stop(): Promise<void>;
}

export const analyticsConfigSchema = z.object({
  POSTHOG_KEY: z.string().optional(),
  POSTHOG_HOST: z.url().default('https://us.i.posthog.com'),
});

/** Reports to PostHog under a keyed hash of each userId. Without `POSTHOG_KEY` it sends nothing. */
export function createAnalytics(
  config: z.infer<typeof analyticsConfigSchema> & { SECRET_KEY: string },
): Analytics {
  if (!config.POSTHOG_KEY) return disabledAnalytics;
  const client = new PostHog(config.POSTHOG_KEY, {
    host: config.POSTHOG_HOST,
    beforeSend: sanitizeEvent,
    disableGeoip: true,
    enableExceptionAutocapture: true,
    superOptions: { process_person_profile: false },
  });
  return {
    captureEvent(userId, event, properties) {
      client.capture({
        distinctId: createSignature(config.SECRET_KEY, ['analytics', userId]),
        event,
        properties,
      });
    },
    captureException: (error) => client.captureException(error),
    stop: () => client.shutdown(),
  };
}
