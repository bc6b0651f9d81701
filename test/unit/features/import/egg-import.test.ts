import { addBird, updateBird } from '@/store/commands/birds';
import { setDayTotal } from '@/store/commands/eggs';
import { addFlock } from '@/store/commands/flocks';
import { setPremium } from '@/store/commands/settings';

import { expectAtomicChange } from '../../../support/atomicity';
import {
  createImporter,
  getCreditsByName,
  getTotalsByDate,
  importIntoEmptyStore,
  openImporter,
} from '../../../support/import';
import { executeOrThrow, openTestStore, readDataset } from '../../../support/store';

const HEN_LOG = 'Date,Hazel,Dot,Total\n2025-03-13,1,1,3\n2025-03-14,0,1,1';
const SIX_HEN_LOG = 'Date,Ada,Bea,Cleo,Dot,Eve,Fay\n2025-03-13,1,1,1,1,1,1';
const TWO_FLOCK_LOG = 'Date,Flock,Eggs\n2025-03-13,my flock,2\n2025-03-13,Orchard,5';

test.each([
  [undefined, 4, { Dot: 1 }],
  ['replace', 3, { Hazel: 1, Dot: 2 }],
  ['add', 7, { Hazel: 1, Dot: 2 }],
] as const)(
  'conflictPolicy %s turns 4 logged and 3 imported eggs into %i',
  async (conflictPolicy, total, credits) => {
    const { store, flockId, importEggs } = await openImporter();
    await store.execute(setDayTotal, { flockId, date: '2025-03-13', total: 4 });
    await importEggs(HEN_LOG, { conflictPolicy });
    expect(getTotalsByDate(store)).toEqual({ '2025-03-13': total, '2025-03-14': 1 });
    expect(getCreditsByName(store)).toEqual(credits);
  },
);

test('a preview writes nothing', async () => {
  const { store, previewEggs } = await openImporter();
  const dataset = readDataset(store);
  await previewEggs(HEN_LOG);
  expect(readDataset(store)).toEqual(dataset);
});

test.each([HEN_LOG, SIX_HEN_LOG, TWO_FLOCK_LOG])(
  'importing log %# twice changes nothing',
  async (content) => {
    const { store, importEggs } = await openImporter();
    await importEggs(content);
    const dataset = readDataset(store);
    await importEggs(content);
    expect(readDataset(store)).toEqual(dataset);
  },
);

test('the egg of a hen over the bird limit stays in the total, uncredited', async () => {
  const { days, credits } = await importIntoEmptyStore(SIX_HEN_LOG);
  expect(days).toEqual({ '2025-03-13': 6 });
  expect(credits).toEqual({ Ada: 1, Bea: 1, Cleo: 1, Dot: 1, Eve: 1 });
});

test('premium adds every hen', async () => {
  const { store, importEggs } = await openImporter();
  await store.execute(setPremium, true);
  await importEggs(SIX_HEN_LOG);
  expect(store.listRecords('birds')).toHaveLength(6);
});

test('an added hen has a null arrival date', async () => {
  const { store, flockId, importEggs } = await openImporter();
  await importEggs(HEN_LOG);
  expect(store.listRecords('birds')[0].history).toEqual([
    { date: null, status: 'laying', flockId },
  ]);
});

test('a credit moves a matched hen’s arrival back', async () => {
  const { store, flockId, importEggs } = await openImporter();
  const { id } = await executeOrThrow(store, addBird, {
    flockId,
    name: 'DOT',
    arrivalDate: '2025-06-01',
  });
  await importEggs(HEN_LOG);
  expect(store.getRecord('birds', id).history[0].date).toBe('2025-03-13');
});

test('of two hens with one name, the one alive on the day gets the credit', async () => {
  const { store, flockId, importEggs } = await openImporter();
  const firstHazel = await executeOrThrow(store, addBird, { flockId, name: 'Hazel' });
  await executeOrThrow(store, updateBird, {
    id: firstHazel.id,
    status: 'deceased',
    date: '2024-01-01',
  });
  const secondHazel = await executeOrThrow(store, addBird, { flockId, name: 'Hazel' });
  await importEggs('Date,Hen\n2025-03-13,Hazel');
  expect(store.getDay('eggDays', flockId, '2025-03-13').credits).toEqual({ [secondHazel.id]: 1 });
});

test('a flock is matched by name, and an unknown one is created', async () => {
  const { store, importEggs } = await openImporter();
  await importEggs(TWO_FLOCK_LOG);
  expect(
    store.listRecords('flocks').map(({ id, name }) => [name, getTotalsByDate(store, id)]),
  ).toEqual([
    ['My flock', { '2025-03-13': 2 }],
    ['Orchard', { '2025-03-13': 5 }],
  ]);
});

test('a file’s only flock is imported into the active flock', async () => {
  const { store, importEggs } = await openImporter();
  const { id } = await executeOrThrow(store, addFlock, 'Orchard');
  await importEggs('Date,Flock,Hen,Eggs,Spread from\n2025-03-13,Next door,,4,');
  expect(getTotalsByDate(store, id)).toEqual({ '2025-03-13': 4 });
});

test('two flocks with the same target add up', async () => {
  const { store, flockId, importEggs } = await openImporter();
  await importEggs(TWO_FLOCK_LOG, { flockChoices: new Map([['Orchard', flockId]]) });
  expect(getTotalsByDate(store, flockId)).toEqual({ '2025-03-13': 7 });
});

test('with no flock, the import creates an active one', async () => {
  const store = await openTestStore();
  await createImporter(store).importEggs(HEN_LOG);
  expect(store.getRecord('flocks', store.getSettings().activeFlockId).name).toBe('My flock');
});

test('the line that takes a day past 9,999 eggs is refused', async () => {
  const result = await importIntoEmptyStore('Date,Eggs\n2025-03-13,9999\n2025-03-13,1');
  expect(result).toMatchObject({ days: { '2025-03-13': 9_999 }, refusedLines: [3] });
});

test('adding never takes a logged day past 9,999 eggs', async () => {
  const { store, flockId, importEggs } = await openImporter();
  await store.execute(setDayTotal, { flockId, date: '2025-03-13', total: 9_998 });
  const { overflowDates } = await importEggs(HEN_LOG, { conflictPolicy: 'add' });
  expect(overflowDates).toEqual(['2025-03-13']);
  expect(getTotalsByDate(store)['2025-03-13']).toBe(9_998);
});

test('a plan is refused if one of its days changed after planning', async () => {
  const { store, flockId, previewEggs, commitPreview } = await openImporter();
  const preview = await previewEggs(HEN_LOG);
  await store.execute(setDayTotal, { flockId, date: '2025-03-14', total: 6 });
  await expect(commitPreview(preview)).rejects.toThrow('Your records changed');
  expect(getTotalsByDate(store)).toEqual({ '2025-03-14': 6 });
});

test('nothing is imported if the undo file cannot be written', async () => {
  const { store, files, importEggs } = await openImporter();
  jest.spyOn(files, 'createFile').mockRejectedValue(new Error('ENOSPC'));
  await expect(importEggs(HEN_LOG)).rejects.toThrow('ENOSPC');
  expect(getTotalsByDate(store)).toEqual({});
});

test('a failure at any SQL statement of an import leaves all of the old or the new state', async () => {
  const content = 'Date,Flock,Hen,Eggs\n2025-03-13,My flock,Hazel,1\n2025-04-13,Orchard,Dot,1';
  await expectAtomicChange({
    seedStore: (store, flockId) =>
      store.execute(setDayTotal, { flockId, date: '2025-03-13', total: 4 }),
    applyChange: (store) =>
      createImporter(store).importEggs(content, { conflictPolicy: 'replace' }),
  });
});
