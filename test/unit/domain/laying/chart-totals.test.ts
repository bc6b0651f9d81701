import fc from 'fast-check';

import { sumBy } from '@/domain/collections';
import { getTrailingRange, type DateRange } from '@/domain/dates';
import { countEggs } from '@/domain/eggs';
import { getEggBreakdown } from '@/domain/laying/breakdown';
import { groupIntoBuckets } from '@/domain/laying/buckets';
import { buildTimeline, getLookupRange, listEntries } from '@/domain/laying/timeline';
import type { FlockStore } from '@/store/open-store';

import { setClock } from '../../../support/clock';
import { TODAY } from '../../../support/laying-fixtures';
import { executeSteps, stepsArbitrary } from '../../../support/random-commands';
import { openInitializedStore } from '../../../support/store';

function sumEggCounts(items: { eggCount: number }[]) {
  return sumBy(items, (item) => item.eggCount);
}

function expectEqualTotals(store: FlockStore, flockId: string, range: DateRange) {
  const expectedTotal = countEggs(store.listDays('eggDays', { flockId, range }));
  const entries = store.listDays('eggDays', { flockId, range: getLookupRange(range) });
  const timeline = buildTimeline({ entries, awayPeriods: [], today: TODAY }, range);
  const { byHen, byBreed, uncreditedCount } = getEggBreakdown({
    flockId,
    entries: listEntries(timeline),
    birds: store.listRecords('birds'),
    today: TODAY,
  });
  expect(sumEggCounts(groupIntoBuckets(timeline, 'day'))).toBe(expectedTotal);
  expect(sumEggCounts(groupIntoBuckets(timeline, 'week'))).toBe(expectedTotal);
  expect(sumEggCounts(byHen) + uncreditedCount).toBe(expectedTotal);
  expect(sumEggCounts(byBreed) + uncreditedCount).toBe(expectedTotal);
}

test('totals by day, hen and breed agree after random commands', async () => {
  setClock(`${TODAY}T12:00`);
  await fc.assert(
    fc.asyncProperty(stepsArbitrary, async (steps) => {
      const { store } = await openInitializedStore();
      await executeSteps(store, steps);
      for (const flock of store.listRecords('flocks')) {
        expectEqualTotals(store, flock.id, getTrailingRange(TODAY, 7));
        expectEqualTotals(store, flock.id, getTrailingRange(TODAY, 30));
      }
    }),
    { seed: 1, numRuns: 50 },
  );
});
