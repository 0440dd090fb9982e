import { sql } from 'kysely';
import { beforeEach, expect, test } from 'vitest';

import { fetchPage, setPostStatus, setUpCommunity } from '../feed/list-helpers';
import { createMembers, insertPost } from '../support/factories';
import { waitForBlockedQuery } from '../support/locks';
import { ageRateLimits } from '../support/rate-limits';

const community = setUpCommunity();
let post;

beforeEach(async () => {
  post = await insertPost(community, community.author);
});

const sendLike = (method, member = community.reader) =>
  community.sendRequest(member, method, `/posts/${post.id}/like`);

const sendConcurrently = (requestCount, sendRequest) =>
  Promise.all(Array.from({ length: requestCount }, (_, index) => sendRequest(index)));

const getAlternatingMethod = (index) => (index % 2 === 0 ? 'PUT' : 'DELETE');

async function selectCounts() {
  const { rows } = await community.services.pool.query(
    `select like_count as "likeCount", (select count(*)::integer from likes) as "rowCount" from posts`,
  );
  return rows[0];
}

test('liking and unliking are idempotent', async () => {
  const states = [];
  for (const method of ['PUT', 'PUT', 'DELETE', 'DELETE'])
    states.push((await sendLike(method)).body);

  const liked = { likeCount: 1, isLiked: true };
  const unliked = { likeCount: 0, isLiked: false };
  expect(states).toEqual([liked, liked, unliked, unliked]);
});

test('a refresh during a like sees the heart and the count change together', async () => {
  const fetchItems = async (feed) =>
    (await fetchPage(community, community.reader, '/posts', { feed })).items;
  let like;
  // The like has inserted its row, and cannot commit, while it waits for this table.
  await community.database.transaction().execute(async (transaction) => {
    await sql`lock table like_deltas in share mode`.execute(transaction);
    like = sendLike('PUT');
    await waitForBlockedQuery(transaction);
    for (const feed of ['home', 'news']) {
      expect(await fetchItems(feed)).toMatchObject([{ likeCount: 0, isLiked: false }]);
    }
  });
  await like;

  for (const feed of ['home', 'news']) {
    expect(await fetchItems(feed)).toMatchObject([{ likeCount: 1, isLiked: true }]);
  }
  const fetchDetail = (member) => fetchPage(community, member, `/posts/${post.id}`);
  expect(await fetchDetail(community.reader)).toMatchObject({ likeCount: 1, isLiked: true });
  expect(await fetchDetail(community.author)).toMatchObject({ likeCount: 1, isLiked: false });
});

test.each([
  [8, 0],
  [9, 1],
])('of %i taps, the last wins', async (tapCount, expectedCount) => {
  for (let index = 0; index < tapCount; index += 1) await sendLike(getAlternatingMethod(index));

  expect(await selectCounts()).toEqual({ likeCount: expectedCount, rowCount: expectedCount });
});

test('nine concurrent likes by one member count once, in every response', async () => {
  const responses = await sendConcurrently(9, () => sendLike('PUT'));

  expect(responses.map(({ body }) => body.likeCount)).toEqual(Array(9).fill(1));
  expect(await selectCounts()).toEqual({ likeCount: 1, rowCount: 1 });
});

test('concurrent likes by 30 members each add one', async () => {
  const members = await createMembers(community, 30);

  const responses = await Promise.all(members.map((member) => sendLike('PUT', member)));

  expect(new Set(responses.map(({ body }) => body.likeCount)).size).toBe(30);
  expect(await selectCounts()).toEqual({ likeCount: 30, rowCount: 30 });
});

test('exactly 60 of 75 concurrent actions pass, and the count equals the rows', async () => {
  const responses = await sendConcurrently(75, (index) => sendLike(getAlternatingMethod(index)));

  expect(responses.map(({ status }) => status).sort()).toEqual([
    ...Array(60).fill(200),
    ...Array(15).fill(429),
  ]);
  const { likeCount, rowCount } = await selectCounts();
  expect(likeCount).toBe(rowCount);
});

test('a rejected like changes nothing, says when to retry, and passes a minute later', async () => {
  await sendConcurrently(60, () => sendLike('DELETE'));

  const { status, headers, body } = await sendLike('PUT');

  expect(status).toBe(429);
  expect(body.message).toContain(
    `60 times a minute. Try again in ${headers['retry-after']} second`,
  );
  expect(await selectCounts()).toEqual({ likeCount: 0, rowCount: 0 });
  expect((await sendLike('PUT', community.author)).status).toBe(200);
  await ageRateLimits(community, 60);
  expect((await sendLike('PUT')).body).toEqual({ likeCount: 2, isLiked: true });
});

test.each(['hidden', 'deleted'])('a reader cannot like a %s post', async (status) => {
  await setPostStatus(community, post, status);

  expect((await sendLike('PUT')).status).toBe(404);
  expect(await selectCounts()).toEqual({ likeCount: 0, rowCount: 0 });
});
