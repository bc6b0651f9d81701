import type { TemperatureUnit, WeightUnit } from './schemas/settings';

const KILOGRAMS_PER_POUND = 0.45359237;

/** All five supported currencies have 100 minor units. */
export const MINOR_UNITS_PER_MAJOR = 100;

export function convertToKilograms(weight: number, unit: WeightUnit): number {
  return unit === 'kg' ? weight : weight * KILOGRAMS_PER_POUND;
}

export function convertFromKilograms(weightKg: number, unit: WeightUnit): number {
  return unit === 'kg' ? weightKg : weightKg / KILOGRAMS_PER_POUND;
}

export function convertToCelsius(temperature: number, unit: TemperatureUnit): number {
  return unit === 'C' ? temperature : ((temperature - 32) * 5) / 9;
}

export function convertFromCelsius(celsius: number, unit: TemperatureUnit): number {
  return unit === 'C' ? celsius : (celsius * 9) / 5 + 32;
}
