import { sql } from 'kysely';

import type { Job } from '../../infrastructure/services';
import { POSITION_LIFETIME_MINUTES } from './change-log';

/** Twice a position's lifetime, since a row can predate a snapshot that does not see it. */
const RETENTION_MINUTES = 2 * POSITION_LIFETIME_MINUTES;

export const pruneChangeLogJob: Job = {
  name: 'prune-change-log',
  intervalMinutes: 10,
  run: async ({ database }) => {
    await sql`delete from change_log
      where created_at < now() - make_interval(mins => ${RETENTION_MINUTES})`.execute(database);
  },
};
