import { createJobStage, type Job } from '@/domain/job';
import { writeCsvFiles } from '@/formats/csv-export/write-csv-files';
import type { FileService } from '@/services/files';
import { readDatasetInSteps } from '@/store/read-dataset';
import type { StoreReader } from '@/store/reader';

/** The share of the progress bar that reading the records takes. */
const READ_FRACTION = 0.2;

/** Writes every record as CSV files and offers them in one share sheet. */
export async function exportCsv(reader: StoreReader, files: FileService, job: Job): Promise<void> {
  const dataset = await readDatasetInSteps(reader, createJobStage(job, 0, READ_FRACTION));
  const fileNames = await writeCsvFiles(dataset, files, createJobStage(job, READ_FRACTION, 1));
  await files.shareFiles(fileNames, 'text/csv');
}
