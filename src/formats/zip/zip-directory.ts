import { strFromU8 } from 'fflate';

import type { Job } from '@/domain/job';
import type { ReadableFile } from '@/services/files';

import { ZipError } from './zip-error';
import {
  createZip64Resolver,
  DIRECTORY_HEADER,
  LOCAL_HEADER,
  readDirectoryRange,
  readHeader,
  readView,
} from './zip-records';

const ZIP_SIGNATURE = 'PK\x03\x04';
const ENCRYPTED_FLAG = 1;

export interface ZipEntry {
  name: string;
  isEncrypted: boolean;
  method: number;
  /** The CRC-32 of the unpacked content. */
  checksum: number;
  compressedSize: number;
  size: number;
  /** The file offset of the first byte of the content. */
  contentOffset: number;
}

export async function isZipFile(file: ReadableFile): Promise<boolean> {
  return strFromU8(await file.readBytes(0, ZIP_SIGNATURE.length), true) === ZIP_SIGNATURE;
}

/** No checksum covers `name`, so it is compared with its copy in the local header. */
async function readContentOffset(
  file: ReadableFile,
  headerOffset: number,
  name: string,
): Promise<number> {
  const header = await readHeader(file, headerOffset, LOCAL_HEADER);
  const nameOffset = headerOffset + LOCAL_HEADER.length;
  const nameLength = header.getUint16(LOCAL_HEADER.nameLength, true);
  if (strFromU8(await file.readBytes(nameOffset, nameLength)) !== name)
    throw new ZipError('truncated');
  return nameOffset + nameLength + header.getUint16(LOCAL_HEADER.extraLength, true);
}

async function readEntry(
  file: ReadableFile,
  offset: number,
): Promise<{ entry: ZipEntry; nextOffset: number }> {
  const header = await readHeader(file, offset, DIRECTORY_HEADER);
  const nameOffset = offset + DIRECTORY_HEADER.length;
  const nameLength = header.getUint16(DIRECTORY_HEADER.nameLength, true);
  const extraLength = header.getUint16(DIRECTORY_HEADER.extraLength, true);
  const commentLength = header.getUint16(DIRECTORY_HEADER.commentLength, true);
  const { buffer, byteOffset } = await readView(file, nameOffset, nameLength + extraLength);
  const name = strFromU8(new Uint8Array(buffer, byteOffset, nameLength));

  // The ZIP64 values are stored in this order.
  const resolveZip64 = createZip64Resolver(
    new DataView(buffer, byteOffset + nameLength, extraLength),
  );
  const size = resolveZip64(header.getUint32(DIRECTORY_HEADER.size, true));
  const compressedSize = resolveZip64(header.getUint32(DIRECTORY_HEADER.compressedSize, true));
  const headerOffset = resolveZip64(header.getUint32(DIRECTORY_HEADER.headerOffset, true));

  const entry = {
    name,
    isEncrypted: (header.getUint16(DIRECTORY_HEADER.flags, true) & ENCRYPTED_FLAG) !== 0,
    method: header.getUint16(DIRECTORY_HEADER.method, true),
    checksum: header.getUint32(DIRECTORY_HEADER.checksum, true),
    compressedSize,
    size,
    contentOffset: await readContentOffset(file, headerOffset, name),
  };
  return { entry, nextOffset: nameOffset + nameLength + extraLength + commentLength };
}

/**
 * Lists the entries of the ZIP's central directory. fflate's readers verify no checksum. Also,
 * `unzipSync` needs the whole file in memory, and `Unzip` ends a streamed entry at any four bytes
 * of a photo that equal a header signature.
 */
export async function listZipEntries(file: ReadableFile, job: Job): Promise<ZipEntry[]> {
  const { start, end } = await readDirectoryRange(file);
  const entries: ZipEntry[] = [];
  let offset = start;
  while (offset < end) {
    await job.reportProgress((offset - start) / (end - start));
    const { entry, nextOffset } = await readEntry(file, offset);
    entries.push(entry);
    offset = nextOffset;
  }
  if (offset !== end) throw new ZipError('truncated');
  return entries;
}
