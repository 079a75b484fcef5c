import { disabledAnalytics, sanitizeEvent } from '@golf/domain/analytics';
import { PostHog } from 'posthog-react-native';

import type { Analytics } from '../services/analytics.ts';

/** Reports under a random id for this installation. Without `projectKey` it sends nothing. */
export function createPostHogAnalytics(projectKey: string | undefined, host: string | undefined): Analytics {
  if (!projectKey) return disabledAnalytics;
  const client = new PostHog(projectKey, {
    host,
    before_send: sanitizeEvent,
    errorTracking: { autocapture: { uncaughtExceptions: true, unhandledRejections: true, console: false } },
    captureAppLifecycleEvents: false,
    capturePushNotificationOpened: false,
    capturePushNotificationSubscriptions: false,
    disableGeoip: true,
    disableRemoteFeatureFlags: true,
    disableSurveys: true,
    enableSessionReplay: false,
    personProfiles: 'never',
  });
  return {
    captureEvent: (name, properties) => client.capture(name, properties),
    captureException: (error) => client.captureException(error),
  };
}
