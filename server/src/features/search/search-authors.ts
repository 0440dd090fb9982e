import type { Author } from '@quadwire/contract';
import type pg from 'pg';

import { prepareStatement } from '../../infrastructure/database/named-sql';
import { buildAuthorJsonSql, IS_LISTED_SQL } from '../posts/post-sql';
import type { ParsedQuery } from './parse-query';

const MAX_AUTHOR_COUNT = 10;
/** Bounds the work for a query, such as one letter, that matches thousands of names. */
const MAX_CANDIDATE_COUNT = 30;

function buildCandidatesSql(isMatchSql: string): string {
  return `(select id, name_vector from author_search
    where ${isMatchSql} and (
      select true from posts where posts.author_id = author_search.id and ${IS_LISTED_SQL} limit 1)
    limit (select ${MAX_CANDIDATE_COUNT}))`;
}

const IS_EXACT_SQL = 'name_vector @@ (select $exactQuery::tsquery)';
const IS_MATCH_SQL = 'name_vector @@ (select $looseQuery::tsquery)';
const IS_VERIFIED_SQL = 'id = any(array(select id from users where verified_at is not null))';

const selectAuthors = prepareStatement<ParsedQuery & { viewerId: string }, { author: Author }>(
  'search-authors',
  `select ${buildAuthorJsonSql('matches.id')} as author from (
    ${buildCandidatesSql(`${IS_VERIFIED_SQL} and (${IS_MATCH_SQL}) is true`)}
    union ${buildCandidatesSql(IS_EXACT_SQL)}
    union ${buildCandidatesSql(IS_MATCH_SQL)}
  ) matches, lateral (select * from users where users.id = matches.id limit 1) member
  order by verified_at is null, ${IS_EXACT_SQL} desc, length(display_name), member.created_at
  limit ${MAX_AUTHOR_COUNT}`,
);

/** Lists the matching members who have a post that the viewer can list, verified ones first. */
export async function searchAuthors(
  pool: pg.Pool,
  viewerId: string,
  query: ParsedQuery,
): Promise<Author[]> {
  return (await selectAuthors(pool, { ...query, viewerId })).map(({ author }) => author);
}
