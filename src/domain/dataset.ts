import type { InferType } from 'yup';

import { listKeys } from './collections';
import { birdSchema } from './schemas/bird';
import { chickBatchSchema, chickPhotoSchema, incubationSchema } from './schemas/chicks';
import { awayPeriodSchema, type EggDay } from './schemas/egg-day';
import { feedBagSchema } from './schemas/feed-bag';
import { flockSchema } from './schemas/flock';
import { healthEventSchema } from './schemas/health-event';
import { eggTransferSchema, expenseSchema } from './schemas/money';
import type { Settings } from './schemas/settings';
import { vaccinationSchema } from './schemas/vaccination';
import type { WeatherDay } from './schemas/weather-day';

/** The schema of every record type that is keyed by `id`, by table name. */
export const RECORD_SCHEMAS = {
  flocks: flockSchema,
  birds: birdSchema,
  awayPeriods: awayPeriodSchema,
  chickBatches: chickBatchSchema,
  chickPhotos: chickPhotoSchema,
  incubations: incubationSchema,
  healthEvents: healthEventSchema,
  vaccinations: vaccinationSchema,
  feedBags: feedBagSchema,
  expenses: expenseSchema,
  eggTransfers: eggTransferSchema,
};

export type RecordTable = keyof typeof RECORD_SCHEMAS;
export type RecordTypes = { [Table in RecordTable]: InferType<(typeof RECORD_SCHEMAS)[Table]> };
export const RECORD_TABLES = listKeys(RECORD_SCHEMAS);

/** The record types that are keyed by `flockId` and `date`, by table name. */
export interface DayTypes {
  eggDays: EggDay;
  weatherDays: WeatherDay;
}
export type DayTable = keyof DayTypes;
export const DAY_TABLES: readonly DayTable[] = ['eggDays', 'weatherDays'];

type RecordLists<Types> = { [Table in keyof Types]: readonly Types[Table][] };

/** Every record and setting. It excludes device state, such as the premium entitlement. */
export type Dataset = RecordLists<RecordTypes> & RecordLists<DayTypes> & { settings: Settings };
