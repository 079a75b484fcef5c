import type { Membership, StoreName } from '@golf/domain/membership';

import { HttpError } from '../http/errors.ts';

/** The current state of a subscription, as its store reports it. */
export interface StoreSubscription extends Omit<Membership, 'id'> {
  /** The userId that the app attached to the purchase; absent when it was made outside the app. */
  accountToken?: string | null;
  /** An earlier subscription that this one supersedes. */
  replacedSubscriptionId?: string | null;
  /** Present while the store awaits an acknowledgement, without which it refunds the purchase. */
  acknowledgePurchase?(): Promise<unknown>;
}

export interface StoreNotification {
  notificationId: string;
  subscriptionId: string;
}

/** One store. Methods throw `InvalidPurchaseError` for forged input, and any other error for an outage. */
export interface PurchaseVerifier {
  /** Returns the id of the subscription that a phone's `purchaseToken` refers to. */
  getSubscriptionId(purchaseToken: string): Promise<string>;
  /** Returns null when the first payment has not been made. */
  fetchSubscription(subscriptionId: string, now: Date): Promise<StoreSubscription | null>;
  /** Returns null for an authentic notification that concerns no subscription. */
  verifyNotification(body: unknown, authorizationHeader?: string): Promise<StoreNotification | null>;
}

/** A store without credentials has none. */
export type PurchaseVerifiers = Partial<Record<StoreName, PurchaseVerifier | null>>;

export const STORE_TIMEOUT_MS = 15_000;

export class InvalidPurchaseError extends HttpError {
  constructor() {
    super(400, 'invalidPurchase', 'The store doesn’t recognize that purchase.');
  }
}
