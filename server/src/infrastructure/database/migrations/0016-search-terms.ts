// Regular expression character ranges. Explicit ranges give the same terms in every locale.

/** Combining accents, Hebrew and Arabic vowel marks, tatweel, and invisible formatting characters. */
const IGNORED = String.raw`\u00ad\u0300-\u036f\u0591-\u05bd\u05c1\u05c2\u0640\u064b-\u065f\u200c-\u200f\u202a-\u202e\u2060-\u2069\ufe00-\ufe0f`;
/** Letters and digits of scripts that separate words with spaces, without their punctuation. */
const SPACED = String.raw`a-z0-9\u00df-\u02af\u0370-\u0588\u05d0-\u05f2\u0620-\u0669\u066e-\u06d3\u06d5-\u0963\u0966-\u0dff\u10a0-\u10ff\u1200-\u135f\u1369-\u167f\u1681-\u177f\u1810-\u1fff\u2c00-\u2dff\ua000-\uabff\U00010000-\U0001efff`;
/** Thai, Lao, Tibetan, Myanmar, Khmer, Japanese, Chinese and Korean, where words run together. */
const UNSPACED = String.raw`\u0e00-\u109f\u1780-\u17ff\u3005\u3041-\u30fa\u30fc-\u312f\u3400-\u9fff\uac00-\ud7a3\U00020000-\U0003ffff`;
/** A term by itself: a country's flag, an emoji with any tags (a region's flag), or an ampersand. */
const SYMBOL = String.raw`[\U0001f1e6-\U0001f1ff]{2}|[&\u2600-\u27bf\u2b00-\u2bff\U0001f000-\U0001faff][\U000e0020-\U000e007f]{0,8}`;

/** Final sigma; Persian and Urdu letter forms; Arabic-Indic, Persian and Devanagari digits. */
const VARIANT_CHARACTERS = 'ς\u06a9\u06cc\u0649\u0629\u06c1' + '٠١٢٣٤٥٦٧٨٩۰۱۲۳۴۵۶۷۸۹०१२३४५६७८९';
const BASE_CHARACTERS = 'σ\u0643\u064a\u064a\u0647\u0647' + '0123456789'.repeat(3);

export const searchTermsMigration = String.raw`
drop function create_search_queries, create_search_vector, split_search_terms;

-- One row: the text search dictionary that the stored vectors were built with.
create table search_settings (stemmer text not null);
insert into search_settings values ('english_stem');

-- Trademark signs are removed first, since they would decompose into letters of the preceding word.
create or replace function fold_search_text(content text) returns text
  language sql stable parallel safe
  return translate(lower(unaccent(normalize(
    regexp_replace(normalize(replace(content, '™', ' '), nfkd), '[${IGNORED}]', '', 'g'), nfc
  )) collate "und-x-icu"), '${VARIANT_CHARACTERS}', '${BASE_CHARACTERS}') collate "C";

-- Returns the folded words of a text, and a second row if it has a transliteration. Folding can
-- add spaces, so the boundaries of the original words are first marked with line breaks.
create function list_search_spellings(content text) returns setof text[]
  language plpgsql stable parallel safe rows 1 as $$
declare
  lines text := array_to_string(
    array_remove(string_to_array(translate(content, E'\t\n', '  '), ' '), ''), E'\n');
begin
  if octet_length(lines) = length(lines) then
    return next string_to_array(lower(lines collate "C"), E'\n');
    return;
  end if;
  return next string_to_array(fold_search_text(lines), E'\n');
  if lines ~ '[äöüøåÄÖÜØÅ]' then
    return next string_to_array(fold_search_text(
      regexp_replace(regexp_replace(lines, '[äöüøÄÖÜØ]', '\&e', 'g'), '[åÅ]', 'aa', 'g')), E'\n');
  end if;
end $$;

-- Splits a folded word at its punctuation. A part keeps a trailing + or #.
create function list_spaced_terms(word text) returns text[]
  language plpgsql immutable parallel safe as $$
begin
  return array(
    select truncate_search_term(part[1]) from regexp_matches(word, '[${SPACED}]+[+#]*', 'g') part);
end $$;

-- Returns the symbols of a folded word, and each character and adjacent pair of an unspaced script.
create function list_unspaced_terms(word text) returns text[]
  language plpgsql immutable parallel safe as $$
begin
  return array(
    select symbol[1] from regexp_matches(word, '${SYMBOL}', 'g') symbol
    union all
    select unnest(array[head, concat(head, successor)])
    from regexp_matches(word, '[${UNSPACED}]+', 'g') run,
      string_to_array(run[1], null) letters, unnest(letters, letters[2:]) pairs (head, successor));
end $$;

-- Adds a word's parts joined, in pairs and all together, and without + and #.
create function list_indexed_terms(word text) returns text[]
  language plpgsql immutable parallel safe as $$
declare
  parts text[] := list_spaced_terms(word);
begin
  return list_unspaced_terms(word) || array(
    select distinct truncate_search_term(term)
    from unnest(parts, parts[2:]) pairs (part, successor), unnest(array[
      part, rtrim(part, '+#'), concat(part, successor), (select array_to_string(parts, ''))]) term);
end $$;

-- A position is the number of a word in the text. Terms have weight A and their stems weight D.
-- The prefixes "x*" and "xy*" would each match too many terms to expand in a query.
create function create_search_vector(content text) returns tsvector
  language plpgsql stable parallel safe as $$
declare
  stemmer regdictionary := (select search_settings.stemmer from search_settings);
begin
  return (
    select coalesce(string_agg(
      term || ':' || number::text || 'A ' || left(term, 1) || '* ' || left(term, 2) || '* ' || coalesce(
        nullif(nullif((ts_lexize(stemmer, term))[1], term), '') || ':' || number::text, ''),
      ' '), '')::tsvector
    from list_search_spellings(content) words, unnest(words) with ordinality numbered (word, number),
      -- Most words are plain letters and digits, and need no regular expression.
      unnest(case
        when ltrim(rtrim(word, '.,:;!?'), 'etaoinsrhldcumfpgwybvkxjqz0123456789') = ''
        then array_remove(array[truncate_search_term(rtrim(word, '.,:;!?'))], '')
        else list_indexed_terms(word)
      end) term);
end $$;
`;
