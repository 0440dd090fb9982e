import { SIGN_IN_CODE_RESEND_SECONDS } from '@quadwire/contract';
import { sql, type RawBuilder } from 'kysely';

import type { Config } from '../../infrastructure/config';
import type { Database } from '../../infrastructure/database/connection';
import { createRateLimitError } from '../../infrastructure/rate-limits/rate-limit';
import type { SignInClient } from './sign-in-client';
import { buildScopeSql, type Scope } from './sign-in-limits';

const HOUR_SECONDS = 3600;

type Rule = [scope: Scope, maxCount: number, windowSeconds: number, message: string];

function listRules({ maxCodeRequestsPerIp, maxCodeRequestsTotal }: Config): Rule[] {
  return [
    ['address', 1, SIGN_IN_CODE_RESEND_SECONDS, 'We just sent a code to this address.'],
    ['address', 5, HOUR_SECONDS, 'We sent several codes to this address. The newest still works.'],
    ['network', maxCodeRequestsPerIp, HOUR_SECONDS / 6, 'Too many sign-ins from your network.'],
    ['total', maxCodeRequestsTotal, HOUR_SECONDS, 'Too many people are signing in right now.'],
  ];
}

/** Returns an expression for the seconds until `rule` admits a request; 0 or less if it does. */
function buildDelaySql(client: SignInClient, rule: Rule): RawBuilder<number> {
  const [scope, maxCount, windowSeconds] = rule;
  const countedRows = sql`sign_in_codes where is_counted and ${buildScopeSql(client, scope)}`;
  const windowEnd = sql`created_at + make_interval(secs => ${windowSeconds})`;
  // An address is limited only while its mailbox holds a valid code.
  const retryTime =
    scope === 'address'
      ? sql`least(${windowEnd}, (select max(expires_at) from ${countedRows}))`
      : windowEnd;
  return sql`coalesce((
    select ceil(extract(epoch from ${retryTime} - statement_timestamp()))::integer
    from (
      select created_at from ${countedRows}
        and created_at > now() - make_interval(secs => ${windowSeconds})
      order by created_at desc offset ${maxCount - 1} limit 1
    ) oldest
  ), 0)`;
}

/** Throws `rate_limited` with the longest delay if `client` may not request a code. */
export async function assertCodeRequestAllowed(
  database: Database,
  config: Config,
  client: SignInClient,
): Promise<void> {
  const rules = listRules(config);
  const { rows } = await sql<{ delays: number[] }>`
    select array[${sql.join(rules.map((rule) => buildDelaySql(client, rule)))}] as delays
  `.execute(database);
  const { delays } = rows[0]!;
  const maxDelay = Math.max(...delays);
  if (maxDelay <= 0) return;
  const [, , , message] = rules[delays.indexOf(maxDelay)]!;
  throw createRateLimitError({ message, contactEmail: config.contactEmail }, maxDelay);
}
