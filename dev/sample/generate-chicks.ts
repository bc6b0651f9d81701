import { addDays } from '@/domain/dates';
import {
  chickBatchSchema,
  incubationSchema,
  type ChickBatch,
  type Incubation,
} from '@/domain/schemas/chicks';

import type { GeneratorContext } from './generator-context';

export function generateChickBatch({ flockId, range, createId }: GeneratorContext): ChickBatch {
  return chickBatchSchema.cast({
    id: createId(),
    flockId,
    hatchDate: addDays(range.end, -33),
    startCount: 5,
    currentCount: 4,
    parentBreeds: ['Cream Legbar', 'Marans'],
    status: 'brooding',
  });
}

export function generateGraduatedBatch({ flockId, range, createId }: GeneratorContext): ChickBatch {
  return chickBatchSchema.cast({
    id: createId(),
    flockId,
    hatchDate: addDays(range.end, -163),
    startCount: 3,
    currentCount: 3,
    parentBreeds: ['Light Sussex'],
    status: 'graduated',
    graduatedAt: addDays(range.end, -107),
  });
}

/** Generates the finished incubation that produced `batch`, and one that is in progress. */
export function generateIncubations(
  { flockId, range, createId }: GeneratorContext,
  batch: ChickBatch,
): Incubation[] {
  const finishedIncubation = {
    setOn: addDays(batch.hatchDate, -21),
    eggCount: 6,
    incubationDays: 21,
    parentBreeds: batch.parentBreeds,
    endedOn: batch.hatchDate,
    hatchedCount: batch.startCount,
    batchId: batch.id,
  };
  const currentIncubation = {
    species: 'duck',
    setOn: addDays(range.end, -12),
    eggCount: 6,
    incubationDays: 28,
    parentBreeds: ['Indian Runner'],
    notes: 'Candled on day 7: all six developing.',
  };
  return [finishedIncubation, currentIncubation].map((incubation) =>
    incubationSchema.cast({ id: createId(), flockId, ...incubation }),
  );
}
