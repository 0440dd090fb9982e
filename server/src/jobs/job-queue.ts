import type { FastifyBaseLogger } from 'fastify';
import type pg from 'pg';

import type { Database } from '../database/connection';
import type { Services } from '../services';
import type { JobDefinition } from './job-definition';

export interface JobQueue {
  /** The job exists only if `transaction` commits. */
  enqueueJob<Payload extends object>(
    transaction: Database,
    definition: JobDefinition<Payload>,
    payload: Payload,
  ): Promise<void>;
  startWorkers(services: Services): Promise<void>;
  /** Resolves once the jobs in flight have finished. */
  stopWorkers(): Promise<void>;
}

export async function createJobQueue(
  _pool: pg.Pool,
  _definitions: JobDefinition[],
  _logger: FastifyBaseLogger,
): Promise<JobQueue> {
  return { enqueueJob: async () => {}, startWorkers: async () => {}, stopWorkers: async () => {} };
}
