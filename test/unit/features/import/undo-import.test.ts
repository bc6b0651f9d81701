import { addBird, deleteBird, updateBird } from '@/store/commands/birds';
import { replaceDataset } from '@/store/commands/dataset';
import { addCreditedEgg, adjustDayTotal, creditEgg, setDayTotal } from '@/store/commands/eggs';

import { openNodeConnection } from '../../../../scripts/node-sqlite';
import {
  createImporter,
  getCreditsByName,
  getTotalsByDate,
  openImporter,
} from '../../../support/import';
import {
  createDatabasePath,
  executeOrThrow,
  openInitializedStore,
  openTestStore,
  readDataset,
} from '../../../support/store';

const DATE = '2025-03-13';
const LOG = `Date,Flock,Hen,Eggs,Spread from
${DATE},My flock,Hazel,1,
${DATE},My flock,,2,
2025-03-01,My flock,Hazel,1,
2025-04-14,Orchard,Dot,1,`;

test.each(['keep', 'replace', 'add'] as const)(
  'undo restores every record after conflictPolicy %s',
  async (conflictPolicy) => {
    const { store, flockId, importEggs, undoImport } = await openImporter();
    const hazel = await executeOrThrow(store, addBird, {
      flockId,
      name: 'Hazel',
      arrivalDate: DATE,
    });
    await store.execute(addCreditedEgg, { flockId, date: DATE, birdId: hazel.id });
    const dataset = readDataset(store);
    await importEggs(LOG, { conflictPolicy });
    await undoImport();
    expect(readDataset(store)).toEqual(dataset);
  },
);

test('undo works after a restart', async () => {
  const databasePath = createDatabasePath();
  const { store } = await openInitializedStore(openNodeConnection(databasePath));
  const { files, importEggs } = createImporter(store);
  await importEggs(LOG);
  const reopenedStore = await openTestStore(openNodeConnection(databasePath));
  await createImporter(reopenedStore, files).undoImport();
  expect(getTotalsByDate(reopenedStore)).toEqual({});
});

test('undo keeps eggs logged since on an imported day', async () => {
  const { store, flockId, importEggs, undoImport } = await openImporter();
  await importEggs(LOG);
  await store.execute(adjustDayTotal, { flockId, date: DATE, delta: 2 });
  await undoImport();
  expect(getTotalsByDate(store)).toEqual({ [DATE]: 2 });
});

test('undo keeps an added hen and flock that have gained an egg', async () => {
  const { store, importEggs, undoImport } = await openImporter();
  await importEggs(LOG);
  const dot = store.listRecords('birds').find((bird) => bird.name === 'Dot');
  await store.execute(addCreditedEgg, { flockId: dot.flockId, date: '2025-05-01', birdId: dot.id });
  await undoImport();
  expect(getCreditsByName(store)).toEqual({ Dot: 1 });
  expect(store.getRecord('flocks', dot.flockId).name).toBe('Orchard');
});

test('undo keeps an added hen that has been edited', async () => {
  const { store, importEggs, undoImport } = await openImporter();
  await importEggs(LOG);
  await store.execute(updateBird, { id: store.listRecords('birds')[0].id, breed: 'Sussex' });
  await undoImport();
  expect(getCreditsByName(store)).toEqual({ Hazel: 0 });
});

test('undo does not subtract eggs that the keeper has already removed', async () => {
  const { store, flockId, importEggs, undoImport } = await openImporter();
  await store.execute(setDayTotal, { flockId, date: DATE, total: 2 });
  await importEggs(LOG, { conflictPolicy: 'add' });
  await store.execute(setDayTotal, { flockId, date: DATE, total: 2 });
  await undoImport();
  expect(getTotalsByDate(store)).toEqual({ [DATE]: 2 });
});

test('undo removes a later credit of an imported egg', async () => {
  const { store, flockId, importEggs, undoImport } = await openImporter();
  const { id: birdId } = await executeOrThrow(store, addBird, { flockId, name: 'Ada' });
  await store.execute(addCreditedEgg, { flockId, date: DATE, birdId });
  await importEggs(LOG, { conflictPolicy: 'add' });
  await store.execute(creditEgg, { flockId, date: DATE, birdId });
  await undoImport();
  expect(getCreditsByName(store)).toEqual({ Ada: 1 });
});

test('undo restores no credit of a bird deleted since', async () => {
  const { store, flockId, importEggs, undoImport } = await openImporter();
  const { id: birdId } = await executeOrThrow(store, addBird, { flockId, name: 'Ada' });
  await store.execute(addCreditedEgg, { flockId, date: DATE, birdId });
  await importEggs(LOG, { conflictPolicy: 'replace' });
  await store.execute(deleteBird, birdId);
  await undoImport();
  expect(store.getDay('eggDays', flockId, DATE).credits).toEqual({});
});

test('an import that changes nothing leaves the previous one undoable', async () => {
  const { store, importEggs, undoImport } = await openImporter();
  await importEggs(LOG);
  await importEggs(LOG);
  await undoImport();
  expect(getTotalsByDate(store)).toEqual({});
});

test('only the last import keeps its undo file', async () => {
  const { files, importEggs } = await openImporter();
  await importEggs(LOG);
  await importEggs(LOG, { conflictPolicy: 'add' });
  expect(await files.listFileNames('imports')).toHaveLength(1);
});

test('an import cannot be undone after a restore', async () => {
  const { store, importEggs, undoImport } = await openImporter();
  await importEggs(LOG);
  await store.execute(replaceDataset, readDataset(store));
  await expect(undoImport()).rejects.toThrow('There is no import to undo');
});
