import type { Author, SearchPage, SearchQuery } from '@quadwire/contract';
import type pg from 'pg';

import {
  preparePostList,
  type ListPosition,
  type PostList,
  type PostPage,
} from '../feed/post-page';
import { MATCHING_AUTHORS_SQL } from './author-match-sql';
import { correctSpelling } from './correct-spelling';
import { findMatchedWords, OCCURRENCES_SQL, type PostOccurrences } from './matched-words';
import { parseQuery, type ParsedQuery } from './parse-query';
import { MATCH_POSITIONS_SQL } from './post-match-sql';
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

const listMatches = preparePostList<
  ParsedQuery & Pick<SearchQuery, 'category'> & Record<'lexemes' | 'prefixes', string[]>
>(
  'search-posts',
  MATCH_POSITIONS_SQL,
  `json_build_object(
    'authors', case when (select $afterId::uuid is null and $category::text is null)
      then ${MATCHING_AUTHORS_SQL} end,
    'occurrences', ${OCCURRENCES_SQL})`,
);

async function loadResults(
  pool: pg.Pool,
  { q, category, ...request }: Parameters<SearchList>[1],
  correctedQuery: string | null,
): Promise<ResultPage> {
  const query = await parseQuery(pool, correctedQuery ?? q);
  const page = await listMatches(pool, {
    ...request,
    ...query,
    category,
    lexemes: query.forms.flatMap(listFormTexts),
    prefixes: query.forms.flatMap((form) => (form.type === 'prefix' ? form.text : [])),
  });
  const { authors, occurrences } = page.extraFields as MatchDetails;
  const lastPosition: SearchPosition | null = page.lastPosition && {
    ...page.lastPosition,
    correctedQuery,
  };
  const extraFields = {
    authors: authors ?? [],
    correctedQuery,
    matchedWordIndexes: findMatchedWords(occurrences, query.forms),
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
