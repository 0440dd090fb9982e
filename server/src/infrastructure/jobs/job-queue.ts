import { addMinutes } from 'date-fns';
import type { FastifyBaseLogger } from 'fastify';
import type pg from 'pg';
import PgBoss from 'pg-boss';

import { createDatabase, type Database } from '../database/connection';
import { insertJob } from './insert-job';
import type { JobDefinition, JobOptions } from './job-definition';
import { startWorkers, type JobHandler } from './job-workers';

export interface JobQueue<Services> {
  /** The job exists only if `transaction` commits. */
  enqueueJob<Payload extends object>(
    transaction: Database,
    definition: JobDefinition<Services, Payload>,
    payload: Payload,
    options?: JobOptions,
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
    for (const name of names) {
      await boss.createQueue(name);
      // `short` admits one waiting job per key. `createQueue` leaves an existing queue as it is.
      await boss.updateQueue(name, { name, policy: 'short' });
    }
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
  const database = createDatabase(pool);
  const queueNames = definitions.map(({ name }) => name);
  await installQueues(pool, boss, queueNames);
  let stopWorkers: (() => Promise<void>) | undefined;

  async function scheduleNextRun(definition: JobDefinition<Services>): Promise<void> {
    if (definition.intervalMinutes === undefined) return;
    const startTime = addMinutes(Date.now(), definition.intervalMinutes);
    await insertJob(boss, database, definition, {}, { startTime, deduplicationKey: 'recurring' });
  }

  return {
    async enqueueJob(transaction, definition, payload, options): Promise<void> {
      const { name } = definition;
      // pg-boss silently discards a job whose queue does not exist.
      if (!queueNames.includes(name)) throw new Error(`job "${name}" is not in definitions`);
      await insertJob(boss, transaction, definition, payload, options);
    },
    async startWorkers(services): Promise<void> {
      for (const definition of definitions) await scheduleNextRun(definition);
      const handlers = definitions.map((definition): JobHandler => ({
        name: definition.name,
        isRecurring: definition.intervalMinutes !== undefined,
        async runJob(payload, shutdownSignal): Promise<void> {
          await scheduleNextRun(definition);
          await definition.run(services, payload, shutdownSignal);
        },
      }));
      stopWorkers = await startWorkers(pool, handlers, logger);
    },
    async stopWorkers(): Promise<void> {
      await stopWorkers?.();
    },
  };
}
