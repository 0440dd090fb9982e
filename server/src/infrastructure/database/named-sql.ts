import { sql, type RawBuilder } from 'kysely';
import type pg from 'pg';

/** Matches a named parameter such as `$viewerId`. */
const PARAMETER_PATTERN = /\$([a-z]\w*)/gi;

export type PreparedStatement<Values, Row> = (pool: pg.Pool, values: Values) => Promise<Row[]>;

/** Defines a statement with named parameters, which each connection parses once under `name`. */
export function prepareStatement<Values extends object, Row extends pg.QueryResultRow>(
  name: string,
  namedSql: string,
): PreparedStatement<Values, Row> {
  const parameterNames: (keyof Values)[] = [];
  const text = namedSql.replace(PARAMETER_PATTERN, (_match, parameterName: keyof Values) => {
    if (!parameterNames.includes(parameterName)) parameterNames.push(parameterName);
    return `$${parameterNames.indexOf(parameterName) + 1}`;
  });
  return async (pool, namedValues) => {
    const values = parameterNames.map((parameterName) => namedValues[parameterName]);
    return (await pool.query<Row>({ name, text, values })).rows;
  };
}

/** Converts SQL with named parameters to a Kysely expression that binds `values`. */
export function bindParameters<Result>(
  namedSql: string,
  values: Record<string, unknown>,
): RawBuilder<Result> {
  const parts = namedSql
    .split(PARAMETER_PATTERN)
    .map((part, index) => (index % 2 === 0 ? sql.raw(part) : sql.val(values[part])));
  return sql<Result>`${sql.join(parts, sql``)}`;
}
