import fc from 'fast-check';
import { expect, test, vi } from 'vitest';

import {
  codeRequestSchema,
  codeVerificationSchema,
  normalizeEmail,
  normalizeSignInCode,
} from '../src';

test.each([
  ['o’brien@example.edu', "o'brien@example.edu"],
  ['O´Brien@example.edu', "o'brien@example.edu"],
  ['mailto:o%27brien@example.edu?subject=Hello', "o'brien@example.edu"],
  ["'t.hooft@example.edu", "'t.hooft@example.edu"],
  ...[
    'Ada Byron <ada@example.edu>',
    '"Byron, Ada" < Ada+news@example.edu >; ',
    'ada@example.edu<mailto:ada@example.edu>',
    'mailto:ada@example.edu',
    'MAILTO: ada@example.edu',
    'ada@example.edu.',
    '“ada@example.edu”,',
    '(ada@example.edu).',
    'ａｄａ＠example。edu。',
  ].map((typedEmail) => [typedEmail, 'ada@example.edu']),
])('the address %j is the account %s', (email, expectedEmail) => {
  expect(codeRequestSchema.validateSync({ email }).email).toBe(expectedEmail);
});

test.each(['Ada Byron', 'Ada <ada@example.edu>, Bo <bo@example.edu>', 'ada%40x.org@example.edu'])(
  '%j is not one address',
  (email) => {
    expect(codeRequestSchema.isValidSync({ email })).toBe(false);
  },
);

test('an address that release 1.0.0 accepted keeps its account', () => {
  const emailArbitrary = fc.stringMatching(
    /^[a-z\d_'&=-]+(\.[a-z\d_'&=-]+)*@[a-z\d-]+(\.[a-z\d-]+)+$/,
  );
  fc.assert(
    fc.property(emailArbitrary, (email) => {
      expect(normalizeEmail(email)).toBe(email);
    }),
    { seed: 1, numRuns: 500 },
  );
});

test.each(['arab', 'arabext', 'deva', 'beng', 'mymr', 'thai', 'fullwide', 'mathbold', 'adlm'])(
  'a code in the digits of the numbering system %s is read',
  (numberingSystem) => {
    const { format } = new Intl.NumberFormat('en', { numberingSystem, useGrouping: false });
    expect(format(1)).not.toBe('1');
    expect(normalizeSignInCode(format(1_234_567_890))).toBe('1234567890');
  },
);

test.each(['email', 'code'])('an over-long %s is rejected without being normalized', (field) => {
  const value = 'a' + '\u0301\u0323'.repeat(60_000);
  const normalize = vi.spyOn(String.prototype, 'normalize');
  const input = { email: 'ada@example.edu', code: '123456', [field]: value };

  expect(codeVerificationSchema.isValidSync(input)).toBe(false);
  expect(normalize.mock.contexts.filter((text) => text.length > 100)).toEqual([]);
  normalize.mockRestore();
});
