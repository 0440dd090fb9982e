import { defaultSavedLength, defineListSource } from '../listSource';
import { compareNewestFirst } from '../postOrders';

export const myPostsSource = defineListSource('mine', () => ({
  path: '/me/posts',
  includesPost: (post, { viewerId }) => post.author.id === viewerId,
  includesUnlistedPosts: true,
  order: compareNewestFirst,
}))();

export const bookmarksSource = defineListSource('bookmarks', () => ({
  path: '/me/bookmarks',
  includesPost: (post) => post.isBookmarked,
  order: 'lastAdded',
  preloadLength: defaultSavedLength,
}))();
