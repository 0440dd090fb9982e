import { subMinutes } from 'date-fns';
import { afterEach, beforeEach, expect, test, vi } from 'vitest';

import { createCursorCodec } from '../../src/infrastructure/http/cursor';
import { insertPost } from '../support/factories';
import { fetchPage, getTimeHoursAgo, HOUR_MS, setUpCommunity } from './list-helpers';

const community = setUpCommunity();

beforeEach(async () => {
  const columns = { category: 'event', eventStart: getTimeHoursAgo(1) };
  await insertPost(community, community.reader, columns);
  await insertPost(community, community.reader, columns);
});
afterEach(() => vi.restoreAllMocks());

async function fetchCursor(path, query = {}) {
  return (await fetchPage(community, community.reader, path, { ...query, limit: 1 })).nextCursor;
}

async function fetchOutcome(path, query, member = community.reader) {
  const url = `${path}?${new URLSearchParams(query)}`;
  const { status, body } = await community.sendRequest(member, 'GET', url);
  return [status, body.reason];
}

test.each([
  ['plain text', () => 'page-2'],
  ['a lone separator', () => '.'],
  ['NUL and emoji', () => '\0🎓'],
  ['a truncated cursor', (cursor) => cursor.slice(0, -1)],
  ['a cursor with a suffix', (cursor) => `${cursor}.x`],
  ['a changed payload', (cursor) => `f${cursor.slice(1)}`],
  ['a multi-byte signature', (cursor) => `${cursor.slice(0, -1)}é`],
])('%s is rejected as a cursor', async (_description, corruptCursor) => {
  const cursor = corruptCursor(await fetchCursor('/posts'));

  expect(await fetchOutcome('/posts', { cursor })).toEqual([400, 'invalid_cursor']);
});

test.each([
  ['/posts', { feed: 'home' }, '/posts', { feed: 'event' }],
  ['/posts', { feed: 'event' }, '/posts', { feed: 'event', eventState: 'ongoing' }],
  ['/me/posts', {}, '/me/bookmarks', {}],
  ['/search', { q: 'library' }, '/search', { q: 'hours' }],
  ['/search', { q: 'library' }, '/search', { q: 'library', category: 'event' }],
])('a cursor of %s %j is rejected by %s %j', async (path, query, otherPath, otherQuery) => {
  const cursor = await fetchCursor(path, query);

  expect(await fetchOutcome(otherPath, { ...otherQuery, cursor })).toEqual([400, 'invalid_cursor']);
});

test("another member's cursor is rejected", async () => {
  const cursor = await fetchCursor('/posts');

  expect(await fetchOutcome('/posts', { cursor }, community.author)).toEqual([
    400,
    'invalid_cursor',
  ]);
});

test('a cursor stays valid with another limit and parameter order', async () => {
  const cursor = await fetchCursor('/posts', { feed: 'event', eventState: 'ongoing' });
  const query = { cursor, limit: 5, eventState: 'ongoing', feed: 'event' };

  expect(await fetchOutcome('/posts', query)).toEqual([200, undefined]);
});

test.each([
  ['home', 59, [200, undefined]],
  ['home', 61, [410, 'cursor_expired']],
  ['event', 61, [200, undefined]],
])('a cursor of %s after %i minutes gives %j', async (feed, ageMinutes, expectedOutcome) => {
  const page = await fetchPage(community, community.reader, '/posts', { feed, limit: 1 });
  const scope = ['feed', community.reader.id, JSON.stringify({ feed })];
  const codec = createCursorCodec(community.services.config.authSecret, scope);
  const { origin, after } = codec.decodeCursor(page.nextCursor);
  const asOf = subMinutes(origin.asOf, ageMinutes).toISOString();
  const cursor = codec.encodeCursor({ origin: { ...origin, asOf }, after });

  expect(await fetchOutcome('/posts', { feed, cursor })).toEqual(expectedOutcome);
});

test("the server's own clock does not expire a cursor of Home", async () => {
  const cursor = await fetchCursor('/posts');
  vi.spyOn(Date, 'now').mockReturnValue(Date.now() + 2 * HOUR_MS);

  expect(await fetchOutcome('/posts', { cursor })).toEqual([200, undefined]);
});

test.each([{ limit: 0 }, { limit: 51 }, { feed: 'sport' }, { feed: 'news', eventState: 'past' }])(
  'the query %j is rejected',
  async (query) => {
    expect(await fetchOutcome('/posts', query)).toEqual([400, 'invalid_request']);
  },
);
