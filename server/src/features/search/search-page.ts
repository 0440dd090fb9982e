import type { Post, SearchPage, SearchQuery } from '@quadwire/contract';
import type pg from 'pg';

import type { ListPosition, PostList, PostPage } from '../feed/post-page';
import { correctSpelling } from './correct-spelling';
import { findMatchedWords } from './matched-words';
import { parseQuery } from './parse-query';
import { searchAuthors } from './search-authors';
import { searchPosts } from './search-posts';

type SearchList = PostList<Pick<SearchQuery, 'q' | 'category'>>;
type SearchFields = Pick<SearchPage, 'authors' | 'correctedQuery' | 'matchedWordIndexes'>;
type ResultPage = PostPage & { extraFields: SearchFields };
/** The cursor keeps the correction, so that every page of a scroll has the same query. */
type SearchPosition = ListPosition & Partial<Pick<SearchPage, 'correctedQuery'>>;

async function loadResults(
  pool: pg.Pool,
  { q, category, ...request }: Parameters<SearchList>[1],
  correctedQuery: string | null,
): Promise<ResultPage> {
  const query = await parseQuery(pool, correctedQuery ?? q);
  const page = await searchPosts(pool, { ...request, ...query, category: category ?? null });
  const posts: Post[] = JSON.parse(`[${page.itemsJson}]`);
  const postIds = posts.map(({ id }) => id);
  const lastPosition: SearchPosition | null = page.lastPosition && {
    ...page.lastPosition,
    correctedQuery,
  };
  const hasAuthors = request.after === null && category === undefined;
  const extraFields = {
    authors: hasAuthors ? await searchAuthors(pool, request.viewerId, query) : [],
    correctedQuery,
    matchedWordIndexes: await findMatchedWords(pool, postIds, query.forms),
  };
  return { ...page, lastPosition, extraFields };
}

function hasResults({ itemCount, extraFields }: ResultPage): boolean {
  return itemCount + extraFields.authors.length > 0;
}

/** Searches for `q`, and for a near spelling of it if nothing matches. */
export const loadSearchPage: SearchList = async (pool, request) => {
  const after: SearchPosition | null = request.after;
  const page = await loadResults(pool, request, after?.correctedQuery ?? null);
  if (after !== null || hasResults(page)) return page;

  const correctedQuery = await correctSpelling(pool, request.q);
  if (correctedQuery === null) return page;
  const correctedPage = await loadResults(pool, request, correctedQuery);
  return hasResults(correctedPage) ? correctedPage : page;
};
