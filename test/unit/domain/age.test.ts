import { formatAge, formatBirdAge } from '@/domain/age';

import { createHen } from '../../support/care-records';

test.each([
  ['2026-06-10', '2026-06-10', '0 days'],
  ['2026-06-09', '2026-06-10', '1 day'],
  ['2026-06-03', '2026-06-10', '1 week'],
  ['2026-03-02', '2026-03-16', '2 weeks'], // Spans the start of daylight saving time.
  ['2026-01-01', '2026-06-11', '23 weeks'], // 161 days.
  ['2025-06-11', '2026-06-10', '52 weeks'],
  ['2023-06-11', '2024-06-10', '52 weeks'], // 365 days, with a leap day.
  ['2025-06-10', '2026-06-10', '1 y'],
  ['2025-02-28', '2026-02-28', '1 y'],
  ['2025-03-01', '2026-02-28', '52 weeks'],
  ['2024-02-29', '2025-03-01', '1 y'],
  ['2023-10-10', '2026-06-10', '2 y 8 mo'],
  ['2023-10-11', '2026-06-10', '2 y 7 mo'],
])('a bird hatched on %s is, on %s, %s old', (hatchDate, date, expectedAge) => {
  expect(formatAge(hatchDate, date)).toBe(expectedAge);
});

test('a bird with no hatch date has no age', () => {
  expect(formatBirdAge(createHen('Hazel'), '2026-06-10')).toBeNull();
});

test('the age of a deceased bird stops on the date of death', () => {
  const hen = createHen(
    'Hazel',
    { date: '2024-04-20', status: 'deceased' },
    { date: '2025-01-01', status: 'deceased', flockId: 'orchard' },
  );
  const bird = { ...hen, hatchDate: '2020-01-15' };
  expect(formatBirdAge(bird, '2026-06-10')).toBe('4 y 3 mo');
});
