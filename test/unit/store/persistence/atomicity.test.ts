import { addBird, deleteBird } from '@/store/commands/birds';
import { addCreditedEgg, logEgg } from '@/store/commands/eggs';

import { expectAtomicChange } from '../../../support/atomicity';
import { executeOrThrow } from '../../../support/store';

test('a failure at any statement of a tap leaves the old state until the retry', async () => {
  await expectAtomicChange({
    seedStore: (store) => executeOrThrow(store, logEgg),
    applyChange: (store) => executeOrThrow(store, logEgg),
  });
});

test('a failure at any statement of a bird deletion leaves the old state until the retry', async () => {
  await expectAtomicChange({
    async seedStore(store, flockId) {
      const bird = await executeOrThrow(store, addBird, { flockId, name: 'Hazel' });
      for (const date of ['2025-01-05', '2025-02-05', '2025-03-05']) {
        await executeOrThrow(store, addCreditedEgg, { flockId, date, birdId: bird.id });
      }
    },
    applyChange: (store) => executeOrThrow(store, deleteBird, store.listRecords('birds')[0].id),
  });
});
