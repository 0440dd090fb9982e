import { inspect } from 'node:util';

import type { FastifySchemaCompiler } from 'fastify';
import {
  ArraySchema,
  object,
  ObjectSchema,
  string,
  ValidationError,
  type AnyObjectSchema,
  type InferType,
} from 'yup';

import { ApiError } from './api-error';

export const idField = string()
  .required()
  .matches(/^[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}$/, '${path} does not name a resource');

export const idParamsSchema = object({ id: idField });

export const idempotencyHeadersSchema = object({
  'idempotency-key': string().matches(
    /^[ -~]{1,255}$/,
    '${path} must be 1 to 255 printable ASCII characters',
  ),
});

function describeFailure({ path = '', message, params }: ValidationError): string {
  const value = inspect(params?.originalValue, { depth: -1, maxStringLength: 40 });
  return message.startsWith(path)
    ? `${message}, got ${value}`
    : `${path} is invalid (${message}), got ${value}`;
}

/**
 * Reduces `value` to the shape of `schema`, since yup throws a TypeError on unknown keys such as
 * `constructor` and on values such as `{"toString": 1}`. An array or object in the wrong position
 * becomes an empty one, which fails the same type test.
 */
function pruneInput(schema: unknown, value: unknown): unknown {
  if (typeof value !== 'object' || value === null) return value;
  if (Array.isArray(value)) {
    if (!(schema instanceof ArraySchema)) return [];
    // yup validates every element even of an over-long array.
    const lengthTest = schema.describe().tests.find(({ name }) => name === 'max');
    const elements = value.slice(0, Number(lengthTest?.params?.max ?? Infinity) + 1);
    return elements.map((element) => pruneInput(schema.innerType, element));
  }
  if (!(schema instanceof ObjectSchema)) return {};
  return Object.fromEntries(
    Object.entries(value)
      .filter(([key]) => Object.hasOwn(schema.fields, key))
      .map(([key, fieldValue]) => [key, pruneInput(schema.fields[key], fieldValue)]),
  );
}

/** Returns the normalized known fields of `input`, or throws `invalid_request`. */
export function validateInput<Schema extends AnyObjectSchema>(
  schema: Schema,
  input: unknown,
  context?: object,
): InferType<Schema> {
  if (typeof input !== 'object' || input === null || Array.isArray(input)) {
    const typeName = Array.isArray(input) ? 'array' : typeof input;
    throw new ApiError('invalid_request', `body must be a JSON object, got ${typeName}`);
  }
  try {
    return schema.validateSync(pruneInput(schema, input), {
      abortEarly: false,
      disableStackTrace: true,
      context,
    });
  } catch (error) {
    if (!ValidationError.isError(error)) throw error;
    const failures = error.inner.filter(
      ({ path }, index) => error.inner.findIndex((other) => other.path === path) === index,
    );
    throw new ApiError('invalid_request', failures.map(describeFailure).join('; '), {
      fieldErrors: Object.fromEntries(failures.map(({ path, message }) => [path, message])),
    });
  }
}

export const compileValidator: FastifySchemaCompiler<AnyObjectSchema> =
  ({ schema, httpPart }) =>
  (input: unknown) => {
    try {
      return { value: validateInput(schema, input ?? {}) };
    } catch (error) {
      if (!(error instanceof ApiError)) throw error;
      // Ids are opaque to callers, so a malformed one is an absent resource.
      return { error: httpPart === 'params' ? new ApiError('not_found', error.message) : error };
    }
  };
