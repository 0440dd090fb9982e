import { sql } from 'kysely';
import { afterEach, beforeEach, expect, test, vi } from 'vitest';

import { createFakePushSender } from '../../../dev/fakes/server/push-sender';
import { reviewMailJob } from '../../src/features/moderation/review-mail';
import { createMember, insertPost } from '../support/factories';
import { skipStartDelays, waitForJobs } from '../support/jobs';
import { sendValidRequest } from '../support/requests';
import { startTestServer } from '../support/test-server';
import { startPolling } from '../sync/poll-helpers';
import { createModerationCase } from './support';

let testServer;
let pushSender;
let moderationCase;
beforeEach(async () => {
  pushSender = createFakePushSender();
  testServer = await startTestServer({ pushSender, environment: { LOG_LEVEL: 'silent' } });
  moderationCase = await createModerationCase(testServer);
});
afterEach(() => testServer.close());

async function listMails() {
  await waitForJobs(testServer);
  return testServer.mailServer.messages;
}

async function reportNewPost(title) {
  const post = await insertPost(testServer, moderationCase.author, { title });
  const reporter = await createMember(testServer);
  await sendValidRequest(testServer, reporter, 'POST', `/posts/${post.id}/report`, {
    reason: 'spam',
  });
  return post;
}

async function advanceMinutes(minuteCount) {
  await sql`update users
    set review_mail_sent_at = review_mail_sent_at - make_interval(mins => ${minuteCount})`.execute(
    testServer.database,
  );
  await skipStartDelays(testServer, reviewMailJob.name);
}

test('the first report reaches each moderator who is not suspended, by push and mail', async () => {
  const { author, moderator, post, sendReports } = moderationCase;
  const suspendedModerator = await createMember(testServer, {
    isModerator: true,
    suspendedUntil: '2999-01-01',
  });
  for (const member of [author, moderator, suspendedModerator]) {
    await sendValidRequest(testServer, member, 'PUT', '/me/push-token', {
      token: member.id,
      platform: 'ios',
    });
  }
  await sendReports(1);
  expect(await listMails()).toMatchObject([
    {
      recipients: [moderator.email],
      subject: `A post needs review: ${post.title}`,
      text: expect.stringMatching(`has 1 report.\n.*/p/${post.id}`),
    },
  ]);

  await sendReports(3);
  expect(await listMails()).toHaveLength(1);
  expect(pushSender.batches).toMatchObject([{ tokens: [moderator.id], body: post.title }]);
});

test('the next mail waits 15 minutes, and covers every post that still waits', async () => {
  const { moderator, post, sendReports } = moderationCase;
  await sendReports(1);
  await listMails();
  await sendReports(4);
  await reportNewPost('Essays for sale');
  const { id } = await reportNewPost('Pool reopens');
  await sendValidRequest(testServer, moderator, 'POST', `/moderation/posts/${id}/dismiss`);
  await advanceMinutes(10);
  expect(await listMails()).toHaveLength(1);

  await advanceMinutes(5);
  const [, mail, ...laterMails] = await listMails();
  expect(laterMails).toEqual([]);
  expect(mail.subject).toBe('2 posts need review');
  expect(mail.text).toMatch(
    new RegExp(`${post.title}" was hidden automatically.*Essays for sale`, 's'),
  );
  expect(mail.text).not.toContain('Pool reopens');
});

test('no mail is sent once everything is reviewed', async () => {
  const { sendReports, sendDecision } = moderationCase;
  await sendReports(1);
  await listMails();
  await sendReports(4);
  await sendDecision('hide');
  await advanceMinutes(15);
  expect(await listMails()).toHaveLength(1);
});

test('a failed mail is retried without the interval, and concurrent jobs send one', async () => {
  const { moderator, sendReports } = moderationCase;
  vi.spyOn(testServer.services.mailer, 'sendMail').mockRejectedValueOnce(new Error('421'));
  await sendReports(1);
  expect(await listMails()).toHaveLength(1);

  await advanceMinutes(15);
  const runJob = () => reviewMailJob.run(testServer.services, { moderatorId: moderator.id });
  await Promise.all([runJob(), runJob(), runJob()]);
  expect(await listMails()).toHaveLength(2);
});

test('the poll counts the waiting posts for moderators only', async () => {
  const { author, moderator, sendDecision, sendAsAuthor } = moderationCase;
  const pollCounts = async (member) =>
    (await (await startPolling(testServer, member))()).status.reviewCounts;
  await reportNewPost('Essays for sale');
  await sendDecision('hide');
  expect(await pollCounts(moderator)).toEqual({ reportedPostCount: 1, editedHiddenPostCount: 0 });
  await sendAsAuthor('PATCH', { title: 'A corrected title' });
  expect(await pollCounts(moderator)).toEqual({ reportedPostCount: 1, editedHiddenPostCount: 1 });
  expect(await pollCounts(author)).toBeNull();
});

test('the summary tells a moderator when no other can review', async () => {
  const getIsLastModerator = async () =>
    (await moderationCase.getAsModerator('/moderation/summary')).isLastModerator;
  await createMember(testServer, {
    isModerator: true,
    suspendedUntil: '2099-01-01',
    suspensionReason: 'Spam',
  });
  expect(await getIsLastModerator()).toBe(true);
  await createMember(testServer, { isModerator: true });
  expect(await getIsLastModerator()).toBe(false);
});
