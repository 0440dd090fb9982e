import { rm } from 'node:fs/promises';

import { beforeAll, expect, test } from 'vitest';

import { listActivity } from '../../server/test/support/notifications';
import { startTestServer } from '../../server/test/support/test-server';
import { loadSeed } from '../seed/load-seed';
import { SEED_POSTS } from '../seed/posts';
import { signInTestLogins } from './test-login-sessions';

let testServer;
let student;
let moderator;

beforeAll(async () => {
  testServer = await startTestServer();
  await loadSeed(testServer);
  ({ student, moderator } = await signInTestLogins(testServer.database));
  return testServer.close;
}, 180_000);

async function listItems(path, member = student, cursor = '') {
  const { body } = await testServer.sendRequest(member, 'GET', `${path}&cursor=${cursor}`);
  return [
    ...body.items,
    ...(body.nextCursor ? await listItems(path, member, body.nextCursor) : []),
  ];
}

test('Home holds every visible post with its like count, and starts with an image', async () => {
  const posts = await listItems('/posts?feed=home');
  expect(posts).toHaveLength(SEED_POSTS.length - 2);
  expect(posts[0].imagePath).not.toBeNull();
  for (const { title, likeCount } of posts) {
    expect(SEED_POSTS).toContainEqual(expect.objectContaining({ title, likeCount }));
  }
});

test('one like moves the third post of Home up', async () => {
  const { id } = (await listItems('/posts?feed=home'))[2];
  await testServer.sendRequest(student, 'PUT', `/posts/${id}/like`);
  expect((await listItems('/posts?feed=home'))[1].id).toBe(id);
  await testServer.sendRequest(student, 'DELETE', `/posts/${id}/like`);
});

test.each(['upcoming', 'ongoing', 'past'])('there are %s events', async (eventState) => {
  const posts = await listItems(`/posts?feed=event&eventState=${eventState}`);
  expect(posts.length).toBeGreaterThanOrEqual(2);
});

test('the student is going to events, among other members', async () => {
  expect(await listItems('/events?isAttending=true')).toContainEqual(
    expect.objectContaining({ title: 'Winter jazz night', attendeeCount: 86, isAttending: true }),
  );
});

test("the student's Activity has a cancellation and a change of room", async () => {
  expect((await listActivity(testServer, student)).map(({ kind }) => kind)).toEqual(
    expect.arrayContaining(['event_cancelled', 'event_changed']),
  );
});

test('there is a post in each moderation state', async () => {
  expect(await listItems('/moderation/reports?', moderator)).toMatchObject([
    { post: { status: 'hidden' }, reportCount: 5 },
    { post: { status: 'visible' }, reportCount: 2 },
  ]);
  expect((await listItems('/me/posts?')).map(({ status }) => status)).toContain('hidden');
});

test('a second load keeps the posts and restores the images of a cleared directory', async () => {
  const expectedPosts = await listItems('/posts?feed=news');
  const { config, database, mediaStorage } = testServer.services;
  await rm(config.mediaDirectory, { recursive: true });

  await loadSeed(testServer);

  expect(await listItems('/posts?feed=news')).toEqual(expectedPosts);
  const images = await database.selectFrom('images').select('path').execute();
  expect(images).toHaveLength(SEED_POSTS.filter(({ image }) => image).length);
  for (const { path } of images) expect(await mediaStorage.hasImage(path)).toBe(true);
}, 180_000);
