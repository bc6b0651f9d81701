import { getShopDozenPrice } from '@/domain/shop-comparison';
import { finishFeedBag, replaceFeedBag, saveFeedBag, undoBagChange } from '@/store/commands/feed';
import { saveEggTransfer, saveExpense, setShopDozenPrice } from '@/store/commands/money';
import { updateSettings } from '@/store/commands/settings';

import { setClock } from '../../../support/clock';
import { createBag, createExpense, createTransfer } from '../../../support/money-records';
import { executeOrThrow, openInitializedStore } from '../../../support/store';

const TODAY = '2026-03-10';

let store;
let flockId;
let bag;

const executeCommand = (command, input) => executeOrThrow(store, command, input);

beforeEach(async () => {
  setClock(`${TODAY}T20:25`);
  ({ store, flockId } = await openInitializedStore());
  bag = await executeCommand(saveFeedBag, createBag({ flockId }));
});

describe('replaceFeedBag', () => {
  test('finishes the bag and opens a copy on the local day', async () => {
    await executeCommand(replaceFeedBag, bag.id);
    expect(store.listRecords('feedBags')).toEqual([
      { ...bag, finishedOn: TODAY },
      { ...bag, id: expect.any(String), openedOn: TODAY },
    ]);
  });

  test('two concurrent calls open one bag', async () => {
    await Promise.all([
      store.execute(replaceFeedBag, bag.id),
      store.execute(replaceFeedBag, bag.id),
    ]);
    expect(store.listRecords('feedBags')).toHaveLength(2);
  });

  test('refuses to replace the copy on the same day', async () => {
    const { openedBagId } = await executeOrThrow(store, replaceFeedBag, bag.id);
    await expect(executeCommand(replaceFeedBag, openedBagId)).rejects.toThrow('already opened');
  });

  test('replaces the copy on the next day', async () => {
    const { openedBagId } = await executeOrThrow(store, replaceFeedBag, bag.id);
    setClock('2026-03-11T08:00');
    await executeCommand(replaceFeedBag, openedBagId);
    expect(store.listRecords('feedBags')).toHaveLength(3);
  });

  test('refuses a finished bag', async () => {
    await executeCommand(finishFeedBag, bag.id);
    await expect(executeCommand(replaceFeedBag, bag.id)).rejects.toThrow('already finished');
  });
});

test.each([finishFeedBag, replaceFeedBag])('undoBagChange reverts %p', async (command) => {
  await executeCommand(undoBagChange, await executeCommand(command, bag.id));
  expect(store.listRecords('feedBags')).toEqual([bag]);
});

test.each([
  ['finishedOn', '2026-02-28'],
  ['openedOn', '2026-03-11'],
  ['weightKg', 0],
  ['priceMinor', -1],
  ['priceMinor', 12.5],
  ['currency', 'JPY'],
])('a bag with a %s of %p is refused', async (field, value) => {
  await expect(executeCommand(saveFeedBag, { ...bag, [field]: value })).rejects.toMatchObject({
    field,
  });
});

test('an expense of an unknown flock is refused', async () => {
  await expect(executeCommand(saveExpense, createExpense())).rejects.toMatchObject({
    code: 'notFound',
  });
});

test.each([350, NaN, null, undefined])(
  'a gift with an amount of %p stores 0',
  async (amountMinor) => {
    const gift = createTransfer({ flockId, kind: 'gift', amountMinor });
    expect(await executeCommand(saveEggTransfer, gift)).toMatchObject({ amountMinor: 0 });
  },
);

test('a sale requires an amount', async () => {
  const sale = createTransfer({ flockId, amountMinor: null });
  await expect(executeCommand(saveEggTransfer, sale)).rejects.toMatchObject({
    field: 'amountMinor',
  });
});

test('the shop price applies only in the currency in which it was set', async () => {
  await executeCommand(setShopDozenPrice, 340);
  expect(getShopDozenPrice(store.getSettings())).toBe(340);
  await executeCommand(updateSettings, { currency: 'EUR' });
  expect(getShopDozenPrice(store.getSettings())).toBeNull();
});
