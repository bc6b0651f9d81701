import type { Job } from '@/domain/job';
import type { FileWriter, ReadableFile } from '@/services/files';

const CHUNK_BYTES = 64 * 1024;
const WRITE_BUFFER_BYTES = 256 * 1024;

/** Passes each chunk to `onChunk` and awaits it, so that only one chunk is in memory at a time. */
export type ByteStream = (onChunk: (chunk: Uint8Array) => Promise<void> | void) => Promise<void>;

export function streamFile(file: ReadableFile, start = 0, end = file.size): ByteStream {
  return async (onChunk) => {
    for (let offset = start; offset < end; offset += CHUNK_BYTES) {
      await onChunk(await file.readBytes(offset, Math.min(CHUNK_BYTES, end - offset)));
    }
  };
}

/** Returns a stream wrapper. The streams that it wraps together advance `job` over `totalBytes`. */
export function createProgressTracker(
  job: Job,
  totalBytes: number,
): (stream: ByteStream) => ByteStream {
  let byteCount = 0;
  return (stream) => (onChunk) =>
    stream(async (chunk) => {
      await onChunk(chunk);
      byteCount += chunk.length;
      await job.reportProgress(byteCount < totalBytes ? byteCount / totalBytes : 1);
    });
}

/** Joins small chunks, because each write to a file has a fixed cost. */
function bufferStream(stream: ByteStream): ByteStream {
  return async (onChunk) => {
    const buffer = new Uint8Array(WRITE_BUFFER_BYTES);
    let bufferedLength = 0;

    async function flushBuffer(): Promise<void> {
      if (bufferedLength > 0) await onChunk(buffer.slice(0, bufferedLength));
      bufferedLength = 0;
    }

    await stream(async (chunk) => {
      if (bufferedLength + chunk.length > buffer.length) await flushBuffer();
      if (chunk.length > buffer.length) return onChunk(chunk);
      buffer.set(chunk, bufferedLength);
      bufferedLength += chunk.length;
    });
    await flushBuffer();
  };
}

/** Writes all of `stream` and closes `writer`. After an error, no file remains. */
export async function writeStream(stream: ByteStream, writer: FileWriter): Promise<void> {
  try {
    await bufferStream(stream)((chunk) => writer.write(chunk));
  } catch (error) {
    await Promise.allSettled([writer.abort()]);
    throw error;
  }
  await writer.close();
}
