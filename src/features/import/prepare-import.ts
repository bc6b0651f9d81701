import { getToday } from '@/domain/dates';
import type { FlockChoices } from '@/domain/import/flock-targets';
import { planBirdImport, type PlannedBirdImport } from '@/domain/import/plan-bird-import';
import {
  planEggImport,
  type EggPlanOptions,
  type PlannedEggImport,
} from '@/domain/import/plan-egg-import';
import { createJobStage, type Job } from '@/domain/job';
import {
  readBirdList,
  type BirdList,
  type BirdListOverrides,
} from '@/formats/bird-list/read-bird-list';
import {
  readEggLog,
  type ParsedEggLog,
  type EggLogOverrides,
} from '@/formats/egg-log/read-egg-log';
import { isDateOrderUnclear } from '@/formats/spreadsheet/date-order';
import { listRoles, type Sheet } from '@/formats/spreadsheet/sheet';
import { readImportContext, type PreparedImport } from '@/store/commands/apply-import';
import type { StoreReader } from '@/store/reader';

export type EggImportOptions = EggLogOverrides & EggPlanOptions;
export type BirdImportOptions = BirdListOverrides & { flockChoices?: FlockChoices };

export interface ImportPreview extends PreparedImport {
  /** `question` means that the file has several readings, and the keeper must choose one. */
  status: 'question' | 'empty' | 'ready';
}

export type EggImportPreview = ImportPreview & PlannedEggImport & { log: ParsedEggLog };
export type BirdImportPreview = ImportPreview & PlannedBirdImport & { list: BirdList };

function getStatus(hasQuestion: boolean, recordCount: number): ImportPreview['status'] {
  if (hasQuestion) return 'question';
  return recordCount > 0 ? 'ready' : 'empty';
}

/** Runs an egg import without writing anything. `commitImport` applies the result. */
export async function prepareEggImport(
  reader: StoreReader,
  sheets: readonly Sheet[],
  options: EggImportOptions,
  job: Job,
): Promise<EggImportPreview> {
  const context = readImportContext(reader);
  const logOptions = {
    ...options,
    today: getToday(),
    birdNames: context.birds.map((bird) => bird.name),
  };
  const log = await readEggLog(sheets, logOptions, createJobStage(job, 0, 0.85));
  const plannedImport = await planEggImport(
    log.days,
    options,
    context,
    createJobStage(job, 0.85, 1),
  );
  const hasQuestion =
    isDateOrderUnclear(log.dateOrderDetection, options.dateOrder) ||
    log.mappings.some(
      (mapping) => mapping.countCandidateIndexes || mapping.ambiguousHenIndexes.length > 0,
    );
  return { ...plannedImport, context, log, status: getStatus(hasQuestion, log.days.length) };
}

/** Runs a bird import without writing anything. `commitImport` applies the result. */
export async function prepareBirdImport(
  reader: StoreReader,
  sheets: readonly Sheet[],
  options: BirdImportOptions,
  job: Job,
): Promise<BirdImportPreview> {
  const context = readImportContext(reader);
  const listOptions = { ...options, today: getToday() };
  const list = await readBirdList(sheets, listOptions, createJobStage(job, 0, 0.5));
  const planningJob = createJobStage(job, 0.5, 1);
  const plannedImport = await planBirdImport(
    list.birds,
    options.flockChoices,
    context,
    planningJob,
  );
  const hasQuestion =
    isDateOrderUnclear(list.dateOrderDetection, options.dateOrder) ||
    !listRoles(list.columns).includes('name');
  return { ...plannedImport, context, list, status: getStatus(hasQuestion, list.birds.length) };
}
