import { getBagEggRange, listOpenBags } from '@/domain/feed';

import { createBag, createFinishedBag } from '../../support/money-records';

describe('getBagEggRange', () => {
  const bag = createFinishedBag('2026-03-01', '2026-03-20');

  test('includes the opening and finishing days', () => {
    expect(getBagEggRange(bag, [bag])).toEqual({ start: '2026-03-01', end: '2026-03-20' });
  });

  test('excludes a changeover day', () => {
    const nextBag = createBag({ openedOn: '2026-03-20' });
    expect(getBagEggRange(bag, [bag, nextBag]).end).toBe('2026-03-19');
  });

  test('ignores a bag that another flock opens on the finishing day', () => {
    const otherBag = createBag({ openedOn: '2026-03-20', flockId: 'orchard' });
    expect(getBagEggRange(bag, [bag, otherBag]).end).toBe('2026-03-20');
  });

  test('assigns a day with two changeovers to the last bag only', () => {
    const bags = [
      bag,
      createFinishedBag('2026-03-20', '2026-03-20'),
      createFinishedBag('2026-03-20', '2026-03-20'),
    ];
    expect(bags.map((item) => getBagEggRange(item, bags).end)).toEqual([
      '2026-03-19',
      '2026-03-19',
      '2026-03-20',
    ]);
  });
});

test('the order of open bags does not depend on their opening dates', () => {
  const corn = createBag({ type: 'Corn', openedOn: '2026-01-01' });
  const pellets = createBag({ openedOn: '2026-03-10' });
  expect(listOpenBags([pellets, corn])).toEqual([corn, pellets]);
});
