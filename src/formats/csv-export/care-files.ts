import { getConditionLabel, type HealthEvent } from '@/domain/schemas/health-event';
import { getVaccineLabel } from '@/domain/schemas/vaccination';

import { toListCell } from './cells';
import { createCsvFile, type CsvFile } from './csv-file';
import type { CsvCell } from './csv-text';
import type { ExportContext } from './export-context';

function toLastDoseCell(event: HealthEvent): CsvCell {
  if (event.isStillTreating) return 'Still treating';
  const hasMedication = event.product !== null || event.withdrawalDays !== null;
  return event.lastDoseDate ?? (hasMedication ? event.date : null);
}

export function createHealthFile({ healthEvents, birdNames }: ExportContext): CsvFile {
  return createCsvFile('health.csv', healthEvents, {
    Date: (event) => event.date,
    Condition: getConditionLabel,
    Birds: (event) => toListCell(event.birdIds.map((id) => birdNames.get(id))),
    Treatment: (event) => event.treatment,
    Product: (event) => event.product,
    'Last dose': toLastDoseCell,
    'Withdrawal days': (event) => event.withdrawalDays,
    Notes: (event) => event.notes,
  });
}

export function createVaccinationFile(context: ExportContext): CsvFile {
  const { vaccinations, birdNames, batchNames } = context;
  const datesById = new Map(vaccinations.map(({ id, date }) => [id, date]));
  return createCsvFile('vaccinations.csv', vaccinations, {
    Date: (dose) => dose.date,
    Vaccine: getVaccineLabel,
    'Batch number': (dose) => dose.batchNumber,
    Vet: (dose) => dose.vet,
    Birds: (dose) => toListCell(dose.birdIds.map((id) => birdNames.get(id))),
    'Chick batches': (dose) => toListCell(dose.chickBatchIds.map((id) => batchNames.get(id))),
    'Previous dose': (dose) => dose.previousDoseId && datesById.get(dose.previousDoseId),
    'Next dose': (dose) => dose.nextDoseDate,
  });
}
