import { randomUUID } from 'node:crypto';

import { getPolicyDocument, POLICY_NAMES } from '@quadwire/contract';
import { afterAll, beforeAll, expect, test } from 'vitest';

import { createMember, insertPost } from '../support/factories';
import { startTestServer } from '../support/test-server';

const FINGERPRINT = Array(32).fill('AB').join(':');

let defaultServer;
let configuredServer;
beforeAll(async () => {
  defaultServer = await startTestServer();
  configuredServer = await startTestServer({
    environment: {
      COMMUNITY_NAME: 'King\'s "A&M" <script>',
      APP_BUNDLE_ID: 'edu.example.quadwire',
      APPLE_TEAM_ID: 'ABCDE12345',
      ANDROID_CERT_SHA256: FINGERPRINT,
      APP_STORE_URL: 'https://apps.example.com/app/id1',
      PLAY_STORE_URL: 'https://play.example.com/details?id=1&hl="><script>',
    },
  });
});
afterAll(() => Promise.all([defaultServer.close(), configuredServer.close()]));

async function getPage(testServer, url) {
  const response = await testServer.sendRequest(null, 'GET', url);
  const markup = response.body.toString();
  const text = markup
    .replace(/<[^>]*>/g, '')
    .replace(/&#(\d+);/g, (_match, code) => String.fromCharCode(code));
  return { ...response, markup, text };
}

test.each(POLICY_NAMES)('/%s shows the whole text that the app shows', async (name) => {
  const { status, headers, text } = await getPage(configuredServer, `/${name}`);
  expect([status, headers['content-type']]).toEqual([200, 'text/html; charset=utf-8']);
  const { introduction, sections } = getPolicyDocument(name, configuredServer.services.config);
  for (const paragraph of [introduction, ...sections.flatMap(({ paragraphs }) => paragraphs)]) {
    expect(text).toContain(paragraph);
  }
});

test.each(['', 'p/00000000-0000-4000-8000-000000000000', 'p/"><script>', ...POLICY_NAMES])(
  '/%s escapes configured text and allows no script',
  async (path) => {
    const { headers, markup, text } = await getPage(configuredServer, `/${path}`);
    expect(text).toContain('King\'s "A&M" <script>');
    expect(markup).not.toContain('<script');
    expect(headers['content-security-policy']).toContain("default-src 'none'");
  },
);

test('every asset that a page or the style sheet names is served', async () => {
  const page = await getPage(defaultServer, '/');
  const stylesheet = await getPage(defaultServer, '/assets/pages.css');
  const names = new Set((page.markup + stylesheet.markup).match(/(?<=\/assets\/|url\()[\w.]+/g));
  expect(names.size).toBe(4);
  for (const name of names) {
    expect((await defaultServer.sendRequest(null, 'GET', `/assets/${name}`)).status).toBe(200);
  }
});

test('the share page opens the app and is the same for an existing and an absent post', async () => {
  const { id } = await insertPost(defaultServer, await createMember(defaultServer));
  const absentId = randomUUID();
  const existingPage = await getPage(defaultServer, `/p/${id}`);
  const absentPage = await getPage(defaultServer, `/p/${absentId}`);
  expect(existingPage.markup).toContain(`href="quadwire://p/${id}"`);
  expect(absentPage.status).toBe(200);
  expect(existingPage.markup.replace(id, absentId)).toBe(absentPage.markup);
});

test('a truncated link gets an explanation', async () => {
  const { status, text } = await getPage(defaultServer, `/p/${randomUUID().slice(0, 20)}`);
  expect(status).toBe(404);
  expect(text).toContain('Ask for the link again');
});

test('store links appear only when configured', async () => {
  const url = `/p/${randomUUID()}`;
  const { markup } = await getPage(configuredServer, url);
  expect(markup).toMatch(/href="https:\/\/apps\.example\.com\/app\/id1">App Store/);
  expect(markup).toMatch(/href="https:\/\/play\.example\.com[^"]*">Google Play/);
  expect((await getPage(defaultServer, url)).text).not.toMatch(/App Store|Google Play/);
});

test.each([
  [
    'apple-app-site-association',
    {
      applinks: {
        details: [{ appIDs: ['ABCDE12345.edu.example.quadwire'], components: [{ '/': '/p/*' }] }],
      },
    },
  ],
  [
    'assetlinks.json',
    [
      {
        relation: ['delegate_permission/common.handle_all_urls'],
        target: {
          namespace: 'android_app',
          package_name: 'edu.example.quadwire',
          sha256_cert_fingerprints: [FINGERPRINT],
        },
      },
    ],
  ],
])('%s is served only when configured', async (name, expectedBody) => {
  const url = `/.well-known/${name}`;
  expect((await configuredServer.sendRequest(null, 'GET', url)).body).toEqual(expectedBody);
  expect((await defaultServer.sendRequest(null, 'GET', url)).status).toBe(404);
});
