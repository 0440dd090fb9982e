import type { FastifyBaseLogger } from 'fastify';
import type pg from 'pg';
import PgBoss from 'pg-boss';

/** One entry per worker of a queue. A worker that finds a job also notifies the others. */
const POLL_INTERVALS_SECONDS = [0.5, 2, 5, 5];
const RECURRING_POLL_INTERVALS_SECONDS = [30];
/** Maintenance returns the expired jobs of crashed processes to their queues. */
const MAINTENANCE_INTERVAL_SECONDS = 3;

export interface JobHandler {
  name: string;
  isRecurring: boolean;
  runJob(payload: object, shutdownSignal: AbortSignal): Promise<void>;
}

function createWorkerBoss(pool: pg.Pool, logger: FastifyBaseLogger): PgBoss {
  const logError = (error: Error): void => logger.warn({ err: error }, 'job queue is unreachable');
  // A worker of pg-boss 10 does not await the statement that records a job's result, so a rejection
  // would end the process. It accepts a result without rows; the job then expires and is retried.
  const executeSql: PgBoss.Db['executeSql'] = (text, values) =>
    pool.query(text, values).catch((error) => {
      logError(error);
      return {} as pg.QueryResult;
    });
  return new PgBoss({
    db: { executeSql },
    migrate: false,
    schedule: false,
    maintenanceIntervalSeconds: MAINTENANCE_INTERVAL_SECONDS,
  }).on('error', logError);
}

/** Starts pg-boss's workers. The returned function resolves once the jobs in flight have ended. */
export async function startWorkers(
  pool: pg.Pool,
  handlers: JobHandler[],
  logger: FastifyBaseLogger,
): Promise<() => Promise<void>> {
  const boss = await createWorkerBoss(pool, logger).start();
  const shutdownController = new AbortController();
  for (const { name, isRecurring, runJob } of handlers) {
    const workerIds: string[] = [];
    const runJobs: PgBoss.WorkHandler<object> = async (jobs) => {
      // Without this, each worker would sleep for its interval between two jobs of a backlog.
      for (const workerId of workerIds) boss.notifyWorker(workerId);
      for (const { id, data } of jobs) {
        await runJob(data, shutdownController.signal).catch((error) => {
          logger.warn({ err: error, jobName: name, jobId: id }, 'job attempt failed');
          // pg-boss stores the error, which can quote an e-mail address or a device token.
          throw new Error('job attempt failed; the server log has the cause');
        });
        await boss.deleteJob(name, id);
      }
    };
    const pollIntervals = isRecurring ? RECURRING_POLL_INTERVALS_SECONDS : POLL_INTERVALS_SECONDS;
    for (const pollingIntervalSeconds of pollIntervals) {
      workerIds.push(await boss.work(name, { pollingIntervalSeconds }, runJobs));
    }
  }
  return () => {
    shutdownController.abort();
    return boss.stop();
  };
}
