import { z } from 'zod';

import type { Endpoint } from '../sync/index.ts';
import { MEMBERSHIP_PLANS, type MembershipPlan } from './membership.ts';

export const STORE_NAMES = ['appStore', 'googlePlay'] as const;
export type StoreName = (typeof STORE_NAMES)[number];

/** The subscription products, with the same identifiers in both stores. */
export const PRODUCT_IDS: Record<MembershipPlan, string> = {
  monthly: 'member_monthly',
  annual: 'member_annual',
};

export function findProductPlan(productId: unknown): MembershipPlan | undefined {
  return MEMBERSHIP_PLANS.find((plan) => PRODUCT_IDS[plan] === productId);
}

/** Returns the whole percent that `annualPrice` saves on 12 of `monthlyPrice`, rounded down and at least 0. */
export function computeAnnualSavingPercent(monthlyPrice: number, annualPrice: number): number {
  // In thousandths, so that floating-point error cannot take an exact 50% down to 49%.
  const twelveMonthTotal = Math.round(monthlyPrice * 1000) * 12;
  const saving = twelveMonthTotal - Math.round(annualPrice * 1000);
  return saving > 0 ? Math.floor((saving * 100) / twelveMonthTotal) : 0;
}

const purchaseStatusSchema = z.enum(['active', 'pending', 'inactive']);
export type PurchaseStatus = z.infer<typeof purchaseStatusSchema>;

/** `purchaseToken` is the App Store's signed transaction, or Google Play's purchase token. */
export const verifyPurchaseEndpoint = {
  path: '/v1/membership/verify-purchase',
  requestSchema: z.object({ storeName: z.enum(STORE_NAMES), purchaseToken: z.string().min(1).max(20_000) }),
  responseSchema: z.object({ status: purchaseStatusSchema }),
} satisfies Endpoint;

/** Makes the server re-read the caller's subscriptions from the stores. The result arrives by sync. */
export const checkEntitlementsEndpoint = {
  path: '/v1/membership/check-entitlements',
  requestSchema: z.object({}),
  responseSchema: z.object({}),
} satisfies Endpoint;
