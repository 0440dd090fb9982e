import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';

import * as fc from 'fast-check';
import { expect } from 'vitest';

import { createMember } from '../support/factories';
import { createCanvas, createUploadForm } from '../support/images';
import { waitUntil } from '../support/polling';
import { EVENT_INPUT, NEWS_INPUT } from '../support/publishing';

const CLIENT_COUNT = 6;
const OPERATIONS_PER_MEMBER = 28;
const OPERATION_INTERVAL_MS = 50;
/** Likes and reports go to the first few of every 50 posts, so they contend for the same rows. */
const TARGET_POST_COUNT = 4;
const TARGET_WINDOW_SIZE = 50;

const operations = fc.record({
  type: fc.constantFrom('news', 'photo', 'event', 'like', 'like', 'unlike', 'report'),
  targetIndex: fc.nat(TARGET_POST_COUNT - 1),
});

/**
 * Sends mixed writes to `processes` in turn until `stop` is called, and records what was
 * acknowledged. `onPost` gets each post as it is acknowledged. The caller may replace an element
 * of `processes` at any time.
 */
export function startWorkload(deployment, processes, onPost) {
  const record = {
    posts: [],
    likes: new Map(),
    reports: new Set(),
    rejectedPostCount: 0,
    interruptionCount: 0,
  };
  let requestCount = 0;
  let memberCount = 0;
  let isRunning = true;

  /** Repeats a request after a lost connection or a 503, as a member does. */
  function sendWithRetry(...request) {
    return waitUntil(async () => {
      const serverProcess = processes[requestCount++ % processes.length];
      const response = await serverProcess.sendRequest(...request).catch(() => null);
      if (response && response.status !== 503) return response;
      record.interruptionCount++;
      throw new Error(`${request[1]} ${request[2]} got no response other than 503`);
    });
  }

  async function sendPost(member, type) {
    const input = { ...(type === 'event' ? EVENT_INPUT : NEWS_INPUT), title: randomUUID() };
    if (type === 'photo') {
      const form = createUploadForm(await createCanvas().jpeg().toBuffer());
      const upload = await sendWithRetry(member, 'POST', '/media', form);
      expect(upload).toMatchObject({ status: 201 });
      input.imagePath = upload.body.imagePath;
    }
    const postCount = record.posts.filter(({ author }) => author.id === member.id).length;
    const response = await sendWithRetry(member, 'POST', '/posts', input, {
      'idempotency-key': input.title,
    });
    expect(response).toMatchObject({ status: postCount < 10 ? 201 : 429 });
    if (response.status === 201) {
      record.posts.push(response.body);
      onPost(response.body);
    } else {
      record.rejectedPostCount++;
    }
  }

  async function setLike(member, post, isLiked) {
    const url = `/posts/${post.id}/like`;
    const { status } = await sendWithRetry(member, isLiked ? 'PUT' : 'DELETE', url);
    expect([200, 404]).toContain(status);
    // If the post is hidden by now, an interrupted attempt may or may not have committed.
    if (status === 404) record.likes.delete(`${post.id}:${member.id}`);
    else record.likes.set(`${post.id}:${member.id}`, isLiked);
  }

  async function sendReport(member, post) {
    const url = `/posts/${post.id}/report`;
    const { status } = await sendWithRetry(member, 'POST', url, { reason: 'spam' });
    expect([204, 404, 409]).toContain(status);
    if (status !== 404) record.reports.add(`${post.id}:${member.id}`);
  }

  function runOperation(member, { type, targetIndex }) {
    if (['news', 'photo', 'event'].includes(type)) return sendPost(member, type);
    // Reports share one target, so that it reaches five.
    // An event is never a target, since hiding it would cancel its notification.
    const target = record.posts
      .slice(record.posts.length - (record.posts.length % TARGET_WINDOW_SIZE))
      .filter(({ category, author }) => category !== 'event' && author.id !== member.id)[
      type === 'report' ? 0 : targetIndex
    ];
    if (!target) return undefined;
    return type === 'report'
      ? sendReport(member, target)
      : setLike(member, target, type === 'like');
  }

  async function runClient() {
    while (isRunning) {
      const script = fc.sample(operations, {
        seed: memberCount++,
        numRuns: OPERATIONS_PER_MEMBER,
        unbiased: true,
      });
      const member = await createMember(deployment);
      for (const operation of script) {
        await runOperation(member, operation);
        await sleep(OPERATION_INTERVAL_MS);
      }
    }
  }

  const clients = Promise.allSettled(Array.from({ length: CLIENT_COUNT }, runClient));
  return {
    record,
    async stop() {
      isRunning = false;
      const failure = (await clients).find(({ status }) => status === 'rejected');
      if (failure) throw failure.reason;
    },
  };
}
