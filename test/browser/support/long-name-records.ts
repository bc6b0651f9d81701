import type { Page } from '@playwright/test';

import type { Dataset } from '@/domain/dataset';
import { createJob } from '@/domain/job';
import { MAX_NAME_LENGTH } from '@/domain/limits';
import { streamBackupJson } from '@/formats/backup/write-json';

import { DATASET_SIZES, generateDataset } from '../../../dev/sample/generate-dataset';
import { restoreBackup } from './backup';

/** Returns a unique name of the maximum length. It contains spaces only if `index` is odd. */
export function createLongName(index: number) {
  return `Hen${index}`.padEnd(MAX_NAME_LENGTH, index % 2 === 0 ? 'Wyandotte' : ' Wyandotte');
}

function assignLongNames<Row>(rows: readonly Row[], ...fieldNames: (keyof Row)[]) {
  return rows.map((row, index) => ({
    ...row,
    ...Object.fromEntries(fieldNames.map((fieldName) => [fieldName, createLongName(index)])),
  }));
}

const sample = generateDataset(DATASET_SIZES.sample, '2026-06-10', 1);
const parentBreeds = [createLongName(0), createLongName(1)];

/** The sample flock and a second flock, with every name at the maximum length. */
export const LONG_NAME_DATASET: Dataset = {
  ...sample,
  flocks: assignLongNames([...sample.flocks, { ...sample.flocks[0], id: 'second' }], 'name'),
  birds: assignLongNames(sample.birds, 'name', 'breed'),
  healthEvents: assignLongNames(sample.healthEvents, 'product'),
  vaccinations: assignLongNames(sample.vaccinations, 'vet'),
  feedBags: assignLongNames(sample.feedBags, 'brand', 'type'),
  expenses: assignLongNames(sample.expenses, 'description'),
  eggTransfers: assignLongNames(sample.eggTransfers, 'recipient'),
  chickBatches: sample.chickBatches.map((batch) => ({ ...batch, parentBreeds })),
  incubations: sample.incubations.map((incubation) => ({ ...incubation, parentBreeds })),
};

export async function restoreLongNameDataset(page: Page) {
  const chunks: Uint8Array[] = [];
  const backup = {
    createdAt: '2026-06-10T08:00:00.000Z',
    dataset: LONG_NAME_DATASET,
    omittedPhotos: [],
  };
  await streamBackupJson(backup, createJob())(async (chunk) => void chunks.push(chunk));
  await restoreBackup(page, {
    name: 'backup.json',
    mimeType: 'application/json',
    buffer: Buffer.concat(chunks),
  });
}
