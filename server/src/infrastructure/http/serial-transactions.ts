import pLimit from 'p-limit';

import type { Config } from '../config';
import { acquireAdvisoryLock } from '../database/advisory-lock';
import type { Database } from '../database/connection';
import { ApiError } from './api-error';

export type TransactionRunner = <Result>(
  operation: (transaction: Database) => Promise<Result>,
) => Promise<Result>;

/**
 * Returns a function that runs transactions one at a time, across processes. The others wait in
 * memory, so that a burst takes one connection and leaves the rest of the pool to other requests.
 */
export function createSerialRunner(
  { config, database }: { config: Config; database: Database },
  lockName: string,
): TransactionRunner {
  const limit = pLimit(1);
  return async (operation) => {
    if (limit.pendingCount >= config.maxQueuedQueries) {
      throw new ApiError('overloaded', `${limit.pendingCount} requests wait for ${lockName}`);
    }
    return limit(() =>
      database.transaction().execute(async (transaction) => {
        await acquireAdvisoryLock(transaction, lockName);
        return operation(transaction);
      }),
    );
  };
}
