import { ZipPassThrough } from 'fflate';

import type { ByteStream } from '../byte-stream';

/** Returns the CRC-32 of `stream`. fflate exposes its implementation only through a ZIP entry. */
export async function computeChecksum(stream: ByteStream): Promise<number> {
  const entry = new ZipPassThrough('');
  entry.ondata = () => undefined;
  await stream((chunk) => entry.push(chunk));
  entry.push(new Uint8Array(), true);
  return entry.crc >>> 0;
}
