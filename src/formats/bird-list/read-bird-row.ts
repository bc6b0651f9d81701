import { listKeys } from '@/domain/collections';
import type { LocalDate } from '@/domain/dates';
import type { ImportedBird } from '@/domain/import/imported-records';
import { Refusal } from '@/domain/refusal';
import { BIRD_STATUS_LABELS, EGG_COLOUR_LABELS, type BirdStatus } from '@/domain/schemas/bird';
import {
  nameSchema,
  optionalLabelSchema,
  optionalNoteSchema,
  SPECIES_LABELS,
  type Species,
} from '@/domain/schemas/fields';

import { createCellRefusal, isPlaceholder, validateCell } from '../spreadsheet/cell-values';
import { splitWords } from '../spreadsheet/words';
import type { BirdColumnRole } from './bird-columns';

const MALE =
  /^(m|male|roo|rooster|cock|cockerel|drake|gander|tom|hahn|coq|mâle|gallo|macho|haan)$/i;
const NEGATIVE = /^(n|no|false|0|inactive)$/i;
/** Values of a status column that leave the status to the other columns. */
const UNSPECIFIC_STATUS = /^(active|inactive|alive|healthy|hen)$/i;
/** A year alone, or after a month or season: "2021", "May 2024", "5/2024". */
const APPROXIMATE_DATE = /^(\D*|\d\d?[/.-])(19|20)\d\d\??$/;
const STATUS_SYNONYMS: readonly [RegExp, BirdStatus][] = [
  [/^(layer|in lay)$/i, 'laying'],
  [/^mou?lt(ing)?$/i, 'moulting'],
  [/^(pol|pullet|chick|young|not yet laying|not laying yet)$/i, 'pointOfLay'],
  [/^not laying$/i, 'retired'],
  [/^lost$/i, 'missing'],
  [/^(re-?homed|given away)$/i, 'sold'],
  [/^(dead|died|culled|killed|passed( away)?|rip)$/i, 'deceased'],
  [MALE, 'rooster'],
];

type GetCell = (role: BirdColumnRole) => string;

interface BirdRowRules {
  /** The status of a bird that the file marks as inactive without saying why. */
  inactiveStatus: BirdStatus;
  readDate(cell: string): LocalDate;
  readFlockName(cell: string): string;
}

function findByLabel<Value extends string>(
  labels: Record<Value, string>,
  cell: string,
): Value | undefined {
  const toKey = (text: string): string => splitWords(text).join('');
  return listKeys(labels).find((value) => toKey(labels[value]) === toKey(cell));
}

export function isInactive(getCell: GetCell): boolean {
  return NEGATIVE.test(getCell('isActive')) || NEGATIVE.test(getCell('status'));
}

function readStatedStatus(cell: string): BirdStatus | undefined {
  if (isPlaceholder(cell) || UNSPECIFIC_STATUS.test(cell)) return undefined;
  const status =
    findByLabel(BIRD_STATUS_LABELS, cell) ??
    STATUS_SYNONYMS.find(([pattern]) => pattern.test(cell))?.[1];
  if (status) return status;
  throw createCellRefusal(cell, `Use one of: ${Object.values(BIRD_STATUS_LABELS).join(', ')}.`);
}

function readStatus(getCell: GetCell, inactiveStatus: BirdStatus): BirdStatus {
  // The column holds a yes or no, or the date or cause of death.
  const deathCell = getCell('isDeceased');
  if (
    !isPlaceholder(deathCell) &&
    !NEGATIVE.test(deathCell) &&
    !UNSPECIFIC_STATUS.test(deathCell)
  ) {
    return 'deceased';
  }
  const statedStatus = readStatedStatus(getCell('status'));
  if (statedStatus) return statedStatus;
  if (isInactive(getCell)) return inactiveStatus;
  return MALE.test(getCell('sex')) ? 'rooster' : 'laying';
}

export function isSpeciesLabel(cell: string): boolean {
  return findByLabel(SPECIES_LABELS, cell) !== undefined;
}

function readSpecies(cell: string): Species {
  const species = isPlaceholder(cell) ? 'chicken' : findByLabel(SPECIES_LABELS, cell);
  if (species) return species;
  throw createCellRefusal(cell, `Use one of: ${Object.values(SPECIES_LABELS).join(', ')}.`);
}

/** Reads one bird from the cells of a row, or throws a `Refusal`. */
export function readBirdRow(getCell: GetCell, rules: BirdRowRules): ImportedBird {
  if (!getCell('name')) throw new Refusal('invalidInput', 'This line has no name.');
  const colourCell = getCell('eggColour');
  const eggColour = findByLabel(EGG_COLOUR_LABELS, colourCell) ?? null;
  const hatchCell = getCell('hatchDate');
  // The notes keep a hatch date without a day, and a colour that the app has no swatch for.
  const hatchNote = APPROXIMATE_DATE.test(hatchCell) ? `Hatched: ${hatchCell}` : '';
  const colourNote = eggColour || isPlaceholder(colourCell) ? '' : `Egg colour: ${colourCell}`;
  const notes = [getCell('notes'), hatchNote, colourNote].filter(Boolean).join('\n');
  return {
    name: validateCell(nameSchema, getCell('name')),
    flockName: getCell('flock') && rules.readFlockName(getCell('flock')),
    breed: validateCell(optionalLabelSchema, getCell('breed')),
    hatchDate: hatchNote || isPlaceholder(hatchCell) ? null : rules.readDate(hatchCell),
    status: readStatus(getCell, rules.inactiveStatus),
    species: readSpecies(getCell('species')),
    eggColour,
    notes: validateCell(optionalNoteSchema, notes),
  };
}
