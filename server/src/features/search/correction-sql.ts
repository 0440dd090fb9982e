/** A shorter word is near too many others. */
const MIN_WORD_LENGTH = 4;
/** The newest posts in which the frequencies of a word's candidates are compared. */
const SAMPLE_SIZE = 100;

// search_words holds the words of visible posts only. The look-up in post_search also excludes a
// word that was assigned to a post while that post was being hidden.

/** A near spelling of the column `term`. Null if there is none, or if `term` starts a post's word. */
export const CORRECTION_SQL = `(
  select word from search_words
  where list_spelling_keys(word) && (select list_spelling_keys(term))
    and length(term) >= ${MIN_WORD_LENGTH} and is_spelling_word(term)
    and (select min(word) ^@ term from search_words where word >= term) is not true
    and (select true from post_search where id = post_id)
  order by left(word, 1) <> left(term, 1), (
    select count(*) from (select * from post_search order by created_at desc limit ${SAMPLE_SIZE}) sample
    where vector @@ (select quote_literal(word)::tsquery)
  ) desc, abs(length(word) - length(term)), word
  limit 1)`;
