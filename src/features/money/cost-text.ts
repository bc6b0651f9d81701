import type { Currency } from '@/domain/schemas/fields';
import { formatMoney } from '@/ui/format';

export function formatCostPerEgg(costMinor: number | null, currency: Currency): string {
  return costMinor === null ? '—' : formatMoney(Math.round(costMinor), currency);
}
