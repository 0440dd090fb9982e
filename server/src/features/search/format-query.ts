import {
  applyStems,
  listOptionalPrefixTerms,
  type Lexeme,
  type QueryTerm,
  type TermForm,
} from './query-terms';

export interface TextQueries {
  /** A tsquery that requires every word as it was typed. Null if the text has no word. */
  exactQuery: string | null;
  /** A tsquery that requires some form of every word but the stop words. */
  looseQuery: string | null;
  /** `looseQuery` without a frequent prefix, which costs the index more than it narrows the result. */
  indexQuery: string | null;
  forms: TermForm[];
}

/** The vectors hold prefixes up to this length as lexemes. */
const MAX_STORED_PREFIX_LENGTH = 2;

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

/** Formats queries that match any of `spellings`. `lexemes` has every text of every form. */
export function formatQueries(spellings: QueryTerm[][], lexemes: Map<string, Lexeme>): TextQueries {
  const stemmedSpellings = spellings.map((terms) => applyStems(terms, lexemes));
  const frequentTerms = stemmedSpellings
    .flatMap(listOptionalPrefixTerms)
    .filter(({ text }) => lexemes.get(text)?.isFrequent);
  return {
    exactQuery: formatQuery(spellings, (term) => `'${term.text}':A`),
    looseQuery: formatQuery(stemmedSpellings, formatLooseTerm),
    indexQuery: formatQuery(
      stemmedSpellings.map((terms) => terms.filter((term) => !frequentTerms.includes(term))),
      formatLooseTerm,
    ),
    forms: stemmedSpellings.flat().flatMap(({ forms }) => forms),
  };
}
