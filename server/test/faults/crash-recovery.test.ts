import { IMAGE_SIZES } from '@quadwire/contract';
import { sql } from 'kysely';
import { afterAll, beforeAll, expect, test } from 'vitest';

import { processImage } from '../../src/features/media/process-image';
import { createMediaStorage } from '../../src/infrastructure/storage/media-storage';
import { createMember, insertPost } from '../support/factories';
import { createCanvas } from '../support/images';
import { listPendingJobs } from '../support/jobs';
import { waitUntil } from '../support/polling';
import { NEWS_INPUT } from '../support/publishing';
import { createSubscriber, listNotifiedTokens } from '../support/push';
import { createDeployment } from './deployment';
import { startWorkload } from './workload';

const KILL_COUNT = 10;
const NOTIFICATION_TIMEOUT_MS = 120_000;

let deployment;
let processes;
let subscribers;
let record;
const notificationChecks = [];

/** Starts a check of an event's notification, whose deadline counts from the event's creation. */
function watchNotification({ id, category, createdAt }) {
  if (category !== 'event') return;
  const expectedTokens = new Set(subscribers.map(({ pushToken }) => pushToken));
  const check = waitUntil(
    () => {
      expect(new Set(listNotifiedTokens(deployment.gateway, id))).toEqual(expectedTokens);
    },
    Date.parse(createdAt) + NOTIFICATION_TIMEOUT_MS - Date.now(),
  );
  // The test reports a rejection later; until then it would count as unhandled.
  check.catch(() => {});
  notificationChecks.push(check);
}

function waitForCountIncrease(getCount, increase) {
  const expectedCount = getCount() + increase;
  return waitUntil(() => expect(getCount()).toBeGreaterThanOrEqual(expectedCount));
}

/** A process runs four batches at a time, so with five active both processes hold some. */
async function stallBatchesInBothProcesses() {
  deployment.gatewayProxy.setMode('stall');
  await waitUntil(async () => {
    const jobs = await listPendingJobs(deployment);
    const batches = jobs.filter(
      ({ name, state }) => name === 'send-push-ios' && state === 'active',
    );
    expect(batches.length).toBeGreaterThan(4);
  });
}

async function countHiddenPosts() {
  return (await sql`select from posts where status = 'hidden'`.execute(deployment.database)).rows
    .length;
}

async function injectFaults() {
  await stallBatchesInBothProcesses();
  for (let round = 0; round < KILL_COUNT; round++) {
    await waitForCountIncrease(() => record.posts.length, 8);
    await processes[0].stop('SIGKILL');
    if (round === 0) deployment.gatewayProxy.setMode('forward');
    processes[0] = await deployment.startProcess();
    if (round % 3 === 0) {
      await waitForCountIncrease(() => record.posts.length, 4);
      deployment.databaseProxy.setMode('reject');
      await waitForCountIncrease(() => record.interruptionCount, 12);
      deployment.databaseProxy.setMode('forward');
    }
  }
  await waitUntil(async () => expect(await countHiddenPosts()).toBeGreaterThan(0));
}

beforeAll(async () => {
  deployment = await createDeployment();
  processes = await Promise.all([deployment.startProcess(), deployment.startProcess()]);
  subscribers = [
    await createSubscriber(deployment, 'ios'),
    await createSubscriber(deployment, 'android'),
  ];
  const workload = startWorkload(deployment, processes, watchNotification);
  record = workload.record;
  await injectFaults().finally(workload.stop);
}, 600_000);
afterAll(() => deployment.close());

async function listPairs(statement) {
  const { rows } = await statement.execute(deployment.database);
  return new Set(rows.map(({ postId, userId }) => `${postId}:${userId}`));
}

test(
  'every event is notified in two minutes',
  { timeout: 2 * NOTIFICATION_TIMEOUT_MS },
  async () => {
    expect(notificationChecks.length).toBeGreaterThan(0);
    await Promise.all(notificationChecks);
  },
);

test('both processes serve again, one of them without a restart', async () => {
  for (const { sendRequest } of processes) {
    expect((await sendRequest(null, 'GET', '/health')).status).toBe(200);
    expect((await sendRequest(subscribers[0], 'GET', '/posts')).body.items).toHaveLength(20);
  }
});

test('every acknowledged post exists, and no retry made a second one', async () => {
  const rows = await deployment.database.selectFrom('posts').select(['id', 'title']).execute();
  const summarizePosts = (posts) => posts.map(({ id, title }) => `${id} ${title}`).sort();
  expect(summarizePosts(rows)).toEqual(summarizePosts(record.posts));
});

test('every acknowledged like, unlike and report is stored', async () => {
  const likes = await listPairs(sql`select post_id, user_id from likes`);
  const reports = await listPairs(sql`select post_id, reporter_id as user_id from reports`);
  expect(Math.min(record.likes.size, record.reports.size)).toBeGreaterThan(0);
  expect([...record.likes].filter(([pair, isLiked]) => likes.has(pair) !== isLiked)).toEqual([]);
  expect([...record.reports].filter((pair) => !reports.has(pair))).toEqual([]);
});

test('every count equals its rows, and exactly the posts with five reports are hidden', async () => {
  const { rows } = await sql`
    select id, like_count, report_count, status from posts
    where like_count <> (select count(*) from likes where post_id = posts.id)
      or report_count <> (select count(*) from reports where post_id = posts.id)
      or (status = 'hidden') <> (report_count >= 5)`.execute(deployment.database);
  expect(rows).toEqual([]);
  expect(await countHiddenPosts()).toBeGreaterThan(0);
});

test("every post's image is complete in every size", async () => {
  const imagePaths = record.posts.flatMap(({ imagePath }) => imagePath ?? []);
  const mediaStorage = await createMediaStorage(deployment.mediaDirectory);
  const { files: expectedFiles } = await processImage(await createCanvas().jpeg().toBuffer());
  expect(imagePaths.length).toBeGreaterThan(0);
  for (const imagePath of imagePaths) {
    for (const size of IMAGE_SIZES) {
      expect(await mediaStorage.readImage(imagePath, size)).toEqual(expectedFiles[size]);
    }
  }
});

test('the post and like limits hold across both processes', async () => {
  const member = await createMember(deployment);
  const post = await insertPost(deployment, subscribers[0]);
  async function countRejections(requestCount, ...request) {
    const responses = await Promise.all(
      Array.from({ length: requestCount }, (_, index) =>
        processes[index % 2].sendRequest(member, ...request),
      ),
    );
    return responses.filter(({ status }) => status === 429).length;
  }
  expect(await countRejections(14, 'POST', '/posts', NEWS_INPUT)).toBe(4);
  expect(await countRejections(66, 'PUT', `/posts/${post.id}/like`)).toBe(6);
  // The workload also met the post limit, at exactly ten, while processes were being killed.
  expect(record.rejectedPostCount).toBeGreaterThan(0);
});
