import type { Post } from '@quadwire/contract';
import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { AppState } from 'react-native';

import { createErrorResponse } from '../support/apiStub';
import { renderApp } from '../support/renderApp';

/** Years away from the device's clock, which must play no part in deciding what is new. */
const initialServerTimeMs = Date.parse('2020-06-01T12:00:00Z');

/** A higher `number` is an older post. */
export function createPost(number: number, fields: Partial<Post> = {}): Post {
  return {
    id: `post-${number}`,
    title: `Post ${number}`,
    body: 'The main library stays open until midnight this week.',
    category: 'news',
    status: 'visible',
    hiddenReason: null,
    isAutoHidden: false,
    author: { id: 'author-1', displayName: 'Library Services', faculty: null, isVerified: false },
    imagePath: null,
    imageWidth: null,
    imageHeight: null,
    imageThumbhash: null,
    imageAltText: null,
    eventStart: null,
    eventEnd: null,
    eventLocation: null,
    version: 1,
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
    createdAt: new Date(initialServerTimeMs - number * 60_000).toISOString(),
    editedAt: null,
    ...fields,
  };
}

export function createPosts(postCount: number, fields: Partial<Post> = {}) {
  return Array.from({ length: postCount }, (_, index) => createPost(index + 1, fields));
}

const noChanges = { posts: [], engagements: [], authors: [], removedPostIds: [], addedPostIds: [] };

/** A response of `GET /posts/recent` with nothing new, unless `fields` says otherwise. */
export function createPollResponse({ changes = {}, status = {}, ...fields } = {}) {
  return {
    body: {
      items: [],
      overflow: [],
      changes: changes && { ...noChanges, ...changes },
      status: { isSuspended: false, ...status },
      position: 'position',
      asOf: new Date().toISOString(),
      ...fields,
    },
  };
}

/** A model of the feed routes for `stubApi`. It lists `posts` in their order, paged by offset. */
export function createFeedServer(posts: Post[]) {
  let timeMs = initialServerTimeMs;
  const publishedIds = new Set<string>();
  const advanceTime = () => new Date((timeMs += 100)).toISOString();
  const findPost = (route) => server.posts.find(({ id }) => id === route.split('/')[2]);
  const createResponse = (body) => ({ body: JSON.parse(JSON.stringify(body)) });

  function setLike({ route }) {
    const post = findPost(route);
    if (!post) return createErrorResponse('not_found');
    const isLiked = route.startsWith('PUT');
    const likeState = { isLiked, likeCount: post.likeCount - +post.isLiked + +isLiked };
    Object.assign(post, likeState);
    return createResponse(likeState);
  }

  const server = {
    posts,
    publishPost(post: Post, index = 0) {
      publishedIds.add(post.id);
      server.posts.splice(index, 0, { ...post, createdAt: advanceTime() });
    },
    routes: {
      'GET /posts': ({ query: { feed, cursor = 0 } }) => {
        const feedPosts = server.posts.filter((post) => feed === 'home' || post.category === feed);
        const endIndex = Number(cursor) + 20;
        return createResponse({
          items: feedPosts.slice(Number(cursor), endIndex),
          nextCursor: endIndex < feedPosts.length ? String(endIndex) : null,
          asOf: advanceTime(),
        });
      },
      'GET /posts/:id': ({ route }) =>
        findPost(route) ? createResponse(findPost(route)) : createErrorResponse('not_found'),
      // Without a list of changes, the app checks its posts by id.
      'GET /posts/recent': ({ query }) =>
        createPollResponse({
          items: server.posts
            .filter((post) => post.createdAt > query.since && publishedIds.has(post.id))
            .map((post) => ({ ...post, authorId: post.author.id })),
          changes: null,
          asOf: advanceTime(),
        }),
      'POST /posts/changes': ({ body }) => {
        const ids = body.posts.map(({ id }) => id);
        return createResponse({
          ...noChanges,
          posts: server.posts.filter(({ id }) => ids.includes(id)),
          removedPostIds: ids.filter((id) => !server.posts.some((post) => post.id === id)),
        });
      },
      'PUT /posts/:id/like': setLike,
      'DELETE /posts/:id/like': setLike,
    },
  };
  return server;
}

export async function renderFeed(posts: Post[]) {
  const server = createFeedServer(posts);
  const app = await renderApp({ routes: server.routes });
  await screen.findByText(posts[0].title);
  await waitFor(() => expect(app.api.getRequests('GET /posts/recent')).toHaveLength(1));
  await flushTasks();
  return { ...app, server };
}

/** Resolves after pending promise callbacks, and the zero-delay timers that they set, have run. */
export async function flushTasks() {
  await new Promise((resolve) => setImmediate(resolve));
  await new Promise((resolve) => setTimeout(resolve));
}

/** Returns the mounted titles from top to bottom. Recycled rows are not in that order in the tree. */
export function getTitles(listKey = 'home') {
  const getIndex = (element) => element.props.index ?? getIndex(element.parent);
  return within(screen.getByTestId(`post-list-${listKey}`))
    .queryAllByTestId('post-title')
    .sort((first, second) => getIndex(first) - getIndex(second))
    .map((title) => title.props.children);
}

export function getRow(title: string) {
  return within(screen.getAllByTestId('post-row').find((row) => within(row).queryByText(title)));
}

export async function pressElement(element) {
  fireEvent.press(element);
  await flushTasks();
}

export function getRefreshControlProps(listKey = 'home') {
  return screen.getByTestId(`post-list-${listKey}`).props.refreshControl.props;
}

export async function pullToRefresh(listKey = 'home') {
  act(() => getRefreshControlProps(listKey).onRefresh());
  await flushTasks();
}

/** Returns a function that sends the app to the background and back. Call it before rendering. */
export function mockAppState() {
  const listeners = new Set<(appState: string) => void>();
  jest.mocked(AppState.addEventListener).mockImplementation((_type, listener) => {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  });
  const emitAppState = (appState) => [...listeners].forEach((listener) => listener(appState));
  return async (backgroundDurationMs = 0) => {
    const nowSpy = jest.spyOn(Date, 'now').mockReturnValue(Date.now() - backgroundDurationMs);
    emitAppState('background');
    nowSpy.mockRestore();
    emitAppState('active');
    await flushTasks();
  };
}
