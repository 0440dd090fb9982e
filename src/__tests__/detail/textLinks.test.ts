import { array, assert, constantFrom, oneof, property, string } from 'fast-check';

import { splitTextAtLinks } from '../../utils/textLinks';

const listHrefs = (text) => splitTextAtLinks(text).flatMap(({ href }) => href ?? []);

test.each([
  ['See https://example.edu/a_(b).', ['https://example.edu/a_(b)']],
  ['(http://example.edu/a?b=1&c=2#d)', ['http://example.edu/a?b=1&c=2#d']],
  ['Https://example.edu/Hours', ['https://example.edu/Hours']],
  ['www.example.edu, example.edu/a', ['https://www.example.edu', 'https://example.edu/a']],
  ['a@example.edu or mailto:b@example.edu', ['mailto:a@example.edu', 'mailto:b@example.edu']],
  ['<a href="https://example.edu">here</a>', ['https://example.edu']],
  ['请看https://example.edu/a。谢谢', ['https://example.edu/a']],
  ['🎷🎺 https://example.edu/\u202egpj.exe', ['https://example.edu/']],
  ['javascript:alert(1) file:///etc/hosts ftp://example.edu tel:112 quadwire://p/1', []],
  ['It ran late.It was in notes.zip', []],
])('finds the links of %j', (text, expectedHrefs) => {
  expect(listHrefs(text)).toEqual(expectedHrefs);
});

test('segments reproduce the text, and each link opens the address that it shows', () => {
  const fragment = oneof(
    string({ unit: 'grapheme', maxLength: 3 }),
    constantFrom('https://', 'mailto:', 'javascript:', 'file://', 'www.', 'example.edu'),
    constantFrom('/', '@', ' ', '\n', '"', '🎷', 'İ'),
  );
  assert(
    property(array(fragment, { maxLength: 30, size: 'max' }), (fragments) => {
      const segments = splitTextAtLinks(fragments.join(''));
      expect(segments.map(({ text }) => text).join('')).toBe(fragments.join(''));
      for (const { text, href } of segments.filter((segment) => segment.href !== undefined)) {
        expect(href).toMatch(/^(https?:\/\/|mailto:)/);
        expect([text, `https://${text}`, `mailto:${text}`]).toContain(href);
      }
    }),
    { seed: 20270107, numRuns: 500 },
  );
});
