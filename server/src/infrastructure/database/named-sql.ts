import { CompiledQuery, Kysely, sql, type RawBuilder } from 'kysely';
import type pg from 'pg';

import type { Database } from './connection';

/** Matches a named parameter such as `$viewerId`. */
const PARAMETER_PATTERN = /\$([a-z]\w*)/gi;

/** The pool, or a Kysely transaction, which parses the statement on every call. */
export type Executor = pg.Pool | Database;

export type PreparedStatement<Values, Row> = (executor: Executor, values: Values) => Promise<Row[]>;

/** Throws for an absent name, which pg would bind as null. */
function getParameterValue(values: object, parameterName: string): unknown {
  if (!Object.hasOwn(values, parameterName)) {
    const valueNames = Object.keys(values).join(', ');
    throw new Error(`values must have the SQL parameter "${parameterName}", got: ${valueNames}`);
  }
  return Reflect.get(values, parameterName);
}

/** Defines a statement with named parameters, which each connection parses once under `name`. */
export function prepareStatement<Values extends object, Row extends pg.QueryResultRow>(
  name: string,
  namedSql: string,
): PreparedStatement<Values, Row> {
  const parameterNames: string[] = [];
  const text = namedSql.replace(PARAMETER_PATTERN, (_match, parameterName: string) => {
    if (!parameterNames.includes(parameterName)) parameterNames.push(parameterName);
    return `$${parameterNames.indexOf(parameterName) + 1}`;
  });
  return async (executor, namedValues) => {
    const values = parameterNames.map((parameter) => getParameterValue(namedValues, parameter));
    const { rows } = await (executor instanceof Kysely
      ? executor.executeQuery<Row>(CompiledQuery.raw(text, values))
      : executor.query<Row>({ name, text, values }));
    return rows;
  };
}

/** Converts SQL with named parameters to a Kysely expression that binds `values`. */
export function bindParameters<Result>(
  namedSql: string,
  values: Record<string, unknown>,
): RawBuilder<Result> {
  const parts = namedSql
    .split(PARAMETER_PATTERN)
    .map((part, index) =>
      index % 2 === 0 ? sql.raw(part) : sql.val(getParameterValue(values, part)),
    );
  return sql<Result>`${sql.join(parts, sql``)}`;
}
