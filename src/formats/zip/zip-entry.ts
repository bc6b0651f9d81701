import { Inflate } from 'fflate';

import type { ReadableFile } from '@/services/files';

import { streamFile, type ByteStream } from '../byte-stream';
import { computeChecksum } from './checksum';
import type { ZipEntry } from './zip-directory';
import { ZipError } from './zip-error';

const STORED_METHOD = 0;
const DEFLATE_METHOD = 8;

/** Deflate expands its input up to 1,032 times, so this bounds the time and memory of one step. */
const INFLATE_INPUT_BYTES = 4 * 1024;

function inflateStream(compressedStream: ByteStream): ByteStream {
  return (onChunk) => {
    const pendingChunks: Uint8Array[] = [];
    const inflater = new Inflate((chunk) => pendingChunks.push(chunk));
    return compressedStream(async (input) => {
      for (let offset = 0; offset < input.length; offset += INFLATE_INPUT_BYTES) {
        try {
          inflater.push(input.subarray(offset, offset + INFLATE_INPUT_BYTES));
        } catch {
          throw new ZipError('checksumMismatch');
        }
        for (const chunk of pendingChunks.splice(0)) await onChunk(chunk);
      }
    });
  };
}

/** Streams the unpacked content of `entry`. Throws a `ZipError` if its size or checksum differs. */
export function streamZipEntry(file: ReadableFile, entry: ZipEntry): ByteStream {
  return async (onChunk) => {
    if (entry.isEncrypted || ![STORED_METHOD, DEFLATE_METHOD].includes(entry.method)) {
      throw new ZipError('unsupportedZip');
    }
    const start = entry.contentOffset;
    const end = start + entry.compressedSize;
    if (end > file.size) throw new ZipError('truncated');
    const rawStream = streamFile(file, start, end);
    const stream = entry.method === DEFLATE_METHOD ? inflateStream(rawStream) : rawStream;

    let byteCount = 0;
    const checksum = await computeChecksum((addToChecksum) =>
      stream(async (chunk) => {
        byteCount += chunk.length;
        if (byteCount > entry.size) throw new ZipError('checksumMismatch');
        await addToChecksum(chunk);
        await onChunk(chunk);
      }),
    );
    if (byteCount !== entry.size || checksum !== entry.checksum) {
      throw new ZipError('checksumMismatch');
    }
  };
}
