import { isValid } from 'date-fns/isValid';
import { parseISO } from 'date-fns/parseISO';
import { boolean, number, string } from 'yup';
import type { BooleanSchema, NumberSchema, StringSchema } from 'yup';

import type { LengthRange } from '../limits';
import { countCodePoints, findUnsupportedCharacter, normalizeSingleLineText } from '../text';

// Messages that start with the field's path are for programmers: no form can produce them.

const DATE_TIME_PATTERN =
  /^[1-9]\d{3}-\d\d-\d\d[T ]\d\d:\d\d(:\d\d(\.\d{1,9})?)?(Z|[+-]\d\d:?\d\d)$/;

/** NFC composes at most four UTF-16 units into one character. */
const MAX_INPUT_UNITS_PER_CHARACTER = 4;

type TextNormalizer = (text: string) => string;

/** Accepts strings only, where yup would stringify any value, and applies `transform` to them. */
export function createStringField(
  transform: (text: string) => string | null = (text): string => text,
): StringSchema {
  return string()
    .typeError('${path} must be a string')
    .transform((_coerced, value: unknown) =>
      typeof value === 'string' ? transform(value) : value,
    );
}

export function createBooleanField(): BooleanSchema {
  return boolean()
    .transform((_coerced, value: unknown) => value)
    .typeError('${path} must be a boolean');
}

export function createEnumField<Value extends string>(
  values: readonly Value[],
): StringSchema<Value | undefined> {
  return createStringField().oneOf(values, '${path} must be one of ${values}');
}

/** Accepts a number or, as in a query string, decimal digits. */
export function createIntegerField(min: number, max: number): NumberSchema {
  const message = `\${path} must be an integer from ${min} to ${max}`;
  return number()
    .transform((_coerced, value: unknown) =>
      typeof value === 'string' && /^\d+$/.test(value) ? Number(value) : value,
    )
    .typeError(message)
    .integer(message)
    .min(min, message)
    .max(max, message);
}

/** Accepts an existing ISO 8601 date and time with a zone, and converts it to UTC. */
export function createDateTimeField(): StringSchema {
  const isDateTime = (text: string): boolean =>
    DATE_TIME_PATTERN.test(text) && isValid(parseISO(text));
  return createStringField((text) => (isDateTime(text) ? parseISO(text).toISOString() : text)).test(
    {
      name: 'date-time',
      message: '${path} must be an existing ISO 8601 date and time with a zone',
      skipAbsent: true,
      test: (text = '') => isDateTime(text),
    },
  );
}

function findTextError(text: string, { min, max }: LengthRange): string | null {
  const unsupportedCharacter = findUnsupportedCharacter(text);
  if (unsupportedCharacter !== null) {
    return `Remove the character that can't be saved (${unsupportedCharacter})`;
  }
  const length = countCodePoints(text);
  if (length < min) return min === 1 ? 'Type something first' : `Use at least ${min} characters`;
  if (length > max) return `Use at most ${max.toLocaleString('en')} characters`;
  return null;
}

/** yup `context` of a schema with text fields. */
export interface TextValidationContext {
  /** A field that equals its value here is kept as it is, even if it breaks a newer rule. */
  storedValues?: object;
}

export function isStoredText(
  text: unknown,
  path: string | undefined,
  context?: TextValidationContext,
): boolean {
  return Object.entries(context?.storedValues ?? {}).some(
    ([name, storedText]) => name === path && storedText === text && text !== '',
  );
}

function createNormalizedField(
  range: LengthRange,
  normalize: (text: string) => string | null,
): StringSchema {
  // Text that no normalization can bring into range goes to the length test as it is.
  const maxInputLength = range.max * MAX_INPUT_UNITS_PER_CHARACTER;
  return createStringField((text) => (text.trim().length > maxInputLength ? text : normalize(text)))
    .transform((normalizedText, text, _schema, { path, context }) =>
      isStoredText(text, path, context) ? text : normalizedText,
    )
    .test({
      name: 'text',
      skipAbsent: true,
      test: (text = '', { path, options, createError }) => {
        if (isStoredText(text, path, options.context)) return true;
        const message = findTextError(text, range);
        return message === null || createError({ message });
      },
    });
}

/** Normalizes text and checks its length in code points. */
export function createTextField(
  range: LengthRange,
  normalize: TextNormalizer = normalizeSingleLineText,
): StringSchema {
  return createNormalizedField(range, normalize);
}

/** Like `createTextField`, but accepts null and converts empty text to null. */
export function createNullableTextField(
  range: LengthRange,
  normalize: TextNormalizer = normalizeSingleLineText,
): StringSchema<string | null | undefined> {
  return createNormalizedField(range, (text) => normalize(text) || null).nullable();
}
