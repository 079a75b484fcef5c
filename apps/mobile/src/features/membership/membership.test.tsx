import { membershipType } from '@golf/domain/membership';
import { HOUR_MS } from '@golf/domain/primitives';
import { USER_ID } from '@golf/domain/test/builders';
import { act, fireEvent, screen } from '@testing-library/react-native';

import { renderApp } from '../../../test/render-app.tsx';
import { createTestServices } from '../../../test/test-services.ts';

const LAPSED_MEMBERSHIP = {
  id: USER_ID,
  plan: 'annual',
  expiresAt: '2026-01-01T00:00:00.000Z',
  renewalStatus: 'canceled',
};
const PRICES = {
  monthly: { displayPrice: '$10.00', amount: 10, currencyCode: 'USD' },
  annual: { displayPrice: '$60.00', amount: 60, currencyCode: 'USD' },
};

async function renderPaywall(prices = PRICES) {
  const services = createTestServices();
  services.membershipClient.getPrices.mockResolvedValue(prices);
  await renderApp({ url: '/paywall', services, documents: [[membershipType, LAPSED_MEMBERSHIP]] });
  return services;
}

it.each([
  ['pending', async () => 'pending', /waiting for approval/],
  ['canceled', async () => 'canceled', /haven’t been charged/],
  ['unconfirmed', async () => 'unconfirmed', /don’t pay again/],
  ['failed', () => Promise.reject(new Error('service-error')), /store couldn’t finish/],
])('explains a purchase that is %s', async (_title, purchasePlan, expectedText) => {
  (await renderPaywall()).membershipClient.purchasePlan.mockImplementation(purchasePlan);

  await fireEvent.press(await screen.findByRole('button', { name: 'Renew for $60.00 a year' }));

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

it('offers no second purchase while a payment is pending', async () => {
  (await renderPaywall()).membershipClient.purchasePlan.mockResolvedValue('pending');

  await fireEvent.press(await screen.findByRole('button', { name: /^Renew for/ }));

  expect(await screen.findByRole('button', { name: /^Renew for/, disabled: true })).toBeOnTheScreen();
});

it('checks entitlements on launch', async () => {
  expect((await renderPaywall()).membershipClient.checkEntitlements).toHaveBeenCalledTimes(1);
});

it('asks for a connection after 72 hours offline', async () => {
  const { services } = await renderApp({ url: '/paywall' });
  await screen.findByText(/You’re in/);

  services.clock.advanceTime(73 * HOUR_MS);
  await act(() => jest.advanceTimersByTimeAsync(60_000));

  expect(screen.getByText(/over three days since/)).toBeOnTheScreen();
});

describe('a screen that throws while rendering', () => {
  const malformedPrices = { ...PRICES, annual: { ...PRICES.annual, currencyCode: 'invalid' } };

  beforeEach(() => void jest.spyOn(console, 'error').mockImplementation(() => undefined));

  it('is reported', async () => {
    const services = await renderPaywall(malformedPrices);
    await screen.findByText('We found the sand');

    expect(services.analytics.captureException).toHaveBeenCalledWith(
      expect.objectContaining({ name: 'RangeError' }),
    );
  });

  it('recovers on a retry', async () => {
    const services = await renderPaywall(malformedPrices);
    const retryButton = await screen.findByRole('button', { name: 'Try again' });
    services.membershipClient.getPrices.mockResolvedValue(PRICES);
    await act(() => jest.advanceTimersByTimeAsync(1));

    await fireEvent.press(retryButton);

    expect(await screen.findByText('Save 50%')).toBeOnTheScreen();
  });
});
