import type { TemperatureUnit, WeightUnit } from '@/domain/schemas/settings';
import { convertFromCelsius, convertFromKilograms, MINOR_UNITS_PER_MAJOR } from '@/domain/units';

import type { CsvCell } from './csv-text';

export function toMoneyCell(amountMinor: number): CsvCell {
  return (amountMinor / MINOR_UNITS_PER_MAJOR).toFixed(2);
}

export function toWeightCell(weightKg: number, unit: WeightUnit): CsvCell {
  return Number(convertFromKilograms(weightKg, unit).toFixed(3));
}

export function toTemperatureCell(celsius: number, unit: TemperatureUnit): CsvCell {
  return Number(convertFromCelsius(celsius, unit).toFixed(2));
}

export function toListCell(items: readonly CsvCell[]): CsvCell {
  return items.join(', ');
}
