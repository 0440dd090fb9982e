import { randomUUID } from 'node:crypto';
import { subscribe } from 'node:diagnostics_channel';

import { afterAll, beforeAll, expect, test } from 'vitest';

import { startTestServer } from '../support/test-server';

const PUBLIC_ROUTES = [
  'GET /',
  'GET /.well-known/apple-app-site-association',
  'GET /.well-known/assetlinks.json',
  'GET /assets/:name',
  'GET /config',
  'GET /delete-account',
  'GET /health',
  'GET /openapi.json',
  'GET /p/:id',
  'GET /privacy',
  'GET /rules',
  'POST /auth/code',
  'POST /auth/verify',
];

const routes = [];
let testServer;
beforeAll(async () => {
  subscribe('fastify.initialization', ({ fastify }) => {
    fastify.addHook('onRoute', (route) => {
      // OPTIONS is the CORS preflight, and HEAD runs the GET route.
      const methods = [route.method].flat().filter((name) => !['OPTIONS', 'HEAD'].includes(name));
      routes.push(...methods.map((method) => ({ ...route, method })));
    });
  });
  testServer = await startTestServer();
});
afterAll(() => testServer.close());

test.each([null, { token: 'unknown' }])(
  'only public routes admit the caller %j',
  async (caller) => {
    const admittingRoutes = [];
    for (const { method, url } of routes) {
      const { body } = await testServer.sendRequest(
        caller,
        method,
        url.replace(/:\w+/g, randomUUID()),
      );
      if (body.reason !== 'invalid_session') admittingRoutes.push(`${method} ${url}`);
    }
    expect(admittingRoutes.sort()).toEqual(PUBLIC_ROUTES);
  },
);

test('the OpenAPI document describes every route', async () => {
  const { body } = await testServer.sendRequest(null, 'GET', '/openapi.json');
  expect(routes.length).toBeGreaterThan(PUBLIC_ROUTES.length);
  for (const { method, url, config } of routes) {
    const name = `${method} ${url}`;
    const operation = body.paths[url.replace(/:(\w+)/g, '{$1}')]?.[method.toLowerCase()];
    expect(operation, name).toMatchObject({
      summary: expect.any(String),
      security: PUBLIC_ROUTES.includes(name) ? [] : [{ session: [] }],
      responses: { [config?.success?.[0]]: {}, default: {} },
    });
  }
});

test('the OpenAPI document takes bodies and parameters from the validation schemas', async () => {
  const { paths } = (await testServer.sendRequest(null, 'GET', '/openapi.json')).body;
  const { schema } = paths['/posts'].post.requestBody.content['application/json'];
  expect(schema.required).toEqual(['title', 'body']);
  expect(paths['/posts'].get.parameters.find(({ name }) => name === 'limit')).toMatchObject({
    schema: { type: 'integer', minimum: 1, maximum: 50, default: 20 },
  });
});

test('every type in the OpenAPI document is a JSON type or a defined component', async () => {
  const { body } = await testServer.sendRequest(null, 'GET', '/openapi.json');
  const json = JSON.stringify([body.paths, body.components.schemas]);
  expect(new Set(json.match(/(?<="type":\[?")[^"]+/g))).toEqual(
    new Set(['array', 'boolean', 'integer', 'null', 'number', 'object', 'string']),
  );
  const components = Object.keys(body.components.schemas).map(
    (name) => `#/components/schemas/${name}`,
  );
  expect(components).toEqual(expect.arrayContaining(json.match(/(?<="\$ref":")[^"]+/g)));
});
