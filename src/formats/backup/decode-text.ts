import type { ByteStream } from './byte-stream';
import { createFileRefusal } from './refusals';

/** Decodes `stream` as strict UTF-8. An incomplete last character is left to the JSON parser. */
export async function decodeText(stream: ByteStream): Promise<string> {
  const decoder = new TextDecoder('utf-8', { fatal: true });
  const parts: string[] = [];
  await stream((chunk) => {
    try {
      parts.push(decoder.decode(chunk, { stream: true }));
    } catch {
      throw createFileRefusal('notUtf8');
    }
  });
  return parts.join('');
}
