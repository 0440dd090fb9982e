import type { ErrorResponse } from '@quadwire/contract';
import type { FastifyError } from 'fastify';

import { ApiError, createNotFoundError } from './api-error';
import type { Server } from './server';

function convertToApiError(error: FastifyError): ApiError {
  if (error instanceof ApiError) return error;
  if (error.statusCode === 413) return new ApiError('payload_too_large', error.message);
  if (error.statusCode === 415) return new ApiError('unsupported_media_type', error.message);
  if (error.statusCode === 400) return new ApiError('invalid_request', error.message);
  return new ApiError('internal_error', 'unexpected server error', { cause: error });
}

export function addErrorHandlers(server: Server): void {
  server.setNotFoundHandler((request) => {
    throw createNotFoundError('route', `${request.method} ${request.url}`);
  });
  server.setErrorHandler<FastifyError>((error, request, reply): ErrorResponse => {
    const { statusCode, reason, message, details } = convertToApiError(error);
    if (statusCode >= 500) request.log.error({ err: error }, message);
    if (details.retryAfterSeconds) reply.header('retry-after', details.retryAfterSeconds);
    reply.code(statusCode);
    return { reason, message, fieldErrors: details.fieldErrors, postId: details.postId };
  });
}
