import { setMaxListeners } from 'node:events';

import type { FastifyBaseLogger } from 'fastify';
import { CompiledQuery } from 'kysely';
import type pg from 'pg';
import PgBoss from 'pg-boss';

import type { Database } from '../database/connection';
import type { JobDefinition } from './job-definition';
import { runWorkers } from './job-workers';

const JOB_OPTIONS = {
  // A job that is still active after this long is taken to belong to a dead process.
  expireInSeconds: 30,
  // The delay doubles from 2 seconds, with jitter, so the retries span 2 to 5 hours.
  retryLimit: 12,
  retryDelay: 2,
  retryBackoff: true,
};

export interface JobQueue<Services> {
  /** The job exists only if `transaction` commits. */
  enqueueJob<Payload extends object>(
    transaction: Database,
    definition: JobDefinition<Services, Payload>,
    payload: Payload,
  ): Promise<void>;
  startWorkers(services: Services): Promise<void>;
  /** Resolves once the jobs in flight have finished. */
  stopWorkers(): Promise<void>;
}

/** Holds an advisory lock, because concurrent `createQueue` calls deadlock. */
async function installQueues(pool: pg.Pool, boss: PgBoss, names: string[]): Promise<void> {
  const lockClient = await pool.connect();
  try {
    await lockClient.query('set statement_timeout = 0');
    await lockClient.query(`select pg_advisory_lock(hashtextextended('install-job-queues', 0))`);
    await boss.start();
    for (const name of names) await boss.createQueue(name);
  } finally {
    // Closing the connection releases the lock.
    lockClient.release(true);
  }
}

/** Installs the queues. No timer runs until `startWorkers`. */
export async function createJobQueue<Services>(
  pool: pg.Pool,
  definitions: JobDefinition<Services>[],
  logger: FastifyBaseLogger,
): Promise<JobQueue<Services>> {
  const boss = new PgBoss({
    db: { executeSql: (text, values) => pool.query(text, values) },
    schedule: false,
    supervise: false,
  });
  const queueNames = definitions.map(({ name }) => name);
  await installQueues(pool, boss, queueNames);

  const stopController = new AbortController();
  // Every idle worker listens to the signal.
  setMaxListeners(Infinity, stopController.signal);
  let workers: Promise<void> | undefined;

  return {
    async enqueueJob(transaction, { name }, payload): Promise<void> {
      // pg-boss silently discards a job whose queue does not exist.
      if (!queueNames.includes(name)) throw new Error(`job "${name}" is not in definitions`);
      await boss.insert([{ name, data: payload, ...JOB_OPTIONS }], {
        db: {
          executeSql: (text, values) => transaction.executeQuery(CompiledQuery.raw(text, values)),
        },
      });
    },
    async startWorkers(services): Promise<void> {
      workers = runWorkers({ boss, services, logger, signal: stopController.signal }, definitions);
    },
    async stopWorkers(): Promise<void> {
      stopController.abort();
      await workers;
    },
  };
}
