import {
  countDaysToHatch,
  DEFAULT_INCUBATION_DAYS,
  findHatchingIncubation,
  getDefaultHatchDate,
  getExpectedHatchDate,
  getHatchRate,
  getIncubationStage,
  getLockdownDate,
} from '@/domain/incubation';
import { incubationSchema } from '@/domain/schemas/chicks';

/** Lockdown is on 19 March and the hatch on 22 March. The clocks change on 8 March. */
const incubation = incubationSchema.cast({
  id: 'march',
  flockId: 'flock',
  setOn: '2026-03-01',
  eggCount: 8,
  incubationDays: 21,
});
const endedIncubation = { ...incubation, endedOn: '2026-03-21', hatchedCount: 6 };

test.each([
  ['chicken', '2028-03-12'],
  ['quail', '2028-03-08'],
  ['duck', '2028-03-19'],
  ['turkey', '2028-03-19'],
  ['guineaFowl', '2028-03-19'],
  ['goose', '2028-03-21'],
])('%s eggs set on 20 February of a leap year are due on %s', (species, expectedDate) => {
  const incubationDays = DEFAULT_INCUBATION_DAYS[species];
  expect(getExpectedHatchDate({ setOn: '2028-02-20', incubationDays })).toBe(expectedDate);
});

test('the countdown is in whole days across a clock change', () => {
  expect(countDaysToHatch(incubation, '2026-03-07')).toBe(15);
});

test('lockdown is never before the eggs were set', () => {
  expect(getLockdownDate({ ...incubation, incubationDays: 2 })).toBe('2026-03-01');
});

test.each([
  ['2026-03-18', 'incubating'],
  ['2026-03-19', 'lockdown'],
  ['2026-03-21', 'lockdown'],
  ['2026-03-22', 'due'],
  ['2026-04-30', 'due'],
])('the stage on %s is %s', (today, expectedStage) => {
  expect(getIncubationStage(incubation, today)).toBe(expectedStage);
});

test('6 hatched of 8 set is a hatch rate of 0.75', () => {
  expect(getHatchRate(endedIncubation)).toBe(0.75);
});

test.each([
  ['2026-03-18', undefined],
  ['2026-03-19', 'march'],
  ['2026-03-25', 'march'],
  ['2026-03-26', undefined],
])('the hatching incubation on %s is %s', (today, expectedId) => {
  expect(findHatchingIncubation([incubation], today)?.id).toBe(expectedId);
});

test('an incubation with a result is not hatching', () => {
  expect(findHatchingIncubation([endedIncubation], '2026-03-22')).toBeUndefined();
});

test.each([
  ['2026-03-23', '2026-03-23'],
  ['2026-04-10', '2026-03-22'],
])('a result recorded on %s defaults to %s', (today, expectedDate) => {
  expect(getDefaultHatchDate(incubation, today)).toBe(expectedDate);
});
