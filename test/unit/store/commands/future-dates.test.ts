import { deleteWeight, saveWeight } from '@/store/commands/bird-weights';
import { addBird, updateBird } from '@/store/commands/birds';

import { setClock } from '../../../support/clock';
import { executeOrThrow, openInitializedStore } from '../../../support/store';

/** Weighs a bird twice while the clock is years ahead, then corrects the clock. */
async function openStoreWithFutureWeights() {
  setClock('2031-01-02T12:00');
  const { store, flockId } = await openInitializedStore();
  const { id: birdId } = await executeOrThrow(store, addBird, { flockId, name: 'Hazel' });
  await executeOrThrow(store, saveWeight, { birdId, date: '2031-01-01', weightKg: 2 });
  await executeOrThrow(store, saveWeight, { birdId, date: '2031-01-02', weightKg: 3 });
  setClock('2026-06-10T12:00');
  return { store, birdId };
}

test('a bird with future-dated weights can be renamed', async () => {
  const { store, birdId } = await openStoreWithFutureWeights();
  const bird = await executeOrThrow(store, updateBird, { id: birdId, name: 'Dot' });
  expect(bird.name).toBe('Dot');
});

test('one of two future-dated weights can be deleted', async () => {
  const { store, birdId } = await openStoreWithFutureWeights();
  const bird = await executeOrThrow(store, deleteWeight, { birdId, date: '2031-01-01' });
  expect(bird.weights).toEqual([{ date: '2031-01-02', weightKg: 3 }]);
});
