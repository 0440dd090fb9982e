import type { Author, BlockedMember, Page, PageQuery } from '@quadwire/contract';
import { sql } from 'kysely';

import type { Database } from '../../infrastructure/database/connection';
import { ApiError, createNotFoundError } from '../../infrastructure/http/api-error';
import { createCursorCodec, createPage } from '../../infrastructure/http/cursor';
import type { Services } from '../../infrastructure/services';
import { buildAuthorJsonSql } from '../posts/post-sql';
import { selectUser } from '../users/select-user';

type BlockPosition = [blockedAt: string, blockedId: string];

export async function blockMember(
  database: Database,
  blockerId: string,
  blockedId: string,
): Promise<void> {
  if (blockedId === blockerId) {
    throw new ApiError('own_account', `userId must name another member, got ${blockedId}`);
  }
  // Without a profile, an account is not visible to other members.
  await selectUser(database, blockedId)
    .where('displayName', 'is not', null)
    .executeTakeFirstOrThrow(() => createNotFoundError('member', blockedId));
  await database
    .insertInto('blocks')
    .values({ blockerId, blockedId })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

export async function unblockMember(
  database: Database,
  blockerId: string,
  blockedId: string,
): Promise<void> {
  await database
    .deleteFrom('blocks')
    .where('blockerId', '=', blockerId)
    .where('blockedId', '=', blockedId)
    .execute();
}

export async function listBlockedMembers(
  { config, database }: Services,
  blockerId: string,
  { cursor, limit }: PageQuery,
): Promise<Page<BlockedMember>> {
  const codec = createCursorCodec<BlockPosition>(config.authSecret, ['blocks', blockerId]);
  const position = codec.decodeCursor(cursor);
  let query = database
    .selectFrom('blocks')
    .select([sql.raw<Author>(buildAuthorJsonSql('blocked_id')).as('member'), 'createdAt'])
    .where('blockerId', '=', blockerId)
    // A deleted account stays blocked, and is listed again once it rejoins.
    .where(sql<boolean>`(select display_name is not null from users where id = blocked_id)`)
    .orderBy('createdAt', 'desc')
    .orderBy('blockedId', 'desc')
    .limit(limit + 1);
  if (position) {
    query = query.where(sql<boolean>`(created_at, blocked_id) < (${sql.join(position)})`);
  }
  const members = (await query.execute()).map(({ member, createdAt }) => ({
    ...member,
    blockedAt: createdAt.toISOString(),
  }));
  return createPage(members, limit, codec, ({ blockedAt, id }): BlockPosition => [blockedAt, id]);
}
