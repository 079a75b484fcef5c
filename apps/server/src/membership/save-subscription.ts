import { membershipType, type Membership, type StoreName } from '@golf/domain/membership';
import { idSchema } from '@golf/domain/primitives';
import { and, desc, eq, type SQL } from 'drizzle-orm';
import { compact, isEqual, uniq } from 'es-toolkit';

import { isAccountOpen } from '../account/account-status.ts';
import { acquireAdvisoryLock } from '../database/advisory-lock.ts';
import type { Queryable } from '../database/database.ts';
import type { SyncTransaction } from '../sync/repository.ts';
import type { StoreSubscription } from './purchase-verifier.ts';
import { subscriptions } from './tables.ts';

export interface SubscriptionKey {
  storeName: StoreName;
  subscriptionId: string;
}

interface SubscriptionUpdate {
  key: SubscriptionKey;
  subscription: StoreSubscription;
  checkedAt: string;
  /** The account that presented the purchase; null when a store or a job caused the update. */
  claimantId: string | null;
}

function matchSubscription({ storeName, subscriptionId }: SubscriptionKey): SQL | undefined {
  return and(eq(subscriptions.storeName, storeName), eq(subscriptions.subscriptionId, subscriptionId));
}

async function findFirstOpenAccount(database: Queryable, candidateIds: unknown[]): Promise<string | null> {
  for (const candidateId of candidateIds) {
    const userId = idSchema.safeParse(candidateId).data;
    if (userId && (await isAccountOpen(database, userId))) return userId;
  }
  return null;
}

/** Copies the subscription of `userId` that expires last. With none left, the membership ends at `now`. */
async function updateMembership(transaction: SyncTransaction, userId: string, now: string): Promise<void> {
  await transaction.updateDocument(membershipType, userId, async (membership): Promise<Membership | null> => {
    const { plan, expiresAt, renewalStatus } = subscriptions;
    const [latest] = await transaction.database
      .select({ id: subscriptions.userId, plan, expiresAt, renewalStatus })
      .from(subscriptions)
      .where(eq(subscriptions.userId, userId))
      .orderBy(desc(expiresAt))
      .limit(1);
    if (latest) return isEqual(latest, membership) ? membership : latest;
    if (!membership || membership.expiresAt <= now) return membership;
    return { ...membership, expiresAt: now, renewalStatus: 'canceled' };
  });
}

/**
 * Stores `subscription` and updates the memberships that it affects. Its owner is the account that paid, else
 * the one that it is bound to, else the claimant. A deleted account is skipped, so its purchase can be restored.
 */
export async function saveSubscription(
  transaction: SyncTransaction,
  { key, subscription, checkedAt, claimantId }: SubscriptionUpdate,
): Promise<{ ownerId: string | null; hasChanged: boolean }> {
  const { database } = transaction;
  const { plan, expiresAt, renewalStatus, accountToken, replacedSubscriptionId } = subscription;
  // This also orders two accounts' claims to a subscription that is not stored yet.
  await acquireAdvisoryLock(database, key.storeName + key.subscriptionId);
  const [storedRow] = await database.select().from(subscriptions).where(matchSubscription(key));
  // A slow response must not overwrite the state that a later request read.
  if (storedRow && storedRow.checkedAt > checkedAt) return { ownerId: storedRow.userId, hasChanged: false };

  const [replacedRow] = replacedSubscriptionId
    ? await database
        .delete(subscriptions)
        .where(matchSubscription({ ...key, subscriptionId: replacedSubscriptionId }))
        .returning()
    : [];
  const previousOwnerIds = compact([storedRow?.userId, replacedRow?.userId]);
  const ownerId = await findFirstOpenAccount(database, [accountToken, ...previousOwnerIds, claimantId]);
  if (ownerId === null) return { ownerId, hasChanged: false };

  const isAcknowledged = subscription.acknowledgePurchase === undefined;
  const values = { userId: ownerId, plan, expiresAt, renewalStatus, isAcknowledged, checkedAt };
  await database
    .insert(subscriptions)
    .values({ ...key, ...values })
    .onConflictDoUpdate({ target: [subscriptions.storeName, subscriptions.subscriptionId], set: values });
  for (const userId of uniq([ownerId, ...previousOwnerIds]).sort())
    await updateMembership(transaction, userId, checkedAt);
  return {
    ownerId,
    hasChanged: storedRow?.expiresAt !== expiresAt || storedRow.renewalStatus !== renewalStatus,
  };
}
