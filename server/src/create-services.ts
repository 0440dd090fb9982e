import { accountJobs } from './features/account/jobs';
import { authJobs } from './features/auth/jobs';
import { eventJobs } from './features/events/jobs';
import { feedJobs } from './features/feed/jobs';
import { mediaJobs } from './features/media/jobs';
import { moderationJobs } from './features/moderation/jobs';
import { notificationJobs } from './features/notifications/jobs';
import { publishingJobs } from './features/publishing/jobs';
import { applySearchLanguage } from './features/search/search-language';
import { sourceJobs } from './features/sources/jobs';
import { pruneChangeLogJob } from './features/sync/jobs';
import type { Config } from './infrastructure/config';
import { createDatabase, createPool } from './infrastructure/database/connection';
import { migrateDatabase } from './infrastructure/database/migrate';
import { createJobQueue } from './infrastructure/jobs/job-queue';
import { createMailer } from './infrastructure/mail/mailer';
import { createLogger } from './infrastructure/operations/logging';
import type { PushSender } from './infrastructure/push/push-sender';
import type { Services } from './infrastructure/services';
import { openMediaVolume } from './infrastructure/storage/media-volume';

const jobDefinitions = [
  ...accountJobs,
  ...authJobs,
  ...eventJobs,
  ...feedJobs,
  ...mediaJobs,
  ...moderationJobs,
  ...sourceJobs,
  ...notificationJobs,
  pruneChangeLogJob,
  ...publishingJobs,
];

/** Migrates on a connection of its own, which has no statement timeout. */
async function prepareDatabase(config: Config, onError: (error: Error) => void): Promise<void> {
  const database = createDatabase(createPool(config.databaseUrl, onError));
  try {
    await migrateDatabase(database);
    await applySearchLanguage(database, config.searchLanguage);
  } catch (error) {
    throw new Error('cannot open and migrate the database at DATABASE_URL', { cause: error });
  } finally {
    await database.destroy();
  }
}

/** Connects to the database and migrates it. `services.pool.end()` disconnects. */
export async function createServices(
  config: Config,
  pushSender: PushSender | null,
): Promise<Services> {
  const logger = createLogger(config.logLevel);
  const logPoolError = (error: Error): void => {
    logger.warn({ err: error }, 'database connection lost');
  };
  await prepareDatabase(config, logPoolError);
  const pool = createPool(config.databaseUrl, logPoolError, config);
  const database = createDatabase(pool);
  return {
    config,
    logger,
    database,
    pool,
    jobQueue: await createJobQueue(pool, jobDefinitions, logger),
    mailer: createMailer(config),
    mediaStorage: await openMediaVolume(database, config.mediaDirectory).catch((cause) => {
      throw new Error('cannot create MEDIA_DIRECTORY', { cause });
    }),
    pushSender,
  };
}
