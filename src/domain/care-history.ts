import { isInCare } from './birds';
import { compareByDate, type LocalDate } from './dates';
import { hasRecipients, type DoseRecords } from './doses';
import { listFlockIdsOn } from './flock-membership';
import type { HealthEvent } from './schemas/health-event';
import type { Vaccination } from './schemas/vaccination';
import type { WithdrawalRecords } from './withdrawal';

export type CareRecords = DoseRecords & WithdrawalRecords;

/** `records` are in creation order, so the last one created on a date comes first. */
export function sortNewestFirst<Item extends { date: LocalDate }>(
  records: readonly Item[],
): Item[] {
  return [...records].sort(compareByDate).reverse();
}

/** Selects one bird and the health events and vaccinations that name it. */
export function selectBirdHistory(records: CareRecords, birdId: string): CareRecords {
  return {
    birds: records.birds.filter((bird) => bird.id === birdId),
    chickBatches: [],
    healthEvents: records.healthEvents.filter(({ birdIds }) => birdIds.includes(birdId)),
    vaccinations: records.vaccinations.filter(({ birdIds }) => birdIds.includes(birdId)),
  };
}

/**
 * Selects the birds in care and chick batches of `flockId`, with their complete histories, the
 * records of other birds from their time in the flock, and the records that name no bird.
 * The ids of other flocks' birds and batches are removed from each record.
 */
export function selectFlockHistory(records: CareRecords, flockId: string): CareRecords {
  const birdsById = new Map(records.birds.map((bird) => [bird.id, bird]));
  const chickBatches = records.chickBatches.filter((batch) => batch.flockId === flockId);

  function filterBirdIds({ birdIds, date }: HealthEvent | Vaccination): string[] {
    return birdIds.filter((id) => {
      const bird = birdsById.get(id);
      return bird && (bird.flockId === flockId || listFlockIdsOn(bird, date).includes(flockId));
    });
  }

  return {
    birds: records.birds.filter((bird) => bird.flockId === flockId && isInCare(bird.status)),
    chickBatches,
    healthEvents: records.healthEvents.flatMap((event) => {
      if (event.birdIds.length === 0) return event;
      const birdIds = filterBirdIds(event);
      return birdIds.length > 0 ? { ...event, birdIds } : [];
    }),
    vaccinations: records.vaccinations.flatMap((vaccination) => {
      if (!hasRecipients(vaccination)) return vaccination;
      const recipients = {
        birdIds: filterBirdIds(vaccination),
        chickBatchIds: vaccination.chickBatchIds.filter((id) =>
          chickBatches.some((batch) => batch.id === id),
        ),
      };
      return hasRecipients(recipients) ? { ...vaccination, ...recipients } : [];
    }),
  };
}
