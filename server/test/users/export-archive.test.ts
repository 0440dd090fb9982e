import { randomBytes, randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { buffer } from 'node:stream/consumers';

import { afterAll, afterEach, beforeAll, beforeEach, expect, test, vi } from 'vitest';

import { createExportArchive } from '../../src/features/account/export-archive';
import { readExportArchive } from '../support/archives';
import { createMember, insertPost } from '../support/factories';
import { sendValidRequest } from '../support/requests';
import { startTestServer } from '../support/test-server';

let testServer;
let member;
beforeAll(async () => {
  testServer = await startTestServer({ environment: { LOG_LEVEL: 'silent' } });
});
afterAll(() => testServer.close());
beforeEach(async () => {
  member = await createMember(testServer);
});
afterEach(() => vi.restoreAllMocks());

async function insertPhotoPost(byteCount = 1000) {
  const imagePath = `/media/${randomUUID()}`;
  const full = randomBytes(byteCount);
  const thumbnail = full.subarray(0, 1);
  await testServer.services.mediaStorage.writeImage(imagePath, {
    thumbnail,
    medium: thumbnail,
    full,
  });
  await testServer.database
    .insertInto('images')
    .values({ path: imagePath, uploaderId: member.id, width: 1, height: 1, thumbhash: '' })
    .execute();
  await insertPost(testServer, member, { imagePath });
  return { imagePath, full };
}

const fetchArchive = async () =>
  readExportArchive(await sendValidRequest(testServer, member, 'GET', '/me/export.zip'));

test('the archive holds all 52 photos, which are read as it is consumed', async () => {
  const photos = await Promise.all(Array.from({ length: 52 }, () => insertPhotoPost(240_000)));

  const { account, files } = await fetchArchive();
  expect(account.posts).toHaveLength(52);
  expect(account.imageNotice).toBeUndefined();
  expect(Object.keys(files)).toHaveLength(52);
  for (const { imagePath, full } of photos) {
    expect(full.equals(files[account.images[imagePath]])).toBe(true);
  }

  const readImage = vi.spyOn(testServer.services.mediaStorage, 'readImage');
  const stream = await createExportArchive(testServer.services, member.id);
  await once(stream, 'readable');
  // A complete download takes as long as the paused stream would need to read ahead.
  await fetchArchive();
  expect(readImage.mock.calls.length).toBeLessThanOrEqual(52 + 2);
  await buffer(stream);
  expect(readImage).toHaveBeenCalledTimes(2 * 52);
});

test('a post id has its title beside it, unless the member may not read the post', async () => {
  const author = await createMember(testServer);
  const visiblePost = await insertPost(testServer, author, { title: 'Open-air cinema' });
  const hiddenPost = await insertPost(testServer, author);
  for (const { id } of [visiblePost, hiddenPost]) {
    await sendValidRequest(testServer, member, 'PUT', `/posts/${id}/like`);
    await sendValidRequest(testServer, member, 'PUT', `/posts/${id}/bookmark`);
    await sendValidRequest(testServer, member, 'POST', `/posts/${id}/report`, { reason: 'spam' });
  }
  const moderator = await createMember(testServer, { isModerator: true });
  await sendValidRequest(testServer, moderator, 'POST', `/moderation/posts/${hiddenPost.id}/hide`);

  const expectedRows = [
    { postId: visiblePost.id, postTitle: 'Open-air cinema' },
    { postId: hiddenPost.id, postTitle: null },
  ];
  expect((await fetchArchive()).account).toMatchObject({
    likes: expectedRows,
    bookmarks: expectedRows,
    reports: expectedRows,
  });
});

test('a lost file is named in a notice, and the other photos are exported', async () => {
  const [lostPhoto, photo] = [await insertPhotoPost(), await insertPhotoPost()];
  await testServer.services.mediaStorage.removeImage(lostPhoto.imagePath);

  const { account, files } = await fetchArchive();
  expect(Object.keys(files)).toEqual([account.images[photo.imagePath]]);
  expect(account.images[lostPhoto.imagePath]).toBeNull();
  expect(account.imageNotice).toContain('no longer has 1 of your photos');
});

test('a read error aborts the download', async () => {
  await insertPhotoPost();
  await insertPhotoPost();
  vi.spyOn(testServer.services.mediaStorage, 'readImage')
    .mockResolvedValueOnce(randomBytes(1000))
    .mockRejectedValue(new Error('EIO'));

  const headers = { authorization: `Bearer ${member.token}` };
  const download = fetch(`${testServer.url}/me/export.zip`, { headers });
  await expect(download.then((response) => response.arrayBuffer())).rejects.toThrow(TypeError);
});

test('the JSON export says where the photos are, and rejects include=images', async () => {
  await insertPhotoPost();
  const { imageNotice } = await sendValidRequest(testServer, member, 'GET', '/me/export');
  expect(imageNotice).toContain('ZIP');
  expect(await testServer.sendRequest(member, 'GET', '/me/export?include=images')).toMatchObject({
    status: 400,
    body: { message: expect.stringContaining('/me/export.zip') },
  });
});

test('a member downloads five archives in 24 hours', async () => {
  for (let index = 0; index < 5; index++) await fetchArchive();
  expect((await testServer.sendRequest(member, 'GET', '/me/export.zip')).body.message).toBe(
    'You can export your data 5 times in 24 hours. Try again in 24 hours.',
  );
});
