import type { CareRecords } from '@/domain/care-history';
import type { HealthEvent } from '@/domain/schemas/health-event';
import { getWithdrawalEnd, listActiveWithdrawals } from '@/domain/withdrawal';

import { createCareRecords, createEvent, createHen } from '../../support/care-records';

function listEnds(date: string, ...events: Partial<HealthEvent>[]) {
  const records = createCareRecords({ healthEvents: events.map(createEvent) });
  return listActiveWithdrawals(records, date, 'garden').map(({ end }) => end);
}

/** The default event withdraws Maple's eggs from 1 through 8 June. */
function listAffectedFlockIds(date: string, overrides: Partial<CareRecords>) {
  const records = createCareRecords({
    healthEvents: [createEvent({ withdrawalDays: 7 })],
    ...overrides,
  });
  return ['garden', 'orchard'].filter(
    (flockId) => listActiveWithdrawals(records, date, flockId).length > 0,
  );
}

describe('getWithdrawalEnd', () => {
  test.each([
    ['a single dose', '2026-06-01', null, 7, '2026-06-08'],
    ['a course', '2026-06-01', '2026-06-05', 7, '2026-06-12'],
    ['0 days', '2026-06-01', '2026-06-05', 0, '2026-06-05'],
    ['a leap day', '2024-02-20', null, 14, '2024-03-05'],
    ['a clock change', '2026-10-30', null, 3, '2026-11-02'],
    ['a year end', '2026-12-20', null, 28, '2027-01-17'],
  ])('handles %s', (_name, date, lastDoseDate, withdrawalDays, expectedEnd) => {
    expect(getWithdrawalEnd(createEvent({ date, lastDoseDate, withdrawalDays }))).toBe(expectedEnd);
  });
});

describe('the period', () => {
  test.each([
    ['2026-05-31', []],
    ['2026-06-01', ['2026-06-08']],
    ['2026-06-08', ['2026-06-08']],
    ['2026-06-09', []],
  ])('has inclusive bounds: %s', (date, expectedEnds) => {
    expect(listEnds(date, { withdrawalDays: 7 })).toEqual(expectedEnds);
  });

  test('covers the dose date when withdrawalDays is 0', () => {
    expect(listEnds('2026-06-01', { withdrawalDays: 0 })).toEqual(['2026-06-01']);
  });

  test('does not exist when withdrawalDays is null', () => {
    expect(listEnds('2026-06-01', { isStillTreating: true })).toEqual([]);
  });

  test('has no end while the treatment continues', () => {
    expect(listEnds('2027-06-01', { withdrawalDays: 7, isStillTreating: true })).toEqual([null]);
  });
});

describe('several periods of one bird', () => {
  test.each([
    ['overlapping', { date: '2026-06-05', withdrawalDays: 7 }, '2026-06-12'],
    ['contained', { date: '2026-06-02', withdrawalDays: 2 }, '2026-06-08'],
    ['adjacent', { date: '2026-06-09', withdrawalDays: 1 }, '2026-06-10'],
    ['separate', { date: '2026-06-10', withdrawalDays: 1 }, '2026-06-08'],
    ['continuing', { date: '2026-06-02', withdrawalDays: 1, isStillTreating: true }, null],
  ])('give one end with a second period that is %s', (_name, event, expectedEnd) => {
    expect(listEnds('2026-06-03', event, { withdrawalDays: 7 })).toEqual([expectedEnd]);
  });

  test('do not extend the period of another bird', () => {
    const hazelEvent = { birdIds: ['Hazel'], withdrawalDays: 14 };
    expect(listEnds('2026-06-03', { withdrawalDays: 7 }, hazelEvent)).toEqual([
      '2026-06-08',
      '2026-06-15',
    ]);
  });
});

describe('the affected flocks', () => {
  test.each([
    ['2026-06-03', ['garden']],
    ['2026-06-04', ['garden', 'orchard']],
    ['2026-06-05', ['orchard']],
  ])('follow a bird that moves on 4 June: %s', (date, expectedFlockIds) => {
    const birds = [createHen('Maple', { date: '2026-06-04', flockId: 'orchard' })];
    expect(listAffectedFlockIds(date, { birds })).toEqual(expectedFlockIds);
  });

  test.each([
    ['2026-06-04', ['garden']],
    ['2026-06-05', []],
  ])('end after the day of a sale on 4 June: %s', (date, expectedFlockIds) => {
    const birds = [createHen('Maple', { date: '2026-06-04', status: 'sold' })];
    expect(listAffectedFlockIds(date, { birds })).toEqual(expectedFlockIds);
  });

  test('include the flock of a missing bird that returns', () => {
    const birds = [
      createHen('Maple', { date: '2026-06-02', status: 'missing' }, { date: '2026-06-06' }),
    ];
    expect(listAffectedFlockIds('2026-06-06', { birds })).toEqual(['garden']);
  });

  test('include the flock of a retired hen', () => {
    const birds = [createHen('Maple', { date: '2026-01-01', status: 'retired' })];
    expect(listAffectedFlockIds('2026-06-03', { birds })).toEqual(['garden']);
  });

  test('are empty for a rooster', () => {
    const birds = [createHen('Maple', { date: '2026-01-01', status: 'rooster' })];
    expect(listAffectedFlockIds('2026-06-03', { birds })).toEqual([]);
  });

  test('are all flocks for an event without a bird', () => {
    const healthEvents = [createEvent({ birdIds: [], withdrawalDays: 7 })];
    expect(listAffectedFlockIds('2026-06-03', { healthEvents })).toEqual(['garden', 'orchard']);
  });
});
