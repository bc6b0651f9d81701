import { getCostPerEgg, type Amount } from '@/domain/amounts';
import { getYearRange } from '@/domain/dates';
import { getFirstMoneyDate, listMoneyEntries } from '@/domain/money-records';
import { summarizeMoney } from '@/domain/money-summary';
import { compareWithShop } from '@/domain/shop-comparison';

import { createBag, createExpense, createTransfer } from '../../support/money-records';

const records = {
  feedBags: [
    createBag({ openedOn: '2025-12-31', finishedOn: '2026-02-01' }),
    createBag({ openedOn: '2026-01-01', priceMinor: 2000 }),
    createBag({ priceMinor: 1800, currency: 'EUR' }),
  ],
  expenses: [
    createExpense({ date: '2026-12-31', category: 'health', amountMinor: 2500 }),
    createExpense({ date: '2026-02-01', amountMinor: 500 }),
    createExpense({ date: '2026-02-02', amountMinor: 200, currency: 'EUR' }),
  ],
  eggTransfers: [
    createTransfer({ date: '2026-04-01', eggCount: 24, amountMinor: 700 }),
    createTransfer({ date: '2026-04-02', eggCount: 6, amountMinor: 300, currency: 'USD' }),
    createTransfer({ date: '2026-01-05', kind: 'gift', eggCount: 20, amountMinor: 0 }),
  ],
};
const summary = summarizeMoney(records, getYearRange(2026), 'GBP');

describe('getCostPerEgg', () => {
  const costs: Amount[] = [
    { amountMinor: 2000, currency: 'GBP' },
    { amountMinor: 900, currency: 'EUR' },
  ];

  test('divides the costs in one currency by the egg count', () => {
    expect(getCostPerEgg(costs, 'GBP', 100)).toBe(20);
  });

  test('is null without eggs', () => {
    expect(getCostPerEgg(costs, 'GBP', 0)).toBeNull();
  });

  test('is null without a cost in the currency', () => {
    expect(getCostPerEgg(costs, 'CAD', 100)).toBeNull();
  });

  test('is 0 for a free bag', () => {
    expect(getCostPerEgg([{ amountMinor: 0, currency: 'GBP' }], 'GBP', 100)).toBe(0);
  });
});

describe('summarizeMoney', () => {
  test('spending is the bags opened in the range plus its expenses', () => {
    expect(summary.spentMinor).toBe(2000 + 2500 + 500);
  });

  test('earnings are the sales in the currency', () => {
    expect(summary.earnedMinor).toBe(700);
  });

  test('egg counts include every currency', () => {
    expect(summary).toMatchObject({ soldEggCount: 30, givenEggCount: 20 });
  });

  test('categories are in descending order of amount', () => {
    expect(summary.categoryTotals).toMatchObject([
      { category: 'health', amountMinor: 2500 },
      { category: 'feed', amountMinor: 2000 },
      { category: 'bedding', amountMinor: 500 },
    ]);
  });

  test('other currencies have separate totals', () => {
    expect(summary).toMatchObject({
      excludedSpending: [{ currency: 'EUR', amountMinor: 2000 }],
      excludedEarnings: [{ currency: 'USD', amountMinor: 300 }],
    });
  });
});

describe('compareWithShop', () => {
  test('values only the kept eggs at the shop price', () => {
    // 50.00 for 200 eggs. 150 kept at 0.30 each, plus 7.00 earned.
    expect(compareWithShop(summary, 200, 360)).toEqual({
      ownDozenMinor: 300,
      keptEggCount: 150,
      keptValueMinor: 4500,
      savingMinor: 200,
    });
  });

  test('keeps no eggs when more were sold than laid', () => {
    expect(compareWithShop(summary, 10, 360)).toMatchObject({
      keptEggCount: 0,
      savingMinor: -4300,
    });
  });

  test('is null without eggs', () => {
    expect(compareWithShop(summary, 0, 360)).toBeNull();
  });
});

test('entries are in descending date order', () => {
  expect(listMoneyEntries(records).map((entry) => entry.date.slice(5))).toEqual([
    '12-31',
    '04-02',
    '04-01',
    '02-02',
    '02-01',
    '01-05',
  ]);
});

test('the first date includes feed bags', () => {
  expect(getFirstMoneyDate(records, '2027-01-01')).toBe('2025-12-31');
});
