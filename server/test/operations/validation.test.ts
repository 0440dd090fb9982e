import { expect, test } from 'vitest';
import { array, object, string } from 'yup';

import { validateInput } from '../../src/infrastructure/http/validation';

const schema = object({
  name: string(),
  tags: array(string()).max(3),
  owner: object({ name: string() }).default(undefined),
});

function getFieldErrors(input) {
  try {
    validateInput(schema, input);
  } catch (error) {
    return error.details.fieldErrors;
  }
}

test('keeps the arrays and objects that the schema declares, without unknown keys', () => {
  const input = { tags: ['a', 'b'], owner: { name: 'Ada', constructor: 1 } };
  expect(validateInput(schema, input)).toEqual({ tags: ['a', 'b'], owner: { name: 'Ada' } });
});

test.each([
  [{ name: ['a'] }, 'name'],
  [{ name: { toString: 1 } }, 'name'],
  [{ tags: { length: 1 } }, 'tags'],
  [{ tags: ['a', { toString: 1 }] }, 'tags[1]'],
  [{ owner: [] }, 'owner'],
  [{ owner: { name: { toString: 1 } } }, 'owner.name'],
])('rejects %j at %s', (input, expectedPath) => {
  expect(Object.keys(getFieldErrors(input))).toEqual([expectedPath]);
});

test('rejects an over-long array without validating all of its elements', () => {
  const fieldErrors = getFieldErrors({ tags: Array(100_000).fill({}) });
  expect(fieldErrors.tags).toContain('3 items');
  expect(Object.keys(fieldErrors)).toHaveLength(5);
});
