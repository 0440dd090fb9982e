import pg from 'pg';

import { isDatabaseUnavailable } from '../database/errors';
import { ApiError, createSessionError } from './api-error';

const FOREIGN_KEY_VIOLATION = '23503';
/** Foreign keys that a request fills with its own member or session. */
const VIEWER_CONSTRAINT_PATTERN =
  /_(user|author|reporter|uploader|blocker|moderator|session)_id_fkey$/;

/** Converts an outage, or a race with a deletion. Returns undefined for any other `error`. */
export function convertDatabaseError(error: Error): ApiError | undefined {
  if (error instanceof pg.DatabaseError && error.code === FOREIGN_KEY_VIOLATION) {
    return VIEWER_CONSTRAINT_PATTERN.test(error.constraint ?? '')
      ? createSessionError()
      : new ApiError('not_found', 'the resource was deleted during the request');
  }
  if (!isDatabaseUnavailable(error)) return undefined;
  return new ApiError('database_unavailable', 'the database is unavailable', { cause: error });
}
