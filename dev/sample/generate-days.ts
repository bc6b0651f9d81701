import { findHistoryEntry } from '@/domain/birds';
import {
  countDaysBetween,
  isInRange,
  listDates,
  type DateRange,
  type LocalDate,
} from '@/domain/dates';
import { createEggDay } from '@/domain/eggs';
import type { Bird } from '@/domain/schemas/bird';
import type { EggDay } from '@/domain/schemas/egg-day';
import type { WeatherDay } from '@/domain/schemas/weather-day';
import { planSpread } from '@/domain/spread';

import { getCyclicItem, getSeasonalFactor, type GeneratorContext } from './generator-context';

const MISSED_DAY_PROBABILITY = 0.04;
const SPREAD_PROBABILITY = 0.5;
const FIRST_EGG_AGE_DAYS = 156;
const WEATHER_CONDITIONS = ['Clear', 'Clouds', 'Clouds', 'Rain', 'Drizzle'];

function isLayingOn(bird: Bird, date: LocalDate): boolean {
  const status = findHistoryEntry(bird, date)?.status;
  if (status !== 'pointOfLay') return status === 'laying';
  return countDaysBetween(bird.hatchDate ?? date, date) >= FIRST_EGG_AGE_DAYS;
}

/**
 * Generates laying that peaks in late May. Each egg is credited with `creditProbability`.
 * The eggs of a missed day are collected, uncredited, on the next day, and sometimes spread.
 */
export function generateEggDays(
  { flockId, range, getRandom }: GeneratorContext,
  birds: readonly Bird[],
  creditProbability: number,
  awayPeriod: DateRange,
): EggDay[] {
  const days: EggDay[] = [];
  let missedDay: { date: LocalDate; eggCount: number } | null = null;
  for (const date of listDates(range)) {
    if (isInRange(date, awayPeriod)) {
      missedDay = null;
      continue;
    }
    const isToday = date === range.end;
    const layProbability = isToday ? 1 : 0.72 + 0.18 * getSeasonalFactor(date, '05-25');
    const layers = birds.filter((bird) => isLayingOn(bird, date) && getRandom() < layProbability);
    if (!missedDay && !isToday && getRandom() < MISSED_DAY_PROBABILITY) {
      missedDay = { date, eggCount: layers.length };
      continue;
    }
    const creditedLayers = layers.filter(() => getRandom() < creditProbability);
    const day: EggDay = {
      ...createEggDay(flockId, date),
      total: layers.length + (missedDay?.eggCount ?? 0),
      credits: Object.fromEntries(creditedLayers.map((bird) => [bird.id, 1])),
    };
    const spreadDays =
      missedDay && getRandom() < SPREAD_PROBABILITY ? planSpread(day, [missedDay.date]) : [];
    days.push(...(spreadDays.length > 0 ? spreadDays : [day]));
    missedDay = null;
  }
  return days;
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
