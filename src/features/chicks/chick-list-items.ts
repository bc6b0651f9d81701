import { compareDates, type LocalDate } from '@/domain/dates';
import { listActiveIncubations } from '@/domain/incubation';
import type { ChickBatch, Incubation } from '@/domain/schemas/chicks';

type ChickRecord = ChickBatch | Incubation;

export interface ChickListItem {
  id: string;
  record: ChickRecord;
  /** Set on the first item of a section. */
  sectionTitle?: string;
}

function createSection(title: string, records: ChickRecord[]): ChickListItem[] {
  return records.map((record, index) => ({
    id: record.id,
    record,
    sectionTitle: index === 0 ? title : undefined,
  }));
}

export function isChickBatch(record: ChickRecord): record is ChickBatch {
  return 'hatchDate' in record;
}

function getStartDate(record: ChickRecord): LocalDate {
  return isChickBatch(record) ? record.hatchDate : record.setOn;
}

function sortNewestFirst(records: ChickRecord[]): ChickRecord[] {
  return records.sort((first, second) => compareDates(getStartDate(second), getStartDate(first)));
}

export function listChickItems(
  batches: readonly ChickBatch[],
  incubations: readonly Incubation[],
): ChickListItem[] {
  const broodingBatches = batches.filter((batch) => batch.status === 'brooding');
  const finishedRecords = [
    ...batches.filter((batch) => batch.status === 'graduated'),
    ...incubations.filter((incubation) => incubation.endedOn !== null),
  ];
  return [
    ...createSection('Incubating', listActiveIncubations(incubations)),
    ...createSection('In the brooder', sortNewestFirst(broodingBatches)),
    ...createSection('Earlier', sortNewestFirst(finishedRecords)),
  ];
}
