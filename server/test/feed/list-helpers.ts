import { sql } from 'kysely';
import { afterAll, beforeAll, beforeEach, expect } from 'vitest';

import { createMember } from '../support/factories';
import { startTestServer } from '../support/test-server';

export const HOUR_MS = 3_600_000;

export const getTimeHoursAgo = (hours) => new Date(Date.now() - hours * HOUR_MS);

export const getIds = (posts) => posts.map(({ id }) => id);

/** Starts one server for the file. Each test gets no posts and a new `reader` and `author`. */
export function setUpCommunity() {
  const community = {};
  beforeAll(async () => {
    Object.assign(community, await startTestServer());
  });
  afterAll(() => community.close());
  beforeEach(async () => {
    await community.database.deleteFrom('posts').execute();
    community.reader = await createMember(community);
    community.author = await createMember(community);
  });
  return community;
}

export async function fetchPage(testServer, member, path, query = {}) {
  const url = `${path}?${new URLSearchParams(query)}`;
  const { status, body } = await testServer.sendRequest(member, 'GET', url);
  expect(status, body.message).toBe(200);
  return body;
}

/** Returns the ids of all pages from `query.cursor` on, and checks that only the last is short. */
export async function fetchAllIds(testServer, member, path, query = {}) {
  const { items, nextCursor } = await fetchPage(testServer, member, path, query);
  if (nextCursor === null) return getIds(items);
  expect(items).toHaveLength(query.limit ?? 20);
  const laterIds = await fetchAllIds(testServer, member, path, { ...query, cursor: nextCursor });
  expect(laterIds).not.toHaveLength(0);
  return [...getIds(items), ...laterIds];
}

/** Likes `post` as `likeCount` new members. */
export async function addLikes({ database }, post, likeCount) {
  await sql`
    with likers as (
      insert into users (email)
      select gen_random_uuid() || '@example.edu' from generate_series(1, ${likeCount}) returning id
    )
    insert into likes (post_id, user_id) select ${post.id}, id from likers`.execute(database);
}

export async function setPostStatus({ database }, post, status) {
  await database.updateTable('posts').set({ status }).where('id', '=', post.id).execute();
}

export async function insertBlock({ database }, blocker, blocked) {
  await database
    .insertInto('blocks')
    .values({ blockerId: blocker.id, blockedId: blocked.id })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}
