import { CURRENCIES, type Currency } from './schemas/fields';
import type { Settings } from './schemas/settings';

interface DeviceRegion {
  regionCode: string | null;
  currencyCode: string | null;
  temperatureUnit: 'celsius' | 'fahrenheit' | null;
}

/** Browsers report a region but no currency. */
const CURRENCY_REGIONS: Record<Currency, string> = {
  USD: 'US',
  GBP: 'GB GG IM JE',
  EUR: 'AD AT BE BG CY DE EE ES FI FR GR HR IE IT LT LU LV MC ME MT NL PT SI SK SM VA',
  AUD: 'AU',
  CAD: 'CA',
};

export function getRegionSettings({
  regionCode,
  currencyCode,
  temperatureUnit,
}: DeviceRegion): Pick<Settings, 'currency' | 'tempUnit' | 'weightUnit'> {
  const currency =
    CURRENCIES.find((code) => code === currencyCode) ??
    CURRENCIES.find((code) => CURRENCY_REGIONS[code].split(' ').includes(regionCode ?? ''));
  return {
    currency: currency ?? 'USD',
    tempUnit: temperatureUnit === 'fahrenheit' ? 'F' : 'C',
    weightUnit: regionCode === 'US' ? 'lb' : 'kg',
  };
}
