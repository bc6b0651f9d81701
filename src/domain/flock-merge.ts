import { indexByDate } from './dates';
import { MAX_EGGS_PER_DAY } from './limits';
import { Refusal } from './refusal';
import type { EggDay } from './schemas/egg-day';
import type { WeatherDay } from './schemas/weather-day';

function addEggDays(targetDay: EggDay, sourceDay: EggDay): EggDay {
  const total = targetDay.total + sourceDay.total;
  if (total > MAX_EGGS_PER_DAY) {
    throw new Refusal(
      'invalidInput',
      `Together these flocks have more eggs on ${targetDay.date} than a day can hold.`,
    );
  }
  const credits = { ...targetDay.credits };
  for (const [birdId, count] of Object.entries(sourceDay.credits)) {
    credits[birdId] = (credits[birdId] ?? 0) + count;
  }
  return { ...targetDay, total, credits };
}

/**
 * Unmarks each spread in `days` that shares a date with other eggs in `otherDays`.
 * Undoing such a spread after a merge would also move those other eggs.
 */
function unmarkOverlappingSpreads(days: readonly EggDay[], otherDays: readonly EggDay[]): EggDay[] {
  const otherDaysByDate = indexByDate(otherDays);
  const overlappingDays = days.filter((day) => {
    const otherDay = otherDaysByDate.get(day.date);
    return otherDay !== undefined && otherDay.spreadFrom !== day.spreadFrom;
  });
  const collectionDates = new Set(overlappingDays.map((day) => day.spreadFrom));
  return days.map((day) =>
    collectionDates.has(day.spreadFrom) ? { ...day, spreadFrom: null } : day,
  );
}

/** Returns every day of the merged flock `targetId`, with totals and credits summed by date. */
export function mergeEggDays(
  sourceDays: readonly EggDay[],
  targetDays: readonly EggDay[],
  targetId: string,
): EggDay[] {
  const mergedDays = indexByDate(unmarkOverlappingSpreads(targetDays, sourceDays));
  for (const sourceDay of unmarkOverlappingSpreads(sourceDays, targetDays)) {
    const targetDay = mergedDays.get(sourceDay.date);
    mergedDays.set(
      sourceDay.date,
      targetDay ? addEggDays(targetDay, sourceDay) : { ...sourceDay, flockId: targetId },
    );
  }
  return [...mergedDays.values()];
}

/** A manual entry takes precedence over an automatic one. Between equals, the target's is kept. */
export function shouldReplaceWeather(
  targetDay: WeatherDay | undefined,
  sourceDay: WeatherDay,
): boolean {
  return !targetDay || (targetDay.source === 'auto' && sourceDay.source === 'manual');
}
