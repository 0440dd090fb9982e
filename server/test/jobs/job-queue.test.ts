import { sql } from 'kysely';
import pg from 'pg';
import { pino } from 'pino';
import { afterAll, afterEach, beforeAll, expect, test, vi } from 'vitest';

import { createTemporaryDatabase } from '../../../dev/database';
import { createDatabase } from '../../src/infrastructure/database/connection';
import { createJobQueue } from '../../src/infrastructure/jobs/job-queue';
import { listPendingJobs, waitForJobs } from '../support/jobs';
import { waitUntil } from '../support/polling';

let temporaryDatabase;
let pool;
let database;
let queues = [];

beforeAll(async () => {
  temporaryDatabase = await createTemporaryDatabase();
  pool = new pg.Pool({ connectionString: temporaryDatabase.url }).on('error', () => {});
  database = createDatabase(pool);
});
afterEach(async () => {
  await stopWorkers();
  await sql`drop schema pgboss cascade`.execute(database);
});
afterAll(async () => {
  await database.destroy();
  await temporaryDatabase.drop();
});

/** Creates two queues at once, as two processes that start together do. */
async function createQueues(...definitions) {
  const logger = pino({ level: 'silent' });
  queues = await Promise.all([1, 2].map(() => createJobQueue(pool, definitions, logger)));
  return queues[0];
}

function startWorkers() {
  return Promise.all(queues.map((queue) => queue.startWorkers({ database })));
}

function stopWorkers() {
  return Promise.all(queues.map((queue) => queue.stopWorkers()));
}

test('two processes run each committed job once, and no job that was rolled back', async () => {
  const indexes = [];
  const job = { name: 'record', run: async (_services, { index }) => void indexes.push(index) };
  const queue = await createQueues(job);
  await startWorkers();

  const transaction = await database.startTransaction().execute();
  await queue.enqueueJob(transaction, job, { index: -1 });
  await transaction.rollback().execute();
  const expectedIndexes = [...Array(30).keys()];
  await Promise.all(expectedIndexes.map((index) => queue.enqueueJob(database, job, { index })));

  await waitForJobs({ database });
  expect(indexes.sort((first, second) => first - second)).toEqual(expectedIndexes);
});

test('the delay before a retry grows with each failure', async () => {
  const job = { name: 'fail', run: vi.fn().mockRejectedValue(new Error('dependency is down')) };
  await (await createQueues(job)).enqueueJob(database, job, {});
  await sql`update pgboss.job set retry_count = 9`.execute(database);
  await startWorkers();
  await waitUntil(() => expect(job.run).toHaveBeenCalledOnce());
  await stopWorkers();

  const { rows } = await sql`
    select state, extract(epoch from start_after - started_on)::integer as delay_seconds
    from pgboss.job`.execute(database);
  expect(rows[0].state).toBe('retry');
  expect(rows[0].delaySeconds).toBeGreaterThanOrEqual(2 ** 10);
});

test('a job that a dead process left active runs again', async () => {
  const job = { name: 'abandoned', run: vi.fn() };
  await (await createQueues(job)).enqueueJob(database, job, {});
  await sql`update pgboss.job set state = 'active', started_on = now() - interval '31 seconds'`.execute(
    database,
  );
  await startWorkers();
  await waitForJobs({ database });
  expect(job.run).toHaveBeenCalledOnce();
});

test('stopWorkers waits for the job in flight', async () => {
  const job = { name: 'slow', run: vi.fn(() => sql`select pg_sleep(0.3)`.execute(database)) };
  await (await createQueues(job)).enqueueJob(database, job, {});
  await startWorkers();
  await waitUntil(() => expect(job.run).toHaveBeenCalled());
  await stopWorkers();
  expect(await listPendingJobs({ database })).toEqual([]);
});

test('a recurring job runs once per interval, across processes and restarts', async () => {
  const job = { name: 'recurring', intervalMinutes: 365 * 24 * 60, run: vi.fn() };
  await createQueues(job);
  await startWorkers();
  await stopWorkers();
  expect(job.run).not.toHaveBeenCalled();

  await sql`update pgboss.job set start_after = now()`.execute(database);
  await createQueues(job);
  await startWorkers();
  await waitUntil(() => expect(job.run).toHaveBeenCalled());
  await stopWorkers();
  expect(job.run).toHaveBeenCalledOnce();
});

test('refuses a job that is not in the definitions', async () => {
  const queue = await createQueues();
  await expect(queue.enqueueJob(database, { name: 'absent' }, {})).rejects.toThrow('"absent"');
});
