import { Platform, type KeyboardTypeOptions } from 'react-native';

import { parseDecimal } from '@/domain/decimal';
import type { TemperatureUnit, WeightUnit } from '@/domain/schemas/settings';
import {
  convertFromCelsius,
  convertFromKilograms,
  convertToCelsius,
  convertToKilograms,
  MINOR_UNITS_PER_MAJOR,
} from '@/domain/units';

import { localizeDecimalSeparator } from '../format';

/** Converts between a stored number and the text in its input. `parseText` throws a `Refusal`. */
export interface NumberCodec {
  keyboardType: KeyboardTypeOptions;
  formatValue(value: number): string;
  parseText(text: string): number;
}

function roundToDecimals(value: number, decimalCount: number): number {
  return Number(value.toFixed(decimalCount));
}

function formatDecimal(value: number): string {
  return localizeDecimalSeparator(String(roundToDecimals(value, 2)));
}

export const COUNT_CODEC: NumberCodec = {
  keyboardType: 'number-pad',
  formatValue: String,
  parseText: parseDecimal,
};

export const MONEY_CODEC: NumberCodec = {
  keyboardType: 'decimal-pad',
  formatValue: (amountMinor) =>
    localizeDecimalSeparator((amountMinor / MINOR_UNITS_PER_MAJOR).toFixed(2)),
  // Rounding removes only floating-point error. A fraction of a minor unit is left for the schema to reject.
  parseText: (text) =>
    roundToDecimals(parseDecimal(text.replace(/[$£€]/, '')) * MINOR_UNITS_PER_MAJOR, 4),
};

export function createWeightCodec(unit: WeightUnit): NumberCodec {
  return {
    keyboardType: 'decimal-pad',
    formatValue: (weightKg) => formatDecimal(convertFromKilograms(weightKg, unit)),
    parseText: (text) => convertToKilograms(parseDecimal(text), unit),
  };
}

export function createTemperatureCodec(unit: TemperatureUnit): NumberCodec {
  return {
    // The iOS number pads have no minus key.
    keyboardType: Platform.select({
      ios: 'numbers-and-punctuation',
      android: 'numeric',
      default: 'default',
    }),
    formatValue: (celsius) => formatDecimal(convertFromCelsius(celsius, unit)),
    parseText: (text) => convertToCelsius(parseDecimal(text), unit),
  };
}
