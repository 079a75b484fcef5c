import { checkEntitlementsEndpoint } from '@golf/domain/membership';
import type { MembershipClient } from '@golf/mobile/src/services/membership-client.ts';

import { devPurchaseEndpoint } from './dev-purchase-endpoint.ts';

/** A store in which every purchase succeeds at no charge. The development server grants the membership. */
export function createFakeMembershipClient(serverUrl: string): MembershipClient {
  return {
    async getPrices() {
      // Like a real store, it has no prices without a connection.
      await fetch(`${serverUrl}/health?prices`);
      return {
        monthly: { displayPrice: '$9.99', amount: 9.99, currencyCode: 'USD' },
        annual: { displayPrice: '$69.99', amount: 69.99, currencyCode: 'USD' },
      };
    },
    async purchasePlan({ apiClient }, plan) {
      await apiClient.callEndpoint(devPurchaseEndpoint, { plan });
      return 'active';
    },
    restorePurchases: () => Promise.resolve('inactive'),
    async checkEntitlements({ apiClient }) {
      await apiClient.callEndpoint(checkEntitlementsEndpoint, {});
    },
    subscribeToPurchases: () => () => undefined,
    openSubscriptionSettings: () => Promise.reject(new Error('the fake store has no subscription settings')),
  };
}
