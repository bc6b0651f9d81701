import { compareByDate, type LocalDate } from '@/domain/dates';
import { Refusal } from '@/domain/refusal';
import type { Bird, BirdWeight } from '@/domain/schemas/bird';

import type { Transaction } from '../transaction';
import { modifyBird } from './birds';

interface WeightInput extends BirdWeight {
  birdId: string;
  /** The date of the weight that this one replaces. Omitted for a new weight. */
  replacedDate?: LocalDate;
}

/** Adds or replaces a weight. A bird has at most one weight per date. */
export function saveWeight(
  transaction: Transaction,
  { birdId, replacedDate, ...weight }: WeightInput,
): Bird {
  return modifyBird(transaction, birdId, (bird) => {
    const otherWeights = bird.weights.filter(({ date }) => date !== replacedDate);
    if (otherWeights.some(({ date }) => date === weight.date)) {
      throw new Refusal('invalidInput', `${bird.name} already has a weight for this day.`, 'date');
    }
    const weights = [...otherWeights, weight];
    weights.sort(compareByDate);
    return { ...bird, weights };
  });
}

export function deleteWeight(
  transaction: Transaction,
  { birdId, date }: { birdId: string; date: LocalDate },
): Bird {
  return modifyBird(transaction, birdId, (bird) => ({
    ...bird,
    weights: bird.weights.filter((weight) => weight.date !== date),
  }));
}
