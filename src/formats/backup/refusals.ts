import { Refusal } from '@/domain/refusal';

const MESSAGES = {
  empty: 'This file is empty. Copy or download the backup again.',
  foreign: 'This file isn’t a Flock Tracker backup. Look for a file named “flock-backup”.',
  truncated: 'This file is cut short or damaged. Copy or download the backup again.',
  checksumMismatch: 'Part of this backup is damaged. Copy or download it again.',
  unsupportedZip: 'This ZIP has a password or was packed again. Choose the original backup.',
  newerVersion: 'This backup was made by a newer version of Flock Tracker. Update the app first.',
  jsonTooLarge: 'This is too large: a backup holds up to 100 MB of records.',
  zipTooLarge: 'This is too large: a backup holds up to 2 GB of records and photos.',
  unsafePath: 'This backup names a file outside its photo folder, so it isn’t safe to open.',
  missingPhoto: 'This backup is incomplete: a photo that its records use is missing.',
};

/** A validation message can quote a value of any length. */
const MAX_DETAIL_LENGTH = 160;

export function createFileRefusal(cause: keyof typeof MESSAGES): Refusal {
  return new Refusal('invalidInput', MESSAGES[cause]);
}

/** `location` identifies a part of the JSON, such as "birds, entry 3". */
export function createContentRefusal(location: string, detail: string): Refusal {
  return new Refusal(
    'invalidInput',
    `This backup is inconsistent (${location}). ${detail.slice(0, MAX_DETAIL_LENGTH)}`,
  );
}

export function formatRowLocation(listName: string, rowIndex: number): string {
  return `${listName}, entry ${rowIndex + 1}`;
}
