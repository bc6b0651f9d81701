import { findStarLayer, summarizeYear } from '@/domain/year-summary';

import { createBag } from '../../support/money-records';

const createDay = (date: string, total: number, fields = {}) => ({
  flockId: 'garden',
  date,
  total,
  credits: {},
  ...fields,
});

/** Each entry of `history` is `[date, status, flockId]`. */
function createBird(name: string, ...history: string[][]) {
  return {
    id: name,
    name,
    hatchDate: null,
    history: history.map(([date, status, flockId = 'garden']) => ({ date, status, flockId })),
  };
}

function getSummary(records, query = {}) {
  return summarizeYear(
    { eggDays: [], birds: [], feedBags: [], ...records },
    { year: 2025, flockId: undefined, currency: 'GBP', today: '2026-06-10', ...query },
  );
}

describe('feed cost per egg', () => {
  const records = {
    eggDays: [createDay('2025-05-01', 100)],
    feedBags: [
      createBag({ openedOn: '2024-12-31' }),
      createBag({ openedOn: '2025-12-31', priceMinor: 2000 }),
      createBag({ openedOn: '2025-06-01', priceMinor: 500, flockId: 'orchard' }),
      createBag({ openedOn: '2025-06-01', priceMinor: 900, currency: 'AUD' }),
    ],
  };

  test('uses the bags that any flock opened in the year', () => {
    expect(getSummary(records).feedCostPerEgg).toBe(25);
  });

  test('uses only the bags of a selected flock', () => {
    expect(getSummary(records, { flockId: 'garden' }).feedCostPerEgg).toBe(20);
  });

  test('reports the bags in other currencies', () => {
    expect(getSummary(records).excludedSpending).toEqual([{ currency: 'AUD', amountMinor: 900 }]);
  });
});

describe('best day', () => {
  test('is the earliest of equal days', () => {
    const eggDays = [
      createDay('2025-02-01', 3),
      createDay('2025-04-01', 5),
      createDay('2025-05-01', 5),
    ];
    expect(getSummary({ eggDays }).bestDay).toEqual({ date: '2025-04-01', eggCount: 5 });
  });

  test('adds the flocks of one date', () => {
    const eggDays = [
      createDay('2025-02-01', 5),
      createDay('2025-04-01', 3),
      createDay('2025-04-01', 3, { flockId: 'orchard' }),
    ];
    expect(getSummary({ eggDays }).bestDay).toEqual({ date: '2025-04-01', eggCount: 6 });
  });

  test('is null when every total is 0', () => {
    expect(getSummary({ eggDays: [createDay('2025-02-01', 0)] }).bestDay).toBeNull();
  });
});

describe('birds in care', () => {
  const birds = [
    createBird('soldLater', ['2024-01-01', 'laying'], ['2026-01-01', 'sold']),
    createBird('diedInYear', ['2024-01-01', 'laying'], ['2025-12-31', 'deceased']),
    createBird('arrivedLater', ['2026-02-01', 'laying']),
    createBird('movedLater', ['2024-01-01', 'laying', 'orchard'], ['2026-03-01', 'laying']),
  ];
  const listNames = (query = {}) =>
    getSummary({ birds }, query).birdsInCare.map((bird) => bird.name);

  test('are those on 31 December of a past year', () => {
    expect(listNames()).toEqual(['soldLater', 'movedLater']);
  });

  test('belong to the flock that they were in at year end', () => {
    expect(listNames({ flockId: 'orchard' })).toEqual(['movedLater']);
  });

  test('are those of today in the current year', () => {
    expect(listNames({ year: 2026 })).toEqual(['arrivedLater', 'movedLater']);
  });
});

test('the top layer has the most credits', () => {
  const birds = [createBird('Hazel'), createBird('Dot')];
  const eggDays = [
    createDay('2025-02-01', 9, { credits: { Hazel: 1, Dot: 1 } }),
    createDay('2025-02-02', 1, { credits: { Dot: 1 } }),
  ];
  expect(getSummary({ birds, eggDays }).topLayer).toEqual({ name: 'Dot', eggCount: 2 });
});

test('52 weeks cover every day of a leap year', () => {
  const eggDays = [
    createDay('2024-01-07', 1),
    createDay('2024-01-08', 2),
    createDay('2024-12-31', 4),
  ];
  expect(getSummary({ eggDays }, { year: 2024 }).weeklyEggCounts).toEqual([
    1,
    2,
    ...Array(49).fill(0),
    4,
  ]);
});

test.each([
  [12, 500, true],
  [11, 500, false],
  [5, 20, true],
  [4, 20, false],
])('a top layer with %d of %d eggs is the star layer: %s', (creditCount, eggCount, isExpected) => {
  const topLayer = { name: 'Dot', eggCount: creditCount };

  expect(findStarLayer({ topLayer, eggCount })).toBe(isExpected ? topLayer : null);
});
