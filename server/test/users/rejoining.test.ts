import { sql } from 'kysely';
import { afterAll, beforeAll, expect, test } from 'vitest';

import { tombstoneExpiryJob } from '../../src/features/account/tombstones';
import { reportExpiryJob } from '../../src/features/moderation/jobs';
import { hashEmail } from '../../src/infrastructure/identity/keyed-hash';
import { createModerationCase } from '../moderation/support';
import { createMember, createMembers, insertPost } from '../support/factories';
import { NEWS_INPUT, publishPost } from '../support/publishing';
import { sendValidRequest } from '../support/requests';
import { signIn } from '../support/sign-in';
import { startTestServer } from '../support/test-server';
import { startPolling } from '../sync/poll-helpers';

let testServer;
beforeAll(async () => {
  testServer = await startTestServer();
});
afterAll(() => testServer.close());

const deleteAccount = (member) => sendValidRequest(testServer, member, 'DELETE', '/me');

async function joinCommunity({ email }) {
  const newMember = await signIn(testServer, email);
  await sendValidRequest(testServer, newMember, 'PUT', '/me', { displayName: 'New Start' });
  return newMember;
}

async function rejoinCommunity(member) {
  await deleteAccount(member);
  return joinCommunity(member);
}

/** Moves every deletion and suspension `dayCount` days back, and runs the expiry jobs. */
async function advanceDays(dayCount) {
  const interval = sql`make_interval(days => ${dayCount})`;
  await sql`
    with aged_posts as (update posts set deleted_at = deleted_at - ${interval})
    update users set deleted_at = deleted_at - ${interval},
      suspended_until = suspended_until - ${interval}`.execute(testServer.database);
  for (const job of [reportExpiryJob, tombstoneExpiryJob]) await job.run(testServer.services, {});
}

function findTombstone({ email }) {
  return testServer.database
    .selectFrom('users')
    .selectAll()
    .where('email', '=', hashEmail(testServer.services.config, email))
    .executeTakeFirst();
}

test('a member with nothing to retain leaves no tombstone', async () => {
  const member = await createMember(testServer);
  await publishPost(testServer, member);
  await deleteAccount(member);
  expect(await findTombstone(member)).toBeUndefined();
});

test('a block applies again after rejoining, and can be lifted', async () => {
  const [blocker, member] = await createMembers(testServer, 2);
  const listIds = async (url) =>
    (await sendValidRequest(testServer, blocker, 'GET', url)).items.map(({ id }) => id);
  await sendValidRequest(testServer, blocker, 'PUT', `/me/blocks/${member.id}`);
  const sendPoll = await startPolling(testServer, blocker);
  await deleteAccount(member);
  expect(await listIds('/me/blocks')).toEqual([]);
  await advanceDays(179);

  const newMember = await joinCommunity(member);
  const post = await publishPost(testServer, newMember);
  expect(newMember.id).not.toBe(member.id);
  expect(await listIds('/posts?feed=news')).not.toContain(post.id);
  expect(await listIds('/me/blocks')).toEqual([newMember.id]);
  expect((await sendPoll()).blockedMemberIds).toEqual([newMember.id]);
  await sendValidRequest(testServer, blocker, 'DELETE', `/me/blocks/${newMember.id}`);
  expect(await listIds('/posts?feed=news')).toContain(post.id);
});

test.each(['before', 'after'])(
  'five reporters who rejoin %s the restore cannot hide the post again',
  async (order) => {
    const { sendReport, sendDecision, getStoredState } = await createModerationCase(testServer);
    const reporters = await createMembers(testServer, 5);
    for (const reporter of reporters) await sendReport(reporter);
    if (order === 'after') await sendDecision('restore');
    const newMembers = await Promise.all(reporters.map(rejoinCommunity));
    await sendDecision('restore');

    for (const member of newMembers) {
      expect((await sendReport(member)).body.reason).toBe('already_reported');
    }
    expect(await getStoredState()).toMatchObject({ status: 'visible', reportCount: 0 });
  },
);

test('open reports against a deleted author remain, and a suspension awaits their return', async () => {
  const { author, moderator, post, sendReports, findQueueItem } =
    await createModerationCase(testServer);
  await sendReports(2);
  await deleteAccount(author);

  const item = await findQueueItem('deleted');
  expect(item).toMatchObject({ reportCount: 2, reportedVersions: [{ title: post.title }] });
  expect(JSON.stringify(item)).not.toMatch(new RegExp(`${author.id}|${author.displayName}`));
  const url = `/moderation/members/${item.author.id}/suspension`;
  expect(
    await sendValidRequest(testServer, moderator, 'PUT', url, { durationDays: 7, reason: 'Scam' }),
  ).toMatchObject({ email: null, displayName: null });

  const newMember = await joinCommunity(author);
  expect(newMember.suspension.reason).toBe('Scam');
  expect((await findQueueItem('deleted')).author).toMatchObject({ displayName: 'New Start' });
});

test('the reports against a deleted author expire after 30 days, with the tombstone', async () => {
  const { author, sendReports, findQueueItem } = await createModerationCase(testServer);
  await sendReports(1);
  await deleteAccount(author);
  await advanceDays(29);
  expect(await findQueueItem('deleted')).toBeDefined();
  await advanceDays(2);
  expect(await findQueueItem('deleted')).toBeUndefined();
  expect(await findTombstone(author)).toBeUndefined();
});

test.each([
  [7, 8, { suspensionReason: null }],
  [7, 181, undefined],
  [365, 364, { suspensionReason: 'Spam' }],
  [365, 366, undefined],
])(
  'a blocked member suspended for %i days has after %i days the tombstone %j',
  async (durationDays, dayCount, expectedColumns) => {
    const { author, moderator } = await createModerationCase(testServer);
    const url = `/moderation/members/${author.id}/suspension`;
    await sendValidRequest(testServer, moderator, 'PUT', url, { durationDays, reason: 'Spam' });
    await sendValidRequest(testServer, moderator, 'PUT', `/me/blocks/${author.id}`);
    await deleteAccount(author);
    await advanceDays(dayCount);
    expect(await findTombstone(author)).toEqual(
      expectedColumns && expect.objectContaining(expectedColumns),
    );
  },
);

test('a suspension persists after rejoining twice, and admits only the first name', async () => {
  const suspension = { until: '2999-01-01T00:00:00.000Z', reason: 'Spam' };
  let member = await createMember(testServer, {
    suspendedUntil: suspension.until,
    suspensionReason: suspension.reason,
  });
  for (let round = 0; round < 2; round++) {
    await testServer.database.deleteFrom('rateLimits').execute();
    member = await rejoinCommunity(member);
    expect(member.suspension).toEqual(suspension);
    const { body } = await testServer.sendRequest(member, 'POST', '/posts', NEWS_INPUT);
    expect(body.reason).toBe('suspended');
    const renaming = await testServer.sendRequest(member, 'PUT', '/me', { displayName: 'Again' });
    expect(renaming.body.reason).toBe('suspended');
  }
});

test('the daily post limit persists after rejoining', async () => {
  const member = await createMember(testServer);
  for (let index = 0; index < 10; index++) await publishPost(testServer, member);
  const newMember = await rejoinCommunity(member);
  expect((await testServer.sendRequest(newMember, 'POST', '/posts', NEWS_INPUT)).status).toBe(429);
});

test('the daily report limit persists after rejoining', async () => {
  const [member, author] = await createMembers(testServer, 2);
  async function reportNewPost(reporter) {
    const { id } = await insertPost(testServer, author);
    return testServer.sendRequest(reporter, 'POST', `/posts/${id}/report`, { reason: 'spam' });
  }
  for (let index = 0; index < 30; index++) await reportNewPost(member);
  expect((await reportNewPost(await rejoinCommunity(member))).status).toBe(429);
});
