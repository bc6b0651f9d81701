export const MAX_EGGS_PER_DAY = 9_999;
export const MAX_NAME_LENGTH = 40;
export const MAX_LABEL_LENGTH = 120;
export const MAX_NOTE_LENGTH = 5_000;
export const MAX_AMOUNT_MINOR = 99_999_999;
export const MIN_DATE = '1990-01-01';
export const STANDARD_BIRD_LIMIT = 5;
