import { sql } from 'kysely';

import type { Job } from '../../infrastructure/services';
import { HOME_CURSOR_LIFETIME_MINUTES } from './home-list';

/** Twice a cursor's lifetime: a delta can predate a snapshot that does not see it. */
const LIKE_DELTA_RETENTION_MINUTES = 2 * HOME_CURSOR_LIFETIME_MINUTES;

export const pruneLikeDeltasJob: Job = {
  name: 'prune-like-deltas',
  intervalMinutes: 10,
  run: async ({ database }) => {
    await sql`delete from like_deltas
      where created_at < now() - make_interval(mins => ${LIKE_DELTA_RETENTION_MINUTES})`.execute(
      database,
    );
  },
};

export const feedJobs: Job[] = [pruneLikeDeltasJob];
