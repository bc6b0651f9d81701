import { strToU8 } from 'fflate';

import { sumBy } from '@/domain/collections';
import type { Job } from '@/domain/job';
import type { EggDay } from '@/domain/schemas/egg-day';

import type { ByteStream } from '../byte-stream';
import {
  BACKUP_FORMAT,
  BACKUP_VERSION,
  MAX_JSON_BYTES,
  type BackupDocument,
} from './backup-format';
import { removeDanglingReferences } from './references';
import { createFileRefusal } from './refusals';

/** Encoding and compressing this many characters is the longest step of a background snapshot. */
const CHUNK_LENGTH = 8 * 1024;

function* generateDayRows(days: readonly EggDay[]): Generator<object> {
  for (const { credits, ...day } of days) yield day;
}

function* generateCreditRows(days: readonly EggDay[], birdIds: Set<string>): Generator<object> {
  for (const { flockId, date, credits } of days) {
    for (const [birdId, count] of Object.entries(credits)) {
      if (birdIds.has(birdId)) yield { flockId, date, birdId, count };
    }
  }
}

/**
 * Generates one JSON object with the properties of `header` and `lists`, one row per line. A single
 * `JSON.stringify` of all rows would delay an egg tap during a snapshot.
 */
function* generateJson(header: object, lists: Record<string, Iterable<object>>): Generator<string> {
  yield JSON.stringify(header).slice(0, -'}'.length);
  for (const [listName, rows] of Object.entries(lists)) {
    yield `,\n"${listName}":[`;
    let separator = '\n';
    for (const row of rows) {
      yield separator + JSON.stringify(row);
      separator = ',\n';
    }
    yield ']';
  }
  yield '}';
}

/** Streams the backup's JSON. It omits dangling references, which a restore would refuse. */
export function streamBackupJson({ dataset, ...metadata }: BackupDocument, job: Job): ByteStream {
  return async (onChunk) => {
    const { settings, eggDays, ...lists } = removeDanglingReferences(dataset);
    const birdIds = new Set(lists.birds.map((bird) => bird.id));
    const parts = generateJson(
      { format: BACKUP_FORMAT, version: BACKUP_VERSION, ...metadata, settings },
      {
        ...lists,
        eggDays: generateDayRows(eggDays),
        eggCredits: generateCreditRows(eggDays, birdIds),
      },
    );
    const maxRowCount =
      sumBy(Object.values(lists), (rows) => rows.length) +
      sumBy(eggDays, (day) => 1 + Math.min(day.total, birdIds.size));
    let pendingText = '';
    let partCount = 0;
    let byteCount = 0;

    async function flushText(): Promise<void> {
      await job.reportProgress(Math.min(1, partCount / maxRowCount));
      const chunk = strToU8(pendingText);
      pendingText = '';
      byteCount += chunk.length;
      if (byteCount > MAX_JSON_BYTES) throw createFileRefusal('jsonTooLarge');
      await onChunk(chunk);
    }

    for (const part of parts) {
      pendingText += part;
      partCount++;
      if (pendingText.length >= CHUNK_LENGTH) await flushText();
    }
    await flushText();
  };
}
