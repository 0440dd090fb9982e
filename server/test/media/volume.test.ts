import { mkdir, readdir, rename, rm } from 'node:fs/promises';
import { join } from 'node:path';

import { sql } from 'kysely';
import { afterEach, beforeEach, expect, test } from 'vitest';

import { createMediaStorage } from '../../src/infrastructure/storage/media-storage';
import { markMediaVolume, openMediaVolume } from '../../src/infrastructure/storage/media-volume';
import { createMember } from '../support/factories';
import { createCanvas, createUploadForm, uploadImage } from '../support/images';
import { skipRetryDelays, waitForJobRetry, waitForJobs } from '../support/jobs';
import { publishPost } from '../support/publishing';
import { sendValidRequest } from '../support/requests';
import { startTestServer } from '../support/test-server';

const MEDIA_UNAVAILABLE = {
  status: 503,
  headers: { 'retry-after': '30' },
  body: { reason: 'media_unavailable' },
};

let testServer;
let directory;
let member;
beforeEach(async () => {
  testServer = await startTestServer({ environment: { LOG_LEVEL: 'silent' } });
  directory = testServer.services.config.mediaDirectory;
  member = await createMember(testServer);
});
afterEach(async () => {
  await testServer.close();
  await rm(`${directory}-volume`, { recursive: true, force: true });
});

/** Leaves an empty, writable directory, as `umount` does. */
async function unmountVolume() {
  await rename(directory, `${directory}-volume`);
  await mkdir(directory);
}

async function mountVolume() {
  await rm(directory, { recursive: true });
  await rename(`${directory}-volume`, directory);
}

/** Returns the database and the directory to their state under 1.0.0. */
async function removeMarker() {
  await rm(join(directory, 'quadwire-volume'));
  await sql`delete from media_volume`.execute(testServer.database);
}

const reopenVolume = () => openMediaVolume(testServer.database, directory);

async function sendUpload() {
  const form = createUploadForm(await createCanvas().jpeg().toBuffer());
  return testServer.sendRequest(member, 'POST', '/media', form);
}

async function publishPhoto() {
  return publishPost(testServer, member, { imagePath: await uploadImage(testServer, member) });
}

test('while unmounted, uploads and exports get 503, and a removal waits for the volume', async () => {
  const [post, keptPost] = [await publishPhoto(), await publishPhoto()];
  await unmountVolume();

  expect(await sendUpload()).toMatchObject(MEDIA_UNAVAILABLE);
  // More than the daily limit, which a 503 must not use.
  for (let index = 0; index < 6; index++) {
    expect(await testServer.sendRequest(member, 'GET', '/me/export.zip')).toMatchObject(
      MEDIA_UNAVAILABLE,
    );
  }
  await sendValidRequest(testServer, member, 'DELETE', `/posts/${post.id}`);
  await waitForJobRetry(testServer);
  expect(await readdir(directory)).toEqual([]);

  await mountVolume();
  await skipRetryDelays(testServer);
  await waitForJobs(testServer);
  expect(await testServer.services.mediaStorage.listImagePaths()).toEqual([keptPost.imagePath]);
  expect((await sendUpload()).status).toBe(201);
});

test('a restart does not accept the empty directory, until the operator marks it', async () => {
  await unmountVolume();
  await expect((await reopenVolume()).assertMounted()).rejects.toThrow('"quadwire-volume"');
  await markMediaVolume(directory);
  expect((await sendUpload()).status).toBe(201);
});

test('a directory of 1.0.0 is recognized by its images', async () => {
  const { imagePath } = await publishPhoto();
  await removeMarker();
  await reopenVolume();
  expect((await sendUpload()).status).toBe(201);
  expect((await testServer.sendRequest(member, 'GET', imagePath)).status).toBe(200);
});

test('an upgrade while unmounted waits for the volume, despite an upload that 1.0.0 lost', async () => {
  const [{ imagePath }] = [await publishPhoto(), await publishPhoto()];
  await removeMarker();
  await unmountVolume();
  const file = Buffer.from('lost');
  const mountPoint = await createMediaStorage(directory);
  await mountPoint.writeImage(imagePath, { thumbnail: file, medium: file, full: file });

  await reopenVolume();
  expect(await sendUpload()).toMatchObject(MEDIA_UNAVAILABLE);
  await mountVolume();
  expect((await sendUpload()).status).toBe(201);
});
