import { inspect } from 'node:util';

import type { FastifySchemaCompiler } from 'fastify';
import { object, string, ValidationError, type AnyObjectSchema, type InferType } from 'yup';

import { ApiError } from './api-error';

export const idField = string()
  .required()
  .matches(/^[\da-f]{8}(-[\da-f]{4}){3}-[\da-f]{12}$/, '${path} does not name a resource');

export const idParamsSchema = object({ id: idField });

function describeFailure({ path = '', message, params }: ValidationError): string {
  const value = inspect(params?.originalValue, { depth: -1, maxStringLength: 40 });
  return message.startsWith(path)
    ? `${message}, got ${value}`
    : `${path} is invalid (${message}), got ${value}`;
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
  // yup throws a TypeError on unknown keys such as `constructor` and on values such as
  // `{"toString": 1}`. Every field is a scalar, so `{}` fails the same type test as any object.
  const knownEntries = Object.entries(input)
    .filter(([key]) => Object.hasOwn(schema.fields, key))
    .map(([key, value]) => [key, typeof value === 'object' && value !== null ? {} : value]);
  try {
    return schema.validateSync(Object.fromEntries(knownEntries), {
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
