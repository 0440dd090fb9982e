// pg-boss 10's `work` and its cron scheduler do not await the statement that records a job's
// result, so a lost connection would end the process with an unhandled rejection. These workers
// use `fetch` instead.

import { setTimeout as sleep } from 'node:timers/promises';

import type { FastifyBaseLogger } from 'fastify';
import type PgBoss from 'pg-boss';

import type { JobDefinition } from './job-definition';

const POLL_INTERVAL_MS = 500;
const RECURRING_POLL_INTERVAL_MS = 30_000;
/** Maintenance returns the expired jobs of dead processes to their queues. */
const MAINTENANCE_INTERVAL_MS = 5000;
const CONCURRENT_JOBS_PER_QUEUE = 4;

interface WorkerContext<Services> {
  boss: PgBoss;
  services: Services;
  logger: FastifyBaseLogger;
  signal: AbortSignal;
}

async function repeatUntilAborted<Services>(
  { logger, signal }: WorkerContext<Services>,
  intervalMs: number,
  runIteration: () => Promise<unknown>,
): Promise<void> {
  while (!signal.aborted) {
    await runIteration().catch((error) => logger.warn({ err: error }, 'job queue is unreachable'));
    // Rejects only on abort, which the loop condition handles.
    await sleep(intervalMs, undefined, { signal }).catch(() => undefined);
  }
}

async function runJob<Services>(
  { boss, services, logger }: WorkerContext<Services>,
  definition: JobDefinition<Services>,
  job: PgBoss.Job,
): Promise<void> {
  try {
    await definition.run(services, job.data);
  } catch (error) {
    logger.warn({ err: error, jobName: job.name, jobId: job.id }, 'job attempt failed');
    await boss.fail(job.name, job.id);
    return;
  }
  await boss.deleteJob(job.name, job.id);
}

async function drainQueue<Services>(
  context: WorkerContext<Services>,
  definition: JobDefinition<Services>,
): Promise<void> {
  while (!context.signal.aborted) {
    const jobs = await context.boss.fetch<object>(definition.name, {
      batchSize: CONCURRENT_JOBS_PER_QUEUE,
    });
    if (jobs.length === 0) return;
    const attempts = jobs.map((job) => runJob(context, definition, job));
    // A rejection propagates only after every attempt has settled.
    await Promise.allSettled(attempts);
    await Promise.all(attempts);
  }
}

function runWorker<Services>(
  context: WorkerContext<Services>,
  definition: JobDefinition<Services>,
): Promise<void> {
  const { name, intervalMinutes } = definition;
  if (intervalMinutes === undefined) {
    return repeatUntilAborted(context, POLL_INTERVAL_MS, () => drainQueue(context, definition));
  }
  const intervalSeconds = intervalMinutes * 60;
  // `singletonSeconds` admits one job per interval, however many processes insert it.
  const nextJob: PgBoss.JobInsert = {
    name,
    data: {},
    singletonSeconds: intervalSeconds,
    startAfter: `${intervalSeconds} seconds`,
    expireInSeconds: intervalSeconds,
    retryDelay: 60,
  };
  return repeatUntilAborted(context, RECURRING_POLL_INTERVAL_MS, async () => {
    await context.boss.insert([nextJob]);
    await drainQueue(context, definition);
  });
}

/** Resolves once `context.signal` has aborted and the jobs in flight have finished. */
export async function runWorkers<Services>(
  context: WorkerContext<Services>,
  definitions: JobDefinition<Services>[],
): Promise<void> {
  await Promise.all([
    repeatUntilAborted(context, MAINTENANCE_INTERVAL_MS, () => context.boss.maintain()),
    ...definitions.map((definition) => runWorker(context, definition)),
  ]);
}
