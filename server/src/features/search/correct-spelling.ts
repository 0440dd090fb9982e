import type pg from 'pg';

import { prepareStatement } from '../../infrastructure/database/named-sql';

/** A shorter word is near too many others. */
const MIN_WORD_LENGTH = 4;
/** The newest posts in which the frequencies of a word's candidates are compared. */
const SAMPLE_SIZE = 100;

// search_words holds the words of visible posts only. The look-up in post_search also excludes a
// word that was assigned to a post while that post was being hidden.
const selectCorrections = prepareStatement<{ words: string[] }, { correction: string | null }>(
  'select-spelling-corrections',
  `select (
    select word from search_words
    where list_spelling_keys(word) && list_spelling_keys(term)
      and length(term) >= ${MIN_WORD_LENGTH} and is_spelling_word(term)
      and (select min(word) ^@ term from search_words where word >= term) is not true
      and (select true from post_search where id = post_id)
    order by left(word, 1) <> left(term, 1), (
      select count(*) from (select * from post_search order by created_at desc limit ${SAMPLE_SIZE}) sample
      where vector @@ (select quote_literal(word)::tsquery)
    ) desc, abs(length(word) - length(term)), word
    limit 1
  ) as correction
  from unnest((select $words::text[])) with ordinality typed (text, number),
    array_to_string(list_spaced_terms(fold_search_text(text)), '') term
  order by number`,
);

/** Replaces each word that starts no word of any post with a near one. Null if none is replaced. */
export async function correctSpelling(pool: pg.Pool, text: string): Promise<string | null> {
  const words = text.split(' ').filter(Boolean);
  const rows = await selectCorrections(pool, { words });
  if (rows.every(({ correction }) => correction === null)) return null;
  return rows.map(({ correction }, index) => correction ?? words[index]).join(' ');
}
