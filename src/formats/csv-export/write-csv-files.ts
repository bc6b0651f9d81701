import { sumBy } from '@/domain/collections';
import type { Dataset } from '@/domain/dataset';
import type { Job } from '@/domain/job';
import type { FileService } from '@/services/files';

import { writeStream, type ByteStream } from '../byte-stream';
import { createBirdFile, createHistoryFile, createWeightFile } from './bird-files';
import { createHealthFile, createVaccinationFile } from './care-files';
import { createChickFile, createIncubationFile } from './chick-files';
import type { CsvFile } from './csv-file';
import { createAwayFile, createEggFile } from './egg-files';
import { createExportContext } from './export-context';
import { createExpenseFile, createFeedFile, createTransferFile } from './money-files';
import { createSettingsFile } from './settings-file';
import { createWeatherFile } from './weather-file';

function listCsvFiles(dataset: Dataset): CsvFile[] {
  const context = createExportContext(dataset);
  const requiredFiles = [
    createEggFile(context),
    createBirdFile(context),
    createHealthFile(context),
    createVaccinationFile(context),
    createFeedFile(context),
    createChickFile(context),
    createWeatherFile(context),
  ];
  const optionalFiles = [
    createHistoryFile(context),
    createWeightFile(context),
    createIncubationFile(context),
    createExpenseFile(context),
    createTransferFile(context),
    createAwayFile(context),
    createSettingsFile(context),
  ];
  return [...requiredFiles, ...optionalFiles.filter((file) => !file.isEmpty)];
}

/** Writes `dataset` as CSV files in the `exports` directory, and returns their names. */
export async function writeCsvFiles(
  dataset: Dataset,
  files: Pick<FileService, 'createFile'>,
  job: Job,
): Promise<string[]> {
  const csvFiles = listCsvFiles(dataset);
  const encoder = new TextEncoder();
  const totalChunkCount = sumBy(csvFiles, (file) => file.chunkFormatters.length);
  let writtenChunkCount = 0;

  for (const { fileName, chunkFormatters } of csvFiles) {
    const stream: ByteStream = async (onChunk) => {
      for (const formatChunk of chunkFormatters) {
        await onChunk(encoder.encode(formatChunk()));
        writtenChunkCount += 1;
        await job.reportProgress(writtenChunkCount / totalChunkCount);
      }
    };
    await writeStream(stream, await files.createFile('exports', fileName));
  }
  return csvFiles.map((file) => file.fileName);
}
