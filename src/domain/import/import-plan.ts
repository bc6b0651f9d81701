import type { LocalDate } from '../dates';
import type { Bird } from '../schemas/bird';
import type { EggDay } from '../schemas/egg-day';
import type { Flock } from '../schemas/flock';

/** The records against which an import is planned. */
export interface ImportContext {
  flocks: readonly Flock[];
  birds: readonly Bird[];
  activeFlockId: string | null;
  isPremium: boolean;
  /** The `createdAt` of each new record. */
  createdAt: string;
  getDay(flockId: string, date: LocalDate): EggDay | undefined;
  createId(): string;
}

export interface DayChange {
  /** Null if the day had no entry. */
  before: EggDay | null;
  after: EggDay;
}

/** Every write of an import. The preview shows it, the import applies it, and undo reverses it. */
export interface ImportPlan {
  newFlocks: readonly Flock[];
  newBirds: readonly Bird[];
  /** The birds whose arrival moves back to their first imported egg. */
  birdChanges: readonly { before: Bird; after: Bird }[];
  dayChanges: readonly DayChange[];
}

export function isEmptyPlan(plan: ImportPlan): boolean {
  return plan.newBirds.length === 0 && plan.dayChanges.length === 0;
}
