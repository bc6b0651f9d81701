import { selectFlockHistory } from '@/domain/care-history';

import {
  createBatch,
  createCareRecords,
  createEvent,
  createHen,
  createVaccination,
} from '../../support/care-records';

const MOVED_HEN = createHen('Maple', { date: '2026-06-04', flockId: 'orchard' });
const RECORDS = createCareRecords({
  birds: [MOVED_HEN, createHen('Hazel')],
  healthEvents: [
    createEvent({ id: 'beforeMove', date: '2026-06-01' }),
    createEvent({ id: 'afterMove', date: '2026-06-09' }),
  ],
});

test.each([
  ['garden', ['beforeMove']],
  ['orchard', ['beforeMove', 'afterMove']],
])('after a move to orchard, the history of %s has the events %j', (flockId, expectedIds) => {
  expect(selectFlockHistory(RECORDS, flockId).healthEvents.map(({ id }) => id)).toEqual(
    expectedIds,
  );
});

test('a flock history omits the birds of other flocks from a shared event', () => {
  const healthEvents = [createEvent({ date: '2026-06-09', birdIds: ['Maple', 'Hazel'] })];
  const history = selectFlockHistory({ ...RECORDS, healthEvents }, 'garden');
  expect(history.healthEvents).toMatchObject([{ birdIds: ['Hazel'] }]);
});

test.each([
  ['garden', 1],
  ['orchard', 0],
])('the vaccination of a garden batch appears in %s %i times', (flockId, expectedCount) => {
  const records = createCareRecords({
    chickBatches: [createBatch()],
    vaccinations: [createVaccination({ birdIds: [], chickBatchIds: ['batch'] })],
  });
  expect(selectFlockHistory(records, flockId).vaccinations).toHaveLength(expectedCount);
});
