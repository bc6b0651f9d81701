import { listRecordFacts } from '@/domain/laying/record-facts';

import { createEvent, createHen } from '../../../support/care-records';
import { FLOCK_ID, TODAY } from '../../../support/laying-fixtures';
import { createBag } from '../../../support/money-records';

function listFacts(records: Partial<Parameters<typeof listRecordFacts>[0]>) {
  const range = { start: '2026-06-02', end: TODAY };
  return listRecordFacts(
    { birds: [], healthEvents: [], feedBags: [], ...records },
    FLOCK_ID,
    range,
  );
}

test.each(['broody', 'moulting', 'retired', 'missing', 'sold', 'deceased'] as const)(
  'a change to %s is listed with its date',
  (status) => {
    const birds = [createHen('Hazel', { date: '2026-06-12', status })];
    expect(listFacts({ birds })).toMatchObject([{ type: 'status', date: '2026-06-12', status }]);
  },
);

test('a move to another flock is listed', () => {
  const birds = [createHen('Hazel', { date: '2026-06-12', flockId: 'orchard' })];
  expect(listFacts({ birds })).toMatchObject([{ type: 'move', date: '2026-06-12' }]);
});

test.each([
  {
    name: 'a change before the range',
    bird: createHen('Hazel', { date: '2026-06-01', status: 'broody' }),
  },
  {
    name: 'a return to laying',
    bird: createHen('Hazel', { date: '2026-01-01', status: 'broody' }, { date: '2026-06-12' }),
  },
  {
    name: 'the sale of a rooster',
    bird: createHen(
      'Rex',
      { date: '2026-01-01', status: 'rooster' },
      { date: '2026-06-12', status: 'sold' },
    ),
  },
  {
    name: 'a change in another flock',
    bird: createHen(
      'Fern',
      { date: '2026-01-01', flockId: 'orchard' },
      { date: '2026-06-12', status: 'broody', flockId: 'orchard' },
    ),
  },
])('$name is not listed', ({ bird }) => {
  expect(listFacts({ birds: [bird] })).toEqual([]);
});

test('a health event lists only the birds of this flock', () => {
  const birds = [createHen('Hazel'), createHen('Fern', { date: '2026-01-01', flockId: 'orchard' })];
  const healthEvents = [
    createEvent({ date: '2026-06-10', birdIds: ['Hazel', 'Fern'] }),
    createEvent({ date: '2026-06-11', birdIds: ['Fern'] }),
  ];
  expect(listFacts({ birds, healthEvents })).toMatchObject([
    { type: 'health', birds: [{ name: 'Hazel' }] },
  ]);
});

test('facts are in date order', () => {
  const birds = [createHen('Hazel', { date: '2026-06-12', status: 'broody' })];
  const facts = listFacts({
    birds,
    healthEvents: [createEvent({ date: '2026-06-10', birdIds: ['Hazel'] })],
  });
  expect(facts.map((fact) => fact.type)).toEqual(['health', 'status']);
});

test('a different feed is listed', () => {
  const feedBags = [
    createBag({ type: 'Mash', openedOn: '2026-06-14', finishedOn: null }),
    createBag({ type: 'Pellets', openedOn: '2026-05-01', finishedOn: '2026-06-14' }),
  ];
  expect(listFacts({ feedBags })).toMatchObject([{ type: 'feed', date: '2026-06-14' }]);
});

test('another bag of the same feed is not listed, whatever its spelling', () => {
  const feedBags = [
    createBag({ type: 'Pellets', openedOn: '2026-05-01', finishedOn: '2026-05-20' }),
    createBag({ type: 'PELLETS', openedOn: '2026-06-14', finishedOn: null }),
  ];
  expect(listFacts({ feedBags })).toEqual([]);
});

test('restocking one of two concurrent feeds is not listed', () => {
  const feedBags = [
    createBag({ type: 'Pellets', openedOn: '2026-05-01', finishedOn: '2026-06-14' }),
    createBag({ type: 'Corn', openedOn: '2026-05-10', finishedOn: null }),
    createBag({ type: 'Pellets', openedOn: '2026-06-14', finishedOn: null }),
  ];
  expect(listFacts({ feedBags })).toEqual([]);
});
