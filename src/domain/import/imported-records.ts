import type { LocalDate } from '../dates';
import type { Bird } from '../schemas/bird';

/** One flock's day as a file describes it, with names instead of ids. */
export interface ImportedDay {
  /** Empty if the file names no flock. */
  flockName: string;
  date: LocalDate;
  total: number;
  /** Egg count by hen name. Each hen has one spelling throughout a file. */
  credits: Map<string, number>;
  spreadFrom: LocalDate | null;
}

export interface ImportedBird extends Pick<
  Bird,
  'name' | 'breed' | 'hatchDate' | 'status' | 'species' | 'eggColour' | 'notes'
> {
  /** Empty if the file names no flock. */
  flockName: string;
}
