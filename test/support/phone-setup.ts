import { NativeModules } from 'react-native';

import './unit-setup';

// On Android, the date picker requires its native modules as soon as it is imported.
for (const name of [
  'RNCDatePicker',
  'RNCTimePicker',
  'RNCMaterialDatePicker',
  'RNCMaterialTimePicker',
]) {
  NativeModules[name] = { open: jest.fn(), dismiss: jest.fn() };
}

// React Native installs this global at launch, and the Jest preset does not.
globalThis.requestIdleCallback = (callback) => setTimeout(callback, 0);

jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);

jest.mock('expo-localization', () => ({
  getLocales: () => [
    {
      languageTag: 'en-GB',
      regionCode: 'GB',
      currencyCode: 'GBP',
      temperatureUnit: 'celsius',
      decimalSeparator: '.',
    },
  ],
  getCalendars: () => [{ firstWeekday: 2, uses24hourClock: true, timeZone: process.env.TZ }],
}));

// The test renderer has no layout, and FlashList renders no items into a viewport of size 0.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 80 }),
}));

beforeEach(() => {
  jest.spyOn(console, 'error').mockClear();
});

// React reports a render error that an error boundary caught only through `console.error`.
afterEach(() => {
  const loggedValues = jest.spyOn(console, 'error').mock.calls.flat();
  expect(loggedValues.filter((value) => value instanceof Error)).toEqual([]);
});
