import { PAGE_IDS_SQL } from '../feed/post-page';
import type { TermForm } from './query-terms';

/** A lexeme of the query that a post holds, with its word numbers, from 1. */
type Occurrence = [lexeme: string, positions: number[]];
export type PostOccurrences = [postId: string, occurrences: Occurrence[]];

// Weight B marks the requested lexemes, so that only they are unnested. A prefix's lexemes are a
// range of the sorted vector, which ends before the prefix followed by the highest code point.
const MARKED_LEXEMES_SQL = `unnest(ts_filter(setweight(vector, 'B', (select $lexemes::text[]) || array(
  select unnest(terms[width_bucket(prefix, terms) : width_bucket(prefix || chr(1114111), terms)])
  from (select tsvector_to_array(vector) collate "C" as terms offset 0) sorted,
    unnest((select $prefixes::text[])) prefix)), '{b}'))`;

/** An array of the page's `PostOccurrences`. */
export const OCCURRENCES_SQL = `array(
  select json_build_array(id, array(select json_build_array(lexeme, positions) from ${MARKED_LEXEMES_SQL}))
  from post_search where id = any(${PAGE_IDS_SQL}::uuid[]))`;

function listFormPositions(form: TermForm, occurrences: Occurrence[]): number[] {
  const listPositions = (text: string): number[] =>
    occurrences
      .filter(([lexeme]) => (form.type === 'prefix' ? lexeme.startsWith(text) : lexeme === text))
      .flatMap(([, positions]) => positions);
  if (form.type !== 'pair') return listPositions(form.text);
  const nextPositions = listPositions(form.nextText);
  return listPositions(form.text).flatMap((position) =>
    nextPositions.includes(position + 1) ? [position, position + 1] : [],
  );
}

/** Returns the contract's `SearchPage.matchedWordIndexes`. */
export function findMatchedWords(
  pageOccurrences: PostOccurrences[],
  forms: TermForm[],
): Record<string, number[]> {
  return Object.fromEntries(
    pageOccurrences.map(([postId, occurrences]) => {
      const positions = new Set(forms.flatMap((form) => listFormPositions(form, occurrences)));
      return [postId, [...positions].map((position) => position - 1).sort((a, b) => a - b)];
    }),
  );
}
