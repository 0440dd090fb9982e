import type pg from 'pg';

import { prepareStatement } from '../../infrastructure/database/named-sql';
import { listFormTexts, type TermForm } from './query-terms';

interface Occurrence {
  postId: string;
  lexeme: string;
  /** Word numbers, from 1. */
  positions: number[];
}

// Weight B marks the requested lexemes, so that only they are unnested. A prefix's lexemes are a
// range of the sorted vector, which ends before the prefix followed by the highest code point.
const selectOccurrences = prepareStatement<
  Record<'postIds' | 'lexemes' | 'prefixes', string[]>,
  Occurrence
>(
  'select-search-occurrences',
  `select id as "postId", lexeme, positions
  from post_search, unnest(ts_filter(setweight(vector, 'B', (select $lexemes::text[]) || array(
    select unnest(terms[width_bucket(prefix, terms) : width_bucket(prefix || chr(1114111), terms)])
    from (select tsvector_to_array(vector) collate "C" as terms offset 0) sorted,
      unnest((select $prefixes::text[])) prefix)), '{b}'))
  where id = any((select $postIds::uuid[])::uuid[])`,
);

function listFormPositions(form: TermForm, occurrences: Occurrence[]): number[] {
  const listPositions = (text: string): number[] =>
    occurrences
      .filter(({ lexeme }) => (form.type === 'prefix' ? lexeme.startsWith(text) : lexeme === text))
      .flatMap(({ positions }) => positions);
  if (form.type !== 'pair') return listPositions(form.text);
  const nextPositions = listPositions(form.nextText);
  return listPositions(form.text).flatMap((position) =>
    nextPositions.includes(position + 1) ? [position, position + 1] : [],
  );
}

/** Returns the contract's `SearchPage.matchedWordIndexes`. */
export async function findMatchedWords(
  pool: pg.Pool,
  postIds: string[],
  forms: TermForm[],
): Promise<Record<string, number[]>> {
  if (postIds.length === 0) return {};
  const occurrences = await selectOccurrences(pool, {
    postIds,
    lexemes: forms.flatMap(listFormTexts),
    prefixes: forms.flatMap((form) => (form.type === 'prefix' ? form.text : [])),
  });
  return Object.fromEntries(
    postIds.map((postId) => {
      const postOccurrences = occurrences.filter((occurrence) => occurrence.postId === postId);
      const positions = new Set(forms.flatMap((form) => listFormPositions(form, postOccurrences)));
      return [postId, [...positions].map((position) => position - 1).sort((a, b) => a - b)];
    }),
  );
}
