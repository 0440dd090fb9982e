import { rename, rm, writeFile } from 'node:fs/promises';

import { afterAll, beforeAll, beforeEach, describe, expect, test } from 'vitest';

import { createMember } from '../support/factories';
import { createCanvas, createUploadForm, uploadImage } from '../support/images';
import { skipRetryDelays, waitForJobRetry, waitForJobs } from '../support/jobs';
import { EVENT_INPUT, publishPost } from '../support/publishing';
import { createSubscriber, listNotifiedTokens } from '../support/push';
import { createDeployment } from './deployment';

const MEDIA_UNAVAILABLE = { status: 503, body: { reason: 'media_unavailable' } };

let deployment;
let server;
let subscriber;
let member;

beforeAll(async () => {
  deployment = await createDeployment();
  server = await deployment.startProcess();
  subscriber = await createSubscriber(deployment);
});
afterAll(() => deployment.close());
beforeEach(async () => {
  member = await createMember(deployment);
});

async function expectNewestPost({ sendRequest }, { id, category }) {
  const { body } = await sendRequest(subscriber, 'GET', `/posts?feed=${category}`);
  expect(body.items[0].id).toBe(id);
}

async function sendUpload({ sendRequest }) {
  const form = createUploadForm(await createCanvas().jpeg().toBuffer());
  return sendRequest(member, 'POST', '/media', form);
}

describe('push gateway', () => {
  test.each([
    ['down', () => deployment.gatewayProxy.setMode('reject')],
    ['never responding', () => deployment.gatewayProxy.setMode('stall')],
    [
      'rejecting',
      () => deployment.gateway.tokenErrors.set(subscriber.pushToken, 'max capacity reached'),
    ],
  ])('%s: the event is published now and announced after recovery', async (_name, injectFault) => {
    injectFault();
    const event = await publishPost(server, member, EVENT_INPUT);
    await expectNewestPost(server, event);
    await waitForJobRetry(deployment);
    expect(listNotifiedTokens(deployment.gateway, event.id)).toEqual([]);

    deployment.gatewayProxy.setMode('forward');
    deployment.gateway.tokenErrors.clear();
    await skipRetryDelays(deployment);
    await waitForJobs(deployment);
    expect(listNotifiedTokens(deployment.gateway, event.id)).toEqual([subscriber.pushToken]);
  });
});

describe('media directory', () => {
  test('unwritable: uploads get 503 and count against no rate limit, and the rest works', async () => {
    const imagePath = await uploadImage(server, member);
    // A file size limit of zero fails every write, and binds root too, unlike permissions.
    const commandPrefix = ['sh', '-c', 'ulimit -f 0; exec "$@"', 'sh'];
    const limitedServer = await deployment.startProcess({}, commandPrefix);

    for (let attempt = 0; attempt < 41; attempt++) {
      expect(await sendUpload(limitedServer)).toMatchObject(MEDIA_UNAVAILABLE);
    }
    await expectNewestPost(limitedServer, await publishPost(limitedServer, member, { imagePath }));
    expect((await limitedServer.sendRequest(subscriber, 'GET', imagePath)).status).toBe(200);
  });

  test('removed: images get 503 that no cache keeps, feeds work, and it recovers', async () => {
    const { mediaDirectory } = deployment;
    const post = await publishPost(server, member, {
      imagePath: await uploadImage(server, member),
    });
    await rename(mediaDirectory, `${mediaDirectory}-moved`);
    await writeFile(mediaDirectory, '');

    expect(await sendUpload(server)).toMatchObject(MEDIA_UNAVAILABLE);
    expect(await server.sendRequest(member, 'GET', post.imagePath)).toMatchObject({
      ...MEDIA_UNAVAILABLE,
      headers: { 'cache-control': 'no-store' },
    });
    await expectNewestPost(server, post);

    await rm(mediaDirectory);
    await rename(`${mediaDirectory}-moved`, mediaDirectory);
    expect((await server.sendRequest(member, 'GET', post.imagePath)).status).toBe(200);
    expect((await sendUpload(server)).status).toBe(201);
  });
});
