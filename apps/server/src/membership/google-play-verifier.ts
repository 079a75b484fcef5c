import { findProductPlan, PRODUCT_IDS, type RenewalStatus } from '@golf/domain/membership';
import { androidpublisher, type androidpublisher_v3 } from '@googleapis/androidpublisher';
import { maxBy } from 'es-toolkit';
import type { OAuth2Client } from 'google-auth-library';
import { z } from 'zod';

import { InvalidPurchaseError, STORE_TIMEOUT_MS, type PurchaseVerifier } from './purchase-verifier.ts';

export interface GooglePlayOptions {
  packageName: string;
  apiUrl: string;
  /** Holds explicit credentials. It also verifies the token that Pub/Sub sends with a notification. */
  authClient: OAuth2Client;
  pushAudience: string;
  pushServiceAccountEmail: string;
}

/** Values of `subscriptionState`, without their common prefix. */
const ENTITLED_STATES = ['ACTIVE', 'IN_GRACE_PERIOD', 'CANCELED'];
const UNPAID_STATES = ['PENDING', 'PENDING_PURCHASE_CANCELED'];

/** The token becomes part of a URL path. */
const PURCHASE_TOKEN_PATTERN = /^\w[\w.-]{0,1999}$/;

/** The answers to a malformed, unknown or long-expired token. */
const invalidTokenErrorSchema = z.object({ status: z.literal([400, 404, 410]) });

const pushRequestSchema = z.object({ message: z.object({ messageId: z.string(), data: z.base64() }) });
const purchaseReferenceSchema = z.object({ purchaseToken: z.string() }).optional();
const notificationSchema = z.object({
  packageName: z.string(),
  subscriptionNotification: purchaseReferenceSchema,
  voidedPurchaseNotification: purchaseReferenceSchema,
});

function getRenewalStatus(
  state: string,
  lineItem: androidpublisher_v3.Schema$SubscriptionPurchaseLineItem,
): RenewalStatus {
  if (state === 'IN_GRACE_PERIOD' || state === 'ON_HOLD') return 'billingIssue';
  return state === 'ACTIVE' && lineItem.autoRenewingPlan?.autoRenewEnabled ? 'renewing' : 'canceled';
}

export function createGooglePlayVerifier(options: GooglePlayOptions): PurchaseVerifier {
  const { packageName, authClient } = options;
  const { purchases } = androidpublisher({
    version: 'v3',
    auth: authClient,
    rootUrl: options.apiUrl,
    timeout: STORE_TIMEOUT_MS,
  });

  async function fetchPurchase(token: string): Promise<androidpublisher_v3.Schema$SubscriptionPurchaseV2> {
    try {
      return (await purchases.subscriptionsv2.get({ packageName, token })).data;
    } catch (error) {
      throw invalidTokenErrorSchema.safeParse(error).success ? new InvalidPurchaseError() : error;
    }
  }

  async function isSentByPubSub(idToken: string): Promise<boolean> {
    try {
      const ticket = await authClient.verifyIdToken({ idToken, audience: options.pushAudience });
      const claims = ticket.getPayload();
      return claims?.email === options.pushServiceAccountEmail && claims.email_verified === true;
    } catch {
      // The error's message quotes the token. Pub/Sub delivers a refused notification again.
      return false;
    }
  }

  return {
    async getSubscriptionId(purchaseToken) {
      if (!PURCHASE_TOKEN_PATTERN.test(purchaseToken)) throw new InvalidPurchaseError();
      return purchaseToken;
    },

    async fetchSubscription(token, now) {
      const purchase = await fetchPurchase(token);
      const state = purchase.subscriptionState?.replace('SUBSCRIPTION_STATE_', '') ?? 'UNSPECIFIED';
      if (UNPAID_STATES.includes(state)) return null;

      // A deferred plan change has two line items. The new one has no expiry until it starts.
      const lineItem = maxBy(purchase.lineItems ?? [], (item) =>
        item.expiryTime ? Date.parse(item.expiryTime) : 0,
      );
      const plan = findProductPlan(lineItem?.productId);
      if (!lineItem?.expiryTime || !plan) throw new InvalidPurchaseError();

      const expiryMs = Date.parse(lineItem.expiryTime);
      const isEntitled = ENTITLED_STATES.includes(state);
      const accountIdentifiers =
        purchase.externalAccountIdentifiers ??
        purchase.outOfAppPurchaseContext?.expiredExternalAccountIdentifiers;
      return {
        plan,
        expiresAt: new Date(isEntitled ? expiryMs : Math.min(expiryMs, now.getTime())).toISOString(),
        renewalStatus: getRenewalStatus(state, lineItem),
        accountToken: accountIdentifiers?.obfuscatedExternalAccountId,
        replacedSubscriptionId: purchase.linkedPurchaseToken,
        acknowledgePurchase:
          isEntitled && purchase.acknowledgementState === 'ACKNOWLEDGEMENT_STATE_PENDING'
            ? () =>
                purchases.subscriptions.acknowledge({ packageName, subscriptionId: PRODUCT_IDS[plan], token })
            : undefined,
      };
    },

    async verifyNotification(body, authorizationHeader = '') {
      const pushRequest = pushRequestSchema.safeParse(body).data;
      if (!pushRequest || !(await isSentByPubSub(authorizationHeader.replace(/^Bearer /, ''))))
        throw new InvalidPurchaseError();
      const { messageId, data } = pushRequest.message;
      const notification = notificationSchema.parse(JSON.parse(Buffer.from(data, 'base64').toString()));
      const reference = notification.subscriptionNotification ?? notification.voidedPurchaseNotification;
      if (!reference || notification.packageName !== packageName) return null;
      return { notificationId: messageId, subscriptionId: reference.purchaseToken };
    },
  };
}
