import { randomLcg } from 'd3-random';

import { DAY_TABLES, RECORD_TABLES, type Dataset } from '@/domain/dataset';
import { addDays, getTrailingRange, type LocalDate } from '@/domain/dates';
import { settingsSchema } from '@/domain/schemas/settings';

import { FORMER_BIRD_COUNT, generateBirds } from './generate-birds';
import { generateHealthEvents, generateVaccinations } from './generate-care';
import { generateChickBatch, generateGraduatedBatch, generateIncubations } from './generate-chicks';
import { generateEggDays, generateWeatherDays } from './generate-days';
import {
  generateEggTransfers,
  generateExpenses,
  generateFeedBags,
  SAMPLE_CURRENCY,
} from './generate-money';
import { getCyclicItem, type GeneratorContext } from './generator-context';

export interface DatasetSize {
  flockCount: number;
  hensPerFlock: number;
  yearCount: number;
  creditProbability: number;
}

export const DATASET_SIZES = {
  sample: { flockCount: 1, hensPerFlock: 4, yearCount: 3, creditProbability: 0.8 },
  usual: { flockCount: 1, hensPerFlock: 5, yearCount: 1, creditProbability: 1 },
  large: { flockCount: 1, hensPerFlock: 25, yearCount: 10, creditProbability: 1 },
  extreme: { flockCount: 4, hensPerFlock: 25, yearCount: 10, creditProbability: 1 },
} satisfies Record<string, DatasetSize>;

const FLOCK_NAMES = ['Back garden', 'Orchard', 'Top field', 'Barn'];

type FlockRecords = Omit<Dataset, 'settings'>;

function generateFlockRecords(
  context: GeneratorContext,
  flockIndex: number,
  creditProbability: number,
): FlockRecords {
  const { flockId, henCount, range, createId } = context;
  const chickBatch = generateChickBatch(context);
  const graduatedBatch = generateGraduatedBatch(context);
  const birds = generateBirds(context, flockIndex * (henCount + FORMER_BIRD_COUNT), graduatedBatch);
  const awayPeriod = { id: createId(), flockId, ...getTrailingRange(addDays(range.end, -140), 8) };
  const eggDays = generateEggDays(context, birds, creditProbability, awayPeriod);
  return {
    flocks: [
      {
        id: flockId,
        name: getCyclicItem(FLOCK_NAMES, flockIndex),
        createdAt: `${range.start}T12:00:00.000Z`,
      },
    ],
    birds,
    eggDays,
    awayPeriods: [awayPeriod],
    weatherDays: generateWeatherDays(context),
    chickBatches: [chickBatch, graduatedBatch],
    chickPhotos: [],
    incubations: generateIncubations(context, chickBatch),
    healthEvents: generateHealthEvents(context, birds),
    vaccinations: generateVaccinations(context, birds, chickBatch),
    feedBags: generateFeedBags(context),
    expenses: generateExpenses(context),
    eggTransfers: generateEggTransfers(context, eggDays),
  };
}

/** Generates records that end on `today`. The same arguments give the same dataset. */
export function generateDataset(size: DatasetSize, today: LocalDate, seed: number): Dataset {
  let idCount = 0;
  // These ids have the length of real ones, and sort before any real one.
  const createId = (): string => String(++idCount).padStart(11, '0') + 's';
  const range = getTrailingRange(today, Math.round(size.yearCount * 365.25));
  const getRandom = randomLcg(seed);

  const flockRecords = Array.from({ length: size.flockCount }, (_, flockIndex) => {
    const context = {
      flockId: createId(),
      henCount: size.hensPerFlock,
      range,
      getRandom,
      createId,
    };
    return generateFlockRecords(context, flockIndex, size.creditProbability);
  });
  const tables = [...RECORD_TABLES, ...DAY_TABLES].map((table) => [
    table,
    flockRecords.flatMap<unknown>((records) => records[table]),
  ]);

  const settings = settingsSchema.cast({
    activeFlockId: flockRecords[0]?.flocks[0]?.id,
    currency: SAMPLE_CURRENCY,
    locationQuery: 'Hereford',
    locationName: 'Hereford, England, GB',
    lat: 52.06,
    lon: -2.72,
    shopDozenPriceMinor: 340,
    shopDozenCurrency: SAMPLE_CURRENCY,
    eveningReminderTime: '19:00',
  });
  return { ...Object.fromEntries(tables), settings };
}
