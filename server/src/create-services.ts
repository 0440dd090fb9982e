import { pino } from 'pino';

import { authJobs } from './auth/jobs';
import type { Config } from './config';
import { createDatabase, createPool } from './database/connection';
import { migrateDatabase } from './database/migrate';
import { feedJobs } from './feed/jobs';
import { createJobQueue } from './jobs/job-queue';
import { createMailer } from './mail/mailer';
import { mediaJobs } from './media/jobs';
import { createMediaStorage } from './media/media-storage';
import { moderationJobs } from './moderation/jobs';
import { pushJobs } from './push/jobs';
import type { PushSender } from './push/push-sender';
import type { Services } from './services';

const jobDefinitions = [...authJobs, ...feedJobs, ...mediaJobs, ...moderationJobs, ...pushJobs];

/** Connects to the database and migrates it. `services.database.destroy()` disconnects. */
export async function createServices(
  config: Config,
  pushSender: PushSender | null,
): Promise<Services> {
  const logger = pino({ level: config.logLevel });
  const pool = createPool(config.databaseUrl, (error) => {
    logger.warn({ err: error }, 'database connection lost');
  });
  const database = createDatabase(pool);
  await migrateDatabase(database);
  return {
    config,
    logger,
    database,
    pool,
    jobQueue: await createJobQueue(pool, jobDefinitions, logger),
    mailer: createMailer(config),
    mediaStorage: await createMediaStorage(config.mediaDirectory),
    pushSender,
  };
}
