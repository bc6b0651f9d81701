import {
  measureDetectionRate,
  measureFalsePositiveRate,
  type Scenario,
} from '../../../support/laying-simulation';

const SEED = 20_260;
const YEAR_COUNT = 20;
const TRIAL_COUNT = 200;

test.each<Scenario>([
  { henCount: 3, layRate: 0.3, pattern: 'daily' },
  { henCount: 3, layRate: 0.6, pattern: 'daily' },
  { henCount: 3, layRate: 0.7, pattern: 'eggButtonOnly' },
  { henCount: 3, layRate: 0.6, pattern: 'everyOneToFourDays' },
  { henCount: 5, layRate: 0.5, pattern: 'everyThirdDay' },
  { henCount: 5, layRate: 0.7, pattern: 'incomplete' },
  { henCount: 12, layRate: 0.4, pattern: 'daily' },
])(
  '$henCount hens at a steady $layRate, logged $pattern, show a drop on under 2% of days',
  (scenario) => {
    expect(measureFalsePositiveRate(scenario, YEAR_COUNT, SEED)).toBeLessThan(0.02);
  },
);

test.each<Scenario>([
  { henCount: 5, layRate: 0.6, pattern: 'daily' },
  { henCount: 5, layRate: 0.8, pattern: 'daily' },
  { henCount: 5, layRate: 0.7, pattern: 'eggButtonOnly' },
])(
  'a halving from $layRate in $henCount hens, logged $pattern, is detected 9 times in 10',
  (scenario) => {
    expect(measureDetectionRate(scenario, TRIAL_COUNT, SEED)).toBeGreaterThanOrEqual(0.9);
  },
);

// The rate is close to the limit here, so the sampling error must be smaller.
test('a halving from 0.5 in 5 hens, logged daily, is detected 9 times in 10', () => {
  const scenario: Scenario = { henCount: 5, layRate: 0.5, pattern: 'daily' };
  expect(measureDetectionRate(scenario, 5 * TRIAL_COUNT, SEED)).toBeGreaterThanOrEqual(0.9);
});
