import { GUESS_WINDOW_DAYS } from '@quadwire/contract';
import { sql } from 'kysely';

import type { Config } from '../../infrastructure/config';
import type { Database } from '../../infrastructure/database/connection';
import type { SignInClient } from './sign-in-client';
import { buildScopeSql, type Scope } from './sign-in-limits';

// A wrong guess counts once for each valid code that it is compared with, so that each count is
// one chance in a million. docs/sign-in.md derives the chance of a year's attack from that.

type Rule = [scope: Scope, maxCount: number, windowDays: number];

/** True if no limit would be exceeded by a wrong guess at `codeCount` valid codes. */
export async function isGuessAllowed(
  database: Database,
  config: Config,
  client: SignInClient,
  codeCount: number,
): Promise<boolean> {
  const rules: Rule[] = [
    ['address', 10, 1],
    ['network', config.maxWrongGuessesPerIp, GUESS_WINDOW_DAYS],
    ['total', config.maxWrongGuessesTotal, GUESS_WINDOW_DAYS],
  ];
  const conditions = rules.map(
    ([scope, maxCount, windowDays]) => sql`
      coalesce(sum(code_count) filter (
        where ${buildScopeSql(client, scope)}
          and created_at > (select now() - make_interval(days => ${windowDays}))
      ), 0) <= ${maxCount - codeCount}`,
  );
  const { isAllowed } = await database
    .selectFrom('signInGuesses')
    .select(sql<boolean>`${sql.join(conditions, sql` and `)}`.as('isAllowed'))
    .executeTakeFirstOrThrow();
  return isAllowed;
}

export async function recordWrongGuess(
  database: Database,
  { emailHash, networkHash, clientHash }: SignInClient,
  codeCount: number,
): Promise<void> {
  await database
    .insertInto('signInGuesses')
    .values({ emailHash, networkHash, clientHash, codeCount })
    .execute();
}

/** Removes the typing errors of a client that has signed in. Others' guesses stay counted. */
export async function deleteOwnGuesses(database: Database, client: SignInClient): Promise<void> {
  await database
    .deleteFrom('signInGuesses')
    .where('emailHash', '=', client.emailHash)
    .where('clientHash', '=', client.clientHash)
    .execute();
}
