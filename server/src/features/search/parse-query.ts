import type pg from 'pg';

import { prepareStatement } from '../../infrastructure/database/named-sql';
import { CORRECTION_SQL } from './correction-sql';
import { formatQueries, type TextQueries } from './format-query';
import {
  listFormTexts,
  listOptionalPrefixTerms,
  listQueryTerms,
  type Lexeme,
  type QueryWord,
} from './query-terms';

interface CheckedWord extends QueryWord {
  correction: string | null;
}

interface ParsedQuery {
  queries: TextQueries;
  /** The text with each unknown word replaced by a near one. Null if no word was replaced. */
  correction: { text: string; queries: TextQueries } | null;
}

const SAMPLE_SIZE = 20;
const MIN_FREQUENT_MATCH_COUNT = 2;

/** The first row is the text as typed, and a second one is its transliteration. */
const selectSpellings = prepareStatement<{ text: string }, { words: CheckedWord[] }>(
  'select-search-spellings',
  `select array(
    select json_build_object(
      'parts', parts, 'unspacedTerms', list_unspaced_terms(text), 'correction', ${CORRECTION_SQL})
    from unnest(spelling) text, list_spaced_terms(text) parts, array_to_string(parts, '') term) as words
  from list_search_spellings((select $text::text)) spelling`,
);

// Ids are random, so the posts with the lowest ones are a sample of all posts.
const selectStems = prepareStatement<Record<'texts' | 'prefixes', string[]>, Lexeme>(
  'select-search-stems',
  `select text, (ts_lexize((select stemmer::regdictionary from search_settings), text))[1] as stem,
    is_spelling_word(text) and (select true from search_words where word = text limit 1) is null
      as "isAbsent",
    text = any((select $prefixes::text[])::text[]) and (
      select count(*) >= ${MIN_FREQUENT_MATCH_COUNT}
      from (select vector from post_search order by id limit ${SAMPLE_SIZE}) sample
      where vector @@ (select (quote_literal(text) || ':*')::tsquery)) as "isFrequent"
  from unnest((select $texts::text[])) text`,
);

function applyCorrections(words: QueryWord[], typedWords: CheckedWord[]): QueryWord[] {
  return typedWords.map(({ correction }, index) =>
    correction === null ? words[index]! : { parts: [correction], unspacedTerms: [] },
  );
}

/** Splits, corrects and stems `text` with the functions that index the posts. */
export async function parseQuery(pool: pg.Pool, text: string): Promise<ParsedQuery> {
  const spellings = (await selectSpellings(pool, { text })).map(({ words }) => words);
  const typedWords = spellings[0]!;
  const hasCorrection = typedWords.some(({ correction }) => correction !== null);
  const termLists = spellings.map(listQueryTerms);
  const correctedTermLists = hasCorrection
    ? spellings.map((words) => listQueryTerms(applyCorrections(words, typedWords)))
    : [];

  const allTermLists = [...termLists, ...correctedTermLists];
  const rows = await selectStems(pool, {
    texts: [...new Set(allTermLists.flat().flatMap(({ forms }) => forms.flatMap(listFormTexts)))],
    prefixes: allTermLists.flatMap(listOptionalPrefixTerms).map((term) => term.text),
  });
  const lexemes = new Map(rows.map((row) => [row.text, row]));
  const correctedText = text
    .split(/ +/)
    .map((word, index) => typedWords[index]?.correction ?? word)
    .join(' ');
  return {
    queries: formatQueries(termLists, lexemes),
    correction: hasCorrection
      ? { text: correctedText, queries: formatQueries(correctedTermLists, lexemes) }
      : null,
  };
}
