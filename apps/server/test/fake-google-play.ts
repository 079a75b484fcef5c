import { generateKeyPairSync, randomUUID } from 'node:crypto';

import Fastify from 'fastify';
import { OAuth2Client } from 'google-auth-library';

import { createGooglePlayVerifier } from '../src/membership/google-play-verifier.ts';
import { signJwt, type FakeStore, type FakeSubscription } from './fake-store.ts';

const PACKAGE_NAME = 'com.example.golf';
const PUSH_AUDIENCE = 'test-audience';
const PUSH_SERVICE_ACCOUNT_EMAIL = 'push@example.com';
const PURCHASES_PATH = `/androidpublisher/v3/applications/${PACKAGE_NAME}/purchases`;

const STATES = {
  active: 'ACTIVE',
  canceled: 'CANCELED',
  grace: 'IN_GRACE_PERIOD',
  onHold: 'ON_HOLD',
  expired: 'EXPIRED',
  refunded: 'EXPIRED',
  paused: 'PAUSED',
  pending: 'PENDING',
};

const { publicKey, privateKey } = generateKeyPairSync('rsa', { modulusLength: 2048 });

/** Builds the header of an authenticated Pub/Sub push. Google's library checks it against the real time. */
export function buildPushAuthorization(claims: object = {}): string {
  const issuedAt = Math.floor(Date.now() / 1000);
  const defaultClaims = {
    iss: 'accounts.google.com',
    aud: PUSH_AUDIENCE,
    email: PUSH_SERVICE_ACCOUNT_EMAIL,
    email_verified: true,
    iat: issuedAt,
    exp: issuedAt + 3600,
  };
  return `Bearer ${signJwt({ alg: 'RS256', kid: 'testKey' }, { ...defaultClaims, ...claims }, privateKey)}`;
}

export interface FakeGooglePlay extends FakeStore {
  acknowledgedTokens: Set<string>;
  /** The next acknowledgement of each of these fails with status 503. */
  failingTokens: Set<string>;
}

export async function startFakeGooglePlay(): Promise<FakeGooglePlay> {
  const subscriptionsByToken = new Map<string, FakeSubscription>();
  const acknowledgedTokens = new Set<string>();
  const failingTokens = new Set<string>();

  const api = Fastify({ forceCloseConnections: true });
  api.get('/certificates', async () => ({ testKey: publicKey.export({ type: 'spki', format: 'pem' }) }));
  api.get<{ Params: { token: string } }>(
    `${PURCHASES_PATH}/subscriptionsv2/tokens/:token`,
    async ({ params: { token } }, reply) => {
      const subscription = subscriptionsByToken.get(token);
      if (!subscription) return reply.code(400).send({ error: { code: 400, message: 'Invalid Value' } });
      const { productId, accountToken, state, expiryMs } = subscription;
      return {
        subscriptionState: `SUBSCRIPTION_STATE_${STATES[state]}`,
        acknowledgementState: `ACKNOWLEDGEMENT_STATE_${acknowledgedTokens.has(token) ? 'ACKNOWLEDGED' : 'PENDING'}`,
        linkedPurchaseToken: subscription.replacedId,
        externalAccountIdentifiers: { obfuscatedExternalAccountId: accountToken },
        lineItems: [
          {
            productId,
            expiryTime: new Date(expiryMs),
            autoRenewingPlan: { autoRenewEnabled: state !== 'canceled' },
          },
        ],
      };
    },
  );
  api.post<{ Params: { action: string } }>(
    `${PURCHASES_PATH}/subscriptions/:productId/tokens/:action`,
    async ({ params }, reply) => {
      const token = params.action.replace(':acknowledge', '');
      if (failingTokens.delete(token)) return reply.code(503).send();
      acknowledgedTokens.add(token);
      return reply.code(204).send();
    },
  );
  const apiUrl = await api.listen({ host: '127.0.0.1', port: 0 });

  return {
    acknowledgedTokens,
    failingTokens,
    verifier: createGooglePlayVerifier({
      packageName: PACKAGE_NAME,
      apiUrl,
      // An access token without an expiry is never refreshed, so the client contacts only `apiUrl`.
      authClient: new OAuth2Client({
        credentials: { access_token: 'test-access-token' },
        endpoints: { oauth2FederatedSignonPemCertsUrl: `${apiUrl}/certificates` },
      }),
      pushAudience: PUSH_AUDIENCE,
      pushServiceAccountEmail: PUSH_SERVICE_ACCOUNT_EMAIL,
    }),
    addSubscription(subscription) {
      subscriptionsByToken.set(subscription.id, subscription);
      return subscription.id;
    },
    buildNotification({ id: purchaseToken, state }) {
      const kind = state === 'refunded' ? 'voidedPurchaseNotification' : 'subscriptionNotification';
      const data = btoa(JSON.stringify({ packageName: PACKAGE_NAME, [kind]: { purchaseToken } }));
      return {
        body: { message: { messageId: randomUUID(), data } },
        headers: { authorization: buildPushAuthorization() },
      };
    },
    stop: () => api.close(),
  };
}
