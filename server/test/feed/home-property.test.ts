import fc from 'fast-check';
import { afterAll, beforeAll, expect, test } from 'vitest';

import { startServer } from '../../src/start-server';
import { createMember, insertPost } from '../support/factories';
import { getIds, HOUR_MS, insertBlock, setPostStatus, setUpCommunity } from './list-helpers';

const WINDOW_HOURS = 30 * 24;
const MEMBER_COUNT = 40;
const AUTHOR_COUNT = 8;

const community = setUpCommunity();
let secondInstance;

beforeAll(async () => {
  secondInstance = await startServer(community.services.config, { pushSender: null });
});
afterAll(() => secondInstance.close());

const authorIndex = fc.nat(AUTHOR_COUNT - 1);
const postIndex = fc.nat(1000);
// The constants produce ties, and values on both sides of the window's and the buckets' edges.
const ageHours = fc.oneof(
  fc.constantFrom(0, 2, 14, WINDOW_HOURS - 0.01, WINDOW_HOURS, WINDOW_HOURS + 0.01),
  fc.nat(48 * 60).map((minutes) => minutes / 60),
  fc.nat(2 * WINDOW_HOURS),
);
const likeCount = fc.oneof(fc.constantFrom(0, 1, 2, 3, 6, 7, 14, 15), fc.nat(MEMBER_COUNT));
const createChange = (type, weight, fields) => ({
  weight,
  arbitrary: fc.record({ type: fc.constant(type), ...fields }),
});
const change = fc.oneof(
  createChange('like', 6, { postIndex, likeCount }),
  createChange('unlike', 6, { postIndex, likeCount }),
  createChange('publish', 2, { authorIndex }),
  createChange('setStatus', 2, { postIndex, status: fc.constantFrom('hidden', 'deleted') }),
  createChange('block', 1, { authorIndex }),
  createChange('deleteAccount', 1, { memberIndex: fc.nat(MEMBER_COUNT - 1) }),
);
const scenario = fc.record({
  initialPosts: fc.array(fc.record({ authorIndex, ageHours, likeCount }), {
    minLength: 1,
    maxLength: 60,
    size: 'max',
  }),
  limit: fc.integer({ min: 1, max: 9 }),
  changesByPage: fc.array(fc.array(change, { maxLength: 5 }), { maxLength: 8 }),
});

/** The definition of Home: a plain sort of all posts. */
function sortByFormula(posts, asOf) {
  const getScore = (post) => {
    const hours = (Date.parse(asOf) - post.createdAt) / HOUR_MS;
    return hours > WINDOW_HOURS ? 0 : (post.likeCount + 1) / (hours + 2) ** 1.5;
  };
  return posts.toSorted(
    (left, right) =>
      getScore(right) - getScore(left) ||
      right.createdAt - left.createdAt ||
      (right.id > left.id ? 1 : -1),
  );
}

async function createState(initialPosts) {
  const { database } = community;
  await database.deleteFrom('users').execute();
  const emails = Array.from({ length: MEMBER_COUNT }, (_, index) => `${index}@example.edu`);
  const state = {
    reader: await createMember(community),
    members: await database
      .insertInto('users')
      .values(emails.map((email) => ({ email })))
      .returning('id')
      .execute(),
    posts: [],
    blockedIds: new Set(),
  };
  const startMs = Date.now() - 1000;
  for (const post of initialPosts) {
    const createdAt = new Date(startMs - post.ageHours * HOUR_MS);
    state.posts.push(await insertPost(community, state.members[post.authorIndex], { createdAt }));
    await applyChange(state, { ...post, type: 'like', postIndex: state.posts.length - 1 });
  }
  return state;
}

async function applyChange({ reader, members, posts, blockedIds, asOf }, { type, ...fields }) {
  const { database } = community;
  const post = posts[fields.postIndex % posts.length];
  const author = members[fields.authorIndex];
  const likerIds = getIds(members.slice(0, fields.likeCount));
  const isPostStored = getIds(members).includes(post?.authorId);
  if (type === 'like' && likerIds.length > 0 && isPostStored) {
    await database
      .insertInto('likes')
      .values(likerIds.map((userId) => ({ userId, postId: post.id })))
      .onConflict((conflict) => conflict.doNothing())
      .execute();
  } else if (type === 'unlike' && likerIds.length > 0) {
    await database
      .deleteFrom('likes')
      .where('postId', '=', post.id)
      .where('userId', 'in', likerIds)
      .execute();
  } else if (type === 'publish') {
    const createdAt = new Date(Date.parse(asOf) + 1);
    posts.push(await insertPost(community, author, { createdAt }));
  } else if (type === 'setStatus') {
    await setPostStatus(community, post, fields.status);
  } else if (type === 'block') {
    blockedIds.add(author.id);
    await insertBlock(community, reader, author);
  } else if (type === 'deleteAccount') {
    const [member] = members.splice(fields.memberIndex % members.length, 1);
    await database.deleteFrom('users').where('id', '=', member.id).execute();
  }
}

/** Counts the rows of `likes`, so that the expected order does not rely on the trigger. */
async function selectListedPosts({ blockedIds }) {
  const { rows } = await community.services.pool.query(`
    select id, author_id as "authorId", created_at as "createdAt",
      (select count(*)::integer from likes where post_id = posts.id) as "likeCount"
    from posts where status = 'visible'`);
  return rows.filter(({ authorId }) => !blockedIds.has(authorId));
}

async function fetchHomePage(pageIndex, reader, query) {
  const { server } = pageIndex % 2 === 0 ? community : secondInstance;
  const headers = { authorization: `Bearer ${reader.token}` };
  return (await server.inject({ url: '/posts', query, headers })).json();
}

async function checkScroll({ initialPosts, limit, changesByPage }) {
  const state = await createState(initialPosts);
  let remainingIds;
  let cursor = '';
  for (let pageIndex = 0; cursor !== null; pageIndex += 1) {
    const page = await fetchHomePage(pageIndex, state.reader, { limit, cursor });
    const listedPosts = await selectListedPosts(state);
    const likeCounts = new Map(listedPosts.map((post) => [post.id, post.likeCount]));
    state.asOf ??= page.asOf;
    remainingIds ??= getIds(sortByFormula(listedPosts, page.asOf));
    remainingIds = remainingIds.filter((id) => likeCounts.has(id));

    const expectedItems = remainingIds.splice(0, limit).map((id) => [id, likeCounts.get(id)]);
    expect(page.items.map((post) => [post.id, post.likeCount])).toEqual(expectedItems);
    expect(page.nextCursor !== null).toBe(remainingIds.length > 0);

    for (const pageChange of changesByPage[pageIndex] ?? []) await applyChange(state, pageChange);
    cursor = page.nextCursor;
  }
}

test("a scroll across two servers keeps the formula's order of its first page", async () => {
  await fc.assert(fc.asyncProperty(scenario, checkScroll), { seed: 20_270_107, numRuns: 40 });
}, 180_000);
