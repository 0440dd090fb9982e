import { screen } from '@testing-library/react-native';

import { usePostStore } from '../../store/posts/postState';
import { createPosts, pressElement, renderFeed } from '../feed/feedSupport';

test('a post that fails to render shows an error, and Retry reloads the lists', async () => {
  await renderFeed(createPosts(2));
  const consoleError = jest.spyOn(console, 'error').mockImplementation(() => {});

  usePostStore.setState(({ posts }) => ({
    posts: { ...posts, 'post-1': { ...posts['post-1'], body: null } },
  }));

  const retryButton = await screen.findByRole('button', { name: /Retry|Try again/ });
  expect(screen.queryByText('Post 2')).toBeNull();
  consoleError.mockRestore();
  await pressElement(retryButton);
  expect(await screen.findByText('Post 1')).toBeOnTheScreen();
});
