import fc from 'fast-check';

import { addDays, getToday } from '@/domain/dates';
import { BIRD_STATUS_LABELS } from '@/domain/schemas/bird';
import { addBird, deleteBird, updateBird } from '@/store/commands/birds';
import {
  addCreditedEgg,
  clearDay,
  creditEgg,
  logEgg,
  removeCredit,
  setDayTotal,
  undoLoggedEgg,
} from '@/store/commands/eggs';
import { deleteFlock, mergeFlocks } from '@/store/commands/flock-removal';
import { addFlock } from '@/store/commands/flocks';
import { spreadCollection, undoSpread } from '@/store/commands/missed-days';
import type { FlockStore } from '@/store/open-store';

/** Each takes the fields that it needs from one shared input. */
const FREQUENT_COMMANDS = {
  addCreditedEgg,
  clearDay,
  creditEgg,
  logEgg,
  removeCredit,
  setDayTotal,
  spreadCollection,
  undoLoggedEgg,
  undoSpread,
  addBird,
  updateBird: (transaction, input) => updateBird(transaction, { ...input, id: input.birdId }),
};

const RARE_COMMANDS = {
  deleteBird: (transaction, { birdId }) => deleteBird(transaction, birdId),
  addFlock: (transaction, { name }) => addFlock(transaction, name),
  deleteFlock: (transaction, { otherFlockId }) => deleteFlock(transaction, otherFlockId),
  mergeFlocks: (transaction, { flockId, otherFlockId }) =>
    mergeFlocks(transaction, { sourceId: otherFlockId, targetId: flockId }),
};

const COMMANDS = { ...FREQUENT_COMMANDS, ...RARE_COMMANDS };

const stepArbitrary = fc.record({
  commandName: fc.oneof(
    { weight: 8, arbitrary: fc.constantFrom(...Object.keys(FREQUENT_COMMANDS)) },
    { weight: 1, arbitrary: fc.constantFrom(...Object.keys(RARE_COMMANDS)) },
  ),
  flockIndex: fc.nat(2),
  birdIndex: fc.nat(2),
  // The offsets are on both sides of the bounds of the 7-day and 30-day chart ranges.
  dayOffset: fc.constantFrom(0, 1, 6, 7, 29, 30),
  total: fc.nat(12),
  name: fc.constantFrom('Hazel', 'Zoë', 'Orchard'),
  breed: fc.constantFrom(null, 'Light Sussex', ' light  sussex', 'Marans'),
  status: fc.constantFrom(...Object.keys(BIRD_STATUS_LABELS)),
});

export const stepsArbitrary = fc.array(stepArbitrary, {
  minLength: 30,
  maxLength: 80,
  size: 'max',
});

/** Adds a second flock, then executes `steps` without waiting between saves. Refusals are valid. */
export async function executeSteps(store: FlockStore, steps) {
  await store.execute(addFlock, 'Barn');
  const results = steps.map(({ commandName, flockIndex, birdIndex, dayOffset, ...fields }) => {
    const flocks = store.listRecords('flocks');
    return store.execute(COMMANDS[commandName], {
      ...fields,
      date: addDays(getToday(), -dayOffset),
      flockId: flocks[flockIndex % flocks.length]?.id ?? 'missing',
      otherFlockId: flocks[1]?.id ?? 'missing',
      birdId: store.listRecords('birds')[birdIndex]?.id ?? 'missing',
    });
  });
  await Promise.all(results);
}
