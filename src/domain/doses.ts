import { isInCare } from './birds';
import { compareDates, type LocalDate } from './dates';
import type { Bird } from './schemas/bird';
import type { ChickBatch } from './schemas/chicks';
import { getVaccineLabel, type Vaccination } from './schemas/vaccination';
import { normalizeName } from './text';

/** A next dose that has not been recorded, with the birds and chick batches that still need it. */
export interface PendingDose extends Pick<Vaccination, 'birdIds' | 'chickBatchIds'> {
  /** The vaccination whose `nextDoseDate` is `dueDate`. */
  vaccination: Vaccination;
  dueDate: LocalDate;
}

export interface DoseRecords {
  vaccinations: readonly Vaccination[];
  birds: readonly Bird[];
  chickBatches: readonly ChickBatch[];
}

function isSameVaccine(first: Vaccination, second: Vaccination): boolean {
  if (first.vaccine !== 'other') return first.vaccine === second.vaccine;
  return normalizeName(getVaccineLabel(first)) === normalizeName(getVaccineLabel(second));
}

/** Returns true if `candidate` links to `vaccination`, or repeats its vaccine on a later day. */
function isFollowUp(candidate: Vaccination, vaccination: Vaccination): boolean {
  if (candidate.previousDoseId === vaccination.id) return true;
  return candidate.date > vaccination.date && isSameVaccine(candidate, vaccination);
}

/** Chicks that graduate as birds join `birdIds`, which then replaces their batch. */
function isBatchTracked(batch: ChickBatch, vaccination: Vaccination): boolean {
  if (batch.currentCount === 0) return false;
  return batch.status === 'brooding' || vaccination.birdIds.length === 0;
}

function findPendingDose(vaccination: Vaccination, records: DoseRecords): PendingDose | null {
  const dueDate = vaccination.nextDoseDate;
  if (dueDate === null) return null;

  const followUps = records.vaccinations.filter((candidate) => isFollowUp(candidate, vaccination));
  const birdIds = vaccination.birdIds.filter(
    (id) =>
      !followUps.some((followUp) => followUp.birdIds.includes(id)) &&
      records.birds.some((bird) => bird.id === id && isInCare(bird.status)),
  );
  const chickBatchIds = vaccination.chickBatchIds.filter(
    (id) =>
      !followUps.some((followUp) => followUp.chickBatchIds.includes(id)) &&
      records.chickBatches.some((batch) => batch.id === id && isBatchTracked(batch, vaccination)),
  );

  const isPending = hasRecipients(vaccination)
    ? hasRecipients({ birdIds, chickBatchIds })
    : followUps.length === 0;
  return isPending ? { vaccination, dueDate, birdIds, chickBatchIds } : null;
}

/** Returns true on the due date and after it. */
export function isDoseDue({ dueDate }: PendingDose, today: LocalDate): boolean {
  return dueDate <= today;
}

export function hasRecipients(dose: Pick<Vaccination, 'birdIds' | 'chickBatchIds'>): boolean {
  return dose.birdIds.length > 0 || dose.chickBatchIds.length > 0;
}

/** Removes deleted birds or batches. The next dose is cancelled along with the last recipient. */
export function removeRecipients(vaccination: Vaccination, ids: readonly string[]): Vaccination {
  const recipients = {
    birdIds: vaccination.birdIds.filter((id) => !ids.includes(id)),
    chickBatchIds: vaccination.chickBatchIds.filter((id) => !ids.includes(id)),
  };
  const isCancelled = hasRecipients(vaccination) && !hasRecipients(recipients);
  return {
    ...vaccination,
    ...recipients,
    nextDoseDate: isCancelled ? null : vaccination.nextDoseDate,
  };
}

/** Lists overdue, due and future doses in ascending `dueDate` order. */
export function listPendingDoses(records: DoseRecords): PendingDose[] {
  return records.vaccinations
    .flatMap((vaccination) => findPendingDose(vaccination, records) ?? [])
    .sort((first, second) => compareDates(first.dueDate, second.dueDate));
}
