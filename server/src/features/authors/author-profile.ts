import type { AuthorProfile } from '@quadwire/contract';

import { prepareStatement } from '../../infrastructure/database/named-sql';
import { createNotFoundError } from '../../infrastructure/http/api-error';
import type { Services } from '../../infrastructure/services';
import { buildAuthorJsonSql } from '../posts/post-sql';

const selectProfile = prepareStatement<
  { memberId: string; timeZone: string },
  { profile: AuthorProfile }
>(
  'select-author-profile',
  `select ${buildAuthorJsonSql('member.id')}::jsonb || jsonb_build_object(
    'joinedMonth', to_char(created_at at time zone $timeZone, 'YYYY-MM'),
    'postCount', (select count(*) from posts where author_id = member.id and status = 'visible')
  ) as profile
  from users member where id = $memberId and display_name is not null`,
);

/** Throws `not_found` unless the member has completed profile setup. */
export async function getAuthorProfile(
  { config, pool }: Services,
  memberId: string,
): Promise<AuthorProfile> {
  const [row] = await selectProfile(pool, {
    memberId,
    timeZone: config.communityTimeZone ?? 'UTC',
  });
  if (row === undefined) throw createNotFoundError('member', memberId);
  return row.profile;
}
