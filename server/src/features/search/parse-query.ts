import type pg from 'pg';

import { prepareStatement } from '../../infrastructure/database/named-sql';
import {
  applyStems,
  listFormTexts,
  listQueryTerms,
  type Lexeme,
  type QueryTerm,
  type QueryWord,
  type TermForm,
} from './query-terms';

export interface ParsedQuery {
  /** A tsquery that requires every word as it was typed. Null if the text has no word. */
  exactQuery: string | null;
  /** A tsquery that requires some form of every word but the stop words. */
  looseQuery: string | null;
  /** `looseQuery` without a frequent prefix, which costs the index more than it narrows the result. */
  indexQuery: string | null;
  /** True if every word is frequent among the newest posts. */
  isFrequent: boolean;
  forms: TermForm[];
}

/** The vectors hold prefixes up to this length as lexemes. */
const MAX_STORED_PREFIX_LENGTH = 2;
const SAMPLE_SIZE = 20;
const MIN_FREQUENT_MATCH_COUNT = 2;

const selectSpellings = prepareStatement<{ text: string }, { words: QueryWord[] }>(
  'select-search-spellings',
  `select array(
    select json_build_object(
      'parts', list_spaced_terms(word), 'unspacedTerms', list_unspaced_terms(word))
    from unnest(spelling) word) as words
  from list_search_spellings($text) spelling`,
);

const selectStems = prepareStatement<{ texts: string[] }, Lexeme>(
  'select-search-stems',
  `with sample as materialized (select vector from post_search order by created_at desc limit ${SAMPLE_SIZE})
  select text, (ts_lexize((select stemmer::regdictionary from search_settings), text))[1] as stem,
    is_spelling_word(text) and (select true from search_words where word = text limit 1) is null
      as "isAbsent",
    (select count(*) >= ${MIN_FREQUENT_MATCH_COUNT} from sample
      where vector @@ (select (quote_literal(text) || ':*')::tsquery)) as "isFrequent"
  from unnest((select $texts::text[])) text`,
);

/** A term holds no quotation mark or backslash, so it needs no escaping. */
function formatForm(form: TermForm): string {
  if (form.type === 'pair') return `'${form.text}' <-> '${form.nextText}'`;
  if (form.type === 'lexeme') return `'${form.text}'`;
  return [...form.text].length > MAX_STORED_PREFIX_LENGTH ? `'${form.text}':*` : `'${form.text}*'`;
}

function formatQuery(
  spellings: QueryTerm[][],
  formatTerm: (term: QueryTerm) => string,
): string | null {
  const queries = spellings.map((terms) => terms.map(formatTerm).join(' & '));
  return queries.filter(Boolean).join(' | ') || null;
}

function formatLooseTerm({ forms }: QueryTerm): string {
  return `(${forms.map(formatForm).join(' | ')})`;
}

/** Splits and stems `text` with the functions that index the posts. */
export async function parseQuery(pool: pg.Pool, text: string): Promise<ParsedQuery> {
  const spellings = (await selectSpellings(pool, { text })).map((row) => listQueryTerms(row.words));
  const texts = spellings.flat().flatMap(({ forms }) => forms.flatMap(listFormTexts));
  const lexemes = new Map((await selectStems(pool, { texts })).map((row) => [row.text, row]));
  const stemmedSpellings = spellings.map((terms) => applyStems(terms, lexemes));
  const requiredTerms = stemmedSpellings.flat();
  const isFrequentTerm = ({ text }: QueryTerm): boolean => lexemes.get(text)?.isFrequent === true;
  const isIndexedTerm = (term: QueryTerm, _index: number, terms: QueryTerm[]): boolean =>
    terms.every(isFrequentTerm) || !isFrequentTerm(term) || term.forms[0]?.type !== 'prefix';
  return {
    exactQuery: formatQuery(spellings, (term) => `'${term.text}':A`),
    looseQuery: formatQuery(stemmedSpellings, formatLooseTerm),
    indexQuery: formatQuery(
      stemmedSpellings.map((terms) => terms.filter(isIndexedTerm)),
      formatLooseTerm,
    ),
    isFrequent: requiredTerms.every(isFrequentTerm),
    forms: requiredTerms.flatMap(({ forms }) => forms),
  };
}
