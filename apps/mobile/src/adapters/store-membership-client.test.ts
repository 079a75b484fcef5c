import * as Store from 'expo-iap';
import { Platform } from 'react-native';

import { ApiError, ConnectionError } from '../services/api-client.ts';
import { storeMembershipClient as client } from './store-membership-client.ts';

jest.mock('expo-iap', () => ({
  ErrorCode: jest.requireActual('expo-iap').ErrorCode,
  fetchProducts: jest.fn(),
  finishTransaction: jest.fn(),
  getAvailablePurchases: jest.fn(),
  getPendingTransactionsIOS: jest.fn(),
  initConnection: jest.fn(),
  requestPurchase: jest.fn(),
  restorePurchases: jest.fn(),
}));

const PRODUCT = { type: 'subs', displayPrice: '9,99 €', price: 9.99, currency: 'EUR' };
const PURCHASE = { productId: 'member_annual', purchaseState: 'purchased', purchaseToken: 'token' };
const callEndpoint = jest.fn();
const account = { userId: 'user-id', apiClient: { callEndpoint } };

function buildPlayOffer(offerTokenAndroid, price, phaseCount) {
  return {
    offerTokenAndroid,
    price,
    displayPrice: `${price} €`,
    pricingPhasesAndroid: { pricingPhaseList: Array(phaseCount) },
  };
}

beforeEach(() => {
  jest.resetAllMocks();
  jest.replaceProperty(Platform, 'OS', 'ios');
  Store.fetchProducts.mockResolvedValue([PRODUCT]);
  Store.requestPurchase.mockResolvedValue(PURCHASE);
  Store.getAvailablePurchases.mockResolvedValue([PURCHASE]);
  callEndpoint.mockResolvedValue({ status: 'active' });
});

it('returns the price that the store formats', async () => {
  expect((await client.getPrices()).monthly).toEqual({
    displayPrice: '9,99 €',
    amount: 9.99,
    currencyCode: 'EUR',
  });
});

it('rejects when the store lacks a product', async () => {
  Store.fetchProducts.mockResolvedValue([]);

  await expect(client.getPrices()).rejects.toThrow('member_monthly');
});

it('buys the base plan on Google Play', async () => {
  Store.fetchProducts.mockResolvedValue([
    { ...PRODUCT, subscriptionOffers: [buildPlayOffer('trial', 0, 2), buildPlayOffer('base', 70, 1)] },
  ]);

  await client.purchasePlan(account, 'annual');

  expect(Store.requestPurchase.mock.lastCall[0].request.google.subscriptionOffers).toEqual([
    { sku: 'member_annual', offerToken: 'base' },
  ]);
});

it('attaches the account to a purchase', async () => {
  await client.purchasePlan(account, 'annual');

  expect(Store.requestPurchase.mock.lastCall[0].request).toMatchObject({
    apple: { appAccountToken: 'user-id' },
    google: { obfuscatedAccountId: 'user-id' },
  });
});

it('finishes a purchase that the server verified', async () => {
  expect(await client.purchasePlan(account, 'annual')).toBe('active');
  expect(Store.finishTransaction).toHaveBeenCalledTimes(1);
});

it('leaves a purchase unfinished when the server is unreachable', async () => {
  callEndpoint.mockRejectedValue(new ConnectionError(null));

  expect(await client.purchasePlan(account, 'annual')).toBe('unconfirmed');
  expect(Store.finishTransaction).not.toHaveBeenCalled();
});

it('does not submit a pending purchase', async () => {
  Store.requestPurchase.mockResolvedValue([{ ...PURCHASE, purchaseState: 'pending' }]);

  expect(await client.purchasePlan(account, 'annual')).toBe('pending');
  expect(callEndpoint).not.toHaveBeenCalled();
});

it.each([
  ['user-cancelled', 'canceled'],
  ['deferred-payment', 'pending'],
  ['already-owned', 'active'],
])('reports the store error %s as %s', async (code, expectedOutcome) => {
  Store.requestPurchase.mockRejectedValue(Object.assign(new Error(code), { code }));

  expect(await client.purchasePlan(account, 'annual')).toBe(expectedOutcome);
});

it('restores nothing from an empty store account', async () => {
  Store.getAvailablePurchases.mockResolvedValue([]);

  expect(await client.restorePurchases(account)).toBe('inactive');
});

it('completes an interrupted App Store purchase queued behind that of another account', async () => {
  Store.getPendingTransactionsIOS.mockResolvedValue([{ ...PURCHASE, purchaseToken: 'other' }, PURCHASE]);
  callEndpoint.mockImplementation(async (_endpoint, { purchaseToken }) => {
    if (purchaseToken === 'other') throw new ApiError(409, 'purchaseInUse', '');
    return { status: 'active' };
  });

  await client.checkEntitlements(account);

  expect(Store.finishTransaction.mock.calls).toEqual([[{ purchase: PURCHASE, isConsumable: false }]]);
});

it('submits only the unacknowledged Google Play purchases', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');
  Store.getAvailablePurchases.mockResolvedValue([
    { ...PURCHASE, isAcknowledgedAndroid: false },
    { ...PURCHASE, isAcknowledgedAndroid: true, purchaseToken: 'acknowledged' },
  ]);

  await client.checkEntitlements(account);

  expect(callEndpoint.mock.lastCall[1]).toEqual({ storeName: 'googlePlay', purchaseToken: 'token' });
});
