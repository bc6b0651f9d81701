import type { CareRecords } from '@/domain/care-history';
import { listPendingDoses, removeRecipients } from '@/domain/doses';

import {
  createBatch,
  createCareRecords,
  createHen,
  createVaccination,
} from '../../support/care-records';

const FIRST_DOSE = createVaccination({ birdIds: ['Maple', 'Hazel'], nextDoseDate: '2026-06-01' });
const SECOND_DOSE = createVaccination({
  id: 'second',
  date: '2026-06-02',
  birdIds: ['Maple', 'Hazel'],
});
const BATCH_DOSE = { ...FIRST_DOSE, birdIds: [], chickBatchIds: ['batch'] };

/** Returns the recipient ids of each pending dose. */
function listPendingIds(records: Partial<CareRecords>) {
  return listPendingDoses(createCareRecords(records)).map((dose) => [
    ...dose.birdIds,
    ...dose.chickBatchIds,
  ]);
}

test('pending doses are in due date order', () => {
  const vaccinations = [
    FIRST_DOSE,
    createVaccination({ id: 'mareks', vaccine: 'mareks', nextDoseDate: '2026-05-20' }),
  ];
  const doses = listPendingDoses(createCareRecords({ vaccinations }));
  expect(doses.map((dose) => dose.dueDate)).toEqual(['2026-05-20', '2026-06-01']);
});

test('a later dose of the same vaccine clears the dose without a link', () => {
  expect(listPendingIds({ vaccinations: [FIRST_DOSE, SECOND_DOSE] })).toEqual([]);
});

test('a linked dose of another vaccine clears the dose', () => {
  const linkedDose = { ...SECOND_DOSE, vaccine: 'mareks' as const, previousDoseId: 'first' };
  expect(listPendingIds({ vaccinations: [FIRST_DOSE, linkedDose] })).toEqual([]);
});

test.each([
  ['another vaccine', { vaccine: 'mareks' as const }],
  ['an earlier date', { date: '2026-04-01' }],
])('an unlinked dose with %s leaves the dose pending', (_name, fields) => {
  const vaccinations = [FIRST_DOSE, { ...SECOND_DOSE, ...fields }];
  expect(listPendingIds({ vaccinations })).toEqual([['Maple', 'Hazel']]);
});

test.each([
  ['fowlpox', 0],
  ['Salmonella', 1],
])('after "Fowl pox", a dose named "%s" leaves %i pending', (vaccineName, expectedCount) => {
  const vaccinations = [
    { ...FIRST_DOSE, vaccine: 'other' as const, vaccineName: 'Fowl pox' },
    { ...SECOND_DOSE, vaccine: 'other' as const, vaccineName },
  ];
  expect(listPendingIds({ vaccinations })).toHaveLength(expectedCount);
});

test('a bird that the second dose omits stays pending', () => {
  const vaccinations = [FIRST_DOSE, { ...SECOND_DOSE, birdIds: ['Maple'] }];
  expect(listPendingIds({ vaccinations })).toEqual([['Hazel']]);
});

test.each(['sold', 'missing', 'deceased'] as const)('a %s bird needs no dose', (status) => {
  const birds = [createHen('Maple', { date: '2026-05-10', status }), createHen('Hazel')];
  expect(listPendingIds({ birds, vaccinations: [FIRST_DOSE] })).toEqual([['Hazel']]);
});

test('a vaccination recorded without birds has a pending dose', () => {
  expect(
    listPendingIds({ birds: [], vaccinations: [{ ...FIRST_DOSE, birdIds: [] }] }),
  ).toHaveLength(1);
});

test('any later dose clears a vaccination recorded without birds', () => {
  expect(listPendingIds({ vaccinations: [{ ...FIRST_DOSE, birdIds: [] }, SECOND_DOSE] })).toEqual(
    [],
  );
});

test.each([
  ['is brooding', {}, [['batch']]],
  ['graduated without birds', { status: 'graduated' as const }, [['batch']]],
  ['has no chicks left', { currentCount: 0 }, []],
])('the dose of a batch that %s', (_name, fields, expectedIds) => {
  expect(
    listPendingIds({ chickBatches: [createBatch(fields)], vaccinations: [BATCH_DOSE] }),
  ).toEqual(expectedIds);
});

test('graduated birds replace their batch', () => {
  const chickBatches = [createBatch({ status: 'graduated' })];
  const vaccinations = [{ ...BATCH_DOSE, birdIds: ['Maple'] }];
  expect(listPendingIds({ chickBatches, vaccinations })).toEqual([['Maple']]);
});

test.each([
  [['Maple'], '2026-06-01'],
  [['Maple', 'Hazel'], null],
])('removing the recipients %j leaves nextDoseDate %s', (ids, expectedDate) => {
  expect(removeRecipients(FIRST_DOSE, ids).nextDoseDate).toBe(expectedDate);
});
