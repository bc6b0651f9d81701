import { array, number, string, type NumberSchema, type StringSchema, type TestConfig } from 'yup';

import { listKeys } from '../collections';
import { isLocalDate } from '../dates';
import {
  MAX_AMOUNT_MINOR,
  MAX_LABEL_LENGTH,
  MAX_NAME_LENGTH,
  MAX_NOTE_LENGTH,
  MIN_DATE,
} from '../limits';

export const CURRENCIES = ['USD', 'GBP', 'EUR', 'AUD', 'CAD'] as const;
export type Currency = (typeof CURRENCIES)[number];

export const SPECIES_LABELS = {
  chicken: 'Chicken',
  duck: 'Duck',
  quail: 'Quail',
  goose: 'Goose',
  turkey: 'Turkey',
  guineaFowl: 'Guinea fowl',
};
export type Species = keyof typeof SPECIES_LABELS;

export function createEnumSchema<Value extends string>(
  values: readonly Value[],
): StringSchema<Value> {
  return string()
    .oneOf(values, 'Choose one of the options.')
    .required('Choose one of the options.');
}

export function createCountSchema(min: number, max: number): NumberSchema<number> {
  return number()
    .typeError('Enter a whole number.')
    .required('Enter a number.')
    .integer('Enter a whole number.')
    .min(min, `Enter ${min} or more.`)
    .max(max, `Enter ${max.toLocaleString('en')} or fewer.`);
}

function createTextSchema(maxLength: number): StringSchema {
  return string()
    .trim()
    .max(maxLength, `Use ${maxLength.toLocaleString('en')} characters or fewer.`);
}

function convertBlankToNull(text: string | null): string | null {
  return text === '' ? null : text;
}

/** Creates a test that rejects a date earlier than the date in the sibling field `fieldName`. */
export function createNotBeforeTest(fieldName: string, message: string): TestConfig<string | null> {
  return {
    name: `notBefore:${fieldName}`,
    message,
    test: (date, { parent }) => !date || !parent[fieldName] || date >= parent[fieldName],
  };
}

/** Identifiers are used as object keys, so names on `Object.prototype` are excluded. */
export const idSchema = string()
  .required()
  .matches(/^[\w-]{1,64}$/, 'This is not a valid identifier.')
  .test('ownKey', 'This is not a valid identifier.', (id) => !id || !(id in Object.prototype));

export const timestampSchema = string().required().datetime({ allowOffset: true });

export const dateSchema = string()
  .required('Choose a date.')
  .test('calendarDate', 'This is not a real date.', (date) => !date || isLocalDate(date))
  .test('minDate', 'Choose a date from 1990 on.', (date) => !date || date >= MIN_DATE);

/** Rejects a date after `context.today`. Without that context value, any date passes. */
export const pastDateSchema = dateSchema.test(
  'notFuture',
  'This date is in the future.',
  (date, { options }) => !date || !options.context?.today || date <= options.context.today,
);

export const nameSchema = createTextSchema(MAX_NAME_LENGTH).required('Enter a name.');
export const labelSchema = createTextSchema(MAX_LABEL_LENGTH).default('');
export const optionalLabelSchema = labelSchema
  .transform(convertBlankToNull)
  .nullable()
  .default(null);
export const noteSchema = createTextSchema(MAX_NOTE_LENGTH).default('');
export const optionalNoteSchema = noteSchema.transform(convertBlankToNull).nullable().default(null);
/** A name that is required if the sibling field `fieldName` is `other`, and otherwise null. */
export function createOtherNameSchema(
  fieldName: string,
  message: string,
): typeof optionalLabelSchema {
  return optionalLabelSchema.when(fieldName, {
    is: 'other',
    then: (schema) => schema.required(message),
    otherwise: (schema) => schema.transform(() => null),
  });
}

export const idListSchema = array(idSchema).default([]);
export const currencySchema = createEnumSchema(CURRENCIES);
export const speciesSchema = createEnumSchema(listKeys(SPECIES_LABELS)).default('chicken');

/** A file name inside the photo directory. The directory's path changes on iOS app updates. */
export const photoUriSchema = string()
  .required()
  .matches(/^[\w-]{1,64}\.jpg$/, 'This photo is not a file in the photo folder.');

export const amountMinorSchema = number()
  .typeError('Enter an amount, such as 12.50.')
  .required('Enter an amount.')
  .integer('Use at most two decimals.')
  .min(0, 'The amount can’t be negative.')
  .max(MAX_AMOUNT_MINOR, 'Enter an amount below a million.');

export const weightKgSchema = number()
  .typeError('Enter a weight, such as 2.5.')
  .required('Enter a weight.')
  .moreThan(0, 'The weight must be above zero.')
  .max(10_000, 'This weight is too large.');
