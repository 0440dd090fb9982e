import { STATUS_CODES } from 'node:http';
import type { Socket } from 'node:net';

import type { ErrorResponse } from '@quadwire/contract';
import type { ConnectionError, FastifyError, FastifyReply, FastifyRequest } from 'fastify';

import { ApiError, createNotFoundError } from './api-error';
import { convertDatabaseError } from './database-errors';
import type { Server } from './server';

const UNAVAILABLE_RETRY_AFTER_SECONDS = 5;

function convertToApiError(error: FastifyError, request: FastifyRequest): ApiError {
  if (error instanceof ApiError) return error;
  const { code, statusCode = 500, message } = error;
  // Ids are opaque to callers, so an over-long one is an absent resource.
  if (code === 'FST_ERR_MAX_PARAM_LENGTH') return new ApiError('not_found', message);
  if (code === 'FST_ERR_CTP_BODY_TOO_LARGE') {
    const { bodyLimit } = request.routeOptions;
    return new ApiError('payload_too_large', `body must be at most ${bodyLimit} bytes`);
  }
  if (statusCode === 413) return new ApiError('payload_too_large', message);
  if (statusCode === 415) return new ApiError('unsupported_media_type', message);
  if (statusCode < 500) return new ApiError('invalid_request', message);
  return (
    convertDatabaseError(error, request.viewer) ??
    new ApiError('internal_error', `unexpected error in request ${request.id}`)
  );
}

function serializeError({ reason, message, details }: ApiError): ErrorResponse {
  const { fieldErrors, postId, isAccountDeleted } = details;
  return { reason, message, fieldErrors, postId, isAccountDeleted };
}

export function sendError(error: FastifyError, request: FastifyRequest, reply: FastifyReply): void {
  const apiError = convertToApiError(error, request);
  const { statusCode, reason, details } = apiError;
  // A stack trace for every shed request would add to the overload.
  if (statusCode >= 500 && reason !== 'overloaded') request.log.error({ err: error }, reason);
  if (statusCode === 401) reply.header('www-authenticate', 'Bearer');
  if (statusCode === 429 || statusCode === 503) {
    reply.header('retry-after', details.retryAfterSeconds ?? UNAVAILABLE_RETRY_AFTER_SECONDS);
  }
  reply.code(statusCode).header('cache-control', 'no-store').send(serializeError(apiError));
}

function convertConnectionError({ code }: ConnectionError): ApiError {
  return code === 'ERR_HTTP_REQUEST_TIMEOUT'
    ? new ApiError('request_timeout', 'the request did not arrive in full before the timeout')
    : new ApiError('invalid_request', `the request is not valid HTTP (${code})`);
}

/** Responds to a request that Node rejected before it reached a route. */
export function sendConnectionError(error: ConnectionError, socket: Socket): void {
  if (socket.writable) {
    const apiError = convertConnectionError(error);
    const body = JSON.stringify(serializeError(apiError));
    const head = [
      `HTTP/1.1 ${apiError.statusCode} ${STATUS_CODES[apiError.statusCode]}`,
      'content-type: application/json; charset=utf-8',
      `content-length: ${Buffer.byteLength(body)}`,
      'connection: close',
    ];
    socket.write([...head, '', body].join('\r\n'));
  }
  socket.destroy();
}

export function addErrorHandlers(server: Server): void {
  server.setNotFoundHandler((request) => {
    throw createNotFoundError('route', `${request.method} ${request.url}`);
  });
  server.setErrorHandler(sendError);
}
