import { getRegionSettings } from '@/domain/region';

test.each([
  ['US', 'USD', 'fahrenheit', { currency: 'USD', tempUnit: 'F', weightUnit: 'lb' }],
  ['US', 'USD', 'celsius', { currency: 'USD', tempUnit: 'C', weightUnit: 'lb' }],
  ['GB', 'GBP', 'celsius', { currency: 'GBP', tempUnit: 'C', weightUnit: 'kg' }],
  ['CA', 'CAD', 'celsius', { currency: 'CAD', tempUnit: 'C', weightUnit: 'kg' }],
  ['AU', null, 'celsius', { currency: 'AUD', tempUnit: 'C', weightUnit: 'kg' }],
  ['IE', null, 'celsius', { currency: 'EUR', tempUnit: 'C', weightUnit: 'kg' }],
  ['NZ', 'NZD', 'celsius', { currency: 'USD', tempUnit: 'C', weightUnit: 'kg' }],
  [null, null, null, { currency: 'USD', tempUnit: 'C', weightUnit: 'kg' }],
] as const)(
  'region %s with currency %s and unit %s defaults to %j',
  (regionCode, currencyCode, temperatureUnit, expected) => {
    expect(getRegionSettings({ regionCode, currencyCode, temperatureUnit })).toEqual(expected);
  },
);
