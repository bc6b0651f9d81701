import { getTrailingRange, type DateRange } from '@/domain/dates';

import {
  createEntries,
  createTimeline,
  createTrailingTimeline,
  repeatTotal,
} from '../../../support/laying-fixtures';

function listKinds(totals: (number | null)[], awayPeriods: DateRange[] = []) {
  return createTrailingTimeline(totals, awayPeriods).map((day) => day.kind);
}

describe.each([
  { gapDayCount: 14, firstGapDate: '2026-06-16', expectedKind: 'shortGap' },
  { gapDayCount: 15, firstGapDate: '2026-06-15', expectedKind: 'unrecorded' },
])(
  'a run of $gapDayCount days with no entry is $expectedKind',
  ({ gapDayCount, firstGapDate, expectedKind }) => {
    const gap = repeatTotal(null, gapDayCount);
    const entries = createEntries([2, ...gap, 2]);

    test('between two entries', () => {
      expect(listKinds([2, ...gap, 2]).slice(1, -1)).toEqual(gap.map(() => expectedKind));
    });

    test('directly before an unlogged today', () => {
      expect(listKinds([2, ...gap, null]).slice(1, -1)).toEqual(gap.map(() => expectedKind));
    });

    test('when only its last day is in the range', () => {
      const [day] = createTimeline(entries, getTrailingRange('2026-06-29', 1));
      expect(day?.kind).toBe(expectedKind);
    });

    test('when only its first day is in the range', () => {
      const [day] = createTimeline(entries, getTrailingRange(firstGapDate, 1));
      expect(day?.kind).toBe(expectedKind);
    });
  },
);

describe('buildTimeline', () => {
  test('a past run ends at the entry 14 days after the range', () => {
    const entries = createEntries([2, ...repeatTotal(null, 14), 2], '2026-03-16');
    const [day] = createTimeline(entries, getTrailingRange('2026-03-02', 1));
    expect(day?.kind).toBe('shortGap');
  });

  test('a logged 0 is an entry', () => {
    expect(listKinds([0, null, 0])).toEqual(['logged', 'shortGap', 'logged']);
  });

  test('the days before the first entry are unrecorded', () => {
    expect(listKinds([null, null, 3])).toEqual(['unrecorded', 'unrecorded', 'logged']);
  });

  test('an unlogged today is unrecorded', () => {
    expect(listKinds([3, null])).toEqual(['logged', 'unrecorded']);
  });

  test('an away period applies only to its days with no entry', () => {
    const awayPeriod = { start: '2026-06-27', end: '2026-06-28' };
    expect(listKinds([3, null, 4, null, 3], [awayPeriod])).toEqual([
      'logged',
      'away',
      'logged',
      'shortGap',
      'logged',
    ]);
  });

  test.each([
    { end: '2026-03-10', expectedDays: ['03-06', '03-07', '03-08', '03-09', '03-10'] },
    { end: '2025-11-04', expectedDays: ['10-31', '11-01', '11-02', '11-03', '11-04'] },
  ])('each day occurs once over the clock change before $end', ({ end, expectedDays }) => {
    const timeline = createTimeline([], getTrailingRange(end, 5));
    expect(timeline.map((day) => day.date.slice(5))).toEqual(expectedDays);
  });
});
