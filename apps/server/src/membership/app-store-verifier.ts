import {
  AppStoreServerAPIClient,
  AutoRenewStatus,
  Environment,
  SignedDataVerifier,
  Status,
  VerificationException,
  VerificationStatus,
  type JWSRenewalInfoDecodedPayload,
  type JWSTransactionDecodedPayload,
} from '@apple/app-store-server-library';
import { findProductPlan, type RenewalStatus } from '@golf/domain/membership';
import { z } from 'zod';

import { InvalidPurchaseError, STORE_TIMEOUT_MS, type PurchaseVerifier } from './purchase-verifier.ts';

export interface AppStoreOptions {
  bundleId: string;
  appAppleId: number;
  issuerId: string;
  keyId: string;
  privateKey: string;
  rootCertificates: Buffer[];
  /** Whether to ask Apple if a signing certificate has been revoked. */
  hasOnlineChecks: boolean;
  /** The library skips signature checks in its other environments, so the type excludes them. */
  environments: { name: 'Production' | 'Sandbox'; apiUrl: string }[];
}

const notificationSchema = z.object({ signedPayload: z.string() });

function createApiClient(
  options: AppStoreOptions,
  environment: Environment,
  apiUrl: string,
): AppStoreServerAPIClient {
  /** The library's own request has no timeout. It declares node-fetch's response and reads only standard members. */
  class ApiClient extends AppStoreServerAPIClient {
    protected override makeFetchRequest(
      ...[path, query, method, , headers]: Parameters<AppStoreServerAPIClient['makeFetchRequest']>
    ): ReturnType<AppStoreServerAPIClient['makeFetchRequest']> {
      const signal = AbortSignal.timeout(STORE_TIMEOUT_MS);
      const response: unknown = fetch(`${apiUrl}${path}?${query}`, { method, headers, signal });
      return response as ReturnType<AppStoreServerAPIClient['makeFetchRequest']>;
    }
  }
  return new ApiClient(options.privateKey, options.keyId, options.issuerId, options.bundleId, environment);
}

function getRenewalStatus(status: number | undefined, renewal: JWSRenewalInfoDecodedPayload): RenewalStatus {
  if (status === Status.REVOKED) return 'refunded';
  if (status === Status.BILLING_GRACE_PERIOD || status === Status.BILLING_RETRY) return 'billingIssue';
  return status === Status.ACTIVE && renewal.autoRenewStatus === AutoRenewStatus.ON ? 'renewing' : 'canceled';
}

function getAccessEndMs(
  status: number | undefined,
  { expiresDate = 0, revocationDate }: JWSTransactionDecodedPayload,
  { gracePeriodExpiresDate }: JWSRenewalInfoDecodedPayload,
  now: Date,
): number {
  if (status === Status.ACTIVE) return expiresDate;
  if (status === Status.BILLING_GRACE_PERIOD) return gracePeriodExpiresDate ?? expiresDate;
  return Math.min(revocationDate ?? expiresDate, now.getTime());
}

/** Transaction ids are unique only within an environment. */
function formatSubscriptionId({ environment, originalTransactionId }: JWSTransactionDecodedPayload): string {
  return `${environment}:${originalTransactionId}`;
}

export function createAppStoreVerifier(options: AppStoreOptions): PurchaseVerifier {
  const { rootCertificates, hasOnlineChecks, bundleId, appAppleId } = options;
  const environments = options.environments.map(({ name, apiUrl }) => {
    const environment = name === 'Production' ? Environment.PRODUCTION : Environment.SANDBOX;
    return {
      name,
      apiClient: createApiClient(options, environment, apiUrl),
      verifier: new SignedDataVerifier(rootCertificates, hasOnlineChecks, environment, bundleId, appAppleId),
    };
  });

  async function decodeInAnyEnvironment<Result>(
    decodeData: (verifier: SignedDataVerifier) => Promise<Result>,
  ): Promise<Result> {
    for (const { verifier } of environments) {
      try {
        return await decodeData(verifier);
      } catch (error) {
        const isRejected =
          error instanceof VerificationException &&
          error.status !== VerificationStatus.RETRYABLE_VERIFICATION_FAILURE;
        if (!isRejected) throw error;
      }
    }
    throw new InvalidPurchaseError();
  }

  return {
    getSubscriptionId: (purchaseToken) =>
      decodeInAnyEnvironment(async (verifier) =>
        formatSubscriptionId(await verifier.verifyAndDecodeTransaction(purchaseToken)),
      ),

    async fetchSubscription(subscriptionId, now) {
      const [environmentName, transactionId] = subscriptionId.split(':');
      const environment = environments.find(({ name }) => name === environmentName);
      if (!environment || !transactionId) throw new InvalidPurchaseError();

      const { data: groups = [] } = await environment.apiClient.getAllSubscriptionStatuses(transactionId);
      const { status, signedTransactionInfo, signedRenewalInfo } =
        groups
          .flatMap((group) => group.lastTransactions ?? [])
          .find((item) => item.originalTransactionId === transactionId) ?? {};
      if (!signedTransactionInfo || !signedRenewalInfo) throw new InvalidPurchaseError();

      const transaction = await environment.verifier.verifyAndDecodeTransaction(signedTransactionInfo);
      const renewal = await environment.verifier.verifyAndDecodeRenewalInfo(signedRenewalInfo);
      const plan = findProductPlan(transaction.productId);
      if (!plan) throw new InvalidPurchaseError();
      return {
        plan,
        expiresAt: new Date(getAccessEndMs(status, transaction, renewal, now)).toISOString(),
        renewalStatus: getRenewalStatus(status, renewal),
        accountToken: transaction.appAccountToken?.toLowerCase(),
      };
    },

    async verifyNotification(body) {
      const notification = notificationSchema.safeParse(body).data;
      if (!notification) throw new InvalidPurchaseError();
      return decodeInAnyEnvironment(async (verifier) => {
        const { notificationUUID, data } = await verifier.verifyAndDecodeNotification(
          notification.signedPayload,
        );
        if (!notificationUUID || !data?.signedTransactionInfo) return null;
        const transaction = await verifier.verifyAndDecodeTransaction(data.signedTransactionInfo);
        return { notificationId: notificationUUID, subscriptionId: formatSubscriptionId(transaction) };
      });
    },
  };
}
