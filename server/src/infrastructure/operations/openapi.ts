import { STATUS_CODES } from 'node:http';

import swagger from '@fastify/swagger';
import { convertSchema } from '@sodaru/yup-to-json-schema';
import type { FastifyContextConfig, FastifySchema } from 'fastify';
import { ObjectSchema } from 'yup';

import manifest from '../../../package.json' with { type: 'json' };
import type { Config } from '../config';
import type { Server } from '../http/server';
// Generated from the contract's types by `npm run schemas`.
import responseSchemas from './response-schemas.json' with { type: 'json' };

const UPLOAD_BODY_SCHEMA = {
  type: 'object',
  required: ['file'],
  properties: { file: { type: 'string', format: 'binary' } },
};

/** `typeName` is a contract type, a `Page` of one, a JSON type or a media type. */
function describeType(typeName: string): object {
  if (typeName.includes('/')) return { content: { [typeName]: { schema: { type: 'string' } } } };
  if (typeName in responseSchemas) return { $ref: `${typeName}#` };
  const itemTypeName = /^Page<(\w+)>$/.exec(typeName)?.[1];
  if (itemTypeName === undefined) return { type: typeName };
  return {
    type: 'object',
    required: ['items', 'nextCursor'],
    properties: {
      items: { type: 'array', items: describeType(itemTypeName) },
      nextCursor: { type: ['string', 'null'] },
    },
  };
}

function describeRoute(
  schema: FastifySchema = {},
  config: FastifyContextConfig = {},
): FastifySchema {
  // @fastify/swagger documents the type `null` as a response without a body.
  const { access = 'member', success: [statusCode, typeName = 'null'] = [200] } = config;
  const convertedParts = Object.entries(schema).map(([part, value]) => [
    part,
    value instanceof ObjectSchema ? { ...convertSchema(value), default: undefined } : value,
  ]);
  return {
    ...Object.fromEntries(convertedParts),
    ...(schema.consumes?.includes('multipart/form-data') && { body: UPLOAD_BODY_SCHEMA }),
    description: `Access: ${access}.`,
    security: access === 'public' ? [] : [{ session: [] }],
    response: {
      [statusCode]: { description: STATUS_CODES[statusCode], ...describeType(typeName) },
      default: { description: 'Error', ...describeType('ErrorResponse') },
    },
  };
}

/** Collects every route registered afterwards into `server.swagger()`. */
export async function registerOpenApi(server: Server, config: Config): Promise<void> {
  for (const [$id, schema] of Object.entries(responseSchemas)) server.addSchema({ $id, ...schema });
  await server.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Quadwire API', version: manifest.version },
      servers: [{ url: config.publicUrl }],
      components: { securitySchemes: { session: { type: 'http', scheme: 'bearer' } } },
    },
    refResolver: { buildLocalReference: ({ $id }) => String($id) },
    transform: ({ schema, url, route }) => ({ url, schema: describeRoute(schema, route.config) }),
  });
}
