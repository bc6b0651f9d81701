import {
  addDays,
  countDaysBetween,
  getTrailingRange,
  hasOverlap,
  isLocalDate,
  listDates,
  toInstant,
  toLocalDate,
} from '@/domain/dates';

test.each([
  ['spring', '2026-03-09', ['2026-03-07', '2026-03-08', '2026-03-09']],
  ['autumn', '2026-11-02', ['2026-10-31', '2026-11-01', '2026-11-02']],
])('a range over the %s clock change lists each day once', (_season, end, expectedDates) => {
  expect(listDates(getTrailingRange(end, 3))).toEqual(expectedDates);
});

test('addDays includes the leap day', () => {
  expect(addDays('2024-02-28', 1)).toBe('2024-02-29');
});

test('countDaysBetween is negative when end is earlier', () => {
  expect(countDaysBetween('2026-01-01', '2025-12-25')).toBe(-7);
});

test('toLocalDate uses the device time zone', () => {
  expect(toLocalDate(new Date('2026-03-11T03:25:00Z'))).toBe('2026-03-10');
});

test('toInstant uses the UTC offset in effect on that date', () => {
  expect(toInstant('2026-03-08', '09:00').toISOString()).toBe('2026-03-08T16:00:00.000Z');
});

test.each(['2025-02-29', '2025-13-01', '2025-1-1', '2025-01-01T00:00:00Z', ''])(
  '%j is not a local date',
  (text) => {
    expect(isLocalDate(text)).toBe(false);
  },
);

test.each([
  ['2026-05-20', '2026-05-31', false],
  ['2026-05-20', '2026-06-01', true],
  ['2026-06-30', '2026-07-05', true],
  ['2026-07-01', '2026-07-05', false],
])('%s to %s overlaps June: %s', (start, end, expected) => {
  expect(hasOverlap({ start, end }, { start: '2026-06-01', end: '2026-06-30' })).toBe(expected);
});
