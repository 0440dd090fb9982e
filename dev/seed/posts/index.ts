import type { PostCategory } from '@quadwire/contract';

import type { SeedPost } from '../seed-post';
import { CURRENT_EVENT_POSTS } from './current-events';
import { EXTRA_POSTS } from './extra';
import { MODERATED_POSTS } from './moderated';
import { NEWS_POSTS } from './news';
import { PAST_EVENT_POSTS } from './past-events';

export type CategorizedPost = SeedPost & { category: PostCategory };

function setCategory(category: PostCategory, posts: SeedPost[]): CategorizedPost[] {
  return posts.map((post) => ({ ...post, category }));
}

export const SEED_POSTS = [
  ...setCategory('news', NEWS_POSTS),
  ...setCategory('event', [...CURRENT_EVENT_POSTS, ...PAST_EVENT_POSTS]),
  ...setCategory('extra', [...EXTRA_POSTS, ...MODERATED_POSTS]),
];
