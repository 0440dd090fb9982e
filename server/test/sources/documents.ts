import { gzipSync } from 'node:zlib';

import { parseSource } from '../../src/features/sources/parsing/parse-source';

export const AS_OF = Date.parse('2027-03-01T12:00:00Z');

function createElements(fields) {
  return Object.entries(fields)
    .map(([name, value]) => (name === 'xml' ? value : `<${name}><![CDATA[${value}]]></${name}>`))
    .join('');
}

/** Each item maps element names to their text; `xml` is inserted as it is. */
export function createRss(...items) {
  return `<?xml version="1.0"?>
    <rss version="2.0" xmlns:media="http://search.yahoo.com/mrss/"
      xmlns:content="http://purl.org/rss/1.0/modules/content/"><channel><title>News</title>
    ${items.map((item) => `<item>${createElements(item)}</item>`).join('\n')}
    </channel></rss>`;
}

/** Each event is a list of content lines. */
export function createCalendar(...events) {
  const lines = events.flatMap((event) => ['BEGIN:VEVENT', ...event, 'END:VEVENT']);
  return ['BEGIN:VCALENDAR', 'VERSION:2.0', ...lines, 'END:VCALENDAR', ''].join('\r\n');
}

export function createParseRequest(content, options = {}) {
  return {
    gzipBytes: gzipSync(content),
    sourceUrls: ['https://news.example.edu/feeds/all.xml'],
    asOf: AS_OF,
    timeZone: 'Europe/Berlin',
    knownKeys: new Set(),
    ...options,
  };
}

export function parseDocument(content, options = {}) {
  return parseSource(createParseRequest(content, options));
}
