import fc from 'fast-check';

import { sumBy } from '@/domain/collections';
import { addDays } from '@/domain/dates';
import { createEggFile } from '@/formats/csv-export/egg-files';
import { createExportContext } from '@/formats/csv-export/export-context';
import { addBird } from '@/store/commands/birds';
import { addFlock } from '@/store/commands/flocks';
import { setPremium } from '@/store/commands/settings';
import type { FlockStore } from '@/store/open-store';
import type { Transaction } from '@/store/transaction';

import { createImporter } from '../../../support/import';
import { executeOrThrow, openTestStore, readDataset } from '../../../support/store';

const PROPERTY_OPTIONS = { seed: 20250313, numRuns: 60 };

const nameArbitrary = fc.oneof(
  fc.constantFrom(
    'Hazel',
    'hazel',
    'Hazel (2)',
    'Zoë',
    '=1+1',
    "'=x",
    'Total',
    'Unknown',
    'Date',
    '7',
    '-',
    'Salt & Pepper',
    'a;b,"c"',
    '🐔',
  ),
  fc.string({ minLength: 1, maxLength: 40 }).filter((name) => name.trim() !== ''),
);

const recordsArbitrary = fc.record({
  flockNames: fc.array(nameArbitrary, { minLength: 1, maxLength: 3 }),
  birdNames: fc.array(nameArbitrary, { maxLength: 6 }),
  days: fc.array(
    fc.record({
      flockIndex: fc.nat(2),
      date: fc.nat(400).map((offset) => addDays('2024-01-01', offset)),
      uncreditedCount: fc.nat(50),
      creditCounts: fc.array(fc.nat(3), { minLength: 6, maxLength: 6 }),
      isSpread: fc.boolean(),
    }),
    { minLength: 1, maxLength: 20 },
  ),
});

type Records = typeof recordsArbitrary extends fc.Arbitrary<infer Value> ? Value : never;

function putRecords(transaction: Transaction, { flockNames, birdNames, days }: Records) {
  const flocks = flockNames.map((name) => addFlock(transaction, name));
  const getFlockId = (index: number) => flocks[index % flocks.length].id;
  const birds = birdNames.map((name, index) =>
    addBird(transaction, { name, flockId: getFlockId(index) }),
  );
  const eggDays = days.map(({ flockIndex, date, uncreditedCount, creditCounts, isSpread }) => {
    const credits = birds
      .map(({ id }, index) => [id, creditCounts[index]] as const)
      .filter(([, count]) => count > 0);
    return {
      flockId: getFlockId(flockIndex),
      date,
      total: uncreditedCount + sumBy(credits, ([, count]) => count),
      credits: Object.fromEntries(credits),
      spreadFrom: isSpread ? addDays(date, 2) : null,
    };
  });
  transaction.putDays('eggDays', eggDays);
}

async function openPremiumStore() {
  const store = await openTestStore();
  await store.execute(setPremium, true);
  return store;
}

function exportEggs(store: FlockStore) {
  const { chunkFormatters } = createEggFile(createExportContext(readDataset(store)));
  return chunkFormatters.map((formatChunk) => formatChunk()).join('');
}

/** Describes each day by names, because ids differ between stores. */
function getNamedDays(store: FlockStore) {
  const { eggDays, flockNames, birdNames } = createExportContext(readDataset(store));
  return new Map(
    eggDays.map(({ flockId, date, credits, ...fields }) => [
      `${date} ${flockNames.get(flockId)}`,
      {
        ...fields,
        credits: new Map(Object.entries(credits).map(([id, count]) => [birdNames.get(id), count])),
      },
    ]),
  );
}

test('exported eggs import into an empty store as the same days', () =>
  fc.assert(
    fc.asyncProperty(recordsArbitrary, async (records) => {
      const [source, target] = [await openPremiumStore(), await openPremiumStore()];
      await executeOrThrow(source, putRecords, records);
      await createImporter(target).importEggs(exportEggs(source));
      expect(getNamedDays(target)).toEqual(getNamedDays(source));
    }),
    PROPERTY_OPTIONS,
  ));

test('replacing a store’s days with its own export changes nothing', () =>
  fc.assert(
    fc.asyncProperty(recordsArbitrary, async (records) => {
      const store = await openPremiumStore();
      await executeOrThrow(store, putRecords, records);
      const dataset = readDataset(store);
      await createImporter(store).importEggs(exportEggs(store), { conflictPolicy: 'replace' });
      expect(readDataset(store)).toEqual(dataset);
    }),
    PROPERTY_OPTIONS,
  ));
