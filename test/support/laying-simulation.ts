import { randomBinomial, randomInt, randomLcg } from 'd3-random';

import { addDays, isInRange, listDates, type LocalDate } from '@/domain/dates';
import { createEggDay } from '@/domain/eggs';
import { detectLayingDrop, getDropLookupRange } from '@/domain/laying/drop';
import type { EggDay } from '@/domain/schemas/egg-day';

const FIRST_DATE = '2020-01-01';
const FIRST_OBSERVED_DATE = '2020-02-15';

const LOGGING_PATTERNS = {
  daily: { minInterval: 1, maxInterval: 1, logsZero: true, omissionProbability: 0 },
  eggButtonOnly: { minInterval: 1, maxInterval: 1, logsZero: false, omissionProbability: 0 },
  everyThirdDay: { minInterval: 3, maxInterval: 3, logsZero: false, omissionProbability: 0 },
  everyOneToFourDays: { minInterval: 1, maxInterval: 4, logsZero: false, omissionProbability: 0 },
  incomplete: { minInterval: 1, maxInterval: 1, logsZero: false, omissionProbability: 0.3 },
};

export interface Scenario {
  henCount: number;
  /** The probability that a hen lays on a day, independent of other hens and days. */
  layRate: number;
  pattern: keyof typeof LOGGING_PATTERNS;
}

/** From `FIRST_OBSERVED_DATE`, the lay rate is multiplied by `rateFactor` for `dayCount` days. */
function simulateEntries(
  scenario: Scenario,
  rateFactor: number,
  dayCount: number,
  getRandom: () => number,
) {
  const { minInterval, maxInterval, logsZero, omissionProbability } =
    LOGGING_PATTERNS[scenario.pattern];
  const getInterval = randomInt.source(getRandom)(minInterval, maxInterval + 1);
  const createBinomial = randomBinomial.source(getRandom);
  const entries: EggDay[] = [];
  let collectionDate = FIRST_DATE;
  let total = 0;
  for (const date of listDates({
    start: FIRST_DATE,
    end: addDays(FIRST_OBSERVED_DATE, dayCount - 1),
  })) {
    const layRate = scenario.layRate * (date < FIRST_OBSERVED_DATE ? 1 : rateFactor);
    total += createBinomial(scenario.henCount, layRate)();
    if (date < collectionDate) continue;
    const isLogged = (total > 0 || logsZero) && getRandom() >= omissionProbability;
    if (isLogged) entries.push({ ...createEggDay('flock', date), total });
    total = 0;
    collectionDate = addDays(date, getInterval());
  }
  return entries;
}

function isDropDetected(entries: EggDay[], today: LocalDate) {
  const range = getDropLookupRange(today);
  const visibleEntries = entries.filter((entry) => isInRange(entry.date, range));
  return detectLayingDrop({ entries: visibleEntries, awayPeriods: [], today }) !== null;
}

/** Lists the date after each of the first `dayCount` observed days. */
function listCheckDates(dayCount: number) {
  return listDates({
    start: addDays(FIRST_OBSERVED_DATE, 1),
    end: addDays(FIRST_OBSERVED_DATE, dayCount),
  });
}

/** Returns the fraction of days with a detected drop, over `yearCount` years of steady laying. */
export function measureFalsePositiveRate(scenario: Scenario, yearCount: number, seed: number) {
  const getRandom = randomLcg(seed);
  const checkDates = listCheckDates(365);
  const results = Array.from({ length: yearCount }).flatMap(() => {
    const entries = simulateEntries(scenario, 1, checkDates.length, getRandom);
    return checkDates.map((today) => isDropDetected(entries, today));
  });
  return results.filter(Boolean).length / results.length;
}

/** Returns the fraction of `trialCount` halvings of the lay rate that are detected within 14 days. */
export function measureDetectionRate(scenario: Scenario, trialCount: number, seed: number) {
  const getRandom = randomLcg(seed);
  const checkDates = listCheckDates(14);
  const results = Array.from({ length: trialCount }, () => {
    const entries = simulateEntries(scenario, 0.5, checkDates.length, getRandom);
    return checkDates.some((today) => isDropDetected(entries, today));
  });
  return results.filter(Boolean).length / results.length;
}
