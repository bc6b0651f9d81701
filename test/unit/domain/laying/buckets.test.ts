import { getTrailingRange } from '@/domain/dates';
import { getMeanTemperatures, groupIntoBuckets } from '@/domain/laying/buckets';

import {
  createEntries,
  createTimeline,
  createTrailingTimeline,
  createWeatherDay,
  repeatTotal,
  TODAY,
} from '../../../support/laying-fixtures';

const MONDAY = 1;

test('days with eggs, a logged 0, no entry and away have different kinds', () => {
  const timeline = createTrailingTimeline([2, 0, null, null], [{ start: TODAY, end: TODAY }]);
  expect(groupIntoBuckets(timeline, 'day').map((day) => day.kind)).toEqual([
    'eggs',
    'zero',
    'noEntry',
    'away',
  ]);
});

test('a day that shares a collection is spread', () => {
  const entries = createEntries([2, 3]).map((entry) => ({ ...entry, spreadFrom: TODAY }));
  const timeline = createTimeline(entries, getTrailingRange(TODAY, 2));
  expect(groupIntoBuckets(timeline, 'day').map((day) => day.kind)).toEqual(['spread', 'spread']);
});

test('weeks start on the given weekday', () => {
  expect(
    groupIntoBuckets(createTrailingTimeline(repeatTotal(2, 10)), 'week', MONDAY),
  ).toMatchObject([
    { start: '2026-06-21', end: '2026-06-21', eggCount: 2 },
    { start: '2026-06-22', end: '2026-06-28', eggCount: 14 },
    { start: '2026-06-29', end: '2026-06-30', eggCount: 4 },
  ]);
});

test('an incomplete month is averaged over its own days', () => {
  expect(
    groupIntoBuckets(createTrailingTimeline([5, 3, ...repeatTotal(2, 30)]), 'month'),
  ).toMatchObject([
    { end: '2026-05-31', eggsPerDay: 4 },
    { end: '2026-06-30', eggsPerDay: 2 },
  ]);
});

test('mean temperatures use only the recorded days of the range', () => {
  const weatherDays = [
    createWeatherDay('2026-06-20', 40, 30),
    createWeatherDay('2026-06-25', 20, 10),
    createWeatherDay('2026-06-27', 24, 11),
  ];
  expect(getMeanTemperatures(weatherDays, getTrailingRange(TODAY, 7))).toEqual({
    highC: 22,
    lowC: 10.5,
  });
});

test('a range with no weather has no temperatures', () => {
  expect(getMeanTemperatures([], getTrailingRange(TODAY, 7))).toBeNull();
});
