import { BIRD_STATUS_LABELS, EGG_COLOUR_LABELS } from '@/domain/schemas/bird';
import { SPECIES_LABELS } from '@/domain/schemas/fields';

import { toWeightCell } from './cells';
import { createCsvFile, createExpandedCsvFile, type CsvFile } from './csv-file';
import type { ExportContext } from './export-context';

export function createBirdFile({ birds, birdNames, flockNames }: ExportContext): CsvFile {
  return createCsvFile('birds.csv', birds, {
    Name: (bird) => birdNames.get(bird.id),
    Flock: (bird) => flockNames.get(bird.flockId),
    Breed: (bird) => bird.breed,
    'Hatch date': (bird) => bird.hatchDate,
    Status: (bird) => BIRD_STATUS_LABELS[bird.status],
    Species: (bird) => SPECIES_LABELS[bird.species],
    'Egg colour': (bird) => bird.eggColour && EGG_COLOUR_LABELS[bird.eggColour],
    Notes: (bird) => bird.notes,
  });
}

export function createHistoryFile({ birds, birdNames, flockNames }: ExportContext): CsvFile {
  return createExpandedCsvFile(
    'status-history.csv',
    birds,
    (bird) => bird.history.map((entry) => ({ ...entry, birdId: bird.id })),
    {
      Bird: (entry) => birdNames.get(entry.birdId),
      From: (entry) => entry.date,
      Status: (entry) => BIRD_STATUS_LABELS[entry.status],
      Flock: (entry) => flockNames.get(entry.flockId),
    },
  );
}

export function createWeightFile({ birds, birdNames, settings }: ExportContext): CsvFile {
  const { weightUnit } = settings;
  return createExpandedCsvFile(
    'weights.csv',
    birds.filter((bird) => bird.weights.length > 0),
    (bird) => bird.weights.map((weight) => ({ ...weight, birdId: bird.id })),
    {
      Bird: (weight) => birdNames.get(weight.birdId),
      Date: (weight) => weight.date,
      [`Weight (${weightUnit})`]: (weight) => toWeightCell(weight.weightKg, weightUnit),
    },
  );
}
