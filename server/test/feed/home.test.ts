import { sql } from 'kysely';
import { expect, test } from 'vitest';

import { pruneLikeDeltasJob } from '../../src/features/feed/jobs';
import { insertPost } from '../support/factories';
import {
  addLikes,
  fetchAllIds,
  fetchPage,
  getIds,
  getTimeHoursAgo,
  HOUR_MS,
  setPostStatus,
  setUpCommunity,
} from './list-helpers';

const community = setUpCommunity();

const fetchHomePage = (query) => fetchPage(community, community.reader, '/posts', query);
const fetchHomeIds = (query) => fetchAllIds(community, community.reader, '/posts', query);

async function insertLikedPost(createdAt, likeCount = 0) {
  const post = await insertPost(community, community.author, { createdAt });
  await addLikes(community, post, likeCount);
  return post;
}

/** Inserts posts without likes, one hour apart, in Home's order. */
function insertHourlyPosts(postCount) {
  return Promise.all(
    Array.from({ length: postCount }, (_, index) => insertLikedPost(getTimeHoursAgo(index + 1))),
  );
}

test('an empty community has an empty page with the server time', async () => {
  const page = await fetchHomePage({ cursor: '' });

  expect(page).toEqual({ items: [], nextCursor: null, asOf: new Date(page.asOf).toISOString() });
});

test('likes lift an older post on Home but not in News', async () => {
  const newerPost = await insertLikedPost(getTimeHoursAgo(2));
  const likedPost = await insertLikedPost(getTimeHoursAgo(3), 10);

  expect(await fetchHomeIds()).toEqual([likedPost.id, newerPost.id]);
  expect(await fetchHomeIds({ feed: 'news' })).toEqual([newerPost.id, likedPost.id]);
});

test('a like counts on the next refresh', async () => {
  const [firstPost, secondPost] = await insertHourlyPosts(2);
  expect(await fetchHomeIds()).toEqual([firstPost.id, secondPost.id]);

  await community.sendRequest(community.reader, 'PUT', `/posts/${secondPost.id}/like`);

  expect(await fetchHomeIds()).toEqual([secondPost.id, firstPost.id]);
});

test.each(['home', 'news'])('45 tied posts each appear once in %s', async (feed) => {
  const createdAt = getTimeHoursAgo(5);
  const posts = await Promise.all(Array.from({ length: 45 }, () => insertLikedPost(createdAt, 3)));

  expect(await fetchHomeIds({ feed })).toEqual(getIds(posts).sort().reverse());
});

test.each([1, 2, 20])('posts past 30 days follow by date, in pages of %i', async (limit) => {
  const posts = [
    await insertLikedPost(getTimeHoursAgo(29 * 24)),
    await insertLikedPost(getTimeHoursAgo(31 * 24)),
    await insertLikedPost(getTimeHoursAgo(400 * 24), 500),
  ];

  expect(await fetchHomeIds({ limit })).toEqual(getIds(posts));
});

test('a post aged exactly 30 days is ranked, and one a millisecond older is not', async () => {
  const [, unlikedPost] = [
    await insertLikedPost(getTimeHoursAgo(1)),
    await insertLikedPost(getTimeHoursAgo(29 * 24)),
  ];
  const { asOf, nextCursor } = await fetchHomePage({ limit: 1 });
  const boundaryMs = Date.parse(asOf) - 30 * 24 * HOUR_MS;
  const [rankedPost, unrankedPost] = await Promise.all(
    [boundaryMs, boundaryMs - 1].map((timeMs) =>
      insertPost(community, community.author, { createdAt: new Date(timeMs), likeCount: 9 }),
    ),
  );

  expect(await fetchHomeIds({ limit: 1, cursor: nextCursor })).toEqual(
    getIds([rankedPost, unlikedPost, unrankedPost]),
  );
});

test('posts 20 and 25 gain likes between pages: no repeat, no gap, current counts', async () => {
  const posts = await insertHourlyPosts(30);
  const firstPage = await fetchHomePage();

  await addLikes(community, posts[19], 200);
  await addLikes(community, posts[24], 300);
  const secondPage = await fetchHomePage({ cursor: firstPage.nextCursor });

  expect(getIds([...firstPage.items, ...secondPage.items])).toEqual(getIds(posts));
  expect(secondPage.items[4].likeCount).toBe(300);
  expect(secondPage.asOf).toBe(firstPage.asOf);
});

test('a later post that is liked and then hidden does not appear', async () => {
  const posts = await insertHourlyPosts(23);
  const { nextCursor } = await fetchHomePage();

  await addLikes(community, posts[21], 1);
  await setPostStatus(community, posts[21], 'hidden');

  expect(await fetchHomeIds({ cursor: nextCursor })).toEqual([posts[20].id, posts[22].id]);
});

test('likes that were uncommitted during the first page do not move a post', async () => {
  const posts = await insertHourlyPosts(4);

  const { nextCursor } = await community.database.transaction().execute(async (transaction) => {
    await addLikes({ database: transaction }, posts[3], 50);
    // A later transaction commits first, which puts the open one inside the snapshot's range.
    await addLikes(community, posts[0], 1);
    return fetchHomePage({ limit: 2 });
  });

  expect(await fetchHomeIds({ cursor: nextCursor })).toEqual(getIds(posts.slice(2)));
});

test('pruning removes old like deltas and keeps those that a cursor can need', async () => {
  const posts = await insertHourlyPosts(3);
  const ageDeltas = () =>
    sql`update like_deltas set created_at = created_at - interval '61 minutes'`.execute(
      community.database,
    );
  await addLikes(community, posts[0], 2);
  await ageDeltas();
  const { nextCursor } = await fetchHomePage({ limit: 1 });
  await addLikes(community, posts[2], 40);
  await ageDeltas();

  await pruneLikeDeltasJob.run(community.services, {});

  const { rows } = await sql`select distinct post_id from like_deltas`.execute(community.database);
  expect(rows).toEqual([{ postId: posts[2].id }]);
  expect(await fetchHomeIds({ cursor: nextCursor })).toEqual(getIds(posts.slice(1)));
});
