import { getToday } from '@/domain/dates';
import { applyCredit, applyTotal, createEggDay } from '@/domain/eggs';
import { Refusal } from '@/domain/refusal';
import type { EggDay } from '@/domain/schemas/egg-day';
import { pastDateSchema } from '@/domain/schemas/fields';
import { DEFAULT_FLOCK_NAME } from '@/domain/schemas/flock';
import { validateInput } from '@/domain/validation';

import type { StoreReader } from '../reader';
import type { DayKey, Transaction } from '../transaction';
import { backdateArrivals } from './birds';
import { addFlock } from './flocks';
import { requireRecord } from './records';

interface LoggedEgg extends DayKey {
  /** The day's total, this egg included. */
  total: number;
  /** True if the day had no entry before this egg. */
  isNewEntry: boolean;
}

interface CreditKey extends DayKey {
  birdId: string;
}

function getOrCreateDay(reader: StoreReader, { flockId, date }: DayKey): EggDay {
  const storedDay = reader.getDay('eggDays', flockId, date);
  if (storedDay) return storedDay;
  requireRecord(reader, 'flocks', flockId);
  return createEggDay(flockId, validateInput(pastDateSchema, date, getToday()));
}

function updateDay(transaction: Transaction, key: DayKey, update: (day: EggDay) => EggDay): EggDay {
  const day = update(getOrCreateDay(transaction, key));
  transaction.putDays('eggDays', [day]);
  return day;
}

export function setDayTotal(transaction: Transaction, input: DayKey & { total: number }): EggDay {
  return updateDay(transaction, input, (day) => applyTotal(day, input.total));
}

export function adjustDayTotal(
  transaction: Transaction,
  input: DayKey & { delta: number },
): EggDay {
  return updateDay(transaction, input, (day) => applyTotal(day, day.total + input.delta));
}

/** Removes the day's entry, which differs from a total of 0. Refuses a day with credits. */
export function clearDay(transaction: Transaction, key: DayKey): void {
  applyTotal(getOrCreateDay(transaction, key), 0);
  transaction.deleteDays('eggDays', [key]);
}

/** Adds one egg to today in the active flock, and creates the default flock if there is none. */
export function logEgg(transaction: Transaction): LoggedEgg {
  const flockId =
    transaction.getSettings().activeFlockId ?? addFlock(transaction, DEFAULT_FLOCK_NAME).id;
  const date = getToday();
  const isNewEntry = !transaction.getDay('eggDays', flockId, date);
  const { total } = adjustDayTotal(transaction, { flockId, date, delta: 1 });
  return { flockId, date, total, isNewEntry };
}

/** Removes `egg` from the day and flock that `logEgg` added it to. */
export function undoLoggedEgg(transaction: Transaction, egg: LoggedEgg): void {
  if (!transaction.getDay('eggDays', egg.flockId, egg.date)?.total) {
    throw new Refusal('notFound', 'That egg has already been removed.');
  }
  const { total } = adjustDayTotal(transaction, { ...egg, delta: -1 });
  if (total === 0 && egg.isNewEntry) clearDay(transaction, egg);
}

function adjustCredit(transaction: Transaction, key: CreditKey, delta: number): EggDay {
  return updateDay(transaction, key, (day) =>
    applyCredit(day, key.birdId, (day.credits[key.birdId] ?? 0) + delta),
  );
}

/** Credits one of the day's uncredited eggs to the bird. */
export function creditEgg(transaction: Transaction, key: CreditKey): EggDay {
  backdateArrivals(transaction, [key.birdId], key.date);
  return adjustCredit(transaction, key, 1);
}

export function removeCredit(transaction: Transaction, key: CreditKey): EggDay {
  if (!transaction.getDay('eggDays', key.flockId, key.date)?.credits[key.birdId]) {
    throw new Refusal('notFound', 'This bird has no egg to remove.');
  }
  return adjustCredit(transaction, key, -1);
}

/** Adds one egg to the day and credits it to the bird. */
export function addCreditedEgg(transaction: Transaction, key: CreditKey): EggDay {
  adjustDayTotal(transaction, { ...key, delta: 1 });
  return creditEgg(transaction, key);
}
