/** English, French, German, Spanish, Italian, Dutch, Portuguese and Swedish, without accents. */
const MONTH_NAMES = [
  'january janvier januari janner enero gennaio janeiro',
  'february fevrier februari febrero febbraio fevereiro',
  'march mars marz mrz marzo maart mrt marco',
  'april avril abril aprile',
  'may maio mayo maggio mei maj',
  'june juin junio giugno junho',
  'july juillet julio luglio julho',
  'augustus augusti aout agosto',
  'september septembre septiembre settembre setembro',
  'october octobre oktober octubre ottobre outubro',
  'november novembre noviembre novembro',
  'december decembre dezember diciembre dicembre dezembro',
];

const WEEKDAY_NAMES = [
  'monday tuesday wednesday weds thursday friday saturday sunday',
  'lundi mardi mercredi jeudi vendredi samedi dimanche',
  'montag dienstag mittwoch donnerstag freitag samstag sonntag',
  'lunes martes miercoles jueves viernes sabado domingo',
  'lunedi martedi mercoledi giovedi venerdi sabato domenica',
  'maandag dinsdag woensdag donderdag vrijdag zaterdag zondag',
  'segunda terca quarta quinta sexta feira',
  'mandag tisdag onsdag torsdag fredag lordag sondag',
].join(' ');

function isPrefixOfAny(word: string, names: string): boolean {
  return ` ${names}`.includes(` ${word}`);
}

/** Returns 1 to 12 for a month's name or abbreviation, and 0 for any other word. */
export function getMonthNumber(word: string): number {
  return word.length < 3 ? 0 : MONTH_NAMES.findIndex((names) => isPrefixOfAny(word, names)) + 1;
}

export function isWeekdayName(word: string): boolean {
  return word.length >= 2 && isPrefixOfAny(word, WEEKDAY_NAMES);
}

export function getMonthAbbreviation(monthNumber: number): string | undefined {
  return MONTH_NAMES[monthNumber - 1]?.slice(0, 3);
}
