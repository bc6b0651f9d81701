import { Refusal } from '@/domain/refusal';

import type { ByteStream } from './byte-stream';

/**
 * Decodes `stream` as strict UTF-8, or throws a `Refusal` with `invalidMessage`. It decodes by
 * chunk because `TextDecoder` is JavaScript on Hermes, where a whole file would block the UI.
 */
export async function decodeText(
  stream: ByteStream,
  invalidMessage = 'This file is cut short, damaged or of another kind: it isn’t UTF-8 text.',
): Promise<string> {
  const decoder = new TextDecoder('utf-8', { fatal: true });
  const parts: string[] = [];

  function decodeChunk(chunk: Uint8Array, isLast = false): void {
    try {
      parts.push(decoder.decode(chunk, { stream: !isLast }));
    } catch {
      throw new Refusal('invalidInput', invalidMessage);
    }
  }

  await stream(decodeChunk);
  decodeChunk(new Uint8Array(), true);
  return parts.join('');
}
