import type { Job } from '@/domain/job';
import { Refusal } from '@/domain/refusal';
import type { ReadableFile } from '@/services/files';

import { checkFileSize } from './limits';
import { readDelimitedText } from './read-delimited-text';
import { readWorkbook } from './read-workbook';
import type { Sheet } from './sheet';

const ZIP_SIGNATURE = [0x50, 0x4b, 0x03, 0x04];

/** Reads the non-empty sheets of a CSV, TSV or xlsx file. Throws a `Refusal` if there are none. */
export async function readSpreadsheet(file: ReadableFile, job: Job): Promise<Sheet[]> {
  checkFileSize(file.size);
  const bytes = await file.readBytes(0, file.size);
  const isWorkbook = ZIP_SIGNATURE.every((byte, index) => bytes[index] === byte);
  const sheets = isWorkbook
    ? await readWorkbook(bytes, job)
    : [{ name: '', rows: await readDelimitedText(bytes, job) }];

  const filledSheets = sheets.filter((sheet) => sheet.rows.length > 0);
  if (filledSheets.length === 0) throw new Refusal('invalidInput', 'This file is empty.');
  return filledSheets;
}
