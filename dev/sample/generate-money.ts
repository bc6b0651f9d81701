import { getTrailingRange, isInRange } from '@/domain/dates';
import { countEggs } from '@/domain/eggs';
import type { EggDay } from '@/domain/schemas/egg-day';
import type { FeedBag } from '@/domain/schemas/feed-bag';
import type { EggTransfer, Expense } from '@/domain/schemas/money';

import { getCyclicItem, listPeriodicDates, type GeneratorContext } from './generator-context';

export const SAMPLE_CURRENCY = 'GBP';

const BAG_WEIGHT_KG = 20;
const FEED_KG_PER_HEN_DAY = 0.125;
const TRANSFER_INTERVAL_DAYS = 14;
const MIN_EGGS_FOR_TRANSFER = 26;

type ExpenseItem = Pick<Expense, 'category' | 'description' | 'amountMinor'>;

const SETUP_EXPENSES: readonly ExpenseItem[] = [
  { category: 'housing', description: 'Second-hand coop', amountMinor: 12000 },
  { category: 'equipment', description: 'Feeder and drinker', amountMinor: 2598 },
];

const ROUTINE_EXPENSES: readonly ExpenseItem[] = [
  { category: 'bedding', description: 'Hemp bedding', amountMinor: 1150 },
  { category: 'supplements', description: 'Oyster shell', amountMinor: 450 },
  { category: 'bedding', description: 'Straw', amountMinor: 600 },
  { category: 'health', description: 'Mite powder', amountMinor: 899 },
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
  const setupExpenses = SETUP_EXPENSES.map((expense) => ({ ...expense, date: range.start }));
  const routineExpenses = listPeriodicDates(range, 45, 5).map((date, index) => ({
    ...getCyclicItem(ROUTINE_EXPENSES, index),
    date,
  }));
  return [...setupExpenses, ...routineExpenses].map((expense) => ({
    id: createId(),
    flockId,
    currency: SAMPLE_CURRENCY,
    ...expense,
  }));
}

/** Generates a sale or gift for each fortnight of `eggDays` that has eggs to spare. */
export function generateEggTransfers(
  { flockId, range, createId }: GeneratorContext,
  eggDays: readonly EggDay[],
): EggTransfer[] {
  const dates = listPeriodicDates(range, TRANSFER_INTERVAL_DAYS, 6).filter((date) => {
    const period = getTrailingRange(date, TRANSFER_INTERVAL_DAYS);
    return countEggs(eggDays.filter((day) => isInRange(day.date, period))) >= MIN_EGGS_FOR_TRANSFER;
  });
  return dates.map((date, index) => ({
    id: createId(),
    flockId,
    date,
    currency: SAMPLE_CURRENCY,
    ...(index % 3 === 0
      ? { kind: 'gift', eggCount: 6, amountMinor: 0, recipient: 'Next door' }
      : { kind: 'sale', eggCount: 12, amountMinor: 350, recipient: 'Honesty box' }),
  }));
}
