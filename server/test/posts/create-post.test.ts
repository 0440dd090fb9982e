import { normalizeSingleLineText, normalizeText } from '@quadwire/contract';
import * as fc from 'fast-check';
import { afterAll, beforeAll, beforeEach, describe, expect, test } from 'vitest';

import { createMember } from '../support/factories';
import { uploadImage } from '../support/images';
import { EVENT_INPUT, NEWS_INPUT, publishPost } from '../support/publishing';
import { ageRateLimits } from '../support/rate-limits';
import { startTestServer } from '../support/test-server';

let testServer;
let author;

beforeAll(async () => {
  testServer = await startTestServer();
});
afterAll(() => testServer.close());
beforeEach(async () => {
  author = await createMember(testServer);
});

function sendPost(fields = {}, idempotencyKey = undefined) {
  const headers = idempotencyKey === undefined ? {} : { 'Idempotency-Key': idempotencyKey };
  return testServer.sendRequest(author, 'POST', '/posts', { ...NEWS_INPUT, ...fields }, headers);
}

async function countPosts() {
  const query = testServer.database.selectFrom('posts').select('id');
  return (await query.where('authorId', '=', author.id).execute()).length;
}

describe('content', () => {
  test('returns the whole post, with event times in UTC', async () => {
    const { status, body } = await sendPost({
      ...EVENT_INPUT,
      eventStart: '2099-06-01T21:00+02:00',
    });
    expect(status).toBe(201);
    expect(body).toMatchObject({ ...EVENT_INPUT, status: 'visible', likeCount: 0, editedAt: null });
    expect(body.author).toEqual({
      id: author.id,
      displayName: 'Test Member',
      faculty: null,
      isVerified: false,
    });
  });

  test.each([undefined, null])('stores category %s as extra', async (category) => {
    const { body } = await sendPost({ ...EVENT_INPUT, category });
    expect(body).toMatchObject({ category: 'extra', eventStart: null, eventLocation: null });
  });

  test('ignores fields that only the server sets', async () => {
    const otherMember = await createMember(testServer);
    const { body } = await sendPost({ likeCount: 99, status: 'hidden', authorId: otherMember.id });
    expect(body).toMatchObject({ likeCount: 0, status: 'visible', author: { id: author.id } });
  });

  test.each([
    '🎓'.repeat(120),
    'w'.repeat(120),
    '<script>alert("$viewerId")</script>',
    "Robert'); drop table posts; -- ${path} \\u0000",
    'مرحبا بالطلاب الجدد',
    '圖書館開放時間',
  ])('keeps the title %s as it is', async (title) => {
    expect((await sendPost({ title })).body.title).toBe(title);
  });

  test('stores any printable text normalized and otherwise unchanged', async () => {
    const texts = fc.string({ unit: 'grapheme', maxLength: 20 });
    const property = fc.asyncProperty(texts, async (text) => {
      author = await createMember(testServer);
      const input = ` Cafe\u0301 opening hours\r\nupdate ${text} `;
      expect((await sendPost({ title: input, body: input })).body).toMatchObject({
        title: normalizeSingleLineText(`Café opening hours update ${text}`),
        body: normalizeText(`Café opening hours\nupdate ${text}`),
      });
    });
    await fc.assert(property, { seed: 4, numRuns: 30 });
  });

  test.each([
    ['title', '🎓'.repeat(121), /at most 120/],
    ['title', 'Null \0 byte', /U\+0000/],
    ['title', '\u200b'.repeat(10), /title|at least 5/],
    ['body', 'Half of an emoji follows: \ud83c.', /U\+D83C/],
    ['body', 'x'.repeat(5001), /at most 5,000/],
    ['category', 'sport', /one of/],
    ['eventStart', '2099-02-31T10:00:00Z', /existing/],
    ['eventStart', '2001-01-01T10:00:00Z', /1 year/],
    ['eventStart', null, /when the event starts/],
    ['eventEnd', EVENT_INPUT.eventStart, /after the start/],
    ['imagePath', '/media/../../secret', /POST \/media/],
  ])('rejects invalid %s %#, naming the cause', async (fieldName, value, messagePattern) => {
    const { status, body } = await sendPost({ ...EVENT_INPUT, [fieldName]: value });
    expect(status).toBe(400);
    expect(body.fieldErrors).toEqual({ [fieldName]: expect.stringMatching(messagePattern) });
  });
});

describe('image', () => {
  test("rejects another member's imagePath", async () => {
    const imagePath = await uploadImage(testServer, await createMember(testServer));
    const { status, body } = await sendPost({ imagePath });
    expect([status, body.reason]).toEqual([400, 'invalid_image']);
    expect(body.fieldErrors).toHaveProperty('imagePath');
    expect(await countPosts()).toBe(0);
  });

  test('attaches an image to one of several concurrent posts', async () => {
    const imagePath = await uploadImage(testServer, author);
    const responses = await Promise.all([1, 2, 3].map(() => sendPost({ imagePath })));
    expect(responses.map(({ status }) => status).sort()).toEqual([201, 400, 400]);
  });
});

describe('Idempotency-Key', () => {
  test('concurrent repeats create one post and use one of the ten allowed', async () => {
    const imagePath = await uploadImage(testServer, author);
    const responses = await Promise.all(
      Array.from({ length: 12 }, () => sendPost({ imagePath }, 'key')),
    );
    for (const response of responses) {
      expect(response).toMatchObject({ status: 201, body: responses[0].body });
    }
    for (let index = 0; index < 9; index++) await publishPost(testServer, author);
    expect((await sendPost({ imagePath }, 'key')).status).toBe(201);
    expect(await countPosts()).toBe(10);
  });

  test('changed content is a conflict that names the post and overwrites nothing', async () => {
    const { body: post } = await sendPost({}, 'key');
    expect(await sendPost({ title: 'Rewritten draft' }, 'key')).toMatchObject({
      status: 409,
      body: { reason: 'idempotency_conflict', postId: post.id },
    });
    const equivalentFields = { title: ` ${NEWS_INPUT.title} `, imagePath: null };
    expect((await sendPost(equivalentFields, 'key')).body).toEqual(post);
  });

  test('a repeat after an edit returns the edited post', async () => {
    const { body: post } = await sendPost({}, 'key');
    await testServer.sendRequest(author, 'PATCH', `/posts/${post.id}`, { title: 'Edited title' });
    expect((await sendPost({}, 'key')).body).toMatchObject({ id: post.id, title: 'Edited title' });
  });

  test('a repeat after deletion is a conflict without postId and revives nothing', async () => {
    const { body: post } = await sendPost({}, 'key');
    await testServer.sendRequest(author, 'DELETE', `/posts/${post.id}`);
    const { status, body } = await sendPost({}, 'key');
    expect([status, body.reason, body.postId]).toEqual([409, 'idempotency_conflict', undefined]);
    expect(await countPosts()).toBe(1);
  });

  test('a key belongs to one member, and a rejected request does not use it', async () => {
    await sendPost({}, 'key');
    author = await createMember(testServer);
    expect((await sendPost({ imagePath: '/media/absent' }, 'key')).status).toBe(400);
    expect((await sendPost({}, 'key')).body.author.id).toBe(author.id);
  });

  test('rejects a key of 256 characters', async () => {
    const { status, body } = await sendPost({}, 'k'.repeat(256));
    expect(status).toBe(400);
    expect(body.message).toContain('idempotency-key');
  });
});

describe('daily limit', () => {
  test('is exact under concurrent requests', async () => {
    const responses = await Promise.all(Array.from({ length: 14 }, () => sendPost()));
    expect(responses.filter(({ status }) => status === 429)).toHaveLength(4);
    expect(await countPosts()).toBe(10);
  });

  test('rolls, counts deleted posts and says when to retry', async () => {
    const firstPost = await publishPost(testServer, author);
    await ageRateLimits(testServer, 21 * 3600);
    for (let index = 0; index < 9; index++) await publishPost(testServer, author);
    await testServer.sendRequest(author, 'DELETE', `/posts/${firstPost.id}`);

    const { status, body, headers } = await sendPost();
    expect(status).toBe(429);
    expect(body.message).toBe('You can publish 10 posts in 24 hours. Try again in 3 hours.');

    await ageRateLimits(testServer, Number(headers['retry-after']));
    expect([(await sendPost()).status, (await sendPost()).status]).toEqual([201, 429]);
  });
});
