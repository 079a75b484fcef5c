import { randomUUID } from 'node:crypto';

import {
  checkEntitlementsEndpoint,
  getMembershipStatus,
  membershipType,
  STORE_NAMES,
  verifyPurchaseEndpoint,
} from '@golf/domain/membership';
import { DAY_MS, HOUR_MS } from '@golf/domain/primitives';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';

import { signAppStoreData, startFakeAppStore } from '../../test/fake-app-store.ts';
import { buildPushAuthorization, startFakeGooglePlay } from '../../test/fake-google-play.ts';
import { alterJwt } from '../../test/fake-store.ts';
import { createTestAccount } from '../../test/test-account.ts';
import { startTestServer } from '../../test/test-server.ts';
import { requestDeletion } from '../account/request-deletion.ts';
import { buildServer } from '../build-server.ts';
import { reconcileSubscriptions } from './jobs.ts';
import { STORE_NOTIFICATION_PATHS } from './routes.ts';
import { saveSubscription } from './save-subscription.ts';

let context, app, stores;

beforeAll(async () => {
  const server = await startTestServer();
  stores = { appStore: await startFakeAppStore(server.clock), googlePlay: await startFakeGooglePlay() };
  context = {
    ...server,
    purchaseVerifiers: { appStore: stores.appStore.verifier, googlePlay: stores.googlePlay.verifier },
  };
  app = await buildServer(context);
});

afterAll(async () => {
  await app.close();
  await Promise.all([context.stop(), stores.appStore.stop(), stores.googlePlay.stop()]);
});

function callEndpoint({ path }, body, { token }) {
  return app.inject({ method: 'POST', url: path, body, headers: { authorization: `Bearer ${token}` } });
}

/** A new account pays for 30 days in the store. The server does not know yet. */
async function createPurchase(storeName, overrides = {}) {
  const account = await createTestAccount(context);
  const expiryMs = context.clock.getNow().getTime() + 30 * DAY_MS;
  const subscription = {
    id: randomUUID(),
    productId: 'member_monthly',
    accountToken: account.userId,
    state: 'active',
    expiryMs,
    ...overrides,
  };
  return { storeName, account, subscription, purchaseToken: stores[storeName].addSubscription(subscription) };
}

function verifyPurchase({ storeName, purchaseToken, account }) {
  return callEndpoint(verifyPurchaseEndpoint, { storeName, purchaseToken }, account);
}

async function createVerifiedPurchase(storeName, overrides = {}) {
  const purchase = await createPurchase(storeName, overrides);
  await verifyPurchase(purchase);
  return purchase;
}

function sendNotification(
  { storeName, subscription },
  request = stores[storeName].buildNotification(subscription),
) {
  return app.inject({ method: 'POST', url: STORE_NOTIFICATION_PATHS[storeName], ...request });
}

async function getMembership({ account }) {
  const [membership = null] = await account.listDocuments(membershipType);
  return { ...membership, status: getMembershipStatus(membership, context.clock.getNow()) };
}

describe.each(STORE_NAMES)('%s', (storeName) => {
  it('grants a membership for a valid purchase', async () => {
    const purchase = await createPurchase(storeName, {
      productId: 'member_annual',
      expiryMs: Date.UTC(2040, 0),
    });

    expect((await verifyPurchase(purchase)).json()).toEqual({ status: 'active' });
    expect(await getMembership(purchase)).toMatchObject({
      plan: 'annual',
      expiresAt: '2040-01-01T00:00:00.000Z',
    });
  });

  it('refuses an altered purchase token', async () => {
    const purchase = await createPurchase(storeName);
    const purchaseToken =
      storeName === 'appStore' ? alterJwt(purchase.purchaseToken, { productId: 'member_annual' }) : 'altered';

    expect((await verifyPurchase({ ...purchase, purchaseToken })).json().code).toBe('invalidPurchase');
  });

  it('refuses a product that is not a membership', async () => {
    expect((await verifyPurchase(await createPurchase(storeName, { productId: 'tip' }))).statusCode).toBe(
      400,
    );
  });

  it.each([
    ['before its buyer submits it', () => createPurchase(storeName)],
    ['after its buyer submits it', () => createVerifiedPurchase(storeName)],
    ['when it has no account token', () => createVerifiedPurchase(storeName, { accountToken: undefined })],
  ])('refuses a purchase replayed by another account %s', async (_title, arrangePurchase) => {
    const replay = { ...(await arrangePurchase()), account: await createTestAccount(context) };

    expect((await verifyPurchase(replay)).json().code).toBe('purchaseInUse');
    expect(await getMembership(replay)).toEqual({ status: 'none' });
  });

  it('binds a purchase to one of two concurrent claimants', async () => {
    const purchase = await createPurchase(storeName, { accountToken: undefined });
    const replay = { ...purchase, account: await createTestAccount(context) };

    const responses = await Promise.all([verifyPurchase(purchase), verifyPurchase(replay)]);

    expect(responses.map((response) => response.statusCode).sort()).toEqual([200, 409]);
  });

  it('restores the purchase of a deleted account onto a new one', async () => {
    const purchase = await createVerifiedPurchase(storeName);
    await requestDeletion(context, purchase.account.email);

    const response = await verifyPurchase({ ...purchase, account: await createTestAccount(context) });

    expect(response.json()).toEqual({ status: 'active' });
  });

  it('ends the membership of an account when another pays for its subscription', async () => {
    const purchase = await createVerifiedPurchase(storeName);
    purchase.subscription.accountToken = (await createTestAccount(context)).userId;

    await sendNotification(purchase);

    expect(await getMembership(purchase)).toMatchObject({ status: 'lapsed' });
  });

  it('grants a membership from a notification alone', async () => {
    const purchase = await createPurchase(storeName);

    await sendNotification(purchase);

    expect(await getMembership(purchase)).toMatchObject({ status: 'active', renewalStatus: 'renewing' });
  });

  it.each([
    ['canceled', { status: 'active', renewalStatus: 'canceled' }],
    ['grace', { status: 'active', renewalStatus: 'billingIssue' }],
    ['onHold', { status: 'lapsed', renewalStatus: 'billingIssue' }],
    ['expired', { status: 'lapsed', renewalStatus: 'canceled' }],
    ['refunded', { status: 'lapsed' }],
  ])('applies a notification of the %s state', async (state, expectedMembership) => {
    const purchase = await createVerifiedPurchase(storeName);
    purchase.subscription.state = state;

    await sendNotification(purchase);

    expect(await getMembership(purchase)).toMatchObject(expectedMembership);
  });

  it('does not grant on a token that predates a refund', async () => {
    const purchase = await createPurchase(storeName);
    purchase.subscription.state = 'refunded';

    expect((await verifyPurchase(purchase)).json()).toEqual({ status: 'inactive' });
  });

  it.each([
    ['active', 'refunded', 'lapsed'],
    ['expired', 'active', 'active'],
  ])('ignores a notification of %s that arrives after the later %s', async (state, laterState, status) => {
    const purchase = await createVerifiedPurchase(storeName, { state });
    const delayedNotification = stores[storeName].buildNotification(purchase.subscription);
    purchase.subscription.state = laterState;
    await sendNotification(purchase);

    await sendNotification(purchase, delayedNotification);

    expect(await getMembership(purchase)).toMatchObject({ status });
  });

  it.each([
    ['a notification', sendNotification],
    ['an entitlement check', ({ account }) => callEndpoint(checkEntitlementsEndpoint, {}, account)],
    ['the hourly job', () => reconcileSubscriptions(context)],
  ])('learns of a renewal from %s', async (_title, triggerRefresh) => {
    const purchase = await createVerifiedPurchase(storeName, {
      expiryMs: context.clock.getNow().getTime() + 1,
    });
    purchase.subscription.expiryMs += 30 * DAY_MS;
    context.clock.advanceTime(2 * HOUR_MS);

    await triggerRefresh(purchase);

    expect(await getMembership(purchase)).toMatchObject({ status: 'active' });
  });
});

it('keeps a refund when the response to an earlier request arrives after it', async () => {
  const purchase = await createVerifiedPurchase('googlePlay', { state: 'refunded' });

  await context.documentStore.runTransaction((transaction) =>
    saveSubscription(transaction, {
      key: { storeName: 'googlePlay', subscriptionId: purchase.purchaseToken },
      subscription: { plan: 'monthly', expiresAt: '2040-01-01T00:00:00.000Z', renewalStatus: 'renewing' },
      checkedAt: '2026-01-01T00:00:00.000Z',
      claimantId: null,
    }),
  );

  expect(await getMembership(purchase)).toMatchObject({ status: 'lapsed' });
});

it.each([
  [{ environment: 'Xcode' }, 400],
  [{ bundleId: 'com.example.other' }, 400],
  [{}, 200],
])('answers an App Store transaction with %o by status %i', async (claims, statusCode) => {
  const purchase = await createPurchase('appStore');
  const purchaseToken = signAppStoreData({ originalTransactionId: purchase.subscription.id, ...claims });

  expect((await verifyPurchase({ ...purchase, purchaseToken })).statusCode).toBe(statusCode);
});

it('accepts the Sandbox transaction of App Review', async () => {
  const purchaseToken = signAppStoreData({ originalTransactionId: '7', environment: 'Sandbox' });

  expect(await stores.appStore.verifier.getSubscriptionId(purchaseToken)).toBe('Sandbox:7');
});

it('refuses an altered App Store notification', async () => {
  const purchase = await createPurchase('appStore');
  const { body } = stores.appStore.buildNotification(purchase.subscription);
  const signedPayload = alterJwt(body.signedPayload, { notificationType: 'DID_RENEW' });

  expect((await sendNotification(purchase, { body: { signedPayload } })).statusCode).toBe(400);
});

it.each([
  ['no token', ''],
  ['another sender', buildPushAuthorization({ email: 'other@example.com' })],
  ['another audience', buildPushAuthorization({ aud: 'other' })],
])('refuses a Google Play notification with %s', async (_title, authorization) => {
  const purchase = await createPurchase('googlePlay');
  const { body } = stores.googlePlay.buildNotification(purchase.subscription);

  expect((await sendNotification(purchase, { body, headers: { authorization } })).statusCode).toBe(400);
});

it.each([
  ['active', 'active', true],
  ['pending', 'pending', false],
  ['paused', 'inactive', false],
])('reports a Google Play purchase in the %s state as %s', async (state, status, isAcknowledged) => {
  const purchase = await createPurchase('googlePlay', { state });

  expect((await verifyPurchase(purchase)).json()).toEqual({ status });
  expect(stores.googlePlay.acknowledgedTokens.has(purchase.purchaseToken)).toBe(isAcknowledged);
});

it('replaces a Google Play subscription after a plan change', async () => {
  const { account, subscription } = await createVerifiedPurchase('googlePlay', {
    productId: 'member_annual',
    expiryMs: Date.UTC(2040, 0),
  });

  await sendNotification(
    await createPurchase('googlePlay', { accountToken: undefined, replacedId: subscription.id }),
  );

  expect(await getMembership({ account })).toMatchObject({ plan: 'monthly' });
});

it('retries a failed Google Play acknowledgement in the hourly job', async () => {
  stores.googlePlay.failingTokens.add('failing-token');
  await createVerifiedPurchase('googlePlay', { id: 'failing-token' });

  await reconcileSubscriptions(context);

  expect(stores.googlePlay.acknowledgedTokens).toContain('failing-token');
});
