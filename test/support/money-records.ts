import type { FinishedBag } from '@/domain/feed';
import type { FeedBag } from '@/domain/schemas/feed-bag';
import type { EggTransfer, Expense } from '@/domain/schemas/money';
import { createId } from '@/store/create-id';

export function createBag(fields: Partial<FeedBag> = {}): FeedBag {
  return {
    id: createId(),
    flockId: 'garden',
    brand: 'Meadow Mill',
    type: 'Layer pellets',
    weightKg: 20,
    priceMinor: 2000,
    currency: 'GBP',
    openedOn: '2026-03-01',
    finishedOn: null,
    ...fields,
  };
}

export function createFinishedBag(openedOn: string, finishedOn: string, fields = {}) {
  return createBag({ openedOn, finishedOn, ...fields }) as FinishedBag;
}

export function createExpense(fields: Partial<Expense> = {}): Expense {
  return {
    id: createId(),
    flockId: 'garden',
    date: '2026-03-01',
    category: 'bedding',
    amountMinor: 1000,
    currency: 'GBP',
    description: null,
    ...fields,
  };
}

export function createTransfer(fields: Partial<EggTransfer> = {}): EggTransfer {
  return {
    id: createId(),
    flockId: 'garden',
    date: '2026-03-01',
    kind: 'sale',
    eggCount: 12,
    amountMinor: 350,
    currency: 'GBP',
    recipient: null,
    ...fields,
  };
}
