import { forecastBag } from '@/domain/feed-forecast';

import { createBag, createFinishedBag } from '../../support/money-records';

describe('forecastBag', () => {
  const openBag = createBag({ openedOn: '2026-03-01', weightKg: 10 });
  const fortyDayBag = createFinishedBag('2026-01-01', '2026-02-10');
  const getForecast = (bags, today = '2026-03-06') =>
    forecastBag(openBag, [...bags, openBag], today);

  test('is null without a finished bag', () => {
    expect(getForecast([])).toBeNull();
  });

  test('scales the duration by weight and subtracts the elapsed days', () => {
    expect(getForecast([fortyDayBag])).toEqual({ totalDays: 20, remainingDays: 15, sampleSize: 1 });
  });

  test('never returns a negative remainder', () => {
    expect(getForecast([fortyDayBag], '2026-05-01').remainingDays).toBe(0);
  });

  test('uses only the three most recent bags', () => {
    const bags = [
      createFinishedBag('2024-01-01', '2025-01-01'),
      createFinishedBag('2025-11-01', '2025-11-21'),
      createFinishedBag('2025-12-01', '2025-12-31'),
      fortyDayBag,
    ];
    // 20 + 30 + 40 days for 60 kg.
    expect(getForecast(bags).totalDays).toBe(15);
  });

  test('prefers bags of the same type', () => {
    const corn = createFinishedBag('2026-01-05', '2026-02-25', { type: 'Corn', weightKg: 1 });
    expect(getForecast([fortyDayBag, corn]).totalDays).toBe(20);
  });

  test('uses other types after a change of feed', () => {
    expect(getForecast([{ ...fortyDayBag, type: 'Mash' }]).totalDays).toBe(20);
  });

  test('ignores other flocks', () => {
    expect(getForecast([{ ...fortyDayBag, flockId: 'orchard' }])).toBeNull();
  });

  test('ignores a bag that was finished on its opening day', () => {
    expect(getForecast([createFinishedBag('2026-02-01', '2026-02-01')])).toBeNull();
  });
});
