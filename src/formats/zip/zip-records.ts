import type { ReadableFile } from '@/services/files';

import { ZipError } from './zip-error';

// Record lengths, signatures and field offsets of the ZIP format. All values are little-endian.
// Some programs write ZIP64 fields in a file of any size. Below 4 GB, their low 32 bits suffice.
export const LOCAL_HEADER = { length: 30, signature: 0x04034b50, nameLength: 26, extraLength: 28 };
export const DIRECTORY_HEADER = {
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
const END_RECORD = { length: 22, signature: 0x06054b50, directorySize: 12, directoryOffset: 16 };
const ZIP64_END_RECORD = {
  length: 56,
  signature: 0x06064b50,
  directorySize: 40,
  directoryOffset: 48,
};
const ZIP64_EXTRA_FIELD_ID = 1;
const ZIP64_VALUE_BYTES = 8;
/** A 32-bit field with this value has its real value in a ZIP64 field. */
const ZIP64_MARKER = 0xffffffff;
const EXTRA_FIELD_HEADER = { length: 4, dataLength: 2 };
const MAX_COMMENT_BYTES = 0xffff;

export async function readView(
  file: ReadableFile,
  offset: number,
  length: number,
): Promise<DataView> {
  if (offset + length > file.size) throw new ZipError('truncated');
  const bytes = await file.readBytes(offset, length);
  return new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
}

export async function readHeader(
  file: ReadableFile,
  offset: number,
  { length, signature }: { length: number; signature: number },
): Promise<DataView> {
  const header = await readView(file, offset, length);
  if (header.getUint32(0, true) !== signature) throw new ZipError('truncated');
  return header;
}

/** Returns the file offsets of the central directory. `end` is exclusive. */
export async function readDirectoryRange(
  file: ReadableFile,
): Promise<{ start: number; end: number }> {
  const tailLength = Math.min(file.size, END_RECORD.length + MAX_COMMENT_BYTES);
  const tail = await readView(file, file.size - tailLength, tailLength);
  for (const record of [END_RECORD, ZIP64_END_RECORD]) {
    let offset = tailLength - record.length;
    while (offset >= 0 && tail.getUint32(offset, true) !== record.signature) offset--;
    if (offset < 0) break;
    const start = tail.getUint32(offset + record.directoryOffset, true);
    const size = tail.getUint32(offset + record.directorySize, true);
    if (start !== ZIP64_MARKER && size !== ZIP64_MARKER) return { start, end: start + size };
  }
  throw new ZipError('truncated');
}

/** Returns a function that replaces each `ZIP64_MARKER` with the next ZIP64 value in `extraFields`. */
export function createZip64Resolver(extraFields: DataView): (value: number) => number {
  let offset = 0;
  while (
    offset + EXTRA_FIELD_HEADER.length <= extraFields.byteLength &&
    extraFields.getUint16(offset, true) !== ZIP64_EXTRA_FIELD_ID
  ) {
    offset +=
      EXTRA_FIELD_HEADER.length +
      extraFields.getUint16(offset + EXTRA_FIELD_HEADER.dataLength, true);
  }
  offset += EXTRA_FIELD_HEADER.length;

  return (value) => {
    if (value !== ZIP64_MARKER) return value;
    if (offset + ZIP64_VALUE_BYTES > extraFields.byteLength) throw new ZipError('truncated');
    const zip64Value = extraFields.getUint32(offset, true);
    offset += ZIP64_VALUE_BYTES;
    return zip64Value;
  };
}
