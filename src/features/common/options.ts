import { CURRENCIES, SPECIES_LABELS } from '@/domain/schemas/fields';
import { toOptions } from '@/ui/options';

export const SPECIES_OPTIONS = toOptions(SPECIES_LABELS);

export const CURRENCY_OPTIONS = CURRENCIES.map((currency) => ({
  value: currency,
  label: currency,
}));
