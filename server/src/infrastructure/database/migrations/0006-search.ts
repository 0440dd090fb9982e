// Regular expression character ranges. Explicit ranges give the same terms in every locale.

/** Combining accents, Hebrew and Arabic vowel marks, and invisible formatting characters. */
const IGNORED = String.raw`\u00ad\u0300-\u036f\u0591-\u05bd\u05c1\u05c2\u064b-\u065f\u200c-\u200f\ufe00-\ufe0f`;
/** Letters and digits of scripts that separate words with spaces, without their punctuation. */
const SPACED = String.raw`a-z0-9\u00df-\u02af\u0370-\u0588\u05d0-\u05f2\u0620-\u06d3\u06d5-\u0963\u0966-\u0dff\u10a0-\u10ff\u1200-\u135f\u1369-\u177f\u1800-\u1fff\u2c00-\u2dff\ua000-\uabff\U00010000-\U0001efff`;
/** Thai, Lao, Tibetan, Myanmar, Khmer, Japanese, Chinese and Korean, where words run together. */
const UNSPACED = String.raw`\u0e00-\u109f\u1780-\u17ff\u3005\u3041-\u30fa\u30fc-\u312f\u3400-\u9fff\uac00-\ud7a3\U00020000-\U0003ffff`;
/** Characters that are a term by themselves: the ampersand and emoji. */
const SYMBOLS = String.raw`&\u2600-\u27bf\u2b00-\u2bff\U0001f000-\U0001faff`;

export const searchMigration = String.raw`
-- A trusted extension, which the database's owner may create.
create extension if not exists unaccent;

-- Trademark signs are removed first, since they would decompose into letters of the preceding word.
create function fold_search_text(content text) returns text
  language sql stable parallel safe
  return replace(lower(unaccent(normalize(
    regexp_replace(normalize(replace(content, '™', ' '), nfkd), '[${IGNORED}]', '', 'g'), nfc
  )) collate "und-x-icu"), 'ς', 'σ');

-- Splits folded text into words, which keep a trailing + or #, and symbols. Unspaced scripts give
-- each character and each adjacent pair.
create function split_search_terms(content text) returns text[]
  language plpgsql immutable parallel safe as $$
begin
  return array_remove(string_to_array(regexp_replace(content,
    '([+#]+)|[^ ${SPACED}]', '\1 ', 'g'), ' '), '')
    || array(
      select unnest(array[head, concat(head, successor)])
      from regexp_matches(content, '[${UNSPACED}]+|[${SYMBOLS}]', 'g') run,
        string_to_array(run[1], null) letters, unnest(letters, letters[2:]) pairs (head, successor));
end $$;

-- A lexeme holds at most 2 KB.
create function truncate_search_term(term text) returns text
  language sql immutable parallel safe return left(term, 120);

-- Adds the terms without punctuation, so that "lgbtq" finds "LGBTQ+" and "womens" finds "women's",
-- and the prefixes "x*" and "xy*", which would each match too many terms to expand in a query.
create function create_search_vector(content text) returns tsvector
  language plpgsql stable parallel safe as $$
declare
  folded text := fold_search_text(content);
  terms text[] := split_search_terms(folded);
begin
  if folded ~ '[+#'']' then
    terms := terms || split_search_terms(translate(folded, '+#''', '  '));
  end if;
  return array_to_tsvector(array(
    select unnest(array[truncate_search_term(term), left(term, 1) || '*', left(term, 2) || '*'])
    from unnest(terms) term));
end $$;

-- "query" requires every term, and a word that ends the text as a prefix; it is null if there is no
-- term. "prefix_query" is that prefix alone, and "coarse_query" shortens it to two characters.
create function create_search_queries(
  content text, out query tsquery, out prefix_query tsquery, out coarse_query tsquery
) language plpgsql stable parallel safe as $$
declare
  folded text := fold_search_text(content);
  prefix text := substring(folded from '[${SPACED}]+$');
  words text := (
    select string_agg(quote_literal(truncate_search_term(term)), ' & ')
    from unnest(split_search_terms(left(folded, length(folded) - coalesce(length(prefix), 0)))) term);
  coarse_prefix text := quote_literal(left(prefix, 2) || '*');
begin
  prefix_query := case
    when length(prefix) > 2 then quote_literal(truncate_search_term(prefix)) || ':*'
    else coarse_prefix
  end;
  query := nullif(concat_ws(' & ', words, prefix_query), '');
  coarse_query := nullif(concat_ws(' & ', words, coarse_prefix), '');
end $$;

-- Apart from posts, so that a like does not copy the vectors. The columns that lists filter by
-- have the same names as in posts.
create table post_search (
  id uuid primary key references posts on delete cascade,
  author_id uuid not null,
  created_at timestamptz(3) not null,
  status text not null,
  category text not null,
  title_vector tsvector not null,
  full_vector tsvector not null
) with (toast_tuple_target = 8160);
create index post_search_by_time on post_search (created_at, id);
-- Without fastupdate, a search has no list of pending entries to scan.
create index post_search_by_title on post_search using gin (title_vector) with (fastupdate = off);
create index post_search_by_text on post_search using gin (full_vector) with (fastupdate = off);

create function update_post_search() returns trigger language plpgsql as $$
begin
  delete from post_search where id = new.id;
  insert into post_search values (
    new.id, new.author_id, new.created_at, new.status, new.category,
    create_search_vector(new.title),
    create_search_vector(concat_ws(' ', new.title, new.body, new.event_location)));
  return null;
end $$;
create trigger posts_search
  after insert or update of title, body, event_location, category, status, created_at on posts
  for each row execute function update_post_search();
`;
