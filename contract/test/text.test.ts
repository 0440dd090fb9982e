import fc from 'fast-check';
import { expect, test, vi } from 'vitest';

import { ObjectSchema } from 'yup';
import {
  codeRequestSchema,
  codeVerificationSchema,
  findUnsupportedCharacter,
  isEmailDomainAllowed,
  normalizeSingleLineText,
  normalizeText,
  postInputSchema,
  profileUpdateSchema,
} from '../src';

const typedText = fc.string({
  unit: fc.oneof(
    fc.constantFrom(' ', '\r\n', '\n', '\t', '\u200b', '\u00a0', 'e\u0301', '\u2028', '\u0085'),
    fc.string({ unit: 'grapheme', maxLength: 1 }),
  ),
});

test.each([normalizeText, normalizeSingleLineText])('%o is idempotent', (normalize) => {
  fc.assert(
    fc.property(typedText, (text) => {
      expect(normalize(normalize(text))).toBe(normalize(text));
    }),
    { seed: 11, numRuns: 1000 },
  );
});

test('padding, CRLF and decomposed accents give the same text as clean input', () => {
  fc.assert(
    fc.property(typedText.map(normalizeText), (text) => {
      expect(normalizeText(` ${text.normalize('NFD').replaceAll('\n', '\r\n')}\r\n`)).toBe(text);
    }),
    { seed: 12, numRuns: 1000 },
  );
});

test.each(['\u200b\u200b', '\u3164 \u3164', '\u2800', '\ufeff\n'])('%j is empty', (text) => {
  expect(normalizeText(text)).toBe('');
});

test.each(['\u0301\u0323\u0301', '\u{1d159}\u{1d159}'])(
  'the name %j is rejected as empty',
  (displayName) => {
    expect(normalizeSingleLineText(displayName)).toBe('');
    expect(() => profileUpdateSchema.validateSync({ displayName })).toThrow('at least 2');
  },
);

test('a single line loses its direction controls and keeps its joiners', () => {
  expect(normalizeSingleLineText('\u202e 👩‍🔬 می\u200cخواهم \u2067')).toBe('👩‍🔬 می\u200cخواهم');
});

test.each([60_000, 9000])(
  'a run of %i pairs of marks is rejected without being sorted',
  (pairCount) => {
    const text = `a${'\u0301\u0323'.repeat(pairCount)}`;
    const normalize = vi.spyOn(String.prototype, 'normalize');

    expect(() => postInputSchema.validateSync({ title: text, body: text })).toThrow('at most');

    expect(normalize.mock.contexts.filter(({ length }) => length > 100)).toHaveLength(0);
    normalize.mockRestore();
  },
);

test('no field of any request schema normalizes a long run of marks', async () => {
  const text = `a${'\u0301\u0323'.repeat(1500)}`;
  const schemas = Object.values(await import('../src')).filter(
    (value) => value instanceof ObjectSchema,
  );
  const normalize = vi.spyOn(String.prototype, 'normalize');
  for (const schema of schemas) {
    const input = Object.fromEntries(Object.keys(schema.fields).map((name) => [name, text]));
    schema.isValidSync(input, { abortEarly: false });
  }

  expect(schemas).toContain(postInputSchema);
  expect(normalize.mock.contexts.filter(({ length }) => length > 100)).toHaveLength(0);
  normalize.mockRestore();
});

test('a pasted multi-line title becomes one line', () => {
  expect(normalizeSingleLineText('Winter \r\n\r\n jazz\tnight\n')).toBe('Winter jazz night');
});

test.each([
  ['a\0b', 'U+0000'],
  ['a\ud83db', 'U+D83D'],
  ['family 👨‍👩‍👧\n\tשלום', null],
])('the unsupported character in %j is %s', (text, expectedCharacter) => {
  expect(findUnsupportedCharacter(text)).toBe(expectedCharacter);
});

test.each([
  ' Student@Example.EDU ',
  'student+news+2@example.edu',
  'ｓｔｕｄｅｎｔ＠example.edu',
  '\u202astudent@example.edu\u202c\n',
])('%j is the account student@example.edu', (email) => {
  expect(codeRequestSchema.validateSync({ email })).toEqual({ email: 'student@example.edu' });
});

test.each(['student', '+tag@example.edu', 'a@b.org,c@example.edu', 'a%b.org@example.edu'])(
  '%j is not an address',
  (email) => {
    expect(() => codeRequestSchema.validateSync({ email })).toThrow('e-mail address');
  },
);

test.each([' 012 345\n', '012-345', '０１２３４５'])('%j is the code 012345', (code) => {
  expect(codeVerificationSchema.validateSyncAt('code', { code })).toBe('012345');
});

test.each([
  ['a@example.edu', 'example.edu', true],
  ['a@law.example.edu', 'example.edu', false],
  ['a@law.example.edu', '*.example.edu', true],
  ['a@example.edu', '*.example.edu', false],
  ['a@notexample.edu', '*.example.edu', false],
])('%s is allowed by %s: %s', (email, allowedDomain, isExpectedAllowed) => {
  expect(isEmailDomainAllowed(email, [allowedDomain])).toBe(isExpectedAllowed);
});
