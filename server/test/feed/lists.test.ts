import { expect, test } from 'vitest';

import { createMember, insertPost } from '../support/factories';
import {
  fetchAllIds,
  fetchPage,
  getIds,
  getTimeHoursAgo,
  insertBlock,
  setUpCommunity,
} from './list-helpers';

const community = setUpCommunity();

const insertAgedPost = (author, ageHours, columns = {}) =>
  insertPost(community, author, { createdAt: getTimeHoursAgo(ageHours), ...columns });

test('a post has the same fields in a list and in detail, and no e-mail address', async () => {
  const author = await createMember(community, { displayName: 'Zoë "Z" \\', faculty: 'Law' });
  const eventFields = {
    title: '<b>Moot</b> "court" 🎓',
    body: 'First line\n\tSecond line with a \\ and $viewerId',
    category: 'event',
    eventStart: '2031-03-04T05:06:07.089Z',
    eventEnd: '2031-03-04T23:00:00.000Z',
    eventLocation: 'Hall 2',
    createdAt: '2026-01-02T03:04:05.600Z',
    editedAt: '2026-01-03T00:00:00.000Z',
  };
  const { id } = await insertPost(community, author, eventFields);

  const post = await fetchPage(community, community.reader, `/posts/${id}`);

  expect(post).toEqual({
    ...eventFields,
    id,
    status: 'visible',
    hiddenReason: null,
    isAutoHidden: false,
    author: { id: author.id, displayName: author.displayName, faculty: 'Law', isVerified: false },
    imagePath: null,
    imageWidth: null,
    imageHeight: null,
    imageThumbhash: null,
    imageAltText: null,
    version: 1,
    previousEvent: null,
    isAllDay: false,
    isCancelled: false,
    cancellationNote: null,
    sourceUrl: null,
    attendeeCount: 0,
    isAttending: false,
    likeCount: 0,
    isLiked: false,
    isBookmarked: false,
    isReportedByViewer: false,
  });
  expect((await fetchPage(community, community.reader, '/posts')).items).toEqual([post]);
});

test.each(['news', 'event', 'extra'])('%s lists its visible posts, newest first', async (feed) => {
  const expectedIds = [];
  for (const ageHours of [1, 2, 2000]) {
    for (const category of ['news', 'event', 'extra']) {
      for (const status of ['visible', 'hidden', 'deleted']) {
        const columns = { category, status, editedAt: getTimeHoursAgo(1 / ageHours) };
        const { id } = await insertAgedPost(community.author, ageHours, columns);
        if (category === feed && status === 'visible') expectedIds.push(id);
      }
    }
  }

  const ids = await fetchAllIds(community, community.author, '/posts', { feed, limit: 2 });

  expect(ids).toEqual(expectedIds);
});

test.each([
  ['/posts', { feed: 'home' }],
  ['/posts', { feed: 'event' }],
  ['/posts', { feed: 'event', eventState: 'ongoing' }],
  ['/events', { from: getTimeHoursAgo(1).toISOString(), to: getTimeHoursAgo(-1).toISOString() }],
  ['/search', { q: 'library' }],
  ['/search', { q: 'midnight' }],
  ['/me/bookmarks', {}],
])('%s %j leaves a blocked author out, with full pages', async (path, query) => {
  const { reader, author } = community;
  const blockedAuthor = await createMember(community);
  const columns = { category: 'event', eventStart: getTimeHoursAgo(2) };
  const posts = [];
  for (let index = 0; index < 21; index += 1) {
    const post = await insertAgedPost(index % 3 ? blockedAuthor : author, index * 50, columns);
    await community.sendRequest(reader, 'PUT', `/posts/${post.id}/bookmark`);
    posts.push(post);
  }
  await insertBlock(community, reader, blockedAuthor);
  await insertBlock(community, author, reader);

  const ids = await fetchAllIds(community, reader, path, { ...query, limit: 3 });

  expect(ids.sort()).toEqual(getIds(posts.filter((post) => post.authorId === author.id)).sort());
});

test("My Posts holds the member's visible and hidden posts", async () => {
  const { reader, author } = community;
  await insertAgedPost(author, 1, { status: 'hidden', hiddenReason: 'Duplicate' });
  await insertAgedPost(author, 2);
  await insertAgedPost(author, 3, { status: 'deleted' });
  await insertAgedPost(reader, 4);

  const { items } = await fetchPage(community, author, '/me/posts');

  expect(items).toMatchObject([
    { status: 'hidden', hiddenReason: 'Duplicate' },
    { status: 'visible', hiddenReason: null },
  ]);
  expect(await fetchAllIds(community, author, '/me/posts', { limit: 1 })).toEqual(getIds(items));
});

test("recent posts are other members' listed posts after the given time", async () => {
  const { reader, author } = community;
  const blockedAuthor = await createMember(community);
  await insertBlock(community, reader, blockedAuthor);
  const expectedPosts = [await insertAgedPost(author, 1), await insertAgedPost(author, 2)];
  const seenPost = await insertAgedPost(author, 3);
  await insertAgedPost(reader, 1);
  await insertAgedPost(blockedAuthor, 1);
  await insertAgedPost(author, 1, { status: 'hidden' });

  const since = seenPost.createdAt.toISOString();
  const { items } = await fetchPage(community, reader, '/posts/recent', { since });

  expect(items).toEqual(
    expectedPosts.map(({ id, category, createdAt }) => ({
      id,
      version: 1,
      authorId: author.id,
      category,
      createdAt: createdAt.toISOString(),
      eventStart: null,
      eventEnd: null,
    })),
  );
});
