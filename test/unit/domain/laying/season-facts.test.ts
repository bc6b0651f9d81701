import { getTrailingRange } from '@/domain/dates';
import { listSeasonFacts } from '@/domain/laying/season-facts';

import { createWeatherDay, TODAY } from '../../../support/laying-fixtures';

const LONDON = { lat: 51.5, lon: -0.13 };
const SYDNEY = { lat: -33.87, lon: 151.21 };

test.each([
  { coordinates: LONDON, end: '2026-06-30', expectedTypes: [] },
  { coordinates: LONDON, end: '2026-10-15', expectedTypes: ['shorteningDays'] },
  { coordinates: LONDON, end: '2026-01-31', expectedTypes: ['shortDays'] },
  { coordinates: SYDNEY, end: '2026-04-15', expectedTypes: ['shorteningDays'] },
])(
  'latitude $coordinates.lat on $end gives $expectedTypes',
  ({ coordinates, end, expectedTypes }) => {
    const facts = listSeasonFacts([], coordinates, getTrailingRange(end, 29));
    expect(facts.map((fact) => fact.type)).toEqual(expectedTypes);
  },
);

test('heat lists the days at 30 °C or above', () => {
  const weatherDays = [
    createWeatherDay('2026-06-20', 30, 18),
    createWeatherDay('2026-06-21', 29, 18),
    createWeatherDay('2026-06-22', 34, 20),
  ];
  expect(listSeasonFacts(weatherDays, null, getTrailingRange(TODAY, 29))).toEqual([
    { type: 'heat', range: { start: '2026-06-20', end: '2026-06-22' }, dayCount: 2, extremeC: 34 },
  ]);
});

test('cold lists the days at 0 °C or below', () => {
  const weatherDays = [
    createWeatherDay('2026-06-20', 5, 1),
    createWeatherDay('2026-06-21', 2, -6),
    createWeatherDay('2026-06-22', 4, 0),
  ];
  expect(listSeasonFacts(weatherDays, null, getTrailingRange(TODAY, 29))).toEqual([
    { type: 'cold', range: { start: '2026-06-21', end: '2026-06-22' }, dayCount: 2, extremeC: -6 },
  ]);
});
