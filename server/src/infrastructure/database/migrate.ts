import { Migrator, sql, type Migration } from 'kysely';

import type { Database } from './connection';
import { accountsMigration } from './migrations/0001-accounts';
import { mediaMigration } from './migrations/0002-media';
import { postsMigration } from './migrations/0003-posts';
import { moderationMigration } from './migrations/0004-moderation';
import { publishingMigration } from './migrations/0005-publishing';
import { searchMigration } from './migrations/0006-search';
import { postStateMigration } from './migrations/0007-post-state';
import { changeLogMigration } from './migrations/0008-change-log';
import { deletedAccountSessionsMigration } from './migrations/0009-deleted-account-sessions';
import { signInMigration } from './migrations/0010-sign-in';
import { dataRetentionMigration } from './migrations/0011-data-retention';
import { notificationsMigration } from './migrations/0012-notifications';
import { campusNoticeMigration } from './migrations/0013-campus-notice';
import { reviewMailMigration } from './migrations/0014-review-mail';
import { sourcesMigration } from './migrations/0015-sources';
import { searchTermsMigration } from './migrations/0016-search-terms';
import { searchIndexMigration } from './migrations/0017-search-index';
import { searchPeriodsMigration } from './migrations/0018-search-periods';

function createMigration(statements: string): Migration {
  return {
    up: async (database): Promise<void> => {
      await sql.raw(statements).execute(database);
    },
  };
}

/** Append-only: a released migration never changes. */
const migrations: Record<string, Migration> = {
  '0001-accounts': createMigration(accountsMigration),
  '0002-media': createMigration(mediaMigration),
  '0003-posts': createMigration(postsMigration),
  '0004-moderation': createMigration(moderationMigration),
  '0005-publishing': createMigration(publishingMigration),
  '0006-search': createMigration(searchMigration),
  '0007-post-state': createMigration(postStateMigration),
  '0008-change-log': createMigration(changeLogMigration),
  '0009-deleted-account-sessions': createMigration(deletedAccountSessionsMigration),
  '0010-sign-in': createMigration(signInMigration),
  '0011-data-retention': createMigration(dataRetentionMigration),
  '0012-notifications': createMigration(notificationsMigration),
  '0013-campus-notice': createMigration(campusNoticeMigration),
  '0014-review-mail': createMigration(reviewMailMigration),
  '0015-sources': createMigration(sourcesMigration),
  '0016-search-terms': createMigration(searchTermsMigration),
  '0017-search-index': createMigration(searchIndexMigration),
  '0018-search-periods': createMigration(searchPeriodsMigration),
};

/** Applies pending migrations in one transaction, under a lock that other processes wait for. */
export async function migrateDatabase(database: Database): Promise<void> {
  const provider = { getMigrations: async (): Promise<typeof migrations> => migrations };
  const { error } = await new Migrator({ db: database, provider }).migrateToLatest();
  if (error) throw error;
}
