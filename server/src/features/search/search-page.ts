import {
  POST_CATEGORIES,
  type Author,
  type PostCategory,
  type SearchPage,
  type SearchQuery,
} from '@quadwire/contract';
import type pg from 'pg';

import {
  preparePostList,
  type ListPosition,
  type PostList,
  type PostPage,
} from '../feed/post-page';
import { MATCHING_AUTHORS_SQL } from './author-match-sql';
import type { TextQueries } from './format-query';
import { findMatchedWords, OCCURRENCES_SQL, type PostOccurrences } from './matched-words';
import { parseQuery } from './parse-query';
import { buildMatchPositionsSql } from './post-match-sql';
import { listFormTexts } from './query-terms';

type SearchList = PostList<Pick<SearchQuery, 'q' | 'category'>>;
type SearchFields = Pick<SearchPage, 'authors' | 'correctedQuery' | 'matchedWordIndexes'>;
type ResultPage = PostPage & { extraFields: SearchFields };
/** The cursor keeps the correction, so that every page of a scroll has the same query. */
type SearchPosition = ListPosition & Partial<Pick<SearchPage, 'correctedQuery'>>;

interface MatchDetails {
  authors: Author[] | null;
  occurrences: PostOccurrences[];
}

type MatchList = PostList<TextQueries & Record<'lexemes' | 'prefixes', string[]>>;

/** Authors are listed on the first page of a search in all categories. */
function prepareMatchList(category: PostCategory | undefined): MatchList {
  const authorsSql = category
    ? 'null'
    : `case when (select $afterId::uuid is null) then ${MATCHING_AUTHORS_SQL} end`;
  return preparePostList(
    `search-${category ?? 'all'}-posts`,
    buildMatchPositionsSql(category),
    `json_build_object('authors', ${authorsSql}, 'occurrences', ${OCCURRENCES_SQL})`,
  );
}

const matchLists = new Map(
  [undefined, ...POST_CATEGORIES].map((category) => [category, prepareMatchList(category)]),
);

async function loadResults(
  pool: pg.Pool,
  { category, ...request }: Parameters<SearchList>[1],
  queries: TextQueries,
  correctedQuery: string | null,
): Promise<ResultPage> {
  const listMatches = matchLists.get(category)!;
  const page = await listMatches(pool, {
    ...request,
    ...queries,
    lexemes: queries.forms.flatMap(listFormTexts),
    prefixes: queries.forms.flatMap((form) => (form.type === 'prefix' ? form.text : [])),
  });
  const { authors, occurrences } = page.extraFields as MatchDetails;
  const lastPosition: SearchPosition | null = page.lastPosition && {
    ...page.lastPosition,
    correctedQuery,
  };
  const extraFields = {
    authors: authors ?? [],
    correctedQuery,
    matchedWordIndexes: findMatchedWords(occurrences, queries.forms),
  };
  return { ...page, lastPosition, extraFields };
}

function hasResults({ itemCount, extraFields }: ResultPage): boolean {
  return itemCount + extraFields.authors.length > 0;
}

/** Searches for `q`, and for a near spelling of it if nothing matches. */
export const loadSearchPage: SearchList = async (pool, request) => {
  const after: SearchPosition | null = request.after;
  const correctedQuery = after?.correctedQuery ?? null;
  const { queries, correction } = await parseQuery(pool, correctedQuery ?? request.q);
  const page = await loadResults(pool, request, queries, correctedQuery);
  if (after !== null || hasResults(page) || correction === null) return page;

  const correctedPage = await loadResults(pool, request, correction.queries, correction.text);
  return hasResults(correctedPage) ? correctedPage : page;
};
