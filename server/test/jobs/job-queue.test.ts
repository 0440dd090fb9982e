import { once } from 'node:events';

import { sql } from 'kysely';
import pg from 'pg';
import PgBoss from 'pg-boss';
import { pino } from 'pino';
import { afterAll, afterEach, beforeAll, expect, test, vi } from 'vitest';

import { createTemporaryDatabase } from '../../../dev/database';
import { createDatabase } from '../../src/infrastructure/database/connection';
import { createJobQueue } from '../../src/infrastructure/jobs/job-queue';
import { listPendingJobs, skipRetryDelays, skipStartDelays, waitForJobs } from '../support/jobs';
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

function createRecordingJob() {
  const indexes = [];
  return { name: 'record', indexes, run: async (_services, { index }) => void indexes.push(index) };
}

test('two processes run each committed job once, and no job that was rolled back', async () => {
  const job = createRecordingJob();
  const queue = await createQueues(job);
  await startWorkers();

  const transaction = await database.startTransaction().execute();
  await queue.enqueueJob(transaction, job, { index: -1 });
  await transaction.rollback().execute();
  const expectedIndexes = [...Array(30).keys()];
  await Promise.all(expectedIndexes.map((index) => queue.enqueueJob(database, job, { index })));

  await waitForJobs({ database });
  expect(job.indexes.sort((first, second) => first - second)).toEqual(expectedIndexes);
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

test('a job that a crashed process left active runs again', async () => {
  const job = { name: 'abandoned', run: vi.fn() };
  await (await createQueues(job)).enqueueJob(database, job, {});
  await sql`update pgboss.job set state = 'active', started_on = now() - interval '31 seconds'`.execute(
    database,
  );
  await startWorkers();
  await waitUntil(async () => {
    await skipRetryDelays({ database });
    expect(await listPendingJobs({ database })).toEqual([]);
  });
  expect(job.run).toHaveBeenCalledOnce();
});

test('a job waits for its start time', async () => {
  const job = createRecordingJob();
  const queue = await createQueues(job);
  const startTime = new Date(Date.now() + 3_600_000);
  await queue.enqueueJob(database, job, { index: 1 }, { startTime });
  await queue.enqueueJob(database, job, { index: 2 });
  await startWorkers();
  await waitForJobs({ database });
  expect(job.indexes).toEqual([2]);
  const { rows } = await sql`select start_after from pgboss.job`.execute(database);
  expect(rows).toEqual([{ startAfter: startTime }]);

  await skipStartDelays({ database }, job.name);
  await waitForJobs({ database });
  expect(job.indexes).toEqual([2, 1]);
});

test('a deduplication key admits one waiting job, and another once that has started', async () => {
  const job = createRecordingJob();
  const queue = await createQueues(job);
  for (const [index, deduplicationKey] of ['a', 'a', 'b'].entries()) {
    await queue.enqueueJob(database, job, { index }, { deduplicationKey });
  }
  await startWorkers();
  await waitForJobs({ database });
  await queue.enqueueJob(database, job, { index: 3 }, { deduplicationKey: 'a' });
  await waitForJobs({ database });
  expect(job.indexes.sort()).toEqual([0, 2, 3]);
});

test('a job that absorbed a duplicate starts only after that transaction ends', async () => {
  const job = createRecordingJob();
  const queue = await createQueues(job);
  await queue.enqueueJob(database, job, { index: 1 }, { deduplicationKey: 'a' });
  await database.transaction().execute(async (transaction) => {
    await queue.enqueueJob(transaction, job, { index: 2 }, { deduplicationKey: 'a' });
    await queue.enqueueJob(database, job, { index: 3 });
    await startWorkers();
    await waitUntil(async () => expect(await listPendingJobs({ database })).toHaveLength(1));
    expect(job.indexes).toEqual([3]);
  });
  await waitForJobs({ database });
  expect(job.indexes).toEqual([3, 1]);
});

test('slow jobs delay no other job of their queue, and learn of the shutdown', async () => {
  const recordingJob = createRecordingJob();
  const job = {
    name: 'mixed',
    timeoutSeconds: 600,
    run: (services, payload, shutdownSignal) =>
      payload.isSlow ? once(shutdownSignal, 'abort') : recordingJob.run(services, payload),
  };
  const queue = await createQueues(job);
  for (let index = 0; index < 23; index++) {
    await queue.enqueueJob(database, job, { index, isSlow: index < 3 });
  }
  await queue.startWorkers({ database });
  await waitUntil(() => expect(recordingJob.indexes).toHaveLength(20));
  const { rows } = await sql`select distinct expire_in::text from pgboss.job`.execute(database);
  expect(rows).toEqual([{ expireIn: '00:10:00' }]);

  await stopWorkers();
  expect(await listPendingJobs({ database })).toEqual([]);
});

test('losing the database before a result is recorded raises no unhandled rejection', async () => {
  const query = vi.spyOn(pool, 'query');
  const job = {
    name: 'disconnect',
    run: vi.fn(async () => void query.mockRejectedValue(new Error('connection lost'))),
  };
  const queue = await createQueues(job);
  await queue.enqueueJob(database, job, {});
  await queue.startWorkers({ database });
  await waitUntil(() => expect(job.run).toHaveBeenCalled());
  await stopWorkers();
  query.mockRestore();
  expect(await listPendingJobs({ database })).toMatchObject([{ state: 'active' }]);
});

test('jobs that release 1.0.0 left pending, without a key, all run', async () => {
  const job = createRecordingJob();
  const db = { executeSql: (text, values) => pool.query(text, values) };
  const boss = await new PgBoss({ db, schedule: false, supervise: false }).start();
  await boss.createQueue(job.name);
  await boss.insert([1, 2].map((index) => ({ name: job.name, data: { index } })));

  await createQueues(job);
  await startWorkers();
  await waitUntil(() => expect(job.indexes.sort()).toEqual([1, 2]));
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
  const { rows } = await sql`
    select state from pgboss.job where start_after > now() + interval '364 days'`.execute(database);
  expect(rows).toEqual([{ state: 'created' }]);
});

test('rejects a job that is not in the definitions', async () => {
  const queue = await createQueues();
  await expect(queue.enqueueJob(database, { name: 'absent' }, {})).rejects.toThrow('"absent"');
});
