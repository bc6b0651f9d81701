import { listKeys } from '@/domain/collections';

import { splitWords } from '../spreadsheet/words';

/** Each pattern matches a heading's words, joined by spaces. */
const HEADING_PATTERNS = {
  name: /^((bird|hen|chicken|member) (s )?)?name$|^(bird|hen|chicken|member|nom|nombre|nome|naam)$/,
  flock: /^(flock|coop|pen|group|herde|troupeau)( name)?$/,
  breed: /^(breed|variety|rasse|race|raza|razza|ras)\b/,
  hatchDate:
    /\b(hatch|hatched|hatchdate|born|birth|birthday|birthdate|dob|d o b|geschlupft|schlupfdatum|geboren|geburtsdatum|naissance|eclosion|nacimiento|nascita|geboortedatum)\b/,
  status: /^(status|statut|estado|stato)$/,
  sex: /^(sex|gender|geschlecht|sexe|sexo|sesso|geslacht)$/,
  isActive: /^(is )?(active|alive)$/,
  isDeceased: /\b(deceased|dead|died|death|dod)\b/,
  species: /^species$/,
  eggColour: /^(egg|shell) colou?r$/,
  notes: /^(notes?|comments?|remarks|description|notizen|notas)$/,
};

export type BirdColumnRole = keyof typeof HEADING_PATTERNS | 'ignored';

function detectRole(heading: string): BirdColumnRole {
  const text = splitWords(heading).join(' ');
  return listKeys(HEADING_PATTERNS).find((role) => HEADING_PATTERNS[role].test(text)) ?? 'ignored';
}

/** Returns a role for each heading. Where headings share a role, only the first takes it. */
export function detectBirdRoles(headings: readonly string[]): BirdColumnRole[] {
  return headings
    .map(detectRole)
    .map((role, index, roles) => (roles.indexOf(role) === index ? role : 'ignored'));
}
