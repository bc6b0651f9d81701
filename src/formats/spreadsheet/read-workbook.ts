import type { Unzipped } from 'fflate';
import readXlsxFile, { type CellValue } from 'read-excel-file/universal';

import { createJobStage, JobCancelledError, type Job } from '@/domain/job';
import { Refusal } from '@/domain/refusal';
import type { ReadableFile } from '@/services/files';

import { checkRowCount, limitColumns } from './limits';
import type { Sheet, SheetRow } from './sheet';
import { splitWorkbook } from './split-workbook';
import { unescapeText } from './text-escape';
import { unzipWorkbook } from './unzip-workbook';

/** A cell that holds only a time is dated at the workbook's epoch, in 1899 or 1904. */
const LAST_EPOCH_YEAR = 1904;

/** The UTC fields of `date` hold the date and time that the cell shows. */
function formatDateCell(date: Date): string {
  // A serial number from a formula can fall a fraction of a second short of midnight.
  const isoText = new Date(Math.round(date.getTime() / 1000) * 1000).toISOString();
  return date.getUTCFullYear() <= LAST_EPOCH_YEAR ? isoText.slice(11, 16) : isoText.slice(0, 10);
}

function formatCell(value: CellValue | null): string {
  if (value === null) return '';
  return typeof value === 'object' ? formatDateCell(value) : unescapeText(String(value));
}

async function readSheets(entries: Unzipped, job: Job): Promise<Sheet[]> {
  const { partCount, buildPart } = splitWorkbook(entries);
  const rowsBySheetName = new Map<string, SheetRow[]>();
  let rowCount = 0;

  for (let partIndex = 0; partIndex < partCount; partIndex++) {
    await job.reportProgress(partIndex / partCount);
    for (const { sheet: name, data } of await readXlsxFile(buildPart(partIndex))) {
      const rows = rowsBySheetName.get(name) ?? [];
      rowsBySheetName.set(name, rows);
      const startIndex = rows.at(-1)?.lineNumber ?? 0;
      data.slice(startIndex).forEach((values, index) => {
        const cells = values.map(formatCell);
        if (!cells.some(Boolean)) return;
        rows.push({ lineNumber: startIndex + index + 1, cells: limitColumns(cells) });
        rowCount += 1;
      });
    }
    checkRowCount(rowCount);
  }
  return [...rowsBySheetName].map(([name, rows]) => ({ name, rows }));
}

export async function readWorkbook(file: ReadableFile, job: Job): Promise<Sheet[]> {
  try {
    const entries = await unzipWorkbook(file, createJobStage(job, 0, 0.1));
    return await readSheets(entries, createJobStage(job, 0.1, 1));
  } catch (error) {
    if (error instanceof Refusal || error instanceof JobCancelledError) throw error;
    throw new Refusal(
      'invalidInput',
      'This file is damaged, or isn’t an Excel workbook. Save it again as .xlsx or “CSV UTF-8”.',
    );
  }
}
