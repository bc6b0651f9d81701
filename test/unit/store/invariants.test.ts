import fc from 'fast-check';

import { countBirdsInCare } from '@/domain/birds';
import { countUncredited } from '@/domain/eggs';

import { openNodeConnection } from '../../../scripts/node-sqlite';
import { readDatasetFromDisk } from '../../support/atomicity';
import { createInstall, transferRecords } from '../../support/backup';
import { setClock } from '../../support/clock';
import { executeSteps, stepsArbitrary } from '../../support/random-commands';
import { createDatabasePath, openInitializedStore, readDataset } from '../../support/store';

/** Runs `assertInvariant` on the result of each of 50 seeded command sequences. */
function checkAfterRandomCommands(assertInvariant) {
  setClock('2026-06-10T12:00');
  const property = fc.asyncProperty(stepsArbitrary, async (steps) => {
    const databasePath = createDatabasePath();
    const { store } = await openInitializedStore(openNodeConnection(databasePath));
    await executeSteps(store, steps);
    await assertInvariant(store, databasePath);
  });
  return fc.assert(property, { seed: 2, numRuns: 50 });
}

test('credits never exceed the total', async () => {
  await checkAfterRandomCommands((store) => {
    expect(store.listDays('eggDays').filter((day) => countUncredited(day) < 0)).toEqual([]);
  });
});

test('every credit is positive and belongs to an existing bird', async () => {
  await checkAfterRandomCommands((store) => {
    const credits = store.listDays('eggDays').flatMap((day) => Object.entries(day.credits));
    expect(
      credits.filter(([birdId, count]) => count < 1 || !store.getRecord('birds', birdId)),
    ).toEqual([]);
  });
});

test('the standard tier never has more than 5 birds in care', async () => {
  await checkAfterRandomCommands((store) => {
    expect(countBirdsInCare(store.listRecords('birds'))).toBeLessThanOrEqual(5);
  });
});

test('a reopened store equals the one that was closed', async () => {
  await checkAfterRandomCommands(async (store, databasePath) => {
    const expectedDataset = readDataset(store);
    await store.close();
    expect(await readDatasetFromDisk(databasePath)).toEqual(expectedDataset);
  });
});

test('a backup of any reachable state restores unchanged', async () => {
  await checkAfterRandomCommands(async (store) => {
    const target = await createInstall();
    await transferRecords({ ...(await createInstall()), store }, target);
    expect(readDataset(target.store)).toEqual(readDataset(store));
  });
});
