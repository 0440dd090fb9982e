import { GUESS_WINDOW_DAYS } from '@quadwire/contract';
import { sql } from 'kysely';

import type { Job } from '../../infrastructure/services';
import { deleteExpiredSessions } from './sessions';

export const authJobs: Job[] = [
  {
    name: 'delete-expired-auth-data',
    intervalMinutes: 60,
    async run({ database }): Promise<void> {
      await deleteExpiredSessions(database);
      await sql`
        delete from sign_in_guesses
        where created_at < now() - make_interval(days => ${GUESS_WINDOW_DAYS})`.execute(database);
      // An expired code stays for a day, so that it is reported as expired and not as wrong.
      await sql`delete from sign_in_codes where expires_at < now() - interval '1 day'`.execute(
        database,
      );
      // Requests lock several limits in their own order; skipping locked rows avoids a deadlock.
      await sql`
        delete from rate_limits where key in (
          select key from rate_limits where expires_at < now() for update skip locked
        )`.execute(database);
    },
  },
];
