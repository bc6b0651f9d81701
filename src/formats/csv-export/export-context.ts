import type { Dataset } from '@/domain/dataset';
import { getUniqueNames } from '@/domain/unique-names';

/** A dataset with the text that stands for each id, which is the same in every file. */
export interface ExportContext extends Dataset {
  flockNames: ReadonlyMap<string | null, string>;
  birdNames: ReadonlyMap<string | null, string>;
  /** Batches have no name, so they are numbered in creation order. */
  batchNames: ReadonlyMap<string | null, string>;
}

export function createExportContext(dataset: Dataset): ExportContext {
  return {
    ...dataset,
    flockNames: getUniqueNames(dataset.flocks),
    birdNames: getUniqueNames(dataset.birds),
    batchNames: new Map(dataset.chickBatches.map(({ id }, index) => [id, `Batch ${index + 1}`])),
  };
}
