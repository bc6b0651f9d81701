import { listCollections } from '@/domain/laying/egg-collections';

import { createEntries, createTimeline, TODAY } from '../../../support/laying-fixtures';

describe('listCollections', () => {
  const range = { start: '2026-06-27', end: TODAY };

  test('merges spread days into their collection', () => {
    const spreadEntries = createEntries([2, 2, 3]).map((entry) => ({
      ...entry,
      spreadFrom: TODAY,
    }));
    const timeline = createTimeline([...createEntries([4], range.start), ...spreadEntries], range);
    expect(listCollections(timeline).at(-1)).toEqual({ date: TODAY, eggCount: 7, dayCount: 3 });
  });

  test('omits the first collection after an away day', () => {
    const timeline = createTimeline(createEntries([4, null, 9, 3]), range, [
      { start: '2026-06-28', end: '2026-06-28' },
    ]);
    expect(listCollections(timeline).map((collection) => collection.eggCount)).toEqual([4, 3]);
  });
});
