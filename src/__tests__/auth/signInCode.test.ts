import * as fc from 'fast-check';

import { extractSignInCode } from '../../utils/signInCode';

test('a pasted code replaces the typed digits, whatever separates its own', () => {
  const separatorArbitrary = fc.constantFrom('', ' ', '-', '\n', '\u00A0', '\u200B');
  fc.assert(
    fc.property(
      fc.stringMatching(/^\d{0,6}$/),
      fc.stringMatching(/^\d{6}$/),
      separatorArbitrary,
      (typedDigits, code, separator) => {
        expect(extractSignInCode(typedDigits + [...code].join(separator), typedDigits)).toBe(code);
      },
    ),
    { seed: 1 },
  );
});

test.each([
  ['Your code is 012345. It expires in 10 minutes.', '', '012345'],
  ['１２３４５６', '', '123456'],
  ['12a', '12', '12'],
  ['12345', '123456', '12345'],
  ['1234567', '123456', '123456'],
])('the text %j after the code %j gives %j', (text, currentCode, expectedCode) => {
  expect(extractSignInCode(text, currentCode)).toBe(expectedCode);
});
