import { screen } from '@testing-library/react-native';

import { lightColors } from '../../theme/colors';
import { testUser } from '../support/apiStub';
import { pressControl, tabRole } from '../support/userActions';
import {
  createPost,
  createPosts,
  getRow,
  getTitles,
  mockAppState,
  pressElement,
  pullToRefresh,
  renderFeed,
} from './feedSupport';

const hasDot = (title) => getRow(title).queryByTestId('new-dot') !== null;
const queryDottedTab = (name) => screen.queryByRole(tabRole, { name: `${name}, new posts` });

test('offers the posts that arrived in the background, without moving the list', async () => {
  const returnToForeground = mockAppState();
  const { server } = await renderFeed(createPosts(2));
  server.posts[1].likeCount = 9;
  for (const number of [3, 4, 5]) server.publishPost(createPost(number));
  await returnToForeground();

  const newPostsButton = await screen.findByRole('button', { name: '3 new posts' });
  expect(getTitles()).toEqual(['Post 1', 'Post 2']);
  expect(getRow('Post 2').getByLabelText('Like, 9 likes')).toBeOnTheScreen();

  await pressElement(newPostsButton);
  expect(getTitles()).toEqual(['Post 5', 'Post 4', 'Post 3', 'Post 1', 'Post 2']);
  expect(screen.queryByRole('button', { name: /^\d+ new post/ })).toBeNull();
});

test('marks the rows and tabs of posts published since the last visit', async () => {
  const { server, restart } = await renderFeed(createPosts(1));
  expect(hasDot('Post 1')).toBe(false);
  server.publishPost(createPost(2, { category: 'extra' }));
  await restart();

  const extraTab = await screen.findByRole(tabRole, { name: 'Extra, new posts' });
  expect(['Post 2', 'Post 1'].map(hasDot)).toEqual([true, false]);
  expect(queryDottedTab('News')).toBeNull();

  await pressElement(extraTab);
  await pressElement(screen.getByRole(tabRole, { name: 'Home' }));
  expect(queryDottedTab('Extra')).toBeNull();
  expect(hasDot('Post 2')).toBe(true);

  await restart();
  await screen.findByText('Post 2');
  expect(hasDot('Post 2')).toBe(false);
});

test('continues the visit after a short absence, and starts another after ten minutes', async () => {
  const returnToForeground = mockAppState();
  const { server } = await renderFeed(createPosts(1));
  server.publishPost(createPost(2));
  await pullToRefresh();
  expect(hasDot('Post 2')).toBe(true);

  await returnToForeground(9 * 60_000);
  expect(hasDot('Post 2')).toBe(true);
  await returnToForeground(10 * 60_000);
  expect(hasDot('Post 2')).toBe(false);
});

test('dims the title of an opened post, also after a restart', async () => {
  const { restart } = await renderFeed(createPosts(2));
  await pressElement(screen.getByRole('button', { name: /^Post 1\./ }));
  await restart();
  await screen.findByText('Post 2');

  expect(screen.getByText('Post 1')).toHaveStyle({ color: lightColors.textTertiary });
  expect(screen.getByText('Post 2')).toHaveStyle({ color: lightColors.textPrimary });
});

test.each([
  ['Bookmarks', 'GET /me/bookmarks', { isBookmarked: true }],
  ['My Posts', 'GET /me/posts', { author: testUser }],
])('%s does not dim an opened post', async (screenName, route, fields) => {
  const posts = createPosts(1, fields);
  const { api } = await renderFeed(posts);
  api.setRoute(route, { body: { items: posts, nextCursor: null } });
  for (const name of [/^Post 1\./, 'Back', 'Profile', screenName]) await pressControl(name);

  expect(await screen.findByText('Post 1')).toHaveStyle({ color: lightColors.textPrimary });
});
