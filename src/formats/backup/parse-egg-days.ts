import { countUncredited } from '@/domain/eggs';
import { createJobStage, type Job } from '@/domain/job';
import { eggDaySchema, type EggDay } from '@/domain/schemas/egg-day';

import { getDayKey, getList, parseList, type JsonObject } from './parse-rows';
import { createContentRefusal, formatRowLocation } from './refusals';

const CREDITS_PER_STEP = 200;

type MutableEggDay = EggDay & { credits: Record<string, number> };

/**
 * Adds the credit in `row` to its day, or returns the reason why it is invalid. A credit must match
 * a validated day and bird, so its fields need no schema, which would be slow for so many rows.
 */
function addCredit(
  row: JsonObject,
  daysByKey: ReadonlyMap<string, MutableEggDay>,
  birdIds: ReadonlySet<string>,
): string | null {
  const { birdId, count } = row;
  const day = daysByKey.get(getDayKey(row));
  if (!day) return 'It credits eggs on a day that isn’t in the file.';
  if (typeof birdId !== 'string' || !birdIds.has(birdId)) {
    return 'It credits a bird that isn’t in the file.';
  }
  if (typeof count !== 'number' || !Number.isInteger(count) || count < 1) {
    return 'Its count isn’t a whole number of 1 or more.';
  }
  if (birdId in day.credits) return 'It appears twice.';
  day.credits[birdId] = count;
  return null;
}

/** Validates the lists `eggDays` and `eggCredits`, and joins them. */
export async function parseEggDays(
  json: JsonObject,
  birdIds: ReadonlySet<string>,
  job: Job,
): Promise<EggDay[]> {
  const dayRows = await parseList(json, 'eggDays', eggDaySchema, createJobStage(job, 0, 0.6));
  const days = dayRows.map((day): MutableEggDay => ({ ...day, credits: {} }));
  const daysByKey = new Map(days.map((day) => [getDayKey(day), day]));

  const creditRows = getList(json, 'eggCredits');
  const creditJob = createJobStage(job, 0.6, 1);
  for (const [rowIndex, row] of creditRows.entries()) {
    if (rowIndex % CREDITS_PER_STEP === 0)
      await creditJob.reportProgress(rowIndex / creditRows.length);
    const problem = addCredit(Object(row), daysByKey, birdIds);
    if (problem) throw createContentRefusal(formatRowLocation('eggCredits', rowIndex), problem);
  }

  for (const day of days) {
    await job.reportProgress(1);
    if (countUncredited(day) < 0) {
      throw createContentRefusal(
        `eggDays, ${day.date}`,
        'More eggs are credited than the day’s total.',
      );
    }
  }
  return days;
}
