import { afterAll, beforeAll, expect, test } from 'vitest';

import { createMember } from '../support/factories';
import { createCanvas, createUploadForm, uploadImage } from '../support/images';
import { EVENT_INPUT, NEWS_INPUT, publishPost } from '../support/publishing';
import { startTestServer } from '../support/test-server';
import { PERMISSION_TABLE, POST_STATUSES, ROLES } from './permission-table';

let testServer;
beforeAll(async () => {
  testServer = await startTestServer();
});
afterAll(() => testServer.close());

/** Creates a caller with `role` and, through the API, a post in `postStatus` with an image. */
async function createScenario(role, postStatus, postInput) {
  const author = await createMember(testServer);
  const member = await createMember(testServer);
  const moderator = await createMember(testServer, { isModerator: true });
  const post =
    postStatus &&
    (await publishPost(testServer, author, {
      ...postInput,
      imagePath: await uploadImage(testServer, author),
    }));
  const caller = {
    anonymous: null,
    member,
    suspended: member,
    author,
    suspendedAuthor: author,
    moderator,
  }[role];

  if (post && caller) await testServer.sendRequest(caller, 'PUT', `/posts/${post.id}/bookmark`);
  if (postStatus === 'hidden')
    await testServer.sendRequest(moderator, 'POST', `/moderation/posts/${post.id}/hide`);
  if (postStatus === 'deleted') await testServer.sendRequest(author, 'DELETE', `/posts/${post.id}`);
  if (role.startsWith('suspended')) {
    await testServer.sendRequest(moderator, 'PUT', `/moderation/members/${caller.id}/suspension`, {
      durationDays: 1,
      reason: 'Spam',
    });
  }
  return { caller, post };
}

async function getResponseStatus(route, role, postStatus) {
  const {
    body,
    createBody = () => body,
    query = '',
    isUpload,
    postInput,
  } = PERMISSION_TABLE[route];
  const { caller, post } = await createScenario(role, postStatus, postInput);
  const otherMember = await createMember(testServer);
  const [method, path] = route.split(' ');
  const url =
    path === '/media/{id}' ? post.imagePath : path.replace(/\{\w+\}/, (post ?? otherMember).id);
  const payload = isUpload
    ? createUploadForm(await createCanvas().jpeg().toBuffer())
    : createBody(post);
  return (await testServer.sendRequest(caller, method, url + query, payload)).status;
}

test('the table has exactly the routes of the server', async () => {
  const { body } = await testServer.sendRequest(null, 'GET', '/openapi.json');
  const routes = Object.entries(body.paths).flatMap(([path, operations]) =>
    Object.keys(operations).map((method) => `${method.toUpperCase()} ${path}`),
  );
  expect(Object.keys(PERMISSION_TABLE).sort()).toEqual(routes.sort());
});

const rows = Object.entries(PERMISSION_TABLE).flatMap(([route, { statuses }]) =>
  Array.isArray(statuses)
    ? [[route, null, statuses]]
    : POST_STATUSES.map((postStatus) => [route, postStatus, statuses[postStatus]]),
);

test.each(rows)('%s with post status %s', async (route, postStatus, expectedStatuses) => {
  const statuses = await Promise.all(
    ROLES.map((role) => getResponseStatus(route, role, postStatus)),
  );
  expect(statuses).toEqual(expectedStatuses);
});

const listCases = POST_STATUSES.flatMap((postStatus) => [
  [postStatus, ['/posts?feed=news'], NEWS_INPUT],
  [postStatus, ['/posts?feed=event', '/events'], EVENT_INPUT],
]);

test.each(listCases)(
  'the lists with a %s post of %j',
  async (postStatus, categoryUrls, postInput) => {
    for (const role of ROLES.slice(1)) {
      await testServer.database.deleteFrom('posts').execute();
      const { caller, post } = await createScenario(role, postStatus, {
        ...postInput,
        title: 'Library tour',
      });
      const sharedUrls = [
        '/posts?feed=home',
        ...categoryUrls,
        '/search?q=library',
        '/me/bookmarks',
        `/members/${post.author.id}/posts`,
      ];
      const listingUrls = [];
      for (const url of [...sharedUrls, '/me/posts']) {
        const { body } = await testServer.sendRequest(caller, 'GET', url);
        if (body.items.some(({ id }) => id === post.id)) listingUrls.push(url);
      }
      expect(listingUrls, role).toEqual([
        ...(postStatus === 'visible' ? sharedUrls : []),
        ...(postStatus !== 'deleted' && caller.id === post.author.id ? ['/me/posts'] : []),
      ]);
    }
  },
);
