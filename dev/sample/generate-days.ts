import { findHistoryEntry } from '@/domain/birds';
import { listDates } from '@/domain/dates';
import { createEggDay } from '@/domain/eggs';
import type { Bird } from '@/domain/schemas/bird';
import type { EggDay } from '@/domain/schemas/egg-day';
import type { WeatherDay } from '@/domain/schemas/weather-day';

import { getCyclicItem, getSeasonalFactor, type GeneratorContext } from './generator-context';

const MISSED_DAY_PROBABILITY = 0.04;
const WEATHER_CONDITIONS = ['Clear', 'Clouds', 'Clouds', 'Rain', 'Drizzle'];

/** Generates laying that peaks in late May. Each egg is credited with `creditProbability`. */
export function generateEggDays(
  { flockId, range, getRandom }: GeneratorContext,
  birds: readonly Bird[],
  creditProbability: number,
): EggDay[] {
  return listDates(range)
    .filter((date) => date === range.end || getRandom() >= MISSED_DAY_PROBABILITY)
    .map((date) => {
      const layProbability = 0.66 + 0.2 * getSeasonalFactor(date, '05-25');
      const layers = birds.filter(
        (bird) => findHistoryEntry(bird, date)?.status === 'laying' && getRandom() < layProbability,
      );
      const creditedLayers = layers.filter(() => getRandom() < creditProbability);
      const credits = Object.fromEntries(creditedLayers.map((bird) => [bird.id, 1]));
      return { ...createEggDay(flockId, date), total: layers.length, credits };
    });
}

export function generateWeatherDays({ flockId, range, getRandom }: GeneratorContext): WeatherDay[] {
  let anomalyC = 0;
  return listDates(range).map((date) => {
    anomalyC = 0.7 * anomalyC + (getRandom() - 0.5) * 6;
    const highC = Math.round(15 + 7.5 * getSeasonalFactor(date, '07-20') + anomalyC);
    const lowC = highC - 4 - Math.round(getRandom() * 4);
    const conditions = getCyclicItem(WEATHER_CONDITIONS, Math.floor(getRandom() * 100));
    return { flockId, date, highC, lowC, conditions, source: 'auto' };
  });
}
