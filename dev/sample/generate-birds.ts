import { addDays, countDaysBetween, getYear, isInRange } from '@/domain/dates';
import { isInFlockOn } from '@/domain/flock-membership';
import type { Bird, BirdHistoryEntry, EggColour } from '@/domain/schemas/bird';
import type { ChickBatch } from '@/domain/schemas/chicks';

import { generateHistory, type HistoryOptions } from './generate-history';
import { getCyclicItem, listPeriodicDates, type GeneratorContext } from './generator-context';

const NAMES =
  'Hazel Pepper Maple Dot Clover Juniper Olive Poppy Saffron Willow Nutmeg Pearl Bramble Mabel Ginger Fern Tilly Cocoa Ivy Primrose Truffle Wren Marigold Biscuit Peggy Sorrel'.split(
    ' ',
  );

interface Breed {
  species?: Bird['species'];
  breed: string;
  eggColour: EggColour;
  weightKg: number;
}

const BREEDS: readonly Breed[] = [
  { breed: 'Buff Orpington', eggColour: 'brown', weightKg: 3.2 },
  { breed: 'Cream Legbar', eggColour: 'blue', weightKg: 2.2 },
  { breed: 'Marans', eggColour: 'darkBrown', weightKg: 2.9 },
  { breed: 'Light Sussex', eggColour: 'cream', weightKg: 3 },
  { breed: 'Leghorn', eggColour: 'white', weightKg: 2 },
  { breed: 'Olive Egger', eggColour: 'green', weightKg: 2.6 },
];

const NOTES = [
  'First to the gate every morning. Loves sweetcorn.',
  null,
  'Likes the left nest box.',
  null,
  null,
  null,
];

const DUCK: Breed = { species: 'duck', breed: 'Khaki Campbell', eggColour: 'white', weightKg: 2.1 };

const LATE_ARRIVAL_INDEX = 1;
const NON_LAYING_HEN_INDEX = 2;
const PULLET_INDEX = 3;

export const FORMER_BIRD_COUNT = 2;

/** The late arrival replaces the sold bird, and the pullet replaces the deceased one. */
function getHistoryOptions({ henCount, range }: GeneratorContext, index: number): HistoryOptions {
  const { start: arrivalDate, end: today } = range;
  const saleDate = addDays(arrivalDate, Math.floor(countDaysBetween(arrivalDate, today) / 2));
  const year = getYear(today);
  const isBroodySeason = isInRange(today, { start: `${year}-03-01`, end: `${year}-07-31` });
  const nonLayingStatus = isBroodySeason ? 'broody' : 'moulting';
  switch (index) {
    case LATE_ARRIVAL_INDEX:
      return { arrivalDate: saleDate };
    case NON_LAYING_HEN_INDEX:
      return { arrivalDate, finalChange: { date: addDays(today, -9), status: nonLayingStatus } };
    case henCount:
      return { arrivalDate, finalChange: { date: addDays(today, -45), status: 'deceased' } };
    case henCount + 1:
      return { arrivalDate, finalChange: { date: saleDate, status: 'sold' } };
    default:
      return { arrivalDate };
  }
}

/**
 * Generates `henCount` hens in care and `FORMER_BIRD_COUNT` birds that have left.
 * One hen is a pullet from `graduatedBatch`. Names start at `firstNameIndex`.
 */
export function generateBirds(
  context: GeneratorContext,
  firstNameIndex: number,
  graduatedBatch: ChickBatch,
): Bird[] {
  const { flockId, henCount, range, getRandom, createId } = context;
  return Array.from({ length: henCount + FORMER_BIRD_COUNT }, (_, index) => {
    const nameIndex = firstNameIndex + index;
    const nameCycle = Math.floor(nameIndex / NAMES.length);
    const { weightKg, ...breed } = index > henCount ? DUCK : getCyclicItem(BREEDS, index);
    const historyOptions = getHistoryOptions(context, index);
    const isPullet = index === PULLET_INDEX;
    const history: BirdHistoryEntry[] = isPullet
      ? [{ date: graduatedBatch.graduatedAt, status: 'pointOfLay', flockId }]
      : generateHistory(context, index, historyOptions);
    const bird: Bird = {
      id: createId(),
      flockId,
      name: getCyclicItem(NAMES, nameIndex) + (nameCycle > 0 ? ` ${nameCycle + 1}` : ''),
      species: 'chicken',
      ...breed,
      hatchDate: isPullet
        ? graduatedBatch.hatchDate
        : addDays(historyOptions.arrivalDate, -150 - (index % 3) * 140),
      photoUri: null,
      status: history.at(-1)?.status ?? 'laying',
      createdAt: `${range.start}T12:00:00.000Z`,
      notes: getCyclicItem(NOTES, index),
      weights: [],
      history,
    };
    const weights = listPeriodicDates(range, 150, 20)
      .filter((date) => isInFlockOn(bird, flockId, date))
      .map((date) => ({
        date,
        weightKg: Math.round((weightKg + (getRandom() - 0.5) * 0.4) * 20) / 20,
      }));
    return { ...bird, weights };
  });
}
