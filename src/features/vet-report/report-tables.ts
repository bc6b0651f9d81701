import { formatBirdAge } from '@/domain/age';
import { sortNewestFirst, type CareRecords } from '@/domain/care-history';
import type { LocalDate } from '@/domain/dates';
import { BIRD_STATUS_LABELS, type Bird } from '@/domain/schemas/bird';
import { SPECIES_LABELS } from '@/domain/schemas/fields';
import type { Flock } from '@/domain/schemas/flock';
import { getConditionLabel, type HealthEvent } from '@/domain/schemas/health-event';
import type { WeightUnit } from '@/domain/schemas/settings';
import { getVaccineLabel, type Vaccination } from '@/domain/schemas/vaccination';
import { joinWithAnd } from '@/domain/text';
import { getWithdrawalEnd } from '@/domain/withdrawal';
import type { ReportCell, ReportTable } from '@/formats/report/report';
import { formatCount, formatDate, formatWeight } from '@/ui/format';

import { listRecipientNames, type Recipients } from '../health/recipient-text';

export interface ReportContext {
  records: CareRecords;
  flocks: readonly Flock[];
  today: LocalDate;
  weightUnit: WeightUnit;
}

/** A printed date always has its year. */
export function formatReportDate(date: LocalDate | null): string {
  return date === null ? '' : formatDate(date, 'dayMonthYear');
}

function formatRecipients(recipients: Recipients, records: CareRecords): string {
  return joinWithAnd(listRecipientNames(recipients, records)) || 'No bird named';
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

/** With `records`, each row names its birds. */
export function createTreatmentTable(
  events: readonly HealthEvent[],
  records?: CareRecords,
): ReportTable {
  return {
    title: 'Treatments and egg withdrawals',
    columnWidths: { Date: 17, Condition: 28, Treatment: 34, 'Egg withdrawal': 21 },
    rows: sortNewestFirst(events).map((event) => [
      createDoseDatesCell(event),
      [getConditionLabel(event), records && formatRecipients(event, records)],
      [[event.product, event.treatment].filter(Boolean).join('\n'), event.notes],
      createWithdrawalCell(event),
    ]),
  };
}

/** With `records`, each row names its birds and chick batches. */
export function createVaccinationTable(
  vaccinations: readonly Vaccination[],
  records?: CareRecords,
): ReportTable {
  return {
    title: 'Vaccinations',
    columnWidths: { Date: 17, Vaccine: 28, Batch: 14, Vet: 20, 'Next dose': 21 },
    rows: sortNewestFirst(vaccinations).map((vaccination) => [
      [formatReportDate(vaccination.date)],
      [getVaccineLabel(vaccination), records && formatRecipients(vaccination, records)],
      [vaccination.batchNumber],
      [vaccination.vet],
      [formatReportDate(vaccination.nextDoseDate)],
    ]),
  };
}

export function createBirdTable(birds: readonly Bird[], today: LocalDate): ReportTable {
  return {
    title: 'Birds in care',
    columnWidths: { Name: 17, Breed: 28, Age: 14, Status: 20, Notes: 21 },
    rows: birds.map((bird) => [
      [bird.name],
      [bird.breed, SPECIES_LABELS[bird.species]],
      [formatBirdAge(bird, today)],
      [BIRD_STATUS_LABELS[bird.status]],
      [bird.notes],
    ]),
  };
}

function formatWeightChange(changeKg: number, unit: WeightUnit): string {
  if (changeKg === 0) return 'No change';
  return `${changeKg > 0 ? '+' : '−'}${formatWeight(Math.abs(changeKg), unit)}`;
}

export function createBirdWeightTable(bird: Bird, unit: WeightUnit): ReportTable {
  const weights = sortNewestFirst(bird.weights);
  return {
    title: 'Weights',
    columnWidths: { Date: 17, Weight: 28, Change: 55 },
    rows: weights.map(({ date, weightKg }, index) => {
      const previous = weights[index + 1];
      return [
        [formatReportDate(date)],
        [formatWeight(weightKg, unit)],
        [previous && formatWeightChange(weightKg - previous.weightKg, unit)],
      ];
    }),
  };
}

export function createFlockWeightTable(birds: readonly Bird[], unit: WeightUnit): ReportTable {
  const weighedBirds = birds.filter((bird) => bird.weights.length > 0);
  return {
    title: 'Weights',
    columnWidths: { Name: 17, Latest: 28, Earlier: 55 },
    rows: weighedBirds.map((bird) => {
      const [latestWeight, ...earlierWeights] = sortNewestFirst(bird.weights).map(
        ({ date, weightKg }) => `${formatWeight(weightKg, unit)} (${formatReportDate(date)})`,
      );
      return [[bird.name], [latestWeight], [null, earlierWeights.join(' · ')]];
    }),
  };
}
