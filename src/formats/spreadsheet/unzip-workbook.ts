import type { Unzipped } from 'fflate';

import { sumBy } from '@/domain/collections';
import { createJobStage, type Job } from '@/domain/job';
import type { ReadableFile } from '@/services/files';

import { createProgressTracker } from '../byte-stream';
import { listZipEntries } from '../zip/zip-directory';
import { streamZipEntry } from '../zip/zip-entry';
import { checkUnpackedSize } from './limits';

const XML_PATH = /\.(xml|rels)$/;

/** Returns the XML entries of an xlsx file by path. Throws a `ZipError` if one is damaged. */
export async function unzipWorkbook(file: ReadableFile, job: Job): Promise<Unzipped> {
  const entries = await listZipEntries(file, createJobStage(job, 0, 0));
  const xmlEntries = entries.filter(({ name }) => XML_PATH.test(name));
  const byteCount = sumBy(xmlEntries, (entry) => entry.size);
  checkUnpackedSize(byteCount);

  const trackProgress = createProgressTracker(job, byteCount);
  const xmlByPath: Unzipped = {};
  for (const entry of xmlEntries) {
    const xml = new Uint8Array(entry.size);
    const stream = trackProgress(streamZipEntry(file, entry));
    let offset = 0;
    await stream((chunk) => {
      xml.set(chunk, offset);
      offset += chunk.length;
    });
    xmlByPath[entry.name] = xml;
  }
  return xmlByPath;
}
