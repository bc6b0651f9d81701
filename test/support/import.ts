import { countBirdEggs } from '@/domain/eggs';
import { createJob } from '@/domain/job';
import { commitImport, undoLastImport } from '@/features/import/commit-import';
import {
  prepareBirdImport,
  prepareEggImport,
  type BirdImportOptions,
  type EggImportOptions,
  type ImportPreview,
} from '@/features/import/prepare-import';
import { readSpreadsheet } from '@/formats/spreadsheet/read-spreadsheet';
import type { FlockStore } from '@/store/open-store';

import { createNodeFileService } from '../../scripts/node-files';
import { createMemoryFile } from './spreadsheets';
import { createTemporaryDirectory, openInitializedStore } from './store';

type Content = string | Uint8Array;

export function readSheets(content: Content) {
  return readSpreadsheet(createMemoryFile(content), createJob());
}

/** Returns the import operations of the screens, bound to `store`. */
export function createImporter(
  store: FlockStore,
  files = createNodeFileService(createTemporaryDirectory()),
) {
  const previewEggs = async (content: Content, options: EggImportOptions = {}) =>
    prepareEggImport(store, await readSheets(content), options, createJob());
  const previewBirds = async (content: Content, options: BirdImportOptions = {}) =>
    prepareBirdImport(store, await readSheets(content), options, createJob());

  async function commitPreview<Preview extends ImportPreview>(preview: Preview) {
    expect(preview.status).toBe('ready');
    await commitImport(store, files, preview, 'log.csv', createJob());
    return preview;
  }

  return {
    files,
    previewEggs,
    previewBirds,
    commitPreview,
    importEggs: async (content: Content, options?: EggImportOptions) =>
      commitPreview(await previewEggs(content, options)),
    importBirds: async (content: Content, options?: BirdImportOptions) =>
      commitPreview(await previewBirds(content, options)),
    undoImport: () => undoLastImport(store, files, createJob()),
  };
}

export async function openImporter() {
  const { store, flockId } = await openInitializedStore();
  return { store, flockId, ...createImporter(store) };
}

export function getTotalsByDate(store: FlockStore, flockId?: string) {
  return Object.fromEntries(
    store.listDays('eggDays', { flockId }).map((day) => [day.date, day.total]),
  );
}

export function getCreditsByName(store: FlockStore) {
  const days = store.listDays('eggDays');
  return Object.fromEntries(
    store.listRecords('birds').map((bird) => [bird.name, countBirdEggs(days, bird.id)]),
  );
}

/** Imports `content` into a fresh install, where it must raise no question. */
export async function importIntoEmptyStore(content: Content, options?: EggImportOptions) {
  const { store, importEggs } = await openImporter();
  const { log } = await importEggs(content, options);
  return {
    days: getTotalsByDate(store),
    credits: getCreditsByName(store),
    refusedLines: log.refusedLines.map(({ row }) => row.lineNumber),
  };
}
