import { createJobStage, type Job } from './job';

/** Bounds the work between two progress reports. */
const CHUNK_SIZE = 100;

export function splitIntoChunks<Item>(items: readonly Item[]): Item[][] {
  return Array.from({ length: Math.ceil(items.length / CHUNK_SIZE) }, (_, index) =>
    items.slice(index * CHUNK_SIZE, (index + 1) * CHUNK_SIZE),
  );
}

/** Maps `items` one at a time, and gives each call an equal share of the progress of `job`. */
export async function mapInStages<Item, Output>(
  items: readonly Item[],
  job: Job,
  mapItem: (item: Item, stage: Job) => Output | Promise<Output>,
): Promise<Output[]> {
  const outputs: Output[] = [];
  for (const [index, item] of items.entries()) {
    const stage = createJobStage(job, index / items.length, (index + 1) / items.length);
    await stage.reportProgress(0);
    outputs.push(await mapItem(item, stage));
  }
  return outputs;
}

/** Calls `visit` for each item in order, and reports progress to `job` between chunks. */
export async function forEachInChunks<Item>(
  items: readonly Item[],
  job: Job,
  visit: (item: Item) => void,
): Promise<void> {
  await mapInStages(splitIntoChunks(items), job, (chunk) => chunk.forEach(visit));
}
