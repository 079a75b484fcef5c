import type { PurchaseStatus, StoreName } from '@golf/domain/membership';
import type { SQL } from 'drizzle-orm';

import type { JobContext } from '../context.ts';
import { HttpError } from '../http/errors.ts';
import type { PurchaseVerifier } from './purchase-verifier.ts';
import { saveSubscription, type SubscriptionKey } from './save-subscription.ts';
import { subscriptions } from './tables.ts';

export function getPurchaseVerifier(
  { purchaseVerifiers }: JobContext,
  storeName: StoreName,
): PurchaseVerifier {
  const verifier = purchaseVerifiers[storeName];
  if (!verifier) throw new HttpError(503, 'storeUnavailable', 'We can’t confirm purchases right now.');
  return verifier;
}

/**
 * Reads the current state of the subscription `key` from its store and saves it. No state is taken from a
 * phone or a notification, so their order does not matter. Throws a 409 error when `claimantId` is not the owner.
 */
export async function refreshSubscription(
  context: JobContext,
  key: SubscriptionKey,
  claimantId: string | null,
): Promise<PurchaseStatus> {
  const { clock, documentStore, analytics, logger } = context;
  const now = clock.getNow();
  const verifier = getPurchaseVerifier(context, key.storeName);
  const subscription = await verifier.fetchSubscription(key.subscriptionId, now);
  if (!subscription) return 'pending';

  const checkedAt = now.toISOString();
  const { ownerId, hasChanged } = await documentStore.runTransaction((transaction) =>
    saveSubscription(transaction, { key, subscription, checkedAt, claimantId }),
  );
  if (ownerId === null) return 'inactive';

  const { plan, renewalStatus, expiresAt } = subscription;
  if (hasChanged) analytics.captureEvent(ownerId, 'membership_changed', { plan, renewalStatus });
  // The hourly job retries a failed acknowledgement.
  await subscription
    .acknowledgePurchase?.()
    .catch((error: unknown) => logger.warn({ err: error }, 'purchase acknowledgement failed'));
  if (claimantId !== null && claimantId !== ownerId)
    throw new HttpError(
      409,
      'purchaseInUse',
      'This membership belongs to another account. Sign in with the email you joined with.',
    );
  return expiresAt > checkedAt ? 'active' : 'inactive';
}

/** Refreshes each stored subscription that matches `condition`. A failure leaves that one as it was. */
export async function refreshSubscriptions(context: JobContext, condition: SQL | undefined): Promise<void> {
  const { storeName, subscriptionId } = subscriptions;
  const keys = await context.database
    .select({ storeName, subscriptionId })
    .from(subscriptions)
    .where(condition);
  for (const key of keys) {
    await refreshSubscription(context, key, null).catch((error: unknown) =>
      context.logger.error({ err: error, storeName: key.storeName }, 'subscription refresh failed'),
    );
  }
}
