// A tombstone is a row of `users` with a new id, no profile, and the keyed hash of a deleted
// account's address as its `email`. It holds what rejoining must not reset, and becomes the new
// account if that address signs in again.

import { DELETED_ACCOUNT_RETENTION_DAYS } from '@quadwire/contract';
import { sql } from 'kysely';

import type { Config } from '../../infrastructure/config';
import type { Database } from '../../infrastructure/database/connection';
import { hashEmail } from '../../infrastructure/identity/keyed-hash';
import type { Job } from '../../infrastructure/services';
import { ERASED_REPORT_TEXT } from '../moderation/close-reports';
import { getActiveSuspension, type UserRow } from '../users/user-json';
import { isPostRowRemovable } from './delete-content';

const isExpiredTombstone = sql<boolean>`
  deleted_at is not null and coalesce(suspended_until <= now(), true) and (
    deleted_at < now() - make_interval(days => ${DELETED_ACCOUNT_RETENTION_DAYS})
    or not exists (select from blocks where blocked_id = users.id)
      and not exists (select from reports where reporter_id = users.id)
      and not exists (select from posts where author_id = users.id))`;

/** Withdraws the member's open reports. Each of their reports still prevents a second one. */
async function retainOwnReports(
  transaction: Database,
  userId: string,
  tombstoneId: string,
): Promise<void> {
  const ownReports = transaction.updateTable('reports').where('reporterId', '=', userId);
  await ownReports
    .set({ status: 'dismissed', ...ERASED_REPORT_TEXT })
    .where('status', '=', 'open')
    .execute();
  await ownReports.set({ reporterId: tombstoneId, note: null }).execute();
}

/** Keeps the member's remaining posts, which are erased, with their open reports only. */
async function retainReportedPosts(
  transaction: Database,
  userId: string,
  tombstoneId: string,
): Promise<void> {
  await sql`
    with retained as (update posts set author_id = ${tombstoneId} where author_id = ${userId} returning id),
      search_rows as (delete from post_search where id in (table retained)),
      keys as (delete from idempotency_keys where author_id = ${userId})
    delete from reports where post_id in (table retained) and status <> 'open'`.execute(
    transaction,
  );
}

/** Moves what must remain of a locked `user` to a tombstone. Leaves none if nothing must. */
export async function createTombstone(
  transaction: Database,
  config: Config,
  user: UserRow,
): Promise<void> {
  const { suspendedUntil, suspensionReason } = user;
  const { id } = await transaction
    .insertInto('users')
    .values({
      email: hashEmail(config, user.email),
      deletedAt: sql`now()`,
      ...(getActiveSuspension(user) && { suspendedUntil, suspensionReason }),
    })
    .returning('id')
    .executeTakeFirstOrThrow();
  // An insert, unlike an update, reaches the blockers' phones through the change log.
  await sql`
    insert into blocks (blocker_id, blocked_id, created_at)
    select blocker_id, ${id}, created_at from blocks where blocked_id = ${user.id}`.execute(
    transaction,
  );
  await retainOwnReports(transaction, user.id, id);
  await retainReportedPosts(transaction, user.id, id);
  await transaction.deleteFrom('users').where('id', '=', id).where(isExpiredTombstone).execute();
}

export const tombstoneExpiryJob: Job = {
  name: 'delete-expired-tombstones',
  intervalMinutes: 60,
  async run({ database }): Promise<void> {
    await sql`
      delete from posts using users
      where users.id = author_id and users.deleted_at is not null and ${isPostRowRemovable}`.execute(
      database,
    );
    await database.deleteFrom('users').where(isExpiredTombstone).execute();
    await sql`
      with ended as (
        update users set suspended_until = null, suspension_reason = null
        where deleted_at is not null and suspended_until <= now() returning id)
      update moderation_actions set member_id = null where member_id in (table ended)`.execute(
      database,
    );
  },
};
