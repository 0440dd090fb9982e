import type { PostCategory } from '@quadwire/contract';

import { defineListSource } from '../listSource';

/** An empty `category` searches all of them. */
export const createSearchSource = defineListSource(
  'search',
  (query: string, category: PostCategory | '') => ({
    path: '/search',
    params: { q: query, category: category || undefined },
    includesPost: (post) => category === '' || post.category === category,
    order: 'ranked',
  }),
);
