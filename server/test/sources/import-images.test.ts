import { randomUUID } from 'node:crypto';

import sharp from 'sharp';
import { expect, onTestFinished, test, vi } from 'vitest';

import { startSourceServer } from '../../../dev/source-server';
import * as limits from '../../src/features/sources/limits';
import { findSource } from '../../src/features/sources/list-sources';
import { syncSource } from '../../src/features/sources/sync-source';
import { createMember } from '../support/factories';
import { createRss } from './documents';
import { setUpSources } from './support';

const context = setUpSources();

function createImage(width, format = 'png') {
  const create = { width, height: width, channels: 3, background: 'teal' };
  return sharp({ create }).toFormat(format).toBuffer();
}

function serveFile(content, site = context.site) {
  const path = `/${randomUUID()}`;
  site.responses.set(path, content);
  return site.url + path;
}

function createFeed(...imageUrls) {
  const description = imageUrls.map((url) => `<img src="${url}" alt="The quad">`).join('');
  return createRss({ title: 'Story', description });
}

test.each(['jpeg', 'png', 'webp'])(
  'a %s image reaches members, and is requested once',
  async (format) => {
    const imageUrl = serveFile(await createImage(300, format));
    const source = await context.addTestSource(createFeed(imageUrl));
    await source.syncDocument(createFeed(imageUrl).replace('<img', 'New text<img'));

    const [post] = await source.listPosts();
    expect(post).toMatchObject({ body: 'New text', imageWidth: 300, imageAltText: 'The quad' });
    const member = await createMember(context.testServer);
    expect((await context.testServer.sendRequest(member, 'GET', post.imagePath)).status).toBe(200);
    expect(context.site.log.filter(({ path }) => imageUrl.endsWith(path))).toHaveLength(1);
  },
);

test('an undeclared pixel and icon are passed over for the photo after them', async () => {
  const images = await Promise.all([1, 64, 300].map((width) => createImage(width)));
  const source = await context.addTestSource(
    createFeed(...images.map((image) => serveFile(image))),
  );
  expect(await source.listPosts()).toMatchObject([{ imageWidth: 300 }]);
});

test.each([
  ['is absent', undefined],
  ['is an SVG', '<svg xmlns="http://www.w3.org/2000/svg" width="300" height="300"/>'],
  ['is too large', Buffer.alloc(limits.MAX_IMPORTED_IMAGE_BYTES + 1)],
  ['is cut off', (_request, response) => response.write('partial', () => response.destroy())],
])('a story comes without an image that %s', async (_name, content) => {
  const source = await context.addTestSource(createFeed(serveFile(content)));
  expect(await source.listPosts()).toMatchObject([{ imagePath: null, imageAltText: null }]);
});

test('a new address replaces the image only if it has another file', async () => {
  const image = await createImage(300);
  const source = await context.addTestSource(createFeed(serveFile(image)));
  const posts = await source.listPosts();
  await source.syncDocument(createFeed(serveFile(image)));
  await source.syncDocument(createFeed(serveFile(undefined)));
  expect(await source.listPosts()).toEqual(posts);

  await source.syncDocument(createFeed(serveFile(await createImage(400))));
  expect(await source.listPosts()).toMatchObject([{ imageWidth: 400 }]);
  await source.syncDocument(createFeed());
  expect(await source.listPosts()).toMatchObject([{ imagePath: null, imageAltText: null }]);
});

test('an image that an import has no time for comes with the next one', async () => {
  const timeout = vi.spyOn(limits, 'IMAGE_PHASE_TIMEOUT_MS', 'get').mockReturnValue(-1);
  const source = await context.addTestSource(createFeed(serveFile(await createImage(300))));
  timeout.mockRestore();
  expect(await source.listPosts()).toMatchObject([{ imagePath: null }]);
  await source.syncDocument();
  expect(await source.listPosts()).toMatchObject([{ imageWidth: 300 }]);
});

test('an image that could not be stored comes with the next import', async () => {
  const { mediaStorage } = context.testServer.services;
  vi.spyOn(mediaStorage, 'writeImage').mockRejectedValueOnce(new Error('ENOSPC'));
  const source = await context.addTestSource(createFeed(serveFile(await createImage(300))));
  expect(await source.listPosts()).toMatchObject([{ imagePath: null }]);
  await source.syncDocument();
  expect(await source.listPosts()).toMatchObject([{ imageWidth: 300 }]);
});

test('a shutdown interrupts a download without a fault, and the next import completes', async () => {
  const { services, database } = context.testServer;
  const source = await context.addTestSource(createRss());
  const shutdown = new AbortController();
  context.site.responses.set('/slow.png', () => shutdown.abort());
  context.site.responses.set(source.path, createFeed('/slow.png'));

  const result = syncSource(services, await findSource(database, source.id), {
    signal: shutdown.signal,
  });

  await expect(result).rejects.toThrow('aborted');
  expect(await findSource(database, source.id)).toMatchObject({ lastError: null });
  context.site.responses.set('/slow.png', await createImage(300));
  await source.syncDocument();
  expect(await source.listPosts()).toMatchObject([{ imageWidth: 300 }]);
});

test('no image is requested from another loopback port, directly or by a redirect', async () => {
  const otherSite = await startSourceServer();
  onTestFinished(otherSite.close);
  const location = serveFile(await createImage(300), otherSite);
  const redirectUrl = serveFile((_request, response) =>
    response.writeHead(302, { location }).end(),
  );

  const source = await context.addTestSource(
    createFeed(location, location.replace('127.0.0.1', 'localhost'), redirectUrl),
  );

  expect(await source.listPosts()).toMatchObject([{ imagePath: null }]);
  expect(otherSite.log).toEqual([]);
});
