import { addDays } from '@/domain/dates';
import { listReminders } from '@/domain/reminders/list-reminders';
import { incubationSchema } from '@/domain/schemas/chicks';

import { createCareRecords, createEvent, createVaccination } from '../../support/care-records';

// Tests run in Los Angeles, which changes from UTC-8 to UTC-7 on 8 March 2026.
const NOW = '2026-03-06T10:00';

const incubation = incubationSchema.cast({
  id: 'eggs',
  flockId: 'flock',
  setOn: '2026-03-01',
  eggCount: 6,
  incubationDays: 21,
});

function createDose(nextDoseDate: string | null, fields = {}) {
  const defaults = { id: nextDoseDate, date: '2026-03-01', vaccine: 'mareks', birdIds: ['Hazel'] };
  return createVaccination({ ...defaults, nextDoseDate, ...fields });
}

function createTreatment(id: string, date: string, withdrawalDays: number, fields = {}) {
  return createEvent({ id, date, withdrawalDays, ...fields });
}

function deriveReminders(sources, now = NOW) {
  const emptySources = {
    ...createCareRecords({}),
    incubations: [],
    eveningReminderTime: null,
    skipsCurrentEvening: false,
  };
  return listReminders({ ...emptySources, ...sources }, new Date(now));
}

function listUtcTimes(sources, now = NOW) {
  return deriveReminders(sources, now).map(({ triggerAt }) =>
    new Date(triggerAt).toISOString().slice(0, 16),
  );
}

describe('dose reminders', () => {
  test('are at 09:00 local time on both sides of a clock change', () => {
    const vaccinations = [createDose('2026-03-07'), createDose('2026-03-08')];
    expect(listUtcTimes({ vaccinations })).toEqual(['2026-03-07T17:00', '2026-03-08T16:00']);
  });

  test.each([
    ['2026-03-06T08:59', 1],
    ['2026-03-06T09:00', 0],
    ['2026-03-07T08:00', 0],
  ])('for 6 March, at %s, number %i', (now, expectedCount) => {
    const vaccinations = [createDose('2026-03-06')];
    expect(deriveReminders({ vaccinations }, now)).toHaveLength(expectedCount);
  });

  test('name the vaccine and the birds', () => {
    expect(deriveReminders({ vaccinations: [createDose('2026-03-07')] })).toMatchObject([
      { title: 'Marek’s vaccine due today', body: 'The next dose is due for Hazel.' },
    ]);
  });

  test('omit a dose that was given early', () => {
    const followUp = createDose(null, { id: 'follow-up', date: '2026-03-05' });
    const vaccinations = [createDose('2026-03-20'), followUp];
    expect(deriveReminders({ vaccinations })).toEqual([]);
  });
});

describe('withdrawal reminders', () => {
  test('are on the morning after the last dose plus the withdrawal days', () => {
    const healthEvents = [createTreatment('a', '2026-03-01', 7, { lastDoseDate: '2026-03-03' })];
    expect(listUtcTimes({ healthEvents })).toEqual(['2026-03-11T16:00']);
  });

  test('are still scheduled early on that morning', () => {
    const healthEvents = [createTreatment('a', '2026-03-01', 4)];
    expect(listUtcTimes({ healthEvents }, '2026-03-06T07:00')).toEqual(['2026-03-06T17:00']);
  });

  test('announce only the later end of overlapping treatments', () => {
    const healthEvents = [
      createTreatment('a', '2026-03-01', 7),
      createTreatment('b', '2026-03-05', 10),
    ];
    expect(listUtcTimes({ healthEvents })).toEqual(['2026-03-16T16:00']);
  });

  test('are omitted while another treatment of the bird continues', () => {
    const healthEvents = [
      createTreatment('a', '2026-03-01', 7),
      createTreatment('b', '2026-03-05', 1, { isStillTreating: true }),
    ];
    expect(deriveReminders({ healthEvents })).toEqual([]);
  });
});

describe('incubation reminders', () => {
  test('are on days 18 and 21 for chicken eggs', () => {
    expect(listUtcTimes({ incubations: [incubation] })).toEqual([
      '2026-03-19T16:00',
      '2026-03-22T16:00',
    ]);
  });

  test('are omitted after the result is recorded', () => {
    const incubations = [{ ...incubation, endedOn: '2026-03-05', hatchedCount: 0 }];
    expect(deriveReminders({ incubations })).toEqual([]);
  });
});

describe('evening reminders', () => {
  const eveningReminderTime = '18:30';

  test('keep the local time across a clock change', () => {
    expect(listUtcTimes({ eveningReminderTime }).slice(0, 3)).toEqual([
      '2026-03-07T02:30',
      '2026-03-08T02:30',
      '2026-03-09T01:30',
    ]);
  });

  test('start tomorrow when the current evening is skipped', () => {
    const [firstReminder] = deriveReminders({ eveningReminderTime, skipsCurrentEvening: true });
    expect(firstReminder.target).toEqual({ kind: 'day', date: '2026-03-07' });
  });
});

describe('the limit of 60', () => {
  function createDailyDoses(length: number) {
    return Array.from({ length }, (_name, index) => createDose(addDays('2027-01-01', index)));
  }

  test('keeps the soonest reminders', () => {
    const reminders = deriveReminders({ vaccinations: createDailyDoses(70).reverse() });
    expect(reminders).toHaveLength(60);
    expect(reminders.at(-1).id).toBe('dose.2027-03-01');
  });

  test('keeps later doses in preference to sooner evening reminders', () => {
    const sources = { vaccinations: createDailyDoses(58), eveningReminderTime: '19:00' };
    const ids = deriveReminders(sources).map(({ id }) => id);
    expect(ids.filter((id) => id.startsWith('dose.'))).toHaveLength(58);
    expect(ids.slice(58)).toEqual(['evening.2026-03-06', 'evening.2026-03-07']);
  });
});
