import { array, number } from 'yup';

import { RECORD_SCHEMAS, RECORD_TABLES, type Dataset, type RecordTable } from '@/domain/dataset';
import { createJobStage, type Job } from '@/domain/job';
import { mapInStages } from '@/domain/job-iteration';
import { photoUriSchema, timestampSchema } from '@/domain/schemas/fields';
import { settingsSchema } from '@/domain/schemas/settings';
import { weatherDaySchema } from '@/domain/schemas/weather-day';

import { BACKUP_FORMAT, BACKUP_VERSION, type BackupDocument } from './backup-format';
import { parseEggDays } from './parse-egg-days';
import { parseList, parseValue, type JsonObject } from './parse-rows';
import { removeDanglingReferences } from './references';
import { createContentRefusal, createFileRefusal } from './refusals';

const versionSchema = number().required().integer().min(1);
const photoNamesSchema = array(photoUriSchema).required();
const createdAtSchema = timestampSchema.test(
  'realInstant',
  'This is not a real date.',
  (timestamp) => !Number.isNaN(Date.parse(timestamp)),
);

/** Parses `text`, and refuses it unless it is a backup of a supported version. */
function parseEnvelope(text: string): JsonObject {
  let json: JsonObject;
  try {
    json = Object(JSON.parse(text));
  } catch {
    throw createFileRefusal(text.trimStart().startsWith('{') ? 'truncated' : 'foreign');
  }
  if (json.format !== BACKUP_FORMAT) throw createFileRefusal('foreign');
  if (parseValue(versionSchema, json.version, 'version') > BACKUP_VERSION) {
    throw createFileRefusal('newerVersion');
  }
  return json;
}

async function parseRecords(json: JsonObject, job: Job): Promise<Pick<Dataset, RecordTable>> {
  const entries = await mapInStages(RECORD_TABLES, job, async (table, stage) => [
    table,
    await parseList(json, table, RECORD_SCHEMAS[table], stage),
  ]);
  return Object.fromEntries(entries);
}

function refuseDanglingReference(sourceTable: string, targetTable: string): never {
  throw createContentRefusal(sourceTable, `It refers to ${targetTable} that aren’t in the file.`);
}

/** Validates the whole of a backup's JSON, or throws a `Refusal` that names the first problem. */
export async function parseBackupJson(text: string, job: Job): Promise<BackupDocument> {
  const json = parseEnvelope(text);
  const createdAt = parseValue(createdAtSchema, json.createdAt, 'createdAt');
  const omittedPhotos = parseValue(photoNamesSchema, json.omittedPhotos, 'omittedPhotos');
  const settings = parseValue(settingsSchema, json.settings, 'settings');

  const records = await parseRecords(json, createJobStage(job, 0, 0.2));
  const birdIds = new Set(records.birds.map((bird) => bird.id));
  const eggDays = await parseEggDays(json, birdIds, createJobStage(job, 0.2, 0.65));
  const weatherJob = createJobStage(job, 0.65, 1);
  const weatherDays = await parseList(json, 'weatherDays', weatherDaySchema, weatherJob);

  const dataset = removeDanglingReferences(
    { ...records, eggDays, weatherDays, settings },
    refuseDanglingReference,
  );
  return { createdAt, omittedPhotos, dataset };
}
