import { createPrivateKey, randomUUID, X509Certificate } from 'node:crypto';
import { readFileSync } from 'node:fs';

import { Status } from '@apple/app-store-server-library';
import { getItemAt, type Clock } from '@golf/domain/primitives';
import Fastify from 'fastify';

import { createAppStoreVerifier } from '../src/membership/app-store-verifier.ts';
import { signJwt, type FakeStore, type FakeSubscription, type FakeSubscriptionState } from './fake-store.ts';

const APP_IDENTITY = { bundleId: 'com.example.golf', appAppleId: 1234 };

const STATUSES: Record<FakeSubscriptionState, Status> = {
  active: Status.ACTIVE,
  canceled: Status.ACTIVE,
  grace: Status.BILLING_GRACE_PERIOD,
  onHold: Status.BILLING_RETRY,
  expired: Status.EXPIRED,
  refunded: Status.REVOKED,
};

const chainText = readFileSync(new URL('test-certificate-chain.pem', import.meta.url), 'utf8');
const signingKey = createPrivateKey(chainText);
const certificates = chainText
  .split(/(?=-----BEGIN CERTIFICATE)/)
  .slice(1)
  .map((pem) => new X509Certificate(pem));

/** Signs `claims` as the App Store does, dated within the certificates' validity. */
export function signAppStoreData(claims: object): string {
  const header = { alg: 'ES256', x5c: certificates.map(({ raw }) => raw.toString('base64')) };
  const signedDate = getItemAt(certificates, 0).validFromDate.getTime();
  return signJwt(header, { ...APP_IDENTITY, environment: 'Production', signedDate, ...claims }, signingKey);
}

export async function startFakeAppStore(clock: Clock): Promise<FakeStore> {
  const subscriptionsById = new Map<string, FakeSubscription>();

  function signTransaction({ id, productId, accountToken, state, expiryMs }: FakeSubscription): string {
    const nowMs = clock.getNow().getTime();
    return signAppStoreData({
      originalTransactionId: id,
      productId,
      appAccountToken: accountToken,
      expiresDate: state === 'grace' ? nowMs : expiryMs,
      revocationDate: state === 'refunded' ? nowMs : undefined,
    });
  }

  const api = Fastify({ forceCloseConnections: true });
  api.get<{ Params: { id: string } }>('/inApps/v1/subscriptions/:id', async ({ params }, reply) => {
    const subscription = subscriptionsById.get(params.id);
    if (!subscription) return reply.code(404).send({ errorCode: 4040010 });
    const { id, state, expiryMs } = subscription;
    const lastTransaction = {
      originalTransactionId: id,
      status: STATUSES[state],
      signedTransactionInfo: signTransaction(subscription),
      signedRenewalInfo: signAppStoreData({
        autoRenewStatus: state === 'canceled' ? 0 : 1,
        gracePeriodExpiresDate: state === 'grace' ? expiryMs : undefined,
      }),
    };
    return { data: [{ lastTransactions: [lastTransaction] }] };
  });
  const apiUrl = await api.listen({ host: '127.0.0.1', port: 0 });

  return {
    verifier: createAppStoreVerifier({
      ...APP_IDENTITY,
      issuerId: 'test-issuer',
      keyId: 'test-key',
      privateKey: signingKey.export({ type: 'pkcs8', format: 'pem' }).toString(),
      rootCertificates: [getItemAt(certificates, 2).raw],
      hasOnlineChecks: false,
      environments: [
        { name: 'Production', apiUrl },
        { name: 'Sandbox', apiUrl },
      ],
    }),
    addSubscription(subscription) {
      subscriptionsById.set(subscription.id, subscription);
      return signTransaction(subscription);
    },
    buildNotification(subscription) {
      const data = {
        ...APP_IDENTITY,
        environment: 'Production',
        signedTransactionInfo: signTransaction(subscription),
      };
      return {
        body: { signedPayload: signAppStoreData({ notificationUUID: randomUUID(), data }) },
        headers: {},
      };
    },
    stop: () => api.close(),
  };
}
