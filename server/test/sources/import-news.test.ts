import { expect, test } from 'vitest';

import { deletePostAsOperator } from '../../src/admin/commands';
import { addSource } from '../../src/features/sources/add-source';
import { removeSource } from '../../src/features/sources/remove-source';
import { createMember } from '../support/factories';
import { sendValidRequest } from '../support/requests';
import { startPolling } from '../sync/poll-helpers';
import { createRss } from './documents';
import { getTime, HOUR_MS, setUpSources } from './support';

const context = setUpSources();

function createItems(count) {
  return Array.from({ length: count }, (_, index) => ({ guid: index, title: `Story ${index}` }));
}

async function hidePost(postId) {
  const moderator = await createMember(context.testServer, { isModerator: true });
  await sendValidRequest(
    context.testServer,
    moderator,
    'POST',
    `/moderation/posts/${postId}/hide`,
    {},
  );
}

async function suspendSource({ authorId }) {
  const moderator = await createMember(context.testServer, { isModerator: true });
  const path = `/moderation/members/${authorId}/suspension`;
  const body = { durationDays: 1, reason: 'Spam' };
  await sendValidRequest(context.testServer, moderator, 'PUT', path, body);
}

test('a story is an ordinary post of a verified author', async () => {
  const link = 'https://news.example.edu/zebra';
  const pubDate = getTime(-3).toUTCString();
  const source = await context.addTestSource(createRss({ title: 'Zoo', link, pubDate }), {
    category: 'extra',
  });
  const member = await createMember(context.testServer);
  const sendRequest = (...request) => sendValidRequest(context.testServer, member, ...request);

  const { items } = await sendRequest('GET', '/posts?feed=extra');
  expect(items).toMatchObject([
    {
      title: 'Zoo',
      body: '',
      sourceUrl: link,
      createdAt: getTime(-3).toISOString(),
      author: { displayName: source.name, isVerified: true },
    },
  ]);
  expect(JSON.stringify(items)).not.toContain(source.path);
  const postPath = `/posts/${items[0].id}`;
  await sendRequest('PUT', `${postPath}/like`);
  await sendRequest('PUT', `${postPath}/bookmark`);
  await sendRequest('POST', `${postPath}/report`, { reason: 'spam' });
  expect((await sendRequest('GET', '/search?q=zoo')).items).toMatchObject([
    { likeCount: 1, isBookmarked: true, isReportedByViewer: true },
  ]);
  await sendRequest('PUT', `/me/blocks/${source.authorId}`);
  expect((await sendRequest('GET', '/posts?feed=extra')).items).toEqual([]);
});

test('nobody can sign in as a source', async () => {
  const { authorId } = await context.addTestSource(createRss());
  const query = context.testServer.database.selectFrom('users').select('email');
  const user = await query.where('id', '=', authorId).executeTakeFirst();
  expect((await context.testServer.sendRequest(null, 'POST', '/auth/code', user)).status).toBe(400);
});

test('an import has no daily limit, and importing again writes no post', async () => {
  const feedItems = createItems(60);
  const source = await context.addTestSource(createRss(...feedItems));
  const posts = await source.listPosts();
  expect(posts).toHaveLength(60);

  await source.syncDocument();
  expect(context.site.log.at(-1)).toEqual({ path: source.path, status: 304 });
  await source.syncDocument(createRss(...feedItems.toReversed()));
  expect(await source.listPosts()).toEqual(posts);
});

test('concurrent imports create each post once', async () => {
  const source = await context.addTestSource(createRss());
  const document = createRss(...createItems(120));
  const results = await Promise.all([1, 2, 3, 4].map(() => source.syncDocument(document)));
  expect(results.filter(({ errorMessage }) => errorMessage)).toEqual([]);
  expect(await source.listPosts()).toHaveLength(120);
});

test('a change keeps the likes and position, and a story that drops off stays', async () => {
  const source = await context.addTestSource(createRss(...createItems(2)));
  const [post, droppedPost] = await source.listPosts();
  const member = await createMember(context.testServer);
  await sendValidRequest(context.testServer, member, 'PUT', `/posts/${post.id}/like`);

  const pubDate = getTime(-1).toUTCString();
  await source.syncDocument(createRss({ guid: 0, title: 'Corrected', link: '/new', pubDate }));
  await source.syncDocument();

  expect(await source.listPosts()).toMatchObject([
    {
      id: post.id,
      title: 'Corrected',
      sourceUrl: `${context.site.url}/new`,
      likeCount: 1,
      createdAt: post.createdAt,
      editedAt: expect.any(Date),
    },
    droppedPost,
  ]);
});

test('a future story is dated now, and an undated one is new only after the first import', async () => {
  const feedItems = [{ title: 'Future', pubDate: getTime(48).toUTCString() }, { title: 'Undated' }];
  const source = await context.addTestSource(createRss(...feedItems));
  await source.syncDocument(createRss({ title: 'Later' }, ...feedItems));
  const posts = await source.listPosts();
  expect(
    posts.map(({ title, createdAt }) => [
      title,
      Math.abs(Math.round((Date.now() - createdAt) / HOUR_MS)),
    ]),
  ).toEqual([
    ['Future', 0],
    ['Later', 0],
    ['Undated', 720],
  ]);
});

test('the poll brings every imported post, and reports only a recent one as new', async () => {
  const sendPoll = await startPolling(context.testServer, await createMember(context.testServer));
  const source = await context.addTestSource(
    createRss({ title: 'Recent', pubDate: getTime(-1).toUTCString() }, { title: 'Undated' }),
  );
  const [recentPost, undatedPost] = await source.listPosts();

  const { items, changes } = await sendPoll();

  expect(items).toMatchObject([{ id: recentPost.id }]);
  expect(changes.addedPostIds.sort()).toEqual([recentPost.id, undatedPost.id].sort());
});

test.each([false, true])(
  'a hidden or deleted story never returns, also after a removal with shouldDeletePosts %s',
  async (shouldDeletePosts) => {
    const { services } = context.testServer;
    const feedItems = createItems(3);
    const source = await context.addTestSource(createRss(...feedItems));
    const [hiddenPost, deletedPost] = await source.listPosts();
    await hidePost(hiddenPost.id);
    await deletePostAsOperator(services, deletedPost.id);
    const listVisibleTitles = async () =>
      (await source.listPosts())
        .filter(({ status }) => status === 'visible')
        .map(({ title }) => title);

    await source.syncDocument(
      createRss(...feedItems.map((item) => ({ ...item, description: 'New' }))),
    );
    expect(await listVisibleTitles()).toEqual(['Story 2']);

    await removeSource(services, source.id, { shouldDeletePosts });
    expect(await listVisibleTitles()).toEqual(shouldDeletePosts ? [] : ['Story 2']);
    expect(await addSource(services, source)).toMatchObject({ sourceId: source.id });
    expect(await listVisibleTitles()).toEqual(['Story 2']);
  },
);

test('a removed source resumes under its name at a new address', async () => {
  const document = createRss(...createItems(1));
  const source = await context.addTestSource(document);
  const posts = await source.listPosts();
  await removeSource(context.testServer.services, source.id, { shouldDeletePosts: false });
  const movedSource = await context.addTestSource(document, { name: source.name });
  expect(await movedSource.listPosts()).toEqual(posts);
});

test('an address is not added twice', async () => {
  const source = await context.addTestSource(createRss());
  await expect(context.addTestSource('', { url: source.url })).rejects.toThrow(
    `url is already that of source ${source.id}`,
  );
});

test('a name that looks like a verified one is rejected', async () => {
  await context.addTestSource(createRss(), { name: 'Student Paper' });
  await expect(context.addTestSource(createRss(), { name: 'student-paper' })).rejects.toThrow(
    'verified',
  );
});

test('a removed source resumes at its address under a new name, still verified', async () => {
  const { services, database } = context.testServer;
  const source = await context.addTestSource(createRss());
  await removeSource(services, source.id, { shouldDeletePosts: false });
  await addSource(services, { url: source.url, name: 'The Gazette' });
  const query = database.selectFrom('users').selectAll().where('id', '=', source.authorId);
  expect(await query.execute()).toMatchObject([
    { displayName: 'The Gazette', verifiedAt: expect.any(Date) },
  ]);
});

test('a suspended source imports nothing', async () => {
  const source = await context.addTestSource(createRss());
  await suspendSource(source);
  const { errorMessage } = await source.syncDocument(createRss(...createItems(1)));
  expect(errorMessage).toContain('suspended');
  expect(await source.listPosts()).toEqual([]);
});

test('a suspension stops an import that is in progress', async () => {
  const source = await context.addTestSource(createRss());
  const { errorMessage } = await source.syncDocument(async (_request, response) => {
    await suspendSource(source);
    response.end(createRss(...createItems(1)));
  });
  expect(await source.listPosts()).toEqual([]);
  expect(errorMessage).toContain('suspended');
});
