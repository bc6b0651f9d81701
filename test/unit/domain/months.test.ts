import { addMonths, getMonthRange, listWeeks } from '@/domain/months';

test('addMonths crosses a year boundary', () => {
  expect(addMonths('2026-01', -1)).toBe('2025-12');
});

test('February of a leap year ends on the 29th', () => {
  expect(getMonthRange('2024-02')).toEqual({ start: '2024-02-01', end: '2024-02-29' });
});

test.each([
  ['Sunday', 0, '2026-02-01', 4],
  ['Monday', 1, '2026-01-26', 5],
])(
  'the weeks of February 2026 start on a %s',
  (_name, firstWeekday, expectedFirstDate, expectedWeekCount) => {
    const weeks = listWeeks(getMonthRange('2026-02'), firstWeekday);
    expect([weeks[0][0], weeks.length]).toEqual([expectedFirstDate, expectedWeekCount]);
  },
);
