import { countCodePoints, findUnsupportedCharacter } from '@quadwire/contract';
import * as fc from 'fast-check';
import { afterEach, describe, expect, test, vi } from 'vitest';

import { createRss, parseDocument } from './documents';

afterEach(() => vi.unstubAllEnvs());

function parseItem(fields, options) {
  return parseDocument(createRss({ title: 'Title', ...fields }), options).items[0];
}

const RSS = createRss({
  title: 'Café & bar',
  link: '/stories/1',
  pubDate: 'Mon, 01 Feb 2027 10:00:00 +0100',
  description: 'Summary',
  'content:encoded': '<img src="/a.jpg"><p>One</p><p>Two</p>',
});
const FORMATS = {
  'RSS 2.0': RSS,
  'RSS 1.0': `<rdf:RDF xmlns:rdf="http://www.w3.org/1999/02/22-rdf-syntax-ns#"
    xmlns="http://purl.org/rss/1.0/" xmlns:dc="http://purl.org/dc/elements/1.1/">
    <channel><title>News</title></channel>
    <item><title>Café &amp; bar</title><link>https://news.example.edu/stories/1</link>
    <dc:date>2027-02-01T09:00:00Z</dc:date>
    <description>&lt;img src="/a.jpg">&lt;p>One&lt;p>Two</description></item></rdf:RDF>`,
  Atom: `<feed xmlns="http://www.w3.org/2005/Atom" xml:base="https://news.example.edu/stories/">
    <entry><id>1</id><title type="html">&lt;b>Caf&amp;eacute;&lt;/b> &amp;amp; bar</title>
    <link rel="edit" href="edit"/><link href="1"/>
    <link rel="enclosure" type="image/jpeg" href="../a.jpg"/>
    <updated>2027-02-09T00:00:00Z</updated><published>2027-02-01T04:00:00-05:00</published>
    <content type="xhtml"><div xmlns="http://www.w3.org/1999/xhtml"><p>One</p><p>Two</p></div>
    </content></entry></feed>`,
  'JSON Feed': JSON.stringify({
    version: 'https://jsonfeed.org/version/1.1',
    title: 'News',
    items: [
      {
        id: 1,
        title: 'Café & bar',
        url: 'https://news.example.edu/stories/1',
        date_published: '2027-02-01T09:00:00Z',
        content_text: 'One\r\n\r\n\r\nTwo',
        image: '/a.jpg',
      },
    ],
  }),
};

describe.each(Object.entries(FORMATS))('%s', (_name, document) => {
  test('is read', () => {
    expect(parseDocument(document).items).toMatchObject([
      {
        title: 'Café & bar',
        body: 'One\n\nTwo',
        url: 'https://news.example.edu/stories/1',
        publishedAt: '2027-02-01T09:00:00.000Z',
        images: [{ url: 'https://news.example.edu/a.jpg' }],
      },
    ]);
  });

  test('is rejected if it is cut off at any position', () => {
    for (let length = 0; length < document.length; length++) {
      expect(() => parseDocument(document.slice(0, length))).toThrow(/empty|cut off/);
    }
  });
});

describe('encoding', () => {
  test.each([
    ['a UTF-8 byte order mark', Buffer.from(`\ufeff${RSS}`)],
    ['UTF-16', Buffer.from(`\ufeff${RSS}`, 'utf16le')],
    ['a declaration', Buffer.from(RSS.replace('?>', ' encoding="ISO-8859-1"?>'), 'latin1')],
    ['a header', Buffer.from(RSS, 'latin1'), 'text/xml; charset="windows-1252"'],
  ])('follows %s', (_name, bytes, contentType = undefined) => {
    expect(parseDocument(bytes, { contentType }).items[0].title).toBe('Café & bar');
  });

  test('skips only the items with undecodable bytes', () => {
    const bytes = Buffer.from(createRss({ title: 'Café' }, { title: 'Bar' }), 'latin1');
    expect(parseDocument(bytes)).toMatchObject({
      items: [{ title: 'Bar' }],
      skipped: [{ reason: expect.stringContaining('encoding') }],
    });
  });
});

describe('text', () => {
  test.each([
    ['<style>p{}</style><script>run()</script><p hidden>No</p><p>Yes<!-- no --></p>', 'Yes'],
    ['<h2>Hours</h2><ul><li>Mon</li><li>Tue</li></ul>', 'Hours\n\n• Mon\n• Tue'],
    ['<p>It&#8217;s <a href="https://example.edu">open</a><br>now</p>', 'It’s open\nnow'],
    ['<table><tr><th>Room</th><td>B-214</td></tr></table>', 'Room B-214'],
    ['<figure><img src="a.jpg" alt="A"><figcaption>Photo</figcaption></figure>Text', 'Text'],
    ['Done <img class="wp-smiley" alt="🎓" src="/e.png">', 'Done 🎓'],
    ['&lt;p&gt;Escaped &amp;amp; twice&lt;/p&gt;', 'Escaped & twice'],
    ['x <y and List<T>\n\nexample.edu/?a=1&copy=2', 'x <y and List<T>\n\nexample.edu/?a=1&copy=2'],
    [`${'word '.repeat(14)}wrapped\n    line`, `${'word '.repeat(14)}wrapped line`],
    ['Null \0and bell \x07', 'Null and bell'],
  ])('converts %j', (description, expectedBody) => {
    expect(parseItem({ description }).body).toBe(expectedBody);
  });

  test('is cut at a word', () => {
    expect(
      parseItem({ title: 'library '.repeat(20), description: 'campus '.repeat(900) }),
    ).toMatchObject({
      title: `${'library '.repeat(14)}library…`,
      body: `${'campus '.repeat(713)}campus…`,
    });
    expect(parseItem({ title: '👩‍🎓'.repeat(50) }).title).toBe(`${'👩‍🎓'.repeat(39)}…`);
  });

  test('can be a short title alone, or a body alone', () => {
    const document = createRss(
      { title: 'Hi' },
      { description: 'First\nSecond' },
      { guid: 'empty' },
    );
    expect(parseDocument(document)).toMatchObject({
      items: [{ title: 'Hi', body: '' }, { title: 'First' }],
      skipped: [{ reason: 'item has neither a title nor any text' }],
    });
  });

  test('always fits a post', () => {
    const units = fc.oneof(
      fc.string({ unit: 'binary' }),
      fc.constantFrom('\0', '\ud83c', ' ', '\n'),
    );
    const property = fc.property(fc.array(units), fc.nat(400), (parts, repeatCount) => {
      const text = `a${parts.join('').repeat(repeatCount)}`;
      const feed = { title: 'News', items: [{ id: 'a', title: text, content_text: text }] };
      const [{ title, body }] = parseDocument(JSON.stringify(feed)).items;
      expect(countCodePoints(title)).toBeLessThanOrEqual(120);
      expect(countCodePoints(body)).toBeLessThanOrEqual(5000);
      expect(findUnsupportedCharacter(title + body)).toBeNull();
    });
    fc.assert(property, { seed: 17, numRuns: 60 });
  });
});

test.each([
  ['Mon, 01 Feb 2027 10:00:00 PST', '2027-02-01T18:00:00.000Z'],
  ['1 Feb 27 10:00 GMT', '2027-02-01T10:00:00.000Z'],
  ['Mon, 01 Feb 2027 10:00:00 +0100 (CET)', '2027-02-01T09:00:00.000Z'],
  ['mar, 02 feb 2027 10:00:00 +0100', '2027-02-02T09:00:00.000Z'],
  ['Wed, 01 Jul 2026 10:00:00 CEST', '2026-07-01T08:00:00.000Z'],
  ['February 1, 2027 2:30 PM', '2027-02-01T13:30:00.000Z'],
  ['2027-02-01T10:00:00', '2027-02-01T09:00:00.000Z'],
  ['2027-02-01 10:00', '2027-02-01T09:00:00.000Z'],
  ['2027-02-01', '2027-02-01T00:00:00.000Z'],
  ['01/02/2027 10:00 GMT', null],
  ['Thu, 01 Jan 1970 00:00:00 +0000', null],
  ['week 5', null],
])("reads the date %j, whatever the process's zone", (pubDate, expectedTime) => {
  for (const timeZone of ['America/Los_Angeles', 'Asia/Tokyo']) {
    vi.stubEnv('TZ', timeZone);
    expect(parseItem({ pubDate }).publishedAt).toBe(expectedTime);
  }
});

test('an item is identified by its guid, else by its link', () => {
  const { items, skipped } = parseDocument(
    createRss(
      { guid: '1', link: '/a', title: 'First' },
      { guid: '2', link: '/a', title: 'Same link' },
      { guid: '1', link: '/b', title: 'Same guid' },
      { link: '/c', title: 'No guid' },
      { link: '/c', title: 'Same link, no guid' },
    ),
  );
  expect(items.map(({ title }) => title)).toEqual(['First', 'Same link', 'No guid']);
  expect(skipped.map(({ title }) => title)).toEqual(['Same guid', 'Same link, no guid']);
});

test('the lead image is the largest photo, never a pixel, icon or recording', () => {
  const { images } = parseItem({
    xml: `<enclosure url="/talk" type="audio/mpeg"/>
      <media:content url="/small.jpg" width="400"/><media:content url="/large.jpg" width="1200"/>`,
    description: `<img src="/count" width="1" height="1"><img src="/icons/share.png">
      <img class="avatar" src="/me.png"><img src="data:," data-src="/lazy.png" alt="The quad">`,
  });
  expect(images).toEqual([
    { url: 'https://news.example.edu/large.jpg', altText: null },
    { url: 'https://news.example.edu/small.jpg', altText: null },
    { url: 'https://news.example.edu/lazy.png', altText: 'The quad' },
  ]);
});

test.each([
  ['javascript:alert(1)', null],
  ['story', 'https://news.example.edu/story'],
  ['https://news.example.edu/p/3f9a1c77d02be410/feed?token=abc&lang=en#top', null],
  ['https://news.example.edu/p/3f9a1c77d02be410/story', null],
  ['https://news.example.edu/story?lang=en&token=abc', 'https://news.example.edu/story?lang=en'],
])("the link %s shows nothing of the source's address", (link, expectedUrl) => {
  const sourceUrls = ['https://ada:pw@news.example.edu/p/3f9a1c77d02be410/feed?token=abc&lang=en'];
  const item = parseItem({ link, description: `Subscribe: ${sourceUrls[0]}` }, { sourceUrls });
  expect(item).toMatchObject({ url: expectedUrl, body: 'Subscribe:' });
});

test('a web page gives the feeds and calendars that it links', () => {
  const page = `<!doctype html><html><head><link rel="stylesheet" href="/a.css">
    <link rel="alternate" type="application/rss+xml" href="latest?x=1&amp;y=2"></head>
    <body><a href="/feedback">Feedback</a><a href="webcal://example.edu/all">Subscribe</a>`;
  expect(parseDocument(page).feedUrls).toEqual([
    'https://news.example.edu/feeds/latest?x=1&y=2',
    'webcal://example.edu/all',
  ]);
});

test('a feed with too many items is rejected', () => {
  const items = Array.from({ length: 5001 }, (_, id) => ({ id, title: 'Story' }));
  expect(() => parseDocument(JSON.stringify({ title: 'News', items }))).toThrow(
    'item count of a feed must be at most 5000, got 5001',
  );
});
