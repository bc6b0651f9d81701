import { addDays, getYear, type LocalDate } from '@/domain/dates';
import type { Bird, BirdHistoryEntry, BirdStatus, EggColour } from '@/domain/schemas/bird';

import { getCyclicItem, listPeriodicDates, type GeneratorContext } from './generator-context';

const NAMES =
  'Hazel Pepper Maple Dot Clover Olive Juniper Poppy Saffron Willow Nutmeg Pearl Bramble Mabel Ginger Fern Tilly Cocoa Ivy Primrose Truffle Wren Marigold Biscuit Peggy Sorrel'.split(
    ' ',
  );

const BREEDS: readonly { breed: string; eggColour: EggColour; weightKg: number }[] = [
  { breed: 'Buff Orpington', eggColour: 'brown', weightKg: 3.2 },
  { breed: 'Cream Legbar', eggColour: 'blue', weightKg: 2.2 },
  { breed: 'Marans', eggColour: 'darkBrown', weightKg: 2.9 },
  { breed: 'Light Sussex', eggColour: 'cream', weightKg: 3 },
  { breed: 'Leghorn', eggColour: 'white', weightKg: 2 },
  { breed: 'Olive Egger', eggColour: 'green', weightKg: 2.6 },
];

const NOTES = ['First to the gate every morning. Loves sweetcorn.', null, null];

function generateHistory(
  context: GeneratorContext,
  goesBroody: boolean,
  departureDate: LocalDate | null,
): BirdHistoryEntry[] {
  const { flockId, range, getRandom } = context;
  const history: BirdHistoryEntry[] = [{ date: range.start, status: 'laying', flockId }];
  const lastDate = departureDate ?? range.end;

  function addEpisode(status: BirdStatus, earliestDate: LocalDate, dayCount: number): void {
    const start = addDays(earliestDate, Math.floor(getRandom() * 45));
    const end = addDays(start, dayCount);
    if (start <= range.start || start > lastDate) return;
    history.push({ date: start, status, flockId });
    if (end <= lastDate) history.push({ date: end, status: 'laying', flockId });
  }

  for (let year = getYear(range.start); year <= getYear(range.end); year++) {
    if (goesBroody) addEpisode('broody', `${year}-05-01`, 24);
    addEpisode('moulting', `${year}-09-15`, 50);
  }
  if (departureDate) history.push({ date: departureDate, status: 'deceased', flockId });
  return history;
}

/** Generates `henCount` hens in care, and one that has died. Names start at `firstNameIndex`. */
export function generateBirds(context: GeneratorContext, firstNameIndex: number): Bird[] {
  const { flockId, henCount, range, getRandom, createId } = context;
  return Array.from({ length: henCount + 1 }, (_, index) => {
    const nameIndex = firstNameIndex + index;
    const nameCycle = Math.floor(nameIndex / NAMES.length);
    const { breed, eggColour, weightKg } = getCyclicItem(BREEDS, index);
    const history = generateHistory(
      context,
      index % 4 === 0,
      index === henCount ? addDays(range.end, -250) : null,
    );
    return {
      id: createId(),
      flockId,
      name: getCyclicItem(NAMES, nameIndex) + (nameCycle > 0 ? ` ${nameCycle + 1}` : ''),
      breed,
      hatchDate: addDays(range.start, -150 - Math.floor(getRandom() * 200)),
      photoUri: null,
      status: history.at(-1)?.status ?? 'laying',
      createdAt: `${range.start}T12:00:00.000Z`,
      species: 'chicken',
      eggColour,
      notes: getCyclicItem(NOTES, index),
      weights: listPeriodicDates(range, 150, index === henCount ? 260 : 20).map((date) => ({
        date,
        weightKg: Math.round((weightKg + (getRandom() - 0.5) * 0.4) * 20) / 20,
      })),
      history,
    };
  });
}
