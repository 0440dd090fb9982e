import { sql } from 'kysely';

import { IS_MEMBER_SQL } from '../features/users/user-sql';
import type { Services } from '../infrastructure/services';

/** Returns one `name: count` line for each figure. It reads only what other features store. */
export async function describeStats({ database }: Services): Promise<string> {
  const { rows } = await sql<{ name: string; count: string }>`
    with members as (select id from users where ${sql.raw(IS_MEMBER_SQL)}),
    -- Signing out deletes the session, so a member's likes and posts count too.
    active_members as (
      select user_id from sessions where last_used_at > now() - interval '7 days'
      union select user_id from likes where created_at > now() - interval '7 days'
      union select author_id from posts where created_at > now() - interval '7 days'
    )
    select * from (values
      ('members', (select count(*) from members)),
      ('weekly active members', (select count(*) from members join active_members on user_id = id)),
      ('posts', (select count(*) from posts where status = 'visible')),
      ('imported posts',
        (select count(*) from posts join sources using (author_id) where status = 'visible')),
      ('likes', (select count(*) from likes)),
      ('open reports', (select coalesce(sum(report_count), 0) from posts where status <> 'deleted'))
    ) figures (name, count)`.execute(database);
  return rows.map(({ name, count }) => `${name}: ${count}`).join('\n');
}
