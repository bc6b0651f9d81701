import { getUniqueId } from 'tinybase/common';

const TIMESTAMP_LENGTH = 9;
const RANDOM_LENGTH = 3;

let lastTimestamp = 0;

/** Returns a record id that sorts after every id created before it. */
export function createId(): string {
  lastTimestamp = Math.max(Date.now(), lastTimestamp + 1);
  return lastTimestamp.toString(36).padStart(TIMESTAMP_LENGTH, '0') + getUniqueId(RANDOM_LENGTH);
}
