import { addHistoryChange, applyHatchDate } from '@/domain/bird-history';
import {
  backdateArrival,
  getArrivalDate,
  getRemainingBirdCapacity,
  isInCare,
} from '@/domain/birds';
import { addDays, getToday, type LocalDate } from '@/domain/dates';
import { removeRecipients } from '@/domain/doses';
import { countBirdEggs } from '@/domain/eggs';
import { MIN_DATE, STANDARD_BIRD_LIMIT } from '@/domain/limits';
import { Refusal } from '@/domain/refusal';
import type { Bird } from '@/domain/schemas/bird';

import { createId } from '../create-id';
import { PREMIUM_STATE } from '../device-state';
import type { StoreReader } from '../reader';
import type { Transaction } from '../transaction';
import { putValidRecord, requireRecord } from './records';

type NewBird = Pick<Bird, 'flockId' | 'name'> &
  Partial<Omit<Bird, 'id' | 'createdAt' | 'history'>> & {
    /** Null or omitted means "already here". */
    arrivalDate?: LocalDate | null;
  };

/** An omitted field keeps its stored value. */
interface BirdUpdate extends Partial<Omit<Bird, 'createdAt' | 'history' | 'weights'>> {
  id: string;
  /** The date of the change of `status` or `flockId`. Defaults to today. */
  date?: LocalDate;
}

function requireBirdCapacity(reader: StoreReader): void {
  const isPremium = reader.getDeviceState(PREMIUM_STATE);
  if (getRemainingBirdCapacity(reader.listRecords('birds'), isPremium) === 0) {
    throw new Refusal(
      'birdLimit',
      `The standard app keeps up to ${STANDARD_BIRD_LIMIT} birds in care.`,
    );
  }
}

export function addBird(transaction: Transaction, newBird: NewBird): Bird {
  const { arrivalDate = null, status = 'laying', ...fields } = newBird;
  if (isInCare(status)) requireBirdCapacity(transaction);
  return putValidRecord(transaction, 'birds', {
    ...fields,
    id: createId(),
    createdAt: new Date().toISOString(),
    status,
    history: [{ date: arrivalDate, status, flockId: fields.flockId }],
  });
}

/** Moves the arrival of each bird in `birdIds` back to `date`, where it was later. */
export function backdateArrivals(
  transaction: Transaction,
  birdIds: readonly string[],
  date: LocalDate,
): void {
  for (const birdId of birdIds) {
    const bird = requireRecord(transaction, 'birds', birdId);
    const backdatedBird = backdateArrival(bird, date);
    if (backdatedBird !== bird) transaction.putRecord('birds', backdatedBird);
  }
}

/** Refuses a change that delays the bird's arrival past a day on which it has a credit. */
function requireArrivalBeforeCredits(reader: StoreReader, bird: Bird, updatedBird: Bird): void {
  const start = getArrivalDate(bird) ?? MIN_DATE;
  const end = addDays(getArrivalDate(updatedBird) ?? MIN_DATE, -1);
  if (countBirdEggs(reader.listDays('eggDays', { range: { start, end } }), bird.id) > 0) {
    const field = updatedBird.hatchDate === bird.hatchDate ? 'date' : 'hatchDate';
    throw new Refusal('invalidInput', `${bird.name} has eggs credited before then.`, field);
  }
}

/** Applies `update` to the stored bird. Every edit uses this, so each obeys the bird limit. */
export function modifyBird(
  transaction: Transaction,
  birdId: string,
  update: (bird: Bird) => Bird,
): Bird {
  const bird = requireRecord(transaction, 'birds', birdId);
  const updatedBird = update(bird);
  if (!isInCare(bird.status) && isInCare(updatedBird.status)) requireBirdCapacity(transaction);
  const validBird = putValidRecord(transaction, 'birds', updatedBird);
  requireArrivalBeforeCredits(transaction, bird, validBird);
  return validBird;
}

export function updateBird(transaction: Transaction, update: BirdUpdate): Bird {
  const { id, date = getToday(), status, flockId, hatchDate, ...fields } = update;
  return modifyBird(transaction, id, (storedBird) => {
    let bird = { ...storedBird, ...fields };
    if (hatchDate !== undefined) bird = applyHatchDate(bird, hatchDate);
    if (flockId !== undefined) bird = addHistoryChange(bird, { date, flockId });
    if (status !== undefined) bird = addHistoryChange(bird, { date, status });
    return bird;
  });
}

/** Deletes birds and their credits. Day totals, health events and vaccinations remain. */
export function deleteBirds(transaction: Transaction, birdIds: readonly string[]): void {
  function coversDeletedBird(record: { birdIds: string[] }): boolean {
    return record.birdIds.some((id) => birdIds.includes(id));
  }

  const creditedDays = transaction
    .listDays('eggDays')
    .filter((day) => birdIds.some((birdId) => birdId in day.credits));
  transaction.putDays(
    'eggDays',
    creditedDays.map((day) => {
      const credits = Object.entries(day.credits).filter(([id]) => !birdIds.includes(id));
      return { ...day, credits: Object.fromEntries(credits) };
    }),
  );
  for (const event of transaction.listRecords('healthEvents').filter(coversDeletedBird)) {
    const remainingIds = event.birdIds.filter((id) => !birdIds.includes(id));
    transaction.putRecord('healthEvents', { ...event, birdIds: remainingIds });
  }
  for (const vaccination of transaction.listRecords('vaccinations').filter(coversDeletedBird)) {
    transaction.putRecord('vaccinations', removeRecipients(vaccination, birdIds));
  }
  for (const birdId of birdIds) transaction.deleteRecord('birds', birdId);
}

export function deleteBird(transaction: Transaction, birdId: string): void {
  deleteBirds(transaction, [birdId]);
}
