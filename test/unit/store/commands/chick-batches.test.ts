import { addBird } from '@/store/commands/birds';
import {
  adjustChickCount,
  deleteChickBatch,
  graduateChickBatch,
  saveChickBatch,
  saveChickPhoto,
} from '@/store/commands/chick-batches';
import { setPremium } from '@/store/commands/settings';
import { saveVaccination } from '@/store/commands/vaccinations';

import { setClock } from '../../../support/clock';
import { executeOrThrow, openInitializedStore, readDataset } from '../../../support/store';

const TODAY = '2026-05-10';
const PHOTO = { id: 'photo', batchId: 'batch', takenOn: TODAY, uri: 'photo.jpg' };
const VACCINATION = {
  id: 'mareks',
  date: '2026-04-02',
  vaccine: 'mareks',
  chickBatchIds: ['batch'],
  nextDoseDate: '2026-06-01',
};

let store;
let flockId;
let batch;

const executeCommand = (command, input?) => executeOrThrow(store, command, input);
const graduateBatch = (birdNames: string[] = [], graduatedAt = TODAY) =>
  executeCommand(graduateChickBatch, { id: 'batch', graduatedAt, birdNames });

beforeEach(async () => {
  setClock(`${TODAY}T10:00`);
  ({ store, flockId } = await openInitializedStore());
  batch = await executeCommand(saveChickBatch, {
    id: 'batch',
    flockId,
    species: 'duck',
    hatchDate: '2026-04-01',
    startCount: 7,
    currentCount: 6,
  });
});

test.each([
  ['currentCount', 8],
  ['currentCount', -1],
  ['startCount', 6.5],
  ['hatchDate', '2026-05-11'],
])('a batch with %s %s is refused on that field', async (field, value) => {
  await expect(executeCommand(saveChickBatch, { ...batch, [field]: value })).rejects.toMatchObject({
    field,
  });
});

test('two immediate adjustments both count', async () => {
  const input = { id: 'batch', delta: -1 };
  await Promise.all([
    executeCommand(adjustChickCount, input),
    executeCommand(adjustChickCount, input),
  ]);
  expect(store.getRecord('chickBatches', 'batch').currentCount).toBe(4);
});

describe('graduation', () => {
  test('adds point-of-lay birds with the species and hatch date of the batch', async () => {
    await graduateBatch(['Puddle'], '2026-05-08');
    expect(store.listRecords('birds')).toMatchObject([
      {
        name: 'Puddle',
        species: 'duck',
        hatchDate: '2026-04-01',
        history: [{ date: '2026-05-08', status: 'pointOfLay', flockId }],
      },
    ]);
  });

  test('adds the birds to the vaccinations of the batch only', async () => {
    const hazel = await executeCommand(addBird, { flockId, name: 'Hazel' });
    await executeCommand(saveVaccination, VACCINATION);
    await executeCommand(saveVaccination, {
      ...VACCINATION,
      id: 'other',
      chickBatchIds: [],
      birdIds: [hazel.id],
    });
    await graduateBatch(['Puddle']);
    const [, puddle] = store.listRecords('birds');
    expect(store.listRecords('vaccinations')).toMatchObject([
      { id: 'mareks', birdIds: [puddle.id] },
      { id: 'other', birdIds: [hazel.id] },
    ]);
  });

  test('sets an arrival that editing a brooder vaccination keeps', async () => {
    await executeCommand(saveVaccination, VACCINATION);
    await graduateBatch(['Puddle']);
    await executeCommand(saveVaccination, {
      ...store.getRecord('vaccinations', 'mareks'),
      vet: 'Lee',
    });
    expect(store.listRecords('birds')[0].history).toMatchObject([{ date: TODAY }]);
  });

  test('past the bird limit changes nothing', async () => {
    const originalDataset = readDataset(store);
    await expect(graduateBatch([...'ABCDEF'])).rejects.toMatchObject({ code: 'birdLimit' });
    expect(readDataset(store)).toEqual(originalDataset);
  });

  test('has no bird limit on premium', async () => {
    await executeCommand(setPremium, true);
    await graduateBatch([...'ABCDEF']);
    expect(store.listRecords('birds')).toHaveLength(6);
  });

  test('refuses more birds than chicks', async () => {
    await expect(graduateBatch([...'ABCDEFG'])).rejects.toThrow('more birds than chicks');
  });

  test('refuses a date before the hatch', async () => {
    await expect(graduateBatch([], '2026-03-31')).rejects.toMatchObject({ field: 'graduatedAt' });
  });
});

describe('a graduated batch', () => {
  beforeEach(() => graduateBatch());

  test.each([
    ['an edit', () => executeCommand(saveChickBatch, batch)],
    ['a count adjustment', () => executeCommand(adjustChickCount, { id: 'batch', delta: -1 })],
    ['a second graduation', () => graduateBatch(['Puddle'])],
  ])('refuses %s', async (_name, applyChange) => {
    await expect(applyChange()).rejects.toMatchObject({ code: 'readOnly' });
  });

  test('accepts a photo', async () => {
    await executeCommand(saveChickPhoto, PHOTO);
    expect(store.listRecords('chickPhotos')).toEqual([PHOTO]);
  });
});

describe('a deleted batch', () => {
  beforeEach(async () => {
    await executeCommand(saveChickPhoto, PHOTO);
    await executeCommand(saveVaccination, VACCINATION);
    await executeCommand(deleteChickBatch, 'batch');
  });

  test('leaves no photos', () => {
    expect(store.listRecords('chickPhotos')).toEqual([]);
  });

  test('leaves its vaccinations without its id', () => {
    expect(store.getRecord('vaccinations', 'mareks').chickBatchIds).toEqual([]);
  });

  test('leaves no next dose that was only for it', () => {
    expect(store.getRecord('vaccinations', 'mareks').nextDoseDate).toBeNull();
  });

  test('refuses a photo', async () => {
    await expect(executeCommand(saveChickPhoto, PHOTO)).rejects.toMatchObject({ code: 'notFound' });
  });
});
