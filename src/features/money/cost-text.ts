import type { Currency } from '@/domain/schemas/fields';
import { formatMoney, NO_VALUE } from '@/ui/format';

export function formatCostPerEgg(costMinor: number | null, currency: Currency): string {
  return costMinor === null ? NO_VALUE : formatMoney(Math.round(costMinor), currency);
}
