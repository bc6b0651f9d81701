import type { FeedBag } from '@/domain/schemas/feed-bag';
import type { EggTransfer, Expense } from '@/domain/schemas/money';

import { getCyclicItem, listPeriodicDates, type GeneratorContext } from './generator-context';

export const SAMPLE_CURRENCY = 'GBP';

const BAG_WEIGHT_KG = 20;
const FEED_KG_PER_HEN_DAY = 0.125;

const EXPENSES: readonly Pick<Expense, 'category' | 'description' | 'amountMinor'>[] = [
  { category: 'bedding', description: 'Hemp bedding', amountMinor: 1150 },
  { category: 'supplements', description: 'Oyster shell', amountMinor: 450 },
  { category: 'health', description: 'Mite powder', amountMinor: 899 },
  { category: 'equipment', description: 'Drinker', amountMinor: 1299 },
];

export function generateFeedBags({
  flockId,
  henCount,
  range,
  getRandom,
  createId,
}: GeneratorContext): FeedBag[] {
  const daysPerBag = Math.ceil(BAG_WEIGHT_KG / (henCount * FEED_KG_PER_HEN_DAY));
  const openingDates = listPeriodicDates(range, daysPerBag, Math.floor(daysPerBag / 2));
  return openingDates.map((openedOn, index) => ({
    id: createId(),
    flockId,
    brand: 'Meadow Mill',
    type: 'Layer pellets',
    weightKg: BAG_WEIGHT_KG,
    priceMinor: 1350 + Math.floor(getRandom() * 6) * 50,
    currency: SAMPLE_CURRENCY,
    openedOn,
    finishedOn: openingDates[index + 1] ?? null,
  }));
}

export function generateExpenses({ flockId, range, createId }: GeneratorContext): Expense[] {
  return listPeriodicDates(range, 45, 5).map((date, index) => ({
    id: createId(),
    flockId,
    date,
    currency: SAMPLE_CURRENCY,
    ...getCyclicItem(EXPENSES, index),
  }));
}

export function generateEggTransfers({
  flockId,
  range,
  createId,
}: GeneratorContext): EggTransfer[] {
  return listPeriodicDates(range, 14, 6).map((date, index) => ({
    id: createId(),
    flockId,
    date,
    currency: SAMPLE_CURRENCY,
    ...(index % 3 === 0
      ? { kind: 'gift', eggCount: 6, amountMinor: 0, recipient: 'Next door' }
      : { kind: 'sale', eggCount: 12, amountMinor: 350, recipient: 'Honesty box' }),
  }));
}
