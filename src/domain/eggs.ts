import { sumBy } from './collections';
import type { LocalDate } from './dates';
import { Refusal } from './refusal';
import { eggTotalSchema, type EggDay } from './schemas/egg-day';
import { validateInput } from './validation';

export function createEggDay(flockId: string, date: LocalDate): EggDay {
  return { flockId, date, total: 0, credits: {}, spreadFrom: null };
}

export function countCredited(day: EggDay): number {
  return sumBy(Object.values(day.credits), (count) => count);
}

export function countUncredited(day: EggDay): number {
  return day.total - countCredited(day);
}

export function countEggs(days: readonly EggDay[]): number {
  return sumBy(days, (day) => day.total);
}

export function countBirdEggs(days: readonly EggDay[], birdId: string): number {
  return sumBy(days, (day) => day.credits[birdId] ?? 0);
}

/** Returns `day` with a new total. Refuses a `total` that is invalid or below the credited sum. */
export function applyTotal(day: EggDay, total: number): EggDay {
  validateInput(eggTotalSchema, total, null);
  const creditedCount = countCredited(day);
  if (total < creditedCount) {
    const subject = creditedCount === 1 ? '1 egg is' : `${creditedCount} eggs are`;
    throw new Refusal(
      'totalBelowCredits',
      `${subject} credited. Press and hold a hen to remove a credit first.`,
    );
  }
  return { ...day, total };
}

/** Returns `day` with `count` eggs credited to `birdId`. Refuses credits above the total. */
export function applyCredit(day: EggDay, birdId: string, count: number): EggDay {
  const credits = { ...day.credits, [birdId]: count };
  if (count <= 0) delete credits[birdId];
  const updatedDay = { ...day, credits };
  if (countUncredited(updatedDay) < 0) {
    throw new Refusal('noUncreditedEgg', 'No uncredited egg left.');
  }
  return updatedDay;
}
