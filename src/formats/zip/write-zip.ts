import { Zip, ZipDeflate, ZipPassThrough } from 'fflate';

import type { ByteStream } from '../byte-stream';

interface ZipInput {
  name: string;
  content: ByteStream;
  isCompressed: boolean;
}

export function streamZip(inputs: readonly ZipInput[]): ByteStream {
  return async (onChunk) => {
    const pendingChunks: Uint8Array[] = [];
    const zip = new Zip((error, chunk) => {
      if (error) throw error;
      pendingChunks.push(chunk);
    });

    async function flushChunks(): Promise<void> {
      for (const chunk of pendingChunks.splice(0)) await onChunk(chunk);
    }

    for (const { name, content, isCompressed } of inputs) {
      const entry = isCompressed ? new ZipDeflate(name, { level: 1 }) : new ZipPassThrough(name);
      zip.add(entry);
      await content((chunk) => {
        entry.push(chunk);
        return flushChunks();
      });
      entry.push(new Uint8Array(), true);
    }
    zip.end();
    await flushChunks();
  };
}
