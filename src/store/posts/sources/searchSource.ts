import type { PostCategory, SearchPage } from '@quadwire/contract';

import type { PostMatch } from '../../../utils/postExcerpt';
import { defineListSource } from '../listSource';

/** By post id. `version` is that of the post that matched. */
export type SearchMatches = Record<string, PostMatch & { version: number }>;

export interface SearchMetadata extends Pick<SearchPage, 'authors' | 'correctedQuery'> {
  matches: SearchMatches;
}

function collectMetadata(
  typedQuery: string,
  page: SearchPage,
  previous?: SearchMetadata,
): SearchMetadata {
  const { authors, correctedQuery } = previous ?? page;
  const query = correctedQuery ?? typedQuery;
  const matches = page.items.map(({ id, version }) => [
    id,
    { query, version, wordIndexes: page.matchedWordIndexes[id] ?? [] },
  ]);
  return {
    authors,
    correctedQuery,
    matches: { ...previous?.matches, ...Object.fromEntries(matches) },
  };
}

/** An empty `category` searches all of them. */
export const createSearchSource = defineListSource(
  'search',
  (query: string, category: PostCategory | '') => ({
    path: '/search',
    params: { q: query, category: category || undefined },
    includesPost: (post) => category === '' || post.category === category,
    order: 'ranked',
    reduceMetadata: (page: SearchPage, previous?: SearchMetadata) =>
      collectMetadata(query, page, previous),
  }),
);
