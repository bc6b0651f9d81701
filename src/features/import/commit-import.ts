import { getToday } from '@/domain/dates';
import { isEmptyPlan } from '@/domain/import/import-plan';
import type { Job } from '@/domain/job';
import { Refusal } from '@/domain/refusal';
import type { FileService } from '@/services/files';
import { applyImport, type PreparedImport } from '@/store/commands/apply-import';
import { revertImport } from '@/store/commands/revert-import';
import { createId } from '@/store/create-id';
import { LAST_IMPORT_STATE } from '@/store/last-import';
import type { FlockStore } from '@/store/open-store';

import { deleteOtherPlanFiles, readPlanFile, writePlanFile } from './plan-file';

/** Ignores a failure: the change is already saved, and the next import deletes what is left. */
async function deleteUnusedPlanFiles(store: FlockStore, files: FileService): Promise<void> {
  const lastImport = store.getDeviceState(LAST_IMPORT_STATE);
  await Promise.allSettled([deleteOtherPlanFiles(files, lastImport?.planFileName)]);
}

/**
 * Saves the plan for undo, then applies it in one transaction. An import that changes nothing
 * leaves the previous one undoable.
 */
export async function commitImport(
  store: FlockStore,
  files: FileService,
  { context, plan }: PreparedImport,
  sourceFileName: string,
  job: Job,
): Promise<void> {
  if (isEmptyPlan(plan)) return;
  const planFileName = `${createId()}.jsonl`;
  await writePlanFile(files, planFileName, plan, job);
  await job.reportProgress(1);

  const lastImport = { sourceFileName, importedOn: getToday(), planFileName };
  const result = await store.execute(applyImport, { context, plan, lastImport });
  await deleteUnusedPlanFiles(store, files);
  if (!result.ok) throw result.refusal;
}

export async function undoLastImport(
  store: FlockStore,
  files: FileService,
  job: Job,
): Promise<void> {
  const planFileName = store.getDeviceState(LAST_IMPORT_STATE)?.planFileName;
  if (!planFileName) throw new Refusal('notFound', 'There is no import to undo.');
  const plan = await readPlanFile(files, planFileName, job);
  const result = await store.execute(revertImport, { plan, planFileName });
  if (!result.ok) throw result.refusal;
  await deleteUnusedPlanFiles(store, files);
}
