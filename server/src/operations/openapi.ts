import { STATUS_CODES } from 'node:http';

import swagger from '@fastify/swagger';
import { ERROR_STATUS_CODES } from '@quadwire/contract';
import { convertSchema } from '@sodaru/yup-to-json-schema';
import type { FastifyContextConfig, FastifySchema } from 'fastify';
import { ObjectSchema } from 'yup';

import manifest from '../../package.json' with { type: 'json' };
import type { Config } from '../config';
import type { Server } from '../http/server';

const ERROR_RESPONSE_SCHEMA = {
  description: 'ErrorResponse',
  type: 'object',
  required: ['reason', 'message'],
  properties: {
    reason: { type: 'string', enum: Object.keys(ERROR_STATUS_CODES) },
    message: { type: 'string' },
    fieldErrors: { type: 'object', additionalProperties: { type: 'string' } },
    postId: { type: 'string' },
  },
};

function describeRoute(
  schema: FastifySchema = {},
  config: FastifyContextConfig = {},
): FastifySchema {
  const { access = 'member', success: [statusCode, typeName] = [200] } = config;
  const convertedParts = Object.entries(schema).map(([part, value]) => [
    part,
    value instanceof ObjectSchema ? convertSchema(value) : value,
  ]);
  return {
    ...Object.fromEntries(convertedParts),
    description: `Access: ${access}.`,
    security: access === 'public' ? [] : [{ session: [] }],
    response: {
      [statusCode]: { description: typeName ?? STATUS_CODES[statusCode], type: 'null' },
      default: ERROR_RESPONSE_SCHEMA,
    },
  };
}

/** Collects every route registered afterwards into `server.swagger()`. */
export async function registerOpenApi(server: Server, config: Config): Promise<void> {
  await server.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Quadwire API', version: manifest.version },
      servers: [{ url: config.publicUrl }],
      components: { securitySchemes: { session: { type: 'http', scheme: 'bearer' } } },
    },
    transform: ({ schema, url, route }) => ({ url, schema: describeRoute(schema, route.config) }),
  });
}
