import assert from 'node:assert';
import { subscribe } from 'node:diagnostics_channel';

import Ajv from 'ajv/dist/2020.js';

const violationsByHttpServer = new WeakMap();
let ajv;

/** Loads the served OpenAPI document with closed objects, so that an undeclared field fails. */
function createValidator(server) {
  const document = JSON.parse(JSON.stringify(server.swagger()), (_key, value) =>
    value?.properties ? { additionalProperties: false, ...value } : value,
  );
  return new Ajv({ strict: false, inlineRefs: false }).addSchema(document, 'openapi');
}

/** Returns how a JSON response differs from its route's documented type, or undefined. */
export function findSchemaViolation(server, { method, url, statusCode, body }) {
  ajv ??= createValidator(server);
  const path = encodeURIComponent(url.replace(/:(\w+)/g, '{$1}').replaceAll('/', '~1'));
  const response = `${method.toLowerCase()}/responses/${statusCode < 400 ? statusCode : 'default'}`;
  const validate = ajv.getSchema(
    `openapi#/paths/${path}/${response}/content/application~1json/schema`,
  );
  if (validate?.(body)) return undefined;
  const errors = validate?.errors.map(
    ({ instancePath, message, params }) =>
      `body${instancePath} ${message} ${JSON.stringify(params)}`,
  );
  return `${method} ${url} ${statusCode}: ${errors?.join('; ') ?? 'no JSON response is declared'}`;
}

subscribe('fastify.initialization', ({ fastify }) => {
  const violations = new Set();
  violationsByHttpServer.set(fastify.server, violations);
  fastify.addHook('onSend', ({ method, routeOptions }, reply, payload, done) => {
    const isJson = String(reply.getHeader('content-type')).includes('json');
    if (routeOptions.config.success && isJson && method !== 'HEAD') {
      const violation = findSchemaViolation(fastify, {
        method,
        url: routeOptions.url,
        statusCode: reply.statusCode,
        body: JSON.parse(payload),
      });
      if (violation) violations.add(violation);
    }
    done();
  });
});

/** Throws if any JSON response that `server` has sent differs from its documented type. */
export function assertValidResponses(server) {
  const violations = [...violationsByHttpServer.get(server.server)];
  assert(
    violations.length === 0,
    `responses must match config.success (\`npm run schemas\` regenerates the types):\n${violations.join('\n')}`,
  );
}
