import { setTimeout } from 'node:timers/promises';

import { startSourceServer } from '../../../dev/source-server';
import { addSource } from '../../src/features/sources/add-source';
import { createRss } from '../sources/documents';
import { createMember } from '../support/factories';
import { uploadImage } from '../support/images';
import { listPendingJobs } from '../support/jobs';
import { sendValidRequest } from '../support/requests';
import { mistypeCode, receiveCode, verifyCode } from '../support/sign-in';

/** The origin of a dump's source, which `restoreRelease` replaces with a loopback one. */
export const SOURCE_ORIGIN = 'https://paper.invalid';

/** The tests' own `waitForJobs` runs only inside Vitest. */
async function waitForJobs(testServer) {
  while ((await listPendingJobs(testServer)).length > 0) await setTimeout(100);
}

async function importFeed({ services }) {
  const site = await startSourceServer();
  const item = {
    title: 'Letters',
    link: 'https://paper.example.edu/1',
    description: '<p>Sir,</p>',
  };
  site.responses.set('/feed', createRss(item));
  await addSource(services, { url: `${site.url}/feed`, name: 'Student Paper', category: 'extra' });
  await site.close();
  await services.pool.query(
    `update sources
    set url = $1, document_metadata = document_metadata || jsonb_build_object('url', $1::text)`,
    [`${SOURCE_ORIGIN}/feed`],
  );
}

/** Uses every feature that stores data. upgrade.test.ts expects the result. */
export async function populateRelease(testServer) {
  const sendRequest = (...request) => sendValidRequest(testServer, ...request);
  const addMember = (name, columns) =>
    createMember(testServer, { email: `${name}@example.edu`, ...columns });
  const publishWithKey = (member, fields) =>
    sendRequest(
      member,
      'POST',
      '/posts',
      { body: 'First line.\nSecond line 🎉', ...fields },
      { 'idempotency-key': fields.category },
    );

  const author = await addMember('author', { displayName: 'Zoë' });
  const reader = await addMember('reader', { isModerator: true });
  const spammer = await addMember('spammer');
  const imagePath = await uploadImage(testServer, author);
  const news = await publishWithKey(author, { title: 'Café reopens', category: 'news', imagePath });
  const event = await publishWithKey(author, {
    title: 'Open-air cinema',
    category: 'event',
    eventStart: '2099-06-01T19:00Z',
  });
  const spam = await publishWithKey(spammer, { title: 'Essays for sale', category: 'extra' });
  await waitForJobs(testServer);
  for (const request of [
    ['PUT', `/posts/${news.id}/like`],
    ['PUT', `/posts/${event.id}/bookmark`],
    ['PUT', `/posts/${event.id}/attendance`],
    ['POST', `/posts/${news.id}/report`, { reason: 'false_info', note: 'It is still closed.' }],
    ['POST', `/moderation/posts/${spam.id}/hide`, { reason: 'Spam' }],
    ['PUT', `/moderation/members/${spammer.id}/suspension`, { durationDays: 7, reason: 'Spam' }],
    ['PUT', `/moderation/members/${author.id}/verification`],
    ['PUT', '/moderation/notice', { postId: news.id, durationHours: 24, shouldNotify: false }],
    ['PUT', `/me/blocks/${spammer.id}`],
    ['PUT', '/me/push-token', { token: 'device-token', platform: 'ios' }],
  ]) {
    await sendRequest(reader, ...request);
  }
  await sendRequest(author, 'PUT', `/posts/${event.id}/cancellation`, { note: 'Rain' });
  await sendRequest(await addMember('former'), 'DELETE', '/me');
  const code = await receiveCode(testServer, author.email);
  await verifyCode(testServer, author.email, mistypeCode(code));
  await importFeed(testServer);
  await waitForJobs(testServer);

  // With these times, the tests take the same path on any later date.
  await testServer.services.pool.query(`
    update posts set created_at = created_at - interval '2 years';
    update campus_notice set expires_at = '2099-01-01Z';
    update notifications set created_at = '2099-01-01Z'`);
}
