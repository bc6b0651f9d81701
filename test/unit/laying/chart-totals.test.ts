import fc from 'fast-check';

import { sumBy } from '@/domain/collections';
import { addDays, getTrailingRange, type DateRange } from '@/domain/dates';
import { countEggs } from '@/domain/eggs';
import { getEggBreakdown } from '@/domain/laying/breakdown';
import { groupIntoBuckets } from '@/domain/laying/buckets';
import { buildTimeline, getLookupRange, listEntries } from '@/domain/laying/timeline';
import { BIRD_STATUSES } from '@/domain/schemas/bird';
import { addBird, deleteBird, updateBird } from '@/store/commands/birds';
import {
  addCreditedEgg,
  clearDay,
  creditEgg,
  logEgg,
  removeCredit,
  setDayTotal,
} from '@/store/commands/eggs';
import { addFlock } from '@/store/commands/flocks';
import { spreadCollection, undoSpread } from '@/store/commands/missed-days';
import type { FlockStore } from '@/store/open-store';

import { setClock } from '../../support/clock';
import { TODAY } from '../../support/laying-fixtures';
import { executeOrThrow, openInitializedStore } from '../../support/store';

const DAY_COMMANDS = {
  addCreditedEgg,
  clearDay,
  creditEgg,
  logEgg,
  removeCredit,
  setDayTotal,
  spreadCollection,
  undoSpread,
};
const DAY_COMMAND_NAMES = Object.keys(DAY_COMMANDS) as (keyof typeof DAY_COMMANDS)[];

const stepArbitrary = fc.record({
  command: fc.constantFrom(...DAY_COMMAND_NAMES, 'addBird', 'updateBird', 'deleteBird'),
  flockIndex: fc.nat(1),
  birdIndex: fc.nat(2),
  // The offsets are on both sides of the bounds of the 7-day and 30-day ranges.
  date: fc.constantFrom(0, 1, 6, 7, 29, 30).map((offset) => addDays(TODAY, -offset)),
  total: fc.nat(12),
  breed: fc.constantFrom(null, 'Light Sussex', ' light  sussex', 'Marans'),
  status: fc.constantFrom(...BIRD_STATUSES),
});
type Step = typeof stepArbitrary extends fc.Arbitrary<infer Value> ? Value : never;

/** A refusal is a valid result. */
function executeStep(store: FlockStore, step: Step) {
  const { command, date, total, breed, status } = step;
  const flockId = store.listRecords('flocks')[step.flockIndex]!.id;
  const birdId = store.listRecords('birds')[step.birdIndex]?.id ?? 'missing';
  switch (command) {
    case 'addBird':
      return store.execute(addBird, { flockId, name: 'Hen', breed, status });
    case 'updateBird':
      return store.execute(updateBird, { id: birdId, flockId, breed, status, date });
    case 'deleteBird':
      return store.execute(deleteBird, birdId);
    default: {
      const input = { flockId, birdId, date, total };
      return store.execute<typeof input, unknown>(DAY_COMMANDS[command], input);
    }
  }
}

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
    fc.asyncProperty(fc.array(stepArbitrary, { minLength: 30, maxLength: 60 }), async (steps) => {
      const { store, flockId } = await openInitializedStore();
      await executeOrThrow(store, addBird, { flockId, name: 'Hazel' });
      await executeOrThrow(store, addFlock, 'Orchard');
      for (const step of steps) await executeStep(store, step);
      for (const flock of store.listRecords('flocks')) {
        expectEqualTotals(store, flock.id, getTrailingRange(TODAY, 7));
        expectEqualTotals(store, flock.id, getTrailingRange(TODAY, 30));
      }
    }),
    { seed: 1, numRuns: 50 },
  );
});
