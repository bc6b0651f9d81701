import { createJobStage, type Job } from '@/domain/job';
import { Refusal } from '@/domain/refusal';
import type { ReadableFile } from '@/services/files';

import { createProgressTracker, streamFile } from '../byte-stream';
import { isZipFile } from '../zip/zip-directory';
import { checkFileSize } from './limits';
import { readDelimitedText } from './read-delimited-text';
import { readWorkbook } from './read-workbook';
import type { Sheet } from './sheet';

async function readSheets(file: ReadableFile, job: Job): Promise<Sheet[]> {
  if (await isZipFile(file)) return readWorkbook(file, job);
  const trackProgress = createProgressTracker(createJobStage(job, 0, 0.2), file.size);
  const stream = trackProgress(streamFile(file));
  return [{ name: '', rows: await readDelimitedText(stream, createJobStage(job, 0.2, 1)) }];
}

/** Reads the non-empty sheets of a CSV, TSV or xlsx file. Throws a `Refusal` if there are none. */
export async function readSpreadsheet(file: ReadableFile, job: Job): Promise<Sheet[]> {
  checkFileSize(file.size);
  const sheets = await readSheets(file, job);
  const filledSheets = sheets.filter((sheet) => sheet.rows.length > 0);
  if (filledSheets.length === 0) throw new Refusal('invalidInput', 'This file is empty.');
  return filledSheets;
}
