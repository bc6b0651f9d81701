import { DAY_TABLES, RECORD_TABLES } from '@/domain/dataset';
import { isInFlockOn } from '@/domain/flock-membership';

import { DATASET_SIZES, generateDataset } from '../../../dev/sample/generate-dataset';

const sample = generateDataset(DATASET_SIZES.sample, '2026-06-10', 1);

test.each([...RECORD_TABLES, ...DAY_TABLES, 'settings'] as const)(
  'the sample sets every field of %s except photos',
  (table) => {
    const rows = [sample[table]].flat() as Record<string, unknown>[];
    const unsetFields = Object.keys(rows[0] ?? {}).filter(
      (field) => field !== 'photoUri' && !rows.some((row) => row[field]),
    );
    expect(unsetFields).toEqual([]);
  },
);

test('the sample treats birds only while they are in the flock', () => {
  const absentBirds = [...sample.healthEvents, ...sample.vaccinations].flatMap(
    ({ birdIds, date }) =>
      sample.birds.filter(
        (bird) => birdIds.includes(bird.id) && !isInFlockOn(bird, bird.flockId, date),
      ),
  );
  expect(absentBirds).toEqual([]);
});
