import { addDays, type DateRange } from '@/domain/dates';
import { detectLayingDrop } from '@/domain/laying/drop';

import { createEntries, repeatTotal, TODAY } from '../../../support/laying-fixtures';

const BASELINE = repeatTotal(4, 20);

/** `totals` ends yesterday. */
function detectDrop(totals: (number | null)[], awayPeriods: DateRange[] = []) {
  return detectLayingDrop({
    entries: createEntries(totals, addDays(TODAY, -1)),
    awayPeriods,
    today: TODAY,
  });
}

function repeatPattern(pattern: (number | null)[], count: number) {
  return Array.from({ length: count }, () => pattern).flat();
}

describe('a drop is reported', () => {
  test('with both rates when laying halves', () => {
    expect(detectDrop([...BASELINE, ...repeatPattern([1, 3], 7)])).toEqual({
      baselineStart: '2026-06-02',
      baselineEggsPerDay: 4,
      recentEggsPerDay: 2,
    });
  });

  test('when laying halves soon after it rose', () => {
    const totals = [
      ...repeatTotal(0, 15),
      ...repeatPattern([3, 5], 7),
      ...repeatPattern([1, 3], 7),
    ];
    expect(detectDrop(totals)?.recentEggsPerDay).toBe(2);
  });

  test('when every recent day is a logged 0', () => {
    expect(detectDrop([...BASELINE, ...repeatTotal(0, 14)])?.recentEggsPerDay).toBe(0);
  });

  test('when collections on every second day halve', () => {
    expect(
      detectDrop([...repeatPattern([null, 8], 10), ...repeatPattern([null, 4], 7)])
        ?.recentEggsPerDay,
    ).toBe(2);
  });
});

describe('no drop is reported', () => {
  test.each([
    { name: 'an empty log', totals: [] },
    {
      name: 'a return to the usual rate after 14 days above it',
      totals: [
        ...repeatPattern([1, 3], 8),
        ...repeatPattern([2, 4], 7),
        ...repeatPattern([1, 3], 7),
      ],
    },
    {
      name: 'a decrease of less than a quarter',
      totals: [...repeatTotal(10, 20), ...repeatTotal(8, 14)],
    },
    { name: 'a baseline of one week', totals: [...repeatTotal(4, 7), ...repeatTotal(1, 14)] },
    { name: 'a baseline of 7 eggs', totals: [...repeatPattern([0, 1], 10), ...repeatTotal(0, 14)] },
    { name: 'a log that stops', totals: [...BASELINE, ...repeatTotal(null, 10)] },
    { name: 'an unlogged week', totals: [...BASELINE, ...repeatTotal(null, 7), 4, 4] },
    {
      name: 'a log that skips every second day',
      totals: [...BASELINE, null, 4, ...repeatPattern([null, 4], 7)],
    },
    {
      name: 'a change to less frequent collections',
      totals: [...BASELINE, ...repeatPattern([null, null, 12], 4), null, null],
    },
    {
      name: 'a change to daily collections',
      totals: [...repeatPattern([null, null, 12], 7), ...repeatTotal(4, 14)],
    },
  ])('for $name', ({ totals }) => {
    expect(detectDrop(totals)).toBeNull();
  });

  test('when most recent days are away', () => {
    const awayPeriod = { start: '2026-06-16', end: '2026-06-25' };
    expect(
      detectDrop([...BASELINE, ...repeatTotal(null, 10), 1, 1, 1, 1], [awayPeriod]),
    ).toBeNull();
  });
});
