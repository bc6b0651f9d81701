import { formatBirdAge } from '@/domain/age';
import { sortNewestFirst, type CareRecords } from '@/domain/care-history';
import type { LocalDate } from '@/domain/dates';
import { BIRD_STATUS_LABELS, type Bird } from '@/domain/schemas/bird';
import { SPECIES_LABELS } from '@/domain/schemas/fields';
import type { Flock } from '@/domain/schemas/flock';
import { getConditionLabel, type HealthEvent } from '@/domain/schemas/health-event';
import type { WeightUnit } from '@/domain/schemas/settings';
import { getVaccineLabel, type Vaccination } from '@/domain/schemas/vaccination';
import { getWithdrawalEnd } from '@/domain/withdrawal';
import type { ReportCell, ReportTable } from '@/formats/report/report';
import { formatCount, formatDate } from '@/ui/format';

import type { Recipients } from '../health/recipient-text';

export interface ReportContext {
  records: CareRecords;
  flocks: readonly Flock[];
  today: LocalDate;
  weightUnit: WeightUnit;
}

/** Names the birds of a row. A report of one bird needs none. */
type RecipientFormatter = (recipients: Recipients) => string;

/** A printed date always has its year. */
export function formatReportDate(date: LocalDate | null): string {
  return date === null ? '' : formatDate(date, 'dayMonthYear');
}

function createDoseDatesCell({ date, lastDoseDate, isStillTreating }: HealthEvent): ReportCell {
  if (isStillTreating) return [formatReportDate(date), 'still treating'];
  const isCourse = lastDoseDate !== null && lastDoseDate !== date;
  return [formatReportDate(date), isCourse ? `to ${formatReportDate(lastDoseDate)}` : null];
}

function createWithdrawalCell(event: HealthEvent): ReportCell {
  if (event.withdrawalDays === null) return [null, 'None recorded'];
  const end = getWithdrawalEnd(event);
  return [
    formatCount(event.withdrawalDays, 'day'),
    end === null ? 'after the last dose' : `through ${formatReportDate(end)}`,
  ];
}

export function createTreatmentTable(
  events: readonly HealthEvent[],
  formatRecipients?: RecipientFormatter,
): ReportTable {
  return {
    title: 'Treatments and egg withdrawals',
    columnWidths: { Date: 17, Condition: 28, Treatment: 32, 'Egg withdrawal': 23 },
    rows: sortNewestFirst(events).map((event) => [
      createDoseDatesCell(event),
      [getConditionLabel(event), formatRecipients?.(event)],
      [[event.product, event.treatment].filter(Boolean).join('\n'), event.notes],
      createWithdrawalCell(event),
    ]),
  };
}

export function createVaccinationTable(
  vaccinations: readonly Vaccination[],
  formatRecipients?: RecipientFormatter,
): ReportTable {
  return {
    title: 'Vaccinations',
    columnWidths: { Date: 17, Vaccine: 28, Batch: 14, Vet: 18, 'Next dose': 23 },
    rows: sortNewestFirst(vaccinations).map((vaccination) => [
      [formatReportDate(vaccination.date)],
      [getVaccineLabel(vaccination), formatRecipients?.(vaccination)],
      [vaccination.batchNumber],
      [vaccination.vet],
      [formatReportDate(vaccination.nextDoseDate)],
    ]),
  };
}

export function createBirdTable(birds: readonly Bird[], today: LocalDate): ReportTable {
  return {
    title: 'Birds in care',
    columnWidths: { Name: 17, Breed: 20, Age: 13, Status: 14, Notes: 36 },
    rows: birds.map((bird) => [
      [bird.name],
      [bird.breed, SPECIES_LABELS[bird.species]],
      [formatBirdAge(bird, today)],
      [BIRD_STATUS_LABELS[bird.status]],
      [bird.notes],
    ]),
  };
}
