import { groupBy } from '@/domain/collections';
import { SPECIES_LABELS } from '@/domain/schemas/fields';

import { toListCell } from './cells';
import { createCsvFile, type CsvFile } from './csv-file';
import type { ExportContext } from './export-context';

export function createChickFile(context: ExportContext): CsvFile {
  const { chickBatches, chickPhotos, batchNames, flockNames } = context;
  const photosByBatch = groupBy(chickPhotos, (photo) => photo.batchId);
  return createCsvFile('chicks.csv', chickBatches, {
    Batch: (batch) => batchNames.get(batch.id),
    'Hatch date': (batch) => batch.hatchDate,
    Flock: (batch) => flockNames.get(batch.flockId),
    Species: (batch) => SPECIES_LABELS[batch.species],
    'Starting count': (batch) => batch.startCount,
    'Current count': (batch) => batch.currentCount,
    'Parent breeds': (batch) => toListCell(batch.parentBreeds),
    Status: (batch) => (batch.status === 'graduated' ? 'Graduated' : 'Brooding'),
    Graduated: (batch) => batch.graduatedAt,
    Photos: (batch) => photosByBatch.get(batch.id)?.length ?? 0,
  });
}

export function createIncubationFile(context: ExportContext): CsvFile {
  const { incubations, batchNames, flockNames } = context;
  return createCsvFile('incubations.csv', incubations, {
    'Set on': (incubation) => incubation.setOn,
    Flock: (incubation) => flockNames.get(incubation.flockId),
    Species: (incubation) => SPECIES_LABELS[incubation.species],
    'Eggs set': (incubation) => incubation.eggCount,
    'Incubation days': (incubation) => incubation.incubationDays,
    'Parent breeds': (incubation) => toListCell(incubation.parentBreeds),
    'Ended on': (incubation) => incubation.endedOn,
    Hatched: (incubation) => incubation.hatchedCount,
    'Chick batch': (incubation) => batchNames.get(incubation.batchId),
    Notes: (incubation) => incubation.notes,
  });
}
