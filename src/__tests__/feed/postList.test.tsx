import { fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { impactAsync } from 'expo-haptics';

import { useLike } from '../../hooks/feed/usePostToggles';
import { createErrorResponse } from '../support/apiStub';
import {
  createPost,
  createPosts,
  flushTasks,
  getRefreshControlProps,
  getRow,
  getTitles,
  pressElement,
  pullToRefresh,
  renderFeed,
} from './feedSupport';

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  impactAsync: jest.fn(),
}));
// Every render of a row calls useLike, so its calls count the renders.
jest.mock('../../hooks/feed/usePostToggles', () => {
  const hooks = jest.requireActual('../../hooks/feed/usePostToggles');
  return { ...hooks, useLike: jest.fn(hooks.useLike) };
});

const getLikeButton = (title) => getRow(title).getByRole('button', { name: /^(Like|Unlike),/ });
const getRetryButton = () => screen.getByRole('button', { name: 'Retry' });

test('pull to refresh shows the spinner until the new order arrives', async () => {
  const { api, server } = await renderFeed(createPosts(3));
  let respond;
  api.setRoute('GET /posts', async (request) => {
    await new Promise((resolve) => (respond = resolve));
    return server.routes['GET /posts'](request);
  });
  server.posts.reverse();

  await pullToRefresh();
  expect(getRefreshControlProps().refreshing).toBe(true);
  expect(getTitles()).toEqual(['Post 1', 'Post 2', 'Post 3']);

  respond();
  await waitFor(() => expect(getRefreshControlProps().refreshing).toBe(false));
  expect(getTitles()).toEqual(['Post 3', 'Post 2', 'Post 1']);
});

test('a timeout keeps the posts and offers Retry', async () => {
  const { api, server } = await renderFeed(createPosts(2));
  api.setRoute('GET /posts', 'timeout');
  await pullToRefresh();
  expect(getTitles()).toEqual(['Post 1', 'Post 2']);

  server.publishPost(createPost(3));
  api.setRoute('GET /posts', server.routes['GET /posts']);
  await pressElement(getRetryButton());
  expect(getTitles()).toEqual(['Post 3', 'Post 1', 'Post 2']);
  expect(screen.queryByRole('button', { name: 'Retry' })).toBeNull();
});

test('a failed next page waits for Retry in the footer', async () => {
  const { api, server } = await renderFeed(createPosts(45));
  api.setRoute('GET /posts', createErrorResponse('overloaded'));
  fireEvent.scroll(screen.getByTestId('post-list-home'), {
    nativeEvent: {
      contentOffset: { x: 0, y: 3100 },
      contentSize: { width: 400, height: 4000 },
      layoutMeasurement: { width: 400, height: 900 },
    },
  });
  await screen.findByText("Couldn't load more posts.");

  api.setRoute('GET /posts', server.routes['GET /posts']);
  await pressElement(getRetryButton());
  expect(await screen.findByText("You're all caught up.")).toBeOnTheScreen();
  const cursors = api.getRequests('GET /posts').map(({ query }) => query.cursor);
  expect(cursors).toEqual([undefined, '20', '40', '40']);
});

test('a cold start shows the saved Home before any request responds', async () => {
  const { api, restart } = await renderFeed(createPosts(2));
  for (const route of ['GET /posts', 'GET /me', 'GET /config']) {
    api.setRoute(route, () => new Promise(() => {}));
  }
  await restart();

  await waitFor(() => expect(getTitles()).toEqual(['Post 1', 'Post 2']));
});

test('a like shows at once with a haptic, and renders one row', async () => {
  await renderFeed(createPosts(8));
  jest.mocked(useLike).mockClear();

  fireEvent.press(getLikeButton('Post 3'));
  expect(getLikeButton('Post 3')).toHaveAccessibleName('Unlike, 1 like');
  expect(impactAsync).toHaveBeenCalledWith('light');
  await flushTasks();

  const renderedIds = jest.mocked(useLike).mock.calls.map(([post]) => post.id);
  expect(new Set(renderedIds)).toEqual(new Set(['post-3']));
});

test("a rejected like rolls back and shows the server's message", async () => {
  const { api } = await renderFeed([createPost(1, { likeCount: 4 })]);
  const message = 'You are liking too fast. Try again in a minute.';
  api.setRoute('PUT /posts/:id/like', createErrorResponse('rate_limited', { message }));
  await pressElement(getLikeButton('Post 1'));

  expect(await screen.findByText(message)).toBeOnTheScreen();
  expect(getLikeButton('Post 1')).toHaveAccessibleName('Like, 4 likes');
});

test('liking a post that was deleted removes its row', async () => {
  const { server } = await renderFeed(createPosts(2));
  server.posts.shift();
  await pressElement(getLikeButton('Post 1'));

  expect(getTitles()).toEqual(['Post 2']);
});

test('a screen reader reaches the like button without opening the post', async () => {
  await renderFeed([createPost(1, { likeCount: 2 })]);
  const openButton = screen.getByRole('button', { name: /^Post 1\. News\. Library Services\./ });
  // VoiceOver and TalkBack merge whatever is inside an accessible element.
  expect(within(openButton).queryByLabelText('Like, 2 likes')).toBeNull();
  expect(screen.getByTestId('post-row').props.accessible).toBeFalsy();

  await pressElement(screen.getByRole('button', { name: 'Like, 2 likes' }));
  expect(screen.getByRole('button', { name: 'Unlike, 3 likes' })).toBeOnTheScreen();
  expect(screen.queryByTestId('post-detail')).toBeNull();
});

test("features Home's first image, and caches each image on disk under its URL", async () => {
  await renderFeed(createPosts(2).map((post) => ({ ...post, imagePath: `/media/${post.id}` })));

  for (const [title, path] of [
    ['Post 1', '/media/post-1?size=medium'],
    ['Post 2', '/media/post-2?size=thumbnail'],
  ]) {
    const uri = `http://127.0.0.1${path}`;
    expect(getRow(title).getByTestId('post-image').props).toMatchObject({
      cachePolicy: 'memory-disk',
      source: [{ uri, cacheKey: uri, headers: { Authorization: 'Bearer test-token' } }],
    });
  }
});

test('a row shows and announces that its post was edited', async () => {
  await renderFeed([createPost(1, { editedAt: '2020-06-01T12:00:00.000Z' }), createPost(2)]);

  expect(getRow('Post 1').getByText(/· edited$/)).toBeVisible();
  expect(getRow('Post 1').getByRole('button', { name: /\. edited\. / })).toBeVisible();
  expect(getRow('Post 2').queryByText(/edited/)).toBeNull();
});
