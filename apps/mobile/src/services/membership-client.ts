import type { MembershipPlan, PurchaseStatus } from '@golf/domain/membership';

import type { ApiClient } from './api-client.ts';

export interface PlanPrice {
  /** As the store formats it for the golfer's storefront. */
  displayPrice: string;
  amount: number;
  currencyCode: string;
}

export type PlanPrices = Record<MembershipPlan, PlanPrice>;

/** `unconfirmed` is paid for, but the server could not verify it yet. `checkEntitlements` completes it. */
export type PurchaseOutcome = PurchaseStatus | 'canceled' | 'unconfirmed';

export interface PurchasingAccount {
  userId: string;
  apiClient: ApiClient;
}

/** Talks to the phone's store. Only the server grants a membership, and it arrives by sync. */
export interface MembershipClient {
  getPrices(): Promise<PlanPrices>;
  purchasePlan(account: PurchasingAccount, plan: MembershipPlan): Promise<PurchaseOutcome>;
  restorePurchases(account: PurchasingAccount): Promise<PurchaseOutcome>;
  /** Refreshes the server's view of the stores, and completes any purchase that was interrupted. */
  checkEntitlements(account: PurchasingAccount): Promise<void>;
  /** Calls `listener` when the store delivers a purchase, such as a renewal or an approved pending one. */
  subscribeToPurchases(listener: () => void): () => void;
  /** Opens the store's page for changing or canceling `plan`. */
  openSubscriptionSettings(plan: MembershipPlan): Promise<void>;
}
