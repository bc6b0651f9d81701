import type { Dataset, RecordTable } from '@/domain/dataset';

type DanglingHandler = (sourceTable: keyof Dataset, targetTable: RecordTable) => void;

/**
 * Returns `dataset` without references to records that it lacks, and calls `onDangling` for each.
 * An optional reference is cleared; a record whose parent is missing, which no screen can show, is
 * removed. Egg credits are not covered: they are checked as they are streamed.
 */
export function removeDanglingReferences(dataset: Dataset, onDangling?: DanglingHandler): Dataset {
  function createIdCheck(
    targetTable: RecordTable,
    records: readonly { id: string }[],
  ): (sourceTable: keyof Dataset, id: string | null) => boolean {
    const ids = new Set(records.map((record) => record.id));
    return (sourceTable, id) => {
      if (id === null) return false;
      if (!ids.has(id)) onDangling?.(sourceTable, targetTable);
      return ids.has(id);
    };
  }

  const hasFlock = createIdCheck('flocks', dataset.flocks);
  function filterByFlock<Row extends { flockId: string }>(
    table: keyof Dataset,
    rows: readonly Row[],
  ): Row[] {
    return rows.filter((row) => hasFlock(table, row.flockId));
  }

  const birds = filterByFlock('birds', dataset.birds);
  const chickBatches = filterByFlock('chickBatches', dataset.chickBatches);
  const hasBird = createIdCheck('birds', birds);
  const hasBatch = createIdCheck('chickBatches', chickBatches);
  const hasDose = createIdCheck('vaccinations', dataset.vaccinations);
  const { activeFlockId } = dataset.settings;

  return {
    flocks: dataset.flocks,
    birds: birds.map((bird) => ({
      ...bird,
      history: bird.history.map((entry) =>
        hasFlock('birds', entry.flockId) ? entry : { ...entry, flockId: null },
      ),
    })),
    chickBatches,
    chickPhotos: dataset.chickPhotos.filter((photo) => hasBatch('chickPhotos', photo.batchId)),
    incubations: filterByFlock('incubations', dataset.incubations).map((incubation) =>
      hasBatch('incubations', incubation.batchId) ? incubation : { ...incubation, batchId: null },
    ),
    healthEvents: dataset.healthEvents.map((event) => ({
      ...event,
      birdIds: event.birdIds.filter((id) => hasBird('healthEvents', id)),
    })),
    vaccinations: dataset.vaccinations.map((dose) => ({
      ...dose,
      birdIds: dose.birdIds.filter((id) => hasBird('vaccinations', id)),
      chickBatchIds: dose.chickBatchIds.filter((id) => hasBatch('vaccinations', id)),
      previousDoseId: hasDose('vaccinations', dose.previousDoseId) ? dose.previousDoseId : null,
    })),
    awayPeriods: filterByFlock('awayPeriods', dataset.awayPeriods),
    feedBags: filterByFlock('feedBags', dataset.feedBags),
    expenses: filterByFlock('expenses', dataset.expenses),
    eggTransfers: filterByFlock('eggTransfers', dataset.eggTransfers),
    eggDays: filterByFlock('eggDays', dataset.eggDays),
    weatherDays: filterByFlock('weatherDays', dataset.weatherDays),
    settings: {
      ...dataset.settings,
      activeFlockId: hasFlock('settings', activeFlockId)
        ? activeFlockId
        : (dataset.flocks[0]?.id ?? null),
    },
  };
}
