import { array, assert, constantFrom, oneof, property, string } from 'fast-check';
import { expect, test } from 'vitest';

import { formatLinkLabel, splitTextAtLinks } from '../src';

const listHrefs = (text, domains) =>
  splitTextAtLinks(text, domains).flatMap(({ href }) => href ?? []);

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

test.each([
  '详情（https://example.edu/a）见此',
  '「https://example.edu/a」です',
  '【详情】https://example.edu/a《通知》',
  'https://example.edu/a، وغيره',
  'https://example.edu/a؟',
  'https://example.edu/a।',
  '«https://example.edu/a»',
  '‘https://example.edu/a’',
  'https://example.edu/a—come early',
  'https://example.edu/a🎉',
  '👉🏽https://example.edu/a❤️',
  'https://example.edu/a…',
])('the link of %j ends before the punctuation or emoji', (text) => {
  const href = 'https://example.edu/a';
  expect(splitTextAtLinks(text).filter((segment) => segment.href)).toEqual([{ text: href, href }]);
});

test.each([
  [['example.edu'], ['https://Example.edu']],
  [['*.example.edu'], ['https://Example.edu']],
  [['other.edu'], []],
])('with the domains %j, a bare domain gives %j', (domains, expectedHrefs) => {
  expect(listHrefs('Tickets: Example.edu. See notes.zip', domains)).toEqual(expectedHrefs);
});

test.each([
  ['https://example.edu/', 'example.edu'],
  ['http://example.edu/hours', 'example.edu/hours'],
  ['https://example.edu/library/opening-hours?week=2', 'example.edu/library/opening-ho…'],
  [
    'https://example.edu.accounts.sign-in.example.com/a',
    'example.edu.accounts.sign-in.example.com/a',
  ],
  ['https://example.edu@example.com/a', 'example.com/a'],
  ['mailto:ada@example.edu', 'ada@example.edu'],
])('%s is labelled %s', (href, expectedLabel) => {
  expect(formatLinkLabel(href)).toBe(expectedLabel);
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
