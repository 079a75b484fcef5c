import { checkEntitlementsEndpoint, STORE_NAMES, verifyPurchaseEndpoint } from '@golf/domain/membership';
import { DAY_MS, HOUR_MS } from '@golf/domain/primitives';
import { and, eq, gt, lt } from 'drizzle-orm';
import type { FastifyInstance } from 'fastify';

import type { RouteContext } from '../context.ts';
import { addEndpoint } from '../http/endpoints.ts';
import { enforceRateLimit, type RateLimit } from '../http/rate-limit.ts';
import { getPurchaseVerifier, refreshSubscription, refreshSubscriptions } from './refresh-subscription.ts';
import { storeNotifications, subscriptions } from './tables.ts';

export const STORE_NOTIFICATION_PATHS = {
  appStore: '/v1/membership/app-store-notifications',
  googlePlay: '/v1/membership/google-play-notifications',
};

const VERIFICATIONS_PER_ACCOUNT: RateLimit = { name: 'verifyPurchase', maxCount: 60, windowMs: HOUR_MS };
const MIN_RECHECK_INTERVAL_MS = HOUR_MS;
/** Both stores stop retrying a failed payment within this time, and Google Play then forgets the token. */
const RECOVERY_PERIOD_MS = 60 * DAY_MS;
const NOTIFICATION_RETENTION_MS = 31 * DAY_MS;

export function registerMembershipRoutes(app: FastifyInstance, context: RouteContext): void {
  const { authenticator, database, clock } = context;

  addEndpoint(app, verifyPurchaseEndpoint, async ({ storeName, purchaseToken }, request) => {
    const { userId } = await authenticator.authenticateRequest(request);
    await enforceRateLimit(context, VERIFICATIONS_PER_ACCOUNT, userId);
    const subscriptionId = await getPurchaseVerifier(context, storeName).getSubscriptionId(purchaseToken);
    return { status: await refreshSubscription(context, { storeName, subscriptionId }, userId) };
  });

  addEndpoint(app, checkEntitlementsEndpoint, async (_body, request) => {
    const { userId } = await authenticator.authenticateRequest(request);
    const nowMs = clock.getNow().getTime();
    await refreshSubscriptions(
      context,
      and(
        eq(subscriptions.userId, userId),
        lt(subscriptions.checkedAt, new Date(nowMs - MIN_RECHECK_INTERVAL_MS).toISOString()),
        gt(subscriptions.expiresAt, new Date(nowMs - RECOVERY_PERIOD_MS).toISOString()),
      ),
    );
    return {};
  });

  for (const storeName of STORE_NAMES) {
    // A store delivers a notification again after any error response.
    app.post(STORE_NOTIFICATION_PATHS[storeName], async ({ body, headers }) => {
      const verifier = getPurchaseVerifier(context, storeName);
      const notification = await verifier.verifyNotification(body, headers.authorization);
      if (!notification) return {};
      const { notificationId: id, subscriptionId } = notification;
      if ((await database.$count(storeNotifications, eq(storeNotifications.id, id))) > 0) return {};

      await refreshSubscription(context, { storeName, subscriptionId }, null);
      const expiresAt = new Date(clock.getNow().getTime() + NOTIFICATION_RETENTION_MS).toISOString();
      await database.insert(storeNotifications).values({ id, expiresAt }).onConflictDoNothing();
      return {};
    });
  }
}
