import { gzipSync } from 'node:zlib';

import { expect, onTestFinished, test, vi } from 'vitest';

import { startSourceServer } from '../../../dev/source-server';
import { runListSources } from '../../src/admin/source-commands';
import { isPublicAddress } from '../../src/features/sources/fetching/address-guard';
import * as limits from '../../src/features/sources/limits';
import { createLogger } from '../../src/infrastructure/operations/logging';
import { createCalendar } from './documents';
import { createEvent, setUpSources } from './support';

const context = setUpSources({ METRICS_PORT: '0' });
const CALENDAR = createCalendar(createEvent('Talk', 48), createEvent('Workshop', 72));

function createResponder(status, headers = {}, body = '') {
  return (_request, response) => response.writeHead(status, headers).end(body);
}

function captureLog() {
  const lines = [];
  context.testServer.services.logger = createLogger('info', { write: (line) => lines.push(line) });
  return lines;
}

async function getFailingMetric(source) {
  const text = await (await fetch(`${context.testServer.metricsUrl}/metrics`)).text();
  return new RegExp(`^quadwire_source_failing{source_id="${source.id}"} (\\d)`, 'm').exec(text)[1];
}

test.each([
  ['an error status', createResponder(503, {}, CALENDAR), 'status must be 200, got 503'],
  ['an error page', '<html><a href="?ical=1">Sign in</a></html>', 'web page'],
  ['an empty response', '', 'document is empty'],
  ['an empty calendar', createCalendar(), 'calendar is empty'],
  [
    'a feed',
    '<rss version="2.0"><channel><title>News</title></channel></rss>',
    'must be a calendar',
  ],
  ['a cut-off document', CALENDAR.slice(0, CALENDAR.lastIndexOf('BEGIN')), 'cut off'],
  [
    'a lost connection',
    (_request, response) => response.write(CALENDAR, () => response.destroy()),
    'cut off',
  ],
  [
    'a redirect loop',
    (request, response) => response.writeHead(302, { location: request.url }).end(),
    'redirect count',
  ],
  [
    'a redirect to another protocol',
    createResponder(302, { location: 'data:,calendar' }),
    'protocol must be',
  ],
  [
    'a response that decompresses past the limit',
    createResponder(
      200,
      { 'content-encoding': 'gzip' },
      gzipSync(Buffer.alloc(limits.MAX_SOURCE_BYTES + 1)),
    ),
    'size must be at most',
  ],
])('%s changes no post, and shows without the address', async (_name, response, expectedText) => {
  const source = await context.addTestSource(CALENDAR);
  const posts = await source.listPosts();
  const logLines = captureLog();

  await source.syncDocument(response);
  await source.syncDocument();

  expect(await source.listPosts()).toEqual(posts);
  const statusText = (await runListSources(context.testServer.services)).split(source.name)[1];
  for (const text of [statusText, logLines.join()]) {
    expect(text).toContain(expectedText);
    expect(text).not.toContain(source.path);
  }
  expect(await getFailingMetric(source)).toBe('1');
  await source.syncDocument(CALENDAR);
  expect(await getFailingMetric(source)).toBe('0');
});

test('a response that never ends is a timeout', async () => {
  const source = await context.addTestSource(CALENDAR);
  const timeout = vi.spyOn(limits, 'SOURCE_TIMEOUT_MS', 'get').mockReturnValue(100);
  onTestFinished(() => timeout.mockRestore());
  const { errorMessage } = await source.syncDocument((_request, response) =>
    response.write(CALENDAR),
  );
  expect(errorMessage).toBe('timeout: no complete response within 100 ms');
});

test('a redirect is followed within the origin, and not to another loopback port', async () => {
  const otherSite = await startSourceServer();
  onTestFinished(otherSite.close);
  for (const site of [context.site, otherSite]) site.responses.set('/moved', CALENDAR);

  const source = await context.addTestSource(createResponder(301, { location: '/moved' }));
  expect(await source.listPosts()).toHaveLength(2);
  const result = await source.syncDocument(
    createResponder(301, { location: `${otherSite.url}/moved` }),
  );
  expect(result.errorMessage).toContain("public address or the source's own origin");
  expect(otherSite.log).toEqual([]);
});

test('a webcal address works with its credentials and Last-Modified', async () => {
  const lastModified = new Date().toUTCString();
  const requestHeaders = [];
  context.site.responses.set('/private', ({ headers }, response) => {
    requestHeaders.push(headers);
    response.writeHead(200, { 'last-modified': lastModified }).end(CALENDAR);
  });
  const url = `${context.site.url.replace('http://127.0.0.1', 'webcal://ada:p%40ss@localhost')}/private`;
  const source = await context.addTestSource('', { url });
  await source.syncDocument();

  const authorization = `Basic ${btoa('ada:p@ss')}`;
  expect(requestHeaders).toMatchObject([
    { authorization },
    { authorization, 'if-modified-since': lastModified },
  ]);
  expect(await source.listPosts()).toHaveLength(2);
});

// A pure function: these addresses are never connected to.
test.each([
  ...['93.184.216.34', '2606:2800:220:1::1', '::ffff:93.184.216.34'].map((address) => [
    address,
    true,
  ]),
  ...[
    '127.0.0.2',
    '0.0.0.0',
    '10.1.2.3',
    '172.16.0.1',
    '192.168.1.1',
    '100.64.0.1',
    '169.254.1.1',
    '224.0.0.1',
  ].map((address) => [address, false]),
  ...[
    '::',
    '::1',
    'fe80::1',
    'fd00::1',
    '::ffff:10.0.0.1',
    '::a00:1',
    '64:ff9b::a00:1',
    '2002:a00:1::',
  ].map((address) => [address, false]),
])('isPublicAddress(%s) is %s', (address, isExpectedPublic) => {
  expect(isPublicAddress(address)).toBe(isExpectedPublic);
});
