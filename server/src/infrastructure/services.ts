import type { FastifyBaseLogger } from 'fastify';
import type pg from 'pg';

import type { Config } from './config';
import type { Database } from './database/connection';
import type { JobDefinition } from './jobs/job-definition';
import type { JobQueue } from './jobs/job-queue';
import type { Mailer } from './mail/mailer';
import type { PushSender } from './push/push-sender';
import type { MediaVolume } from './storage/media-volume';

export interface Services {
  config: Config;
  logger: FastifyBaseLogger;
  database: Database;
  /** The pool behind `database`, for named prepared statements on frequent routes. */
  pool: pg.Pool;
  jobQueue: JobQueue<Services>;
  mailer: Mailer;
  mediaStorage: MediaVolume;
  /** Null if the community has no notifications. */
  pushSender: PushSender | null;
}

export type Job<Payload extends object = object> = JobDefinition<Services, Payload>;
