// Stores a database of the current version for upgrade.test.ts. Run it once per release, with
// pg_dump on PATH: npx tsx server/test/upgrade/create-release-dump.ts

import { execFileSync } from 'node:child_process';
import { writeFileSync } from 'node:fs';

import sharp from 'sharp';

import manifest from '../../package.json' with { type: 'json' };
import { storeImage } from '../../src/features/media/store-image';
import { createMember } from '../support/factories';
import { sendValidRequest } from '../support/requests';
import { requestCode } from '../support/sign-in';
import { startTestServer } from '../support/test-server';

const testServer = await startTestServer();

const author = await createMember(testServer, { email: 'author@example.edu', displayName: 'Zoë' });
const reader = await createMember(testServer, { email: 'reader@example.edu', isModerator: true });
const spammer = await createMember(testServer, { email: 'spammer@example.edu' });
const canvas = sharp({ create: { width: 40, height: 30, channels: 3, background: 'teal' } });
const { imagePath } = await storeImage(
  testServer.services,
  author.id,
  await canvas.png().toBuffer(),
);
const publishWithKey = (member, fields) =>
  sendValidRequest(
    testServer,
    member,
    'POST',
    '/posts',
    { body: 'First line.\nSecond line 🎉', ...fields },
    { 'idempotency-key': fields.category },
  );

const news = await publishWithKey(author, { title: 'Café reopens', category: 'news', imagePath });
const event = await publishWithKey(author, {
  title: 'Open-air cinema',
  category: 'event',
  eventStart: '2099-06-01T19:00Z',
});
const spam = await publishWithKey(spammer, { title: 'Essays for sale', category: 'extra' });
for (const request of [
  ['PUT', `/posts/${news.id}/like`],
  ['PUT', `/posts/${event.id}/bookmark`],
  ['POST', `/posts/${news.id}/report`, { reason: 'false_info', note: 'It is still closed.' }],
  ['POST', `/moderation/posts/${spam.id}/hide`, { reason: 'Spam' }],
  ['PUT', `/moderation/members/${spammer.id}/suspension`, { durationDays: 7, reason: 'Spam' }],
  ['PUT', `/me/blocks/${spammer.id}`],
  ['PUT', '/me/push-token', { token: 'device-token', platform: 'ios' }],
]) {
  await sendValidRequest(testServer, reader, ...request);
}
await requestCode(testServer, author.email);
// Past Home's 30 days already, so that the test takes the same path on any later date.
await testServer.services.pool.query(
  `update posts set created_at = created_at - interval '2 years'`,
);

const options = ['--inserts', '--no-owner', '--no-privileges', '--exclude-table-data=like_deltas'];
const dump = execFileSync('pg_dump', [...options, testServer.services.config.databaseUrl]);
// Comments and psql's backslash commands are removed, so that the driver can run the file.
const statements = dump
  .toString()
  .replace(/^(--|\\(un)?restrict ).*\n/gm, '')
  .replace(/\n{2,}/g, '\n');
writeFileSync(new URL(`dumps/${manifest.version}.sql`, import.meta.url), statements.trimStart());
await testServer.close();
