import { compareByDate, type DateRange, type LocalDate } from '../dates';
import { createEggDay } from '../eggs';
import type { Job } from '../job';
import { forEachInChunks } from '../job-iteration';
import { MAX_EGGS_PER_DAY } from '../limits';
import {
  createFlockResolver,
  listNewFlocks,
  type FlockChoices,
  type FlockTarget,
} from './flock-targets';
import { createHenMatcher, planBirdWrites, type HenMatch } from './hen-matcher';
import type { DayChange, ImportContext, ImportPlan } from './import-plan';
import type { ImportedDay } from './imported-records';

/** What happens on a day that already has an entry. */
export type ConflictPolicy = 'keep' | 'replace' | 'add';

export const DEFAULT_CONFLICT_POLICY: ConflictPolicy = 'keep';

export interface EggPlanOptions {
  conflictPolicy?: ConflictPolicy;
  flockChoices?: FlockChoices;
}

export interface PlannedEggImport {
  plan: ImportPlan;
  flockTargets: readonly FlockTarget[];
  henMatches: readonly HenMatch[];
  /** The first and last date in the file, or null if it has no days. */
  range: DateRange | null;
  /** The number of the file's days that already have an entry. */
  conflictCount: number;
  /** The dates left unchanged because adding to them would pass `MAX_EGGS_PER_DAY`. */
  overflowDates: readonly LocalDate[];
}

export async function planEggImport(
  importedDays: readonly ImportedDay[],
  { conflictPolicy = DEFAULT_CONFLICT_POLICY, flockChoices }: EggPlanOptions,
  context: ImportContext,
  job: Job,
): Promise<PlannedEggImport> {
  const days = [...importedDays].sort(compareByDate);
  const flockResolver = createFlockResolver(days, flockChoices, context);
  const henMatcher = createHenMatcher(context);
  // Two flocks in the file can have the same target, and then share a change.
  const changesByKey = new Map<string, DayChange>();
  const overflowDates: LocalDate[] = [];
  let conflictCount = 0;

  await forEachInChunks(days, job, ({ flockName, date, total, credits, spreadFrom }) => {
    const flockId = flockResolver.getFlockId(flockName);
    const before = context.getDay(flockId, date) ?? null;
    if (before) conflictCount += 1;
    if (before && conflictPolicy === 'keep') return;

    const key = date + flockId;
    const initialDay = before && conflictPolicy === 'add' ? before : createEggDay(flockId, date);
    const day = changesByKey.get(key)?.after ?? initialDay;
    if (day.total + total > MAX_EGGS_PER_DAY) {
      overflowDates.push(date);
      return;
    }
    const after = {
      ...day,
      total: day.total + total,
      credits: { ...day.credits },
      spreadFrom: day.spreadFrom ?? spreadFrom,
    };
    credits.forEach((count, name) => {
      const birdId = henMatcher.creditHen(name, count, flockId, date);
      if (birdId) after.credits[birdId] = (after.credits[birdId] ?? 0) + count;
    });
    changesByKey.set(key, { before, after });
  });

  const flockTargets = flockResolver.listTargets();
  const henMatches = henMatcher.listMatches();
  const [start, end] = [days[0]?.date, days.at(-1)?.date];
  const plan = {
    newFlocks: listNewFlocks(flockTargets),
    ...planBirdWrites(henMatches),
    dayChanges: [...changesByKey.values()],
  };
  const range = start && end ? { start, end } : null;
  return { plan, flockTargets, henMatches, range, conflictCount, overflowDates };
}
