import { sql } from 'kysely';
import { afterAll, afterEach, beforeAll, beforeEach, describe, expect, test, vi } from 'vitest';

import { reserveImage } from '../../src/features/media/image-attachment';
import { releaseUnattachedImagesJob } from '../../src/features/media/jobs';
import { createMember, insertPost } from '../support/factories';
import { uploadImage } from '../support/images';
import { waitForJobs } from '../support/jobs';
import { NEWS_INPUT, publishPost } from '../support/publishing';
import { startTestServer } from '../support/test-server';

let testServer;
let author;
let imagePath;

beforeAll(async () => {
  testServer = await startTestServer();
});
afterAll(() => testServer.close());
beforeEach(async () => {
  author = await createMember(testServer);
  imagePath = await uploadImage(testServer, author);
});
afterEach(() => vi.restoreAllMocks());

async function getImageStatus(member) {
  return (await testServer.sendRequest(member, 'GET', imagePath)).status;
}

/** Returns what remains of the image once the jobs have run. */
async function listRemainingParts(path = imagePath) {
  await waitForJobs(testServer);
  const { database, mediaStorage } = testServer.services;
  const rows = await database.selectFrom('images').selectAll().where('path', '=', path).execute();
  const hasFiles = (await mediaStorage.listImagePaths()).includes(path);
  return [rows.length > 0 && 'row', hasFiles && 'files'].filter(Boolean);
}

function ageImages(hours) {
  const statement = sql`update images set created_at = created_at - make_interval(hours => ${hours})`;
  return statement.execute(testServer.database);
}

function releaseUnattachedImages() {
  return releaseUnattachedImagesJob.run(testServer.services, {});
}

describe('delivery', () => {
  test('allows private caching only', async () => {
    const { headers } = await testServer.sendRequest(author, 'GET', `${imagePath}?size=thumbnail`);
    expect(headers['content-type']).toBe('image/webp');
    expect(headers['cache-control']).toMatch(/^private, max-age=\d+/);
    expect((await testServer.sendRequest(author, 'GET', `${imagePath}?size=..`)).status).toBe(400);
  });

  test('shows an image to its uploader, then to those who may see its post', async () => {
    const moderator = await createMember(testServer, { isModerator: true });
    const viewers = [null, await createMember(testServer), moderator, author];
    const getStatuses = () => Promise.all(viewers.map(getImageStatus));
    expect(await getStatuses()).toEqual([401, 404, 404, 200]);

    const post = await publishPost(testServer, author, { imagePath });
    expect(await getStatuses()).toEqual([401, 200, 200, 200]);

    await sql`update posts set status = 'hidden' where id = ${post.id}`.execute(
      testServer.database,
    );
    expect(await getStatuses()).toEqual([401, 404, 200, 200]);

    await testServer.sendRequest(author, 'DELETE', `/posts/${post.id}`);
    expect(await getStatuses()).toEqual([401, 404, 404, 404]);
    expect(await listRemainingParts()).toEqual([]);
  });
});

describe('removal', () => {
  test('removes a replaced image, which cannot be attached again', async () => {
    const postUrl = `/posts/${(await publishPost(testServer, author, { imagePath })).id}`;
    const newImagePath = await uploadImage(testServer, author);
    await testServer.sendRequest(author, 'PATCH', postUrl, { imagePath: newImagePath });
    const response = await testServer.sendRequest(author, 'PATCH', postUrl, { imagePath });
    expect(response.body.reason).toBe('invalid_image');
    expect(await listRemainingParts()).toEqual([]);
    expect(await listRemainingParts(newImagePath)).toEqual(['row', 'files']);
  });

  test('retries a removal that the file system rejects', async () => {
    const post = await publishPost(testServer, author, { imagePath, imageAltText: 'A poster' });
    const removeImage = vi.spyOn(testServer.services.mediaStorage, 'removeImage');
    removeImage.mockRejectedValueOnce(new Error('EIO'));
    const patch = { imagePath: null };
    const { body } = await testServer.sendRequest(author, 'PATCH', `/posts/${post.id}`, patch);
    expect(body).toMatchObject({ imagePath: null, imageWidth: null, imageAltText: null });
    expect(await listRemainingParts()).toEqual([]);
    expect(removeImage).toHaveBeenCalledTimes(2);
  });

  test('removes an unattached image after 24 hours and keeps an attached one', async () => {
    const attachedPath = await uploadImage(testServer, author);
    await publishPost(testServer, author, { imagePath: attachedPath });
    await ageImages(23);
    await releaseUnattachedImages();
    expect(await listRemainingParts()).toEqual(['row', 'files']);

    await ageImages(1);
    await releaseUnattachedImages();
    expect(await listRemainingParts()).toEqual([]);
    expect(await listRemainingParts(attachedPath)).toEqual(['row', 'files']);
  });

  test('keeps an expired image that a post is attaching at that moment', async () => {
    await ageImages(25);
    await testServer.database.transaction().execute(async (transaction) => {
      const imageColumns = await reserveImage(transaction, author.id, imagePath);
      await releaseUnattachedImages();
      await waitForJobs(testServer);
      await insertPost({ database: transaction }, author, imageColumns);
    });
    expect(await getImageStatus(author)).toBe(200);
  });

  test('removes the image of a member whose account is deleted while they publish it', async () => {
    const [deletion, publication] = await Promise.all([
      testServer.sendRequest(author, 'DELETE', '/me'),
      testServer.sendRequest(author, 'POST', '/posts', { ...NEWS_INPUT, imagePath }),
    ]);
    expect(deletion.status).toBe(204);
    expect([201, 401]).toContain(publication.status);
    expect(await listRemainingParts()).toEqual([]);
  });

  test('removes a backlog that is larger than one batch', async () => {
    const { database } = testServer;
    await sql`
      insert into images (path, width, height, thumbhash)
      select '/media/' || gen_random_uuid(), 1, 1, '' from generate_series(1, 120)`.execute(
      database,
    );
    await releaseUnattachedImages();
    await waitForJobs(testServer);
    const { rows } = await sql`select from images where uploader_id is null`.execute(database);
    expect(rows).toEqual([]);
  });
});
