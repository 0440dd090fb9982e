import type { Author } from '@quadwire/contract';
import { expressionBuilder, sql, type RawBuilder } from 'kysely';
import { jsonBuildObject } from 'kysely/helpers/postgres';

import type { Tables } from '../database/connection';

/** Selects the `Author` whose id is in `userIdColumn`; null if that column is null. */
export function selectAuthorJson(userIdColumn: string): RawBuilder<Author> {
  const author = expressionBuilder<Tables>()
    .selectFrom('users')
    .where('users.id', '=', sql.ref<string>(userIdColumn))
    .select(({ ref }) =>
      jsonBuildObject({
        id: ref('users.id'),
        displayName: ref('displayName'),
        faculty: ref('faculty'),
      }).as('author'),
    );
  return sql`${author}`;
}
