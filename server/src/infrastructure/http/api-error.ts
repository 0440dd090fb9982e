import { ERROR_STATUS_CODES, type ErrorReason, type ErrorResponse } from '@quadwire/contract';

interface ApiErrorDetails extends Pick<
  ErrorResponse,
  'fieldErrors' | 'postId' | 'isAccountDeleted'
> {
  retryAfterSeconds?: number;
  /** Logged, never sent. */
  cause?: unknown;
}

/** An expected failure, sent to the caller as an `ErrorResponse`. */
export class ApiError extends Error {
  readonly statusCode: number;

  constructor(
    readonly reason: ErrorReason,
    message: string,
    readonly details: ApiErrorDetails = {},
  ) {
    super(message, { cause: details.cause });
    this.statusCode = ERROR_STATUS_CODES[reason];
  }
}

/** The same error covers an absent resource and one that the caller may not see. */
export function createNotFoundError(resourceName: string, id: string): ApiError {
  return new ApiError('not_found', `${resourceName} ${JSON.stringify(id)} was not found`);
}

export function createSessionError(): ApiError {
  return new ApiError('invalid_session', 'Authorization must hold an unexpired bearer token');
}

export function createSuspensionError(userId: string): ApiError {
  return new ApiError('suspended', `user ${userId} is suspended; see suspension in GET /me`);
}
