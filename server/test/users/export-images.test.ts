import { afterAll, beforeAll, expect, test } from 'vitest';

import { exportAccount } from '../../src/features/account/export-account';
import { createMember } from '../support/factories';
import { uploadImage } from '../support/images';
import { publishPost } from '../support/publishing';
import { sendValidRequest } from '../support/requests';
import { startTestServer } from '../support/test-server';

const EXPORT_URL = '/me/export?include=images';

let testServer;
beforeAll(async () => {
  testServer = await startTestServer();
});
afterAll(() => testServer.close());

async function publishImage(member) {
  const imagePath = await uploadImage(testServer, member);
  await publishPost(testServer, member, { imagePath });
  return imagePath;
}

test('the export holds the full-size images on request', async () => {
  const member = await createMember(testServer);
  const imagePath = await publishImage(member);
  const file = await sendValidRequest(testServer, member, 'GET', imagePath);

  const { images, imageNotice } = await sendValidRequest(testServer, member, 'GET', EXPORT_URL);
  expect(images).toEqual({ [imagePath]: `data:image/webp;base64,${file.toString('base64')}` });
  expect(imageNotice).toBeUndefined();
  expect((await sendValidRequest(testServer, member, 'GET', '/me/export')).images).toEqual({});
});

test('unreadable images and the oldest past the size limit are left out, with a notice', async () => {
  const member = await createMember(testServer);
  await publishImage(member);
  const expectedPath = await publishImage(member);
  await testServer.services.mediaStorage.removeImage(await publishImage(member));

  const { images, imageNotice } = await exportAccount(testServer.services, member.id, 1);
  expect(Object.keys(images)).toEqual([expectedPath]);
  expect(imageNotice).toContain('leaves out 2 of your photos');
});

test('a member exports with images five times in 24 hours', async () => {
  const member = await createMember(testServer);
  for (let index = 0; index < 5; index++) {
    await sendValidRequest(testServer, member, 'GET', EXPORT_URL);
  }
  expect((await testServer.sendRequest(member, 'GET', EXPORT_URL)).body.message).toBe(
    'You can export your data 5 times in 24 hours. Try again in 24 hours.',
  );
});
