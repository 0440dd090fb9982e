import * as fc from 'fast-check';
import { afterAll, beforeAll, expect, test } from 'vitest';

import { createMember, insertPost } from '../support/factories';
import { uploadImage } from '../support/images';
import { EVENT_INPUT, publishPost } from '../support/publishing';
import { createDeployment } from './deployment';
import { generateRequests, NOTICE_POST_ID } from './request-arbitraries';

const RUNS_PER_ROUTE = 40;
/** These need a file name, a mailed code or an image, which no generated request has. */
const ROUTES_WITHOUT_SUCCESS = ['GET /assets/{name}', 'POST /auth/verify', 'POST /media'];

let deployment;
let server;
let reader;
let otherMember;
let imagePath;

async function addItemToEveryList() {
  const event = await publishPost(server, reader, { ...EVENT_INPUT, title: 'Library tour' });
  const hiddenPost = await publishPost(server, reader);
  const deletedPost = await publishPost(server, reader);
  for (const { id } of [event, deletedPost]) {
    await server.sendRequest(otherMember, 'POST', `/posts/${id}/report`, { reason: 'spam' });
  }
  await server.sendRequest(reader, 'POST', `/moderation/posts/${hiddenPost.id}/hide`);
  await server.sendRequest(reader, 'DELETE', `/posts/${deletedPost.id}`);
  await server.sendRequest(reader, 'PUT', `/posts/${event.id}/bookmark`);
  await server.sendRequest(reader, 'PUT', `/me/blocks/${(await createMember(deployment)).id}`);
}

beforeAll(async () => {
  deployment = await createDeployment();
  server = await deployment.startProcess({
    APPLE_TEAM_ID: 'ABCDE12345',
    ANDROID_CERT_SHA256: Array(32).fill('AB').join(':'),
  });
  reader = await createMember(deployment, { isModerator: true });
  otherMember = await createMember(deployment);
  imagePath = await uploadImage(server, reader);
  await insertPost(deployment, reader, { id: NOTICE_POST_ID });
  // With two items, every list issues a cursor at limit=1.
  await addItemToEveryList();
  await addItemToEveryList();
});
afterAll(() => deployment.close());

async function createResourceId(method, path, viewer) {
  if (path.startsWith('/media/')) return imagePath.split('/').at(-1);
  if (path.startsWith('/members/')) return reader.id;
  if (path.startsWith('/moderation/members/')) return (await createMember(deployment)).id;
  if (!path.includes('/posts/{')) return otherMember.id;
  const isAuthorRoute = method !== 'GET' && /^\/posts\/{id}(\/cancellation)?$/.test(path);
  return (await insertPost(deployment, isAuthorRoute ? viewer : otherMember, EVENT_INPUT)).id;
}

/** A write is sent by a new moderator, who passes every access check and rate limit. */
async function sendGeneratedRequest(
  method,
  path,
  { pathId, query, body, contentType, cursorEdit },
) {
  const viewer = method === 'GET' ? reader : await createMember(deployment, { isModerator: true });
  const id = pathId ?? (await createResourceId(method, path, viewer));
  const sendWithQuery = (queryText) =>
    server.sendRequest(
      viewer,
      method,
      `${path.replace(/{\w+}/, () => id)}?${queryText}`,
      method === 'GET' ? undefined : body,
      { 'content-type': contentType },
    );

  const responses = [await sendWithQuery(query)];
  const { nextCursor } = responses[0].body;
  if (nextCursor) {
    const editedCursor = [...nextCursor].with(
      cursorEdit.index % nextCursor.length,
      cursorEdit.text,
    );
    for (const cursor of [nextCursor, editedCursor.join('')]) {
      const parameters = new URLSearchParams(query);
      parameters.set('cursor', cursor);
      responses.push(await sendWithQuery(parameters));
    }
  }
  return responses;
}

test('no generated path, query, cursor or body gets a 5xx', { timeout: 600_000 }, async () => {
  const { body: openApiDocument } = await server.sendRequest(otherMember, 'GET', '/openapi.json');
  const routesWithoutSuccess = new Set();

  for (const [path, operations] of Object.entries(openApiDocument.paths)) {
    for (const [lowercaseMethod, operation] of Object.entries(operations)) {
      const method = lowercaseMethod.toUpperCase();
      const route = `${method} ${path}`;
      // The notice's list has one post at most.
      const isPaged =
        path !== '/notice/posts' && operation.parameters?.some(({ name }) => name === 'cursor');
      routesWithoutSuccess.add(route);
      const property = fc.asyncProperty(generateRequests(operation), async (request) => {
        for (const { status, body } of await sendGeneratedRequest(method, path, request)) {
          expect(status, `${route}: ${body.message}`).toBeLessThan(500);
          if (isPaged ? body.nextCursor : status < 300) routesWithoutSuccess.delete(route);
        }
      });
      await fc.assert(property, { seed: 8, numRuns: RUNS_PER_ROUTE });
    }
  }

  // Shows that the requests get past validation. A new input may need an entry in VALID_VALUES.
  expect([...routesWithoutSuccess].sort()).toEqual(ROUTES_WITHOUT_SUCCESS);
});
