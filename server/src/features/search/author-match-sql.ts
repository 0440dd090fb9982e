import { buildAuthorJsonSql, IS_LISTED_SQL } from '../posts/post-sql';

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

/** An array of the matching members with a post that the viewer can list, verified ones first. */
export const MATCHING_AUTHORS_SQL = `array(
  select ${buildAuthorJsonSql('matches.id')} from (
    ${buildCandidatesSql(`${IS_VERIFIED_SQL} and (${IS_MATCH_SQL}) is true`)}
    union ${buildCandidatesSql(IS_EXACT_SQL)}
    union ${buildCandidatesSql(IS_MATCH_SQL)}
  ) matches, lateral (select * from users where users.id = matches.id limit 1) member
  order by verified_at is null, ${IS_EXACT_SQL} desc, length(display_name), member.created_at
  limit ${MAX_AUTHOR_COUNT})`;
