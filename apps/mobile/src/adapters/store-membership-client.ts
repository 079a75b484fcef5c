import {
  checkEntitlementsEndpoint,
  findProductPlan,
  PRODUCT_IDS,
  verifyPurchaseEndpoint,
  type MembershipPlan,
  type PurchaseStatus,
} from '@golf/domain/membership';
import Constants from 'expo-constants';
import * as Store from 'expo-iap';
import { Platform } from 'react-native';
import { z } from 'zod';

import { ApiError } from '../services/api-client.ts';
import type {
  MembershipClient,
  PlanPrice,
  PurchaseOutcome,
  PurchasingAccount,
} from '../services/membership-client.ts';

const storeErrorSchema = z.object({ code: z.string() });

function getStoreErrorCode(error: unknown): string | undefined {
  return storeErrorSchema.safeParse(error).data?.code;
}

/** Whether the server found the purchase invalid or bound to another account, so that a retry cannot help. */
function isPurchaseRefused(error: unknown): boolean {
  return error instanceof ApiError && (error.statusCode === 400 || error.statusCode === 409);
}

/** `offerToken` selects Google Play's base plan, which is the offer with a single pricing phase. */
async function fetchOffer(plan: MembershipPlan): Promise<{ price: PlanPrice; offerToken?: string | null }> {
  const [product] = (await Store.fetchProducts({ skus: [PRODUCT_IDS[plan]], type: 'subs' })) ?? [];
  if (product?.type !== 'subs') throw new Error(`the store has no subscription ${PRODUCT_IDS[plan]}`);
  const basePlan = product.subscriptionOffers?.find(
    (offer) => offer.pricingPhasesAndroid?.pricingPhaseList.length === 1,
  );
  const { displayPrice, price: amount } = basePlan ?? product;
  if (!amount) throw new Error(`the store has no price for ${PRODUCT_IDS[plan]}`);
  return {
    price: { displayPrice, amount, currencyCode: product.currency },
    offerToken: basePlan?.offerTokenAndroid,
  };
}

/** Finishes `purchase` only after the server has stored it, so that the store delivers it again after a crash. */
async function submitPurchase(
  { apiClient }: PurchasingAccount,
  purchase: Store.Purchase,
): Promise<PurchaseStatus> {
  if (purchase.purchaseState === 'pending' || !purchase.purchaseToken) return 'pending';
  const { status } = await apiClient.callEndpoint(verifyPurchaseEndpoint, {
    storeName: Platform.OS === 'ios' ? 'appStore' : 'googlePlay',
    purchaseToken: purchase.purchaseToken,
  });
  // The server acknowledges a Google Play purchase.
  if (Platform.OS === 'ios') await Store.finishTransaction({ purchase, isConsumable: false });
  return status;
}

async function listUnfinishedPurchases(): Promise<Store.Purchase[]> {
  if (Platform.OS === 'ios') return Store.getPendingTransactionsIOS();
  const purchases = await Store.getAvailablePurchases();
  return purchases.filter(
    (purchase) => !('isAcknowledgedAndroid' in purchase && purchase.isAcknowledgedAndroid),
  );
}

async function restorePurchases(account: PurchasingAccount): Promise<PurchaseOutcome> {
  await Store.initConnection();
  try {
    await Store.restorePurchases();
  } catch (error) {
    if (getStoreErrorCode(error) === Store.ErrorCode.UserCancelled) return 'canceled';
    throw error;
  }
  for (const purchase of await Store.getAvailablePurchases()) {
    const status = findProductPlan(purchase.productId) ? await submitPurchase(account, purchase) : 'inactive';
    if (status !== 'inactive') return status;
  }
  return 'inactive';
}

async function requestPurchase(account: PurchasingAccount, plan: MembershipPlan): Promise<PurchaseOutcome> {
  await Store.initConnection();
  const sku = PRODUCT_IDS[plan];
  const { offerToken } = await fetchOffer(plan);
  const result = await Store.requestPurchase({
    type: 'subs',
    request: {
      apple: { sku, appAccountToken: account.userId },
      google: {
        skus: [sku],
        obfuscatedAccountId: account.userId,
        subscriptionOffers: offerToken ? [{ sku, offerToken }] : [],
      },
    },
  });
  const [purchase] = [result].flat();
  if (!purchase) return 'pending';
  try {
    return await submitPurchase(account, purchase);
  } catch (error) {
    if (isPurchaseRefused(error)) throw error;
    return 'unconfirmed';
  }
}

/** The App Store or Google Play. Each call connects first, because the store can drop an idle connection. */
export const storeMembershipClient: MembershipClient = {
  async getPrices() {
    await Store.initConnection();
    return { monthly: (await fetchOffer('monthly')).price, annual: (await fetchOffer('annual')).price };
  },
  async purchasePlan(account, plan) {
    try {
      return await requestPurchase(account, plan);
    } catch (error) {
      switch (getStoreErrorCode(error)) {
        case Store.ErrorCode.UserCancelled:
          return 'canceled';
        case Store.ErrorCode.DeferredPayment:
        case Store.ErrorCode.Pending:
          return 'pending';
        case Store.ErrorCode.AlreadyOwned:
          return restorePurchases(account);
        default:
          throw error;
      }
    }
  },
  restorePurchases,
  async checkEntitlements(account) {
    await account.apiClient.callEndpoint(checkEntitlementsEndpoint, {});
    await Store.initConnection();
    for (const purchase of await listUnfinishedPurchases()) {
      try {
        await submitPurchase(account, purchase);
      } catch (error) {
        // Another account's purchase stays unfinished until that account signs in.
        if (!isPurchaseRefused(error)) throw error;
      }
    }
  },
  subscribeToPurchases(listener) {
    const subscription = Store.purchaseUpdatedListener(() => listener());
    return () => subscription.remove();
  },
  async openSubscriptionSettings(plan) {
    await Store.initConnection();
    await Store.deepLinkToSubscriptions({
      skuAndroid: PRODUCT_IDS[plan],
      packageNameAndroid: Constants.expoConfig?.android?.package,
    });
  },
};
