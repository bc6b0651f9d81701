import { screen } from '@testing-library/react-native';
import Constants from 'expo-constants';
import { View } from 'react-native';

import { createConfiguredPurchaseService } from '@/adapters/included-premium';
import { PurchaseError } from '@/services/purchases';
import { PREMIUM_STATE } from '@/store/device-state';

import { pressButton, renderApp } from '../support/render-app';

jest.mock('expo-constants', () => ({
  ...jest.requireActual('expo-constants'),
  __esModule: true,
  default: { expoConfig: { scheme: 'flocktracker' } },
}));

const STANDARD_STATUS = { isPremium: false, displayPrice: '4,99 €' };

function renderUpgrade(overrides = {}) {
  const getStatus = async () => STANDARD_STATUS;
  const purchases = { getPrice: getStatus, buy: getStatus, restore: getStatus, ...overrides };
  return renderApp({ initialUrl: '/upgrade', services: { purchases } });
}

test('a default build says that purchases are unavailable', async () => {
  Constants.expoConfig.extra = { isPremiumIncluded: false };
  const services = { purchases: createConfiguredPurchaseService() };
  await renderApp({ initialUrl: '/upgrade', services });
  expect(screen.getByText('Purchases aren’t available in this build')).toBeOnTheScreen();
  expect(screen.queryByText('Buy Premium')).toBeNull();
});

test('a build with isPremiumIncluded is premium after launch', async () => {
  Constants.expoConfig.extra = { isPremiumIncluded: true };
  const { store } = await renderApp({ services: { purchases: createConfiguredPurchaseService() } });
  expect(store.getDeviceState(PREMIUM_STATE)).toBe(true);
});

test.each([
  ['with', 1, { Banner: View }],
  ['without', 0, undefined],
])('a build %s an ad slot shows %d banner', async (_description, expectedCount, ads) => {
  await renderApp({ initialUrl: '/records', services: { ads } });
  expect(screen.queryAllByTestId('ad-banner')).toHaveLength(expectedCount);
});

test.each([
  ['cancelled', /^Cancelled/],
  ['refused', /^The store refused/],
  ['unreachable', /^The store can’t be reached/],
] as const)('a purchase that is %s stays standard with a toast', async (reason, expectedText) => {
  const { store } = await renderUpgrade({ buy: () => Promise.reject(new PurchaseError(reason)) });
  await pressButton('Buy Premium');
  expect(screen.getByTestId('toast')).toHaveTextContent(expectedText);
  expect(store.getDeviceState(PREMIUM_STATE)).toBe(false);
});

test('Restore says when there is no purchase', async () => {
  await renderUpgrade();
  await pressButton('Restore purchase');
  expect(await screen.findByTestId('toast')).toHaveTextContent(/^No purchase was found/);
});

test('Restore is ignored while a purchase is pending', async () => {
  const restore = jest.fn();
  await renderUpgrade({ buy: () => new Promise(() => undefined), restore });
  await pressButton('Buy Premium');
  await pressButton('Restore purchase');
  expect(restore).not.toHaveBeenCalled();
});

test('a price that failed to load can be requested again', async () => {
  const getPrice = jest.fn().mockRejectedValue(new PurchaseError('unreachable'));
  await renderUpgrade({ getPrice });
  getPrice.mockResolvedValue(STANDARD_STATUS);
  await pressButton('Try again');
  expect(screen.getByText('4,99 €')).toBeOnTheScreen();
});
