import type { DayChange, ImportPlan } from '@/domain/import/import-plan';
import type { Job } from '@/domain/job';
import { mapInStages, splitIntoChunks } from '@/domain/job-iteration';
import { Refusal } from '@/domain/refusal';
import { streamFile, writeStream, type ByteStream } from '@/formats/byte-stream';
import { decodeText } from '@/formats/decode-text';
import type { FileService } from '@/services/files';

// A plan file is JSON Lines: the plan without its day changes, then a line per chunk of those.

export async function writePlanFile(
  files: FileService,
  fileName: string,
  { dayChanges, ...recordChanges }: ImportPlan,
  job: Job,
): Promise<void> {
  const encoder = new TextEncoder();
  const stream: ByteStream = async (onChunk) => {
    await mapInStages([recordChanges, ...splitIntoChunks(dayChanges)], job, (value) =>
      onChunk(encoder.encode(`${JSON.stringify(value)}\n`)),
    );
  };
  await writeStream(stream, await files.createFile('imports', fileName));
}

export async function readPlanFile(
  files: FileService,
  fileName: string,
  job: Job,
): Promise<ImportPlan> {
  const file = await files.openFile('imports', fileName);
  if (!file)
    throw new Refusal('notFound', 'The details of this import are no longer on this device.');
  const text = await decodeText(streamFile(file));
  const [firstLine = '', ...chunkLines] = text.trimEnd().split('\n');
  const chunks = await mapInStages(chunkLines, job, (line): DayChange[] => JSON.parse(line));
  return { ...JSON.parse(firstLine), dayChanges: chunks.flat() };
}

export async function deleteOtherPlanFiles(
  files: FileService,
  keptFileName?: string,
): Promise<void> {
  for (const fileName of await files.listFileNames('imports')) {
    if (fileName !== keptFileName) await files.deleteFile('imports', fileName);
  }
}
