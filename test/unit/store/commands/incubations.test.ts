import {
  adjustChickCount,
  deleteChickBatch,
  graduateChickBatch,
  saveChickBatch,
} from '@/store/commands/chick-batches';
import {
  deleteHatchResult,
  deleteIncubation,
  recordHatch,
  saveIncubation,
} from '@/store/commands/incubations';

import { setClock } from '../../../support/clock';
import { executeOrThrow, openInitializedStore } from '../../../support/store';

let store;
let input;

const executeCommand = (command, commandInput?) => executeOrThrow(store, command, commandInput);
const saveResult = (hatchedCount: number, endedOn = '2026-04-18') =>
  executeCommand(recordHatch, { id: 'eggs', endedOn, hatchedCount });
const listBatches = () => store.listRecords('chickBatches');
const getIncubation = () => store.getRecord('incubations', 'eggs');

beforeEach(async () => {
  setClock('2026-05-10T10:00');
  const install = await openInitializedStore();
  store = install.store;
  input = {
    id: 'eggs',
    flockId: install.flockId,
    species: 'quail',
    setOn: '2026-04-01',
    eggCount: 12,
    incubationDays: 17,
    parentBreeds: ['Coturnix'],
  };
  await executeCommand(saveIncubation, input);
});

test('a hatch creates a linked batch', async () => {
  const { batchId } = await saveResult(9);
  expect(listBatches()).toEqual([
    {
      id: batchId,
      flockId: input.flockId,
      species: 'quail',
      hatchDate: '2026-04-18',
      startCount: 9,
      currentCount: 9,
      parentBreeds: ['Coturnix'],
      status: 'brooding',
      graduatedAt: null,
    },
  ]);
});

test('a hatch of 0 ends the incubation without a batch', async () => {
  expect(await saveResult(0)).toMatchObject({ endedOn: '2026-04-18', batchId: null });
  expect(listBatches()).toEqual([]);
});

test.each([
  [13, '2026-04-18', 'hatchedCount'],
  [null, '2026-04-18', 'hatchedCount'],
  [9, '2026-03-31', 'endedOn'],
  [9, '2026-05-11', 'endedOn'],
])('a result of %s on %s is refused on %s', async (hatchedCount, endedOn, field) => {
  await expect(saveResult(hatchedCount, endedOn)).rejects.toMatchObject({ field });
});

test('correcting a hatch of 0 creates the batch', async () => {
  await saveResult(0);
  await saveResult(2);
  expect(listBatches()).toMatchObject([{ startCount: 2 }]);
});

test('deleting a result resumes the incubation', async () => {
  await saveResult(0);
  await executeCommand(deleteHatchResult, 'eggs');
  expect(getIncubation()).toMatchObject({ endedOn: null, hatchedCount: null });
});

describe('after a hatch of 9', () => {
  let batch;

  beforeEach(async () => {
    await saveResult(9);
    [batch] = listBatches();
  });

  test('a correction updates the batch and keeps its losses', async () => {
    await executeCommand(adjustChickCount, { id: batch.id, delta: -2 });
    await saveResult(10, '2026-04-19');
    expect(listBatches()).toMatchObject([
      { hatchDate: '2026-04-19', startCount: 10, currentCount: 8 },
    ]);
  });

  test('a correction keeps a starting count that the keeper changed', async () => {
    await executeCommand(saveChickBatch, { ...batch, startCount: 15, currentCount: 14 });
    await saveResult(10);
    expect(listBatches()).toMatchObject([{ startCount: 15, currentCount: 14 }]);
  });

  test('a correction does not change a graduated batch', async () => {
    await executeCommand(graduateChickBatch, { id: batch.id, graduatedAt: '2026-05-10' });
    await saveResult(10);
    expect(listBatches()).toMatchObject([{ startCount: 9 }]);
  });

  test('a correction does not recreate a deleted batch', async () => {
    await executeCommand(deleteChickBatch, batch.id);
    await saveResult(10);
    expect(listBatches()).toEqual([]);
  });

  test('a correction to 0 is refused while the batch exists', async () => {
    await expect(saveResult(0)).rejects.toThrow('Delete the batch first.');
  });

  test('deleting the batch keeps the result and removes the link', async () => {
    await executeCommand(deleteChickBatch, batch.id);
    expect(getIncubation()).toMatchObject({ hatchedCount: 9, batchId: null });
  });

  test('deleting the incubation keeps the batch', async () => {
    await executeCommand(deleteIncubation, 'eggs');
    expect(listBatches()).toEqual([batch]);
  });

  test('editing the incubation keeps the result', async () => {
    await executeCommand(saveIncubation, { ...input, eggCount: 10 });
    expect(getIncubation()).toMatchObject({ eggCount: 10, hatchedCount: 9, batchId: batch.id });
  });

  test.each([
    ['eggCount', 8],
    ['setOn', '2026-04-19'],
  ])('an edit with %s %s is refused on that field', async (field, value) => {
    await expect(
      executeCommand(saveIncubation, { ...input, [field]: value }),
    ).rejects.toMatchObject({
      field,
    });
  });
});
