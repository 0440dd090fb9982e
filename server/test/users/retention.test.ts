import { sql } from 'kysely';
import { afterAll, beforeAll, expect, test } from 'vitest';

import { verifyData } from '../../src/admin/verify-data';
import { idempotencyKeyExpiryJob } from '../../src/features/publishing/jobs';
import { createModerationCase } from '../moderation/support';
import { dumpAllTables } from '../support/database-dump';
import { createMember, createMembers } from '../support/factories';
import { NEWS_INPUT } from '../support/publishing';
import { sendValidRequest } from '../support/requests';
import { startTestServer } from '../support/test-server';

let testServer;
beforeAll(async () => {
  testServer = await startTestServer();
});
afterAll(() => testServer.close());

const runSql = async (statement) => (await statement.execute(testServer.database)).rows;
const publishWithKey = (member, key) =>
  testServer.sendRequest(member, 'POST', '/posts', NEWS_INPUT, { 'idempotency-key': key });

test('a deleted post keeps no like, bookmark, attendance or hash of its text', async () => {
  const [author, reader] = await createMembers(testServer, 2);
  const { id } = (await publishWithKey(author, 'key')).body;
  await sendValidRequest(testServer, reader, 'PUT', `/posts/${id}/like`);
  await sendValidRequest(testServer, reader, 'PUT', `/posts/${id}/bookmark`);
  await runSql(sql`insert into attendances (post_id, user_id) values (${id}, ${reader.id})`);
  const listDependentRows = () =>
    runSql(sql`
      select from likes where post_id = ${id}
      union all select from bookmarks where post_id = ${id}
      union all select from attendances where post_id = ${id}
      union all select from idempotency_keys where post_id = ${id} and content_hash is not null`);
  expect(await listDependentRows()).toHaveLength(4);

  await sendValidRequest(testServer, author, 'DELETE', `/posts/${id}`);
  expect(await listDependentRows()).toEqual([]);
  expect((await publishWithKey(author, 'key')).body.reason).toBe('idempotency_conflict');
  await expect(verifyData(testServer.services)).resolves.toBeDefined();
});

test.each([
  [29, 1],
  [31, 0],
])('after %i days, %i idempotency keys remain', async (dayCount, expectedKeyCount) => {
  const author = await createMember(testServer);
  await publishWithKey(author, 'key');
  await runSql(
    sql`update idempotency_keys set created_at = now() - make_interval(days => ${dayCount})`,
  );
  await idempotencyKeyExpiryJob.run(testServer.services, {});
  expect(
    await runSql(sql`select from idempotency_keys where author_id = ${author.id}`),
  ).toHaveLength(expectedKeyCount);
});

test.each([[['dismiss']], [['restore']], [['hide', 'restore']]])(
  'after %j, no report keeps the text that the author removed',
  async (decisions) => {
    const { sendAsAuthor, sendReports, sendDecision } = await createModerationCase(testServer);
    await sendAsAuthor('PATCH', { body: 'My flatmate lives at 12 Marker Street.' });
    await sendReports(1);
    await sendAsAuthor('PATCH', { body: 'The address has been removed.' });

    for (const decision of decisions) {
      expect(await dumpAllTables(testServer)).toContain('marker street');
      await sendDecision(decision);
    }
    expect(await dumpAllTables(testServer)).not.toContain('marker');
  },
);
