import { strFromU8 } from 'fflate';

import type { Job } from '@/domain/job';
import type { ReadableFile } from '@/services/files';

import { createFileRefusal } from './refusals';

// Record lengths, signatures and field offsets of the ZIP format. All values are little-endian.
const END_RECORD = { length: 22, signature: 0x06054b50, entryCount: 10, directoryOffset: 16 };
const LOCAL_HEADER = { length: 30, signature: 0x04034b50, nameLength: 26, extraLength: 28 };
const DIRECTORY_HEADER = {
  length: 46,
  signature: 0x02014b50,
  flags: 8,
  method: 10,
  checksum: 16,
  compressedSize: 20,
  size: 24,
  nameLength: 28,
  extraLength: 30,
  commentLength: 32,
  headerOffset: 42,
};
const MAX_COMMENT_BYTES = 0xffff;
const ENCRYPTED_FLAG = 1;

export interface ZipEntry {
  name: string;
  isEncrypted: boolean;
  method: number;
  /** The CRC-32 of the unpacked content. */
  checksum: number;
  compressedSize: number;
  size: number;
  headerOffset: number;
}

async function readView(file: ReadableFile, offset: number, length: number): Promise<DataView> {
  const bytes = await file.readBytes(offset, length);
  return new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
}

async function readHeader(
  file: ReadableFile,
  offset: number,
  { length, signature }: { length: number; signature: number },
): Promise<DataView> {
  if (offset + length > file.size) throw createFileRefusal('truncated');
  const header = await readView(file, offset, length);
  if (header.getUint32(0, true) !== signature) throw createFileRefusal('truncated');
  return header;
}

async function readEndRecord(file: ReadableFile): Promise<DataView> {
  const tailLength = Math.min(file.size, END_RECORD.length + MAX_COMMENT_BYTES);
  const tail = await readView(file, file.size - tailLength, tailLength);
  for (let offset = tailLength - END_RECORD.length; offset >= 0; offset--) {
    if (tail.getUint32(offset, true) === END_RECORD.signature) {
      return new DataView(tail.buffer, tail.byteOffset + offset, END_RECORD.length);
    }
  }
  throw createFileRefusal('truncated');
}

/**
 * Lists the entries of the ZIP's central directory. fflate's readers do not fit a large backup:
 * `unzipSync` needs the whole file in memory, `Unzip` ends a streamed entry at any four bytes of a
 * photo that equal a header signature, and neither verifies checksums.
 */
export async function listZipEntries(file: ReadableFile, job: Job): Promise<ZipEntry[]> {
  const endRecord = await readEndRecord(file);
  const entryCount = endRecord.getUint16(END_RECORD.entryCount, true);
  let offset = endRecord.getUint32(END_RECORD.directoryOffset, true);
  const entries: ZipEntry[] = [];

  while (entries.length < entryCount) {
    await job.reportProgress(entries.length / entryCount);
    const header = await readHeader(file, offset, DIRECTORY_HEADER);
    const nameLength = header.getUint16(DIRECTORY_HEADER.nameLength, true);
    offset += DIRECTORY_HEADER.length;
    entries.push({
      name: strFromU8(await file.readBytes(offset, nameLength), true),
      isEncrypted: (header.getUint16(DIRECTORY_HEADER.flags, true) & ENCRYPTED_FLAG) !== 0,
      method: header.getUint16(DIRECTORY_HEADER.method, true),
      checksum: header.getUint32(DIRECTORY_HEADER.checksum, true),
      compressedSize: header.getUint32(DIRECTORY_HEADER.compressedSize, true),
      size: header.getUint32(DIRECTORY_HEADER.size, true),
      headerOffset: header.getUint32(DIRECTORY_HEADER.headerOffset, true),
    });
    offset +=
      nameLength +
      header.getUint16(DIRECTORY_HEADER.extraLength, true) +
      header.getUint16(DIRECTORY_HEADER.commentLength, true);
  }
  return entries;
}

/** Returns the file offset of the first byte of the entry's content. */
export async function readContentOffset(file: ReadableFile, entry: ZipEntry): Promise<number> {
  const header = await readHeader(file, entry.headerOffset, LOCAL_HEADER);
  return (
    entry.headerOffset +
    LOCAL_HEADER.length +
    header.getUint16(LOCAL_HEADER.nameLength, true) +
    header.getUint16(LOCAL_HEADER.extraLength, true)
  );
}
