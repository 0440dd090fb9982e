import { sql } from 'kysely';
import { afterAll, beforeAll, expect, onTestFinished, test } from 'vitest';

import { verifyData } from '../../src/admin/verify-data';
import { createMember, createMembers, insertPost } from '../support/factories';
import { skipStartDelays, waitForJobs } from '../support/jobs';
import { waitForBlockedQuery } from '../support/locks';
import { NEWS_INPUT } from '../support/publishing';
import { sendValidRequest } from '../support/requests';
import { startTestServer } from '../support/test-server';

let testServer;
beforeAll(async () => {
  testServer = await startTestServer();
});
afterAll(() => testServer.close());

const runSql = async (statement) => (await statement.execute(testServer.database)).rows;

/** Inserts 10,000 posts that `member` likes, and attends one in ten of. */
async function insertLikedPosts(member) {
  const author = await createMember(testServer);
  await runSql(sql`alter table posts disable trigger posts_search`);
  for (let batchIndex = 0; batchIndex < 20; batchIndex++) {
    await runSql(sql`
      with new_posts as (
        insert into posts (author_id, title, body, category)
        select ${author.id}, ${NEWS_INPUT.title}, ${NEWS_INPUT.body}, 'news'
        from generate_series(1, 500) returning id),
      new_likes as (insert into likes (post_id, user_id) select id, ${member.id} from new_posts)
      insert into attendances (post_id, user_id) select id, ${member.id} from new_posts limit 50`);
  }
}

test('a deletion with 10,000 likes that waits for one post holds no other post', async () => {
  const [member, reader] = await createMembers(testServer, 2);
  await insertLikedPosts(member);
  const posts = await runSql(sql`select id from posts order by id`);

  let deletion;
  await testServer.database.transaction().execute(async (transaction) => {
    await sql`select from posts where id = ${posts.at(-1).id} for update`.execute(transaction);
    deletion = testServer.sendRequest(member, 'DELETE', '/me');
    await waitForBlockedQuery(transaction);

    expect(await runSql(sql`select from posts for no key update skip locked`)).toHaveLength(9999);
    expect(await sendValidRequest(testServer, reader, 'PUT', `/posts/${posts[0].id}/like`)).toEqual(
      {
        likeCount: 1,
        isLiked: true,
      },
    );
  });

  expect((await deletion).status).toBe(204);
  await skipStartDelays(testServer, 'complete-account-deletion');
  await waitForJobs(testServer);
  expect(
    await runSql(sql`select sum(like_count) as likes, sum(attendee_count) as attendees from posts`),
  ).toEqual([{ likes: '1', attendees: '0' }]);
  await expect(verifyData(testServer.services)).resolves.toBeDefined();
});

test("a deletion that waits for one of the member's posts has committed the newer ones", async () => {
  const member = await createMember(testServer);
  const { id } = await insertPost(testServer, member, { createdAt: '2020-01-01' });
  await insertPost(testServer, member);

  let deletion;
  await testServer.database.transaction().execute(async (transaction) => {
    await sql`select from posts where id = ${id} for update`.execute(transaction);
    deletion = testServer.sendRequest(member, 'DELETE', '/me');
    await waitForBlockedQuery(transaction);
    expect(await runSql(sql`select id from posts where author_id = ${member.id}`)).toEqual([
      { id },
    ]);
  });
  expect((await deletion).status).toBe(204);
});

test('an interrupted deletion has revoked the sessions, and a job completes it', async () => {
  const member = await createMember(testServer);
  await insertPost(testServer, member);
  const findUser = () => runSql(sql`select from users where id = ${member.id}`);
  const removeFault = () => runSql(sql`drop function if exists raise_fault cascade`);
  onTestFinished(removeFault);
  await runSql(sql`
    create function raise_fault() returns trigger language plpgsql
      as 'begin raise query_canceled; end';
    create trigger users_fault before delete on users execute function raise_fault()`);

  await sendValidRequest(testServer, member, 'DELETE', '/me');
  expect((await testServer.sendRequest(member, 'GET', '/me')).status).toBe(401);
  expect(await findUser()).toHaveLength(1);

  await removeFault();
  await skipStartDelays(testServer, 'complete-account-deletion');
  await waitForJobs(testServer);
  expect(await findUser()).toEqual([]);
});
