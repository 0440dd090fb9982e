import { screen, waitFor } from '@testing-library/react-native';
import { File, Paths } from 'expo-file-system';
import { Image } from 'expo-image';

import { apiClient } from '../../api/client';
import {
  createPollResponse,
  createPost,
  createPosts,
  getRow,
  getTitles,
  mockAppState,
  pressElement,
  renderFeed,
} from './feedSupport';

const createPhotoPosts = (postCount) =>
  createPosts(postCount).map((post) => ({ ...post, imagePath: `/media/${post.id}` }));

test('erases the cached image of a removed post, and a replaced image', async () => {
  const returnToForeground = mockAppState();
  const posts = createPhotoPosts(3);
  const cachedFiles = posts.map(({ id }) => new File(Paths.cache, id));
  for (const file of cachedFiles) file.create();
  jest.spyOn(Image, 'getCachePathAsync').mockImplementation(async (cacheKey) => {
    const index = posts.findIndex(
      ({ id }) => cacheKey === `http://127.0.0.1/media/${id}?size=medium`,
    );
    return cachedFiles[index]?.uri.replace('file://', '') ?? null;
  });
  const { api } = await renderFeed(posts);

  const changes = { removedPostIds: ['post-1'], posts: [{ ...posts[1], imagePath: '/media/new' }] };
  api.setRoute('GET /posts/recent', createPollResponse({ changes }));
  await returnToForeground();

  await waitFor(() => expect(cachedFiles.map((file) => file.exists)).toEqual([false, false, true]));
  expect(getTitles()).toEqual(['Post 2', 'Post 3']);
});

test('ignores the layout event of a row that the list no longer has', async () => {
  const returnToForeground = mockAppState();
  const { server } = await renderFeed(createPosts(3));
  let cell = screen.getByText('Post 3');
  while (cell.props.onLayout === undefined) cell = cell.parent;
  const { onLayout } = cell.props;

  server.posts.splice(1);
  await returnToForeground();
  await waitFor(() => expect(getTitles()).toEqual(['Post 1']));

  expect(() => onLayout({ nativeEvent: { layout: { width: 400, height: 120 } } })).not.toThrow();
});

test('shows a like that was committed although its request timed out', async () => {
  const { api, server } = await renderFeed([createPost(1)]);
  api.setRoute('PUT /posts/:id/like', (request) => {
    server.routes['PUT /posts/:id/like'](request);
    return 'timeout';
  });
  await pressElement(getRow('Post 1').getByLabelText('Like, 0 likes'));

  await waitFor(() => expect(api.getRequests('POST /posts/changes')).toHaveLength(2));
  expect(await getRow('Post 1').findByLabelText('Unlike, 1 like')).toBeOnTheScreen();
});

test('replaces a poll that has hung since before the app left the foreground', async () => {
  const returnToForeground = mockAppState();
  const { server } = await renderFeed(createPosts(2));
  const hangUntilAborted = ({ signal }) =>
    new Promise((_resolve, reject) => signal.addEventListener('abort', reject));
  jest.spyOn(apiClient.defaults, 'adapter').mockImplementationOnce(hangUntilAborted);
  await returnToForeground();

  server.posts.shift();
  await returnToForeground();
  await waitFor(() => expect(getTitles()).toEqual(['Post 2']));
});
