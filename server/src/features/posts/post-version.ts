import { ApiError } from '../../infrastructure/http/api-error';
import type { PostRow } from './lock-post';

/** Throws `post_changed` if `expectedVersion` is given and is not that of the locked `post`. */
export function assertPostVersion({ id, version }: PostRow, expectedVersion?: number): void {
  if (expectedVersion === undefined || expectedVersion === version) return;
  const message = `expectedVersion is ${expectedVersion}, but post ${id} has version ${version}`;
  throw new ApiError('post_changed', message);
}
