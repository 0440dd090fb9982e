import type { Job } from '../../infrastructure/services';
import { CHECK_INTERVAL_MINUTES } from './limits';
import { findSource, listSourceStatuses } from './list-sources';
import { syncSource } from './sync-source';

/** A source's fault is not retried before its next check. */
const syncSourceJob: Job<{ sourceId: number }> = {
  name: 'sync-source',
  timeoutSeconds: CHECK_INTERVAL_MINUTES * 60,
  async run(services, { sourceId }, shutdownSignal): Promise<void> {
    const source = await findSource(services.database, sourceId);
    if (source) await syncSource(services, source, { signal: shutdownSignal });
  },
};

/** Gives each source a job of its own, so that a slow one does not delay the others. */
export const checkSourcesJob: Job = {
  name: 'check-sources',
  intervalMinutes: CHECK_INTERVAL_MINUTES,
  async run({ database, jobQueue }): Promise<void> {
    for (const { id } of await listSourceStatuses(database)) {
      const options = { deduplicationKey: String(id) };
      await jobQueue.enqueueJob(database, syncSourceJob, { sourceId: id }, options);
    }
  },
};

export const sourceJobs: Job[] = [checkSourcesJob, syncSourceJob];
