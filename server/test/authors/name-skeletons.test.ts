import fc from 'fast-check';
import { expect, test } from 'vitest';

import { createSimilarityTest } from '../../src/features/users/name-skeletons';

test.each([
  ['Academic Registry', 'ACADEMIC REGISTRY'],
  ['Academic Registry', 'A.c.a.d.e.m.i.c_registry!'],
  ['Academic Registry', 'Academic | Registry'],
  ['Academic Registry', 'Acadernic Reg1stry'],
  ['Academic Registry', 'Académic Registry 📢'],
  ['Academic Registry', 'Academic Registry™'],
  ['Academic Registry', '\u0410c\u0430d\u0435mi\u0441 Registr\u0443'],
  ['Academic Registry', 'Aca\u200bdemic\u3164Regis\u00adtry\u{13441}'],
  ['Academic Registry', 'Academic\u0e3a Registry'],
  ['Academic Registry', '𝐀𝐜𝐚𝐝𝐞𝐦𝐢𝐜 Ｒｅｇｉｓｔｒｙ'],
  ['University Sport', 'Uni\u03bdersity Sp0rt'],
  ['IT Services', 'lT Services'],
  ['Film Society', 'Fi|m Society'],
  ['Научная библиотека', 'НАУЧНАЯ БИБЛИОТЕКА'],
  ['Научная библиотека', 'Hayчная библиотека'],
  ['🎷🎺', '🎷 \u200b🎺'],
])('%s is similar to %s', (name, otherName) => {
  expect(createSimilarityTest(name)(otherName)).toBe(true);
  expect(createSimilarityTest(otherName)(name)).toBe(true);
});

test.each([
  ['Chess Club', 'Cheese Club'],
  ['Hall 2', 'Hall 3'],
  ['图书馆', '体育馆'],
  ['कमल', 'कमला'],
  ['🎷🎺', '🎻🎹'],
])('%s is not similar to %s', (name, otherName) => {
  expect(createSimilarityTest(name)(otherName)).toBe(false);
});

test('any mix of case, separators, invisible and confusable characters stays similar', () => {
  const confusables = { a: 'аΑ', e: 'еΕ', i: 'і1', l: 'Iⅼ', o: 'ο0', s: 'ѕЅ', t: 'Т', v: 'ν' };
  const name = 'festival volunteers';
  const variant = fc.tuple(
    ...Array.from(name).flatMap((letter) => [
      fc.constantFrom(letter, letter.toUpperCase(), ...(confusables[letter] ?? '')),
      fc.constantFrom('', ' ', '.', '-', '’', '\u200d', '\u2060', '\ufe0f', '\u0301'),
    ]),
  );
  const isSimilar = createSimilarityTest(name);
  fc.assert(
    fc.property(variant, (characters) => {
      expect(isSimilar(characters.join('').normalize())).toBe(true);
    }),
    { seed: 1, numRuns: 500 },
  );
});
