import pg from 'pg';

import { isDatabaseUnavailable } from '../database/errors';
import type { Viewer } from '../identity/viewer';
import { ApiError, createSessionError } from './api-error';

const FOREIGN_KEY_VIOLATION = '23503';

/** A foreign key violation's `detail` holds the absent key, in every language of PostgreSQL. */
function isViewerDeleted({ detail = '' }: pg.DatabaseError, viewer: Viewer): boolean {
  return detail.includes(viewer.id) || detail.includes(viewer.sessionId);
}

/** Converts an outage, or a race with a deletion. Returns undefined for any other `error`. */
export function convertDatabaseError(error: Error, viewer?: Viewer): ApiError | undefined {
  if (error instanceof pg.DatabaseError && error.code === FOREIGN_KEY_VIOLATION) {
    return viewer && isViewerDeleted(error, viewer)
      ? createSessionError()
      : new ApiError('not_found', 'the resource was deleted during the request');
  }
  if (!isDatabaseUnavailable(error)) return undefined;
  return new ApiError('database_unavailable', 'the database is unavailable', { cause: error });
}
